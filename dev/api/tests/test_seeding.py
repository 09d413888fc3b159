from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select

from loungeway.billing.models import BillingPeriod
from loungeway.lounges.models import Lounge
from loungeway.visits.models import Visit, VisitState
from loungeway_dev.seeding.scenarios import ForeignDataError, seed_demo, seed_or_extend_demo

NOW = datetime(2027, 5, 12, 13, 33, tzinfo=UTC)


@pytest.fixture
async def demo(session):
    await seed_demo(session, NOW, history_volume=0.03)


async def count_visits(session, *conditions):
    return await session.scalar(select(func.count(Visit.id)).where(*conditions))


async def test_refuses_a_database_with_other_data(session):
    session.add(Lounge(name="Own", airport_iata="AMS", terminal="", capacity=9, timezone="UTC"))

    with pytest.raises(ForeignDataError, match="lounges"):
        await seed_or_extend_demo(session, NOW)


@pytest.mark.usefixtures("demo")
async def test_closes_the_months_before_the_previous_one(session):
    periods = await session.execute(select(BillingPeriod.month, BillingPeriod.state).distinct())

    assert sorted(periods.tuples()) == [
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
