from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from loungeway.auth.dependencies import Admin
from loungeway.billing import adjustments, closing, lines, overview, partner_months
from loungeway.billing.exports import export_statement
from loungeway.billing.router_parameters import AdminSnapshot, CurrentOperator, PathStatement
from loungeway.billing.schemas import (
    AdjustmentInput,
    BillingOverview,
    Month,
    MonthClosing,
    PartnerMonth,
    StatementLinePage,
    VisitCharge,
)
from loungeway.core.context import Context, Now, Session
from loungeway.core.csv_export import CsvResponse, create_csv_response
from loungeway.core.paging import PageQuery

router = APIRouter(tags=["billing"])


class PdfResponse(Response):
    media_type = "application/pdf"


@router.get("/billing")
async def get_billing_overview(month: Month, session: AdminSnapshot) -> BillingOverview:
    return await overview.get_overview(session, month)


@router.get("/billing/{partner_id}/{month}")
async def get_partner_month(
    partner_id: UUID, month: Month, session: AdminSnapshot, operator: CurrentOperator, now: Now
) -> PartnerMonth:
    return await partner_months.get_partner_month(session, partner_id, month, operator, now)


@router.post("/billing/{partner_id}/{month}/close")
async def close_billing_month(
    partner_id: UUID,
    month: Month,
    body: MonthClosing,
    actor: Admin,
    session: Session,
    operator: CurrentOperator,
    now: Now,
) -> PartnerMonth:
    """409: monthAlreadyClosed, monthNotEnded, visitsFlagged, nothingToBill or totalsChanged."""
    return await closing.close_month(
        session,
        partner_id,
        month,
        confirmed_totals=body.totals,
        operator=operator,
        user_id=actor.user_id,
        now=now,
    )


@router.get("/billing/{partner_id}/{month}/{currency}/lines")
async def list_statement_lines(
    statement: PathStatement, query: Annotated[PageQuery, Query()], session: AdminSnapshot
) -> StatementLinePage:
    return await lines.list_lines(session, statement, query)


@router.get("/billing/{partner_id}/{month}/{currency}/statement.pdf", response_class=PdfResponse)
async def export_statement_pdf(
    statement: PathStatement, actor: Admin, session: AdminSnapshot, context: Context
) -> Response:
    file = await export_statement(session, context, statement, "pdf", user_id=actor.user_id)
    headers = {"Content-Disposition": f'attachment; filename="{file.name}"'}
    return PdfResponse(file.content, headers=headers)


@router.get("/billing/{partner_id}/{month}/{currency}/statement.csv", response_class=CsvResponse)
async def export_statement_csv(
    statement: PathStatement, actor: Admin, session: AdminSnapshot, context: Context
) -> Response:
    file = await export_statement(session, context, statement, "csv", user_id=actor.user_id)
    return create_csv_response(file.content, file.name)


@router.get("/visits/{visit_id}/charge")
async def get_visit_charge(visit_id: UUID, session: AdminSnapshot) -> VisitCharge:
    """409 visitNotOnClosedStatement: a visit in an open month is corrected or voided instead."""
    return await adjustments.get_visit_charge(session, visit_id)


@router.post("/visits/{visit_id}/adjustments")
async def create_billing_adjustment(
    visit_id: UUID, body: AdjustmentInput, actor: Admin, session: Session, now: Now
) -> VisitCharge:
    return await adjustments.create_adjustment(
        session, visit_id, body, user_id=actor.user_id, now=now
    )
