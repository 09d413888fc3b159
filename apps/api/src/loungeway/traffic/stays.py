"""Loads the stays behind the occupancy line."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.auth.actor import AssignedLounge
from loungeway.traffic.hours import Interval, Stay
from loungeway.visits.models import Visit, VisitState
from loungeway.visits.occupancy import AUTO_CHECK_OUT_AT, STAY_LOOKBACK, VISITS_WITH_DEPARTURES


async def load_stays(session: AsyncSession, lounge: AssignedLounge, day: Interval) -> list[Stay]:
    """Return the stays that can overlap `day`, including those from before its midnight."""
    rows = await session.execute(
        select(
            Visit.check_in_at,
            func.coalesce(Visit.check_out_at, AUTO_CHECK_OUT_AT),
            1 + Visit.guests_free + Visit.guests_paid,
        )
        .select_from(VISITS_WITH_DEPARTURES)
        .where(
            Visit.lounge_id == lounge.id,
            Visit.check_in_at >= day.start - STAY_LOOKBACK,
            Visit.check_in_at < day.end,
            Visit.stay_until > day.start,
            Visit.state != VisitState.REFUSED,
            Visit.voided_at.is_(None),
        )
    )
    return [Stay(start, end, party_size) for start, end, party_size in rows]
