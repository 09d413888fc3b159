from datetime import datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import text

from loungeway.visits.models import Visit
from tests.support.desk import build_pass


async def test_eligible_pass_opens_a_visit_under_its_contract(desk, contract, agent):
    visit = await desk.create_visit()

    assert (visit["state"], visit["verdict"], visit["flagged"]) == ("open", "admitted", False)
    assert (visit["contractId"], visit["agentId"]) == (str(contract.id), str(agent.id))


async def test_visit_stores_its_price_and_billing_period(desk, fetch_rows):
    await desk.create_visit()

    [visit] = await fetch_rows(Visit)
    assert (visit.visit_rate, visit.guest_fee, visit.currency) == (40, 25, "GBP")
    assert visit.billing_month == "2027-05"
    assert visit.billing_period_id is not None


async def test_admission_is_audited(desk, agent, fetch_audit_entries):
    visit = await desk.create_visit()

    [entry] = await fetch_audit_entries("visit")
    assert (entry.action, entry.entity_id, entry.user_id) == ("admit", visit["id"], agent.id)


@pytest.fixture
async def reject_audit_entries(desk, session_factory):
    async with session_factory.begin() as session:
        await session.execute(
            text("ALTER TABLE audit_entries ADD CONSTRAINT reject_all CHECK (false) NOT VALID")
        )
    yield
    async with session_factory.begin() as session:
        await session.execute(text("ALTER TABLE audit_entries DROP CONSTRAINT reject_all"))


@pytest.mark.usefixtures("reject_audit_entries")
async def test_visit_is_not_stored_without_its_audit_entry(desk, fetch_rows):
    response = await desk.post_visit()

    assert response.status_code == 500
    assert await fetch_rows(Visit) == []


async def test_replayed_id_returns_the_stored_visit(desk, fetch_audit_entries):
    visit = await desk.create_visit()

    response = await desk.post_visit(id=visit["id"])

    assert (response.status_code, response.json()) == (200, visit)
    assert len(await fetch_audit_entries("visit")) == 1


async def test_id_of_another_lounges_visit_discloses_nothing(desk, create_desk):
    visit = await desk.create_visit()
    other_desk = await create_desk()

    response = await other_desk.post_visit(id=visit["id"])

    assert (response.json()["code"], response.json()["visit"]) == ("writeIdReused", None)


@pytest.mark.parametrize(
    ("document", "reason"),
    [
        (build_pass(carrier="ZZ", flightNo="ZZ1"), "noContract"),
        (build_pass(cabin="Y"), "cabinOrTierNotEligible"),
        (build_pass(fromAirport="CDG"), "wrongAirport"),
        (build_pass(flightDate="2027-05-13"), "flightNotToday"),
    ],
)
async def test_ineligible_pass_is_rejected_and_not_stored(desk, fetch_rows, document, reason):
    response = await desk.post_visit(document)

    assert (response.status_code, response.json()["reasons"]) == (409, [reason])
    assert await fetch_rows(Visit) == []


async def test_flight_that_leaves_within_30_minutes_is_rejected(desk, factory, clock):
    await factory.create_flight(sched=clock() + timedelta(minutes=29))

    assert (await desk.post_visit()).json()["reasons"] == ["departsTooSoon"]


async def test_free_guests_above_the_allowance_are_rejected(desk):
    assert (await desk.post_visit(guestsFree=2)).json()["reasons"] == ["guestAllowanceExceeded"]


async def test_paid_guests_need_a_fee_type(desk):
    assert (await desk.post_visit(guestsPaid=1)).status_code == 422


async def test_party_above_the_capacity_is_rejected(create_desk):
    desk = await create_desk(capacity=1)

    assert (await desk.post_visit(guestsFree=1)).json()["reasons"] == ["loungeFull"]


async def test_online_check_in_uses_the_servers_clock(desk, clock):
    visit = await desk.create_visit(occurredAt=(clock() - timedelta(hours=1)).isoformat())

    assert datetime.fromisoformat(visit["checkInAt"]) == clock()


async def test_online_visit_belongs_to_the_caller(desk, agent, supervisor):
    visit = await desk.create_visit(agentId=str(supervisor.id))

    assert visit["agentId"] == str(agent.id)


async def test_duplicate_at_another_lounge_of_the_airport_names_that_lounge(desk, create_desk):
    await desk.create_visit()
    other_desk = await create_desk(name="Garden Lounge")

    body = (await other_desk.post_visit()).json()

    assert body["reasons"] == ["duplicate"]
    assert body["duplicateOf"]["loungeName"] == "Skyline Lounge"


async def test_connecting_leg_at_another_airport_is_not_a_duplicate(desk, create_desk):
    await desk.create_visit()
    other_desk = await create_desk(airport_iata="MAN")

    assert (await other_desk.post_visit(build_pass(fromAirport="MAN"))).status_code == 201


async def test_two_travellers_on_one_booking_are_both_admitted(desk):
    await desk.create_visit()

    response = await desk.post_visit(build_pass(customerName="FERREIRA/RUI", sequenceNumber="26"))

    assert response.status_code == 201


async def test_carrier_alias_finds_the_partners_contract(desk, factory, lounge):
    airline = await factory.create_partner(code="U2", carrier_aliases=["EZY"])
    await factory.create_contract(airline, [lounge])

    visit = await desk.create_visit(build_pass(carrier="EZY", flightNo="EZY8724"))

    assert (visit["partnerId"], visit["flightNo"]) == (str(airline.id), "U28724")


async def test_frequent_flyer_carrier_is_billed_for_a_listed_tier(desk, factory, lounge):
    airline = await factory.create_partner(code="M4")
    await factory.create_contract(airline, [lounge], tiers=["Gold"])

    visit = await desk.create_visit(build_pass(cabin="Y", tier="Gold", frequentFlyerCarrier="M4"))

    assert visit["partnerId"] == str(airline.id)


async def test_only_the_last_four_digits_of_a_payment_card_are_kept(
    desk, factory, lounge, fetch_audit_entries
):
    bank = await factory.create_partner(code="AT", kind="card")
    await factory.create_contract(bank, [lounge], doc_types=["membership"])
    card = build_pass(docType="membership", partnerId=str(bank.id), docNumber="4111 1111 1111 9876")

    visit = await desk.create_visit(card)

    [entry] = await fetch_audit_entries("visit")
    assert visit["docNumber"] == entry.after["docNumber"] == "9876"


async def test_refusal_is_logged_and_not_billed(desk, fetch_rows, fetch_audit_entries):
    reasons = ["cabinOrTierNotEligible"]

    await desk.create_visit(build_pass(cabin="Y"), verdict="refused", reasons=reasons)

    [visit] = await fetch_rows(Visit)
    assert (visit.state, visit.reasons, visit.billing_period_id) == ("refused", reasons, None)
    assert [entry.action for entry in await fetch_audit_entries("visit")] == ["refuse"]


async def test_refusal_does_not_make_a_later_admission_a_duplicate(desk):
    await desk.create_visit(verdict="refused")

    assert (await desk.post_visit()).status_code == 201


async def test_unknown_partner_id_counts_as_no_contract(desk):
    card = build_pass(docType="membership", partnerId=str(uuid4()))

    assert (await desk.post_visit(card)).json()["reasons"] == ["noContract"]
