import csv
import io
import unicodedata
from collections import Counter
from collections.abc import Callable, Hashable, Iterator, Sequence
from contextlib import suppress
from typing import TypeVar

from loungeway.core.csv_import.header import Column, Header, find_header
from loungeway.core.csv_import.issues import ImportIssueCode, InvalidCellError, IssueLog

Value = TypeVar("Value")

TOTAL_LABELS = ("total", "totals", "grand total", "totales", "total general")


class Row:
    """The cells of one data row by column name. Invalid cells are logged and read as None."""

    def __init__(self, number: int, cells: dict[str, str], issue_log: IssueLog) -> None:
        self.number = number
        self._cells = cells
        self._issue_log = issue_log

    def read_required(self, column: str, parse_cell: Callable[[str], Value]) -> Value | None:
        if not self._cells[column]:
            self.add_issue(ImportIssueCode.MISSING_VALUE, column)
        return self.read_optional(column, parse_cell)

    def read_optional(self, column: str, parse_cell: Callable[[str], Value]) -> Value | None:
        text = self._cells.get(column)
        if not text:
            return None
        try:
            return parse_cell(text)
        except InvalidCellError as error:
            self.add_issue(error.code, column)
            return None

    def has_column(self, column: str) -> bool:
        return column in self._cells

    def add_issue(
        self, code: ImportIssueCode, column: str, other_row_number: int | None = None
    ) -> None:
        self._issue_log.add_issue(
            code,
            row_number=self.number,
            column=column,
            value=self._cells[column],
            other_row_number=other_row_number,
        )


class Table:
    """The data rows of CSV `content`, located by a header that names the required `columns`."""

    def __init__(self, content: str, columns: Sequence[Column], max_row_count: int) -> None:
        self.issue_log = IssueLog()
        self.row_count = 0
        self._lines = io.StringIO(content, newline=None).readlines()
        self._header = find_header(self._lines, columns)
        self._columns = columns
        self._max_row_count = max_row_count
        self._row_numbers_by_key: dict[Hashable, int] = {}

    @property
    def ignored_titles(self) -> list[str]:
        return self._header.ignored_titles if self._header else []

    def read_rows(self) -> Iterator[Row]:
        """Yield each row but blank and total rows. Problems of structure go to `issue_log`."""
        self._validate_header()
        if self._header is None or self.issue_log.issue_count:
            return
        for row_number, cells in self._read_records(self._header):
            if self.row_count == self._max_row_count:
                limit = str(self._max_row_count)
                self.issue_log.add_issue(ImportIssueCode.TOO_MANY_ROWS, value=limit)
                return
            self.row_count += 1
            if any(cells[len(self._header.titles) :]):
                self.issue_log.add_issue(ImportIssueCode.EXTRA_CELLS, row_number=row_number)
            else:
                yield Row(row_number, _map_cells(self._header, cells), self.issue_log)
        if self.row_count == 0 and self.issue_log.issue_count == 0:
            self.issue_log.add_issue(ImportIssueCode.NO_ROWS)

    def count_cells(self, *column_names: str) -> Counter[str]:
        """Count each distinct cell of these columns. `read_rows` reports a malformed row."""
        cell_counts: Counter[str] = Counter()
        if header := self._header:
            indexes = [i for i, name in enumerate(header.column_names) if name in column_names]
            with suppress(csv.Error):
                cell_counts.update(
                    _normalize_cell(record[index])
                    for record in self._create_reader(header)
                    for index in indexes
                    if index < len(record)
                )
        return cell_counts

    def check_unique(self, row: Row, column: str, key: Hashable) -> None:
        """Log an issue on `column` if an earlier row had the same `key`."""
        first_row_number = self._row_numbers_by_key.setdefault(key, row.number)
        if first_row_number != row.number:
            row.add_issue(ImportIssueCode.DUPLICATE_ROW, column, first_row_number)

    def _validate_header(self) -> None:
        if not any(line.strip() for line in self._lines):
            self.issue_log.add_issue(ImportIssueCode.NO_ROWS)
            return
        column_names = self._header.column_names if self._header else []
        for column in self._columns:
            occurrence_count = column_names.count(column.name)
            if occurrence_count == 0 and column.is_required:
                self.issue_log.add_issue(ImportIssueCode.MISSING_COLUMN, column=column.name)
            elif occurrence_count > 1:
                self.issue_log.add_issue(ImportIssueCode.DUPLICATE_COLUMN, column=column.name)

    def _create_reader(self, header: Header) -> Iterator[list[str]]:
        # Without `strict`, an unclosed quote would merge all later rows into one cell.
        return csv.reader(
            self._lines[header.line_index + 1 :],
            delimiter=header.delimiter,
            skipinitialspace=True,
            strict=True,
        )

    def _read_records(self, header: Header) -> Iterator[tuple[int, list[str]]]:
        row_number = header.line_index + 1
        try:
            for record in self._create_reader(header):
                row_number += 1
                cells = [_normalize_cell(cell) for cell in record]
                if any(cells) and not self._is_total_row(header, cells):
                    yield row_number, cells
        except csv.Error:
            self.issue_log.add_issue(ImportIssueCode.MALFORMED_ROW, row_number=row_number + 1)

    def _is_total_row(self, header: Header, cells: list[str]) -> bool:
        """A voucher may have the code TOTAL, so the row must also lack a required value."""
        label = next(cell for cell in cells if cell)
        if label.lower().removesuffix(":") not in TOTAL_LABELS:
            return False
        values = _map_cells(header, cells)
        return any(column.is_required and not values[column.name] for column in self._columns)


def _normalize_cell(cell: str) -> str:
    return unicodedata.normalize("NFKC", cell).strip()


def _map_cells(header: Header, cells: list[str]) -> dict[str, str]:
    return {
        column_name: cells[index] if index < len(cells) else ""
        for index, column_name in enumerate(header.column_names)
        if column_name is not None
    }
