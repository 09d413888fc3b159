"""Correcting and voiding a visit. Both are blocked once its billing period is closed."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.admission.party_rules import check_guest_allowance
from loungeway.audit.models import AuditAction
from loungeway.auth.actor import Actor
from loungeway.billing.assignment import lock_visit_billing, reassign_billing
from loungeway.core.errors import InvalidFieldError
from loungeway.visits.automatic_check_out import check_out_if_due
from loungeway.visits.changes import (
    audit_change,
    close_visit,
    load_visit_for_change,
    require_not_refused,
    require_not_void,
)
from loungeway.visits.contract_options import get_contract_option, set_contract
from loungeway.visits.errors import VisitChangedError
from loungeway.visits.models import Visit, VisitState
from loungeway.visits.schemas import ContractOption, VisitCorrection
from loungeway.visits.voucher_uses import change_voucher_uses


async def correct_visit(
    session: AsyncSession, actor: Actor, visit_id: UUID, correction: VisitCorrection, now: datetime
) -> Visit:
    visit, lounge = await load_visit_for_change(session, actor, visit_id)
    require_not_void(visit)
    contract = await get_contract_option(session, lounge, visit, correction.contract_id)
    await lock_visit_billing(
        session, visit, new_partner_id=contract.partner_id if contract else None
    )
    if correction.expected_revision not in (None, visit.revision):
        raise VisitChangedError(
            f"expectedRevision is {correction.expected_revision}; the visit is at {visit.revision}"
        )
    is_new_contract = correction.contract_id != visit.contract_id
    if is_new_contract:
        require_not_refused(visit)
    if contract and (is_new_contract or correction.guests_free > visit.guests_free):
        _require_allowance(correction, contract)
    async with audit_change(
        session, visit, AuditAction.UPDATE, user_id=actor.user_id, now=now, reason=correction.reason
    ):
        visit.customer_name = correction.customer_name
        visit.guests_free = correction.guests_free
        visit.guests_paid = correction.guests_paid
        visit.guest_fee_type = correction.guest_fee_type
        if is_new_contract:
            set_contract(visit, contract)
            await reassign_billing(session, visit, timezone=lounge.timezone)
    return visit


def _require_allowance(correction: VisitCorrection, contract: ContractOption) -> None:
    if reason := check_guest_allowance(correction.guests_free, contract.guest_allowance):
        raise InvalidFieldError(
            "guestsFree",
            reason,
            f"guestsFree is {correction.guests_free}; the allowance is {contract.guest_allowance}",
        )


async def void_visit(
    session: AsyncSession, actor: Actor, visit_id: UUID, reason: str, now: datetime
) -> Visit:
    visit, _ = await load_visit_for_change(session, actor, visit_id)
    require_not_void(visit)
    await lock_visit_billing(session, visit, new_partner_id=None)
    await check_out_if_due(session, visit, now, now)
    async with audit_change(
        session, visit, AuditAction.VOID, user_id=actor.user_id, now=now, reason=reason
    ):
        visit.voided_at = now
        visit.void_reason = reason
        visit.flagged = False
        visit.flag_reasons = []
        if visit.state == VisitState.OPEN:
            close_visit(visit, now)
    if visit.consumed_voucher_id:
        await change_voucher_uses(
            session, visit.consumed_voucher_id, +1, user_id=actor.user_id, now=now
        )
    return visit
