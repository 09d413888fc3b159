from datetime import UTC, datetime

import pytest

from loungeway.flights.import_parser import parse_schedule

HEADER = "flight,date,time,estimated,gate,status,from,to\n"


def parse_rows(rows):
    return parse_schedule(HEADER + rows, None, "LHR", "Europe/London")


@pytest.mark.parametrize("text", ["20:05", "20:05:00", "8:05 PM", "8:05 p. m.", "2005", "19:05Z"])
def test_reads_a_time_in_the_airports_zone(text):
    [row] = parse_rows(f"A7412,2027-05-12,{text}").rows

    assert row.sched == datetime(2027, 5, 12, 19, 5, tzinfo=UTC)


def test_twelve_am_is_midnight():
    [row] = parse_rows("A7412,2027-01-12,12:10 AM").rows

    assert row.sched == datetime(2027, 1, 12, 0, 10, tzinfo=UTC)


@pytest.mark.parametrize(
    ("sched", "estimated", "expected_day"),
    [
        ("23:50", "00:30", 13),
        ("00:10", "23:55", 11),
        ("09:00", "08:50", 12),
        ("09:00", "23:00", 12),
    ],
)
def test_estimate_falls_on_the_day_that_fits_the_schedule(sched, estimated, expected_day):
    [row] = parse_rows(f"A7412,2027-01-12,{sched},{estimated}").rows

    assert f"{row.estimated:%d %H:%M}" == f"{expected_day} {estimated}"


def test_utc_offset_resolves_a_repeated_hour():
    [row] = parse_rows("A7412,2027-10-31,01:30+01:00").rows

    assert row.sched == datetime(2027, 10, 31, 0, 30, tzinfo=UTC)


def test_normalizes_typed_values():
    [row] = parse_rows("ba 0117,2027-05-12,20:05,,b32,Canceled,lhr,jfk").rows

    assert (row.flight_no, row.gate, row.status, row.to_airport) == (
        "BA117",
        "B32",
        "cancelled",
        "JFK",
    )


@pytest.mark.parametrize(
    ("row", "expected_code", "expected_column"),
    [
        ("117,2027-05-12,20:05", "invalidFlightNo", "flight"),
        ("A7412,05/06/2027,20:05", "ambiguousDate", "date"),
        ("A7412,2027-05-12,25:05", "invalidTime", "time"),
        ("A7412,2027-05-12,0.8368", "invalidTime", "time"),
        ("A7412,2027-10-31,01:30", "ambiguousTime", "time"),
        ("A7412,2027-03-28,01:30", "ambiguousTime", "time"),
        ("A7412,2027-05-12,20:05,,#REF!", "invalidGate", "gate"),
        ("A7412,2027-05-12,20:05,,,diverted", "invalidStatus", "status"),
        ("A7412,2027-05-12,20:05,,,,MAD", "otherAirport", "from"),
        ("A7412,2027-05-12,20:05,,,,,New York", "invalidAirport", "to"),
    ],
)
def test_names_the_row_column_and_cause(row, expected_code, expected_column):
    [issue] = parse_rows(row).issue_log.issues

    assert (issue.code, issue.row_number, issue.column) == (expected_code, 2, expected_column)


def test_a_flight_may_repeat_only_on_another_day():
    parsed = parse_rows("A7412,2027-05-12,20:05\nA7412,2027-05-13,20:05\nA7 412,2027-05-12,21:00")

    [issue] = parsed.issue_log.issues
    assert (issue.code, issue.row_number, issue.other_row_number) == ("duplicateRow", 4, 2)


def test_later_rows_settle_the_date_order():
    parsed = parse_rows("A7412,5/6/2027,20:05\nA7412,5/13/2027,20:05\nA7414,5/13/2027,21:05")

    assert [row.date.day for row in parsed.rows] == [6, 13, 13]


def test_one_mistyped_date_does_not_swap_the_day_and_month_of_the_others():
    parsed = parse_rows("A7412,01/02/2027,20:05\nA7412,01/13/2027,20:05")

    assert [(issue.code, issue.row_number) for issue in parsed.issue_log.issues] == [
        ("ambiguousDate", 2)
    ]


def test_reads_an_airport_code_after_the_citys_name():
    [row] = parse_rows("A7412,2027-05-12,20:05,,,,,New York (JFK)").rows

    assert row.to_airport == "JFK"
