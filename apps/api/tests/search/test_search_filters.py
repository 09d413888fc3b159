from datetime import datetime

import pytest


async def test_a_result_names_its_lounge_and_partner(create_visit, agent_client, contract):
    await create_visit(contract, guests_free=1, guests_paid=2, guest_fee_type="paidAtDesk")

    [item] = (await agent_client.get("/search")).json()["items"]

    assert (item["loungeName"], item["partner"]["name"]) == ("Skyline Lounge", "Aurora Air")
    assert (item["timezone"], item["guestCount"]) == ("Europe/London", 3)


async def test_a_void_visit_is_listed_as_void(create_visit, agent_client, clock):
    await create_visit(voided_at=clock(), void_reason="Entered twice")

    [item] = (await agent_client.get("/search")).json()["items"]

    assert item["isVoid"]


async def test_the_verdict_filter_keeps_one_verdict(create_visit, search_ids):
    await create_visit()
    refusal = await create_visit(verdict="refused", state="refused")

    assert await search_ids(verdict="refused") == [str(refusal.id)]


async def test_the_agent_filter_keeps_one_agent(create_visit, search_ids, supervisor):
    await create_visit()
    visit = await create_visit(agent_id=supervisor.id)

    assert await search_ids(agentId=str(supervisor.id), query="isabel") == [str(visit.id)]


async def test_the_lounge_filter_keeps_one_lounge(
    create_visit, search_ids, factory, sign_in, lounge
):
    harbour = await factory.create_lounge()
    client = await sign_in(await factory.create_user("agent", [lounge, harbour]))
    await create_visit()
    visit = await create_visit(lounge_id=harbour.id)

    assert await search_ids(client, loungeId=str(harbour.id)) == [str(visit.id)]


async def test_the_day_range_follows_each_lounge(
    create_visit, search_ids, factory, sign_in, lounge
):
    harbour = await factory.create_lounge(timezone="Asia/Singapore")
    client = await sign_in(await factory.create_user("agent", [lounge, harbour]))
    before_london_day = datetime.fromisoformat("2027-05-10T20:00Z")
    after_singapore_day = datetime.fromisoformat("2027-05-11T20:00Z")
    await create_visit(check_in_at=before_london_day)
    await create_visit(check_in_at=after_singapore_day, lounge_id=harbour.id)
    london_visit = await create_visit(check_in_at=after_singapore_day)
    singapore_visit = await create_visit(check_in_at=before_london_day, lounge_id=harbour.id)

    ids = await search_ids(client, fromDay="2027-05-11", toDay="2027-05-11")

    assert ids == [str(london_visit.id), str(singapore_visit.id)]


async def test_only_assigned_lounges_with_a_location_are_searched(
    create_visit, search_ids, factory, sign_in
):
    unlocated_lounge = await factory.create_lounge(lat=None, lng=None)
    client = await sign_in(await factory.create_user("admin", [unlocated_lounge]))
    await create_visit()
    await create_visit(lounge_id=unlocated_lounge.id)

    assert await search_ids(client, query="isabel", fromDay="2027-01-01") == []


async def test_filtering_by_an_unassigned_lounge_is_forbidden(agent_client, factory):
    other_lounge = await factory.create_lounge()

    response = await agent_client.get("/search", params={"loungeId": str(other_lounge.id)})

    assert (response.status_code, response.json()["code"]) == (403, "loungeNotAssigned")


@pytest.mark.parametrize(
    "params",
    [
        {"fromDay": "2027-05-12", "toDay": "2027-05-11"},
        {"query": "a" * 101},
        {"query": "a\x00b"},
        {"limit": 201},
        {"cursor": "not a cursor"},
        {"cursor": "WzFd"},
    ],
)
async def test_invalid_parameters_are_rejected(agent_client, params):
    assert (await agent_client.get("/search", params=params)).status_code == 422


@pytest.mark.parametrize("query", ["", "isabel"])
async def test_pages_neither_repeat_nor_skip_visits(create_visit, agent_client, clock, query):
    visits = [await create_visit() for _ in range(5)]
    params = {"query": query, "limit": 2}
    ids = []

    for _ in range(3):
        page = (await agent_client.get("/search", params=params)).json()
        ids += [item["id"] for item in page["items"]]
        params["cursor"] = page["nextCursor"]
        clock.advance_time(minutes=1)
        await create_visit()

    assert ids == sorted((str(visit.id) for visit in visits), reverse=True)
    assert params["cursor"] is None


async def test_the_agent_options_are_the_staff_of_the_callers_lounges(
    create_visit, agent_client, factory, agent
):
    await factory.create_user("agent", [await factory.create_lounge()])
    former_agent = await factory.create_user("agent", [], name="Former Agent", active=False)
    await create_visit(agent_id=former_agent.id)

    response = await agent_client.get("/search/agents")

    assert [user["name"] for user in response.json()] == ["Former Agent", agent.name]


async def test_the_query_count_does_not_grow_with_the_results(
    create_visit, search_ids, factory, executed_statements
):
    async def count_queries():
        executed_statements.clear()
        await search_ids(query="isabel")
        return len(executed_statements)

    await create_visit()
    initial_count = await count_queries()
    for index in range(5):
        await create_visit(partner_id=(await factory.create_partner(code=f"P{index}")).id)

    assert await count_queries() == initial_count
