import asyncio
from uuid import uuid4

import pytest

from loungeway.auth.throttle import MAX_ANONYMOUS_FAILURES, MAX_FAILURES_PER_SOURCE
from tests.support.desk import Desk
from tests.support.factory import PASSWORD


@pytest.fixture
def exhaust_source(log_in):
    async def send_wrong_passwords(**values):
        for _ in range(MAX_FAILURES_PER_SOURCE):
            await log_in(password="wrong", **values)

    return send_wrong_passwords


@pytest.fixture
def exhaust_account(exhaust_source):
    async def send_from_many_addresses(**values):
        for index in range(MAX_ANONYMOUS_FAILURES // MAX_FAILURES_PER_SOURCE):
            await exhaust_source(address=f"127.0.1.{index}", **values)

    return send_from_many_addresses


@pytest.fixture
async def tokens(log_in):
    return (await log_in()).json()


async def test_concurrent_guesses_cannot_exceed_the_limit(log_in):
    responses = await asyncio.gather(*(log_in(password="wrong") for _ in range(30)))

    status_codes = [response.status_code for response in responses]
    assert status_codes.count(401) == MAX_FAILURES_PER_SOURCE


class TestThrottledAddress:
    @pytest.fixture(autouse=True)
    async def exhaust_address(self, tokens, exhaust_source):
        await exhaust_source()

    async def test_correct_password_is_refused_too(self, log_in):
        assert (await log_in()).json()["code"] == "tooManyAttempts"

    async def test_colleague_on_the_same_address_can_log_in(self, log_in, supervisor):
        assert (await log_in(supervisor.email)).status_code == 200

    async def test_owner_on_another_address_can_log_in(self, log_in):
        assert (await log_in(address="127.0.0.2")).status_code == 200

    async def test_known_device_on_the_same_address_can_log_in(self, log_in, tokens):
        assert (await log_in(device_token=tokens["deviceToken"])).status_code == 200

    async def test_device_token_of_another_account_is_ignored(self, log_in, supervisor):
        device_token = (await log_in(supervisor.email)).json()["deviceToken"]

        assert (await log_in(device_token=device_token)).status_code == 429

    async def test_device_token_is_ignored_after_a_password_change(
        self, log_in, tokens, agent_client
    ):
        change = {"currentPassword": PASSWORD, "newPassword": "another long password"}
        await agent_client.post("/auth/password", json=change)

        response = await log_in(password=change["newPassword"], device_token=tokens["deviceToken"])

        assert response.status_code == 429

    async def test_limit_ends_after_15_minutes(self, log_in, clock):
        clock.advance_time(minutes=15)

        assert (await log_in()).status_code == 200


async def test_invalid_device_token_does_not_prevent_login(log_in):
    assert (await log_in(device_token="not a token")).status_code == 200


async def test_guesses_from_many_addresses_block_a_new_address(log_in, exhaust_account):
    await exhaust_account()

    assert (await log_in()).status_code == 429


async def test_guesses_from_many_addresses_do_not_block_a_known_device(
    log_in, tokens, exhaust_account
):
    await exhaust_account()

    assert (await log_in(device_token=tokens["deviceToken"])).status_code == 200


async def test_guesses_from_many_addresses_do_not_block_approvals(
    exhaust_account, agent_client, agent, supervisor, lounge, clock
):
    await exhaust_account(email=supervisor.email)
    desk = Desk(agent_client, agent, lounge, clock)

    response = await desk.request_approval(str(uuid4()), supervisor.email, PASSWORD)

    assert response.status_code == 200


async def test_known_device_is_throttled_by_its_own_failures(log_in, tokens, exhaust_source):
    await exhaust_source(device_token=tokens["deviceToken"])

    assert (await log_in(device_token=tokens["deviceToken"])).status_code == 429


async def test_refreshing_does_not_reset_a_devices_failure_count(
    log_in, tokens, exhaust_source, anonymous_client, clock
):
    await exhaust_source(device_token=tokens["deviceToken"])
    clock.advance_time(minutes=1)
    body = {"refreshToken": tokens["refreshToken"]}
    refreshed = (await anonymous_client.post("/auth/refresh", json=body)).json()

    assert (await log_in(device_token=refreshed["deviceToken"])).status_code == 429
