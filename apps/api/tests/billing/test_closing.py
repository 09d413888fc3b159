from datetime import UTC, date, datetime

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from loungeway.billing.models import BillingPeriod
from loungeway.contracts.models import Contract
from loungeway.lounges.models import Lounge
from loungeway.partners.models import Partner
from loungeway.visits.models import Visit
from tests.support.billing import APRIL, APRIL_VISIT_TIME, MAY, BillingClient


def get_error(response):
    return response.status_code, response.json()["code"]


async def test_closing_stores_the_totals_and_who_closed(
    billing, create_visit, fetch_rows, admin, clock
):
    await create_visit(guests_paid=1, guest_fee_type="billedToPartner")

    await billing.close_month(APRIL)

    [period] = await fetch_rows(BillingPeriod)
    assert (period.state, period.visits, period.guests_paid, period.amount) == ("closed", 1, 1, 65)
    assert (period.closed_by, period.closed_at) == (admin.id, clock.now)


async def test_closing_is_audited(closed_visit, fetch_audit_entries, admin):
    [entry] = await fetch_audit_entries("billingPeriod")

    assert entry.user_id == admin.id
    assert entry.after == {
        "state": "closed",
        "partnerName": "Aurora Air",
        "month": APRIL,
        "currency": "GBP",
        "amount": "40.00",
        "statementNumber": "ST-202704-0001",
    }


async def test_currencies_close_together_with_consecutive_numbers(
    billing, create_visit, factory, partner, lounge
):
    await create_visit()
    await create_visit(await factory.create_contract(partner, [lounge], currency="KWD"))

    statements = (await billing.close_month(APRIL))["statements"]

    assert [row["statementNumber"] for row in statements] == ["ST-202704-0001", "ST-202704-0002"]


async def test_period_without_lines_gets_no_statement(
    billing, create_visit, factory, partner, lounge
):
    euro_contract = await factory.create_contract(partner, [lounge], currency="EUR")
    await create_visit(euro_contract, voided_at=APRIL_VISIT_TIME)
    await create_visit()

    [statement] = (await billing.close_month(APRIL))["statements"]

    assert (statement["currency"], statement["statementNumber"]) == ("GBP", "ST-202704-0001")


async def test_other_partners_stay_open(closed_visit, create_visit, factory, lounge, admin_client):
    solaris = await factory.create_partner(name="Solaris", code="S9")
    await create_visit(await factory.create_contract(solaris, [lounge]))

    month = await BillingClient(admin_client, solaris).get_month(APRIL)

    assert (month["state"], month["statements"][0]["amount"]) == ("open", "40.00")


async def test_closing_twice_changes_nothing(billing, closed_visit):
    closed_month = await billing.get_month(APRIL)

    response = await billing.request_close(APRIL)

    assert get_error(response) == (409, "monthAlreadyClosed")
    assert await billing.get_month(APRIL) == closed_month


@pytest.mark.parametrize(
    "amounts", [{"GBP": "39.99"}, {"EUR": "40.00"}, {}, {"GBP": "40.00", "EUR": "0.00"}]
)
async def test_other_amounts_than_the_current_are_rejected(billing, create_visit, amounts):
    await create_visit()

    response = await billing.request_close(APRIL, amounts)

    assert get_error(response) == (409, "totalsChanged")
    assert (await billing.get_month(APRIL))["state"] == "open"


async def test_current_month_cannot_be_closed(billing, create_visit, clock):
    await create_visit(check_in_at=clock.now)

    assert get_error(await billing.request_close(MAY)) == (409, "monthNotEnded")


@pytest.mark.parametrize(("hour", "minute", "expected_status"), [(6, 59, 409), (7, 0, 200)])
async def test_month_must_have_ended_in_a_contracted_lounge_without_visits(
    billing, create_visit, factory, partner, clock, hour, minute, expected_status
):
    pacific_lounge = await factory.create_lounge(timezone="America/Los_Angeles")
    await factory.create_contract(partner, [pacific_lounge])
    await create_visit()
    clock.now = datetime(2027, 5, 1, hour, minute, tzinfo=UTC)

    assert (await billing.request_close(APRIL)).status_code == expected_status


async def test_lounge_of_an_earlier_contract_does_not_delay_closing(
    billing, create_visit, factory, partner, clock
):
    pacific_lounge = await factory.create_lounge(timezone="America/Los_Angeles")
    await factory.create_contract(partner, [pacific_lounge], valid_to=date(2027, 3, 31))
    await create_visit()
    clock.now = datetime(2027, 5, 1, 0, 0, tzinfo=UTC)

    assert (await billing.request_close(APRIL)).status_code == 200


@pytest.mark.parametrize("overrides", [{}, {"contract": None}])
async def test_flagged_visit_blocks_closing(billing, create_visit, overrides):
    await create_visit()
    await create_visit(flagged=True, **overrides)

    assert get_error(await billing.request_close(APRIL)) == (409, "visitsFlagged")


async def test_flagged_visit_of_another_month_does_not_block_closing(billing, create_visit, clock):
    await create_visit()
    await create_visit(flagged=True, check_in_at=clock.now)

    assert (await billing.request_close(APRIL)).status_code == 200


async def test_month_without_lines_cannot_be_closed(billing):
    assert get_error(await billing.request_close(APRIL)) == (409, "nothingToBill")


async def test_exports_keep_the_names_and_time_zone_of_the_closing(
    billing, closed_visit, session_factory
):
    expected = (await billing.read_csv(APRIL), await billing.read_pdf_pages(APRIL))

    async with session_factory.begin() as session:
        await session.execute(update(Partner).values(name="Renamed", code="XX"))
        await session.execute(update(Contract).values(name="Renamed", visit_rate=99))
        await session.execute(update(Lounge).values(name="Renamed", timezone="Asia/Tokyo"))

    assert (await billing.read_csv(APRIL), await billing.read_pdf_pages(APRIL)) == expected


@pytest.mark.parametrize(
    "statement",
    [
        update(Visit).values(visit_rate=1),
        update(Visit).values(customer_name="Renamed"),
        update(Visit).values(billing_period_id=None),
        update(BillingPeriod).values(amount=1),
    ],
)
async def test_database_rejects_changes_to_a_closed_period(
    closed_visit, session_factory, statement
):
    async with session_factory() as session:
        with pytest.raises(IntegrityError, match="RestrictViolation"):
            await session.execute(statement)
