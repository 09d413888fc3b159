"""Follows docs/deployment.md outside the checkout. These tests download packages, so they run only
with `pytest -m installation`."""

import os
import secrets
import socket
import subprocess
import sys
import time
from contextlib import contextmanager, suppress
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import uuid4

import httpx
import pytest

from loungeway_dev.database import create_scratch_database
from tests.access.operations import CONTRACT, LOUNGE, PARTNER
from tests.support.database import SERVER_URL
from tests.support.desk import build_pass

pytestmark = pytest.mark.installation

API_DIRECTORY = Path(__file__).parents[1]
ADMIN = {"email": "owner@example.com", "password": "a long password"}
START_TIMEOUT_SECONDS = 120


def install_server(directory, requirement):
    subprocess.run([sys.executable, "-m", "venv", directory / "venv"], check=True)
    subprocess.run([directory / "venv/bin/pip", "install", "--quiet", requirement], check=True)
    return directory / "venv/bin/loungeway"


@pytest.fixture(scope="module")
def wheel_command(tmp_path_factory):
    directory = tmp_path_factory.mktemp("wheel")
    build = ["poetry", "build", "--format", "wheel", "--output", directory]
    subprocess.run(build, cwd=API_DIRECTORY, check=True)
    return install_server(directory, next(directory.glob("*.whl")))


@pytest.fixture(scope="module")
def git_command(tmp_path_factory):
    url = f"git+{API_DIRECTORY.parents[1].as_uri()}#subdirectory=apps/api"
    return install_server(tmp_path_factory.mktemp("git"), url)


def build_options(command, database_url):
    settings = {"DATABASE_URL": database_url, "JWT_SECRET": secrets.token_hex(32)}
    return {"cwd": command.parent, "env": os.environ | settings}


def initialize_database(command, database_url):
    options = build_options(command, database_url)
    admin = ["--email", ADMIN["email"], "--name", "Owner", "--password", ADMIN["password"]]
    subprocess.run([command, "migrate"], check=True, **options)
    subprocess.run([command, "create-admin", *admin], check=True, **options)


def wait_until_healthy(client):
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with suppress(httpx.TransportError):
            return client.get("/health").raise_for_status()
        time.sleep(0.2)
    raise TimeoutError(f"The server did not start within {START_TIMEOUT_SECONDS} s")


@contextmanager
def serve_as_admin(command, database_url):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    arguments = [command, "serve", "--port", str(port), "--workers", "2"]
    with (
        subprocess.Popen(arguments, **build_options(command, database_url)) as server,
        httpx.Client(base_url=f"http://127.0.0.1:{port}", timeout=60) as client,
    ):
        try:
            wait_until_healthy(client)
            token = client.post("/auth/login", json=ADMIN).json()["accessToken"]
            client.headers["authorization"] = f"Bearer {token}"
            yield client
        finally:
            server.terminate()


def admit_first_customer(client):
    def post_json(path, body):
        return client.post(path, json=body).raise_for_status().json()

    now = datetime.now(UTC)
    # A zone where it is about noon, so that the day can't change during the test.
    timezone = "UTC" if 6 <= now.hour < 18 else "Pacific/Tarawa"
    today = (now if timezone == "UTC" else now + timedelta(hours=12)).date().isoformat()
    lounge_id = post_json("/lounges", LOUNGE | {"timezone": timezone})["id"]
    post_json(f"/lounges/{lounge_id}/location", {"lat": 51.47, "lng": -0.45, "accuracyM": 9})
    partner_id = post_json("/partners", PARTNER | {"code": "A7"})["id"]
    terms = {"partnerId": partner_id, "loungeIds": [lounge_id], "validTo": "2099-12-31"}
    post_json("/contracts", CONTRACT | terms)
    visit = {
        "id": str(uuid4()),
        "loungeId": lounge_id,
        "agentId": client.get("/auth/me").json()["id"],
        "occurredAt": now.isoformat(),
        "capturedOffline": False,
        "source": "camera",
        "verdict": "admitted",
        "document": build_pass(flightDate=today),
    }
    return post_json("/visits", visit) | {"month": today[:7]}


@pytest.mark.parametrize("command_fixture", ["wheel_command", "git_command"])
def test_installed_server_migrates_and_admits(request, command_fixture):
    command = request.getfixturevalue(command_fixture)
    with create_scratch_database(SERVER_URL) as database_url:
        initialize_database(command, database_url)

        with serve_as_admin(command, database_url) as client:
            assert admit_first_customer(client)["state"] == "open"


def test_restored_backup_finds_and_bills_the_visit(wheel_command, tmp_path):
    backup_path = tmp_path / "loungeway.dump"
    with create_scratch_database(SERVER_URL) as database_url:
        initialize_database(wheel_command, database_url)
        with serve_as_admin(wheel_command, database_url) as client:
            visit = admit_first_customer(client)
        subprocess.run(
            ["pg_dump", "--format=custom", "--file", backup_path, database_url], check=True
        )

    with create_scratch_database(SERVER_URL) as database_url:
        restore = ["pg_restore", "--single-transaction", "--no-owner", "--dbname", database_url]
        subprocess.run([*restore, backup_path], check=True)
        with serve_as_admin(wheel_command, database_url) as client:
            search = client.get("/search", params={"query": "ferreira"})
            statement = client.get(
                f"/billing/{visit['partnerId']}/{visit['month']}/GBP/statement.pdf"
            )

    assert visit["id"] in search.text
    assert statement.content.startswith(b"%PDF")
