"""The front desk's routes. Its writes are idempotent by the `id` in their body."""

from typing import Any
from uuid import UUID

from fastapi import APIRouter, Response

from loungeway.auth.dependencies import Agent
from loungeway.core.context import Context, Now, Session
from loungeway.visits import admission, authority, guests, presence, queries
from loungeway.visits.errors import VoucherConflictError
from loungeway.visits.schemas import (
    Approval,
    ApprovalRequest,
    DeskWrite,
    GuestAddition,
    Visit,
    VisitConflict,
    VisitCreate,
    VisitList,
)

router = APIRouter(tags=["visits"])

CONFLICT_RESPONSE: dict[int | str, dict[str, Any]] = {409: {"model": VisitConflict}}
REPLAY_RESPONSE: dict[int | str, dict[str, Any]] = {200: {"model": Visit, "description": "Replay"}}


@router.post("/visits", status_code=201, responses=REPLAY_RESPONSE | CONFLICT_RESPONSE)
async def create_visit(
    body: VisitCreate, actor: Agent, session: Session, context: Context, response: Response
) -> Visit:
    """Record an admission, a refusal or an override.

    Online, a failed rule is answered with 409 `admissionRejected` and nothing is stored. With
    `capturedOffline` the visit is always stored, flagged if need be, even on 409 `voucherConflict`.
    """
    result = await admission.record_visit(session, context.settings, actor, body, context.clock())
    if result.visit.captured_offline and "voucherUsedUp" in result.visit.flag_reasons:
        # An error rolls the session back, and this visit must be kept.
        await session.commit()
        raise VoucherConflictError(result.visit)
    if result.is_replay:
        response.status_code = 200
    return result.visit


@router.get("/visits/{visit_id}")
async def get_visit(visit_id: UUID, actor: Agent, session: Session) -> Visit:
    return Visit.model_validate(await queries.get_visit(session, actor, visit_id))


@router.get("/desk-writes/{write_id}")
async def get_written_visit(write_id: UUID, actor: Agent, session: Session) -> Visit:
    """The visit that a desk write created or changed; 404 if the write was not stored."""
    return Visit.model_validate(await queries.get_written_visit(session, actor, write_id))


@router.get("/lounges/{lounge_id}/visits")
async def list_desk_visits(lounge_id: UUID, actor: Agent, session: Session, now: Now) -> VisitList:
    """Today's visits, and earlier ones that are still open or within their stay."""
    lounge = actor.require_desk_access(lounge_id)
    return VisitList(visits=await queries.list_desk_visits(session, lounge, now))


@router.post("/visits/{visit_id}/checkout", responses=CONFLICT_RESPONSE)
async def check_out_visit(
    visit_id: UUID, body: DeskWrite, actor: Agent, session: Session, now: Now
) -> Visit:
    return Visit.model_validate(await presence.check_out_visit(session, actor, visit_id, body, now))


@router.post("/visits/{visit_id}/reopen", responses=CONFLICT_RESPONSE)
async def reopen_visit(
    visit_id: UUID, body: DeskWrite, actor: Agent, session: Session, now: Now
) -> Visit:
    """Let the party back in within its stay, with no new visit and no charge."""
    return Visit.model_validate(await presence.reopen_visit(session, actor, visit_id, body, now))


@router.post("/visits/{visit_id}/guests", responses=CONFLICT_RESPONSE)
async def add_visit_guests(
    visit_id: UUID, body: GuestAddition, actor: Agent, session: Session, context: Context, now: Now
) -> Visit:
    visit = await guests.add_guests(session, context.settings, actor, visit_id, body, now)
    return Visit.model_validate(visit)


@router.post("/lounges/{lounge_id}/approvals")
async def approve_override(
    lounge_id: UUID,
    body: ApprovalRequest,
    actor: Agent,
    session: Session,
    context: Context,
    now: Now,
) -> Approval:
    """Exchange a supervisor's credentials for a signed approval of the one write `writeId`."""
    actor.require_desk_access(lounge_id)
    return await authority.issue_approval(session, context.settings, actor, lounge_id, body, now)
