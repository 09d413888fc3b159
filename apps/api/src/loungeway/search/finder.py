"""Finds the ids of matching visits, newest first."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    FromClause,
    Row,
    Select,
    Uuid,
    any_,
    literal,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.auth.actor import Actor
from loungeway.core.paging import Keyset
from loungeway.core.queries import force_custom_plans
from loungeway.search.filters import build_filter_conditions
from loungeway.search.schemas import SearchFilters
from loungeway.search.text_matcher import load_text_matcher
from loungeway.visits.models import Visit

NEWEST_FIRST = Keyset(Visit.check_in_at, Visit.id, is_descending=True)
RECENT_ROW_COUNT = 10_000


async def find_visit_ids(
    session: AsyncSession, actor: Actor, filters: SearchFilters, *, cursor: str | None, limit: int
) -> Sequence[UUID]:
    """Search text is matched in two steps, because no single plan is fast for every term.

    A frequent term fills the page from the newest rows, where the trigram index would return
    too many rows to sort. Any other term has few matches, which that index finds directly.
    """
    candidates = NEWEST_FIRST.sort_from_cursor(
        select(Visit.id, Visit.check_in_at, Visit.partner_id, Visit.search_text).where(
            *build_filter_conditions(actor, filters)
        ),
        cursor,
    )
    await force_custom_plans(session)
    matcher = await load_text_matcher(session, filters.query)
    if matcher is None:
        return await select_newest_ids(session, candidates.limit(limit).subquery(), limit)

    recent = candidates.limit(RECENT_ROW_COUNT).subquery()
    ids = await select_newest_ids(session, recent, limit, matcher.build_condition(recent))
    if len(ids) == limit:
        return ids

    # MATERIALIZED hides the limit from the planner, which would otherwise scan in date order.
    matches = (
        candidates.with_only_columns(Visit.id, Visit.check_in_at)
        .where(matcher.build_condition(Visit.__table__))
        .order_by(None)
        .cte("matches")
        .prefix_with("MATERIALIZED")
    )
    return await select_newest_ids(session, matches, limit)


async def select_newest_ids(
    session: AsyncSession, visits: FromClause, limit: int, *conditions: ColumnElement[bool]
) -> Sequence[UUID]:
    ids = await session.scalars(
        select(visits.c.id)
        .where(*conditions)
        .order_by(visits.c.check_in_at.desc(), visits.c.id.desc())
        .limit(limit)
    )
    return ids.all()


async def load_visit_rows(
    session: AsyncSession, statement: Select[*tuple[Any, ...]], ids: Sequence[UUID]
) -> Sequence[Row[*tuple[Any, ...]]]:
    """Run `statement` for the visits in `ids`, newest first."""
    statement = statement.where(Visit.id == any_(literal(list(ids), ARRAY(Uuid))))
    return (await session.execute(NEWEST_FIRST.sort_from_cursor(statement, None))).all()
