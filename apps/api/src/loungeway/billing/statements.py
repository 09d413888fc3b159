"""Builds statements: from the visits while a period is open, from its frozen copy afterwards."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.admission.local_time import get_local_date
from loungeway.billing.amounts import calculate_amount, sum_amounts
from loungeway.billing.models import BillingAdjustment, BillingPeriod, PeriodState
from loungeway.billing.periods import list_periods
from loungeway.billing.schemas import Operator, Statement, StatementAdjustment, StatementSubtotal
from loungeway.billing.totals import VisitGroup, list_visit_groups
from loungeway.contracts.models import Contract
from loungeway.core.errors import NotFoundError
from loungeway.core.money import quantize_amount
from loungeway.core.queries import get_or_raise
from loungeway.lounges.models import Lounge
from loungeway.partners.models import Partner
from loungeway.visits.models import Visit


async def get_statement(
    session: AsyncSession, partner_id: UUID, month: str, currency: str, operator: Operator
) -> Statement:
    partner = await get_or_raise(session, Partner, partner_id)
    for period in await list_periods(session, partner_id, month):
        if period.currency == currency:
            statement = await load_statement(session, partner, period, operator)
            if statement is not None:
                return statement
    raise NotFoundError(f"Partner {partner_id} has no {currency} statement for {month}")


async def load_statement(
    session: AsyncSession, partner: Partner, period: BillingPeriod, operator: Operator
) -> Statement | None:
    """Return None for a period without lines, such as one whose only visit was voided."""
    if period.state == PeriodState.CLOSED:
        frozen = period.frozen_statement
        return None if frozen is None else Statement.model_validate(frozen)

    groups = await list_visit_groups(session, [period])
    adjustments = await _list_adjustments(session, period)
    if not groups and not adjustments:
        return None
    currency = period.currency
    visit_amounts = [calculate_amount(group.price, group.visit_count, 0) for group in groups]
    guest_amounts = [calculate_amount(group.price, 0, group.guests_billed) for group in groups]
    adjustment_amounts = [adjustment.amount for adjustment in adjustments]
    return Statement(
        period_id=period.id,
        month=period.month,
        currency=currency,
        operator=operator,
        partner_name=partner.name,
        partner_code=partner.code,
        statement_number=None,
        closed_at=None,
        visit_count=sum(group.visit_count for group in groups),
        guests_free=sum(group.guests_free for group in groups),
        guests_billed=sum(group.guests_billed for group in groups),
        guests_paid_at_desk=sum(group.guests_paid_at_desk for group in groups),
        visit_amount=sum_amounts(visit_amounts, currency),
        guest_amount=sum_amounts(guest_amounts, currency),
        adjustment_amount=sum_amounts(adjustment_amounts, currency),
        amount=sum_amounts([*visit_amounts, *guest_amounts, *adjustment_amounts], currency),
        subtotals=await _build_subtotals(session, groups),
        adjustments=adjustments,
    )


async def _build_subtotals(
    session: AsyncSession, groups: Sequence[VisitGroup]
) -> list[StatementSubtotal]:
    lounge_rows = await session.scalars(
        select(Lounge).where(Lounge.id.in_({group.lounge_id for group in groups}))
    )
    contract_rows = await session.execute(
        select(Contract.id, Contract.name).where(
            Contract.id.in_({group.contract_id for group in groups})
        )
    )
    lounges = {lounge.id: lounge for lounge in lounge_rows}
    contract_names = {row.id: row.name for row in contract_rows}
    subtotals = [
        StatementSubtotal(
            lounge_id=group.lounge_id,
            lounge_name=lounges[group.lounge_id].name,
            airport_iata=lounges[group.lounge_id].airport_iata,
            timezone=lounges[group.lounge_id].timezone,
            contract_id=group.contract_id,
            contract_name=contract_names[group.contract_id],
            visit_rate=quantize_amount(group.price.visit_rate, group.price.currency),
            guest_fee=quantize_amount(group.price.guest_fee, group.price.currency),
            visit_count=group.visit_count,
            guests_free=group.guests_free,
            guests_billed=group.guests_billed,
            guests_paid_at_desk=group.guests_paid_at_desk,
            amount=group.amount,
        )
        for group in groups
    ]
    return sorted(
        subtotals,
        key=lambda row: (row.lounge_name, row.lounge_id, row.contract_name, row.visit_rate),
    )


async def _list_adjustments(
    session: AsyncSession, period: BillingPeriod
) -> list[StatementAdjustment]:
    rows = await session.execute(
        select(
            BillingAdjustment.id,
            BillingAdjustment.visit_id,
            BillingAdjustment.reason,
            BillingAdjustment.amount,
            Visit.customer_name,
            Visit.check_in_at,
            Lounge.timezone,
            BillingPeriod.statement_number,
        )
        .join(Visit, Visit.id == BillingAdjustment.visit_id)
        .join(Lounge, Lounge.id == Visit.lounge_id)
        .join(BillingPeriod, BillingPeriod.id == Visit.billing_period_id)
        .where(BillingAdjustment.billing_period_id == period.id)
        .order_by(BillingAdjustment.created_at, BillingAdjustment.id)
    )
    return [
        StatementAdjustment(
            id=row.id,
            visit_id=row.visit_id,
            customer_name=row.customer_name,
            visit_day=get_local_date(row.check_in_at, row.timezone),
            original_statement_number=row.statement_number,
            reason=row.reason,
            amount=quantize_amount(row.amount, period.currency),
        )
        for row in rows
    ]
