from dataclasses import asdict
from decimal import Decimal

import pytest

from loungeway.billing.assignment import assign_billing
from loungeway.contracts.models import Contract
from loungeway.visits.models import Visit
from tests.support.responses import list_field_errors

NEW_PRICE = {"visitRate": "45.00", "guestFee": "25.00", "currency": "GBP"}


@pytest.fixture
async def billed_visit(factory, session_factory, lounge, agent, contract, clock):
    async with session_factory.begin() as session:
        assignment = await assign_billing(
            session,
            partner_id=contract.partner_id,
            contract_id=contract.id,
            check_in_at=clock(),
            timezone=lounge.timezone,
        )
    return await factory.create_visit(lounge, agent, contract, **asdict(assignment))


@pytest.fixture
def change_price(admin_client, contract):
    body = NEW_PRICE | {"expectedVersion": contract.version, "effectiveFrom": "2027-06-01"}
    return lambda **overrides: admin_client.post(
        f"/contracts/{contract.id}/price-change", json=body | overrides
    )


async def test_preview_states_the_difference(admin_client, contract, billed_visit):
    response = await admin_client.post(
        f"/contracts/{contract.id}/repricing-preview", json=NEW_PRICE
    )

    assert response.json()["differences"] == [
        {"currency": "GBP", "currentAmount": "40.00", "newAmount": "45.00", "difference": "5.00"}
    ]


async def test_corrected_rate_reprices_visits_of_open_periods(
    update_contract, billed_visit, fetch_rows
):
    await update_contract(visitRate="45.00")

    assert [visit.visit_rate for visit in await fetch_rows(Visit)] == [Decimal(45)]


async def test_stale_correction_reprices_nothing(update_contract, billed_visit, fetch_rows):
    await update_contract(visitRate="45.00", expectedVersion=0)

    assert [visit.visit_rate for visit in await fetch_rows(Visit)] == [Decimal(40)]


async def test_price_change_splits_the_contract_at_the_effective_date(change_price, fetch_rows):
    await change_price()

    contracts = sorted(await fetch_rows(Contract), key=lambda contract: contract.valid_from)
    assert [(str(c.valid_from), str(c.valid_to), c.visit_rate) for c in contracts] == [
        ("2026-01-01", "2027-05-31", Decimal(40)),
        ("2027-06-01", "2028-12-31", Decimal(45)),
    ]


async def test_price_change_copies_the_other_terms(change_price, terms):
    copy = (await change_price()).json()

    assert {key: copy[key] for key in terms} == terms | NEW_PRICE | {"validFrom": "2027-06-01"}


async def test_price_change_leaves_earlier_visits_alone(change_price, billed_visit, fetch_rows):
    await change_price()

    assert [visit.visit_rate for visit in await fetch_rows(Visit)] == [Decimal(40)]


async def test_price_change_audits_both_contracts(change_price, fetch_audit_entries):
    await change_price()

    assert [entry.action for entry in await fetch_audit_entries("contract")] == ["update", "create"]


async def test_repeated_price_change_conflicts(change_price):
    await change_price()

    assert (await change_price()).json()["code"] == "contractChanged"


@pytest.mark.parametrize(
    ("effective_from", "expected_code"),
    [("2027-05-12", "notInFuture"), ("2029-01-01", "outsideContract")],
)
async def test_rejects_an_effective_date_out_of_range(change_price, effective_from, expected_code):
    response = await change_price(effectiveFrom=effective_from)

    assert list_field_errors(response) == [("effectiveFrom", expected_code)]


async def test_effective_date_must_be_in_the_lounges_future(change_price, clock):
    # 23:30 UTC on 12 May is 00:30 on 13 May in London.
    clock.now = clock.now.replace(hour=23, minute=30)

    response = await change_price(effectiveFrom="2027-05-13")

    assert list_field_errors(response) == [("effectiveFrom", "notInFuture")]
