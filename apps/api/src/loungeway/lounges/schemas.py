from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from loungeway.core.schemas import AirportCode, ApiModel, Name, limit_text

MAX_CAPACITY = 5000
MAX_LOCATION_ACCURACY_M = 100
TIME_ZONE_AREAS = (
    "Africa/",
    "America/",
    "Antarctica/",
    "Arctic/",
    "Asia/",
    "Atlantic/",
    "Australia/",
    "Europe/",
    "Indian/",
    "Pacific/",
    "UTC",
)


@cache
def list_time_zone_names() -> list[str]:
    """IANA names of places. Aliases such as EST or Etc/GMT+1 mislead about offset or DST."""
    return sorted(name for name in available_timezones() if name.startswith(TIME_ZONE_AREAS))


def check_time_zone(name: str) -> str:
    if name not in list_time_zone_names():
        raise ValueError("must be an IANA time zone name, such as Europe/London")
    return name


class LoungeInput(ApiModel):
    name: Name
    airport_iata: AirportCode
    terminal: Annotated[str, limit_text(40, min_length=0)]
    capacity: int = Field(ge=1, le=MAX_CAPACITY)
    timezone: Annotated[str, limit_text(64), AfterValidator(check_time_zone)]


class LoungeUpdate(LoungeInput):
    expected_values: LoungeInput | None = Field(
        default=None, description="When set, the values that the edit started from."
    )


class LocationInput(ApiModel):
    lat: float = Field(ge=-90, le=90)
    lng: float = Field(ge=-180, le=180)
    accuracy_m: float = Field(ge=0, le=MAX_LOCATION_ACCURACY_M)


class Lounge(ApiModel):
    id: UUID
    name: str
    airport_iata: str
    terminal: str
    capacity: int
    lat: float | None
    lng: float | None
    radius_m: int
    timezone: str


class SetupStatus(ApiModel):
    """Which steps of a new installation are done."""

    has_lounge: bool
    has_location: bool
    has_partner: bool
    has_contract: bool
    has_staff: bool
    has_flights: bool
