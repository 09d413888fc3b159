from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.audit.models import AuditAction, AuditEntity
from loungeway.audit.service import record_audit_entry
from loungeway.auth.actor import Actor
from loungeway.auth.passwords import hash_password
from loungeway.auth.sessions import end_user_sessions
from loungeway.core.errors import ConflictError, InvalidFieldError
from loungeway.core.events import Event, publish_event
from loungeway.core.locks import LockNamespace, acquire_lock
from loungeway.core.queries import get_or_raise
from loungeway.lounges.service import check_lounges_exist
from loungeway.users import schemas
from loungeway.users.models import Invitation, LoungeAssignment, Role, User


class LastAdminError(ConflictError):
    code = "lastAdmin"


class UserChangedError(ConflictError):
    code = "userChanged"


def describe_user(user: User, invitation: Invitation | None) -> schemas.User:
    return schemas.User(
        **dict(schemas.UserProfile.model_validate(user)),
        has_password=user.password_hash is not None,
        invitation=schemas.InvitationStatus.model_validate(invitation) if invitation else None,
    )


async def list_users(session: AsyncSession) -> list[schemas.User]:
    rows = await session.execute(
        select(User, Invitation).outerjoin(Invitation).order_by(func.lower(User.name), User.id)
    )
    return [describe_user(user, invitation) for user, invitation in rows]


async def lock_users(session: AsyncSession) -> None:
    """Serialize changes to users: two admins must not demote each other at the same time."""
    await acquire_lock(session, LockNamespace.USERS, "all")


async def check_email_unused(session: AsyncSession, email: str) -> None:
    if await session.scalar(select(exists().where(User.email == email))):
        raise InvalidFieldError("email", "emailTaken", "email belongs to another user")


async def check_admin_remains(session: AsyncSession) -> None:
    """An admin who has not accepted the invitation can't sign in, so does not count."""
    can_administer = (User.role == Role.ADMIN) & User.active & User.password_hash.is_not(None)
    if not await session.scalar(select(exists().where(can_administer))):
        raise LastAdminError("The last active admin cannot be disabled or demoted")


async def build_assignments(
    session: AsyncSession, lounge_ids: list[UUID]
) -> list[LoungeAssignment]:
    await check_lounges_exist(session, lounge_ids)
    return [LoungeAssignment(lounge_id=lounge_id) for lounge_id in lounge_ids]


async def record_user_change(
    session: AsyncSession,
    author_id: UUID | None,
    user: User,
    before: schemas.UserProfile | None,
    now: datetime,
) -> None:
    await session.flush()
    await record_audit_entry(
        session,
        AuditEntity.USER,
        user.id,
        AuditAction.UPDATE if before else AuditAction.CREATE,
        user_id=author_id,
        at=now,
        before=before,
        after=schemas.UserProfile.model_validate(user),
    )
    await publish_event(session, Event(type="access", user_id=user.id))


async def create_user(
    session: AsyncSession, author_id: UUID | None, values: schemas.UserInput, now: datetime
) -> User:
    await lock_users(session)
    await check_email_unused(session, values.email)
    user = User(
        email=values.email,
        name=values.name,
        role=values.role,
        assignments=await build_assignments(session, values.lounge_ids),
        created_at=now,
    )
    session.add(user)
    await record_user_change(session, author_id, user, None, now)
    return user


async def create_admin(session: AsyncSession, admin: schemas.AdminInput, now: datetime) -> None:
    values = schemas.UserInput(email=admin.email, name=admin.name, role=Role.ADMIN, lounge_ids=[])
    user = await create_user(session, None, values, now)
    user.password_hash = await hash_password(admin.password)


async def update_user(
    session: AsyncSession, actor: Actor, user_id: UUID, values: schemas.UserUpdate, now: datetime
) -> schemas.User:
    await lock_users(session)
    user = await get_or_raise(session, User, user_id, for_update=True)
    if values.expected_values not in (None, schemas.UserInput.model_validate(user)):
        raise UserChangedError(f"expectedValues differs from user {user_id}")
    before = schemas.UserProfile.model_validate(user)
    if values.email != user.email:
        await check_email_unused(session, values.email)
        # The outstanding code went to the previous address.
        await session.execute(delete(Invitation).where(Invitation.user_id == user.id))
    user.email = values.email
    user.name = values.name
    user.role = values.role
    user.assignments = await build_assignments(session, values.lounge_ids)
    await check_admin_remains(session)
    await record_user_change(session, actor.user_id, user, before, now)
    return describe_user(user, await session.get(Invitation, user.id))


async def set_user_active(
    session: AsyncSession, actor: Actor, user_id: UUID, active: bool, now: datetime
) -> schemas.User:
    await lock_users(session)
    user = await get_or_raise(session, User, user_id, for_update=True)
    before = schemas.UserProfile.model_validate(user)
    if active and not user.active:
        # Sessions outlive disabling so that devices learn the cause; they must not come back.
        await end_user_sessions(session, user.id)
    user.active = active
    await check_admin_remains(session)
    await record_user_change(session, actor.user_id, user, before, now)
    return describe_user(user, await session.get(Invitation, user.id))
