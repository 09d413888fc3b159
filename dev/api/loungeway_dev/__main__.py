"""The development server: `python -m loungeway_dev`."""

import asyncio
from contextlib import suppress
from datetime import datetime

import click
import psycopg
from sqlalchemy import make_url

from loungeway.migrations import upgrade_database
from loungeway_dev.banner import format_banner
from loungeway_dev.clock import AdjustableClock
from loungeway_dev.database import create_database_if_missing, has_foreign_data
from loungeway_dev.faults import FaultSwitch
from loungeway_dev.flight_simulator import FlightSimulator
from loungeway_dev.mail_catcher import run_mail_catcher
from loungeway_dev.seeding.scenarios import seed_or_extend_demo
from loungeway_dev.server import create_dev_app, create_http_server
from loungeway_dev.server_options import add_server_options


@click.command(context_settings={"show_default": True})
@click.option("--database-url", envvar="DATABASE_URL", default="postgresql:///loungeway_dev")
@add_server_options
def run_dev_server(database_url: str, host: str, port: int, start_time: datetime | None) -> None:
    """Create, migrate and seed the development database, then serve the API."""
    try:
        create_database_if_missing(database_url)
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        raise click.ClickException(
            f"Start PostgreSQL, or set DATABASE_URL to a server that lets you create a database"
            f" ({cause})."
        ) from error
    if has_foreign_data(database_url):
        raise click.ClickException(
            f"Database {make_url(database_url).database} holds other data, so it was left as it is."
            " Set DATABASE_URL to an empty or new database."
        )
    upgrade_database(database_url)
    with suppress(KeyboardInterrupt):
        asyncio.run(serve_api(database_url, host, port, AdjustableClock(start_time)))


async def serve_api(database_url: str, host: str, port: int, clock: AdjustableClock) -> None:
    async with run_mail_catcher() as catcher:
        app = create_dev_app(database_url, clock, FaultSwitch(), catcher, FlightSimulator(clock))
        click.echo("Preparing the demo data…")
        async with app.state.context.session_factory.begin() as session:
            await seed_or_extend_demo(session, clock())
        click.echo(format_banner(port))
        await create_http_server(app, host, port).serve()


if __name__ == "__main__":
    run_dev_server()
