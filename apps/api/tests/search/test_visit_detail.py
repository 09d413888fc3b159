from uuid import uuid4

import pytest

from loungeway.billing.models import BillingPeriod


@pytest.fixture
def fetch_detail(supervisor_client):
    async def fetch(visit, client=supervisor_client):
        response = await client.get(f"/visits/{visit.id}/detail")
        assert response.status_code == 200
        return response.json()

    return fetch


@pytest.fixture
async def period(factory, partner):
    values = {"partner_id": partner.id, "month": "2027-05", "currency": "GBP"}
    return await factory.insert_row(BillingPeriod, values, {})


async def test_the_detail_names_everyone_involved(
    create_visit, fetch_detail, contract, agent, supervisor
):
    visit = await create_visit(contract, approver_id=supervisor.id)

    detail = await fetch_detail(visit)

    assert (detail["partner"]["name"], detail["contractName"]) == ("Aurora Air", "Business")
    assert (detail["agentName"], detail["approverName"]) == (agent.name, supervisor.name)


async def test_the_trail_holds_the_entries_of_the_visit_oldest_first(
    create_visit, fetch_detail, factory
):
    visit = await create_visit()
    await factory.create_audit_entry("visit", visit.id, "admit")
    await factory.create_audit_entry("visit", uuid4(), "refuse")
    await factory.create_audit_entry("visit", visit.id, "checkout")

    detail = await fetch_detail(visit)

    assert [entry["action"] for entry in detail["auditTrail"]] == ["admit", "checkout"]


async def test_an_unbilled_visit_has_no_billing(create_visit, fetch_detail):
    assert (await fetch_detail(await create_visit()))["billing"] is None


async def test_the_amount_includes_billed_guests(create_visit, fetch_detail, contract, period):
    visit = await create_visit(
        contract,
        billing_period_id=period.id,
        billing_month=period.month,
        guests_paid=1,
        guest_fee_type="billedToPartner",
    )

    billing = (await fetch_detail(visit))["billing"]

    assert (billing["state"], billing["amount"]) == ("open", "65.00")


async def test_an_agent_is_not_shown_the_amount(
    create_visit, fetch_detail, contract, period, agent_client
):
    visit = await create_visit(contract, billing_period_id=period.id, billing_month=period.month)

    billing = (await fetch_detail(visit, agent_client))["billing"]

    assert (billing["month"], billing["amount"]) == ("2027-05", None)


@pytest.mark.parametrize(("role", "expected_count"), [("agent", 0), ("supervisor", 1)])
async def test_a_repricing_is_in_the_trail_from_role_supervisor(
    create_visit, fetch_detail, factory, sign_in, lounge, role, expected_count
):
    visit = await create_visit()
    rates = {"before": {"visitRate": "40.00"}, "after": {"visitRate": "45.00"}}
    await factory.create_audit_entry("visit", visit.id, "update", **rates)
    client = await sign_in(await factory.create_user(role, [lounge]))

    assert len((await fetch_detail(visit, client))["auditTrail"]) == expected_count


async def test_a_closed_month_is_reported_with_its_statement_number(
    create_visit, fetch_detail, contract, period, admin_client, clock
):
    visit = await create_visit(contract, billing_period_id=period.id, billing_month=period.month)
    clock.advance_time(days=30)
    totals = [{"currency": "GBP", "amount": "40.00"}]
    await admin_client.post(f"/billing/{period.partner_id}/2027-05/close", json={"totals": totals})

    billing = (await fetch_detail(visit))["billing"]

    assert (billing["state"], billing["month"]) == ("closed", "2027-05")
    assert billing["statementNumber"]


async def test_a_visit_of_an_unassigned_lounge_is_forbidden(create_visit, admin_client, factory):
    visit = await create_visit(lounge_id=(await factory.create_lounge()).id)

    assert (await admin_client.get(f"/visits/{visit.id}/detail")).status_code == 403


async def test_an_unknown_visit_is_not_found(agent_client):
    assert (await agent_client.get(f"/visits/{uuid4()}/detail")).status_code == 404
