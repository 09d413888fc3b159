import asyncio

import pytest
from click.testing import CliRunner

from loungeway.cli import cli

CREATE_ADMIN = ["create-admin", "--email", "Owner@example.com", "--name", "Owner", "--password"]


@pytest.fixture
def run_command(app, settings):
    def run(arguments, **environment):
        environment = {"DATABASE_URL": settings.database_url} | environment
        return asyncio.to_thread(CliRunner().invoke, cli, arguments, env=environment)

    return run


async def test_created_admin_can_log_in(run_command, anonymous_client):
    await run_command([*CREATE_ADMIN, "a long password"])

    credentials = {"email": "owner@example.com", "password": "a long password"}
    response = await anonymous_client.post("/auth/login", json=credentials)
    assert response.json()["user"]["role"] == "admin"


async def test_short_admin_password_is_rejected_in_one_line(run_command):
    result = await run_command([*CREATE_ADMIN, "short"])

    assert result.output == "Error: password: String should have at least 10 characters\n"


@pytest.mark.parametrize("secret", [None, "change-me", "a" * 64])
async def test_server_refuses_to_start_without_a_real_secret(run_command, secret):
    result = await run_command(["serve"], JWT_SECRET=secret)

    assert result.exit_code == 1
    assert "JWT_SECRET" in result.output
