from collections.abc import Sequence
from datetime import date, datetime, timedelta
from typing import Any

from sqlalchemy import ColumnElement, Row, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.admission.local_time import get_local_date
from loungeway.auth.actor import AssignedLounge
from loungeway.core.events import Event, publish_event
from loungeway.flights.models import FlightStatus
from loungeway.flights.schemas import Flight, FlightInput, FlightQuery

ONE_DAY = timedelta(days=1)
KEY_COLUMNS = (FlightStatus.flight_no, FlightStatus.date, FlightStatus.from_airport)
VALUE_NAMES = ("to_airport", "status", "sched", "estimated", "gate")

_INSERT_FLIGHT = insert(FlightStatus)
UPSERT_FLIGHT = _INSERT_FLIGHT.on_conflict_do_update(
    index_elements=KEY_COLUMNS,
    set_={name: _INSERT_FLIGHT.excluded[name] for name in (*VALUE_NAMES, "fetched_at")},
    where=tuple_(*(_INSERT_FLIGHT.table.c[name] for name in VALUE_NAMES)).is_distinct_from(
        tuple_(*(_INSERT_FLIGHT.excluded[name] for name in VALUE_NAMES))
    ),
).returning(*KEY_COLUMNS)


async def list_flights(
    session: AsyncSession, lounge: AssignedLounge, query: FlightQuery, now: datetime
) -> list[Flight]:
    condition: ColumnElement[bool]
    if query.flight_no:
        day = query.date or get_local_date(now, lounge.timezone)
        condition = (FlightStatus.flight_no == query.flight_no) & (FlightStatus.date == day)
    elif query.date:
        condition = FlightStatus.date == query.date
    else:
        condition = _match_current_days(lounge, now)
    return await _list_departures(session, lounge, condition)


async def list_changed_flights(
    session: AsyncSession, lounge: AssignedLounge, since: datetime, now: datetime
) -> list[Flight]:
    condition = _match_current_days(lounge, now) & (FlightStatus.fetched_at >= since)
    return await _list_departures(session, lounge, condition)


def _match_current_days(lounge: AssignedLounge, now: datetime) -> ColumnElement[bool]:
    """Yesterday's flights can be delayed past midnight, and tomorrow's can leave just after it."""
    today = get_local_date(now, lounge.timezone)
    return FlightStatus.date.between(today - ONE_DAY, today + ONE_DAY)


async def _list_departures(
    session: AsyncSession, lounge: AssignedLounge, condition: ColumnElement[bool]
) -> list[Flight]:
    rows = await session.scalars(
        select(FlightStatus)
        .where(FlightStatus.from_airport == lounge.airport_iata, condition)
        .order_by(FlightStatus.sched, FlightStatus.flight_no)
    )
    return [Flight.model_validate(row) for row in rows]


async def upsert_flights(
    session: AsyncSession, flights: Sequence[FlightInput], now: datetime
) -> list[FlightInput]:
    """Store `flights` and return those that changed. The caller records the audit entry.

    Of several items with one key, the last wins.
    """
    flights_by_key = {get_flight_key(flight): flight for flight in flights}
    if not flights_by_key:
        return []
    # Sorted, so that concurrent feeds lock rows in the same order.
    rows = [
        flights_by_key[key].model_dump(by_alias=False) | {"fetched_at": now}
        for key in sorted(flights_by_key)
    ]
    connection = await session.connection()
    changed_rows = await connection.execute(UPSERT_FLIGHT, rows)
    changed_flights = [flights_by_key[get_flight_key(row)] for row in changed_rows]
    for airport in {flight.from_airport for flight in changed_flights}:
        await publish_event(session, Event(type="flights", airport=airport, changed_at=now))
    return changed_flights


def get_flight_key(
    flight: FlightInput | FlightStatus | Row[*tuple[Any, ...]],
) -> tuple[str, date, str]:
    return flight.flight_no, flight.date, flight.from_airport
