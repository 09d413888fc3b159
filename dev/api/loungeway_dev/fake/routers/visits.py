"""Changes to a stored visit. Desk writes apply once each, in the order in which they arrive."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from fastapi import APIRouter

from loungeway.admission.party_rules import check_capacity, check_guest_allowance
from loungeway.admission.types import Reason
from loungeway.audit.models import AuditAction
from loungeway.visits import errors
from loungeway.visits.models import Verdict, VisitState
from loungeway.visits.schemas import DeskWrite, GuestAddition, Visit, VisitVoid
from loungeway_dev.fake.dependencies import Admin, Agent, State
from loungeway_dev.fake.lists import get_record
from loungeway_dev.fake.routers.admissions import resolve_authority
from loungeway_dev.fake.state import FakeState
from loungeway_dev.fake.statements import require_open_month
from loungeway_dev.fake.stays import count_occupancy, get_party_size

router = APIRouter()


@router.get("/visits/{visit_id}")
async def get_visit(visit_id: UUID, actor: Agent, state: State) -> Visit:
    visit = get_record(state.visits, visit_id, errors.VisitNotFoundError)
    actor.require_desk_access(visit.lounge_id)
    return visit


@router.get("/desk-writes/{write_id}")
async def get_written_visit(write_id: UUID, actor: Agent, state: State) -> Visit:
    visit_id = get_record(state.visit_ids_by_write_id, write_id, errors.WriteNotFoundError)
    return await get_visit(visit_id, actor, state)


@router.post("/visits/{visit_id}/checkout")
async def check_out_visit(visit_id: UUID, body: DeskWrite, actor: Agent, state: State) -> Visit:
    visit = await get_visit(visit_id, actor, state)
    if body.id not in state.visit_ids_by_write_id and visit.state == VisitState.OPEN:
        changes = {"state": VisitState.CLOSED, "check_out_at": body.occurred_at}
        state.update_record(visit, actor.user_id, changes, AuditAction.CHECKOUT)
    state.visit_ids_by_write_id[body.id] = visit.id
    return visit


@router.post("/visits/{visit_id}/reopen")
async def reopen_visit(visit_id: UUID, body: DeskWrite, actor: Agent, state: State) -> Visit:
    visit = await get_visit(visit_id, actor, state)
    if body.id not in state.visit_ids_by_write_id and visit.state == VisitState.CLOSED:
        if body.occurred_at >= visit.stay_until:
            raise errors.StayEndedError(f"The stay of visit {visit.id} ended at {visit.stay_until}")
        _reject_online_write(body, [_check_seats(state, visit, get_party_size(visit))])
        changes = {
            "state": VisitState.OPEN,
            "check_out_at": None,
            "last_entry_at": body.occurred_at,
        }
        state.update_record(visit, actor.user_id, changes, AuditAction.REOPEN)
    state.visit_ids_by_write_id[body.id] = visit.id
    return visit


@router.post("/visits/{visit_id}/guests")
async def add_visit_guests(
    visit_id: UUID, body: GuestAddition, actor: Agent, state: State
) -> Visit:
    visit = await get_visit(visit_id, actor, state)
    if body.id in state.visit_ids_by_write_id:
        return visit
    require_open_month(state, visit)
    if visit.state != VisitState.OPEN and not body.captured_offline:
        raise errors.VisitNotOpenError(f"Visit {visit.id} is not open")
    authority = resolve_authority(state, actor, body)
    guests_free = visit.guests_free + body.guests_free
    changes: dict[str, Any] = {
        "guests_free": guests_free,
        "guests_paid": visit.guests_paid + body.guests_paid,
        "guest_fee_type": visit.guest_fee_type or body.guest_fee_type,
    }
    results = [check_guest_allowance(guests_free, visit.guest_allowance)]
    if body.override_reason:
        changes |= {
            "verdict": Verdict.OVERRIDDEN,
            "override_reason": body.override_reason,
            "approver_id": authority.approver_id,
        }
    else:
        results.append(_check_seats(state, visit, body.guests_free + body.guests_paid))
    _reject_online_write(body, results)
    state.visit_ids_by_write_id[body.id] = visit.id
    return state.update_record(visit, actor.user_id, changes, reason=body.override_reason)


@router.post("/visits/{visit_id}/void")
async def void_visit(visit_id: UUID, body: VisitVoid, actor: Admin, state: State) -> Visit:
    visit = await get_visit(visit_id, actor, state)
    require_open_month(state, visit)
    changes = {"voided_at": state.clock(), "void_reason": body.reason}
    return state.update_record(visit, actor.user_id, changes, AuditAction.VOID, body.reason)


def _check_seats(state: FakeState, visit: Visit, arriving_count: int) -> Reason | None:
    lounge = state.lounges[visit.lounge_id]
    return check_capacity(count_occupancy(state, lounge), arriving_count, lounge.capacity)


def _reject_online_write(write: DeskWrite, results: Sequence[Reason | None]) -> None:
    """Offline, the party is already inside."""
    reasons = [reason for reason in results if reason]
    if reasons and not write.captured_offline:
        raise errors.AdmissionRejectedError(reasons)
