import pytest

from tests.support.factory import PASSWORD


async def test_login_returns_the_user_with_their_lounges(log_in, lounge):
    response = await log_in()

    assert response.json()["user"]["loungeIds"] == [str(lounge.id)]


async def test_email_ignores_case_and_surrounding_spaces(log_in, agent):
    assert (await log_in(email=f" {agent.email.upper()} ")).status_code == 200


@pytest.mark.parametrize(
    "credentials", [{"password": "wrong"}, {"password": "a\x00b"}, {"email": "nobody@example.com"}]
)
async def test_wrong_credentials_get_401(log_in, credentials):
    response = await log_in(**credentials)

    assert (response.status_code, response.json()["code"]) == (401, "wrongCredentials")


@pytest.mark.parametrize(("password", "expected_status"), [(PASSWORD, 403), ("wrong", 401)])
async def test_disabled_account_is_revealed_only_with_the_correct_password(
    log_in, factory, password, expected_status
):
    user = await factory.create_user(active=False)

    assert (await log_in(user.email, password)).status_code == expected_status


async def test_invited_user_without_a_password_cannot_log_in(log_in, factory):
    user = await factory.create_user(password_hash=None)

    assert (await log_in(user.email)).status_code == 401
