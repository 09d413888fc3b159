"""Endpoint parameters: the state, and the caller with a minimum role."""

from typing import Annotated
from uuid import uuid4

from fastapi import Depends
from starlette.requests import HTTPConnection

from loungeway.auth.actor import Actor, AssignedLounge
from loungeway.auth.dependencies import BearerCredentials
from loungeway.auth.errors import AccountDisabledError
from loungeway.core.errors import UnauthenticatedError
from loungeway.users.models import Role
from loungeway.users.schemas import User
from loungeway_dev.fake.lists import convert_record
from loungeway_dev.fake.state import FakeState, Grant
from loungeway_dev.fake.stays import run_jobs


async def get_state(connection: HTTPConnection) -> FakeState:
    state: FakeState = connection.app.state.fake
    run_jobs(state)
    return state


State = Annotated[FakeState, Depends(get_state)]


def get_granted_user(state: FakeState, grant: Grant | None) -> User:
    if grant is None or grant.expires_at <= state.clock():
        raise UnauthenticatedError("The token is unknown or has expired")
    user = state.users[grant.user_id]
    if not user.active:
        raise AccountDisabledError(f"User {user.id} is disabled")
    return user


def authenticate_token(state: FakeState, access_token: str) -> Actor:
    user = get_granted_user(state, state.access_grants.get(access_token))
    lounges = {
        lounge.id: convert_record(lounge, AssignedLounge, has_location=lounge.lat is not None)
        for lounge in state.lounges.values()
        if lounge.id in user.lounge_ids
    }
    return Actor(user_id=user.id, session_id=uuid4(), role=user.role, lounges=lounges)


async def authenticate_agent(credentials: BearerCredentials, state: State) -> Actor:
    return authenticate_token(state, credentials.credentials if credentials else "")


Agent = Annotated[Actor, Depends(authenticate_agent)]


def require_role(role: Role) -> object:
    async def authenticate_role(actor: Agent) -> Actor:
        actor.require_role(role)
        return actor

    return Depends(authenticate_role)


Supervisor = Annotated[Actor, require_role(Role.SUPERVISOR)]
Admin = Annotated[Actor, require_role(Role.ADMIN)]
