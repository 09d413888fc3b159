"""Calendar days and wall-clock times in a lounge's time zone."""

from datetime import date, datetime, time

from loungeway.core.timezones import get_zone


def get_local_date(instant: datetime, timezone: str) -> date:
    return instant.astimezone(get_zone(timezone)).date()


def get_local_time(instant: datetime, timezone: str) -> time:
    return instant.astimezone(get_zone(timezone)).time()
