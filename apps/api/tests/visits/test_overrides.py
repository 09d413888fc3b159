from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from tests.support.desk import build_pass
from tests.support.factory import PASSWORD

ECONOMY_PASS = build_pass(cabin="Y")


@pytest.fixture
async def approved_write(desk, supervisor):
    write_id = str(uuid4())
    response = await desk.request_approval(write_id, supervisor.email, PASSWORD)
    return {"id": write_id, "approval": response.json()["approval"]}


async def test_supervisor_overrides_a_full_lounge(create_desk, fetch_audit_entries):
    desk = await create_desk("supervisor", capacity=1)

    visit = (await desk.post_override(guestsFree=1)).json()

    [entry] = await fetch_audit_entries("visit")
    assert (visit["verdict"], visit["reasons"]) == ("overridden", ["loungeFull"])
    assert (entry.action, entry.reason) == ("override", "Airline request")


async def test_override_needs_a_reason(supervisor_desk):
    assert (await supervisor_desk.post_override(overrideReason=None)).status_code == 422


async def test_agent_cannot_override_online(desk):
    response = await desk.post_override(ECONOMY_PASS)

    assert (response.status_code, response.json()["code"]) == (403, "overrideNotAuthorized")


async def test_agents_offline_override_is_flagged_and_waives_nothing(desk, clock):
    response = await desk.post_override(ECONOMY_PASS, offline_at=clock())

    assert response.json()["flagReasons"] == ["overrideNotAuthorized", "cabinOrTierNotEligible"]


async def test_supervisors_offline_override_is_not_flagged(supervisor_desk, clock):
    response = await supervisor_desk.post_override(ECONOMY_PASS, offline_at=clock())

    assert response.json()["flagged"] is False


async def test_agent_gains_no_authority_by_naming_a_supervisor(desk, supervisor, clock):
    response = await desk.post_override(offline_at=clock(), agentId=str(supervisor.id))

    assert response.json()["flagReasons"] == ["overrideNotAuthorized"]


async def test_supervisors_upload_does_not_authorize_an_agents_override(
    supervisor_desk, agent, clock
):
    response = await supervisor_desk.post_override(offline_at=clock(), agentId=str(agent.id))

    assert response.json()["flagReasons"] == ["overrideNotAuthorized"]


async def test_override_without_a_contract_is_flagged_with_a_3_hour_stay(supervisor_desk, clock):
    visit = (await supervisor_desk.post_override(build_pass(carrier="ZZ"))).json()

    assert visit["flagReasons"] == ["overrideWithoutContract"]
    assert datetime.fromisoformat(visit["stayUntil"]) == clock() + timedelta(hours=3)


async def test_override_does_not_waive_the_guest_allowance(supervisor_desk):
    assert (await supervisor_desk.post_override(guestsFree=2)).status_code == 409


async def test_override_is_rejected_for_a_duplicate_that_was_not_shown(desk, supervisor_desk):
    await desk.create_visit()

    response = await supervisor_desk.post_override(reasons=["loungeFull"])

    assert (response.status_code, response.json()["reasons"]) == (409, ["duplicate"])


async def test_override_waives_a_duplicate_that_was_shown(desk, supervisor_desk):
    await desk.create_visit()

    response = await supervisor_desk.post_override(reasons=["duplicate"])

    assert (response.status_code, response.json()["flagged"]) == (201, False)


async def test_approved_override_records_both_people(desk, agent, supervisor, approved_write):
    visit = (await desk.post_override(ECONOMY_PASS, **approved_write)).json()

    assert (visit["agentId"], visit["approverId"]) == (str(agent.id), str(supervisor.id))


async def test_approval_is_valid_for_one_visit_only(desk, approved_write):
    assert (await desk.post_override(approval=approved_write["approval"])).status_code == 403


async def test_approval_spent_on_a_guest_does_not_also_authorize_an_admission(desk, approved_write):
    visit = await desk.create_visit(build_pass(docNumber="SECOND"))
    await desk.post_change(visit, "guests", guestsFree=1, overrideReason="Child", **approved_write)

    assert (await desk.post_override(ECONOMY_PASS, **approved_write)).status_code == 403


async def test_approval_spent_on_an_admission_does_not_also_authorize_a_guest(desk, approved_write):
    visit = (await desk.post_override(ECONOMY_PASS, **approved_write)).json()

    response = await desk.post_change(
        visit, "guests", guestsFree=1, overrideReason="Child", **approved_write
    )

    assert response.status_code == 403


async def test_approval_expires(desk, approved_write, clock):
    clock.advance_time(minutes=15)

    assert (await desk.post_override(**approved_write)).status_code == 403


async def test_approval_survives_a_late_upload(desk, approved_write, clock):
    occurred_at = clock()
    clock.advance_time(hours=5)

    response = await desk.post_override(ECONOMY_PASS, offline_at=occurred_at, **approved_write)

    assert response.json()["flagged"] is False


async def test_approval_is_denied_for_a_wrong_password(desk, supervisor):
    response = await desk.request_approval(str(uuid4()), supervisor.email, "wrong password")

    assert (response.status_code, response.json()["code"]) == (403, "approvalDenied")


async def test_approval_is_denied_for_an_agents_credentials(desk, agent):
    assert (await desk.request_approval(str(uuid4()), agent.email, PASSWORD)).status_code == 403


async def test_approval_is_denied_for_another_lounges_supervisor(desk, factory):
    outsider = await factory.create_user("supervisor")

    assert (await desk.request_approval(str(uuid4()), outsider.email, PASSWORD)).status_code == 403


async def test_repeated_failed_approvals_are_throttled(desk, supervisor):
    for _ in range(10):
        await desk.request_approval(str(uuid4()), supervisor.email, "wrong password")

    response = await desk.request_approval(str(uuid4()), supervisor.email, PASSWORD)

    assert response.status_code == 429
