from functools import partial

import pytest


@pytest.fixture
def create_visit(factory, lounge, agent):
    return partial(factory.create_visit, lounge, agent)


@pytest.fixture
def search_ids(agent_client):
    """`await search_ids(query="ana")` returns the ids on the first page."""

    async def search(client=agent_client, **params):
        response = await client.get("/search", params=params)
        assert response.status_code == 200
        return [item["id"] for item in response.json()["items"]]

    return search
