"""Which statement a visit is on, through the routes that write visits and contracts."""

import time
from datetime import UTC, datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest

from loungeway.lounges.schemas import LoungeInput
from tests.support.billing import (
    APRIL,
    APRIL_VISIT_TIME,
    END_OF_APRIL_TIME,
    JUNE_TIME,
    MAY,
    START_OF_MAY_TIME,
    BillingClient,
    build_correction,
    build_offline_admission,
)
from tests.support.desk import Desk


@pytest.fixture
def server_in_tokyo():
    with pytest.MonkeyPatch.context() as patch:
        patch.setenv("TZ", "Asia/Tokyo")
        time.tzset()
        yield
    time.tzset()


@pytest.fixture
async def solaris(factory):
    return await factory.create_partner(name="Solaris", code="S9")


async def test_visit_at_2330_on_the_last_day_is_billed_in_the_month_of_the_lounge(
    server_in_tokyo, billing, factory, partner, sign_in, clock
):
    lounge = await factory.create_lounge(airport_iata="LAX", timezone="America/Los_Angeles")
    agent = await factory.create_user("agent", [lounge])
    await factory.create_contract(partner, [lounge])
    lounge_time = datetime(2027, 4, 30, 23, 30, tzinfo=ZoneInfo(lounge.timezone))
    device_time = lounge_time.astimezone(ZoneInfo("Asia/Kolkata"))
    clock.now = START_OF_MAY_TIME

    body = build_offline_admission(lounge, agent, partner, device_time)
    await (await sign_in(agent)).post("/visits", json=body)

    [row] = await billing.read_csv(APRIL)
    assert (row["Date"], row["Time"]) == ("2027-04-30", "23:30")
    assert await billing.get_amounts(MAY) == {}


async def test_refusal_is_not_billed(billing, upload_visit, clock):
    await upload_visit(clock.now, cabin="Y", verdict="refused")

    assert await billing.get_amounts(MAY) == {}


async def test_offline_visit_that_arrives_after_the_close_is_late_in_the_next_month(
    billing, closed_visit, upload_visit, clock
):
    clock.now = START_OF_MAY_TIME

    visit = await upload_visit(END_OF_APRIL_TIME)

    [line] = await billing.list_lines(MAY)
    assert (line["visitId"], line["isLate"]) == (visit["id"], True)
    assert await billing.get_amounts(APRIL) == {"GBP": "40.00"}


async def test_late_visit_in_a_new_currency_does_not_reopen_the_month(
    billing, closed_visit, create_visit, factory, partner, lounge
):
    await create_visit(await factory.create_contract(partner, [lounge], currency="EUR"))

    assert await billing.get_amounts(APRIL) == {"GBP": "40.00"}
    assert await billing.get_amounts(MAY) == {"EUR": "40.00"}


async def test_late_visit_skips_every_closed_month(billing, closed_visit, create_visit, clock):
    await create_visit(check_in_at=clock.now)
    clock.now = JUNE_TIME
    await billing.close_month(MAY)

    await create_visit()

    assert await billing.get_amounts("2027-06") == {"GBP": "40.00"}


async def test_late_flagged_visit_can_be_accepted(
    billing, closed_visit, upload_visit, supervisor_client, contract
):
    visit = await upload_visit(END_OF_APRIL_TIME)

    body = {"reason": "The tablet was offline", "contractId": str(contract.id)}
    await supervisor_client.post(f"/visits/{visit['id']}/accept", json=body)

    assert visit["flagged"]
    assert await billing.get_amounts(MAY) == {"GBP": "40.00"}


async def test_complimentary_visit_is_on_no_statement(
    billing, upload_visit, supervisor_client, clock
):
    visit = await upload_visit(clock.now, cabin="Y")

    body = {"reason": "Goodwill", "contractId": None}
    await supervisor_client.post(f"/visits/{visit['id']}/accept", json=body)

    month = await billing.get_month(MAY)
    assert (month["statements"], month["flaggedLounges"]) == ([], [])


async def test_correction_to_another_currency_moves_the_visit(
    billing, create_visit, supervisor_client, factory, partner, lounge
):
    visit = await create_visit()
    yen_contract = await factory.create_contract(partner, [lounge], currency="JPY", visit_rate=7000)

    await supervisor_client.post(f"/visits/{visit.id}/correct", json=build_correction(yen_contract))

    assert await billing.get_amounts(APRIL) == {"JPY": "7000"}


async def test_correction_to_a_partner_whose_month_is_closed_makes_the_visit_late(
    billing, closed_visit, create_visit, admin_client, factory, solaris, lounge, contract
):
    visit = await create_visit(await factory.create_contract(solaris, [lounge]))

    await admin_client.post(f"/visits/{visit.id}/correct", json=build_correction(contract))

    assert [line["isLate"] for line in await billing.list_lines(MAY)] == [True]
    assert await BillingClient(admin_client, solaris).get_amounts(APRIL) == {}


@pytest.mark.parametrize("action", ["correct", "void"])
async def test_visit_in_a_closed_month_is_locked(closed_visit, admin_client, contract, action):
    body = build_correction(contract, customerName="RENAMED/ANA")

    response = await admin_client.post(f"/visits/{closed_visit.id}/{action}", json=body)

    assert (response.status_code, response.json()["code"]) == (423, "periodClosed")


async def test_visit_in_a_closed_month_can_be_checked_out(
    billing, upload_visit, agent_client, agent, clock
):
    clock.now = datetime(2027, 4, 30, 22, 30, tzinfo=UTC)
    visit = await upload_visit(clock.now)
    clock.advance_time(hours=1)
    await billing.close_month(APRIL)

    write = {"id": str(uuid4()), "occurredAt": clock.now.isoformat(), "agentId": str(agent.id)}
    response = await agent_client.post(
        f"/visits/{visit['id']}/checkout", json=write | {"capturedOffline": False}
    )

    assert response.json()["state"] == "closed"


async def test_offline_guest_that_arrives_after_the_close_is_rejected_and_not_acknowledged(
    closed_visit, agent_client, agent, lounge, clock
):
    desk, write_id = Desk(agent_client, agent, lounge, clock), str(uuid4())

    response = await desk.post_change(
        {"id": closed_visit.id}, "guests", id=write_id, offline_at=APRIL_VISIT_TIME, guestsFree=1
    )

    assert (response.status_code, response.json()["code"]) == (423, "periodClosed")
    assert (await agent_client.get(f"/desk-writes/{write_id}")).status_code == 404


async def test_visit_keeps_its_month_when_its_lounge_changes_time_zone(
    billing, create_visit, admin_client, lounge
):
    await create_visit(check_in_at=END_OF_APRIL_TIME)
    values = LoungeInput.model_validate(lounge).model_dump() | {"timezone": "Asia/Tokyo"}

    (await admin_client.put(f"/lounges/{lounge.id}", json=values)).raise_for_status()

    assert await billing.get_amounts(APRIL) == {"GBP": "40.00"}
    assert await billing.get_amounts(MAY) == {}


async def test_rate_changed_mid_month_bills_each_visit_at_the_rate_of_its_day(
    billing, upload_visit, admin_client, contract, clock
):
    await upload_visit(clock.now)
    change = {"visitRate": "55", "guestFee": "25", "currency": "GBP"}
    change |= {"expectedVersion": contract.version, "effectiveFrom": "2027-05-15"}
    await admin_client.post(f"/contracts/{contract.id}/price-change", json=change)
    clock.advance_time(days=3)

    await upload_visit(clock.now - timedelta(days=1))
    await upload_visit(clock.now)

    lines = await billing.list_lines(MAY)
    assert [line["amount"] for line in lines] == ["40.00", "40.00", "55.00"]
