from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.billing.models import BillingPeriod, PeriodState


async def upsert_period(session: AsyncSession, partner_id: UUID, month: str, currency: str) -> UUID:
    """Return the id of the period, creating it if needed. `month` must be open for the partner."""
    statement = (
        insert(BillingPeriod)
        .values(partner_id=partner_id, month=month, currency=currency)
        # DO NOTHING would return no id when a concurrent transaction inserted the row. Setting
        # a key column would lock the row FOR UPDATE, which blocks inserting its visits.
        .on_conflict_do_update(
            index_elements=["partner_id", "month", "currency"], set_={"state": BillingPeriod.state}
        )
        .returning(BillingPeriod.id)
    )
    return (await session.execute(statement)).scalar_one()


async def list_periods(session: AsyncSession, partner_id: UUID, month: str) -> list[BillingPeriod]:
    statement = (
        select(BillingPeriod)
        .where(BillingPeriod.partner_id == partner_id, BillingPeriod.month == month)
        .order_by(BillingPeriod.currency)
    )
    return list(await session.scalars(statement))


async def list_closed_months(session: AsyncSession, partner_id: UUID) -> set[str]:
    statement = select(BillingPeriod.month).where(
        BillingPeriod.partner_id == partner_id, BillingPeriod.state == PeriodState.CLOSED
    )
    return set(await session.scalars(statement))
