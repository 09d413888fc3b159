from datetime import datetime, timedelta

import pytest


@pytest.fixture
def create_stay(factory, lounge, agent):
    """Inserts a checked-out visit that starts at an ISO instant."""

    async def create(check_in, minutes=30, *, lounge=lounge, agent=agent, **overrides):
        check_in_at = datetime.fromisoformat(check_in)
        values = {"state": "closed", "check_out_at": check_in_at + timedelta(minutes=minutes)}
        return await factory.create_visit(
            lounge, agent, check_in_at=check_in_at, **(values | overrides)
        )

    return create


@pytest.fixture
def fetch_report(factory, sign_in, lounge):
    async def fetch(day, lounge=lounge):
        client = await sign_in(await factory.create_user("supervisor", [lounge]))
        response = await client.get("/traffic", params={"loungeId": str(lounge.id), "day": day})
        assert response.status_code == 200
        return response.json()

    return fetch
