from datetime import UTC, date, datetime, time, timedelta

from loungeway.core.timezones import get_zone


def get_day_start(day: date, timezone: str) -> datetime:
    """Return the first instant of `day` in `timezone`, in UTC."""
    return datetime.combine(day, time.min, get_zone(timezone)).astimezone(UTC)


def get_day_end(day: date, timezone: str) -> datetime:
    """Return the first instant after `day`; a daylight-saving day lasts 23 or 25 hours."""
    return get_day_start(day + timedelta(days=1), timezone)
