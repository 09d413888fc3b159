"""The worker's one LISTEN connection."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import structlog
from psycopg import AsyncConnection

from loungeway.core.events import EVENT_CHANNEL, Event
from loungeway.live.hub import LiveHub

APPLICATION_NAME = "loungeway-listener"
RECONNECT_DELAY_SECONDS = 1
PROBE_INTERVAL_SECONDS = 15
DATABASE_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


@asynccontextmanager
async def run_listener(hub: LiveHub) -> AsyncIterator[None]:
    task = asyncio.create_task(_listen_and_reconnect(hub))
    try:
        yield
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task


async def _listen_and_reconnect(hub: LiveHub) -> None:
    while True:
        try:
            await _listen_until_failure(hub)
        except Exception as error:
            logger.warning("live_listener_failed", exc_info=error)
        finally:
            hub.stop_listening()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _listen_until_failure(hub: LiveHub) -> None:
    async with await AsyncConnection.connect(
        hub.context.settings.database_url,
        autocommit=True,
        application_name=APPLICATION_NAME,
        connect_timeout=DATABASE_TIMEOUT_SECONDS,
    ) as connection:
        await connection.execute(f"LISTEN {EVENT_CHANNEL}")
        hub.is_listening = True
        while True:
            async for notification in connection.notifies(timeout=PROBE_INTERVAL_SECONDS):
                await hub.dispatch_event(Event.model_validate_json(notification.payload))
            # A connection that a firewall dropped only fails once something is sent on it.
            async with asyncio.timeout(DATABASE_TIMEOUT_SECONDS):
                await connection.execute("SELECT 1")
