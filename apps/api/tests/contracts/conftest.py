import pytest


@pytest.fixture
def terms(lounge):
    """A request body with the same terms as the `contract` fixture."""
    return {
        "name": "Business",
        "loungeIds": [str(lounge.id)],
        "validFrom": "2026-01-01",
        "validTo": "2028-12-31",
        "docTypes": ["boardingPass"],
        "cabins": ["J"],
        "tiers": [],
        "guestAllowance": 1,
        "guestFee": "25.00",
        "visitRate": "40.00",
        "currency": "GBP",
        "maxStayH": 3,
        "nextDayCutoffTime": None,
        "status": "active",
    }


@pytest.fixture
def create_contract(admin_client, partner, terms):
    return lambda **overrides: admin_client.post(
        "/contracts", json=terms | {"partnerId": str(partner.id)} | overrides
    )


@pytest.fixture
def update_contract(admin_client, contract, terms):
    return lambda **overrides: admin_client.put(
        f"/contracts/{contract.id}", json=terms | {"expectedVersion": contract.version} | overrides
    )
