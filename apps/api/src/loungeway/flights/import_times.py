"""Reads the time cells of a flight schedule, which are in the airport's time zone."""

import re
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from loungeway.core.csv_import.issues import ImportIssueCode, InvalidCellError
from loungeway.core.schemas import MAX_YEAR, MIN_YEAR

# An estimate further ahead of the schedule than this belongs to the next day.
MAX_EARLY_DEPARTURE = timedelta(hours=2)

_TIME_PATTERN = re.compile(
    r"(?P<hour>\d{1,2})[:h]?(?P<minute>\d{2})(:\d{2})? ?"
    r"((?P<meridiem>[ap])\.? ?m\.?|(?P<offset>z|[+-]\d{2}:\d{2}))?"
)


def parse_time(text: str) -> time:
    """Parse `08:25`, `8:25 PM`, `0825` or `01:30+01:00`. Only the last has a `tzinfo`."""
    match = _TIME_PATTERN.fullmatch(text.lower())
    if match is None:
        raise InvalidCellError(ImportIssueCode.INVALID_TIME)
    hour = int(match["hour"])
    if match["meridiem"]:
        if not 1 <= hour <= 12:
            raise InvalidCellError(ImportIssueCode.INVALID_TIME)
        hour = hour % 12 + (12 if match["meridiem"] == "p" else 0)
    try:
        return time.fromisoformat(f"{hour:02}:{match['minute']}{(match['offset'] or '').upper()}")
    except ValueError:
        raise InvalidCellError(ImportIssueCode.INVALID_TIME) from None


def parse_scheduled_time(text: str, day: date, zone: ZoneInfo) -> datetime:
    return _convert_to_instant(datetime.combine(day, parse_time(text)), zone)


def parse_estimated_time(text: str, sched: datetime, zone: ZoneInfo) -> datetime:
    """Return the first occurrence of the time from `MAX_EARLY_DEPARTURE` before `sched`."""
    clock_time = parse_time(text)
    earliest = (sched - MAX_EARLY_DEPARTURE).astimezone(clock_time.tzinfo or zone)
    is_next_day = clock_time.replace(tzinfo=None) < earliest.time()
    day = earliest.date() + timedelta(days=1 if is_next_day else 0)
    return _convert_to_instant(datetime.combine(day, clock_time), zone)


def _convert_to_instant(value: datetime, zone: ZoneInfo) -> datetime:
    if value.tzinfo is None:
        value = value.replace(tzinfo=zone)
        # The offsets differ in the hour that a daylight-saving change repeats or skips.
        if value.utcoffset() != value.replace(fold=1).utcoffset():
            raise InvalidCellError(ImportIssueCode.AMBIGUOUS_TIME)
    instant = value.astimezone(UTC)
    if not MIN_YEAR <= instant.year <= MAX_YEAR:
        raise InvalidCellError(ImportIssueCode.INVALID_TIME)
    return instant
