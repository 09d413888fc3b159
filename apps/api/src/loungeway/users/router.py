from uuid import UUID

from fastapi import APIRouter

from loungeway.auth.dependencies import Admin, ClientAddress
from loungeway.auth.schemas import SessionTokens
from loungeway.auth.sessions import start_session
from loungeway.core.context import Context, Now, Session
from loungeway.users import invitations, service
from loungeway.users.schemas import (
    InvitationAcceptance,
    User,
    UserActivation,
    UserInput,
    UserUpdate,
)

router = APIRouter(tags=["users"])


@router.get("/users")
async def list_users(_: Admin, session: Session) -> list[User]:
    return await service.list_users(session)


@router.post("/users", status_code=201)
async def invite_user(
    body: UserInput, actor: Admin, context: Context, session: Session, now: Now
) -> User:
    """Creates the user even when the e-mail fails; `invitation.sentAt` is then null."""
    user = await service.create_user(session, actor.user_id, body, now)
    return await invitations.send_invitation(session, context, actor, user.id)


@router.put("/users/{user_id}")
async def update_user(
    user_id: UUID, body: UserUpdate, actor: Admin, session: Session, now: Now
) -> User:
    """Fails with 409 `userChanged` when someone else saved the user first."""
    return await service.update_user(session, actor, user_id, body, now)


@router.put("/users/{user_id}/active")
async def set_user_active(
    user_id: UUID, body: UserActivation, actor: Admin, session: Session, now: Now
) -> User:
    return await service.set_user_active(session, actor, user_id, body.active, now)


@router.post("/users/{user_id}/invitation")
async def send_invitation(user_id: UUID, actor: Admin, context: Context, session: Session) -> User:
    """Resends the invitation, or sends a password reset code. Earlier codes stop working."""
    return await invitations.send_invitation(session, context, actor, user_id)


@router.post("/auth/invitation")
async def accept_invitation(
    body: InvitationAcceptance, address: ClientAddress, context: Context, session: Session, now: Now
) -> SessionTokens:
    user = await invitations.accept_invitation(session, body, address, now)
    return await start_session(session, context.settings, user, now)
