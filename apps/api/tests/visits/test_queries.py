from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.desk import Desk


async def test_visit_is_found_by_its_id(desk):
    visit = await desk.create_visit()

    assert (await desk.client.get(f"/visits/{visit['id']}")).json() == visit


async def test_unknown_visit_is_not_found(desk):
    assert (await desk.client.get(f"/visits/{uuid4()}")).json()["code"] == "visitNotFound"


async def test_stored_writes_are_found_by_their_ids(desk):
    visit = await desk.create_visit()
    write_id = str(uuid4())
    changed_visit = (await desk.post_change(visit, "guests", id=write_id, guestsFree=1)).json()

    assert (await desk.client.get(f"/desk-writes/{write_id}")).json() == changed_visit
    assert (await desk.client.get(f"/desk-writes/{visit['id']}")).json() == changed_visit


async def test_rejected_write_is_not_found(desk):
    visit = await desk.create_visit()
    write_id = str(uuid4())
    await desk.post_change(visit, "guests", id=write_id, guestsFree=5)

    assert (await desk.client.get(f"/desk-writes/{write_id}")).status_code == 404


@pytest.mark.parametrize(
    ("check_in_hour", "state", "is_listed"),
    [
        pytest.param(23, "closed", True, id="today in the lounge's zone"),
        pytest.param(22, "closed", True, id="yesterday, within its stay"),
        pytest.param(12, "open", True, id="yesterday, still open"),
        pytest.param(12, "closed", False, id="yesterday, finished"),
    ],
)
async def test_desk_list_has_what_a_verdict_can_depend_on(
    agent_client, factory, lounge, agent, clock, check_in_hour, state, is_listed
):
    clock.now = clock().replace(hour=23, minute=30)
    check_in_at = clock().replace(hour=check_in_hour, minute=0)
    check_out_at = check_in_at + timedelta(minutes=5) if state == "closed" else None
    await factory.create_visit(
        lounge, agent, check_in_at=check_in_at, state=state, check_out_at=check_out_at
    )

    response = await agent_client.get(f"/lounges/{lounge.id}/visits")

    assert len(response.json()["visits"]) == is_listed


async def test_review_list_takes_the_same_statements_for_any_number_of_visits(
    supervisor_desk, lounge, clock, executed_statements
):
    statement_counts = []
    for _ in range(2):
        for _ in range(3):
            await supervisor_desk.create_visit(offline_at=clock())
        executed_statements.clear()
        await supervisor_desk.client.get(f"/lounges/{lounge.id}/review")
        statement_counts.append(len(executed_statements))

    assert statement_counts[0] == statement_counts[1]


@pytest.mark.parametrize(
    "path",
    [
        "/visits/{visit_id}",
        "/desk-writes/{visit_id}",
        "/visits/{visit_id}/contract-options",
        "/lounges/{lounge_id}/visits",
        "/lounges/{lounge_id}/review",
        "/lounges/{lounge_id}/review/count",
        "/sync?loungeId={lounge_id}",
        "/flights?loungeId={lounge_id}",
    ],
)
async def test_no_role_reads_another_lounge(desk, create_desk, path):
    visit = await desk.create_visit()
    outsider = await create_desk("admin")

    response = await outsider.client.get(
        path.format(visit_id=visit["id"], lounge_id=desk.lounge.id)
    )

    assert response.json()["code"] == "loungeNotAssigned"


@pytest.mark.parametrize("action", ["checkout", "reopen", "guests", "accept", "correct", "void"])
async def test_no_role_changes_another_lounges_visit(desk, create_desk, action):
    visit = await desk.create_visit()
    outsider = await create_desk("admin")

    response = await outsider.post_change(visit, action, **visit | {"guestsFree": 1, "reason": "A"})

    assert response.json()["code"] == "loungeNotAssigned"


async def test_agent_cannot_admit_to_another_lounge(desk, create_desk, clock):
    outsider = await create_desk()

    response = await Desk(outsider.client, outsider.user, desk.lounge, clock).post_visit()

    assert response.json()["code"] == "loungeNotAssigned"


async def test_lounge_without_a_location_admits_no_one(create_desk):
    desk = await create_desk(lat=None, lng=None)

    assert (await desk.post_visit()).json()["code"] == "loungeNotConfigured"


@pytest.mark.parametrize(
    ("role", "action"), [("agent", "accept"), ("agent", "correct"), ("supervisor", "void")]
)
async def test_review_actions_need_their_role(create_desk, role, action):
    desk = await create_desk(role)
    visit = await desk.create_visit()

    response = await desk.post_change(visit, action, **visit, reason="A")

    assert response.json()["code"] == "forbidden"
