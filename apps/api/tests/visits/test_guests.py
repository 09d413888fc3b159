from datetime import timedelta
from uuid import uuid4

from loungeway.visits.models import Visit

BILLED_GUEST = {"guestsPaid": 1, "guestFeeType": "billedToPartner"}
PAYING_GUEST = {"guestsPaid": 1, "guestFeeType": "paidAtDesk"}


async def test_added_guest_is_audited(desk, fetch_audit_entries):
    visit = await desk.create_visit()

    await desk.post_change(visit, "guests", guestsFree=1)

    entry = (await fetch_audit_entries("visit"))[-1]
    assert (entry.before, entry.after) == ({"guestsFree": 0}, {"guestsFree": 1})


async def test_counts_are_increments(desk):
    visit = await desk.create_visit(**BILLED_GUEST)

    assert (await desk.post_change(visit, "guests", **BILLED_GUEST)).json()["guestsPaid"] == 2


async def test_replay_adds_the_guest_once(desk):
    visit = await desk.create_visit()
    write = {"id": str(uuid4()), **BILLED_GUEST}
    await desk.post_change(visit, "guests", **write)

    assert (await desk.post_change(visit, "guests", **write)).json()["guestsPaid"] == 1


async def test_free_guest_above_the_allowance_is_rejected(desk):
    visit = await desk.create_visit(guestsFree=1)

    response = await desk.post_change(visit, "guests", guestsFree=1)

    assert response.json()["reasons"] == ["guestAllowanceExceeded"]


async def test_free_guest_moves_the_visit_to_the_contract_that_covers_it(
    desk, factory, partner, lounge, fetch_rows
):
    family = await factory.create_contract(partner, [lounge], guest_allowance=2, visit_rate=48)
    visit = await desk.create_visit(guestsFree=1)

    await desk.post_change(visit, "guests", guestsFree=1)

    [row] = await fetch_rows(Visit)
    assert (row.contract_id, row.visit_rate) == (family.id, 48)


async def test_free_guest_is_rejected_when_no_contract_covers_it_any_more(
    desk, factory, contract, agent, lounge
):
    visit = await factory.create_visit(lounge, agent, contract, guests_free=1, guest_allowance=2)

    response = await desk.post_change({"id": visit.id}, "guests", guestsFree=1)

    assert response.json()["reasons"] == ["guestAllowanceExceeded"]


async def test_guest_into_a_full_lounge_is_rejected(create_desk):
    desk = await create_desk(capacity=1)
    visit = await desk.create_visit()

    response = await desk.post_change(visit, "guests", guestsFree=1)

    assert response.json()["reasons"] == ["loungeFull"]


async def test_supervisor_overrides_the_capacity_for_a_guest(create_desk):
    desk = await create_desk("supervisor", capacity=1)
    visit = await desk.create_visit()

    response = await desk.post_change(visit, "guests", guestsFree=1, overrideReason="Child")

    assert (response.json()["guestsFree"], response.json()["verdict"]) == (1, "overridden")


async def test_agent_cannot_override_the_capacity_for_a_guest(desk):
    visit = await desk.create_visit()

    response = await desk.post_change(visit, "guests", guestsFree=1, overrideReason="Child")

    assert response.status_code == 403


async def test_guest_cannot_join_a_checked_out_visit(desk):
    visit = await desk.create_visit()
    await desk.post_change(visit, "checkout")

    response = await desk.post_change(visit, "guests", guestsFree=1)

    assert response.json()["code"] == "visitNotOpen"


async def test_second_fee_type_is_rejected_online(desk):
    visit = await desk.create_visit(**BILLED_GUEST)

    response = await desk.post_change(visit, "guests", **PAYING_GUEST)

    assert response.json()["code"] == "guestFeeTypeMismatch"


async def test_second_fee_type_flags_the_visit_offline(desk, clock):
    visit = await desk.create_visit(**BILLED_GUEST)

    response = await desk.post_change(visit, "guests", offline_at=clock(), **PAYING_GUEST)

    assert response.json()["flagReasons"] == ["guestFeeTypeMismatch"]


async def test_offline_guest_above_the_allowance_is_stored_flagged(desk, clock):
    visit = await desk.create_visit(guestsFree=1)

    changed = (await desk.post_change(visit, "guests", offline_at=clock(), guestsFree=1)).json()

    assert (changed["guestsFree"], changed["flagReasons"]) == (2, ["guestAllowanceExceeded"])


async def test_offline_guest_uploaded_after_the_check_out_is_stored(desk, clock):
    visit = await desk.create_visit()
    joined_at = clock() + timedelta(minutes=10)
    clock.advance_time(hours=1)
    await desk.post_change(visit, "checkout")

    changed = (await desk.post_change(visit, "guests", offline_at=joined_at, **BILLED_GUEST)).json()

    assert (changed["guestsPaid"], changed["flagged"]) == (1, False)
