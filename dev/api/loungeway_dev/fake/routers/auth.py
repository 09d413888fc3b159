from secrets import token_urlsafe

from fastapi import APIRouter

from loungeway.auth.errors import AccountDisabledError, WrongCredentialsError
from loungeway.auth.schemas import Credentials, CurrentUser, Login, RefreshTokenInput, SessionTokens
from loungeway.auth.tokens import ACCESS_TOKEN_LIFETIME, REFRESH_TOKEN_LIFETIME
from loungeway.core.health_router import Health
from loungeway.users.schemas import User
from loungeway_dev.fake.dependencies import Agent, State, get_granted_user
from loungeway_dev.fake.state import FakeState, Grant

router = APIRouter()


def find_user(state: FakeState, credentials: Credentials) -> User | None:
    for user in state.users.values():
        if (user.email, state.passwords.get(user.id)) == (credentials.email, credentials.password):
            return user
    return None


def issue_tokens(state: FakeState, user: User) -> SessionTokens:
    access_token, refresh_token = token_urlsafe(), token_urlsafe()
    state.access_grants[access_token] = Grant(user.id, state.clock() + ACCESS_TOKEN_LIFETIME)
    state.refresh_grants[refresh_token] = Grant(user.id, state.clock() + REFRESH_TOKEN_LIFETIME)
    current_user = CurrentUser(**dict(user))
    return SessionTokens(
        access_token=access_token,
        refresh_token=refresh_token,
        device_token=token_urlsafe(),
        user=current_user,
    )


@router.get("/health")
async def get_health() -> Health:
    return Health(status="ok")


@router.post("/auth/login")
async def log_in(body: Login, state: State) -> SessionTokens:
    user = find_user(state, body)
    if user is None:
        raise WrongCredentialsError("The e-mail address or password is wrong")
    if not user.active:
        raise AccountDisabledError(f"User {user.id} is disabled")
    return issue_tokens(state, user)


@router.post("/auth/refresh")
async def refresh_session(body: RefreshTokenInput, state: State) -> SessionTokens:
    """The old refresh token stays valid, so a dropped response signs no one out."""
    user = get_granted_user(state, state.refresh_grants.get(body.refresh_token))
    return issue_tokens(state, user)


@router.post("/auth/logout", status_code=204)
async def log_out(body: RefreshTokenInput, state: State) -> None:
    state.refresh_grants.pop(body.refresh_token, None)


@router.get("/auth/me")
async def get_current_user(actor: Agent, state: State) -> CurrentUser:
    return state.users[actor.user_id]
