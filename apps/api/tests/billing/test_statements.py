from datetime import UTC, datetime, timedelta
from decimal import Decimal
from uuid import uuid4

import pytest

from tests.support.billing import APRIL, APRIL_VISIT_TIME, MAY


async def test_three_visits_at_40_and_one_paid_guest_at_25_cost_145(billing, create_visit):
    await create_visit()
    await create_visit()
    await create_visit(guests_paid=1, guest_fee_type="billedToPartner")

    statement = await billing.get_statement(APRIL)

    assert (statement["visitCount"], statement["guestsBilled"]) == (3, 1)
    assert statement["amount"] == "145.00"


async def test_overridden_visit_is_billed(billing, create_visit):
    await create_visit(verdict="overridden", override_reason="Lounge full")

    assert await billing.get_amounts(APRIL) == {"GBP": "40.00"}


async def test_free_guests_cost_nothing(billing, create_visit):
    await create_visit(guests_free=1)

    assert await billing.get_amounts(APRIL) == {"GBP": "40.00"}


async def test_guests_who_paid_at_the_desk_are_listed_at_no_charge(billing, create_visit):
    await create_visit(guests_paid=2, guest_fee_type="paidAtDesk")

    [line] = await billing.list_lines(APRIL)

    assert (line["guestsPaidAtDesk"], line["guestAmount"]) == (2, "0.00")
    assert await billing.get_amounts(APRIL) == {"GBP": "40.00"}


@pytest.mark.parametrize("change", [{"flagged": True}, {"voided_at": APRIL_VISIT_TIME}])
async def test_flagged_or_void_visit_is_not_billed(billing, create_visit, change):
    billed_visit = await create_visit()
    await create_visit(**change)

    assert await billing.get_amounts(APRIL) == {"GBP": "40.00"}
    assert [line["visitId"] for line in await billing.list_lines(APRIL)] == [str(billed_visit.id)]


async def test_month_counts_the_visits_that_await_review(billing, create_visit, lounge):
    await create_visit(flagged=True)
    await create_visit(contract=None, flagged=True)
    await create_visit(flagged=True, voided_at=APRIL_VISIT_TIME)

    assert (await billing.get_month(APRIL))["flaggedLounges"] == [
        {"loungeId": str(lounge.id), "loungeName": "Skyline Lounge", "flaggedCount": 2}
    ]


@pytest.mark.parametrize(
    ("currency", "visit_rate", "guest_fee", "expected"),
    [
        ("GBP", "0.10", "0.20", "0.90"),
        ("JPY", "5500", "3300", "26400"),
        ("KWD", "12.345", "0.005", "37.050"),
    ],
)
async def test_amount_has_the_precision_of_its_currency(
    billing, create_visit, factory, partner, lounge, currency, visit_rate, guest_fee, expected
):
    contract = await factory.create_contract(
        partner,
        [lounge],
        currency=currency,
        visit_rate=Decimal(visit_rate),
        guest_fee=Decimal(guest_fee),
    )
    for _ in range(3):
        await create_visit(contract, guests_paid=1, guest_fee_type="billedToPartner")

    assert await billing.get_amounts(APRIL) == {currency: expected}


async def test_partner_has_one_statement_per_currency(
    billing, create_visit, factory, partner, lounge
):
    await create_visit()
    await create_visit(await factory.create_contract(partner, [lounge], currency="JPY"))

    assert await billing.get_amounts(APRIL) == {"GBP": "40.00", "JPY": "40"}


async def test_subtotals_are_per_lounge_and_contract(
    billing, create_visit, factory, partner, lounge, contract
):
    harbour = await factory.create_lounge(name="Harbour Lounge")
    first = await factory.create_contract(partner, [lounge], name="First", visit_rate=Decimal(70))
    await create_visit()
    await create_visit()
    await create_visit(first)
    await create_visit(contract, harbour)

    subtotals = (await billing.get_statement(APRIL))["subtotals"]

    assert [(row["loungeName"], row["contractName"], row["amount"]) for row in subtotals] == [
        ("Harbour Lounge", "Business", "40.00"),
        ("Skyline Lounge", "Business", "80.00"),
        ("Skyline Lounge", "First", "70.00"),
    ]


async def test_stay_across_midnight_is_billed_once_in_the_month_of_check_in(billing, create_visit):
    check_in_at = datetime(2027, 4, 30, 22, 30, tzinfo=UTC)
    await create_visit(
        check_in_at=check_in_at, state="closed", check_out_at=check_in_at + timedelta(hours=2)
    )

    assert await billing.get_amounts(APRIL) == {"GBP": "40.00"}
    assert await billing.get_amounts(MAY) == {}


async def test_pages_list_each_line_once_in_check_in_order(billing, create_visit):
    visits = [
        await create_visit(check_in_at=APRIL_VISIT_TIME + timedelta(minutes=minutes))
        for minutes in (5, 0, 0, 0, 3)
    ]

    lines = await billing.list_lines(APRIL, limit=2)

    visits.sort(key=lambda visit: (visit.check_in_at, visit.id))
    assert [line["visitId"] for line in lines] == [str(visit.id) for visit in visits]


async def test_query_count_does_not_grow_with_the_lines(
    billing, create_visit, factory, partner, lounge, executed_statements
):
    async def count_queries():
        executed_statements.clear()
        await billing.get_month(APRIL)
        await billing.list_lines(APRIL)
        return len(executed_statements)

    await create_visit()
    initial_count = await count_queries()
    for _ in range(3):
        await create_visit(await factory.create_contract(partner, [lounge]))

    assert await count_queries() == initial_count


async def test_currency_without_a_statement_is_not_found(admin_client, billing, create_visit):
    await create_visit()

    assert (await admin_client.get(f"{billing.url}/{APRIL}/EUR/lines")).status_code == 404


async def test_unknown_partner_is_not_found(admin_client):
    assert (await admin_client.get(f"/billing/{uuid4()}/{APRIL}")).status_code == 404


@pytest.mark.parametrize("month", ["2027-13", "2027-4", "0000-01", "April"])
async def test_invalid_month_is_rejected(admin_client, billing, month):
    assert (await admin_client.get(f"{billing.url}/{month}")).status_code == 422


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/billing?month=2027-04"),
        ("GET", "/billing/{id}/2027-04"),
        ("POST", "/billing/{id}/2027-04/close"),
        ("GET", "/billing/{id}/2027-04/GBP/lines"),
        ("GET", "/billing/{id}/2027-04/GBP/statement.pdf"),
        ("GET", "/billing/{id}/2027-04/GBP/statement.csv"),
        ("GET", "/visits/{id}/charge"),
        ("POST", "/visits/{id}/adjustments"),
    ],
)
async def test_supervisor_is_forbidden(supervisor_client, partner, method, path):
    response = await supervisor_client.request(method, path.format(id=partner.id))

    assert response.status_code == 403
