import asyncio

import httpx
import pytest
from fastapi import FastAPI, WebSocket
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosedError, InvalidStatus

from loungeway_dev.faults import FaultMiddleware, Faults, FaultSwitch


@pytest.fixture
def switch():
    return FaultSwitch()


@pytest.fixture
def stored_writes():
    return []


@pytest.fixture
async def address(serve_app, switch, stored_writes):
    app = FastAPI()
    app.add_middleware(FaultMiddleware, switch=switch)

    @app.post("/{path:path}")
    async def store_write(path: str):
        stored_writes.append(path)

    @app.websocket("/live")
    async def hold_socket(websocket: WebSocket):
        await websocket.accept()
        await websocket.receive()

    async with serve_app(app) as address:
        yield address


@pytest.fixture
async def client(address):
    async with httpx.AsyncClient(base_url=f"http://{address}", trust_env=False) as client:
        yield client


async def test_offline_fails_the_request_before_it_runs(client, switch, stored_writes):
    await switch.set_faults(Faults(offline=True))

    with pytest.raises(httpx.TransportError):
        await client.post("/visits")

    assert stored_writes == []


async def test_drop_response_fails_the_request_after_it_ran(client, switch, stored_writes):
    await switch.set_faults(Faults(drop_response=True))

    with pytest.raises(httpx.TransportError):
        await client.post("/visits")

    assert stored_writes == ["visits"]


async def test_refusal_returns_the_chosen_status(client, switch):
    await switch.set_faults(Faults(refusal_status=503))

    response = await client.post("/visits")

    assert (response.status_code, response.json()["code"]) == (503, "simulatedRefusal")


async def test_delay_makes_a_request_time_out(client, switch):
    await switch.set_faults(Faults(delay_ms=60_000))

    with pytest.raises(httpx.ReadTimeout):
        await client.post("/visits", timeout=httpx.Timeout(10, read=0.1))


@pytest.mark.parametrize(
    ("faults", "path"),
    [
        (Faults(offline=True), "/dev/faults"),
        (Faults(offline=True, path_prefix="/sync"), "/visits"),
        (Faults(offline=True, method="GET"), "/visits"),
    ],
)
async def test_a_request_outside_the_faults_scope_succeeds(client, switch, faults, path):
    await switch.set_faults(faults)

    assert (await client.post(path)).status_code == 200


async def test_going_offline_closes_an_open_socket(address, switch):
    async with connect(f"ws://{address}/live", proxy=None) as websocket:
        await switch.set_faults(Faults(offline=True))

        with pytest.raises(ConnectionClosedError):
            await asyncio.wait_for(websocket.recv(), timeout=30)


async def test_offline_rejects_a_new_socket(address, switch):
    await switch.set_faults(Faults(offline=True))

    with pytest.raises(InvalidStatus):
        await connect(f"ws://{address}/live", proxy=None)
