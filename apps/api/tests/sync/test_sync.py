import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import delete, text, update

from loungeway.admission.normalization import hash_voucher_code
from loungeway.contracts.models import Contract, ContractLounge
from loungeway.core.change_counter import allocate_sync_version
from loungeway.vouchers.models import Voucher


@pytest.fixture
def fetch_page(agent_client, lounge):
    async def fetch(**parameters):
        response = await agent_client.get("/sync", params={"loungeId": lounge.id, **parameters})
        return response.json()

    return fetch


def list_ids(items):
    return [item["id"] for item in items]


async def change_row(session, model, row, **values):
    version = await allocate_sync_version(session)
    await session.execute(update(model).where(model.id == row.id).values(version=version, **values))


async def test_first_sync_delivers_the_lounges_policy(fetch_page, partner, contract):
    page = await fetch_page()

    assert list_ids(page["partners"]) == [str(partner.id)]
    assert [(item["id"], item["visitRate"]) for item in page["contracts"]] == [
        (str(contract.id), "40.00")
    ]


async def test_sync_carries_the_hash_of_a_voucher_code_and_not_the_code(
    fetch_page, factory, partner
):
    await factory.create_voucher(partner, code="HALO1234")

    page = await fetch_page()

    assert page["vouchers"][0]["codeHash"] == hash_voucher_code("halo-1234")
    assert "HALO1234" not in str(page)


async def test_sync_without_changes_keeps_the_cursor(fetch_page, contract):
    cursor = (await fetch_page())["cursor"]

    page = await fetch_page(since=cursor)

    assert (page["partners"], page["contracts"], page["cursor"]) == ([], [], cursor)


async def test_pages_deliver_each_row_of_one_version_once(fetch_page, factory, partner):
    vouchers = [await factory.create_voucher(partner, version=2) for _ in range(5)]

    pages = [await fetch_page(limit=2)]
    while pages[-1]["hasMore"]:
        pages.append(await fetch_page(limit=2, since=pages[-1]["cursor"]))

    delivered_ids = [item_id for page in pages for item_id in list_ids(page["vouchers"])]
    assert len(pages) == 3
    assert sorted(delivered_ids) == sorted(str(voucher.id) for voucher in vouchers)


async def test_ended_contract_is_delivered(fetch_page, contract, session_factory):
    cursor = (await fetch_page())["cursor"]
    async with session_factory.begin() as session:
        await change_row(session, Contract, contract, status="expired")

    page = await fetch_page(since=cursor)

    assert [item["status"] for item in page["contracts"]] == ["expired"]


async def test_contract_removed_from_the_lounge_is_reported(fetch_page, contract, session_factory):
    cursor = (await fetch_page())["cursor"]
    async with session_factory.begin() as session:
        await session.execute(delete(ContractLounge))
        await change_row(session, Contract, contract)

    page = await fetch_page(since=cursor)

    assert (page["contracts"], page["removedContractIds"]) == ([], [str(contract.id)])


async def test_voucher_change_committed_late_is_still_synced(
    fetch_page, factory, partner, session_factory
):
    slow_voucher = await factory.create_voucher(partner)
    async with session_factory.begin() as slow_session:
        await change_row(slow_session, Voucher, slow_voucher, status="void")
        later_write = asyncio.create_task(factory.create_voucher(partner))
        cursor = (await fetch_page())["cursor"]
    later_voucher = await later_write

    page = await fetch_page(since=cursor)

    assert list_ids(page["vouchers"]) == [str(slow_voucher.id), str(later_voucher.id)]


async def test_cursor_ahead_of_a_restored_database_resets_the_cache(fetch_page, partner):
    page = await fetch_page(since=f"999999-{partner.id.hex}")

    assert (page["isReset"], list_ids(page["partners"])) == (True, [str(partner.id)])


async def test_cursor_of_a_lost_change_resets_the_cache_after_the_counter_has_passed_it(
    fetch_page, factory, partner
):
    voucher = await factory.create_voucher(partner)

    page = await fetch_page(since=f"{voucher.version - 1}-{uuid4().hex}")

    assert (page["isReset"], list_ids(page["partners"])) == (True, [str(partner.id)])


async def test_cursor_from_before_a_restore_resets_the_cache_although_its_row_exists(
    fetch_page, partner, session_factory
):
    cursor = (await fetch_page())["cursor"]
    async with session_factory.begin() as session:
        # As `pg_restore` does, recreate the table with the same rows.
        await session.execute(
            text(
                "ALTER TABLE change_counter RENAME TO dumped;"
                "CREATE TABLE change_counter (LIKE dumped INCLUDING ALL);"
                "INSERT INTO change_counter TABLE dumped; DROP TABLE dumped"
            )
        )

    page = await fetch_page(since=cursor)

    assert (page["isReset"], list_ids(page["partners"])) == (True, [str(partner.id)])


async def test_cursor_without_a_database_id_keeps_the_cache(fetch_page, partner):
    assert (await fetch_page(since=f"{partner.version}-{partner.id.hex}"))["isReset"] is False


async def test_cursor_of_a_row_that_changed_again_keeps_the_cache(
    fetch_page, contract, session_factory
):
    cursor = (await fetch_page())["cursor"]
    async with session_factory.begin() as session:
        await change_row(session, Contract, contract)

    assert (await fetch_page(since=cursor))["isReset"] is False


async def test_cursor_of_an_empty_policy_keeps_the_cache(fetch_page):
    cursor = (await fetch_page())["cursor"]

    assert (await fetch_page(since=cursor))["isReset"] is False


async def test_malformed_cursor_is_rejected(fetch_page):
    assert (await fetch_page(since="yesterday"))["code"] == "invalidInput"
