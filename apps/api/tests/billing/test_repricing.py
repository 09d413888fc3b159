from decimal import Decimal

import pytest

from loungeway.billing.amounts import ContractPrice
from loungeway.billing.repricing import apply_repricing, preview_repricing
from loungeway.visits.models import Visit
from tests.support.billing import APRIL, MAY

NEW_PRICE = ContractPrice(Decimal(45), Decimal(30), "GBP")


@pytest.fixture
def get_preview(session_factory, contract):
    async def get(price):
        async with session_factory.begin() as session:
            return (await preview_repricing(session, contract.id, price)).model_dump(mode="json")

    return get


@pytest.fixture
def reprice_contract(session_factory, contract, admin, clock):
    async def reprice(price):
        async with session_factory.begin() as session:
            await apply_repricing(session, contract, price, user_id=admin.id, now=clock.now)

    return reprice


async def test_preview_states_the_difference(get_preview, closed_visit, create_visit, clock):
    await create_visit(check_in_at=clock.now)
    await create_visit(check_in_at=clock.now, guests_paid=2, guest_fee_type="billedToPartner")

    assert await get_preview(NEW_PRICE) == {
        "visitCount": 2,
        "closedVisitCount": 1,
        "differences": [
            {
                "currency": "GBP",
                "currentAmount": "130.00",
                "newAmount": "150.00",
                "difference": "20.00",
            }
        ],
    }


async def test_preview_changes_nothing(get_preview, billing, create_visit):
    await create_visit()

    await get_preview(NEW_PRICE)

    assert await billing.get_amounts(APRIL) == {"GBP": "40.00"}


async def test_preview_of_another_currency_has_a_difference_in_each(get_preview, create_visit):
    await create_visit()

    preview = await get_preview(ContractPrice(Decimal(7000), Decimal(0), "JPY"))

    assert [(row["currency"], row["difference"]) for row in preview["differences"]] == [
        ("GBP", "-40.00"),
        ("JPY", "7000"),
    ]


async def test_only_open_months_are_repriced(
    reprice_contract, billing, closed_visit, create_visit, clock
):
    await create_visit(check_in_at=clock.now, guests_paid=1, guest_fee_type="billedToPartner")

    await reprice_contract(NEW_PRICE)

    assert await billing.get_amounts(APRIL) == {"GBP": "40.00"}
    assert await billing.get_amounts(MAY) == {"GBP": "75.00"}


async def test_other_contracts_keep_their_price(
    reprice_contract, billing, create_visit, factory, partner, lounge
):
    await create_visit(await factory.create_contract(partner, [lounge]))

    await reprice_contract(NEW_PRICE)

    assert await billing.get_amounts(APRIL) == {"GBP": "40.00"}


async def test_flagged_visit_is_repriced(reprice_contract, create_visit, fetch_rows):
    await create_visit(flagged=True)

    await reprice_contract(NEW_PRICE)

    assert [visit.visit_rate for visit in await fetch_rows(Visit)] == [45]


async def test_new_currency_moves_the_visits_to_its_period(reprice_contract, billing, create_visit):
    await create_visit()

    await reprice_contract(ContractPrice(Decimal("15.125"), Decimal(0), "KWD"))

    assert await billing.get_amounts(APRIL) == {"KWD": "15.125"}


async def test_repriced_visit_is_audited(reprice_contract, create_visit, fetch_audit_entries):
    visit = await create_visit()

    await reprice_contract(NEW_PRICE)

    [entry] = await fetch_audit_entries("visit")
    assert entry.entity_id == str(visit.id)
    assert entry.before == {"visitRate": "40.00", "guestFee": "25.00", "currency": "GBP"}
    assert entry.after == {"visitRate": "45.00", "guestFee": "30.00", "currency": "GBP"}


async def test_unchanged_price_writes_nothing(reprice_contract, create_visit, fetch_audit_entries):
    await create_visit()

    await reprice_contract(ContractPrice(Decimal(40), Decimal(25), "GBP"))

    assert await fetch_audit_entries("visit") == []
