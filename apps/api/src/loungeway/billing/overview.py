"""All partners' totals for one month."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.billing.amounts import sum_amounts
from loungeway.billing.models import BillingAdjustment, BillingPeriod, PeriodState
from loungeway.billing.schemas import (
    BillingOverview,
    BillingOverviewItem,
    BillingPartner,
    BillingTotal,
)
from loungeway.billing.totals import AWAITS_REVIEW, IS_BILLED
from loungeway.partners.models import Partner
from loungeway.visits.models import GuestFeeType, Visit

# `calculate_amount` in SQL. Grouping a month's visits by price, to call it, takes three times
# as long. The sums are exact, because a stored price has no more decimals than its currency.
_GUEST_AMOUNT = func.sum(Visit.guests_paid * Visit.guest_fee).filter(
    Visit.guest_fee_type == GuestFeeType.BILLED_TO_PARTNER
)
SELECT_VISIT_SUMS = (
    select(
        Visit.billing_period_id,
        (func.sum(Visit.visit_rate) + func.coalesce(_GUEST_AMOUNT, 0)).label("amount"),
        func.count().label("visit_count"),
    )
    .where(IS_BILLED)
    .group_by(Visit.billing_period_id)
)


async def get_overview(session: AsyncSession, month: str) -> BillingOverview:
    """List the active partners, and the inactive ones that have something in `month`."""
    partners = (await session.scalars(select(Partner).order_by(Partner.name))).all()
    periods = (
        await session.scalars(select(BillingPeriod).where(BillingPeriod.month == month))
    ).all()
    partial_totals = await _list_partial_totals(session, periods)
    flagged_counts = await _count_flagged_visits(session, month)
    closed_ids = {period.partner_id for period in periods if period.state == PeriodState.CLOSED}
    items = [
        BillingOverviewItem(
            partner=BillingPartner.model_validate(partner),
            state=PeriodState.CLOSED if partner.id in closed_ids else PeriodState.OPEN,
            flagged_count=flagged_counts.get(partner.id, 0),
            totals=sum_by_currency(partial_totals.get(partner.id, [])),
        )
        for partner in partners
        if partner.active or partner.id in partial_totals or partner.id in flagged_counts
    ]
    return BillingOverview(
        month=month,
        totals=sum_by_currency([total for item in items for total in item.totals]),
        items=sorted(items, key=lambda item: not item.totals and not item.flagged_count),
        earlier_open_month=await _find_earlier_open_month(session, month),
    )


async def _list_partial_totals(
    session: AsyncSession, periods: Sequence[BillingPeriod]
) -> dict[UUID, list[BillingTotal]]:
    """By partner id: the totals of closed periods, and the visits and adjustments of open ones."""
    open_periods = {period.id: period for period in periods if period.state == PeriodState.OPEN}
    visit_sums = await session.execute(
        SELECT_VISIT_SUMS.where(Visit.billing_period_id.in_(open_periods))
    )
    adjustments = await session.execute(
        select(BillingAdjustment.billing_period_id, func.sum(BillingAdjustment.amount))
        .where(BillingAdjustment.billing_period_id.in_(open_periods))
        .group_by(BillingAdjustment.billing_period_id)
    )
    parts = [(period, period.amount, period.visits or 0) for period in periods]
    parts += [(open_periods[period_id], amount, 0) for period_id, amount in adjustments]
    parts += [
        (open_periods[row.billing_period_id], row.amount, row.visit_count) for row in visit_sums
    ]

    totals = defaultdict(list)
    for period, amount, visit_count in parts:
        if amount is not None:
            total = BillingTotal(currency=period.currency, amount=amount, visit_count=visit_count)
            totals[period.partner_id].append(total)
    return totals


def sum_by_currency(totals: Sequence[BillingTotal]) -> list[BillingTotal]:
    totals_by_currency = defaultdict(list)
    for total in totals:
        totals_by_currency[total.currency].append(total)
    return [
        BillingTotal(
            currency=currency,
            amount=sum_amounts((part.amount for part in parts), currency),
            visit_count=sum(part.visit_count for part in parts),
        )
        for currency, parts in sorted(totals_by_currency.items())
    ]


async def _count_flagged_visits(session: AsyncSession, month: str) -> dict[UUID | None, int]:
    rows = await session.execute(
        select(Visit.partner_id, func.count().label("visit_count"))
        .where(AWAITS_REVIEW, Visit.billing_month == month)
        .group_by(Visit.partner_id)
    )
    return {row.partner_id: row.visit_count for row in rows}


async def _find_earlier_open_month(session: AsyncSession, month: str) -> str | None:
    # LIMIT 1 keeps this one index probe per period; PostgreSQL may hash all visits for an EXISTS.
    first_visit = (
        select(Visit.id)
        .where(Visit.billing_period_id == BillingPeriod.id, IS_BILLED)
        .order_by(Visit.check_in_at)
        .limit(1)
        .scalar_subquery()
    )
    has_adjustments = exists().where(BillingAdjustment.billing_period_id == BillingPeriod.id)
    return await session.scalar(
        select(func.min(BillingPeriod.month)).where(
            BillingPeriod.month < month,
            BillingPeriod.state == PeriodState.OPEN,
            first_visit.is_not(None) | has_adjustments,
        )
    )
