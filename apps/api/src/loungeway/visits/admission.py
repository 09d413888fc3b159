"""`POST /visits`: stores an admission, a refusal or an override exactly once."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.admission.evaluation import evaluate_admission
from loungeway.admission.occupancy import get_stay_until
from loungeway.admission.types import AccessDocument, Evaluation, Party
from loungeway.audit.models import AuditAction, AuditEntity
from loungeway.audit.service import INSERT_AUDIT_ENTRY, build_audit_parameters
from loungeway.auth.actor import Actor, AssignedLounge
from loungeway.billing.assignment import BillingAssignment, assign_billing
from loungeway.core.events import NOTIFY_CALL, build_event_parameters
from loungeway.core.settings import Settings
from loungeway.visits import schemas
from loungeway.visits.admission_facts import AdmissionFacts, load_admission_facts, lock_voucher
from loungeway.visits.authority import Authority, resolve_authority
from loungeway.visits.changes import build_visit_event, lock_airport
from loungeway.visits.errors import AdmissionRejectedError, WriteIdReusedError
from loungeway.visits.flag_rules import list_flag_reasons, list_unwaived_reasons
from loungeway.visits.models import Verdict, Visit, VisitState
from loungeway.visits.queries import find_visit_lounge_id, load_earlier_visits
from loungeway.visits.schemas import VisitCreate
from loungeway.visits.voucher_uses import change_voucher_uses, get_voucher_id

# The visit, its audit entry and its event in one round trip. No row is returned if the id is taken.
INSERT_VISIT = (
    insert(Visit)
    .add_cte(INSERT_AUDIT_ENTRY.cte("audit_entry"))
    .on_conflict_do_nothing(index_elements=["id"])
    .returning(NOTIFY_CALL)
)
AUDIT_ACTIONS = {
    Verdict.ADMITTED: AuditAction.ADMIT,
    Verdict.REFUSED: AuditAction.REFUSE,
    Verdict.OVERRIDDEN: AuditAction.OVERRIDE,
}


@dataclass(frozen=True)
class RecordedVisit:
    visit: schemas.Visit
    is_replay: bool


async def record_visit(
    session: AsyncSession, settings: Settings, actor: Actor, write: VisitCreate, now: datetime
) -> RecordedVisit:
    """An online write that fails a rule is rejected. An offline one is stored and flagged."""
    lounge = actor.require_desk_access(write.lounge_id)
    await lock_airport(session, lounge)
    if stored_visit := await _find_stored_visit(session, write):
        return RecordedVisit(stored_visit, is_replay=True)

    authority = await resolve_authority(session, settings, actor, lounge.id, write, now)
    check_in_at = _get_check_in_at(write, now)
    document = AccessDocument(**vars(write.document))
    facts = await load_admission_facts(
        session, lounge, document, check_in_at, is_past=write.captured_offline
    )
    evaluation = _evaluate_write(write, facts, check_in_at)
    values: dict[str, Any] = vars(BillingAssignment())
    if write.verdict != Verdict.REFUSED:
        values |= await _assign_period(session, lounge, evaluation, min(check_in_at, now))
        # The voucher's row lock follows the billing lock in the lock order.
        if facts.context.voucher:
            facts = await lock_voucher(session, facts)
            evaluation = _evaluate_write(write, facts, check_in_at)
            if {"voucherUsedUp", "voucherVoid"}.isdisjoint(evaluation.reasons):
                code = facts.document.doc_number
                values["consumed_voucher_id"] = await get_voucher_id(session, code)
    if not write.captured_offline:
        await _reject_unwaived_reasons(session, write, evaluation)

    values |= vars(facts.document) | build_admission_values(write, evaluation, authority, now)
    visit = await _insert_visit(session, values, actor, now)
    if voucher_id := values.get("consumed_voucher_id"):
        await change_voucher_uses(session, voucher_id, -1, user_id=actor.user_id, now=now)
    return RecordedVisit(visit, is_replay=False)


async def _find_stored_visit(session: AsyncSession, write: VisitCreate) -> schemas.Visit | None:
    lounge_id = await find_visit_lounge_id(session, write.id)
    if lounge_id is None:
        return None
    if lounge_id != write.lounge_id:
        raise WriteIdReusedError(f"id {write.id} belongs to a visit of another lounge")
    return schemas.Visit.model_validate(await session.get_one(Visit, write.id))


def _get_check_in_at(write: VisitCreate, now: datetime) -> datetime:
    """Online, the server's clock counts, so that a tablet's clock can't get around a rule."""
    return write.occurred_at if write.captured_offline else now


def _evaluate_write(write: VisitCreate, facts: AdmissionFacts, at: datetime) -> Evaluation:
    party = Party(guests_free=write.guests_free, guests_paid=write.guests_paid)
    return evaluate_admission(facts.document, party, facts.context, at)


async def _assign_period(
    session: AsyncSession, lounge: AssignedLounge, evaluation: Evaluation, entry_at: datetime
) -> dict[str, Any]:
    assignment = await assign_billing(
        session,
        partner_id=evaluation.partner_id,
        contract_id=evaluation.contract.id if evaluation.contract else None,
        check_in_at=entry_at,
        timezone=lounge.timezone,
    )
    return vars(assignment)


async def _reject_unwaived_reasons(
    session: AsyncSession, write: VisitCreate, evaluation: Evaluation
) -> None:
    if not list_unwaived_reasons(write, evaluation):
        return
    duplicate_of = None
    if duplicate := evaluation.duplicate:
        duplicate_of = (await load_earlier_visits(session, [duplicate.id]))[duplicate.id]
    raise AdmissionRejectedError(evaluation.reasons, duplicate_of)


def build_admission_values(
    write: VisitCreate, evaluation: Evaluation, authority: Authority, now: datetime
) -> dict[str, Any]:
    contract = evaluation.contract
    is_refused = write.verdict == Verdict.REFUSED
    check_in_at = _get_check_in_at(write, now)
    # A visit dated in the future must not hold its seats until then.
    entry_at = min(check_in_at, now)
    flag_reasons = list_flag_reasons(
        write, evaluation, can_override=authority.can_override, now=now
    )
    return {
        "id": write.id,
        "revision": 1,
        "lounge_id": write.lounge_id,
        "partner_id": evaluation.partner_id,
        "contract_id": contract.id if contract else None,
        "source": write.source,
        "guests_free": write.guests_free,
        "guests_paid": write.guests_paid,
        "guest_fee_type": write.guest_fee_type,
        "guest_allowance": evaluation.guest_allowance,
        "verdict": write.verdict,
        # A refusal records what the customer was told.
        "reasons": list(dict.fromkeys(write.reasons) if is_refused else evaluation.reasons),
        "override_reason": write.override_reason,
        "agent_id": authority.agent_id,
        "approver_id": authority.approver_id,
        "state": VisitState.REFUSED if is_refused else VisitState.OPEN,
        "check_in_at": check_in_at,
        "received_at": now,
        "stay_until": get_stay_until(entry_at, contract.max_stay_h if contract else None),
        "last_entry_at": entry_at,
        "check_out_at": None,
        "captured_offline": write.captured_offline,
        "flagged": bool(flag_reasons),
        "flag_reasons": flag_reasons,
        "duplicate_of_id": evaluation.duplicate.id if evaluation.duplicate else None,
        "voided_at": None,
        "void_reason": None,
    }


async def _insert_visit(
    session: AsyncSession, values: dict[str, Any], uploader: Actor, now: datetime
) -> schemas.Visit:
    visit = schemas.Visit.model_validate(values)
    audit_parameters = build_audit_parameters(
        AuditEntity.VISIT,
        visit.id,
        AUDIT_ACTIONS[visit.verdict],
        user_id=uploader.user_id,
        at=now,
        after=visit.model_dump(mode="json", exclude_none=True, exclude={"id", "revision"}),
        reason=visit.override_reason,
    )
    # NULLs are left out: psycopg caches a parsed statement only up to 50 parameters.
    parameters = {name: value for name, value in values.items() if value is not None}
    parameters |= audit_parameters | build_event_parameters(build_visit_event(visit))
    connection = await session.connection()
    result = await connection.execute(INSERT_VISIT, parameters)
    if result.first() is None:
        raise WriteIdReusedError(f"id {visit.id} belongs to a visit of another airport")
    return visit
