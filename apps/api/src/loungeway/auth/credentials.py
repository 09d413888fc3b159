"""Checking and changing a user's password."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.audit.models import AuditAction, AuditEntity
from loungeway.audit.service import record_audit_entry
from loungeway.auth.actor import Actor
from loungeway.auth.device_tokens import identify_device
from loungeway.auth.errors import AccountDisabledError, WrongCredentialsError
from loungeway.auth.passwords import hash_password, verify_password
from loungeway.auth.schemas import Credentials, Login, PasswordChange
from loungeway.auth.sessions import end_user_sessions
from loungeway.auth.throttle import AttemptSource, begin_attempt, clear_attempts
from loungeway.core.errors import InvalidFieldError
from loungeway.core.queries import get_or_raise
from loungeway.core.settings import Settings
from loungeway.users.models import Invitation, User


async def verify_login(
    session: AsyncSession, settings: Settings, login: Login, address: str, now: datetime
) -> User:
    """`verify_credentials` for an anonymous caller, who is throttled by device or by address."""
    user = await _find_user(session, login.email)
    device = identify_device(settings, user, login.device_token, now)
    return await verify_credentials(
        session, login, device or AttemptSource("address", address), now
    )


async def verify_credentials(
    session: AsyncSession, credentials: Credentials, source: AttemptSource, now: datetime
) -> User:
    """Return the active user with these credentials. Commits; call it before any write."""
    user = await _find_user(session, credentials.email)
    await begin_attempt(session, credentials.email, source, now)
    is_correct = await verify_password(credentials.password, user.password_hash if user else None)
    if user is None or not is_correct:
        raise WrongCredentialsError("The email or password is incorrect")
    await clear_attempts(session, credentials.email, source)
    if not user.active:
        raise AccountDisabledError(f"User {user.id} is disabled")
    return user


async def set_password(
    session: AsyncSession,
    user: User,
    password: str,
    now: datetime,
    kept_session_id: UUID | None = None,
) -> None:
    """Store `password`, and end the user's other sessions and any outstanding code."""
    before = {"name": user.name, "hasPassword": user.password_hash is not None}
    user.password_hash = await hash_password(password)
    await session.execute(delete(Invitation).where(Invitation.user_id == user.id))
    await end_user_sessions(session, user.id, kept_session_id)
    await record_audit_entry(
        session,
        AuditEntity.PASSWORD,
        user.id,
        AuditAction.UPDATE,
        user_id=user.id,
        at=now,
        before=before,
        after=before | {"hasPassword": True},
    )


async def change_password(
    session: AsyncSession, actor: Actor, change: PasswordChange, now: datetime
) -> None:
    user = await get_or_raise(session, User, actor.user_id)
    credentials = Credentials(email=user.email, password=change.current_password)
    try:
        await verify_credentials(session, credentials, AttemptSource("user", str(user.id)), now)
    except WrongCredentialsError as error:
        # A 401 would make the app end the session.
        raise InvalidFieldError(
            "currentPassword", "wrongPassword", "currentPassword is incorrect"
        ) from error
    await set_password(session, user, change.new_password, now, actor.session_id)


async def _find_user(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(select(User).where(User.email == email))
