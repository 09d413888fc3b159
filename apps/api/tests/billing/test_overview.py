from decimal import Decimal

import pytest

from tests.support.billing import APRIL, APRIL_VISIT_TIME, MAY


@pytest.fixture
def get_overview(admin_client):
    async def get(month):
        return (await admin_client.get("/billing", params={"month": month})).json()

    return get


async def test_totals_are_summed_per_currency_only(get_overview, create_visit, factory, lounge):
    solaris = await factory.create_partner(name="Solaris", code="S9")
    await create_visit()
    await create_visit(await factory.create_contract(solaris, [lounge], visit_rate=Decimal("9.5")))
    await create_visit(await factory.create_contract(solaris, [lounge], currency="JPY"))

    assert (await get_overview(APRIL))["totals"] == [
        {"currency": "GBP", "amount": "49.50", "visitCount": 2},
        {"currency": "JPY", "amount": "40", "visitCount": 1},
    ]


async def test_closed_partner_shows_its_state_and_amount(get_overview, closed_visit):
    [item] = (await get_overview(APRIL))["items"]

    assert item["state"] == "closed"
    assert item["totals"] == [{"currency": "GBP", "amount": "40.00", "visitCount": 1}]


async def test_flagged_visits_are_counted_and_not_summed(get_overview, create_visit):
    await create_visit(flagged=True)

    [item] = (await get_overview(APRIL))["items"]

    assert (item["flaggedCount"], item["totals"]) == (1, [])


async def test_adjustment_is_in_the_amount(get_overview, billing, closed_visit):
    await billing.request_adjustment(closed_visit.id, "credit", "15")

    assert (await get_overview(MAY))["totals"] == [
        {"currency": "GBP", "amount": "-15.00", "visitCount": 0}
    ]


async def test_inactive_partner_is_listed_only_with_something_to_bill(
    get_overview, create_visit, factory, lounge
):
    await factory.create_partner(name="Meridian", code="M4", active=False)
    solaris = await factory.create_partner(name="Solaris", code="S9", active=False)
    await create_visit(await factory.create_contract(solaris, [lounge]))

    items = (await get_overview(APRIL))["items"]

    assert [item["partner"]["name"] for item in items] == ["Solaris", "Aurora Air"]


async def test_earlier_month_with_unclosed_lines_is_named(get_overview, create_visit):
    await create_visit()

    assert (await get_overview(MAY))["earlierOpenMonth"] == APRIL


async def test_earlier_month_with_only_void_visits_is_not_named(get_overview, create_visit):
    await create_visit(voided_at=APRIL_VISIT_TIME)

    assert (await get_overview(MAY))["earlierOpenMonth"] is None
