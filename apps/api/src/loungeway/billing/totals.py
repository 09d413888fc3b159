"""Aggregates over the visits of billing periods."""

from collections.abc import Collection
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.billing.amounts import ContractPrice, calculate_amount
from loungeway.billing.models import BillingPeriod
from loungeway.visits.models import GuestFeeType, Visit

IS_BILLED = ~Visit.flagged & Visit.voided_at.is_(None)
AWAITS_REVIEW = Visit.flagged & Visit.voided_at.is_(None)


@dataclass(frozen=True)
class VisitGroup:
    """The billed visits of one period that share a lounge, a contract and a price."""

    lounge_id: UUID
    contract_id: UUID
    price: ContractPrice
    visit_count: int
    guests_free: int
    guests_billed: int
    guests_paid_at_desk: int

    @property
    def amount(self) -> Decimal:
        return calculate_amount(self.price, self.visit_count, self.guests_billed)


async def list_visit_groups(
    session: AsyncSession, periods: Collection[BillingPeriod]
) -> list[VisitGroup]:
    currencies = {period.id: period.currency for period in periods}
    keys = (
        Visit.billing_period_id,
        Visit.lounge_id,
        Visit.contract_id,
        Visit.visit_rate,
        Visit.guest_fee,
    )
    is_paid_at_desk = Visit.guest_fee_type == GuestFeeType.PAID_AT_DESK
    rows = await session.execute(
        select(
            *keys,
            func.count().label("visit_count"),
            func.sum(Visit.guests_free).label("guests_free"),
            func.sum(Visit.guests_paid).label("guests_paid"),
            func.coalesce(func.sum(Visit.guests_paid).filter(is_paid_at_desk), 0).label("at_desk"),
        )
        .where(Visit.billing_period_id.in_(currencies), IS_BILLED)
        .group_by(*keys)
    )
    return [
        VisitGroup(
            lounge_id=row.lounge_id,
            contract_id=row.contract_id,
            price=ContractPrice(row.visit_rate, row.guest_fee, currencies[row.billing_period_id]),
            visit_count=row.visit_count,
            guests_free=row.guests_free,
            guests_billed=row.guests_paid - row.at_desk,
            guests_paid_at_desk=row.at_desk,
        )
        for row in rows
    ]
