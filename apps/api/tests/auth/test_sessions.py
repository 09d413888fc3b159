import pytest

from loungeway.auth.models import AuthSession
from loungeway.jobs.registry import list_jobs
from loungeway.jobs.runner import run_job_if_due
from tests.support.factory import PASSWORD

PASSWORD_CHANGE = {"currentPassword": PASSWORD, "newPassword": "a new long password"}


@pytest.fixture
async def tokens(log_in):
    return (await log_in()).json()


@pytest.fixture
def get_me(anonymous_client):
    return lambda token: anonymous_client.get(
        "/auth/me", headers={"authorization": f"Bearer {token}"}
    )


@pytest.fixture
def refresh_tokens(anonymous_client):
    return lambda tokens: anonymous_client.post(
        "/auth/refresh", json={"refreshToken": tokens["refreshToken"]}
    )


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 401)])
async def test_access_token_lasts_15_minutes(tokens, get_me, clock, minutes, expected_status):
    clock.advance_time(minutes=minutes)

    assert (await get_me(tokens["accessToken"])).status_code == expected_status


async def test_refresh_token_is_not_an_access_token(tokens, get_me):
    assert (await get_me(tokens["refreshToken"])).status_code == 401


async def test_refresh_token_is_stored_hashed(tokens, fetch_rows):
    [auth_session] = await fetch_rows(AuthSession)

    assert tokens["refreshToken"] not in vars(auth_session).values()


async def test_refresh_can_be_repeated_after_lost_responses(tokens, refresh_tokens):
    await refresh_tokens(tokens)
    await refresh_tokens(tokens)

    assert (await refresh_tokens(tokens)).status_code == 200


async def test_refresh_token_ends_when_its_successor_is_used(tokens, refresh_tokens):
    successor = (await refresh_tokens(tokens)).json()
    await refresh_tokens(successor)

    assert (await refresh_tokens(tokens)).status_code == 401


async def test_logout_ends_the_access_token(tokens, anonymous_client, get_me):
    await anonymous_client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})

    assert (await get_me(tokens["accessToken"])).status_code == 401


async def test_changed_password_logs_in(agent_client, log_in):
    await agent_client.post("/auth/password", json=PASSWORD_CHANGE)

    assert (await log_in(password=PASSWORD_CHANGE["newPassword"])).status_code == 200


async def test_password_change_ends_only_the_other_sessions(agent_client, tokens, get_me):
    await agent_client.post("/auth/password", json=PASSWORD_CHANGE)

    assert (await get_me(tokens["accessToken"])).status_code == 401
    assert (await agent_client.get("/auth/me")).status_code == 200


async def test_wrong_current_password_is_a_field_error(agent_client):
    change = PASSWORD_CHANGE | {"currentPassword": "wrong"}

    response = await agent_client.post("/auth/password", json=change)

    assert response.json()["fieldErrors"][0]["code"] == "wrongPassword"


@pytest.mark.parametrize(("idle_days", "expected_count"), [(29, 1), (30, 0)])
async def test_session_is_deleted_30_days_after_its_last_refresh(
    tokens, refresh_tokens, context, clock, fetch_rows, idle_days, expected_count
):
    clock.advance_time(days=20)
    await refresh_tokens(tokens)
    clock.advance_time(days=idle_days)

    for job in list_jobs(flight_feed=None):
        await run_job_if_due(context, job)

    assert len(await fetch_rows(AuthSession)) == expected_count
