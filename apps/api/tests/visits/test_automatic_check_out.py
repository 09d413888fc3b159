from asyncio import gather
from datetime import timedelta

import pytest

from loungeway.admission.occupancy import get_auto_check_out_at
from loungeway.admission.types import FlightFacts
from loungeway.visits.automatic_check_out import check_out_due_visits
from loungeway.visits.models import Visit
from tests.support.desk import build_pass


@pytest.fixture
def run_job(session_factory, clock):
    async def run():
        async with session_factory.begin() as session:
            await check_out_due_visits(session, clock())

    return run


async def test_visit_stays_open_until_its_stay_ends(desk, clock, run_job, fetch_rows):
    await desk.create_visit()
    clock.advance_time(hours=3, seconds=-1)

    await run_job()

    assert [visit.state for visit in await fetch_rows(Visit)] == ["open"]


@pytest.mark.parametrize(
    ("status", "sched_minutes", "estimated_minutes", "expected_minutes"),
    [
        pytest.param("boarding", 60, None, 180, id="not departed"),
        pytest.param("departed", 60, None, 75, id="departed on time"),
        pytest.param("departed", 60, 90, 105, id="departed late"),
        pytest.param("departed", 175, None, 180, id="stay ends first"),
        pytest.param("departed", -10, None, 180, id="departed before check-in"),
    ],
)
async def test_check_out_is_recorded_at_the_time_that_the_pure_rule_gives(
    desk,
    factory,
    clock,
    run_job,
    fetch_rows,
    status,
    sched_minutes,
    estimated_minutes,
    expected_minutes,
):
    start = clock()
    await desk.create_visit()
    flight = FlightFacts(
        status=status,
        sched=start + timedelta(minutes=sched_minutes),
        estimated=estimated_minutes and start + timedelta(minutes=estimated_minutes),
    )
    await factory.create_flight(**vars(flight))
    clock.advance_time(hours=9)

    await run_job()

    [visit] = await fetch_rows(Visit)
    assert visit.check_out_at == start + timedelta(minutes=expected_minutes)
    assert visit.check_out_at == get_auto_check_out_at(visit.stay_until, start, flight)


async def test_concurrent_runs_record_one_check_out(desk, clock, run_job, fetch_audit_entries):
    await desk.create_visit()
    clock.advance_time(hours=3)

    await gather(run_job(), run_job(), run_job())

    _, *entries = await fetch_audit_entries("visit")
    assert [(entry.action, entry.user_id) for entry in entries] == [("checkout", None)]


async def test_overdue_visit_frees_its_seat_before_the_job_runs(create_desk, clock):
    desk = await create_desk(capacity=1)
    await desk.create_visit(build_pass(docNumber="FIRST1"))
    clock.advance_time(hours=3)

    assert (await desk.post_visit()).status_code == 201
