import asyncio
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from loungeway.partners.models import Partner
from tests.support.responses import list_field_errors

BODY = {"name": "Solaris", "code": "S9", "colour": "#c2410c", "kind": "airline"}


async def test_creates_an_active_partner(admin_client):
    response = await admin_client.post("/partners", json=BODY | {"carrierAliases": ["SOL", "SOL"]})

    assert response.status_code == 201
    assert response.json() == BODY | {
        "id": response.json()["id"],
        "active": True,
        "carrierAliases": ["SOL"],
        "cardPrefixes": [],
    }


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", " "), ("code", "s9"), ("code", "SOLA"), ("colour", "red"), ("kind", "hotel")],
)
async def test_rejects_an_invalid_field(admin_client, field, value):
    response = await admin_client.post("/partners", json=BODY | {field: value})

    assert [name for name, _ in list_field_errors(response)] == [field]


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"code": "A7"}, ("code", "codeTaken")),
        ({"code": "AUR"}, ("code", "codeTaken")),
        ({"carrierAliases": ["A7"]}, ("carrierAliases", "aliasTaken")),
        ({"cardPrefixes": ["6041"]}, ("cardPrefixes", "prefixTaken")),
    ],
)
async def test_rejects_an_identifier_of_another_partner(admin_client, factory, overrides, expected):
    await factory.create_partner(code="A7", carrier_aliases=["AUR"], card_prefixes=["6041"])

    response = await admin_client.post("/partners", json=BODY | overrides)

    assert list_field_errors(response) == [expected]


async def test_concurrent_creations_of_one_code_store_one_partner(admin_client):
    responses = await asyncio.gather(*(admin_client.post("/partners", json=BODY) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 422, 422]


async def test_update_may_keep_the_partners_own_code(admin_client, partner):
    response = await admin_client.put(f"/partners/{partner.id}", json=BODY | {"code": partner.code})

    assert response.json()["name"] == "Solaris"


async def test_update_is_audited_with_before_and_after(
    admin_client, admin, partner, fetch_audit_entries
):
    await admin_client.put(f"/partners/{partner.id}", json=BODY)

    [entry] = await fetch_audit_entries("partner")
    assert (entry.user_id, entry.before["code"], entry.after["code"]) == (admin.id, "A7", "S9")


async def test_deactivation_gets_a_new_sync_version(admin_client, partner, fetch_rows):
    await admin_client.post(f"/partners/{partner.id}/deactivate")

    [stored] = await fetch_rows(Partner)
    assert not stored.active
    assert stored.version > partner.version


async def test_repeated_deactivation_is_audited_once(admin_client, partner, fetch_audit_entries):
    for _ in range(2):
        await admin_client.post(f"/partners/{partner.id}/deactivate")

    assert len(await fetch_audit_entries("partner")) == 1


async def test_reactivates_a_partner(admin_client, factory):
    partner = await factory.create_partner(active=False)

    response = await admin_client.post(f"/partners/{partner.id}/reactivate")

    assert response.json()["active"] is True


async def test_unknown_partner_is_not_found(admin_client):
    assert (await admin_client.get(f"/partners/{uuid4()}")).status_code == 404


async def test_list_has_each_partners_contracts(admin_client, factory, contract):
    await factory.create_partner(name="solaris", code="S9")

    partners = (await admin_client.get("/partners")).json()

    assert [(item["name"], [c["visitRate"] for c in item["contracts"]]) for item in partners] == [
        ("Aurora Air", ["40.00"]),
        ("solaris", []),
    ]


async def test_visit_count_leaves_out_refused_and_void_visits(
    admin_client, factory, lounge, agent, contract, clock
):
    await factory.create_visit(lounge, agent, contract)
    await factory.create_visit(lounge, agent, contract, verdict="refused", state="refused")
    await factory.create_visit(lounge, agent, contract, voided_at=clock(), void_reason="Mistake")

    response = await admin_client.get(f"/partners/{contract.partner_id}")

    assert response.json()["monthVisitCount"] == 1


async def test_visit_count_starts_at_midnight_in_the_lounge(
    admin_client, factory, lounge, agent, contract
):
    april_visit_at = datetime(2027, 4, 30, 22, 59, tzinfo=UTC)
    may_visit_at = datetime(2027, 4, 30, 23, 0, tzinfo=UTC)
    for check_in_at in (april_visit_at, may_visit_at):
        await factory.create_visit(lounge, agent, contract, check_in_at=check_in_at)

    response = await admin_client.get(f"/partners/{contract.partner_id}")

    assert response.json()["monthVisitCount"] == 1


async def test_visit_count_keeps_the_month_of_a_lounge_west_of_utc(
    admin_client, factory, agent, contract, clock
):
    lounge = await factory.create_lounge(timezone="America/Los_Angeles")
    await factory.create_visit(lounge, agent, contract)
    clock.now = datetime(2027, 6, 1, 3, 0, tzinfo=UTC)

    response = await admin_client.get(f"/partners/{contract.partner_id}")

    assert response.json()["monthVisitCount"] == 1


async def test_query_count_does_not_grow_with_the_partners(
    admin_client, factory, lounge, contract, executed_statements
):
    executed_statements.clear()
    await admin_client.get("/partners")
    baseline_count = len(executed_statements)
    for code in ("M4", "S9"):
        await factory.create_contract(await factory.create_partner(code=code), [lounge])
    executed_statements.clear()

    await admin_client.get("/partners")

    assert len(executed_statements) == baseline_count


async def test_stale_edit_does_not_overwrite_a_colleagues_change(admin_client, partner):
    path = f"/partners/{partner.id}"
    edit = BODY | {"expectedVersion": (await admin_client.get(path)).json()["version"]}
    await admin_client.put(path, json=edit | {"name": "First"})

    response = await admin_client.put(path, json=edit | {"name": "Second"})

    assert (response.status_code, response.json()["code"]) == (409, "partnerChanged")
    assert (await admin_client.get(path)).json()["name"] == "First"
