"""Admissions and changes to a visit. Each write applies once, in the order of arrival."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from fastapi import APIRouter, Response

from loungeway.admission import types as facts
from loungeway.admission.documents import normalize_document
from loungeway.admission.evaluation import evaluate_admission
from loungeway.admission.local_time import get_local_date
from loungeway.admission.party_rules import check_capacity, check_guest_allowance
from loungeway.audit.models import AuditAction
from loungeway.auth.actor import Actor
from loungeway.users.models import Role
from loungeway.visits import errors, schemas
from loungeway.visits.admission import AUDIT_ACTIONS, build_admission_values
from loungeway.visits.authority import Authority
from loungeway.visits.flag_rules import list_unwaived_reasons
from loungeway.visits.models import Verdict, VisitState
from loungeway.visits.schemas import DeskWrite, Visit, VisitCreate
from loungeway.vouchers.schemas import Voucher
from loungeway_dev.fake.access import Admin, Agent, CurrentStore, find_user
from loungeway_dev.fake.billing import require_open_month
from loungeway_dev.fake.desk_data import get_visit
from loungeway_dev.fake.records import convert_record
from loungeway_dev.fake.store import Store

router = APIRouter()


@router.post("/visits", status_code=201)
async def create_visit(
    body: VisitCreate, actor: Agent, store: CurrentStore, response: Response
) -> Visit:
    actor.require_desk_access(body.lounge_id)
    if body.id in store.visits:
        response.status_code = 200
    visit = store.visits.get(body.id) or _record_visit(store, actor, body)
    if visit.captured_offline and "voucherUsedUp" in visit.flag_reasons:
        raise errors.VoucherConflictError(visit)
    return visit


@router.post("/lounges/{lounge_id}/approvals")
async def approve_override(
    lounge_id: UUID, body: schemas.ApprovalRequest, actor: Agent, store: CurrentStore
) -> schemas.Approval:
    actor.require_desk_access(lounge_id)
    user = find_user(store, body)
    if not (user and user.active and user.role != Role.AGENT and lounge_id in user.lounge_ids):
        raise errors.ApprovalDeniedError(f"The credentials are not a supervisor's of {lounge_id}")
    store.approver_ids_by_write_id[body.write_id] = user.id
    return schemas.Approval(
        approval=str(body.write_id), approver_id=user.id, approver_name=user.name
    )


@router.post("/visits/{visit_id}/checkout")
async def check_out_visit(
    visit_id: UUID, body: DeskWrite, actor: Agent, store: CurrentStore
) -> Visit:
    visit = await get_visit(visit_id, actor, store)
    if body.id in store.visit_ids_by_write_id or visit.state != VisitState.OPEN:
        return visit
    store.visit_ids_by_write_id[body.id] = visit.id
    changes = {"state": VisitState.CLOSED, "check_out_at": body.occurred_at}
    return store.save_record(visit, actor.user_id, changes, AuditAction.CHECKOUT)


@router.post("/visits/{visit_id}/reopen")
async def reopen_visit(visit_id: UUID, body: DeskWrite, actor: Agent, store: CurrentStore) -> Visit:
    visit = await get_visit(visit_id, actor, store)
    if body.id in store.visit_ids_by_write_id or visit.state != VisitState.CLOSED:
        return visit
    _reject_online_write(
        body, [_check_seats(store, visit, convert_record(visit, facts.Party).size)]
    )
    store.visit_ids_by_write_id[body.id] = visit.id
    changes = {"state": VisitState.OPEN, "check_out_at": None, "last_entry_at": body.occurred_at}
    return store.save_record(visit, actor.user_id, changes, AuditAction.REOPEN)


@router.post("/visits/{visit_id}/guests")
async def add_visit_guests(
    visit_id: UUID, body: schemas.GuestAddition, actor: Agent, store: CurrentStore
) -> Visit:
    visit = await get_visit(visit_id, actor, store)
    if body.id in store.visit_ids_by_write_id:
        return visit
    changes: dict[str, Any] = {
        "guests_free": visit.guests_free + body.guests_free,
        "guests_paid": visit.guests_paid + body.guests_paid,
        "guest_fee_type": visit.guest_fee_type or body.guest_fee_type,
    }
    results = [check_guest_allowance(changes["guests_free"], visit.guest_allowance)]
    if body.override_reason:
        changes["approver_id"] = _resolve_authority(store, actor, body).approver_id
        changes |= {"verdict": Verdict.OVERRIDDEN, "override_reason": body.override_reason}
    else:
        results.append(_check_seats(store, visit, body.guests_free + body.guests_paid))
    _reject_online_write(body, results)
    store.visit_ids_by_write_id[body.id] = visit.id
    return store.save_record(visit, actor.user_id, changes, reason=body.override_reason)


@router.post("/visits/{visit_id}/void")
async def void_visit(
    visit_id: UUID, body: schemas.VisitVoid, actor: Admin, store: CurrentStore
) -> Visit:
    visit = await get_visit(visit_id, actor, store)
    require_open_month(store, visit)
    changes = {"voided_at": store.clock(), "void_reason": body.reason, "flagged": False}
    return store.save_record(visit, actor.user_id, changes, AuditAction.VOID, body.reason)


def _record_visit(store: Store, actor: Actor, write: VisitCreate) -> Visit:
    now = store.clock()
    authority = _resolve_authority(store, actor, write)
    check_in_at = write.occurred_at if write.captured_offline else now
    document, voucher, evaluation = _evaluate_write(store, write, check_in_at)
    if list_unwaived_reasons(write, evaluation):
        _reject_online_write(write, evaluation.reasons)
    is_spendable = {"voucherUsedUp", "voucherVoid"}.isdisjoint(evaluation.reasons)
    if voucher and is_spendable and write.verdict != Verdict.REFUSED:
        uses_left = voucher.uses_left - 1
        changes = {"uses_left": uses_left, "status": "issued" if uses_left else "used"}
        store.save_record(voucher, actor.user_id, changes)
    values = vars(document) | build_admission_values(write, evaluation, authority, now)
    store.visit_ids_by_write_id[write.id] = write.id
    action, reason = AUDIT_ACTIONS[write.verdict], write.override_reason
    return store.save_record(Visit(**values), actor.user_id, action=action, reason=reason)


def _evaluate_write(
    store: Store, write: VisitCreate, at: datetime
) -> tuple[facts.AccessDocument, Voucher | None, facts.Evaluation]:
    lounge = store.lounges[write.lounge_id]
    partners = [convert_record(item, facts.PartnerFacts) for item in store.partners.values()]
    today = get_local_date(at, lounge.timezone)
    document = normalize_document(facts.AccessDocument(**dict(write.document)), partners, today)
    code = document.doc_number if document.doc_type == "voucher" else None
    voucher = next((item for item in store.vouchers.values() if item.code == code), None)
    context = facts.AdmissionContext(
        lounge=convert_record(lounge, facts.LoungeFacts),
        partners=partners,
        contracts=[convert_record(item, facts.ContractFacts) for item in store.contracts.values()],
        voucher=convert_record(voucher, facts.VoucherFacts) if voucher else None,
        flight=store.find_flight(document, lounge.id),
        prior_visits=[
            convert_record(visit, facts.PriorVisit)
            for visit in store.visits.values()
            if visit.doc_number == document.doc_number
            and store.lounges[visit.lounge_id].airport_iata == lounge.airport_iata
        ],
        occupancy=_count_occupancy(store, lounge.id),
    )
    party = convert_record(write, facts.Party)
    return document, voucher, evaluate_admission(document, party, context, at)


def _resolve_authority(store: Store, actor: Actor, write: schemas.OverridableWrite) -> Authority:
    approver_id = store.approver_ids_by_write_id.get(write.id)
    can_override = actor.role.includes_role(Role.SUPERVISOR) or approver_id is not None
    if write.override_reason and not can_override and not write.captured_offline:
        raise errors.OverrideNotAuthorizedError("An override needs role supervisor or an approval")
    agent_id = write.agent_id if write.agent_id in store.users else actor.user_id
    return Authority(agent_id, approver_id, can_override)


def _count_occupancy(store: Store, lounge_id: UUID) -> int:
    return sum(
        convert_record(visit, facts.Party).size
        for visit in store.list_visits(lounge_id)
        if visit.state == VisitState.OPEN and not visit.voided_at
    )


def _check_seats(store: Store, visit: Visit, arriving_count: int) -> facts.Reason | None:
    occupancy = _count_occupancy(store, visit.lounge_id)
    return check_capacity(occupancy, arriving_count, store.lounges[visit.lounge_id].capacity)


def _reject_online_write(write: DeskWrite, results: Sequence[facts.Reason | None]) -> None:
    """Offline, the party is already inside."""
    reasons = [reason for reason in results if reason]
    if reasons and not write.captured_offline:
        raise errors.AdmissionRejectedError(reasons)
