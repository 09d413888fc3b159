"""Loads the stays behind the occupancy line."""

from datetime import timedelta

from sqlalchemy import and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.admission.occupancy import get_auto_check_out_at
from loungeway.admission.types import FlightFacts
from loungeway.auth.actor import AssignedLounge
from loungeway.contracts.schemas import MAX_STAY_HOURS
from loungeway.flights.models import FlightStatus
from loungeway.traffic.hours import Interval, Stay
from loungeway.visits.models import Visit, VisitState

PARTY_SIZE = (1 + Visit.guests_free + Visit.guests_paid).label("party_size")


async def load_stays(session: AsyncSession, lounge: AssignedLounge, day: Interval) -> list[Stay]:
    """Return the stays that can overlap `day`, including those from before its midnight."""
    is_candidate = and_(
        Visit.lounge_id == lounge.id,
        Visit.check_in_at >= day.start - timedelta(hours=MAX_STAY_HOURS),
        Visit.check_in_at < day.end,
        Visit.stay_until > day.start,
        Visit.voided_at.is_(None),
    )
    closed_rows = await session.execute(
        select(
            Visit.check_in_at, func.least(Visit.check_out_at, Visit.stay_until), PARTY_SIZE
        ).where(is_candidate, Visit.state == VisitState.CLOSED)
    )
    open_rows = await session.execute(
        select(Visit.check_in_at, Visit.stay_until, Visit.last_entry_at, PARTY_SIZE, FlightStatus)
        .outerjoin_from(
            Visit,
            FlightStatus,
            and_(
                FlightStatus.flight_no == Visit.flight_no,
                FlightStatus.date == Visit.flight_date,
                FlightStatus.from_airport == func.coalesce(Visit.from_airport, lounge.airport_iata),
            ),
        )
        .where(is_candidate, Visit.state == VisitState.OPEN)
    )
    stays = [Stay(start, end, party_size) for start, end, party_size in closed_rows]
    for start, stay_until, last_entry_at, party_size, flight in open_rows:
        end = get_auto_check_out_at(stay_until, last_entry_at, get_flight_facts(flight))
        stays.append(Stay(start, end, party_size))
    return stays


def get_flight_facts(flight: FlightStatus | None) -> FlightFacts | None:
    if flight is None:
        return None
    return FlightFacts(status=flight.status, sched=flight.sched, estimated=flight.estimated)
