"""A partner's month, priced at the contracts' current rates until it is closed."""

from collections import Counter, defaultdict
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from loungeway.billing import closing, schemas
from loungeway.billing.amounts import ContractPrice, count_billed_guests
from loungeway.billing.errors import PeriodClosedError
from loungeway.billing.lines import VisitRow, build_lines
from loungeway.billing.models import BillingPeriod, PeriodState
from loungeway.billing.months import get_local_month, has_month_ended
from loungeway.billing.overview import sum_by_currency
from loungeway.billing.pdf.statement import render_statement_pdf
from loungeway.billing.router import PdfResponse
from loungeway.billing.schemas import CurrencyCode, Month, PartnerMonth, Statement
from loungeway.billing.statement_builder import build_statement
from loungeway.billing.totals import VisitGroup
from loungeway.core.errors import NotFoundError
from loungeway.core.paging import PageQuery
from loungeway.visits.models import Verdict
from loungeway.visits.schemas import Visit
from loungeway_dev.demo.catalog import OPERATOR_ADDRESS, OPERATOR_NAME, derive_id
from loungeway_dev.fake.access import Admin, CurrentStore
from loungeway_dev.fake.records import convert_record, get_record, split_page
from loungeway_dev.fake.store import PricedMonth, Store

router = APIRouter(prefix="/billing")


def get_visit_month(store: Store, visit: Visit) -> str:
    return get_local_month(visit.check_in_at, store.lounges[visit.lounge_id].timezone)


def require_open_month(store: Store, visit: Visit) -> None:
    if (visit.partner_id, get_visit_month(store, visit)) in store.closed_months:
        raise PeriodClosedError(f"Visit {visit.id} is in a closed billing period")


def list_admissions(store: Store, partner_id: UUID, month: str) -> list[Visit]:
    return [
        visit
        for visit in store.visits.values()
        if visit.partner_id == partner_id
        and visit.verdict != Verdict.REFUSED
        and not visit.voided_at
        and get_visit_month(store, visit) == month
    ]


def price_month(store: Store, partner_id: UUID, month: str) -> PricedMonth:
    if closed_month := store.closed_months.get((partner_id, month)):
        return closed_month
    partner = schemas.BillingPartner.model_validate(get_record(store.partners, partner_id))
    visits = list_admissions(store, partner_id, month)
    rows_by_currency = defaultdict(list)
    for visit in visits:
        if visit.contract_id and not visit.flagged:
            contract = store.contracts[visit.contract_id]
            rates = {"visit_rate": contract.visit_rate, "guest_fee": contract.guest_fee}
            row = convert_record(visit, VisitRow, late=False, **rates)
            rows_by_currency[contract.currency].append(row)
    statements = [
        build_statement(
            BillingPeriod(id=derive_id(f"{partner_id}/{month}/{code}"), month=month, currency=code),
            operator=schemas.Operator(name=OPERATOR_NAME, address=OPERATOR_ADDRESS),
            partner=partner,
            groups=_group_rows(store, rows),
            adjustments=[],
            lounges=store.lounges,
            contract_names={contract.id: contract.name for contract in store.contracts.values()},
        )
        for code, rows in sorted(rows_by_currency.items())
    ]
    timezones = {store.lounges[visit.lounge_id].timezone for visit in visits} or {"UTC"}
    summary = PartnerMonth(
        partner=partner,
        month=month,
        state=PeriodState.OPEN,
        has_ended=all(has_month_ended(month, timezone, store.clock()) for timezone in timezones),
        closed_at=None,
        closed_by_name=None,
        flagged_lounges=[
            schemas.FlaggedLounge(
                lounge_id=key, lounge_name=store.lounges[key].name, flagged_count=count
            )
            for key, count in Counter(visit.lounge_id for visit in visits if visit.flagged).items()
        ],
        statements=statements,
    )
    lines = {
        item.currency: build_lines(item, rows_by_currency[item.currency]) for item in statements
    }
    return PricedMonth(summary, lines)


async def get_path_month(
    partner_id: UUID, month: Month, _: Admin, store: CurrentStore
) -> PricedMonth:
    return price_month(store, partner_id, month)


PathMonth = Annotated[PricedMonth, Depends(get_path_month)]


async def get_path_statement(priced_month: PathMonth, currency: CurrencyCode) -> Statement:
    for statement in priced_month.summary.statements:
        if statement.currency == currency:
            return statement
    raise NotFoundError(f"Month {priced_month.summary.month} has no statement in {currency}")


PathStatement = Annotated[Statement, Depends(get_path_statement)]


@router.get("")
async def get_billing_overview(
    month: Month, _: Admin, store: CurrentStore
) -> schemas.BillingOverview:
    summaries = [price_month(store, key, month).summary for key in store.partners]
    items = [
        schemas.BillingOverviewItem(
            **dict(summary),
            flagged_count=sum(lounge.flagged_count for lounge in summary.flagged_lounges),
            totals=[schemas.BillingTotal.model_validate(item) for item in summary.statements],
        )
        for summary in summaries
    ]
    totals = sum_by_currency([total for item in items for total in item.totals])
    return schemas.BillingOverview(month=month, totals=totals, items=items, earlier_open_month=None)


@router.get("/{partner_id}/{month}")
async def get_partner_month(priced_month: PathMonth) -> PartnerMonth:
    return priced_month.summary


@router.post("/{partner_id}/{month}/close")
async def close_billing_month(
    priced_month: PathMonth, body: schemas.MonthClosing, actor: Admin, store: CurrentStore
) -> PartnerMonth:
    summary = priced_month.summary
    closing.check_closable(summary)
    closing.check_totals(summary.statements, body.totals)
    summary.state, summary.closed_at = PeriodState.CLOSED, store.clock()
    summary.closed_by_name = store.users[actor.user_id].name
    closed_count = sum(len(item.summary.statements) for item in store.closed_months.values())
    for number, statement in enumerate(summary.statements, start=closed_count + 1):
        statement.closed_at = summary.closed_at
        statement.statement_number = closing.format_statement_number(summary.month, number)
    store.closed_months[summary.partner.id, summary.month] = priced_month
    return summary


@router.get("/{partner_id}/{month}/{currency}/lines")
async def list_statement_lines(
    priced_month: PathMonth, statement: PathStatement, query: Annotated[PageQuery, Query()]
) -> schemas.StatementLinePage:
    items, next_cursor = split_page(priced_month.lines_by_currency[statement.currency], query)
    return schemas.StatementLinePage(items=items, next_cursor=next_cursor)


@router.get("/{partner_id}/{month}/{currency}/statement.pdf", response_class=PdfResponse)
async def export_statement_pdf(priced_month: PathMonth, statement: PathStatement) -> Response:
    lines = priced_month.lines_by_currency[statement.currency]
    return PdfResponse(render_statement_pdf(statement, lines))


def _group_rows(store: Store, rows: list[VisitRow]) -> list[VisitGroup]:
    """The sums that the real server leaves to SQL."""
    sums: defaultdict[tuple[UUID, UUID], Counter[str]] = defaultdict(Counter)
    for row in rows:
        guests_billed = count_billed_guests(row.guests_paid, row.guest_fee_type)
        sums[row.lounge_id, row.contract_id].update(
            visit_count=1,
            guests_free=row.guests_free,
            guests_billed=guests_billed,
            guests_paid_at_desk=row.guests_paid - guests_billed,
        )
    return [
        VisitGroup(
            lounge_id,
            contract_id,
            convert_record(store.contracts[contract_id], ContractPrice),
            **counts,
        )
        for (lounge_id, contract_id), counts in sums.items()
    ]
