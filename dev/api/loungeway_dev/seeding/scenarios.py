"""The sets of data that a development or test database can start with."""

from dataclasses import replace
from datetime import datetime, timedelta

from sqlalchemy import func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.admission.local_time import get_local_date
from loungeway.flights.service import upsert_flights
from loungeway.lounges.schemas import Lounge
from loungeway.users.models import User
from loungeway.visits.models import Visit
from loungeway_dev.demo import catalog
from loungeway_dev.demo.contracts import DemoContract, build_contracts, build_fixed_vouchers
from loungeway_dev.demo.fixed_flights import build_fixed_flights
from loungeway_dev.demo.flagged_visits import generate_review_cases
from loungeway_dev.demo.timetable import list_flight_statuses
from loungeway_dev.demo.visits import DemoVisit, generate_visits
from loungeway_dev.seeding import setup_rows
from loungeway_dev.seeding.billing import close_older_months, credit_disputed_visit
from loungeway_dev.seeding.visit_rows import insert_visits

HISTORY_DURATION = timedelta(days=90)
RECENT_DURATION = timedelta(days=8)
BASIC_CAPACITY = 50


async def seed_empty(session: AsyncSession, now: datetime) -> None:
    """A new installation: only the first administrator."""
    await setup_rows.insert_staff_and_lounges(
        session, [replace(catalog.ADMIN, lounges=[])], [], now
    )


async def seed_basic(session: AsyncSession, now: datetime) -> None:
    """The demo set-up with five flights and no visits."""
    skyline = catalog.SKYLINE.model_copy(update={"capacity": BASIC_CAPACITY})
    await _insert_setup(session, [skyline, catalog.HARBOUR, catalog.SUMMIT], now)
    await upsert_flights(session, build_fixed_flights(now), now)


async def seed_demo(session: AsyncSession, now: datetime, history_volume: float = 1) -> None:
    """Three months of operation. Tests lower `history_volume` to reduce the older visits."""
    contracts = await _insert_setup(session, catalog.LOUNGES, now)
    recent_start = now - RECENT_DURATION
    visits = generate_review_cases(contracts, now)
    for lounge in catalog.OPERATING_LOUNGES:
        history_start = now - HISTORY_DURATION
        visits += generate_visits(lounge, contracts, history_start, recent_start, history_volume)
        visits += generate_visits(lounge, contracts, recent_start, now)
    await _insert_activity(session, visits, now)
    # Without statistics, the planner treats the tables as empty until autovacuum gets to them.
    await session.execute(text("ANALYZE visits, audit_entries, vouchers"))
    await close_older_months(session, now)
    await credit_disputed_visit(session, now)


async def seed_or_extend_demo(session: AsyncSession, now: datetime) -> None:
    """Seed an empty database, or add the visits since the previous start to a demo database."""
    admin = await session.get(User, catalog.ADMIN.id)
    if admin is None:
        await seed_demo(session, now)
    else:
        await _extend_demo(session, admin.created_at + HISTORY_DURATION, now)


async def _extend_demo(session: AsyncSession, seeded_at: datetime, now: datetime) -> None:
    contracts = build_contracts(get_local_date(seeded_at, catalog.SKYLINE.timezone))
    latest_check_in = await session.scalar(select(func.max(Visit.check_in_at))) or seeded_at
    start = max(latest_check_in, now - HISTORY_DURATION)
    visits = [
        visit
        for lounge in catalog.OPERATING_LOUNGES
        for visit in generate_visits(lounge, contracts, start, now)
    ]
    await _insert_activity(session, visits, now)


async def _insert_setup(
    session: AsyncSession, lounges: list[Lounge], now: datetime
) -> list[DemoContract]:
    today = get_local_date(now, catalog.SKYLINE.timezone)
    created_at = now - HISTORY_DURATION
    contracts = build_contracts(today)
    await setup_rows.insert_staff_and_lounges(session, catalog.USERS, lounges, created_at)
    await setup_rows.insert_partners(session, created_at)
    await setup_rows.insert_contracts(session, contracts, created_at)
    await setup_rows.insert_vouchers(session, build_fixed_vouchers(today), created_at)
    return contracts


async def _insert_activity(session: AsyncSession, visits: list[DemoVisit], now: datetime) -> None:
    await upsert_flights(session, list_flight_statuses(now), now)
    await insert_visits(session, visits, now)
