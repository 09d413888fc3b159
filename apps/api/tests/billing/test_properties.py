from collections import Counter
from datetime import UTC, datetime
from decimal import Decimal
from random import Random

import pytest

from tests.support.billing import BillingClient
from tests.support.billing_simulation import MONTHS, BillingSimulation

LOUNGES = [
    ("LAX", "America/Los_Angeles", "GBP"),
    ("NRT", "Asia/Tokyo", "JPY"),
    ("KWI", "Asia/Kuwait", "KWD"),
]


@pytest.fixture(params=[1, 2, 3])
async def simulation(request, factory, sign_in, clock):
    """Two partners in three time zones and currencies, across the ends of April and May."""
    partners = [await factory.create_partner(code=code) for code in ("A7", "S9")]
    contracts_by_lounge = {}
    for airport, timezone, currency in LOUNGES:
        lounge = await factory.create_lounge(airport_iata=airport, timezone=timezone)
        contracts_by_lounge[lounge] = [
            await factory.create_contract(partner, [lounge], currency=currency)
            for partner in partners
        ]
    admin = await factory.create_user("admin", list(contracts_by_lounge))
    simulation = BillingSimulation(
        Random(request.param), await sign_in(admin), admin, clock, partners, contracts_by_lounge
    )
    for month, day in ((4, 30), (5, 31)):
        clock.now = datetime(2027, month, day, tzinfo=UTC)
        await simulation.run_steps(60)
    return simulation


async def read_consistent_statement(billing, month, statement):
    """Assert that the lines, the total, the CSV and the PDF agree, and return the lines."""
    currency, total = statement["currency"], Decimal(statement["amount"])
    lines = await billing.list_lines(month, currency, limit=7)
    entries = [(row["visitId"], row["amount"]) for row in lines + statement["adjustments"]]
    csv_rows = await billing.read_csv(month, currency)
    pdf_text = " ".join(await billing.read_pdf_pages(month, currency))

    assert sum(Decimal(amount) for _, amount in entries) == total
    assert [(row["Visit ID"], row["Amount"]) for row in csv_rows] == entries
    assert f"Total {currency} {total:,f} " in pdf_text
    assert pdf_text.count("FERREIRA/ISABEL MRS") == len(entries)
    for line in lines:
        guest_fees = [line["guestAmount"]] if line["guestsBilled"] else []
        amounts = [f"{Decimal(x):,f}" for x in (line["visitRate"], *guest_fees, line["amount"])]
        assert " ".join([line["docNumber"], line["flightNo"], *amounts]) in pdf_text
    return lines


async def test_every_billable_visit_is_on_one_statement_whose_formats_agree(simulation):
    billed_visits, adjustments = [], Counter()
    for partner in simulation.partners.values():
        billing = BillingClient(simulation.client, partner)
        for month in MONTHS:
            assert await billing.get_overview_amounts(month) == await billing.get_amounts(month)
            for statement in (await billing.get_month(month))["statements"]:
                billed_visits += [
                    (line["visitId"], (partner.id, statement["currency"], Decimal(line["amount"])))
                    for line in await read_consistent_statement(billing, month, statement)
                ]
                for adjustment in statement["adjustments"]:
                    adjustments[adjustment["visitId"]] += Decimal(adjustment["amount"])

    assert sorted(billed_visits) == sorted(simulation.get_expected_amounts().items())
    assert adjustments == simulation.adjustments
    assert adjustments, "The seed must reach a closed month and an adjustment"
