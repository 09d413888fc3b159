"""A daily timetable with a departure every 20 minutes, and each flight's status at any instant."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from random import Random
from zoneinfo import ZoneInfo

from loungeway.admission.local_time import get_local_date
from loungeway.flights.models import FlightState
from loungeway.flights.schemas import FlightInput
from loungeway.lounges.schemas import Lounge
from loungeway_dev.demo.catalog import OPERATING_LOUNGES

BOARDING_DURATION = timedelta(minutes=25)
DELAY_NOTICE = timedelta(hours=3)
DELAY_MINUTES = [0] * 16 + [15, 25, 35, 45]

# Carrier, minute past each hour, and the number of its first flight of the day.
_HOURLY_DEPARTURES = [("M4", 5, 54), ("S9", 25, 168), ("A7", 45, 380)]
_DESTINATIONS = {
    "LHR": ["AMS", "DXB", "MAD", "HND", "ZRH", "YYZ", "FCO", "DOH", "CPH", "BOS", "JFK"],
    "SIN": ["SYD", "HKG", "BKK", "NRT", "DEL", "ICN", "DPS", "MEL"],
}


@dataclass(frozen=True)
class Departure:
    flight_no: str
    day: date
    from_airport: str
    to_airport: str
    gate: str
    sched: datetime
    delay: timedelta

    @property
    def carrier(self) -> str:
        return self.flight_no[:2]

    @property
    def actual_time(self) -> datetime:
        return self.sched + self.delay


def list_departures(lounge: Lounge, day: date) -> tuple[Departure, ...]:
    """Return the departures of the lounge's airport in order of scheduled time."""
    return _build_departures(lounge.airport_iata, lounge.timezone, day)


def find_departure(lounge: Lounge, carrier: str | None, earliest: datetime) -> Departure:
    """Return the first departure from `earliest` on. With `carrier` None, any carrier matches."""
    day = get_local_date(earliest, lounge.timezone)
    departures = list_departures(lounge, day) + list_departures(lounge, day + timedelta(days=1))
    return next(
        departure
        for departure in departures
        if departure.sched >= earliest and carrier in (None, departure.carrier)
    )


def get_flight_status(departure: Departure, now: datetime) -> FlightInput:
    is_delay_known = bool(departure.delay) and now >= departure.sched - DELAY_NOTICE
    if now >= departure.actual_time:
        status = FlightState.DEPARTED
    elif now >= departure.actual_time - BOARDING_DURATION:
        status = FlightState.BOARDING
    else:
        status = FlightState.DELAYED if is_delay_known else FlightState.SCHEDULED
    return FlightInput(
        flight_no=departure.flight_no,
        date=departure.day,
        from_airport=departure.from_airport,
        to_airport=departure.to_airport,
        status=status,
        sched=departure.sched,
        estimated=departure.actual_time if is_delay_known else None,
        gate=departure.gate,
    )


def list_flight_statuses(now: datetime) -> list[FlightInput]:
    """Return yesterday's, today's and tomorrow's flights of every demo airport."""
    return [
        get_flight_status(departure, now)
        for lounge in OPERATING_LOUNGES
        for day_offset in (-1, 0, 1)
        for departure in list_departures(
            lounge, get_local_date(now, lounge.timezone) + timedelta(days=day_offset)
        )
    ]


@lru_cache(maxsize=16)
def _build_departures(airport: str, timezone: str, day: date) -> tuple[Departure, ...]:
    random = Random(f"{airport}/{day}")
    destinations = _DESTINATIONS[airport]
    # Each airport has its own range of flight numbers.
    number_offset = 500 * list(_DESTINATIONS).index(airport)
    return tuple(
        Departure(
            flight_no=f"{carrier}{number_offset + first_number + 2 * hour}",
            day=day,
            from_airport=airport,
            to_airport=destinations[(4 * hour + minute) % len(destinations)],
            gate=f"{random.choice('AB')}{random.randint(10, 48)}",
            sched=datetime.combine(day, time(hour, minute), ZoneInfo(timezone)).astimezone(UTC),
            # The first hour is punctual, so that a flight closes soon even right after midnight.
            delay=timedelta(minutes=random.choice(DELAY_MINUTES) if hour > 0 else 0),
        )
        for hour in range(24)
        for carrier, minute, first_number in _HOURLY_DEPARTURES
    )
