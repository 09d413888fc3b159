"""Length of stay and automatic check-out time. `visits.occupancy` counts the people in SQL."""

from datetime import UTC, datetime, timedelta

from loungeway.admission.types import FlightFacts

DEFAULT_STAY_HOURS = 3
DEPARTURE_GRACE = timedelta(minutes=15)


def get_stay_until(check_in_at: datetime, max_stay_h: float | None) -> datetime:
    """Return the end of the stay. `max_stay_h` is None for a visit without a contract."""
    return check_in_at.astimezone(UTC) + timedelta(hours=max_stay_h or DEFAULT_STAY_HOURS)


def get_auto_check_out_at(
    stay_until: datetime, last_entry_at: datetime, flight: FlightFacts | None
) -> datetime:
    """Return the earlier of `stay_until` and the end of the grace after the flight departed.

    A departure before `last_entry_at` is ignored: the customer was not on that flight.
    """
    if flight is None or flight.status != "departed" or flight.departure_time <= last_entry_at:
        return stay_until
    return min(stay_until, flight.departure_time + DEPARTURE_GRACE)
