from fastapi import APIRouter

from loungeway.auth import credentials, sessions
from loungeway.auth.dependencies import Agent, ClientAddress
from loungeway.auth.schemas import (
    CurrentUser,
    Login,
    PasswordChange,
    RefreshTokenInput,
    SessionTokens,
)
from loungeway.core.context import Context, Now, Session
from loungeway.core.queries import get_or_raise
from loungeway.users.models import User

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
async def log_in(
    body: Login, address: ClientAddress, context: Context, session: Session, now: Now
) -> SessionTokens:
    user = await credentials.verify_login(session, context.settings, body, address, now)
    return await sessions.start_session(session, context.settings, user, now)


@router.post("/refresh")
async def refresh_session(
    body: RefreshTokenInput, context: Context, session: Session, now: Now
) -> SessionTokens:
    return await sessions.rotate_tokens(session, context.settings, body.refresh_token, now)


@router.post("/logout", status_code=204)
async def log_out(body: RefreshTokenInput, context: Context, session: Session, now: Now) -> None:
    await sessions.end_session(session, context.settings, body.refresh_token, now)


@router.get("/me")
async def get_current_user(actor: Agent, session: Session) -> CurrentUser:
    return CurrentUser.model_validate(await get_or_raise(session, User, actor.user_id))


@router.post("/password", status_code=204)
async def change_password(body: PasswordChange, actor: Agent, session: Session, now: Now) -> None:
    await credentials.change_password(session, actor, body, now)
