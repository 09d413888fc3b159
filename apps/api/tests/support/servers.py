"""Serves an ASGI app on a free loopback port, for tests that need real sockets."""

import asyncio
from contextlib import asynccontextmanager

import uvicorn

TIMEOUT_SECONDS = 30


async def wait_until(condition):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not condition():  # noqa: ASYNC110 - the conditions have no event to wait on
            await asyncio.sleep(0.01)


@asynccontextmanager
async def serve_app(app):
    """Yield the address, as "host:port"."""
    server = uvicorn.Server(uvicorn.Config(app, host="127.0.0.1", port=0, log_config=None))
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    try:
        yield f"127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        server.should_exit = True
        await task
