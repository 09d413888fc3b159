from uuid import uuid4

import pytest

from tests.support.billing import APRIL, JUNE_TIME, MAY


def get_field_error_code(response):
    [error] = response.json()["fieldErrors"]
    return error["code"]


@pytest.mark.parametrize(("kind", "expected"), [("credit", "24.50"), ("debit", "55.50")])
async def test_adjustment_changes_the_next_open_month(
    billing, closed_visit, create_visit, clock, kind, expected
):
    await create_visit(check_in_at=clock.now)

    await billing.request_adjustment(closed_visit.id, kind, "15.50")

    assert await billing.get_amounts(MAY) == {"GBP": expected}


async def test_closed_statement_is_unchanged(billing, closed_visit):
    closed_statement = await billing.get_statement(APRIL)

    await billing.request_adjustment(closed_visit.id, "credit", "40")

    assert await billing.get_statement(APRIL) == closed_statement


async def test_line_names_the_visit_its_statement_and_the_reason(billing, closed_visit):
    adjustment_id = str(uuid4())

    await billing.request_adjustment(closed_visit.id, "credit", "40", id=adjustment_id)

    assert (await billing.get_statement(MAY))["adjustments"] == [
        {
            "id": adjustment_id,
            "visitId": str(closed_visit.id),
            "customerName": "FERREIRA/ISABEL MRS",
            "visitDay": "2027-04-15",
            "originalStatementNumber": "ST-202704-0001",
            "reason": "Disputed",
            "amount": "-40.00",
        }
    ]


async def test_adjustment_skips_closed_months(billing, closed_visit, clock):
    await billing.request_adjustment(closed_visit.id, "debit", "5")
    clock.now = JUNE_TIME
    await billing.close_month(MAY)

    await billing.request_adjustment(closed_visit.id, "debit", "7")

    assert await billing.get_amounts("2027-06") == {"GBP": "7.00"}


async def test_adjustment_is_audited(billing, closed_visit, fetch_audit_entries, admin):
    await billing.request_adjustment(closed_visit.id, "credit", "40")

    [entry] = await fetch_audit_entries("billingAdjustment")
    assert (entry.user_id, entry.after["amount"], entry.reason) == (admin.id, "-40.00", "Disputed")


async def test_repeated_request_adds_one_line(billing, closed_visit):
    adjustment_id = str(uuid4())
    await billing.request_adjustment(closed_visit.id, "credit", "40", id=adjustment_id)

    response = await billing.request_adjustment(closed_visit.id, "credit", "40", id=adjustment_id)

    assert response.status_code == 200
    assert await billing.get_amounts(MAY) == {"GBP": "-40.00"}


async def test_id_reused_with_another_amount_is_rejected(billing, closed_visit):
    adjustment_id = str(uuid4())
    await billing.request_adjustment(closed_visit.id, "credit", "10", id=adjustment_id)

    response = await billing.request_adjustment(closed_visit.id, "credit", "20", id=adjustment_id)

    assert response.json()["code"] == "adjustmentIdReused"


async def test_credits_cannot_exceed_what_was_billed(billing, closed_visit):
    await billing.request_adjustment(closed_visit.id, "credit", "30")

    response = await billing.request_adjustment(closed_visit.id, "credit", "10.01")

    assert get_field_error_code(response) == "creditExceedsCharge"


async def test_amount_must_fit_the_precision_of_the_currency(billing, closed_visit):
    response = await billing.request_adjustment(closed_visit.id, "debit", "0.005")

    assert get_field_error_code(response) == "tooManyDecimals"


@pytest.mark.parametrize("amount", ["0", "-5", "NaN", "1e30"])
async def test_amount_must_be_positive_and_bounded(billing, closed_visit, amount):
    assert (await billing.request_adjustment(closed_visit.id, "debit", amount)).status_code == 422


async def test_visit_in_an_open_month_cannot_be_adjusted(billing, create_visit):
    response = await billing.request_adjustment((await create_visit()).id, "credit", "40")

    assert response.json()["code"] == "visitNotOnClosedStatement"


async def test_charge_shows_the_net_amount_and_the_next_open_month(
    admin_client, billing, closed_visit
):
    await billing.request_adjustment(closed_visit.id, "credit", "15")

    charge = (await admin_client.get(f"/visits/{closed_visit.id}/charge")).json()

    assert (charge["billedAmount"], charge["netAmount"]) == ("40.00", "25.00")
    assert charge["adjustmentMonth"] == MAY
