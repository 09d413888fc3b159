import asyncio
import re

import pytest

from loungeway.audit.models import AuditEntry
from loungeway.auth.throttle import MAX_FAILURES_PER_SOURCE
from loungeway.users.models import Invitation

NEW_USER = {"email": "ines@example.com", "name": "Inés <b>", "role": "agent", "loungeIds": []}
NEW_PASSWORD = "a new long password"


def read_last_code(mailer):
    return re.search(r"\w{4}-\w{4}-\w{4}", mailer.messages[-1].get_content())[0]


@pytest.fixture
async def invited_user(admin_client):
    return (await admin_client.post("/users", json=NEW_USER)).json()


@pytest.fixture
def code(invited_user, mailer):
    return read_last_code(mailer)


@pytest.fixture
def accept_code(anonymous_client):
    return lambda code, email=NEW_USER["email"]: anonymous_client.post(
        "/auth/invitation", json={"email": email, "code": code, "password": NEW_PASSWORD}
    )


async def test_invitation_is_recorded_as_sent(invited_user):
    assert invited_user["invitation"]["sentAt"] == "2027-05-12T09:00:00Z"


async def test_name_stays_plain_text_in_the_email(invited_user, mailer):
    [message] = mailer.messages

    assert message.get_content_type() == "text/plain"
    assert "Hello Inés <b>," in message.get_content()


async def test_code_sets_the_password(code, accept_code, anonymous_client):
    await accept_code(code)

    credentials = {"email": NEW_USER["email"], "password": NEW_PASSWORD}
    assert (await anonymous_client.post("/auth/login", json=credentials)).status_code == 200


async def test_code_ignores_case_spaces_and_hyphens(code, accept_code):
    assert (await accept_code(code.lower().replace("-", " "))).status_code == 200


async def test_code_works_once_even_concurrently(code, accept_code):
    responses = await asyncio.gather(accept_code(code), accept_code(code))

    assert sorted(response.status_code for response in responses) == [200, 422]


async def test_code_expires_after_three_days(code, accept_code, clock):
    clock.advance_time(days=3)

    assert (await accept_code(code)).json()["fieldErrors"][0]["code"] == "expiredCode"


async def test_resending_replaces_the_code(code, invited_user, admin_client, accept_code):
    await admin_client.post(f"/users/{invited_user['id']}/invitation")

    assert (await accept_code(code)).status_code == 422


async def test_changing_the_email_cancels_the_code(code, invited_user, admin_client, accept_code):
    changed_user = NEW_USER | {"email": "other@example.com"}
    await admin_client.put(f"/users/{invited_user['id']}", json=changed_user)

    assert (await accept_code(code, "other@example.com")).status_code == 422


async def test_disabled_user_cannot_accept(code, invited_user, admin_client, accept_code):
    await admin_client.put(f"/users/{invited_user['id']}/active", json={"active": False})

    assert (await accept_code(code)).json()["code"] == "accountDisabled"


async def test_guessing_codes_is_throttled(code, accept_code):
    for _ in range(MAX_FAILURES_PER_SOURCE):
        await accept_code("AAAA-AAAA-AAAA")

    assert (await accept_code(code)).status_code == 429


async def test_code_is_stored_nowhere(code, fetch_rows):
    rows = [*await fetch_rows(Invitation), *await fetch_rows(AuditEntry)]

    stored_text = str([vars(row) for row in rows]).replace("-", "")
    assert code.replace("-", "") not in stored_text


async def test_failed_send_keeps_the_user_and_reports_it(admin_client, mailer):
    mailer.is_failing = True

    response = await admin_client.post("/users", json=NEW_USER)

    assert (response.status_code, response.json()["invitation"]["sentAt"]) == (201, None)


async def test_password_reset_ends_the_other_sessions(
    admin_client, agent, agent_client, mailer, accept_code
):
    await admin_client.post(f"/users/{agent.id}/invitation")

    await accept_code(read_last_code(mailer), agent.email)

    assert (await agent_client.get("/auth/me")).status_code == 401
