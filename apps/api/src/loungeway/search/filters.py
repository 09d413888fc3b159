"""The SQL conditions for everything but the search text."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import ColumnElement, case, false, or_

from loungeway.auth.actor import Actor, AssignedLounge
from loungeway.core.days import get_day_end, get_day_start
from loungeway.search.schemas import SearchFilters
from loungeway.visits.models import Visit


def build_filter_conditions(actor: Actor, filters: SearchFilters) -> list[ColumnElement[bool]]:
    lounges = (
        [actor.require_desk_access(filters.lounge_id)] if filters.lounge_id else actor.desk_lounges
    )
    if not lounges:
        return [false()]

    conditions: list[ColumnElement[bool]] = [Visit.lounge_id.in_(lounge.id for lounge in lounges)]
    if filters.from_day:
        conditions.append(match_from_day(filters.from_day, lounges))
    if filters.to_day:
        conditions.append(match_to_day(filters.to_day, lounges))
    if filters.verdict:
        conditions.append(Visit.verdict == filters.verdict)
    if filters.agent_id:
        conditions.append(Visit.agent_id == filters.agent_id)
    return conditions


# A day starts at a different instant in each time zone. The CASE alone would be correct; the
# constant bounds around it give the planner an index range and a row estimate.
def match_from_day(day: date, lounges: Sequence[AssignedLounge]) -> ColumnElement[bool]:
    starts = {lounge.id: get_day_start(day, lounge.timezone) for lounge in lounges}
    return (Visit.check_in_at >= min(starts.values())) & or_(
        Visit.check_in_at >= max(starts.values()),
        Visit.check_in_at >= case(starts, value=Visit.lounge_id),
    )


def match_to_day(day: date, lounges: Sequence[AssignedLounge]) -> ColumnElement[bool]:
    ends = {lounge.id: get_day_end(day, lounge.timezone) for lounge in lounges}
    return (Visit.check_in_at < max(ends.values())) & or_(
        Visit.check_in_at < min(ends.values()),
        Visit.check_in_at < case(ends, value=Visit.lounge_id),
    )
