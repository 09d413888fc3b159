import pytest

from loungeway.core.csv_import.header import Column
from loungeway.core.csv_import.issues import MAX_REPORTED_ISSUE_COUNT
from loungeway.core.csv_import.table import Table

COLUMNS = (Column("code", ("código",)), Column("validTo"), Column("uses", is_required=False))


def read_table(content, max_row_count=1000):
    table = Table(content, COLUMNS, max_row_count)
    values = [
        (row.read_required("code", str), row.read_required("validTo", str))
        for row in table.read_rows()
    ]
    return table, values


def list_issues(content, max_row_count=1000):
    table, _ = read_table(content, max_row_count)
    return [(issue.code, issue.row_number, issue.column) for issue in table.issue_log.issues]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param("code,validTo\nA,1\nB,2\n", id="clean"),
        pytest.param("code;validTo\r\nA;1\r\nB;2", id="semicolons and CRLF"),
        pytest.param("code\tvalidTo\rA\t1\rB\t2\r", id="tabs and CR"),
        pytest.param('\ufeff"code","validTo"\n"A","1"\n"B","2"\n', id="BOM and quotes"),
        pytest.param("CODE , Valid_To\n A , 1\nB,\u00a02\n", id="header case and spaces"),
        pytest.param("Código,valid to\nA,1\nB,2\n", id="alias"),
        pytest.param("code,validTo\n\nA,1\n  \nB,2\n,\n,\n", id="blank rows"),
        pytest.param("Vouchers, May\nCode:;HV\n\ncode;validTo\nA;1\nB;2\n", id="title lines"),
        pytest.param("code,validTo,uses\nA,1,\nB,2,\nTotal:,,5\n", id="total row"),
        pytest.param("sep=;\ncode;validTo\nA;1\nB;2\n", id="separator hint"),
        pytest.param('note,validTo,code,\n"x\ny",1,A,\n,2,B,\n', id="other columns and order"),
    ],
)
def test_saved_variants_read_like_the_clean_file(content):
    table, values = read_table(content)

    assert (values, table.issue_log.issues) == ([("A", "1"), ("B", "2")], [])


def test_row_numbers_match_the_spreadsheet():
    content = 'Title\n\ncode,validTo,note\nA,1,"two\nlines"\n\nB,\n'

    assert list_issues(content) == [("missingValue", 6, "validTo")]


def test_lists_the_titles_of_ignored_columns():
    table, _ = read_table("code,Max visits,validTo,\nA,3,1,\n")

    assert table.ignored_titles == ["Max visits"]


def test_names_a_missing_required_column():
    assert list_issues("code,uses\nA,1\n") == [("missingColumn", None, "validTo")]


def test_rejects_two_titles_for_one_column():
    assert list_issues("code,código,validTo\nA,B,1\n") == [("duplicateColumn", None, "code")]


@pytest.mark.parametrize("content", ["", "\n \n", "code,validTo\n,\n"])
def test_rejects_a_file_without_data_rows(content):
    assert list_issues(content) == [("noRows", None, None)]


def test_rejects_a_row_with_more_cells_than_the_header():
    assert list_issues("code,validTo\nA,Jan 15, 2027\n") == [("extraCells", 2, None)]


def test_names_the_row_of_an_unclosed_quote():
    assert list_issues('code,validTo\nA,1\n"B,2\nC,3\n') == [("malformedRow", 3, None)]


def test_accepts_exactly_the_maximum_row_count():
    assert list_issues("code,validTo\nA,1\nB,2\n", max_row_count=2) == []


def test_rejects_one_row_above_the_maximum():
    assert list_issues("code,validTo\nA,1\nB,2\n", max_row_count=1) == [("tooManyRows", None, None)]


def test_counts_issues_beyond_those_reported():
    table, _ = read_table("code,validTo\n" + "A,\n" * 500)

    assert table.issue_log.issue_count == 500
    assert len(table.issue_log.issues) == MAX_REPORTED_ISSUE_COUNT


def test_complete_row_with_the_code_total_is_data():
    _, values = read_table("code,validTo\nTOTAL,1\n")

    assert values == [("TOTAL", "1")]
