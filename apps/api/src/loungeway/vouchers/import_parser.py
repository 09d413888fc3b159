"""Turns a partner's CSV file into voucher rows. Pure, and run in the process pool."""

import io
import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import partial

from pydantic_core import to_json

from loungeway.admission.normalization import normalize_code
from loungeway.core.csv_import.dates import DateOrder, infer_date_order, parse_date
from loungeway.core.csv_import.header import Column
from loungeway.core.csv_import.issues import ImportIssueCode, InvalidCellError, IssueLog
from loungeway.core.csv_import.schemas import SAMPLE_ROW_COUNT
from loungeway.core.csv_import.table import Row, Table
from loungeway.vouchers.schemas import MAX_USE_COUNT, VoucherImportRow

MAX_ROW_COUNT = 100_000

COLUMNS = (
    Column("code", ("voucher code", "voucher", "voucher number", "voucher no", "código", "vale")),
    Column(
        "validFrom",
        ("from", "start", "starts", "start date", "válido desde", "desde"),
        is_required=False,
    ),
    Column(
        "validTo",
        (
            *("to", "until", "valid until", "end", "ends", "end date", "expires", "expiry"),
            *("expiry date", "expiration", "expiration date", "válido hasta", "hasta", "caducidad"),
        ),
    ),
    Column(
        "uses",
        ("uses left", "use count", "max uses", "number of uses", "visits", "usos"),
        is_required=False,
    ),
)

_CODE_PATTERN = re.compile(r"[A-Z0-9]{4,40}")
# What a spreadsheet leaves of a long numeric code, such as 4.12346E+15.
_ROUNDED_NUMBER_PATTERN = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)
# "1.000" and "1,000" don't match: either could mean one or a thousand.
_USE_COUNT_PATTERN = re.compile(r"(\d{1,4}|\d \d{3})([.,]0{1,2})?|\d([.,]\d+)?[eE]\+?0*\d")


@dataclass(frozen=True, slots=True)
class VoucherRecord:
    row_number: int
    code: str
    valid_from: date
    valid_to: date
    uses_left: int


@dataclass(frozen=True)
class ParsedVoucherFile:
    row_count: int
    issue_log: IssueLog
    ignored_columns: list[str]
    sample_rows: list[VoucherImportRow]
    # A JSON array of `VoucherRecord` that PostgreSQL unpacks. Unpickling and binding 100,000
    # objects instead would hold the worker's GIL and delay admissions.
    records_json: bytes


def parse_voucher_file(
    content: str, date_order: DateOrder | None, today: date
) -> ParsedVoucherFile:
    table = Table(content, COLUMNS, MAX_ROW_COUNT)
    date_order = date_order or infer_date_order(table.count_cells("validFrom", "validTo"))
    sample_rows: list[VoucherImportRow] = []
    # Records are serialized one by one: a list of them would take more memory than their JSON.
    records_json = io.BytesIO()
    records_json.write(b"[")
    for index, record in enumerate(_read_records(table, date_order, today)):
        if index < SAMPLE_ROW_COUNT:
            sample_rows.append(VoucherImportRow.model_validate(record))
        if index > 0:
            records_json.write(b",")
        records_json.write(to_json(record))
    records_json.write(b"]")
    return ParsedVoucherFile(
        row_count=table.row_count,
        issue_log=table.issue_log,
        ignored_columns=table.ignored_titles,
        sample_rows=sample_rows,
        records_json=records_json.getvalue(),
    )


def _read_records(
    table: Table, date_order: DateOrder | None, today: date
) -> Iterator[VoucherRecord]:
    for row in table.read_rows():
        if record := _read_record(row, date_order, today):
            table.check_unique(row, "code", record.code)
            yield record


def _read_record(row: Row, date_order: DateOrder | None, today: date) -> VoucherRecord | None:
    """An absent optional column has a default. A blank cell is an issue: it could mean anything."""
    parse_day = partial(parse_date, date_order=date_order)
    code = row.read_required("code", _parse_code)
    valid_to = row.read_required("validTo", parse_day)
    valid_from = (
        row.read_required("validFrom", parse_day)
        if row.has_column("validFrom")
        else min(today, valid_to or today)
    )
    uses_left = row.read_required("uses", _parse_use_count) if row.has_column("uses") else 1
    if code is None or valid_from is None or valid_to is None or uses_left is None:
        return None
    if valid_to < valid_from:
        row.add_issue(ImportIssueCode.ENDS_BEFORE_START, "validTo")
        return None
    return VoucherRecord(row.number, code, valid_from, valid_to, uses_left)


def _parse_code(text: str) -> str:
    if _ROUNDED_NUMBER_PATTERN.fullmatch(text):
        raise InvalidCellError(ImportIssueCode.ROUNDED_CODE)
    code = normalize_code(text)
    # Normalization would join a cell's lines into one code.
    if not (text.isascii() and text.isprintable() and _CODE_PATTERN.fullmatch(code)):
        raise InvalidCellError(ImportIssueCode.INVALID_CODE)
    return code


def _parse_use_count(text: str) -> int:
    if _USE_COUNT_PATTERN.fullmatch(text):
        use_count = Decimal(text.replace(",", ".").replace(" ", ""))
        if use_count <= MAX_USE_COUNT and use_count == int(use_count):
            return int(use_count)
    raise InvalidCellError(ImportIssueCode.INVALID_USE_COUNT)
