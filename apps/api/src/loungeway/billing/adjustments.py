"""Credit and debit lines, which settle a dispute without changing the closed statement."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.admission.local_time import get_local_date
from loungeway.audit.models import AuditAction, AuditEntity
from loungeway.audit.service import record_audit_entry
from loungeway.billing.amounts import ContractPrice, calculate_visit_amount, sum_amounts
from loungeway.billing.errors import AdjustmentIdReusedError, VisitNotOnClosedStatementError
from loungeway.billing.locks import lock_billing_exclusively
from loungeway.billing.models import BillingAdjustment, BillingPeriod, PeriodState
from loungeway.billing.months import find_open_month
from loungeway.billing.periods import list_closed_months, upsert_period
from loungeway.billing.schemas import AdjustmentInput, AdjustmentKind, BillingPartner, VisitCharge
from loungeway.billing.totals import IS_BILLED
from loungeway.core.errors import InvalidFieldError
from loungeway.core.money import quantize_amount
from loungeway.core.queries import get_or_raise
from loungeway.lounges.models import Lounge
from loungeway.partners.models import Partner
from loungeway.visits.models import Visit


async def get_visit_charge(session: AsyncSession, visit_id: UUID) -> VisitCharge:
    visit = await get_or_raise(session, Visit, visit_id)
    result = await session.execute(
        select(BillingPeriod, Visit.visit_rate, Visit.guest_fee)
        .join(Visit, Visit.billing_period_id == BillingPeriod.id)
        .where(Visit.id == visit_id, IS_BILLED, BillingPeriod.state == PeriodState.CLOSED)
    )
    row = result.one_or_none()
    if row is None:
        raise VisitNotOnClosedStatementError(f"Visit {visit_id} is not on a closed statement")
    period = row.BillingPeriod
    partner = await get_or_raise(session, Partner, period.partner_id)
    lounge = await get_or_raise(session, Lounge, visit.lounge_id)
    price = ContractPrice(row.visit_rate, row.guest_fee, period.currency)
    billed_amount = calculate_visit_amount(price, visit.guests_paid, visit.guest_fee_type)
    adjustment_amounts = await session.scalars(
        select(BillingAdjustment.amount).where(BillingAdjustment.visit_id == visit_id)
    )
    return VisitCharge(
        partner=BillingPartner.model_validate(partner),
        customer_name=visit.customer_name,
        visit_day=get_local_date(visit.check_in_at, lounge.timezone),
        statement_number=period.statement_number,
        currency=period.currency,
        billed_amount=billed_amount,
        net_amount=sum_amounts([billed_amount, *adjustment_amounts], period.currency),
        adjustment_month=find_open_month(
            period.month, await list_closed_months(session, partner.id)
        ),
    )


async def create_adjustment(
    session: AsyncSession, visit_id: UUID, body: AdjustmentInput, *, user_id: UUID, now: datetime
) -> VisitCharge:
    """Add the line to the next open period. A repeated `body.id` changes nothing."""
    partner_id = (await get_visit_charge(session, visit_id)).partner.id
    await lock_billing_exclusively(session, partner_id)
    charge = await get_visit_charge(session, visit_id)
    amount = -body.amount if body.kind == AdjustmentKind.CREDIT else body.amount

    existing = await session.get(BillingAdjustment, body.id)
    if existing is not None:
        if (existing.visit_id, existing.amount) != (visit_id, amount):
            raise AdjustmentIdReusedError(f"Adjustment {body.id} has another visit or amount")
        return charge

    _check_amount(amount, charge)
    period_id = await upsert_period(session, partner_id, charge.adjustment_month, charge.currency)
    session.add(
        BillingAdjustment(
            id=body.id,
            billing_period_id=period_id,
            visit_id=visit_id,
            amount=amount,
            reason=body.reason,
            created_by=user_id,
            created_at=now,
        )
    )
    await record_audit_entry(
        session,
        AuditEntity.BILLING_ADJUSTMENT,
        body.id,
        AuditAction.CREATE,
        user_id=user_id,
        at=now,
        after={
            "visitId": visit_id,
            "customerName": charge.customer_name,
            "partnerName": charge.partner.name,
            "month": charge.adjustment_month,
            "currency": charge.currency,
            "amount": quantize_amount(amount, charge.currency),
        },
        reason=body.reason,
    )
    return await get_visit_charge(session, visit_id)


def _check_amount(amount: Decimal, charge: VisitCharge) -> None:
    if amount != quantize_amount(amount, charge.currency):
        message = f"amount {abs(amount)} has more decimals than {charge.currency}"
        raise InvalidFieldError("amount", "tooManyDecimals", message)
    if charge.net_amount + amount < 0:
        message = f"amount {abs(amount)} exceeds the visit's net amount {charge.net_amount}"
        raise InvalidFieldError("amount", "creditExceedsCharge", message)
