"""A statement's visit lines, in check-in order."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.billing.amounts import ContractPrice, calculate_amount, count_billed_guests
from loungeway.billing.schemas import Statement, StatementLine, StatementLinePage
from loungeway.billing.totals import IS_BILLED
from loungeway.core.paging import Keyset, PageQuery
from loungeway.visits.models import Visit

_LINE_ORDER = Keyset(Visit.check_in_at, Visit.id)

_SELECT_LINES = select(
    Visit.id,
    Visit.check_in_at,
    Visit.lounge_id,
    Visit.contract_id,
    Visit.customer_name,
    Visit.doc_type,
    Visit.doc_number,
    Visit.flight_no,
    Visit.verdict,
    Visit.late,
    Visit.guests_free,
    Visit.guests_paid,
    Visit.guest_fee_type,
    Visit.visit_rate,
    Visit.guest_fee,
).where(IS_BILLED)


async def list_lines(
    session: AsyncSession, statement: Statement, query: PageQuery
) -> StatementLinePage:
    """`statement` must come from the same database snapshot, because it supplies the names."""
    selection = _SELECT_LINES.where(Visit.billing_period_id == statement.period_id)
    rows = (await session.execute(_LINE_ORDER.select_page(selection, query))).all()
    page, next_cursor = _LINE_ORDER.split_page(rows, query)
    return StatementLinePage(items=_build_lines(statement, page), next_cursor=next_cursor)


def _build_lines(
    statement: Statement, rows: Sequence[Row[*tuple[Any, ...]]]
) -> list[StatementLine]:
    subtotals = {(row.lounge_id, row.contract_id): row for row in statement.subtotals}
    lines = []
    for row in rows:
        subtotal = subtotals[row.lounge_id, row.contract_id]
        price = ContractPrice(row.visit_rate, row.guest_fee, statement.currency)
        guests_billed = count_billed_guests(row.guests_paid, row.guest_fee_type)
        visit_rate = calculate_amount(price, 1, 0)
        amount = calculate_amount(price, 1, guests_billed)
        lines.append(
            StatementLine(
                visit_id=row.id,
                check_in_at=row.check_in_at,
                timezone=subtotal.timezone,
                lounge_name=subtotal.lounge_name,
                contract_name=subtotal.contract_name,
                customer_name=row.customer_name,
                doc_type=row.doc_type,
                doc_number=row.doc_number,
                flight_no=row.flight_no,
                verdict=row.verdict,
                is_late=row.late,
                guests_free=row.guests_free,
                guests_billed=guests_billed,
                guests_paid_at_desk=row.guests_paid - guests_billed,
                visit_rate=visit_rate,
                guest_amount=amount - visit_rate,
                amount=amount,
            )
        )
    return lines
