from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select

from loungeway.billing.models import BillingPeriod
from loungeway.lounges.models import Lounge
from loungeway.visits.models import Visit, VisitState
from loungeway_dev.database import has_foreign_data
from loungeway_dev.seeding.scenarios import seed_basic, seed_demo, seed_or_extend_demo

NOW = datetime(2027, 5, 12, 13, 33, tzinfo=UTC)


@pytest.fixture
async def demo(session):
    await seed_demo(session, NOW, history_volume=0.03)


async def count_visits(session, *conditions):
    return await session.scalar(select(func.count(Visit.id)).where(*conditions))


@pytest.mark.usefixtures("session")
async def test_a_migrated_empty_database_has_no_foreign_data(database_url):
    assert not has_foreign_data(database_url)


async def test_a_seeded_database_has_no_foreign_data(session, database_url):
    await seed_basic(session, NOW)
    await session.commit()

    assert not has_foreign_data(database_url)


async def test_a_lounge_from_elsewhere_is_foreign_data(session, database_url):
    session.add(Lounge(name="Own", airport_iata="AMS", terminal="", capacity=9, timezone="UTC"))
    await session.commit()

    assert has_foreign_data(database_url)


@pytest.mark.usefixtures("demo")
async def test_closes_the_months_before_the_previous_one(session):
    periods = await session.execute(select(BillingPeriod.month, BillingPeriod.state).distinct())

    assert sorted(periods) == [
        ("2027-02", "closed"),
        ("2027-03", "closed"),
        ("2027-04", "open"),
        ("2027-05", "open"),
    ]


@pytest.mark.usefixtures("demo")
async def test_a_restart_adds_no_visit_twice(session):
    visit_count = await count_visits(session)

    await seed_or_extend_demo(session, NOW)

    assert await count_visits(session) == visit_count


@pytest.mark.usefixtures("demo")
async def test_a_start_on_a_later_day_fills_the_lounge_again(session):
    later = NOW + timedelta(days=3)

    await seed_or_extend_demo(session, later)

    assert await count_visits(session, Visit.state == VisitState.OPEN, Visit.stay_until > later)
