from datetime import date, datetime, timedelta

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.auth.actor import AssignedLounge
from loungeway.core.days import get_day_end, get_day_start
from loungeway.core.queries import force_custom_plans
from loungeway.core.timezones import get_zone
from loungeway.traffic import breakdowns
from loungeway.traffic.breakdowns import IS_ADMISSION
from loungeway.traffic.hours import HOUR, Interval, calculate_peak_occupancies, split_into_hours
from loungeway.traffic.schemas import TrafficCounts, TrafficHour, TrafficReport
from loungeway.traffic.stays import load_stays
from loungeway.visits.models import Visit

WEEK = timedelta(weeks=1)
NO_TRAFFIC = TrafficCounts(admission_count=0, guest_count=0, refusal_count=0)


async def build_report(
    session: AsyncSession, lounge: AssignedLounge, day: date, now: datetime
) -> TrafficReport:
    await force_custom_plans(session)
    interval = get_day_interval(day, lounge.timezone)
    in_day = build_visit_condition(lounge, interval)
    hours = await build_hours(session, lounge, interval, now)
    return TrafficReport(
        day=day,
        capacity=lounge.capacity,
        admission_count=sum(hour.admission_count for hour in hours),
        guest_count=sum(hour.guest_count for hour in hours),
        refusal_count=sum(hour.refusal_count for hour in hours),
        peak_occupancy=max((hour.peak_occupancy or 0 for hour in hours), default=0),
        previous_week_admission_count=await count_previous_week(session, lounge, day, now),
        hours=hours,
        partners=await breakdowns.count_by_partner(session, in_day),
        refusals=await breakdowns.count_by_refusal_reason(session, in_day),
        agents=await breakdowns.count_by_agent(session, in_day),
    )


def get_day_interval(day: date, timezone: str) -> Interval:
    return Interval(get_day_start(day, timezone), get_day_end(day, timezone))


def build_visit_condition(lounge: AssignedLounge, interval: Interval) -> ColumnElement[bool]:
    return and_(
        Visit.lounge_id == lounge.id,
        Visit.check_in_at >= interval.start,
        Visit.check_in_at < interval.end,
        Visit.voided_at.is_(None),
    )


async def build_hours(
    session: AsyncSession, lounge: AssignedLounge, day: Interval, now: datetime
) -> list[TrafficHour]:
    # Binning from the local midnight keeps the hours aligned in zones such as UTC+5:30.
    starts_at = func.date_bin(HOUR, Visit.check_in_at, day.start).label("starts_at")
    guest_total = func.sum(Visit.guests_free + Visit.guests_paid).filter(IS_ADMISSION)
    rows = await session.execute(
        select(
            starts_at,
            func.count().filter(IS_ADMISSION).label("admission_count"),
            func.coalesce(guest_total, 0).label("guest_count"),
            func.count().filter(~IS_ADMISSION).label("refusal_count"),
        )
        .where(build_visit_condition(lounge, day))
        .group_by(starts_at)
    )
    counts = {row.starts_at: TrafficCounts.model_validate(row) for row in rows}
    hours = split_into_hours(day)
    peaks = calculate_peak_occupancies(hours, await load_stays(session, lounge, day))
    return [
        TrafficHour(
            **dict(counts.get(hour.start, NO_TRAFFIC)),
            starts_at=hour.start,
            peak_occupancy=peak if hour.start <= now else None,
        )
        for hour, peak in zip(hours, peaks, strict=True)
    ]


async def count_previous_week(
    session: AsyncSession, lounge: AssignedLounge, day: date, now: datetime
) -> int:
    """A day in progress is compared with the same part of the day a week earlier."""
    previous_day = get_day_interval(day - WEEK, lounge.timezone)
    same_local_time = now.astimezone(get_zone(lounge.timezone)) - WEEK
    result = await session.execute(
        select(func.count()).where(
            build_visit_condition(lounge, previous_day),
            Visit.check_in_at <= same_local_time,
            IS_ADMISSION,
        )
    )
    return result.scalar_one()
