from datetime import timedelta
from uuid import uuid4

import pytest


@pytest.fixture
def list_entries(admin_client):
    async def fetch(**params):
        response = await admin_client.get("/audit-entries", params=params)
        assert response.status_code == 200
        return response.json()["items"]

    return fetch


async def test_an_edit_lists_its_author_subject_and_changed_fields(
    admin_client, admin, lounge, list_entries
):
    fields = {"airportIata": "LHR", "terminal": lounge.terminal, "timezone": lounge.timezone}
    await admin_client.put(
        f"/lounges/{lounge.id}", json=fields | {"name": lounge.name, "capacity": 80}
    )

    [entry] = await list_entries()

    assert (entry["userName"], entry["subjectName"]) == (admin.name, "Skyline Lounge")
    assert entry["changes"] == [{"field": "capacity", "before": 50, "after": 80}]


async def test_ids_in_changes_become_names(factory, lounge, agent, list_entries):
    harbour = await factory.create_lounge(name="Harbour Lounge")
    before, after = {"loungeIds": [lounge.id]}, {"loungeIds": [lounge.id, harbour.id]}
    await factory.create_audit_entry("user", agent.id, "update", before=before, after=after)

    [entry] = await list_entries()

    assert entry["changes"] == [
        {
            "field": "loungeIds",
            "before": "Skyline Lounge",
            "after": "Harbour Lounge, Skyline Lounge",
        }
    ]


async def test_empty_and_bookkeeping_fields_are_not_changes(factory, list_entries):
    after = {"id": uuid4(), "version": 7, "tiers": [], "gate": None, "terminal": ""}
    await factory.create_audit_entry("contract", uuid4(), "create", after=after)

    assert (await list_entries())[0]["changes"] == []


async def test_amounts_take_the_currency_of_their_subject(factory, contract, list_entries):
    await factory.create_audit_entry("contract", contract.id, "update", after={"guestFee": "30"})

    assert (await list_entries())[0]["currency"] == "GBP"


async def test_a_deleted_record_is_named_from_its_snapshot(factory, list_entries):
    await factory.create_audit_entry("device", uuid4(), "delete", before={"name": "Desk reader"})

    assert (await list_entries())[0]["subjectName"] == "Desk reader"


@pytest.mark.parametrize("params", [{"entity": "partner"}, {"action": "create"}])
async def test_a_filter_keeps_the_matching_entries(factory, list_entries, params):
    await factory.create_audit_entry("visit", uuid4(), "admit")
    entry = await factory.create_audit_entry("partner", uuid4(), "create")

    assert [item["id"] for item in await list_entries(**params)] == [entry.id]


async def test_the_user_filter_keeps_one_author(factory, agent, list_entries):
    await factory.create_audit_entry("visit", uuid4(), "checkout")
    entry = await factory.create_audit_entry("visit", uuid4(), "admit", user_id=agent.id)

    assert [item["id"] for item in await list_entries(userId=str(agent.id))] == [entry.id]


async def test_the_time_range_includes_its_start_but_not_its_end(factory, clock, list_entries):
    times = [clock() + timedelta(hours=offset) for offset in range(3)]
    entries = [await factory.create_audit_entry("visit", uuid4(), "admit", at=at) for at in times]

    items = await list_entries(since=times[1].isoformat(), until=times[2].isoformat())

    assert [item["id"] for item in items] == [entries[1].id]


async def test_pages_run_from_the_newest_entry_to_the_oldest(factory, admin_client):
    ids = [(await factory.create_audit_entry("visit", uuid4(), "admit")).id for _ in range(3)]

    first_page = (await admin_client.get("/audit-entries", params={"limit": 2})).json()
    params = {"limit": 2, "cursor": first_page["nextCursor"]}
    last_page = (await admin_client.get("/audit-entries", params=params)).json()

    assert [item["id"] for item in first_page["items"] + last_page["items"]] == ids[::-1]
    assert last_page["nextCursor"] is None


async def test_a_supervisor_cannot_read_the_log(supervisor_client):
    assert (await supervisor_client.get("/audit-entries")).status_code == 403


async def test_the_query_count_does_not_grow_with_the_entries(
    factory, lounge, list_entries, executed_statements
):
    async def count_queries():
        executed_statements.clear()
        await list_entries()
        return len(executed_statements)

    initial_count = await count_queries()
    for _ in range(5):
        user = await factory.create_user("agent", [lounge])
        visit = await factory.create_visit(lounge, user)
        await factory.create_audit_entry("visit", visit.id, "admit", user_id=user.id)

    assert await count_queries() == initial_count
