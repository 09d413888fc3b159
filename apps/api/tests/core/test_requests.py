import json
import logging

import pytest
import structlog
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.core.body_limit import MAX_BODY_BYTES
from loungeway.core.logs import configure_logging
from loungeway.lounges import service as lounges_service

FIX = {"lat": 1, "lng": 2, "accuracyM": 5}


@pytest.fixture
def start_log_capture(capfd):
    handlers = logging.root.handlers[:]

    def start_capture():
        configure_logging()
        return lambda: capfd.readouterr().out

    yield start_capture
    structlog.reset_defaults()
    logging.root.handlers = handlers


async def test_response_carries_the_server_time(anonymous_client):
    response = await anonymous_client.get("/health")

    assert response.headers["x-server-time"] == "2027-05-12T09:00:00.000+00:00"


async def test_failed_commit_is_not_acknowledged(admin_client, lounge, monkeypatch):
    async def fail_commit(_):
        raise OperationalError("COMMIT", None, Exception("connection lost"))

    monkeypatch.setattr(AsyncSession, "commit", fail_commit)

    response = await admin_client.post(f"/lounges/{lounge.id}/location", json=FIX)

    assert (response.status_code, response.json()["code"]) == (503, "databaseUnavailable")


async def test_oversized_body_is_refused(anonymous_client):
    response = await anonymous_client.post("/auth/login", json="x" * MAX_BODY_BYTES)

    assert (response.status_code, response.json()["code"]) == (413, "bodyTooLarge")


async def test_oversized_body_without_a_declared_length_is_refused(anonymous_client):
    async def generate_chunks():
        for _ in range(3):
            yield b"x" * MAX_BODY_BYTES

    response = await anonymous_client.post("/auth/login", content=generate_chunks())

    assert response.status_code == 413


async def test_unknown_route_uses_the_error_body(anonymous_client):
    response = await anonymous_client.get("/nothing")

    assert response.json() == {"code": "notFound", "message": "Not Found", "fieldErrors": []}


async def test_log_line_has_the_request_id_and_route_template(
    agent_client, lounge, start_log_capture
):
    read_output = start_log_capture()

    response = await agent_client.get(f"/lounges/{lounge.id}/devices")

    line = json.loads(read_output())
    assert line["request_id"] == response.headers["x-request-id"]
    assert line["route"] == "/lounges/{lounge_id}/devices"


async def test_log_omits_query_strings_and_exception_messages(
    agent_client, start_log_capture, monkeypatch
):
    async def raise_with_customer_name(*_):
        raise ValueError("Ferreira")

    monkeypatch.setattr(lounges_service, "list_lounges", raise_with_customer_name)
    read_output = start_log_capture()

    await agent_client.get("/lounges", params={"q": "Ferreira"})

    output = read_output()
    assert "ValueError" in output
    assert "Ferreira" not in output
