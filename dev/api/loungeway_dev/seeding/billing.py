"""The demo's billing history, written by the server's own services."""

from datetime import datetime, timedelta
from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.billing.adjustments import create_adjustment
from loungeway.billing.closing import close_month
from loungeway.billing.models import BillingPeriod, PeriodState
from loungeway.billing.schemas import AdjustmentInput, AdjustmentKind, Operator
from loungeway.visits.models import Visit
from loungeway_dev.demo.catalog import (
    ADMIN,
    AURORA,
    OPERATOR_ADDRESS,
    OPERATOR_NAME,
    SKYLINE,
    derive_id,
)


async def close_older_months(session: AsyncSession, now: datetime) -> None:
    """Leave the current and the previous month open."""
    previous_month = f"{now.replace(day=1) - timedelta(days=1):%Y-%m}"
    periods = await session.execute(
        select(BillingPeriod.month, BillingPeriod.partner_id)
        .where(BillingPeriod.month < previous_month)
        .distinct()
        .order_by(BillingPeriod.month, BillingPeriod.partner_id)
    )
    for month, partner_id in periods.all():
        early_next_month = datetime.fromisoformat(f"{month}-01T10:00Z") + timedelta(days=33)
        await close_month(
            session,
            partner_id,
            month,
            confirmed_totals=None,
            operator=Operator(name=OPERATOR_NAME, address=OPERATOR_ADDRESS),
            user_id=ADMIN.id,
            now=early_next_month,
        )


async def credit_disputed_visit(session: AsyncSession, now: datetime) -> None:
    result = await session.execute(
        select(Visit.id)
        .join(BillingPeriod, BillingPeriod.id == Visit.billing_period_id)
        .where(
            BillingPeriod.state == PeriodState.CLOSED,
            Visit.partner_id == AURORA.id,
            Visit.lounge_id == SKYLINE.id,
        )
        .order_by(Visit.check_in_at.desc())
        .limit(1)
    )
    credit = AdjustmentInput(
        id=derive_id("credit"),
        kind=AdjustmentKind.CREDIT,
        amount=Decimal(40),
        reason="The customer was rebooked and did not fly with Aurora Air",
    )
    await create_adjustment(
        session, result.scalar_one(), credit, user_id=ADMIN.id, now=now - timedelta(days=9)
    )
