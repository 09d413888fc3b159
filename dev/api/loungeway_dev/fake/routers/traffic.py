from collections import Counter
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from loungeway.traffic import schemas
from loungeway.traffic.hours import Interval, Stay, calculate_peak_occupancies, split_into_hours
from loungeway.traffic.service import WEEK, get_day_interval
from loungeway.visits.models import Verdict, VisitSource
from loungeway.visits.schemas import Visit
from loungeway_dev.fake.dependencies import State, Supervisor
from loungeway_dev.fake.state import FakeState
from loungeway_dev.fake.stays import get_party_size, get_stay_end

# The agent refused an eligible customer.
NO_REASON = (None,)

router = APIRouter()


@router.get("/traffic")
async def get_traffic(
    query: Annotated[schemas.TrafficQuery, Query()], actor: Supervisor, state: State
) -> schemas.TrafficReport:
    lounge, now = actor.require_desk_access(query.lounge_id), state.clock()
    visits = [v for v in state.visits.values() if v.lounge_id == lounge.id and not v.voided_at]
    admissions = [visit for visit in visits if visit.verdict != Verdict.REFUSED]
    day = get_day_interval(query.day, lounge.timezone)
    hours = split_into_hours(day)
    stays = [Stay(v.check_in_at, get_stay_end(state, v), get_party_size(v)) for v in admissions]
    hourly_traffic = [
        schemas.TrafficHour(
            **_count_visits(_filter_visits(visits, hour)),
            starts_at=hour.start,
            peak_occupancy=peak if hour.start <= now else None,
        )
        for hour, peak in zip(hours, calculate_peak_occupancies(hours, stays), strict=True)
    ]
    week_earlier = Interval(day.start - WEEK, min(day.end, now) - WEEK)
    day_admissions = _filter_visits(admissions, day)
    refusals = [visit for visit in _filter_visits(visits, day) if visit.verdict == Verdict.REFUSED]
    partner_counts = Counter(visit.partner_id for visit in day_admissions)
    reason_counts = Counter(reason for visit in refusals for reason in visit.reasons or NO_REASON)
    agent_counts = Counter(visit.agent_id for visit in day_admissions)
    return schemas.TrafficReport(
        **_count_visits(day_admissions + refusals),
        day=query.day,
        capacity=lounge.capacity,
        peak_occupancy=max(hour.peak_occupancy or 0 for hour in hourly_traffic),
        previous_week_admission_count=len(_filter_visits(admissions, week_earlier)),
        hours=hourly_traffic,
        partners=[
            schemas.PartnerTraffic(
                partner=state.partners[partner_id] if partner_id else None, admission_count=count
            )
            for partner_id, count in partner_counts.most_common()
        ],
        refusals=[
            schemas.RefusalTraffic(reason=reason, refusal_count=count)
            for reason, count in reason_counts.most_common()
        ],
        agents=[_count_agent(state, key, day_admissions) for key, _ in agent_counts.most_common()],
    )


def _filter_visits(visits: list[Visit], interval: Interval) -> list[Visit]:
    return [visit for visit in visits if interval.start <= visit.check_in_at < interval.end]


def _count_visits(visits: list[Visit]) -> dict[str, int]:
    admissions = [visit for visit in visits if visit.verdict != Verdict.REFUSED]
    return {
        "admission_count": len(admissions),
        "guest_count": sum(visit.guests_free + visit.guests_paid for visit in admissions),
        "refusal_count": len(visits) - len(admissions),
    }


def _count_agent(state: FakeState, agent_id: UUID, admissions: list[Visit]) -> schemas.AgentTraffic:
    visits = [visit for visit in admissions if visit.agent_id == agent_id]
    return schemas.AgentTraffic(
        id=agent_id,
        name=state.users[agent_id].name,
        admission_count=len(visits),
        override_count=sum(visit.verdict == Verdict.OVERRIDDEN for visit in visits),
        manual_entry_count=sum(visit.source == VisitSource.MANUAL for visit in visits),
        desk_fees=[],
    )
