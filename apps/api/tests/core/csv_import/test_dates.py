from collections import Counter
from datetime import date

import pytest

from loungeway.core.csv_import.dates import DateOrder, infer_date_order, parse_date
from loungeway.core.csv_import.issues import InvalidCellError


def get_issue_code(text, date_order=None):
    with pytest.raises(InvalidCellError) as error:
        parse_date(text, date_order)
    return error.value.code


@pytest.mark.parametrize(
    "text",
    [
        "2027-01-15",
        "2027/1/15",
        "20270115",
        "15/01/2027",
        "1/15/2027",
        "15.01.2027",
        "15 Jan 2027",
        "15-Jan-27",
        "15JAN27",
        "15th January 2027",
        "January 15, 2027",
        "15 de enero de 2027",
        "2027-01-15 00:00:00",
        "2027-01-15T23:59:59",
        "1/15/2027 12:00:00 AM",
    ],
)
def test_reads_an_unambiguous_spelling_without_a_date_order(text):
    assert parse_date(text, None) == date(2027, 1, 15)


def test_equal_day_and_month_need_no_date_order():
    assert parse_date("03/03/2027", None) == date(2027, 3, 3)


@pytest.mark.parametrize("text", ["03/04/2027", "3.4.2027", "27-01-15"])
def test_rejects_a_date_with_two_readings(text):
    assert get_issue_code(text) == "ambiguousDate"


@pytest.mark.parametrize(
    ("date_order", "expected"),
    [(DateOrder.DAY_FIRST, date(2027, 4, 3)), (DateOrder.MONTH_FIRST, date(2027, 3, 4))],
)
def test_date_order_selects_the_reading(date_order, expected):
    assert parse_date("03/04/27", date_order) == expected


def test_rejects_a_date_that_contradicts_the_date_order():
    assert get_issue_code("01/15/2027", DateOrder.DAY_FIRST) == "invalidDate"


def test_rejects_a_spreadsheet_serial_number():
    assert get_issue_code("46402") == "serialDate"


@pytest.mark.parametrize(
    "text", ["2027-02-30", "Jan 2027", "15 Foo 2027", "0027-01-15", "2027-01-15T23:00:00Z", "n/a"]
)
def test_rejects_text_that_names_no_single_day(text):
    assert get_issue_code(text) == "invalidDate"


@pytest.mark.parametrize(
    ("text", "expected"),
    [("25/03/2027", DateOrder.DAY_FIRST), ("3/25/2027 12:00 AM", DateOrder.MONTH_FIRST)],
)
def test_two_unambiguous_cells_prove_the_order(text, expected):
    assert infer_date_order(Counter(["03/04/2027", "2027-01-15", "", text, text])) == expected


@pytest.mark.parametrize(
    "texts",
    [
        pytest.param(["03/04/2027", "2027-01-15"], id="no evidence"),
        pytest.param(["25/03/2027", "26/03/2027", "03/25/2027"], id="contradiction"),
        pytest.param(["27/03/15", "27/03/16"], id="the year may come first"),
    ],
)
def test_order_stays_unknown_without_proof(texts):
    assert infer_date_order(Counter(texts)) is None
