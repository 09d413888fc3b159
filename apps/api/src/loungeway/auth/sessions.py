"""Starting, refreshing and ending sign-in sessions."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.audit.models import AuditAction, AuditEntity
from loungeway.audit.service import record_audit_entry
from loungeway.auth.device_tokens import issue_device_token
from loungeway.auth.errors import AccountDisabledError
from loungeway.auth.models import AuthSession
from loungeway.auth.schemas import CurrentUser, SessionTokens
from loungeway.auth.tokens import (
    ACCESS_AUDIENCE,
    ACCESS_TOKEN_LIFETIME,
    REFRESH_AUDIENCE,
    REFRESH_TOKEN_LIFETIME,
    decode_token,
    encode_token,
    hash_secret,
)
from loungeway.core.errors import UnauthenticatedError
from loungeway.core.events import Event, publish_event
from loungeway.core.queries import get_or_raise
from loungeway.core.settings import Settings
from loungeway.users.models import User


def issue_tokens(settings: Settings, session_id: UUID, user: User, now: datetime) -> SessionTokens:
    claims = {"sid": str(session_id)}
    refresh_claims = {**claims, "jti": uuid4().hex}
    return SessionTokens(
        access_token=encode_token(settings, ACCESS_AUDIENCE, claims, now + ACCESS_TOKEN_LIFETIME),
        refresh_token=encode_token(
            settings, REFRESH_AUDIENCE, refresh_claims, now + REFRESH_TOKEN_LIFETIME
        ),
        device_token=issue_device_token(settings, user, session_id, now),
        user=CurrentUser.model_validate(user),
    )


async def start_session(
    session: AsyncSession, settings: Settings, user: User, now: datetime
) -> SessionTokens:
    session_id = uuid4()
    tokens = issue_tokens(settings, session_id, user, now)
    token_hash = hash_secret(tokens.refresh_token)
    session.add(
        AuthSession(id=session_id, user_id=user.id, refresh_token_hash=token_hash, created_at=now)
    )
    await record_audit_entry(
        session,
        AuditEntity.SESSION,
        session_id,
        AuditAction.CREATE,
        user_id=user.id,
        at=now,
        after={"signedInAt": now},
    )
    return tokens


async def lock_auth_session(
    session: AsyncSession, settings: Settings, refresh_token: str, now: datetime
) -> AuthSession:
    claims = decode_token(settings, REFRESH_AUDIENCE, refresh_token, now)
    token_hash = hash_secret(refresh_token)
    auth_session = await session.scalar(
        select(AuthSession)
        .where(
            AuthSession.id == UUID(claims["sid"]),
            (AuthSession.refresh_token_hash == token_hash)
            | (AuthSession.previous_refresh_token_hash == token_hash),
        )
        .with_for_update()
    )
    if auth_session is None:
        raise UnauthenticatedError("The refresh token was replaced, or its session has ended")
    return auth_session


async def rotate_tokens(
    session: AsyncSession, settings: Settings, refresh_token: str, now: datetime
) -> SessionTokens:
    auth_session = await lock_auth_session(session, settings, refresh_token, now)
    user = await get_or_raise(session, User, auth_session.user_id)
    if not user.active:
        raise AccountDisabledError(f"User {user.id} is disabled")
    tokens = issue_tokens(settings, auth_session.id, user, now)
    auth_session.previous_refresh_token_hash = hash_secret(refresh_token)
    auth_session.refresh_token_hash = hash_secret(tokens.refresh_token)
    auth_session.refreshed_at = now
    return tokens


async def end_session(
    session: AsyncSession, settings: Settings, refresh_token: str, now: datetime
) -> None:
    auth_session = await lock_auth_session(session, settings, refresh_token, now)
    await session.delete(auth_session)
    await record_audit_entry(
        session,
        AuditEntity.SESSION,
        auth_session.id,
        AuditAction.DELETE,
        user_id=auth_session.user_id,
        at=now,
        before={"signedInAt": auth_session.created_at},
    )
    await publish_event(session, Event(type="access", user_id=auth_session.user_id))


async def end_user_sessions(
    session: AsyncSession, user_id: UUID, kept_session_id: UUID | None = None
) -> None:
    await session.execute(
        delete(AuthSession).where(AuthSession.user_id == user_id, AuthSession.id != kept_session_id)
    )
    await publish_event(session, Event(type="access", user_id=user_id))


async def delete_expired_sessions(session: AsyncSession, now: datetime) -> None:
    last_issued_at = func.coalesce(AuthSession.refreshed_at, AuthSession.created_at)
    await session.execute(delete(AuthSession).where(last_issued_at <= now - REFRESH_TOKEN_LIFETIME))
