import re
from collections import Counter
from datetime import date
from enum import StrEnum
from functools import lru_cache

from loungeway.core.csv_import.issues import ImportIssueCode, InvalidCellError
from loungeway.core.schemas import MAX_YEAR, MIN_YEAR

_MONTH_NAMES = (
    "january jan enero ene",
    "february feb febrero",
    "march mar marzo",
    "april apr abril abr",
    "may mayo",
    "june jun junio",
    "july jul julio",
    "august aug agosto ago",
    "september sep sept septiembre",
    "october oct octubre",
    "november nov noviembre",
    "december dec diciembre dic",
)
_MONTHS_BY_NAME = {
    name: month for month, names in enumerate(_MONTH_NAMES, start=1) for name in names.split()
}

_YEAR = r"(?P<year>\d{4}|\d{2})"
_DAY = r"(?P<day>\d{1,2})(?:st|nd|rd|th)?"
_MONTH_NAME = r"(?P<month>[a-z]{3,10})"
_GAP = r"(?: de |[-/., ]*)"
_UNAMBIGUOUS_PATTERNS = (
    re.compile(r"(?P<year>\d{4})[-/.](?P<month>\d{1,2})[-/.](?P<day>\d{1,2})"),
    re.compile(r"(?P<year>20\d{2})(?P<month>0\d|1[0-2])(?P<day>\d{2})"),
    re.compile(_DAY + _GAP + _MONTH_NAME + _GAP + _YEAR),
    re.compile(_MONTH_NAME + _GAP + _DAY + r"[-/, ]+" + _YEAR),
)
_YEAR_LAST_PATTERN = re.compile(r"(\d{1,2})[-/.](\d{1,2})[-/.]" + _YEAR)
# Spreadsheets append a time to date cells. One with a UTC offset could belong to another day,
# so it doesn't match.
_LOCAL_TIME_SUFFIX = re.compile(r"[t ]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?( ?[ap]m)?$")
_SERIAL_PATTERN = re.compile(r"\d{5}([.,]\d+)?")
# A single cell may be a typing error, which would swap the day and month of all the others.
_MIN_PROOF_COUNT = 2


class DateOrder(StrEnum):
    DAY_FIRST = "dayFirst"
    MONTH_FIRST = "monthFirst"


@lru_cache(maxsize=4096)
def parse_date(text: str, date_order: DateOrder | None) -> date:
    """Parse a date cell. Without `date_order`, `03/04/2027` is rejected as ambiguous."""
    text = _remove_time(text)
    readings = _list_readings(text, date_order)
    if len(readings) > 1:
        raise InvalidCellError(ImportIssueCode.AMBIGUOUS_DATE)
    if readings:
        return readings.pop()
    if _SERIAL_PATTERN.fullmatch(text):
        # A serial number counts from 1900 or from 1904, depending on the workbook.
        raise InvalidCellError(ImportIssueCode.SERIAL_DATE)
    raise InvalidCellError(ImportIssueCode.INVALID_DATE)


def infer_date_order(cell_counts: Counter[str]) -> DateOrder | None:
    """Return the order that cells such as `25/03/2027` prove, unless another contradicts it."""
    proof_counts: Counter[DateOrder] = Counter()
    for text, cell_count in cell_counts.items():
        date_text = _remove_time(text)
        possible_orders = [order for order in DateOrder if _list_readings(date_text, order)]
        if len(possible_orders) == 1 and len(_list_readings(date_text, None)) == 1:
            proof_counts[possible_orders[0]] += cell_count
    if len(proof_counts) != 1:
        return None
    [(order, proof_count)] = proof_counts.items()
    return order if proof_count >= _MIN_PROOF_COUNT else None


def _remove_time(text: str) -> str:
    return _LOCAL_TIME_SUFFIX.sub("", text.lower())


def _list_readings(text: str, date_order: DateOrder | None) -> set[date]:
    """Return every calendar date that `text` can stand for."""
    candidates: list[tuple[str, str, str]] = []
    for pattern in _UNAMBIGUOUS_PATTERNS:
        if match := pattern.fullmatch(text):
            candidates.append((match["year"], match["month"], match["day"]))
    if match := _YEAR_LAST_PATTERN.fullmatch(text):
        first, second, last = match.groups()
        if date_order != DateOrder.MONTH_FIRST:
            candidates.append((last, second, first))
        if date_order != DateOrder.DAY_FIRST:
            candidates.append((last, first, second))
        if date_order is None and len(last) == 2:
            candidates.append((first, second, last))
    return {reading for parts in candidates if (reading := _build_date(*parts))}


def _build_date(year: str, month: str, day: str) -> date | None:
    full_year = 2000 + int(year) if len(year) == 2 else int(year)
    if not MIN_YEAR <= full_year <= MAX_YEAR:
        return None
    try:
        return date(full_year, _MONTHS_BY_NAME.get(month) or int(month), int(day))
    except ValueError:
        return None
