"""Prices a visit and assigns it to a billing period. Visit writes call this module."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.billing.errors import PeriodClosedError
from loungeway.billing.locks import lock_billing_shared
from loungeway.billing.models import BillingPeriod, PeriodState
from loungeway.billing.months import find_open_month, get_local_month
from loungeway.billing.periods import list_closed_months, upsert_period
from loungeway.contracts.models import Contract
from loungeway.visits.models import Visit

_contracts = Contract.__table__
_periods = BillingPeriod.__table__

# One row per period of the contract's partner from `month` on, or one row with NULL period columns.
_SELECT_PRICE_AND_PERIODS = (
    select(
        _contracts.c.visit_rate,
        _contracts.c.guest_fee,
        _contracts.c.currency,
        _periods.c.id.label("period_id"),
        _periods.c.currency.label("period_currency"),
        _periods.c.month,
        _periods.c.state,
    )
    .select_from(_contracts)
    .outerjoin(
        _periods,
        (_periods.c.partner_id == _contracts.c.partner_id)
        & (_periods.c.month >= bindparam("month")),
    )
    .where(
        _contracts.c.id == bindparam("contract_id"),
        _contracts.c.partner_id == bindparam("partner_id"),
    )
)


@dataclass(frozen=True)
class BillingAssignment:
    """The values of the `Visit` columns of the same names."""

    visit_rate: Decimal | None = None
    guest_fee: Decimal | None = None
    currency: str | None = None
    billing_month: str | None = None
    billing_period_id: UUID | None = None
    late: bool = False


async def assign_billing(
    session: AsyncSession,
    *,
    partner_id: UUID | None,
    contract_id: UUID | None,
    check_in_at: datetime,
    timezone: str,
) -> BillingAssignment:
    """Return the price and the first open period of a visit that was not refused.

    The price is read under the billing lock, so a concurrent repricing can't miss the visit.
    """
    if partner_id is None:
        return BillingAssignment()
    await lock_billing_shared(session, partner_id)
    visit_month = get_local_month(check_in_at, timezone)
    if contract_id is None:
        month = find_open_month(visit_month, await list_closed_months(session, partner_id))
        return BillingAssignment(billing_month=month, late=month != visit_month)

    parameters = {"partner_id": partner_id, "contract_id": contract_id, "month": visit_month}
    rows = (await session.execute(_SELECT_PRICE_AND_PERIODS, parameters)).all()
    if not rows:
        raise ValueError(f"Contract {contract_id} does not belong to partner {partner_id}")
    price = rows[0]
    closed_months = {row.month for row in rows if row.state == PeriodState.CLOSED}
    month = find_open_month(visit_month, closed_months)
    period_ids = {(row.month, row.period_currency): row.period_id for row in rows}
    period_id = period_ids.get((month, price.currency))
    if period_id is None:
        period_id = await upsert_period(session, partner_id, month, price.currency)
    return BillingAssignment(
        visit_rate=price.visit_rate,
        guest_fee=price.guest_fee,
        currency=price.currency,
        billing_month=month,
        billing_period_id=period_id,
        late=month != visit_month,
    )


async def lock_visit_billing(
    session: AsyncSession, visit: Visit, *, new_partner_id: UUID | None = None
) -> None:
    """Lock and reload `visit` before an edit; raise `PeriodClosedError` if its period is closed."""
    partner_ids = sorted(filter(None, {visit.partner_id, new_partner_id}))
    for partner_id in partner_ids:
        await lock_billing_shared(session, partner_id)
    await session.refresh(visit, with_for_update={"key_share": True})
    if visit.partner_id is not None and visit.partner_id not in partner_ids:
        # A correction committed since `visit` was loaded and moved it to another partner.
        await lock_billing_shared(session, visit.partner_id)

    closed_month = await session.scalar(
        select(BillingPeriod.month).where(
            BillingPeriod.id == visit.billing_period_id, BillingPeriod.state == PeriodState.CLOSED
        )
    )
    if closed_month is not None:
        raise PeriodClosedError(f"Visit {visit.id} is in the closed billing month {closed_month}")


async def reassign_billing(session: AsyncSession, visit: Visit, *, timezone: str) -> None:
    """Update the billing columns of a visit locked by `lock_visit_billing` to its new contract."""
    is_complimentary = visit.contract_id is None and not visit.flagged
    with session.no_autoflush:
        assignment = await assign_billing(
            session,
            partner_id=None if is_complimentary else visit.partner_id,
            contract_id=visit.contract_id,
            # A tablet's clock can date a visit in the future; it can't be later than its receipt.
            check_in_at=min(visit.check_in_at, visit.received_at),
            timezone=timezone,
        )
    visit.visit_rate = assignment.visit_rate
    visit.guest_fee = assignment.guest_fee
    visit.currency = assignment.currency
    visit.billing_month = assignment.billing_month
    visit.billing_period_id = assignment.billing_period_id
    visit.late = assignment.late
