"""The flagged visits that await a supervisor's review."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.partners.models import Partner
from loungeway.users.models import User
from loungeway.visits import schemas
from loungeway.visits.models import Visit
from loungeway.visits.queries import load_earlier_visits
from loungeway.visits.schemas import ReviewItem, ReviewList


async def count_flagged_visits(session: AsyncSession, lounge_id: UUID) -> int:
    statement = select(func.count()).where(Visit.lounge_id == lounge_id, Visit.flagged)
    return (await session.execute(statement)).scalar_one()


async def list_flagged_visits(session: AsyncSession, lounge_id: UUID) -> ReviewList:
    # Without the materialized CTE, the planner may walk the lounge's whole history in time order.
    flagged_ids = (
        select(Visit.id)
        .where(Visit.lounge_id == lounge_id, Visit.flagged)
        .cte()
        .prefix_with("MATERIALIZED")
    )
    result = await session.execute(
        select(Visit, User.name, Partner.name)
        .join(flagged_ids, flagged_ids.c.id == Visit.id)
        .join(User, User.id == Visit.agent_id)
        .outerjoin(Partner, Partner.id == Visit.partner_id)
        .order_by(Visit.check_in_at, Visit.id)
        .limit(schemas.MAX_REVIEW_ITEMS)
    )
    rows = result.all()
    earlier_visits = await load_earlier_visits(
        session, [visit.duplicate_of_id for visit, _, _ in rows if visit.duplicate_of_id]
    )
    items = [
        ReviewItem(
            visit=schemas.Visit.model_validate(visit),
            agent_name=agent_name,
            partner_name=partner_name,
            duplicate_of=visit.duplicate_of_id and earlier_visits.get(visit.duplicate_of_id),
        )
        for visit, agent_name, partner_name in rows
    ]
    return ReviewList(items=items, total_count=await count_flagged_visits(session, lounge_id))
