from collections.abc import Sequence

from loungeway.core.clock import Clock
from loungeway.flights.schemas import FlightInput
from loungeway_dev.demo.timetable import list_flight_statuses


class FlightSimulator:
    """A flight feed whose demo flights get delayed, board and depart as the clock advances."""

    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self._previous_flights: list[FlightInput] = []

    async def fetch_flights(self) -> Sequence[FlightInput]:
        """Return only what changed, so a supervisor's edit lasts until that flight moves on."""
        flights = list_flight_statuses(self._clock())
        changed_flights = [flight for flight in flights if flight not in self._previous_flights]
        self._previous_flights = flights
        return changed_flights
