import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from loungeway.admission.normalization import normalize_flight_number
from loungeway.core.schemas import AirportCode, ApiModel, Day, Instant, limit_text
from loungeway.flights.models import FlightState

MAX_FEED_FLIGHTS = 5000


def parse_flight_number(text: str) -> str:
    flight_no = normalize_flight_number(text)
    if flight_no is None:
        raise ValueError("expected a carrier code and 1 to 4 digits, such as BA117")
    return flight_no


FlightNumber = Annotated[str, limit_text(12), AfterValidator(parse_flight_number)]


class FlightEdit(ApiModel):
    flight_no: FlightNumber
    date: Day
    to_airport: AirportCode | None = None
    status: FlightState
    sched: Instant
    estimated: Instant | None = None
    gate: Annotated[str, limit_text(10)] | None = None


class FlightInput(FlightEdit):
    from_airport: AirportCode


class FlightFeedInput(ApiModel):
    flights: list[FlightInput] = Field(max_length=MAX_FEED_FLIGHTS)


class FlightFeedResult(ApiModel):
    changed_count: int


class FlightQuery(ApiModel):
    lounge_id: UUID
    flight_no: FlightNumber | None = None
    date: Day | None = None


class Flight(ApiModel):
    flight_no: str
    date: dt.date
    from_airport: str
    to_airport: str | None
    status: FlightState
    sched: dt.datetime
    estimated: dt.datetime | None
    gate: str | None
    fetched_at: dt.datetime


class FlightList(ApiModel):
    flights: list[Flight]
