"""Accepting flagged visits, billed to a contract or complimentary."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.audit.models import AuditAction
from loungeway.auth.actor import Actor, AssignedLounge
from loungeway.billing.assignment import lock_visit_billing, reassign_billing
from loungeway.visits.changes import audit_change, load_visit_for_change, lock_airport
from loungeway.visits.contract_options import get_contract_option, set_contract
from loungeway.visits.errors import (
    ContractMissingError,
    DuplicateInBulkError,
    GuestFeeTypeMismatchError,
    VisitNotFlaggedError,
    VisitNotFoundError,
)
from loungeway.visits.models import Verdict, Visit
from loungeway.visits.schemas import BulkAcceptance, VisitAcceptance
from loungeway.visits.voucher_uses import spend_missing_uses


async def accept_visit(
    session: AsyncSession, actor: Actor, visit_id: UUID, acceptance: VisitAcceptance, now: datetime
) -> Visit:
    visit, lounge = await load_visit_for_change(session, actor, visit_id)
    await _apply_acceptance(session, actor, lounge, visit, acceptance, now)
    await spend_missing_uses(session, [visit], user_id=actor.user_id, now=now)
    return visit


async def accept_visits(
    session: AsyncSession, actor: Actor, lounge: AssignedLounge, bulk: BulkAcceptance, now: datetime
) -> list[Visit]:
    await lock_airport(session, lounge)
    statement = select(Visit).where(Visit.lounge_id == lounge.id, Visit.id.in_(bulk.visit_ids))
    visits = list(await session.scalars(statement.order_by(Visit.check_in_at, Visit.id)))
    if len(visits) < len(set(bulk.visit_ids)):
        raise VisitNotFoundError(f"visitIds has an id that is not a visit of lounge {lounge.id}")
    for visit in visits:
        if "duplicate" in visit.flag_reasons:
            raise DuplicateInBulkError(f"Visit {visit.id} is a duplicate; accept it on its own")
        if "guestFeeTypeMismatch" in visit.flag_reasons and not bulk.is_complimentary:
            raise GuestFeeTypeMismatchError(f"Correct visit {visit.id}, then accept it on its own")
        if visit.contract_id is None and not bulk.is_complimentary:
            raise ContractMissingError(f"Visit {visit.id} has no contract to bill")
        contract_id = None if bulk.is_complimentary else visit.contract_id
        acceptance = VisitAcceptance(reason=bulk.reason, contract_id=contract_id)
        await _apply_acceptance(session, actor, lounge, visit, acceptance, now)
    await spend_missing_uses(session, visits, user_id=actor.user_id, now=now)
    return visits


async def _apply_acceptance(
    session: AsyncSession,
    actor: Actor,
    lounge: AssignedLounge,
    visit: Visit,
    acceptance: VisitAcceptance,
    now: datetime,
) -> None:
    if not visit.flagged:
        raise VisitNotFlaggedError(f"Visit {visit.id} is not flagged")
    contract = await get_contract_option(session, lounge, visit, acceptance.contract_id)
    await lock_visit_billing(
        session, visit, new_partner_id=contract.partner_id if contract else None
    )
    async with audit_change(
        session,
        visit,
        AuditAction.OVERRIDE,
        user_id=actor.user_id,
        now=now,
        reason=acceptance.reason,
    ):
        visit.flagged = False
        visit.flag_reasons = []
        visit.verdict = Verdict.OVERRIDDEN
        visit.override_reason = acceptance.reason
        visit.approver_id = actor.user_id
        set_contract(visit, contract)
        await reassign_billing(session, visit, timezone=lounge.timezone)
