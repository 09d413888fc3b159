"""Endpoint parameters that authenticate the caller and require a minimum role."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from loungeway.auth.actor import Actor, authenticate_token
from loungeway.core.context import Context, Session
from loungeway.core.errors import UnauthenticatedError
from loungeway.users.models import Role

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def authenticate_agent(
    credentials: BearerCredentials, context: Context, session: Session
) -> Actor:
    if credentials is None:
        raise UnauthenticatedError("The Authorization header has no bearer token")
    token = credentials.credentials
    return await authenticate_token(session, context.settings, token, context.clock())


Agent = Annotated[Actor, Depends(authenticate_agent)]


async def authenticate_supervisor(actor: Agent) -> Actor:
    actor.require_role(Role.SUPERVISOR)
    return actor


async def authenticate_admin(actor: Agent) -> Actor:
    actor.require_role(Role.ADMIN)
    return actor


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


Supervisor = Annotated[Actor, Depends(authenticate_supervisor)]
Admin = Annotated[Actor, Depends(authenticate_admin)]
ClientAddress = Annotated[str, Depends(get_client_address)]
