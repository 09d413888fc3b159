"""Turns a CSV flight schedule into rows. Pure, and run in the process pool."""

import re
from dataclasses import dataclass
from datetime import date, datetime
from functools import partial
from zoneinfo import ZoneInfo

from loungeway.admission.normalization import normalize_flight_number
from loungeway.core.csv_import.dates import DateOrder, infer_date_order, parse_date
from loungeway.core.csv_import.header import Column, normalize_keyword
from loungeway.core.csv_import.issues import ImportIssueCode, InvalidCellError, IssueLog
from loungeway.core.csv_import.table import Row, Table
from loungeway.core.timezones import get_zone
from loungeway.flights.import_times import parse_estimated_time, parse_scheduled_time
from loungeway.flights.models import FlightState

MAX_ROW_COUNT = 5000

COLUMNS = (
    Column("flight", ("flight no", "flight number", "vuelo", "número de vuelo")),
    Column("date", ("flight date", "departure date", "fecha")),
    Column(
        "time",
        ("scheduled", "scheduled time", "sched", "std", "departure", "departure time", "hora"),
    ),
    Column("estimated", ("estimated time", "etd", "estimada", "hora estimada"), is_required=False),
    Column("gate", ("puerta",), is_required=False),
    Column("status", ("estado",), is_required=False),
    Column("from", ("from airport", "airport", "origin", "origen"), is_required=False),
    Column("to", ("to airport", "destination", "destino"), is_required=False),
)

_STATUS_KEYWORDS = {
    FlightState.SCHEDULED: ("ontime", "programado", "enhora"),
    FlightState.DELAYED: ("retrasado",),
    FlightState.BOARDING: ("embarcando", "embarque"),
    FlightState.DEPARTED: ("despegado",),
    FlightState.CANCELLED: ("canceled", "cancelado"),
}
# "JFK" or "NEW YORK (JFK)".
_AIRPORT_PATTERN = re.compile(r"([A-Z]{3})|[^()]+\(([A-Z]{3})\)")
_GATE_PATTERN = re.compile(r"[A-Z0-9][A-Z0-9 /-]{0,9}")


@dataclass(frozen=True)
class ScheduleRow:
    """None stands for a blank cell or an absent column."""

    flight_no: str
    date: date
    sched: datetime
    estimated: datetime | None
    gate: str | None
    status: FlightState | None
    to_airport: str | None


@dataclass(frozen=True)
class ParsedSchedule:
    row_count: int
    issue_log: IssueLog
    ignored_columns: list[str]
    rows: list[ScheduleRow]


def parse_schedule(
    content: str, date_order: DateOrder | None, airport: str, timezone: str
) -> ParsedSchedule:
    table = Table(content, COLUMNS, MAX_ROW_COUNT)
    date_order = date_order or infer_date_order(table.count_cells("date"))
    schedule_rows = []
    for row in table.read_rows():
        if row.read_optional("from", _parse_airport) not in (None, airport):
            row.add_issue(ImportIssueCode.OTHER_AIRPORT, "from")
        elif schedule_row := _read_schedule_row(row, date_order, get_zone(timezone)):
            table.check_unique(row, "flight", (schedule_row.flight_no, schedule_row.date))
            schedule_rows.append(schedule_row)
    return ParsedSchedule(table.row_count, table.issue_log, table.ignored_titles, schedule_rows)


def _read_schedule_row(
    row: Row, date_order: DateOrder | None, zone: ZoneInfo
) -> ScheduleRow | None:
    flight_no = row.read_required("flight", _parse_flight_no)
    day = row.read_required("date", partial(parse_date, date_order=date_order))
    if day is None:
        return None
    sched = row.read_required("time", partial(parse_scheduled_time, day=day, zone=zone))
    if flight_no is None or sched is None:
        return None
    parse_estimate = partial(parse_estimated_time, sched=sched, zone=zone)
    return ScheduleRow(
        flight_no=flight_no,
        date=day,
        sched=sched,
        estimated=row.read_optional("estimated", parse_estimate),
        gate=row.read_optional("gate", _parse_gate),
        status=row.read_optional("status", _parse_status),
        to_airport=row.read_optional("to", _parse_airport),
    )


def _parse_flight_no(text: str) -> str:
    flight_no = normalize_flight_number(text)
    if flight_no is None:
        raise InvalidCellError(ImportIssueCode.INVALID_FLIGHT_NO)
    return flight_no


def _parse_airport(text: str) -> str:
    match = _AIRPORT_PATTERN.fullmatch(text.upper())
    if match is None:
        raise InvalidCellError(ImportIssueCode.INVALID_AIRPORT)
    return match[1] or match[2]


def _parse_gate(text: str) -> str:
    if not _GATE_PATTERN.fullmatch(text.upper()):
        raise InvalidCellError(ImportIssueCode.INVALID_GATE)
    return text.upper()


def _parse_status(text: str) -> FlightState:
    keyword = normalize_keyword(text)
    for status, synonyms in _STATUS_KEYWORDS.items():
        if keyword in (status, *synonyms):
            return status
    raise InvalidCellError(ImportIssueCode.INVALID_STATUS)
