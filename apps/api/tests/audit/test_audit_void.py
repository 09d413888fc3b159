import asyncio

import pytest


@pytest.fixture
async def entry(factory, partner):
    return await factory.create_audit_entry("partner", partner.id, "update", after={"name": "A"})


def void_entry(client, entry_id, reason="Test data"):
    return client.post(f"/audit-entries/{entry_id}/void", json={"reason": reason})


async def test_voiding_appends_an_entry_that_refers_to_the_original(
    admin_client, admin, entry, fetch_audit_entries
):
    await void_entry(admin_client, entry.id)

    [void] = await fetch_audit_entries("auditEntry")
    assert (void.entity_id, void.action, void.user_id) == (str(entry.id), "void", admin.id)


async def test_a_void_entry_stays_listed_with_the_reason(admin_client, admin, entry):
    await void_entry(admin_client, entry.id)

    response = await admin_client.get("/audit-entries", params={"entity": "partner"})

    [item] = response.json()["items"]
    assert (item["void"]["userName"], item["void"]["reason"]) == (admin.name, "Test data")


async def test_only_one_of_two_concurrent_voids_succeeds(admin_client, entry):
    responses = await asyncio.gather(*(void_entry(admin_client, entry.id) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_a_void_cannot_be_voided(admin_client, entry, fetch_audit_entries):
    await void_entry(admin_client, entry.id)
    [void] = await fetch_audit_entries("auditEntry")

    assert (await void_entry(admin_client, void.id)).json()["code"] == "entryNotVoidable"


async def test_voiding_needs_a_reason(admin_client, entry):
    assert (await void_entry(admin_client, entry.id, reason=" ")).status_code == 422


async def test_an_unknown_entry_is_not_found(admin_client):
    assert (await void_entry(admin_client, 2**62)).status_code == 404


async def test_a_supervisor_cannot_void(supervisor_client, entry):
    assert (await void_entry(supervisor_client, entry.id)).status_code == 403
