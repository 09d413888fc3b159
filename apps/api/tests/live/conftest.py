import asyncio
import json
from contextlib import AsyncExitStack

import httpx
import pytest
from websockets.asyncio.client import connect

from loungeway.app import create_app
from tests.support.servers import TIMEOUT_SECONDS, serve_app, wait_until


class LiveClient:
    def __init__(self, socket):
        self.socket = socket

    async def receive_message(self):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            return json.loads(await self.socket.recv())

    async def wait_for_close_code(self):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            await self.socket.wait_closed()
        return self.socket.close_code


@pytest.fixture
def second_worker(settings, clock, mailer):
    """Shares only the database with the app that the HTTP clients call."""
    return create_app(settings, clock, mailer)


@pytest.fixture
async def open_socket(second_worker):
    async with AsyncExitStack() as stack:
        address = await stack.enter_async_context(serve_app(second_worker))
        await wait_until(lambda: second_worker.state.live_hub.is_listening)

        async def open_client(first_message):
            socket = await stack.enter_async_context(connect(f"ws://{address}/live", proxy=None))
            await socket.send(json.dumps(first_message))
            return LiveClient(socket)

        yield open_client


@pytest.fixture
def subscribe(open_socket):
    def open_subscription(http_client, lounge):
        request = next(http_client.auth.sync_auth_flow(httpx.Request("GET", "/")))
        token = request.headers["authorization"].removeprefix("Bearer ")
        return open_socket({"type": "subscribe", "token": token, "loungeId": str(lounge.id)})

    return open_subscription


@pytest.fixture
async def live_client(subscribe, agent_client, lounge):
    client = await subscribe(agent_client, lounge)
    assert await client.receive_message() == {"type": "ready"}
    return client
