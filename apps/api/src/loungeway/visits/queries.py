"""Reading visits for the desk."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.admission.local_time import get_local_date
from loungeway.auth.actor import Actor, AssignedLounge
from loungeway.core.days import get_day_start
from loungeway.lounges.models import Lounge
from loungeway.visits import schemas
from loungeway.visits.errors import VisitNotFoundError, WriteNotFoundError
from loungeway.visits.models import Visit, WriteReceipt
from loungeway.visits.occupancy import IS_OPEN, STAY_LOOKBACK

VISIT_COLUMNS = [Visit.__table__.c[name] for name in schemas.Visit.model_fields]
SELECT_VISIT_LOUNGE_ID = select(Visit.lounge_id).where(Visit.id == bindparam("id"))


async def find_visit_lounge_id(session: AsyncSession, visit_id: UUID) -> UUID | None:
    """Cheaper than loading the visit: the driver's cost grows with the number of columns."""
    connection = await session.connection()
    return await connection.scalar(SELECT_VISIT_LOUNGE_ID, {"id": visit_id})


async def get_visit(session: AsyncSession, actor: Actor, visit_id: UUID) -> Visit:
    visit = await session.get(Visit, visit_id)
    if visit is None:
        raise VisitNotFoundError(f"Visit {visit_id} does not exist")
    actor.require_desk_access(visit.lounge_id)
    return visit


async def get_written_visit(session: AsyncSession, actor: Actor, write_id: UUID) -> Visit:
    receipt = await session.get(WriteReceipt, write_id)
    try:
        return await get_visit(session, actor, receipt.visit_id if receipt else write_id)
    except VisitNotFoundError:
        raise WriteNotFoundError(f"Write {write_id} was not stored") from None


async def list_desk_visits(
    session: AsyncSession, lounge: AssignedLounge, now: datetime
) -> list[schemas.Visit]:
    day_start = get_day_start(get_local_date(now, lounge.timezone), lounge.timezone)
    lounge_visits = select(*VISIT_COLUMNS).where(Visit.lounge_id == lounge.id)
    recent_visits = lounge_visits.where(
        Visit.check_in_at >= now - STAY_LOOKBACK,
        (Visit.check_in_at >= day_start) | (Visit.stay_until > now),
    )
    rows = await session.execute(
        union(recent_visits, lounge_visits.where(IS_OPEN)).order_by("check_in_at", "id")
    )
    return [schemas.Visit.model_validate(row._asdict()) for row in rows]


async def load_earlier_visits(
    session: AsyncSession, visit_ids: list[UUID]
) -> dict[UUID, schemas.EarlierVisit]:
    rows = await session.execute(
        select(
            Visit.id.label("visit_id"),
            Visit.lounge_id,
            Lounge.name.label("lounge_name"),
            Visit.check_in_at,
        )
        .join_from(Visit, Lounge)
        .where(Visit.id.in_(visit_ids), Visit.voided_at.is_(None))
    )
    return {row.visit_id: schemas.EarlierVisit.model_validate(row) for row in rows}
