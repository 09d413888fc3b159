from typing import Annotated
from uuid import UUID

from anyascii import anyascii
from fastapi import APIRouter, Query

from loungeway.admission.local_time import get_local_date
from loungeway.search.schemas import (
    SearchAgent,
    SearchPage,
    SearchQuery,
    SearchResult,
    VisitBilling,
    VisitDetail,
)
from loungeway.search.terms import Term, parse_terms
from loungeway.visits.schemas import Visit
from loungeway_dev.fake.dependencies import Agent, State
from loungeway_dev.fake.lists import split_page
from loungeway_dev.fake.routers.audit import describe_rows
from loungeway_dev.fake.routers.visits import get_visit
from loungeway_dev.fake.state import FakeState
from loungeway_dev.fake.statements import get_visit_month, price_month

router = APIRouter()


@router.get("/search")
async def search_visits(
    query: Annotated[SearchQuery, Query()], actor: Agent, state: State
) -> SearchPage:
    lounges = (
        [actor.require_desk_access(query.lounge_id)] if query.lounge_id else actor.desk_lounges
    )
    lounge_ids = {lounge.id for lounge in lounges}
    terms = parse_terms(anyascii(query.query).lower().split())
    visits = [
        visit
        for visit in state.visits.values()
        if visit.lounge_id in lounge_ids
        and _matches_filters(state, visit, query)
        and all(_matches_term(state, visit, term) for term in terms)
    ]
    visits.sort(key=lambda visit: visit.check_in_at, reverse=True)
    page, next_cursor = split_page(visits, query)
    items = [_build_result(state, visit) for visit in page]
    return SearchPage(items=items, next_cursor=next_cursor)


@router.get("/search/agents")
async def list_search_agents(_: Agent, state: State) -> list[SearchAgent]:
    return [SearchAgent.model_validate(user) for user in state.users.values()]


@router.get("/visits/{visit_id}/detail")
async def get_visit_detail(visit_id: UUID, actor: Agent, state: State) -> VisitDetail:
    visit = await get_visit(visit_id, actor, state)
    return VisitDetail(
        **dict(_build_result(state, visit)),
        visit=visit,
        contract_name=state.contracts[visit.contract_id].name if visit.contract_id else None,
        agent_name=state.users[visit.agent_id].name,
        approver_name=state.users[visit.approver_id].name if visit.approver_id else None,
        billing=_find_billing(state, visit),
        audit_trail=describe_rows(
            state, (row for row in state.audit_rows if row.entity_id == visit.id)
        ),
    )


def _matches_filters(state: FakeState, visit: Visit, query: SearchQuery) -> bool:
    day = get_local_date(visit.check_in_at, state.lounges[visit.lounge_id].timezone)
    return (
        (query.from_day or day) <= day <= (query.to_day or day)
        and query.verdict in (None, visit.verdict)
        and query.agent_id in (None, visit.agent_id)
    )


def _matches_term(state: FakeState, visit: Visit, term: Term) -> bool:
    partner_name = state.partners[visit.partner_id].name if visit.partner_id else ""
    flight_no = (visit.flight_no or "").lower()
    text = anyascii(f"{visit.customer_name} {visit.doc_number} {flight_no} {partner_name}").lower()
    return term.flight_no == flight_no or all(word in text for word in term.words)


def _build_result(state: FakeState, visit: Visit) -> SearchResult:
    lounge = state.lounges[visit.lounge_id]
    return SearchResult(
        **dict(visit),
        guest_count=visit.guests_free + visit.guests_paid,
        is_void=visit.voided_at is not None,
        lounge_name=lounge.name,
        timezone=lounge.timezone,
        partner=state.partners[visit.partner_id] if visit.partner_id else None,
    )


def _find_billing(state: FakeState, visit: Visit) -> VisitBilling | None:
    if visit.partner_id is None:
        return None
    month = price_month(state, state.partners[visit.partner_id], get_visit_month(state, visit))
    for statement in month.summary.statements:
        for line in month.lines_by_currency[statement.currency]:
            if line.visit_id == visit.id:
                values = dict(statement) | {"amount": line.amount}
                return VisitBilling(**values, state=month.summary.state, late=False)
    return None
