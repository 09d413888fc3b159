import codecs
import csv
import io
from decimal import Decimal

import pytest

from loungeway.core.csv_export import encode_csv


def round_trip_cell(cell):
    content = encode_csv(["Value", "Other"], [[cell, "other"]]).decode("utf-8-sig")
    return list(csv.reader(io.StringIO(content, newline="")))[1][0]


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "\t1", "\r1", "  =1+1"])
def test_text_that_starts_like_a_formula_gets_an_apostrophe(text):
    assert round_trip_cell(text) == f"'{text}"


@pytest.mark.parametrize("text", ["<b>", "50%_", 'Ana "Nita", Ruiz', "two\nlines", "王 Дмитрий"])
def test_other_text_is_unchanged(text):
    assert round_trip_cell(text) == text


def test_negative_amount_stays_numeric():
    assert round_trip_cell(Decimal("-40.00")) == "-40.00"


def test_decimal_is_written_without_an_exponent():
    assert round_trip_cell(Decimal("4E+3")) == "4000"


def test_none_is_an_empty_cell():
    assert round_trip_cell(None) == ""


def test_content_starts_with_a_byte_order_mark():
    assert encode_csv(["Name"], []).startswith(codecs.BOM_UTF8)
