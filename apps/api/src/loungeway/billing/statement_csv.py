"""The statement as CSV: one row per visit or adjustment, so `Amount` sums to the total."""

from collections.abc import Sequence

from loungeway.billing.schemas import Statement, StatementAdjustment, StatementLine
from loungeway.core.csv_export import CsvCell, encode_csv
from loungeway.core.timezones import get_zone

_HEADER = (
    "Statement",
    "Partner",
    "Month",
    "Type",
    "Visit ID",
    "Date",
    "Time",
    "Time zone",
    "Lounge",
    "Contract",
    "Customer",
    "Document type",
    "Document number",
    "Flight",
    "Verdict",
    "Late",
    "Free guests",
    "Billed guests",
    "Guests paid at desk",
    "Visit rate",
    "Guest fees",
    "Amount",
    "Currency",
    "Original statement",
    "Reason",
)


def render_statement_csv(statement: Statement, lines: Sequence[StatementLine]) -> bytes:
    common_cells: dict[str, CsvCell] = {
        "Statement": statement.statement_number or "Draft",
        "Partner": statement.partner_name,
        "Month": statement.month,
        "Currency": statement.currency,
    }
    records = [*map(_describe_line, lines), *map(_describe_adjustment, statement.adjustments)]
    rows = (common_cells | record for record in records)
    return encode_csv(_HEADER, ([row.get(column) for column in _HEADER] for row in rows))


def _describe_line(line: StatementLine) -> dict[str, CsvCell]:
    local_time = line.check_in_at.astimezone(get_zone(line.timezone))
    return {
        "Type": "visit",
        "Visit ID": str(line.visit_id),
        "Date": local_time.date().isoformat(),
        "Time": f"{local_time:%H:%M}",
        "Time zone": line.timezone,
        "Lounge": line.lounge_name,
        "Contract": line.contract_name,
        "Customer": line.customer_name,
        "Document type": line.doc_type,
        "Document number": line.doc_number,
        "Flight": line.flight_no,
        "Verdict": line.verdict,
        "Late": "yes" if line.is_late else "no",
        "Free guests": line.guests_free,
        "Billed guests": line.guests_billed,
        "Guests paid at desk": line.guests_paid_at_desk,
        "Visit rate": line.visit_rate,
        "Guest fees": line.guest_amount,
        "Amount": line.amount,
    }


def _describe_adjustment(adjustment: StatementAdjustment) -> dict[str, CsvCell]:
    return {
        "Type": "credit" if adjustment.amount < 0 else "debit",
        "Visit ID": str(adjustment.visit_id),
        "Date": adjustment.visit_day.isoformat(),
        "Customer": adjustment.customer_name,
        "Amount": adjustment.amount,
        "Original statement": adjustment.original_statement_number,
        "Reason": adjustment.reason,
    }
