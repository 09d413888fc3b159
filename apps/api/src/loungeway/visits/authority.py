"""Who performed a desk write, and whether they may override the rules."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.auth.actor import Actor
from loungeway.auth.credentials import verify_credentials
from loungeway.auth.errors import AccountDisabledError, WrongCredentialsError
from loungeway.auth.throttle import AttemptSource
from loungeway.auth.tokens import decode_token, encode_token
from loungeway.core.errors import UnauthenticatedError
from loungeway.core.settings import Settings
from loungeway.users.models import Role, User
from loungeway.visits.errors import ApprovalDeniedError, OverrideNotAuthorizedError
from loungeway.visits.models import Visit, WriteReceipt
from loungeway.visits.schemas import Approval, ApprovalRequest, OverridableWrite, VisitCreate

APPROVAL_AUDIENCE = "overrideApproval"
APPROVAL_LIFETIME = timedelta(minutes=15)


@dataclass(frozen=True)
class Authority:
    agent_id: UUID
    approver_id: UUID | None
    can_override: bool


async def issue_approval(
    session: AsyncSession,
    settings: Settings,
    actor: Actor,
    lounge_id: UUID,
    request: ApprovalRequest,
    now: datetime,
) -> Approval:
    source = AttemptSource("user", str(actor.user_id))
    try:
        approver = await verify_credentials(session, request, source, now)
    except (WrongCredentialsError, AccountDisabledError):
        approver = None
    if approver is None or not _is_supervisor_of(approver, lounge_id):
        raise ApprovalDeniedError(f"The credentials are not a supervisor's of lounge {lounge_id}")
    claims = {"sub": str(approver.id), "write": str(request.write_id), "lounge": str(lounge_id)}
    return Approval(
        approval=encode_token(settings, APPROVAL_AUDIENCE, claims, now + APPROVAL_LIFETIME),
        approver_id=approver.id,
        approver_name=approver.name,
    )


async def resolve_authority(
    session: AsyncSession,
    settings: Settings,
    actor: Actor,
    lounge_id: UUID,
    write: OverridableWrite,
    now: datetime,
) -> Authority:
    """Raise `OverrideNotAuthorizedError` for an online override that nobody authorized."""
    agent_id, is_supervisor = actor.user_id, actor.role.includes_role(Role.SUPERVISOR)
    if write.captured_offline and write.agent_id != actor.user_id:
        agent = await session.get(User, write.agent_id)
        agent_id = agent.id if agent else actor.user_id
        # `agent_id` is the uploader's claim, so it can't carry more authority than the uploader.
        is_supervisor = is_supervisor and agent is not None and _is_supervisor_of(agent, lounge_id)
    approver_id = _read_approval(settings, lounge_id, write, now)
    if approver_id and await _is_id_of_other_write(session, write):
        approver_id = None
    can_override = is_supervisor or approver_id is not None
    if write.override_reason and not can_override and not write.captured_offline:
        raise OverrideNotAuthorizedError("An override needs role supervisor or a valid approval")
    return Authority(agent_id, approver_id, can_override)


async def _is_id_of_other_write(session: AsyncSession, write: OverridableWrite) -> bool:
    """An approval names only an id, and admissions and added guests store theirs separately."""
    other_model = WriteReceipt if isinstance(write, VisitCreate) else Visit
    return await session.get(other_model, write.id) is not None


def _is_supervisor_of(user: User, lounge_id: UUID) -> bool:
    return user.role.includes_role(Role.SUPERVISOR) and lounge_id in user.lounge_ids


def _read_approval(
    settings: Settings, lounge_id: UUID, write: OverridableWrite, now: datetime
) -> UUID | None:
    """Return the approver, if the approval is for this write and was valid when it occurred."""
    if write.approval is None or write.override_reason is None:
        return None
    occurred_at = write.occurred_at if write.captured_offline else now
    try:
        claims = decode_token(settings, APPROVAL_AUDIENCE, write.approval, occurred_at)
    except UnauthenticatedError:
        return None
    is_for_write = claims["write"] == str(write.id) and claims["lounge"] == str(lounge_id)
    return UUID(claims["sub"]) if is_for_write else None
