"""Occupancy and automatic check-out time in SQL, so that an admission loads no open visits."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, literal_column, outerjoin, select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.admission.occupancy import DEPARTURE_GRACE
from loungeway.flights.models import FlightState, FlightStatus
from loungeway.visits.models import Visit, VisitState

# No stay and no calendar day is longer. It limits index scans on `check_in_at`.
STAY_LOOKBACK = timedelta(hours=25)

# A literal: a prepared statement can't use the partial index `ix_visits_open` with a parameter.
IS_OPEN = Visit.state == literal_column(f"'{VisitState.OPEN}'")

_DEPARTURE_TIME = func.coalesce(FlightStatus.estimated, FlightStatus.sched)
VISITS_WITH_DEPARTURES = outerjoin(
    Visit,
    FlightStatus,
    (FlightStatus.flight_no == Visit.flight_no)
    & (FlightStatus.date == Visit.flight_date)
    & (FlightStatus.from_airport == Visit.from_airport)
    & (FlightStatus.status == FlightState.DEPARTED)
    & (Visit.last_entry_at < _DEPARTURE_TIME),
)
# LEAST ignores the NULL of a visit whose flight has not departed.
AUTO_CHECK_OUT_AT = func.least(Visit.stay_until, _DEPARTURE_TIME + DEPARTURE_GRACE)
_SELECT_AUTO_CHECK_OUT_AT = (
    select(AUTO_CHECK_OUT_AT)
    .select_from(VISITS_WITH_DEPARTURES)
    .where(Visit.id == bindparam("visit_id"))
)

_COUNT_PEOPLE = (
    select(func.coalesce(func.sum(1 + Visit.guests_free + Visit.guests_paid), 0).label("occupancy"))
    .select_from(VISITS_WITH_DEPARTURES)
    .where(
        Visit.lounge_id == bindparam("lounge_id"),
        Visit.voided_at.is_(None),
        bindparam("at") < AUTO_CHECK_OUT_AT,
    )
)
COUNT_CURRENT_OCCUPANCY = _COUNT_PEOPLE.where(IS_OPEN)
COUNT_PAST_OCCUPANCY = _COUNT_PEOPLE.where(
    Visit.check_in_at.between(bindparam("earliest_check_in_at"), bindparam("at")),
    IS_OPEN | (Visit.check_out_at > bindparam("at")),
)


def build_occupancy_parameters(lounge_id: UUID, at: datetime) -> dict[str, object]:
    return {"lounge_id": lounge_id, "at": at, "earliest_check_in_at": at - STAY_LOOKBACK}


async def count_occupancy(
    session: AsyncSession, lounge_id: UUID, at: datetime, *, is_past: bool = False
) -> int:
    """Count the people inside. With `is_past`, count those who were inside at `at`."""
    statement = COUNT_PAST_OCCUPANCY if is_past else COUNT_CURRENT_OCCUPANCY
    connection = await session.connection()
    result = await connection.execute(statement, build_occupancy_parameters(lounge_id, at))
    return int(result.scalar_one())


async def get_auto_check_out_at(session: AsyncSession, visit_id: UUID) -> datetime:
    result = await session.execute(_SELECT_AUTO_CHECK_OUT_AT, {"visit_id": visit_id})
    due_at: datetime = result.scalar_one()
    return due_at
