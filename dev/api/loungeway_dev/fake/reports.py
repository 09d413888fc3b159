"""Search, the audit log and traffic, as filters over the stored lists."""

from collections import Counter
from typing import Annotated
from uuid import UUID

from anyascii import anyascii
from fastapi import APIRouter, Query

from loungeway.admission.local_time import get_local_date
from loungeway.audit.changes import list_changes
from loungeway.audit.schemas import AuditEntry, AuditPage, AuditQuery
from loungeway.search.schemas import (
    SearchAgent,
    SearchPage,
    SearchQuery,
    SearchResult,
    VisitBilling,
    VisitDetail,
)
from loungeway.traffic.hours import Interval, Stay, calculate_peak_occupancies, split_into_hours
from loungeway.traffic.schemas import PartnerTraffic, TrafficHour, TrafficQuery, TrafficReport
from loungeway.traffic.service import WEEK, get_day_interval
from loungeway.visits.models import Verdict
from loungeway.visits.schemas import Visit
from loungeway_dev.fake.access import Admin, Agent, CurrentStore, Supervisor
from loungeway_dev.fake.billing import get_visit_month, price_month
from loungeway_dev.fake.desk_data import get_visit
from loungeway_dev.fake.records import split_page
from loungeway_dev.fake.store import Store

router = APIRouter()


@router.get("/search")
async def search_visits(
    query: Annotated[SearchQuery, Query()], actor: Agent, store: CurrentStore
) -> SearchPage:
    lounge_ids = [
        lounge.id for lounge in actor.desk_lounges if query.lounge_id in (None, lounge.id)
    ]
    visits = [
        visit
        for visit in reversed(store.visits.values())
        if visit.lounge_id in lounge_ids and _matches_query(store, visit, query)
    ]
    page, next_cursor = split_page(visits, query)
    return SearchPage(
        items=[_build_result(store, visit) for visit in page], next_cursor=next_cursor
    )


@router.get("/search/agents")
async def list_search_agents(_: Agent, store: CurrentStore) -> list[SearchAgent]:
    return [SearchAgent.model_validate(user) for user in store.users.values()]


@router.get("/visits/{visit_id}/detail")
async def get_visit_detail(visit_id: UUID, actor: Agent, store: CurrentStore) -> VisitDetail:
    visit = await get_visit(visit_id, actor, store)
    indexes = [index for index, row in enumerate(store.audit_rows) if row.after.id == visit.id]
    return VisitDetail(
        **dict(_build_result(store, visit)),
        visit=visit,
        contract_name=store.contracts[visit.contract_id].name if visit.contract_id else None,
        agent_name=store.users[visit.agent_id].name,
        approver_name=store.users[visit.approver_id].name if visit.approver_id else None,
        billing=_find_billing(store, visit),
        audit_trail=[_build_audit_entry(store, index) for index in indexes],
    )


@router.get("/audit-entries")
async def list_audit_entries(
    query: Annotated[AuditQuery, Query()], _: Admin, store: CurrentStore
) -> AuditPage:
    indexes = [
        index
        for index, row in enumerate(store.audit_rows)
        if query.entity in (None, row.entity)
        and query.action in (None, row.action)
        and query.user_id in (None, row.user_id)
        and (query.since is None or query.since <= row.at)
        and (query.until is None or row.at < query.until)
    ]
    page, next_cursor = split_page(indexes[::-1], query)
    items = [_build_audit_entry(store, index) for index in page]
    return AuditPage(items=items, next_cursor=next_cursor)


@router.get("/traffic")
async def get_traffic(
    query: Annotated[TrafficQuery, Query()], actor: Supervisor, store: CurrentStore
) -> TrafficReport:
    """Without the splits by refusal reason and by agent."""
    lounge, now = actor.require_desk_access(query.lounge_id), store.clock()
    visits = [visit for visit in store.list_visits(lounge.id) if not visit.voided_at]
    admissions = [visit for visit in visits if visit.verdict != Verdict.REFUSED]
    day = get_day_interval(query.day, lounge.timezone)
    hours = split_into_hours(day)
    stays = [
        Stay(visit.check_in_at, store.get_stay_end(visit), 1 + _count_guests(visit))
        for visit in admissions
    ]
    hourly_traffic = [
        TrafficHour(
            **_count_visits(_filter_visits(visits, hour)),
            starts_at=hour.start,
            peak_occupancy=peak if hour.start <= now else None,
        )
        for hour, peak in zip(hours, calculate_peak_occupancies(hours, stays), strict=True)
    ]
    previous_week = Interval(day.start - WEEK, min(day.end, now) - WEEK)
    partner_counts = Counter(visit.partner_id for visit in _filter_visits(admissions, day))
    return TrafficReport(
        **_count_visits(_filter_visits(visits, day)),
        day=query.day,
        capacity=lounge.capacity,
        peak_occupancy=max(hour.peak_occupancy or 0 for hour in hourly_traffic),
        previous_week_admission_count=len(_filter_visits(admissions, previous_week)),
        hours=hourly_traffic,
        partners=[
            PartnerTraffic(partner=store.partners[key] if key else None, admission_count=count)
            for key, count in partner_counts.most_common()
        ],
        refusals=[],
        agents=[],
    )


def _matches_query(store: Store, visit: Visit, query: SearchQuery) -> bool:
    day = get_local_date(visit.check_in_at, store.lounges[visit.lounge_id].timezone)
    partner_name = store.partners[visit.partner_id].name if visit.partner_id else ""
    text = f"{visit.customer_name} {visit.doc_number} {visit.flight_no or ''} {partner_name}"
    return (
        (query.from_day or day) <= day <= (query.to_day or day)
        and query.verdict in (None, visit.verdict)
        and query.agent_id in (None, visit.agent_id)
        and all(word in anyascii(text).lower() for word in anyascii(query.query).lower().split())
    )


def _build_result(store: Store, visit: Visit) -> SearchResult:
    lounge = store.lounges[visit.lounge_id]
    return SearchResult(
        **dict(visit),
        guest_count=_count_guests(visit),
        is_void=visit.voided_at is not None,
        lounge_name=lounge.name,
        timezone=lounge.timezone,
        partner=store.partners[visit.partner_id] if visit.partner_id else None,
    )


def _find_billing(store: Store, visit: Visit) -> VisitBilling | None:
    if visit.partner_id is None:
        return None
    summary, lines = price_month(store, visit.partner_id, get_visit_month(store, visit))
    for statement in summary.statements:
        for line in lines[statement.currency]:
            if line.visit_id == visit.id:
                values = dict(statement) | {"amount": line.amount}
                return VisitBilling(**values, state=summary.state, late=False)
    return None


def _build_audit_entry(store: Store, index: int) -> AuditEntry:
    row = store.audit_rows[index]
    before = row.before.model_dump(mode="json") if row.before else {}
    after = row.after.model_dump(mode="json")
    records = store.users | store.lounges | store.partners | store.contracts
    names = {record.id: record.name for record in records.values()}
    return AuditEntry(
        **row._asdict(),
        id=index + 1,
        entity_id=after["id"],
        user_name=names[row.user_id] if row.user_id else None,
        subject_name=after.get("name") or after.get("customerName") or after.get("code"),
        currency=after.get("currency"),
        changes=list_changes(before, after, names),
        void=None,
    )


def _filter_visits(visits: list[Visit], interval: Interval) -> list[Visit]:
    return [visit for visit in visits if interval.start <= visit.check_in_at < interval.end]


def _count_guests(visit: Visit) -> int:
    return visit.guests_free + visit.guests_paid


def _count_visits(visits: list[Visit]) -> dict[str, int]:
    admissions = [visit for visit in visits if visit.verdict != Verdict.REFUSED]
    return {
        "admission_count": len(admissions),
        "guest_count": sum(map(_count_guests, admissions)),
        "refusal_count": len(visits) - len(admissions),
    }
