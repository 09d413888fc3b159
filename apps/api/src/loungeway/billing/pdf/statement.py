"""The statement as a PDF. Rendering is CPU-bound: call it in the process pool."""

from collections.abc import Sequence

from loungeway.billing.months import get_first_day, get_last_day
from loungeway.billing.pdf import tables
from loungeway.billing.pdf.page_writer import (
    ACCENT_COLOR,
    CONTENT_WIDTH,
    MARGIN,
    MUTED_COLOR,
    WARNING_COLOR,
    PageWriter,
    TextBox,
    TextStyle,
    create_text_box,
)
from loungeway.billing.pdf.text import BOLD_FONT
from loungeway.billing.schemas import Statement, StatementLine

_TITLE = TextStyle(18, BOLD_FONT)
_NAME = TextStyle(12, BOLD_FONT)
_BODY = TextStyle(8.5)
_LABEL = TextStyle(7.5, color=MUTED_COLOR)
_TOTAL = TextStyle(14, BOLD_FONT, ACCENT_COLOR)
_DRAFT = TextStyle(10, BOLD_FONT, WARNING_COLOR)


def render_statement_pdf(statement: Statement, lines: Sequence[StatementLine]) -> bytes:
    number = statement.statement_number
    reference = f"Statement {number}" if number else "Draft statement"
    title = f"{reference} · {statement.partner_name} · {get_first_day(statement.month):%B %Y}"
    writer = PageWriter(title=title, author=statement.operator.name, footer=title)
    _add_letterhead(writer, statement)
    _add_recipient(writer, statement)
    tables.add_summary(writer, statement)
    if statement.subtotals:
        tables.add_subtotals(writer, statement)
    if statement.adjustments:
        tables.add_adjustments(writer, statement)
    if lines:
        tables.add_lines(writer, statement, lines)
    return writer.finish_document()


def _add_letterhead(writer: PageWriter, statement: Statement) -> None:
    operator = [(statement.operator.name, _NAME)]
    operator += [(line, _LABEL) for line in statement.operator.address.splitlines()]
    if statement.statement_number and statement.closed_at:
        issued_on = tables.format_day(statement.closed_at.date())
        status = [(statement.statement_number, _BODY), (f"Issued {issued_on}", _LABEL)]
    else:
        status = [("Draft", _DRAFT), ("The month is open; amounts may change.", _LABEL)]
    writer.add_stacks(
        _create_stack(operator, 0, 0.55),
        _create_stack([("Statement", _TITLE), *status], 0.6, 1),
    )
    writer.add_space(14)
    writer.add_divider(ACCENT_COLOR, 1.2)
    writer.add_space(16)


def _add_recipient(writer: PageWriter, statement: Statement) -> None:
    first_day, last_day = get_first_day(statement.month), get_last_day(statement.month)
    partner = [
        ("Billed to", _LABEL),
        (statement.partner_name, _NAME),
        (f"Partner code {statement.partner_code}", _LABEL),
    ]
    period = [
        ("Period", _LABEL),
        (f"{first_day:%B %Y}", _NAME),
        (f"1–{tables.format_day(last_day)}, lounge local time", _LABEL),
    ]
    total = [
        ("Total", _LABEL),
        (f"{statement.currency} {tables.format_amount(statement.amount)}", _TOTAL),
    ]
    writer.add_stacks(
        _create_stack(partner, 0, 0.34),
        _create_stack(period, 0.37, 0.66),
        _create_stack(total, 0.66, 1),
    )


def _create_stack(
    texts: Sequence[tuple[str, TextStyle]], start: float, end: float
) -> list[TextBox]:
    """`start` and `end` are fractions of the content width; the last stack is right-aligned."""
    left, width = MARGIN + CONTENT_WIDTH * start, CONTENT_WIDTH * (end - start)
    return [
        create_text_box(text, style, left, width, is_right_aligned=end == 1)
        for text, style in texts
    ]
