"""The server that Playwright starts: on a free loopback port, with routes that reset it."""

import asyncio
import json
import socket
import sys
import threading
from collections.abc import Awaitable, Callable
from contextlib import nullcontext, suppress
from datetime import datetime
from functools import partial
from typing import Literal

import click
import uvicorn
from fastapi import APIRouter
from pydantic import AwareDatetime
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.core.context import Session
from loungeway.core.schemas import ApiModel
from loungeway.migrations import upgrade_database
from loungeway_dev.clock import AdjustableClock
from loungeway_dev.database import create_scratch_database, delete_all_rows, resolve_connection
from loungeway_dev.faults import Faults, FaultSwitch
from loungeway_dev.mail_catcher import MailCatcher, run_mail_catcher
from loungeway_dev.seeding.scenarios import seed_basic, seed_demo, seed_empty
from loungeway_dev.server import create_dev_app, create_http_server

SEED_FUNCTIONS: dict[str, Callable[[AsyncSession, datetime], Awaitable[None]]] = {
    "empty": seed_empty,
    "basic": seed_basic,
    "demo": partial(seed_demo, history_volume=0.06),
}


class ClockTime(ApiModel):
    now: AwareDatetime


class Reset(ClockTime):
    # None keeps the rows.
    scenario: Literal["empty", "basic", "demo"] | None


def create_reset_router(
    clock: AdjustableClock, switch: FaultSwitch, catcher: MailCatcher
) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.post("/reset")
    async def reset_server(reset: Reset, session: Session) -> None:
        await switch.set_faults(Faults())
        catcher.messages.clear()
        catcher.is_rejecting = False
        if reset.scenario is not None:
            await delete_all_rows(session)
            await SEED_FUNCTIONS[reset.scenario](session, reset.now)
        clock.set_time(reset.now)

    @router.get("/clock")
    async def get_time() -> ClockTime:
        return ClockTime(now=clock())

    @router.put("/clock")
    async def set_time(time: ClockTime) -> None:
        clock.set_time(time.now)

    return router


@click.command()
@click.option("--server-url", envvar="TEST_DATABASE_URL", default="postgresql:///postgres")
@click.option("--database-url", help="Join this database instead of creating a scratch one.")
def run_e2e_server(server_url: str, database_url: str | None) -> None:
    """Serve until stdin closes. Prints `READY {json}` with the addresses."""
    database = nullcontext(database_url) if database_url else create_scratch_database(server_url)
    with database as url, suppress(KeyboardInterrupt):
        upgrade_database(url)
        asyncio.run(serve_api(url))


async def serve_api(database_url: str) -> None:
    clock, switch = AdjustableClock(), FaultSwitch()
    async with run_mail_catcher() as catcher:
        app = create_dev_app(database_url, clock, switch, catcher, flight_feed=None)
        app.include_router(create_reset_router(clock, switch, catcher))
        server = create_http_server(app)
        threading.Thread(target=stop_when_stdin_closes, args=[server], daemon=True).start()

        listener = socket.create_server(("127.0.0.1", 0))
        addresses = {
            "url": f"http://127.0.0.1:{listener.getsockname()[1]}",
            "databaseUrl": database_url,
            "databaseConnection": resolve_connection(database_url),
        }
        click.echo(f"READY {json.dumps(addresses)}")
        await server.serve([listener])


def stop_when_stdin_closes(server: uvicorn.Server) -> None:
    sys.stdin.read()
    server.should_exit = True


if __name__ == "__main__":
    run_e2e_server()
