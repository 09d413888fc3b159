import asyncio
from uuid import uuid4

import pytest

from tests.support.responses import list_field_errors


async def test_created_contract_reads_back_with_its_terms(admin_client, create_contract, terms):
    created = (await create_contract(nextDayCutoffTime="05:00")).json()

    stored = (await admin_client.get(f"/contracts/{created['id']}")).json()

    assert {key: stored[key] for key in terms} == terms | {"nextDayCutoffTime": "05:00:00"}


@pytest.mark.parametrize(
    ("currency", "visit_rate", "expected"),
    [("GBP", "40", "40.00"), ("JPY", "5500", "5500"), ("KWD", "12.125", "12.125")],
)
async def test_rate_has_the_precision_of_its_currency(
    create_contract, currency, visit_rate, expected
):
    response = await create_contract(currency=currency, visitRate=visit_rate)

    assert response.json()["visitRate"] == expected


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"validTo": "2025-12-31"}, "validTo"),
        ({"loungeIds": []}, "loungeIds"),
        ({"loungeIds": ["00000000-0000-4000-8000-000000000000"]}, "loungeIds"),
        ({"docTypes": []}, "docTypes"),
        ({"cabins": []}, "cabins"),
        ({"cabins": ["JJ"]}, "cabins.0"),
        ({"visitRate": "-1"}, "visitRate"),
        ({"visitRate": "40.005"}, "visitRate"),
        ({"currency": "JPY", "guestFee": "25.5"}, "guestFee"),
        ({"currency": "ABC"}, "currency"),
        ({"guestAllowance": 10}, "guestAllowance"),
        ({"maxStayH": 0}, "maxStayH"),
        ({"nextDayCutoffTime": "05:00+01:00"}, "nextDayCutoffTime"),
    ],
)
async def test_rejects_invalid_terms(create_contract, overrides, expected_field):
    response = await create_contract(**overrides)

    assert [field for field, _ in list_field_errors(response)] == [expected_field]


async def test_tiers_alone_make_boarding_passes_eligible(create_contract):
    assert (await create_contract(cabins=[], tiers=["Gold"])).status_code == 201


async def test_unknown_partner_is_not_found(create_contract):
    assert (await create_contract(partnerId=str(uuid4()))).status_code == 404


async def test_update_replaces_the_lounges(update_contract, factory):
    harbour = await factory.create_lounge(name="Harbour Lounge")

    response = await update_contract(loungeIds=[str(harbour.id)])

    assert response.json()["loungeIds"] == [str(harbour.id)]


async def test_update_gets_a_new_sync_version(update_contract, contract):
    assert (await update_contract(guestAllowance=2)).json()["version"] > contract.version


async def test_update_is_audited_with_before_and_after(update_contract, fetch_audit_entries):
    await update_contract(guestAllowance=2)

    [entry] = await fetch_audit_entries("contract")
    assert (entry.before["guestAllowance"], entry.after["guestAllowance"]) == (1, 2)


async def test_stale_update_keeps_the_first_edit(admin_client, update_contract, contract):
    await update_contract(name="First edit")

    response = await update_contract(name="Second edit")

    assert (response.status_code, response.json()["code"]) == (409, "contractChanged")
    assert (await admin_client.get(f"/contracts/{contract.id}")).json()["name"] == "First edit"


async def test_one_of_several_concurrent_updates_succeeds(update_contract):
    responses = await asyncio.gather(*(update_contract(guestAllowance=n) for n in (2, 3, 4)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409]
