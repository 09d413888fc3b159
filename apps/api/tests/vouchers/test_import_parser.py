from datetime import date

import pytest

from loungeway.vouchers.import_parser import parse_voucher_file

TODAY = date(2027, 5, 12)
HEADER = "code;valid from;valid to;uses\n"


def parse_first_row(content):
    return parse_voucher_file(content, None, TODAY).sample_rows[0]


def list_issues(content):
    issues = parse_voucher_file(content, None, TODAY).issue_log.issues
    return [(issue.code, issue.row_number, issue.column) for issue in issues]


@pytest.mark.parametrize(("text", "expected"), [("hv-7k2m 9q", "HV7K2M9Q"), ("004123", "004123")])
def test_normalizes_the_code(text, expected):
    assert parse_first_row(f"code,expiry\n{text},2027-12-31").code == expected


def test_absent_columns_mean_one_use_from_today():
    row = parse_first_row("Voucher code,Expiry date\nHALO1,2027-12-31")

    assert (row.valid_from, row.uses_left) == (TODAY, 1)


def test_expired_voucher_without_a_start_begins_on_its_last_day():
    assert parse_first_row("code,expiry\nHALO1,2027-01-31").valid_from == date(2027, 1, 31)


@pytest.mark.parametrize("text", ["10", "10.0", "10,00", "1.00E+01", "１０"])
def test_reads_a_use_count_as_spreadsheets_write_it(text):
    assert parse_first_row(f"{HEADER}HALO1;2027-01-01;2027-12-31;{text}").uses_left == 10


@pytest.mark.parametrize("text", ["1.000", "1,5", "-1", "1001", "NaN", "#N/A", "1.5E+00"])
def test_rejects_an_unclear_use_count(text):
    issues = list_issues(f"{HEADER}HALO1;2027-01-01;2027-12-31;{text}")

    assert issues == [("invalidUseCount", 2, "uses")]


@pytest.mark.parametrize(
    ("row", "expected_code", "expected_column"),
    [
        ("4,12346E+15;2027-01-01;2027-12-31;1", "roundedCode", "code"),
        ("AÑO2027;2027-01-01;2027-12-31;1", "invalidCode", "code"),
        ('"HALO1\nHALO2";2027-01-01;2027-12-31;1', "invalidCode", "code"),
        ("AB1;2027-01-01;2027-12-31;1", "invalidCode", "code"),
        ("HALO1;2027-01-01;2026-12-31;1", "endsBeforeStart", "validTo"),
        ("HALO1;2027-01-01;03/04/2027;1", "ambiguousDate", "validTo"),
        ("HALO1;2027-01-01;2027-12-31;", "missingValue", "uses"),
    ],
)
def test_names_the_row_column_and_cause(row, expected_code, expected_column):
    assert list_issues(HEADER + row) == [(expected_code, 2, expected_column)]


def test_duplicate_code_names_the_earlier_row():
    content = "code,expiry\nHALO-1,2027-12-31\nHALO2,2027-12-31\nhalo1,2027-12-31"

    [issue] = parse_voucher_file(content, None, TODAY).issue_log.issues

    assert (issue.code, issue.row_number, issue.other_row_number) == ("duplicateRow", 4, 2)


def test_reads_a_use_count_with_a_space_between_thousands():
    assert parse_first_row(f"{HEADER}HALO1;2027-01-01;2027-12-31;1\u202f000").uses_left == 1000


def test_another_date_column_settles_the_date_order():
    content = f"{HEADER}HALO1;03/04/2027;31/12/2027;1\nHALO2;03/04/2027;31/12/2027;1"

    assert parse_first_row(content).valid_from == date(2027, 4, 3)


def test_date_in_an_ignored_column_does_not_settle_the_date_order():
    content = "code,expiry,exported\nHALO1,03/04/2027,12/31/2026\nHALO2,2027-04-03,12/31/2026"

    assert list_issues(content) == [("ambiguousDate", 2, "validTo")]
