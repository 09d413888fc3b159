import pytest

from loungeway.visits.models import Visit
from tests.support.desk import build_pass


@pytest.fixture
def correct_visit(supervisor_client):
    def correct(visit, **changes):
        names = ("customerName", "guestsFree", "guestsPaid", "guestFeeType", "contractId")
        body = {name: visit[name] for name in names} | {"reason": "Typing error"} | changes
        return supervisor_client.post(f"/visits/{visit['id']}/correct", json=body)

    return correct


@pytest.fixture
def void_visit(admin_client):
    return lambda visit: admin_client.post(f"/visits/{visit['id']}/void", json={"reason": "Test"})


@pytest.fixture
async def closed_month_visit(desk, admin_client, partner, clock):
    clock.now = clock().replace(day=31, hour=22, minute=30)
    visit = await desk.create_visit(build_pass(flightDate="2027-05-31"))
    clock.advance_time(hours=1)
    totals = [{"currency": "GBP", "amount": "40.00"}]
    response = await admin_client.post(
        f"/billing/{partner.id}/2027-05/close", json={"totals": totals}
    )
    assert response.is_success, response.text
    return visit


async def test_correction_audits_the_change_and_its_reason(
    desk, correct_visit, fetch_audit_entries
):
    await correct_visit(await desk.create_visit(), customerName="Isabela Ferreira")

    entry = (await fetch_audit_entries("visit"))[-1]
    assert entry.before == {"customerName": "FERREIRA/ISABEL MRS"}
    assert (entry.after, entry.reason) == ({"customerName": "Isabela Ferreira"}, "Typing error")


async def test_correction_to_another_contract_takes_its_partner_and_rate(
    desk, correct_visit, factory, lounge, fetch_rows
):
    airline = await factory.create_partner(code="M4")
    other_contract = await factory.create_contract(airline, [lounge], visit_rate=55)

    await correct_visit(await desk.create_visit(), contractId=str(other_contract.id))

    [row] = await fetch_rows(Visit)
    assert (row.partner_id, row.visit_rate) == (airline.id, 55)


async def test_correction_cannot_exceed_the_allowance(desk, correct_visit):
    response = await correct_visit(await desk.create_visit(), guestsFree=2)

    assert response.json()["fieldErrors"][0]["field"] == "guestsFree"


async def test_correction_cannot_bill_a_refusal(desk, correct_visit, contract):
    refusal = await desk.create_visit(build_pass(carrier="ZZ"), verdict="refused")

    assert (await correct_visit(refusal, contractId=str(contract.id))).status_code == 409


async def test_void_keeps_the_visit_and_is_audited(desk, void_visit, admin, fetch_audit_entries):
    response = await void_visit(await desk.create_visit())

    entry = (await fetch_audit_entries("visit"))[-1]
    assert response.json()["voidReason"] == "Test"
    assert (entry.action, entry.user_id, entry.reason) == ("void", admin.id, "Test")


async def test_void_visit_is_not_a_duplicate(desk, void_visit):
    await void_visit(await desk.create_visit())

    assert (await desk.post_visit()).status_code == 201


async def test_void_removes_the_flag(desk, void_visit, clock):
    visit = await desk.create_visit(build_pass(cabin="Y"), offline_at=clock())

    assert (await void_visit(visit)).json()["flagged"] is False


async def test_void_visit_cannot_be_reopened(desk, void_visit):
    visit = await desk.create_visit()
    await void_visit(visit)

    assert (await desk.post_change(visit, "reopen")).json()["code"] == "visitVoid"


async def test_closed_month_blocks_a_correction(closed_month_visit, correct_visit):
    assert (await correct_visit(closed_month_visit, guestsFree=1)).status_code == 423


async def test_closed_month_blocks_a_void(closed_month_visit, void_visit):
    assert (await void_visit(closed_month_visit)).status_code == 423


async def test_closed_month_blocks_an_added_guest(closed_month_visit, desk):
    assert (await desk.post_change(closed_month_visit, "guests", guestsFree=1)).status_code == 423


async def test_closed_month_allows_a_check_out(closed_month_visit, desk):
    assert (await desk.post_change(closed_month_visit, "checkout")).json()["state"] == "closed"


async def test_correction_does_not_overwrite_a_guest_added_meanwhile(desk, correct_visit):
    visit = await desk.create_visit()
    await desk.post_change(visit, "guests", guestsFree=1)

    response = await correct_visit(
        visit, customerName="Isabela", expectedRevision=visit["revision"]
    )

    assert (response.status_code, response.json()["code"]) == (409, "visitChanged")
