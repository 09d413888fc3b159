"""A statement's visit lines, in check-in order."""

import json
from collections.abc import Sequence
from dataclasses import dataclass, fields
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Text, cast, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.billing.amounts import ContractPrice, calculate_amount, count_billed_guests
from loungeway.billing.schemas import Statement, StatementLine, StatementLinePage
from loungeway.billing.totals import IS_BILLED
from loungeway.contracts.models import DocType
from loungeway.core.paging import Keyset, PageQuery
from loungeway.visits.models import GuestFeeType, Verdict, Visit

_LINE_ORDER = Keyset(Visit.check_in_at, Visit.id)


@dataclass(frozen=True, slots=True)
class VisitRow:
    """The `Visit` columns that a line is built from."""

    id: UUID
    check_in_at: datetime
    lounge_id: UUID
    contract_id: UUID
    customer_name: str
    doc_type: DocType
    doc_number: str
    flight_no: str | None
    verdict: Verdict
    late: bool
    guests_free: int
    guests_paid: int
    guest_fee_type: GuestFeeType | None
    visit_rate: Decimal
    guest_fee: Decimal


_ROW_ADAPTER = TypeAdapter(VisitRow)
_SELECT_ROWS = select(*(getattr(Visit, field.name) for field in fields(VisitRow))).where(IS_BILLED)


async def list_lines(
    session: AsyncSession, statement: Statement, query: PageQuery
) -> StatementLinePage:
    """`statement` must come from the same database snapshot, because it supplies the names."""
    selection = _SELECT_ROWS.where(Visit.billing_period_id == statement.period_id)
    result = await session.execute(_LINE_ORDER.select_page(selection, query))
    page, next_cursor = _LINE_ORDER.split_page([VisitRow(*row) for row in result], query)
    return StatementLinePage(items=build_lines(statement, page), next_cursor=next_cursor)


async def load_rows_json(session: AsyncSession, statement: Statement) -> str:
    """Return all rows as one string for `parse_lines`, which can run in another process.

    Decoding thousands of rows in the event loop would delay the admissions that share it.
    """
    rows = _SELECT_ROWS.where(Visit.billing_period_id == statement.period_id).subquery()
    rows_json = func.json_agg(
        aggregate_order_by(rows.table_valued(), rows.c.check_in_at, rows.c.id)
    )
    return await session.scalar(select(cast(rows_json, Text))) or "[]"


def parse_lines(statement: Statement, rows_json: str) -> list[StatementLine]:
    rows = json.loads(rows_json, parse_float=Decimal, object_hook=_ROW_ADAPTER.validate_python)
    return build_lines(statement, rows)


def build_lines(statement: Statement, rows: Sequence[VisitRow]) -> list[StatementLine]:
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
