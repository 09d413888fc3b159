import pytest

from tests.support.desk import Desk


@pytest.fixture
def desk(agent_client, agent, lounge, contract, clock):
    return Desk(agent_client, agent, lounge, clock)


@pytest.fixture
def supervisor_desk(supervisor_client, supervisor, lounge, contract, clock):
    return Desk(supervisor_client, supervisor, lounge, clock)


@pytest.fixture
def create_desk(factory, sign_in, partner, clock):
    """`await create_desk(capacity=1)` returns an agent's desk in a new lounge with contracts."""

    async def create(role="agent", **lounge_overrides):
        lounge = await factory.create_lounge(**lounge_overrides)
        await factory.create_contract(partner, [lounge], doc_types=["boardingPass", "voucher"])
        user = await factory.create_user(role, [lounge])
        return Desk(await sign_in(user), user, lounge, clock)

    return create


@pytest.fixture
async def voucher(factory, partner, lounge):
    await factory.create_contract(partner, [lounge], doc_types=["voucher"], visit_rate=30)
    return await factory.create_voucher(partner, code="HALO1234", uses_left=1)
