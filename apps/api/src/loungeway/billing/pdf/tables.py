"""The statement's tables."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal

from loungeway.billing.amounts import sum_amounts
from loungeway.billing.pdf.page_writer import Column, PageWriter, Row
from loungeway.billing.schemas import Statement, StatementLine, StatementSubtotal
from loungeway.core.timezones import get_zone
from loungeway.visits.models import Verdict


def format_amount(amount: Decimal) -> str:
    return f"{amount:,f}"


def format_day(day: date) -> str:
    return f"{day.day} {day:%b %Y}"


def add_summary(writer: PageWriter, statement: Statement) -> None:
    charges = [
        ("Lounge visits", statement.visit_count, statement.visit_amount),
        ("Guests billed to you", statement.guests_billed, statement.guest_amount),
        ("Guests within the allowance", statement.guests_free, None),
        ("Guests who paid at the desk", statement.guests_paid_at_desk, None),
        ("Credits and debits", len(statement.adjustments), statement.adjustment_amount),
    ]
    rows = [
        Row([label, f"{count:,}", "No charge" if amount is None else format_amount(amount)])
        for label, count, amount in charges
        if count > 0
    ]
    columns = [
        Column("Item", 68),
        Column("Quantity", 14, True),
        _create_amount_column(statement, 18),
    ]
    writer.add_heading("Summary")
    writer.add_table(columns, [*rows, _create_total_row(columns, "Total", statement.amount)])


def add_subtotals(writer: PageWriter, statement: Statement) -> None:
    columns = [
        Column("Lounge", 23),
        Column("Contract", 23),
        Column("Visits", 8, True),
        Column("Rate", 11, True),
        Column("Billed guests", 8, True),
        Column("Guest fee", 11, True),
        _create_amount_column(statement, 16),
    ]
    total = statement.visit_amount + statement.guest_amount
    rows = map(_create_subtotal_row, statement.subtotals)
    writer.add_heading("By lounge and contract")
    writer.add_table(columns, [*rows, _create_total_row(columns, "Subtotal", total)])


def add_adjustments(writer: PageWriter, statement: Statement) -> None:
    columns = [
        Column("Type", 10),
        Column("Customer", 32),
        Column("Visit date", 18),
        Column("Original statement", 22),
        _create_amount_column(statement, 18),
    ]
    rows = [
        Row(
            [
                "Credit" if adjustment.amount < 0 else "Debit",
                adjustment.customer_name,
                format_day(adjustment.visit_day),
                adjustment.original_statement_number,
                format_amount(adjustment.amount),
            ],
            note=adjustment.reason,
        )
        for adjustment in statement.adjustments
    ]
    total_row = _create_total_row(columns, "Subtotal", statement.adjustment_amount)
    writer.add_heading("Credits and debits")
    writer.add_table(columns, [*rows, total_row])


def add_lines(writer: PageWriter, statement: Statement, lines: Sequence[StatementLine]) -> None:
    columns = [
        Column("Local time", 11.5),
        Column("Customer", 21),
        Column("Lounge", 15),
        Column("Document", 15.5),
        Column("Flight", 8),
        Column("Rate", 9, True),
        Column("Guest fees", 9, True),
        _create_amount_column(statement, 11),
    ]
    total = sum_amounts((line.amount for line in lines), statement.currency)
    rows = map(_create_line_row, lines)
    writer.add_heading("Visits")
    writer.add_table(columns, [*rows, _create_total_row(columns, "Subtotal", total)])


def _create_amount_column(statement: Statement, width_percent: float) -> Column:
    return Column(f"Amount ({statement.currency})", width_percent, True)


def _create_total_row(columns: Sequence[Column], label: str, amount: Decimal) -> Row:
    return Row([label, *[""] * (len(columns) - 2), format_amount(amount)], is_total=True)


def _create_subtotal_row(subtotal: StatementSubtotal) -> Row:
    return Row(
        [
            f"{subtotal.lounge_name} ({subtotal.airport_iata})",
            subtotal.contract_name,
            f"{subtotal.visit_count:,}",
            format_amount(subtotal.visit_rate),
            f"{subtotal.guests_billed:,}",
            format_amount(subtotal.guest_fee),
            format_amount(subtotal.amount),
        ]
    )


def _create_line_row(line: StatementLine) -> Row:
    local_time = line.check_in_at.astimezone(get_zone(line.timezone))
    notes = [
        (line.is_late, f"Late: {local_time:%B %Y} was already closed"),
        (line.verdict == Verdict.OVERRIDDEN, "Admitted by a supervisor"),
        (line.guests_free, f"Free guests: {line.guests_free}"),
        (line.guests_billed, f"Billed guests: {line.guests_billed}"),
        (line.guests_paid_at_desk, f"Guests paid at the desk: {line.guests_paid_at_desk}"),
    ]
    return Row(
        [
            f"{local_time:%d %b %H:%M}",
            line.customer_name,
            line.lounge_name,
            line.doc_number,
            line.flight_no or "",
            format_amount(line.visit_rate),
            format_amount(line.guest_amount) if line.guests_billed else "",
            format_amount(line.amount),
        ],
        note=" · ".join(text for is_shown, text in notes if is_shown),
    )
