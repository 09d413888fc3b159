from dataclasses import asdict

import pytest

from loungeway.billing.assignment import assign_billing
from tests.support.billing import APRIL, APRIL_VISIT_TIME, BillingClient, build_offline_admission


@pytest.fixture
def billing(admin_client, partner):
    return BillingClient(admin_client, partner)


@pytest.fixture
def create_visit(factory, session_factory, lounge, agent, partner, contract):
    """Insert a visit, by default in April under `contract`, assigned as an admission is."""

    async def create(contract=contract, lounge=lounge, check_in_at=APRIL_VISIT_TIME, **overrides):
        partner_id = contract.partner_id if contract else partner.id
        async with session_factory.begin() as session:
            assignment = await assign_billing(
                session,
                partner_id=partner_id,
                contract_id=contract and contract.id,
                check_in_at=check_in_at,
                timezone=lounge.timezone,
            )
        values = {"partner_id": partner_id, "check_in_at": check_in_at, **asdict(assignment)}
        return await factory.create_visit(lounge, agent, contract, **values, **overrides)

    return create


@pytest.fixture
async def closed_visit(create_visit, billing):
    """A visit of GBP 40 on April's closed statement."""
    visit = await create_visit()
    await billing.close_month(APRIL)
    return visit


@pytest.fixture
def upload_visit(agent_client, lounge, agent, partner, contract):
    """Upload an offline admission through POST /visits and return the stored visit."""

    async def upload(occurred_at, lounge=lounge, **overrides):
        body = build_offline_admission(lounge, agent, partner, occurred_at, **overrides)
        return (await agent_client.post("/visits", json=body)).raise_for_status().json()

    return upload
