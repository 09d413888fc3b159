from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from loungeway.audit.models import AuditAction, AuditEntity
from loungeway.billing import errors, schemas
from loungeway.billing.amounts import sum_amounts
from loungeway.billing.models import PeriodState
from loungeway.billing.pdf.statement import render_statement_pdf
from loungeway.billing.router import PdfResponse
from loungeway.billing.schemas import CurrencyCode, Month, PartnerMonth, Statement
from loungeway.core.errors import NotFoundError
from loungeway.core.paging import PageQuery
from loungeway_dev.fake.dependencies import Admin, State
from loungeway_dev.fake.lists import get_record, split_page
from loungeway_dev.fake.state import AuditRow, FakeState, PricedMonth
from loungeway_dev.fake.statements import price_month

router = APIRouter(prefix="/billing")


async def price_path_month(partner_id: UUID, month: Month, _: Admin, state: State) -> PricedMonth:
    return price_month(state, get_record(state.partners, partner_id), month)


PathMonth = Annotated[PricedMonth, Depends(price_path_month)]


async def get_path_statement(priced_month: PathMonth, currency: CurrencyCode) -> Statement:
    for statement in priced_month.summary.statements:
        if statement.currency == currency:
            return statement
    raise NotFoundError(f"Month {priced_month.summary.month} has no statement in {currency}")


PathStatement = Annotated[Statement, Depends(get_path_statement)]


@router.get("")
async def get_billing_overview(month: Month, _: Admin, state: State) -> schemas.BillingOverview:
    summaries = [price_month(state, partner, month).summary for partner in state.partners.values()]
    return schemas.BillingOverview(
        month=month,
        totals=_sum_statements([item for summary in summaries for item in summary.statements]),
        items=[
            schemas.BillingOverviewItem(
                **dict(summary),
                flagged_count=sum(lounge.flagged_count for lounge in summary.flagged_lounges),
                totals=_sum_statements(summary.statements),
            )
            for summary in summaries
            if summary.statements
        ],
        earlier_open_month=None,
    )


@router.get("/{partner_id}/{month}")
async def get_partner_month(priced_month: PathMonth) -> PartnerMonth:
    return priced_month.summary


@router.post("/{partner_id}/{month}/close")
async def close_billing_month(
    priced_month: PathMonth, body: schemas.MonthClosing, actor: Admin, state: State
) -> PartnerMonth:
    summary, now = priced_month.summary, state.clock()
    _require_closable(summary, body)
    summary.state, summary.closed_at = PeriodState.CLOSED, now
    summary.closed_by_name = state.users[actor.user_id].name
    for statement in summary.statements:
        statement.closed_at = now
        statement.statement_number = f"{summary.partner.code}-{summary.month}-{statement.currency}"
        _audit_statement(state, statement, AuditAction.UPDATE, actor.user_id)
    state.closed_months[summary.partner.id, summary.month] = priced_month
    return summary


@router.get("/{partner_id}/{month}/{currency}/lines")
async def list_statement_lines(
    priced_month: PathMonth, statement: PathStatement, query: Annotated[PageQuery, Query()]
) -> schemas.StatementLinePage:
    items, next_cursor = split_page(priced_month.lines_by_currency[statement.currency], query)
    return schemas.StatementLinePage(items=items, next_cursor=next_cursor)


@router.get("/{partner_id}/{month}/{currency}/statement.pdf", response_class=PdfResponse)
async def export_statement_pdf(
    priced_month: PathMonth, statement: PathStatement, actor: Admin, state: State
) -> Response:
    _audit_statement(state, statement, AuditAction.EXPORT, actor.user_id)
    lines = priced_month.lines_by_currency[statement.currency]
    return PdfResponse(render_statement_pdf(statement, lines))


def _require_closable(summary: PartnerMonth, closing: schemas.MonthClosing) -> None:
    amounts = {statement.currency: statement.amount for statement in summary.statements}
    if summary.state == PeriodState.CLOSED:
        raise errors.MonthAlreadyClosedError(f"Month {summary.month} is already closed")
    if not summary.has_ended:
        raise errors.MonthNotEndedError(f"Month {summary.month} has not ended")
    if summary.flagged_lounges:
        raise errors.VisitsFlaggedError(f"Month {summary.month} has flagged visits")
    if amounts != {total.currency: total.amount for total in closing.totals}:
        raise errors.TotalsChangedError("totals differs from the amounts of the month")


def _audit_statement(
    state: FakeState, statement: Statement, action: AuditAction, user_id: UUID
) -> None:
    entity, after = AuditEntity.BILLING_PERIOD, statement.summarize_for_audit()
    row = AuditRow(entity, statement.period_id, action, user_id, state.clock(), {}, after)
    state.audit_rows.append(row)


def _sum_statements(statements: list[Statement]) -> list[schemas.BillingTotal]:
    return [
        schemas.BillingTotal(
            currency=currency,
            amount=sum_amounts((s.amount for s in statements if s.currency == currency), currency),
            visit_count=sum(s.visit_count for s in statements if s.currency == currency),
        )
        for currency in sorted({statement.currency for statement in statements})
    ]
