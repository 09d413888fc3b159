"""Sign-in, and the endpoint parameters for the store and the caller."""

from secrets import token_hex
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Depends
from pydantic import SecretStr
from starlette.requests import HTTPConnection

from loungeway.auth import schemas, tokens
from loungeway.auth.actor import Actor, AssignedLounge
from loungeway.auth.dependencies import BearerCredentials
from loungeway.auth.errors import AccountDisabledError, WrongCredentialsError
from loungeway.core.health_router import Health
from loungeway.core.settings import Settings
from loungeway.users.models import Role
from loungeway.users.schemas import User
from loungeway_dev.demo.catalog import PASSWORD
from loungeway_dev.fake.records import convert_record
from loungeway_dev.fake.store import Store

# A new key on every start ends all sessions, along with the data.
SETTINGS = Settings(database_url="postgresql://", jwt_secret=SecretStr(token_hex()))

router = APIRouter()


async def get_store(connection: HTTPConnection) -> Store:
    store: Store = connection.app.state.store
    store.run_jobs()
    return store


CurrentStore = Annotated[Store, Depends(get_store)]


def find_user(store: Store, credentials: schemas.Credentials) -> User | None:
    users = (user for user in store.users.values() if user.email == credentials.email)
    return next(users, None) if credentials.password == PASSWORD else None


def require_active(user: User) -> User:
    if not user.active:
        raise AccountDisabledError(f"User {user.id} is disabled")
    return user


def read_token(store: Store, audience: str, token: str) -> User:
    claims = tokens.decode_token(SETTINGS, audience, token, store.clock())
    return require_active(store.users[UUID(claims["sub"])])


def issue_tokens(store: Store, user: User) -> schemas.SessionTokens:
    claims, now = {"sub": str(user.id)}, store.clock()
    return schemas.SessionTokens(
        access_token=tokens.encode_token(
            SETTINGS, tokens.ACCESS_AUDIENCE, claims, now + tokens.ACCESS_TOKEN_LIFETIME
        ),
        refresh_token=tokens.encode_token(
            SETTINGS, tokens.REFRESH_AUDIENCE, claims, now + tokens.REFRESH_TOKEN_LIFETIME
        ),
        device_token=token_hex(),
        user=user,
    )


def authenticate_token(store: Store, access_token: str) -> Actor:
    user = read_token(store, tokens.ACCESS_AUDIENCE, access_token)
    lounges = {
        lounge.id: convert_record(lounge, AssignedLounge, has_location=lounge.lat is not None)
        for lounge in store.lounges.values()
        if lounge.id in user.lounge_ids
    }
    return Actor(user_id=user.id, session_id=uuid4(), role=user.role, lounges=lounges)


def require_role(role: Role) -> object:
    async def authenticate_caller(credentials: BearerCredentials, store: CurrentStore) -> Actor:
        actor = authenticate_token(store, credentials.credentials if credentials else "")
        actor.require_role(role)
        return actor

    return Depends(authenticate_caller)


Agent = Annotated[Actor, require_role(Role.AGENT)]
Supervisor = Annotated[Actor, require_role(Role.SUPERVISOR)]
Admin = Annotated[Actor, require_role(Role.ADMIN)]


@router.get("/health")
async def get_health() -> Health:
    return Health(status="ok")


@router.post("/auth/login")
async def log_in(body: schemas.Login, store: CurrentStore) -> schemas.SessionTokens:
    user = find_user(store, body)
    if user is None:
        raise WrongCredentialsError("The email or password is incorrect")
    return issue_tokens(store, require_active(user))


@router.post("/auth/refresh")
async def refresh_session(
    body: schemas.RefreshTokenInput, store: CurrentStore
) -> schemas.SessionTokens:
    return issue_tokens(store, read_token(store, tokens.REFRESH_AUDIENCE, body.refresh_token))


@router.get("/auth/me")
async def get_current_user(actor: Agent, store: CurrentStore) -> schemas.CurrentUser:
    return store.users[actor.user_id]
