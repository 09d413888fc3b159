from datetime import date, datetime

import pytest

from loungeway.billing.months import (
    find_open_month,
    get_last_day,
    get_local_month,
    get_next_month,
    has_month_ended,
)


@pytest.mark.parametrize(
    ("instant", "timezone", "expected"),
    [
        ("2027-06-01T03:30:00Z", "America/New_York", "2027-05"),
        ("2027-05-31T18:29:59Z", "Asia/Kolkata", "2027-05"),
        ("2027-05-31T18:30:00Z", "Asia/Kolkata", "2027-06"),
        ("2027-12-31T11:00:00Z", "Pacific/Auckland", "2028-01"),
    ],
)
def test_month_follows_the_time_zone(instant, timezone, expected):
    assert get_local_month(datetime.fromisoformat(instant), timezone) == expected


@pytest.mark.parametrize(("month", "expected"), [("2027-11", "2027-12"), ("2027-12", "2028-01")])
def test_next_month(month, expected):
    assert get_next_month(month) == expected


def test_last_day_of_february_in_a_leap_year():
    assert get_last_day("2028-02") == date(2028, 2, 29)


@pytest.mark.parametrize(
    ("now", "expected"), [("2027-05-31T22:59:59Z", False), ("2027-05-31T23:00:00Z", True)]
)
def test_month_ends_at_local_midnight(now, expected):
    assert has_month_ended("2027-05", "Europe/London", datetime.fromisoformat(now)) is expected


def test_open_month_skips_consecutive_closed_months():
    assert find_open_month("2027-05", {"2027-05", "2027-06", "2027-08"}) == "2027-07"
