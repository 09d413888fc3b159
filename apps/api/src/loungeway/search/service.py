from sqlalchemy import exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from loungeway.auth.actor import Actor
from loungeway.lounges.models import Lounge
from loungeway.partners.models import Partner
from loungeway.search.finder import NEWEST_FIRST, find_visit_ids, load_visit_rows
from loungeway.search.schemas import SearchAgent, SearchPage, SearchQuery, SearchResult
from loungeway.users.models import LoungeAssignment, User
from loungeway.visits.models import Visit

VisitPartner = aliased(Partner, name="partner")

SELECT_RESULTS = (
    select(
        Visit.id,
        Visit.customer_name,
        Visit.doc_type,
        Visit.doc_number,
        Visit.flight_no,
        (Visit.guests_free + Visit.guests_paid).label("guest_count"),
        Visit.verdict,
        Visit.flagged,
        Visit.voided_at.is_not(None).label("is_void"),
        Visit.check_in_at,
        Visit.lounge_id,
        Lounge.name.label("lounge_name"),
        Lounge.timezone,
        VisitPartner,
    )
    .join_from(Visit, Lounge)
    .outerjoin_from(Visit, VisitPartner)
)


async def search_visits(session: AsyncSession, actor: Actor, query: SearchQuery) -> SearchPage:
    ids = await find_visit_ids(session, actor, query, cursor=query.cursor, limit=query.limit + 1)
    rows = await load_visit_rows(session, SELECT_RESULTS, ids)
    page_rows, next_cursor = NEWEST_FIRST.split_page(rows, query)
    items = [SearchResult.model_validate(row._asdict()) for row in page_rows]
    return SearchPage(items=items, next_cursor=next_cursor)


async def list_agents(session: AsyncSession, actor: Actor) -> list[SearchAgent]:
    """List the users who are assigned to the caller's lounges, or last worked in one."""
    lounge_ids = [lounge.id for lounge in actor.desk_lounges]
    is_assigned = exists().where(
        LoungeAssignment.user_id == User.id, LoungeAssignment.lounge_id.in_(lounge_ids)
    )
    # Only a user's latest visit is checked: one index lookup each, however long the history is.
    latest_lounge_id = (
        select(Visit.lounge_id)
        .where(Visit.agent_id == User.id)
        .order_by(Visit.check_in_at.desc())
        .limit(1)
        .scalar_subquery()
    )
    rows = await session.execute(
        select(User.id, User.name)
        .where(or_(is_assigned, latest_lounge_id.in_(lounge_ids)))
        .order_by(User.name)
    )
    return [SearchAgent.model_validate(row) for row in rows]
