from datetime import datetime, timedelta
from itertools import permutations
from uuid import uuid4

import pytest

from tests.support.desk import build_pass


def get_check_out_at(response):
    return datetime.fromisoformat(response.json()["checkOutAt"])


async def test_check_out_closes_the_visit_and_is_audited(desk, clock, fetch_audit_entries):
    visit = await desk.create_visit()
    clock.advance_time(minutes=40)

    response = await desk.post_change(visit, "checkout")

    assert (response.json()["state"], get_check_out_at(response)) == ("closed", clock())
    assert (await fetch_audit_entries("visit"))[-1].action == "checkout"


async def test_change_raises_the_revision(desk):
    visit = await desk.create_visit()

    assert (await desk.post_change(visit, "checkout")).json()["revision"] == visit["revision"] + 1


async def test_second_check_out_changes_nothing(desk, clock):
    visit = await desk.create_visit()
    first_response = await desk.post_change(visit, "checkout")
    clock.advance_time(minutes=5)

    assert (await desk.post_change(visit, "checkout")).json() == first_response.json()


async def test_replayed_check_out_does_not_undo_a_reopen(desk):
    visit = await desk.create_visit()
    write_id = str(uuid4())
    await desk.post_change(visit, "checkout", id=write_id)
    await desk.post_change(visit, "reopen")

    assert (await desk.post_change(visit, "checkout", id=write_id)).json()["state"] == "open"


async def test_write_id_cannot_be_reused_for_another_write(desk):
    visit = await desk.create_visit()
    write_id = str(uuid4())
    await desk.post_change(visit, "checkout", id=write_id)

    assert (await desk.post_change(visit, "reopen", id=write_id)).json()["code"] == "writeIdReused"


@pytest.mark.parametrize("offset", [timedelta(hours=-1), timedelta(hours=1)])
async def test_check_out_from_a_wrong_clock_stays_between_check_in_and_now(desk, clock, offset):
    visit = await desk.create_visit()

    response = await desk.post_change(visit, "checkout", offline_at=clock() + offset)

    assert get_check_out_at(response) == clock()


async def test_check_out_after_the_stay_records_the_automatic_time(desk, clock):
    visit = await desk.create_visit()
    clock.advance_time(hours=4)

    assert (await desk.post_change(visit, "checkout")).json()["checkOutAt"] == visit["stayUntil"]


async def test_late_upload_of_an_earlier_check_out_corrects_the_time(desk, clock):
    visit = await desk.create_visit()
    left_at = clock() + timedelta(minutes=30)
    clock.advance_time(hours=4)
    await desk.post_change(visit, "checkout")

    response = await desk.post_change(visit, "checkout", offline_at=left_at)

    assert get_check_out_at(response) == left_at


async def test_refusal_cannot_be_checked_out(desk):
    visit = await desk.create_visit(verdict="refused")

    assert (await desk.post_change(visit, "checkout")).json()["code"] == "visitNotOpen"


async def test_reopen_lets_the_party_back_in_and_is_audited(desk, fetch_audit_entries):
    visit = await desk.create_visit()
    await desk.post_change(visit, "checkout")

    reopened = (await desk.post_change(visit, "reopen")).json()

    assert (reopened["state"], reopened["checkOutAt"]) == ("open", None)
    assert (await fetch_audit_entries("visit"))[-1].action == "reopen"


async def test_reopen_of_an_open_visit_changes_nothing(create_desk):
    desk = await create_desk(capacity=1)
    visit = await desk.create_visit()

    assert (await desk.post_change(visit, "reopen")).json() == visit


async def test_reopen_is_rejected_after_the_stay(desk, clock):
    visit = await desk.create_visit()
    clock.advance_time(hours=3)

    assert (await desk.post_change(visit, "reopen")).json()["code"] == "stayEnded"


@pytest.mark.parametrize(("is_offline", "expected_status"), [(False, 409), (True, 200)])
async def test_reopen_is_subject_to_capacity_only_online(
    create_desk, clock, is_offline, expected_status
):
    desk = await create_desk(capacity=1)
    visit = await desk.create_visit()
    await desk.post_change(visit, "checkout")
    await desk.create_visit(build_pass(docNumber="SECOND"))

    response = await desk.post_change(visit, "reopen", offline_at=clock() if is_offline else None)

    assert response.status_code == expected_status


async def test_reopen_after_the_flight_left_takes_a_seat_again(create_desk, factory, clock):
    desk = await create_desk(capacity=1)
    visit = await desk.create_visit()
    await factory.create_flight(status="departed", sched=clock() + timedelta(hours=1))
    clock.advance_time(hours=2)

    await desk.post_change(visit, "reopen")

    response = await desk.post_visit(build_pass(flightNo="A7999"))
    assert response.json()["reasons"] == ["loungeFull"]


@pytest.mark.parametrize("upload_order", list(permutations(range(3))))
@pytest.mark.parametrize(
    ("actions", "expected_state"),
    [(("checkout", "reopen", "checkout"), "closed"), (("reopen", "checkout", "reopen"), "open")],
)
async def test_latest_write_wins_in_any_upload_order(
    desk, clock, upload_order, actions, expected_state
):
    visit = await desk.create_visit()
    times = [clock() + timedelta(minutes=minutes) for minutes in (10, 20, 30)]
    clock.advance_time(hours=1)

    for index in upload_order:
        response = await desk.post_change(visit, actions[index], offline_at=times[index])

    assert response.json()["state"] == expected_state
