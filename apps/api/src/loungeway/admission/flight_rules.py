"""Rules 4 and 5: departure airport, flight date and time until departure."""

from datetime import datetime, time, timedelta

from loungeway.admission.local_time import get_local_date, get_local_time
from loungeway.admission.types import AccessDocument, AdmissionContext, LoungeFacts, Reason

MIN_TIME_TO_DEPARTURE = timedelta(minutes=30)


def check_airport(document: AccessDocument, lounge: LoungeFacts) -> Reason | None:
    if document.flight_no is None or document.from_airport in (None, lounge.airport_iata):
        return None
    return "wrongAirport"


def check_departure(
    document: AccessDocument,
    context: AdmissionContext,
    next_day_cutoff_time: time | None,
    now: datetime,
) -> Reason | None:
    if document.flight_no is None:
        return None
    flight, timezone = context.flight, context.lounge.timezone
    is_dated_today = document.flight_date == get_local_date(now, timezone)
    if flight is None or flight.status == "cancelled":
        return None if is_dated_today else "flightNotToday"
    if not is_dated_today and not _is_within_admission_day(
        flight.departure_time, timezone, next_day_cutoff_time, now
    ):
        return "flightNotToday"
    if flight.status == "departed":
        return "flightDeparted"
    return "departsTooSoon" if flight.departure_time - now < MIN_TIME_TO_DEPARTURE else None


def _is_within_admission_day(
    departure_time: datetime, timezone: str, next_day_cutoff_time: time | None, now: datetime
) -> bool:
    days_ahead = (get_local_date(departure_time, timezone) - get_local_date(now, timezone)).days
    if days_ahead == 1 and next_day_cutoff_time is not None:
        return get_local_time(departure_time, timezone) < next_day_cutoff_time
    return days_ahead == 0
