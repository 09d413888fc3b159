"""Adds guests who arrive after the customer, under the rules of an admission."""

from dataclasses import fields
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.admission.evaluation import evaluate_admission
from loungeway.admission.party_rules import check_capacity, check_guest_allowance
from loungeway.admission.types import AccessDocument, ContractFacts, Party, Reason
from loungeway.audit.models import AuditAction
from loungeway.auth.actor import Actor, AssignedLounge
from loungeway.billing.assignment import lock_visit_billing, reassign_billing
from loungeway.contracts.models import Contract
from loungeway.core.settings import Settings
from loungeway.visits.admission_facts import load_admission_facts
from loungeway.visits.authority import Authority, resolve_authority
from loungeway.visits.changes import (
    audit_change,
    load_visit_for_change,
    register_write,
    require_not_refused,
    require_not_void,
)
from loungeway.visits.errors import (
    AdmissionRejectedError,
    GuestFeeTypeMismatchError,
    VisitNotOpenError,
)
from loungeway.visits.models import Verdict, Visit, VisitState, WriteKind
from loungeway.visits.occupancy import count_occupancy, get_auto_check_out_at
from loungeway.visits.schemas import FlagReason, GuestAddition


class Coverage(NamedTuple):
    guest_allowance: int
    # The contract to bill instead, when the visit's own does not cover the free guests.
    new_contract: ContractFacts | None = None


async def add_guests(
    session: AsyncSession,
    settings: Settings,
    actor: Actor,
    visit_id: UUID,
    write: GuestAddition,
    now: datetime,
) -> Visit:
    """An online write that fails a rule is rejected. An offline one flags the visit."""
    visit, lounge = await load_visit_for_change(session, actor, visit_id)
    occurred_at = min(write.occurred_at, now) if write.captured_offline else now
    if not await register_write(session, visit, write.id, WriteKind.ADD_GUESTS, occurred_at):
        return visit
    require_not_refused(visit)
    require_not_void(visit)
    authority = await resolve_authority(session, settings, actor, lounge.id, write, now)
    guest_allowance, new_contract = await _find_coverage(session, lounge, visit, write)
    await lock_visit_billing(
        session, visit, new_partner_id=new_contract.partner_id if new_contract else None
    )
    failures = await _list_failures(session, lounge, visit, write, guest_allowance, occurred_at)
    if not write.captured_offline:
        await _reject_invalid_write(session, visit, write, failures, now)

    action = AuditAction.OVERRIDE if write.override_reason else AuditAction.UPDATE
    async with audit_change(
        session,
        visit,
        action,
        user_id=actor.user_id,
        now=now,
        reason=write.override_reason,
        write=write,
    ):
        _flag_visit(visit, write, failures, authority)
        _apply_addition(visit, write, authority)
        if new_contract:
            visit.contract_id, visit.partner_id = new_contract.id, new_contract.partner_id
            await reassign_billing(session, visit, timezone=lounge.timezone)
    return visit


async def _find_coverage(
    session: AsyncSession, lounge: AssignedLounge, visit: Visit, write: GuestAddition
) -> Coverage:
    guests_free = visit.guests_free + write.guests_free
    if visit.contract_id is None or write.guests_free == 0:
        return Coverage(visit.guest_allowance)
    allowance = (await session.get_one(Contract, visit.contract_id)).guest_allowance
    if allowance < guests_free <= visit.guest_allowance:
        document = AccessDocument(
            **{field.name: getattr(visit, field.name) for field in fields(AccessDocument)}
        )
        at = visit.check_in_at
        facts = await load_admission_facts(session, lounge, document, at, is_past=True)
        party = Party(guests_free=guests_free)
        contract = evaluate_admission(facts.document, party, facts.context, at).contract
        if contract and contract.guest_allowance >= guests_free:
            return Coverage(contract.guest_allowance, contract)
    return Coverage(allowance)


async def _list_failures(
    session: AsyncSession,
    lounge: AssignedLounge,
    visit: Visit,
    write: GuestAddition,
    guest_allowance: int,
    at: datetime,
) -> list[Reason]:
    results: list[Reason | None] = []
    if write.guests_free:
        guests_free = visit.guests_free + write.guests_free
        results.append(check_guest_allowance(guests_free, guest_allowance))
    if write.override_reason is None:
        occupancy = await count_occupancy(session, lounge.id, at, is_past=write.captured_offline)
        arriving_count = write.guests_free + write.guests_paid
        results.append(check_capacity(occupancy, arriving_count, lounge.capacity))
    return [reason for reason in results if reason]


async def _reject_invalid_write(
    session: AsyncSession, visit: Visit, write: GuestAddition, failures: list[Reason], now: datetime
) -> None:
    if visit.state != VisitState.OPEN or await get_auto_check_out_at(session, visit.id) <= now:
        raise VisitNotOpenError(f"Visit {visit.id} is checked out")
    if _has_other_fee_type(visit, write):
        raise GuestFeeTypeMismatchError(f"The visit's guestFeeType is {visit.guest_fee_type}")
    if failures:
        raise AdmissionRejectedError(failures)


def _has_other_fee_type(visit: Visit, write: GuestAddition) -> bool:
    has_paid_guests = visit.guests_paid > 0 and write.guests_paid > 0
    return has_paid_guests and visit.guest_fee_type != write.guest_fee_type


def _flag_visit(
    visit: Visit, write: GuestAddition, failures: list[Reason], authority: Authority
) -> None:
    reasons: list[FlagReason] = [*failures]
    if _has_other_fee_type(visit, write):
        reasons.append("guestFeeTypeMismatch")
    if write.override_reason and not authority.can_override:
        reasons.append("overrideNotAuthorized")
    if reasons:
        visit.flagged = True
        visit.flag_reasons = list(dict.fromkeys([*visit.flag_reasons, *reasons]))


def _apply_addition(visit: Visit, write: GuestAddition, authority: Authority) -> None:
    if visit.guests_paid == 0:
        visit.guest_fee_type = write.guest_fee_type
    visit.guests_free += write.guests_free
    visit.guests_paid += write.guests_paid
    if write.override_reason:
        visit.verdict = Verdict.OVERRIDDEN
        visit.reasons = list(dict.fromkeys([*visit.reasons, "loungeFull"]))
        visit.override_reason = visit.override_reason or write.override_reason
        visit.approver_id = visit.approver_id or authority.approver_id
