from uuid import UUID, uuid4

from fastapi import APIRouter

from loungeway.admission.normalization import normalize_code
from loungeway.auth.schemas import SessionTokens
from loungeway.core.errors import InvalidFieldError
from loungeway.users.invitations import CODE_LIFETIME, generate_code
from loungeway.users.schemas import (
    InvitationAcceptance,
    InvitationStatus,
    User,
    UserActivation,
    UserInput,
    UserUpdate,
)
from loungeway_dev.fake.dependencies import Admin, State
from loungeway_dev.fake.lists import get_record
from loungeway_dev.fake.routers.auth import issue_tokens
from loungeway_dev.mail_catcher import Mail

router = APIRouter()


@router.get("/users")
async def list_users(_: Admin, state: State) -> list[User]:
    return sorted(state.users.values(), key=lambda user: user.name)


@router.post("/users", status_code=201)
async def invite_user(body: UserInput, actor: Admin, state: State) -> User:
    if any(user.email == body.email for user in state.users.values()):
        raise InvalidFieldError("email", "emailTaken", "email belongs to another user")
    user = User(
        **dict(body),
        id=uuid4(),
        active=True,
        created_at=state.clock(),
        has_password=False,
        invitation=None,
    )
    state.users[user.id] = user
    state.record_write(user, actor.user_id)
    return await send_invitation(user.id, actor, state)


@router.put("/users/{user_id}")
async def update_user(user_id: UUID, body: UserUpdate, actor: Admin, state: State) -> User:
    return state.update_record(
        get_record(state.users, user_id), actor.user_id, dict(UserInput(**dict(body)))
    )


@router.put("/users/{user_id}/active")
async def set_user_active(user_id: UUID, body: UserActivation, actor: Admin, state: State) -> User:
    return state.update_record(get_record(state.users, user_id), actor.user_id, dict(body))


@router.post("/users/{user_id}/invitation")
async def send_invitation(user_id: UUID, _: Admin, state: State) -> User:
    user, now = get_record(state.users, user_id), state.clock()
    code = generate_code()
    state.invitation_codes[user.id] = normalize_code(code)
    user.invitation = InvitationStatus(expires_at=now + CODE_LIFETIME, sent_at=now)
    mail = Mail(to=user.email, subject="Your Loungeway invitation", text=f"Your code: {code}")
    state.mail_catcher.messages.append(mail)
    return user


@router.post("/auth/invitation")
async def accept_invitation(body: InvitationAcceptance, state: State) -> SessionTokens:
    user = next((user for user in state.users.values() if user.email == body.email), None)
    if user is None or state.invitation_codes.get(user.id) != normalize_code(body.code):
        raise InvalidFieldError("code", "invalidCode", "code is wrong or was already used")
    del state.invitation_codes[user.id]
    state.passwords[user.id] = body.password
    user.invitation = None
    return issue_tokens(state, state.update_record(user, user.id, {"has_password": True}))
