from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from loungeway.admission.local_time import get_local_date
from loungeway.flights.schemas import FlightInput
from loungeway_dev.demo.catalog import SKYLINE
from loungeway_dev.demo.timetable import Departure, get_flight_status

# Flight number, destination, gate, local departure time and delay in minutes.
_FLIGHTS = [
    ("S91730", "MAD", "A12", time(14, 0), 0),
    ("A7906", "CPH", "A18", time(14, 55), 0),
    ("A7412", "JFK", "B32", time(16, 45), 0),
    ("M488", "DXB", "B41", time(17, 10), 45),
    ("S9204", "FCO", "A21", time(18, 20), 0),
]


def build_fixed_flights(now: datetime) -> list[FlightInput]:
    """Return the five afternoon flights that the end-to-end tests refer to."""
    day = get_local_date(now, SKYLINE.timezone)
    departures = [
        Departure(
            flight_no=flight_no,
            day=day,
            from_airport=SKYLINE.airport_iata,
            to_airport=to_airport,
            gate=gate,
            sched=datetime.combine(day, local_time, ZoneInfo(SKYLINE.timezone)),
            delay=timedelta(minutes=delay_minutes),
        )
        for flight_no, to_airport, gate, local_time, delay_minutes in _FLIGHTS
    ]
    return [get_flight_status(departure, now) for departure in departures]
