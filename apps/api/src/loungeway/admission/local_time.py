"""Calendar days and wall-clock times in a lounge's time zone."""

from datetime import date, datetime, time
from zoneinfo import ZoneInfo


def get_local_date(instant: datetime, timezone: str) -> date:
    return instant.astimezone(ZoneInfo(timezone)).date()


def get_local_time(instant: datetime, timezone: str) -> time:
    return instant.astimezone(ZoneInfo(timezone)).time()
