from decimal import Decimal

import pytest

DAY = "2027-05-11"
NOON = f"{DAY}T12:00Z"
REFUSAL = {"verdict": "refused", "state": "refused", "check_out_at": None}


async def test_partners_are_sorted_by_admissions(create_stay, fetch_report, factory, contract):
    solaris = await factory.create_partner(name="Solaris", code="S9")
    await create_stay(NOON, contract=contract)
    await create_stay(NOON, contract=contract, **REFUSAL)
    await create_stay(NOON, partner_id=solaris.id)
    await create_stay(NOON, partner_id=solaris.id)
    await create_stay(NOON)

    report = await fetch_report(DAY)

    names = [row["partner"] and row["partner"]["name"] for row in report["partners"]]
    assert names == ["Solaris", "Aurora Air", None]
    assert [row["admissionCount"] for row in report["partners"]] == [2, 1, 1]


async def test_a_refusal_counts_under_each_of_its_reasons(create_stay, fetch_report):
    await create_stay(NOON, reasons=["duplicate", "noContract"], **REFUSAL)
    await create_stay(NOON, reasons=["noContract"], **REFUSAL)
    await create_stay(NOON, reasons=["loungeFull"], verdict="overridden", override_reason="VIP")

    assert (await fetch_report(DAY))["refusals"] == [
        {"reason": "noContract", "refusalCount": 2},
        {"reason": "duplicate", "refusalCount": 1},
    ]


async def test_a_refusal_of_an_eligible_customer_has_no_reason(create_stay, fetch_report):
    await create_stay(NOON, **REFUSAL)

    assert (await fetch_report(DAY))["refusals"] == [{"reason": None, "refusalCount": 1}]


async def test_overrides_and_manual_entries_are_counted_per_agent(
    create_stay, fetch_report, agent, supervisor
):
    await create_stay(NOON, source="manual")
    await create_stay(NOON)
    await create_stay(NOON, agent=supervisor, verdict="overridden", override_reason="VIP")

    report = await fetch_report(DAY)

    fields = ("name", "admissionCount", "overrideCount", "manualEntryCount")
    assert [[row[field] for field in fields] for row in report["agents"]] == [
        [agent.name, 2, 0, 1],
        [supervisor.name, 1, 1, 0],
    ]


async def test_desk_fees_are_summed_per_currency(
    create_stay, fetch_report, factory, contract, partner, lounge
):
    yen_contract = await factory.create_contract(
        partner, [lounge], currency="JPY", guest_fee=Decimal(3000)
    )
    await create_stay(NOON, contract=contract, guests_paid=2, guest_fee_type="paidAtDesk")
    await create_stay(NOON, contract=contract, guests_paid=1, guest_fee_type="billedToPartner")
    await create_stay(NOON, contract=yen_contract, guests_paid=1, guest_fee_type="paidAtDesk")

    assert (await fetch_report(DAY))["agents"][0]["deskFees"] == [
        {"amount": "50.00", "currency": "GBP"},
        {"amount": "3000", "currency": "JPY"},
    ]


async def test_an_agent_cannot_read_traffic(agent_client, lounge):
    response = await agent_client.get("/traffic", params={"loungeId": str(lounge.id), "day": DAY})

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("is_assigned", "expected_code"), [(False, "loungeNotAssigned"), (True, "loungeNotConfigured")]
)
async def test_traffic_needs_an_assigned_lounge_with_a_location(
    factory, sign_in, is_assigned, expected_code
):
    lounge = await factory.create_lounge(lat=None, lng=None)
    client = await sign_in(await factory.create_user("admin", [lounge] if is_assigned else []))

    response = await client.get("/traffic", params={"loungeId": str(lounge.id), "day": DAY})

    assert response.json()["code"] == expected_code


async def test_the_query_count_does_not_grow_with_the_visits(
    create_stay, factory, lounge, supervisor_client, executed_statements
):
    async def count_queries():
        executed_statements.clear()
        await supervisor_client.get("/traffic", params={"loungeId": str(lounge.id), "day": DAY})
        return len(executed_statements)

    initial_count = await count_queries()
    for index in range(5):
        partner = await factory.create_partner(code=f"P{index}")
        agent = await factory.create_user("agent", [lounge])
        await create_stay(NOON, agent=agent, partner_id=partner.id, state="open", check_out_at=None)

    assert await count_queries() == initial_count
