"""Billing months, written `YYYY-MM`, so that text order is calendar order."""

from collections.abc import Container
from datetime import date, datetime, timedelta

from loungeway.core.timezones import get_zone


def get_local_month(instant: datetime, timezone: str) -> str:
    local_time = instant.astimezone(get_zone(timezone))
    return f"{local_time.year:04}-{local_time.month:02}"


def get_next_month(month: str) -> str:
    year, month_index = divmod(int(month[:4]) * 12 + int(month[5:]), 12)
    return f"{year:04}-{month_index + 1:02}"


def get_first_day(month: str) -> date:
    return date.fromisoformat(f"{month}-01")


def get_last_day(month: str) -> date:
    return get_first_day(get_next_month(month)) - timedelta(days=1)


def has_month_ended(month: str, timezone: str, now: datetime) -> bool:
    return get_local_month(now, timezone) > month


def find_open_month(earliest_month: str, closed_months: Container[str]) -> str:
    """Return the first month from `earliest_month` on that is not in `closed_months`."""
    month = earliest_month
    while month in closed_months:
        month = get_next_month(month)
    return month
