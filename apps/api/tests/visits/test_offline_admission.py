from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from loungeway.visits.models import Visit
from tests.support.desk import build_pass


async def test_visit_keeps_both_its_check_in_and_its_arrival_time(desk, clock):
    check_in_at = clock() - timedelta(hours=1)

    visit = await desk.create_visit(offline_at=check_in_at)

    assert datetime.fromisoformat(visit["checkInAt"]) == check_in_at
    assert datetime.fromisoformat(visit["receivedAt"]) == clock()


async def test_check_in_time_governs_the_date_rules(desk, clock):
    check_in_at = clock()
    clock.advance_time(days=1)

    assert (await desk.create_visit(offline_at=check_in_at))["flagged"] is False


async def test_flight_that_departed_before_the_upload_flags_nothing(desk, factory, clock):
    await factory.create_flight(status="departed", sched=clock() - timedelta(hours=1))

    visit = await desk.create_visit(offline_at=clock() - timedelta(hours=2))

    assert visit["flagged"] is False


async def test_ineligible_visit_is_stored_flagged(desk, clock):
    visit = await desk.create_visit(build_pass(cabin="Y"), offline_at=clock())

    assert (visit["flagged"], visit["flagReasons"]) == (True, ["cabinOrTierNotEligible"])


async def test_flagged_visit_counts_toward_occupancy(create_desk, clock):
    desk = await create_desk(capacity=1)
    await desk.create_visit(build_pass(cabin="Y", docNumber="FIRST1"), offline_at=clock())

    assert (await desk.post_visit()).json()["reasons"] == ["loungeFull"]


async def test_capacity_is_judged_at_the_check_in_time(create_desk, clock):
    desk = await create_desk(capacity=1)
    await desk.create_visit(build_pass(docNumber="LATER1"))

    visit = await desk.create_visit(offline_at=clock() - timedelta(hours=1))

    assert visit["flagged"] is False


async def test_visit_into_a_lounge_that_was_full_then_is_flagged(create_desk, clock):
    desk = await create_desk(capacity=1)
    earlier_visit = await desk.create_visit(build_pass(docNumber="FIRST1"))
    clock.advance_time(minutes=30)
    await desk.post_change(earlier_visit, "checkout")

    visit = await desk.create_visit(offline_at=clock() - timedelta(minutes=10))

    assert visit["flagReasons"] == ["loungeFull"]


@pytest.mark.parametrize(
    ("offset", "flag_reasons"),
    [
        (timedelta(minutes=1), []),
        (timedelta(hours=1), ["datedInFuture"]),
        (timedelta(days=-3), []),
        (timedelta(days=-3, seconds=-1), ["datedTooFarBack"]),
    ],
)
async def test_implausible_check_in_time_is_flagged(desk, clock, offset, flag_reasons):
    check_in_at = clock() + offset
    document = build_pass(flightDate=check_in_at.date().isoformat())

    visit = await desk.create_visit(document, offline_at=check_in_at)

    assert visit["flagReasons"] == flag_reasons


async def test_visit_dated_in_the_future_leaves_after_a_normal_stay(desk, clock):
    visit = await desk.create_visit(offline_at=clock() + timedelta(days=400))

    assert datetime.fromisoformat(visit["stayUntil"]) == clock() + timedelta(hours=3)


async def test_pass_admitted_offline_and_later_online_is_billed_once(
    desk, supervisor_desk, admin_client, partner, clock
):
    await supervisor_desk.create_visit()

    late_visit = await desk.create_visit(offline_at=clock() - timedelta(minutes=20))

    [statement] = (await admin_client.get(f"/billing/{partner.id}/2027-05")).json()["statements"]
    assert late_visit["flagReasons"] == ["duplicate"]
    assert statement["amount"] == "40.00"


async def test_resend_after_a_lost_response_is_not_its_own_duplicate(desk, clock, fetch_rows):
    visit = await desk.create_visit()

    response = await desk.post_visit(id=visit["id"], offline_at=clock())

    assert response.json()["flagged"] is False
    assert len(await fetch_rows(Visit)) == 1


async def test_colleagues_upload_keeps_the_agent_and_audits_the_uploader(
    supervisor_desk, agent, supervisor, clock, fetch_audit_entries
):
    visit = await supervisor_desk.create_visit(offline_at=clock(), agentId=str(agent.id))

    [entry] = await fetch_audit_entries("visit")
    assert (visit["agentId"], entry.user_id) == (str(agent.id), supervisor.id)


async def test_visit_of_an_unknown_agent_belongs_to_the_uploader(desk, agent, clock):
    visit = await desk.create_visit(offline_at=clock(), agentId=str(uuid4()))

    assert visit["agentId"] == str(agent.id)
