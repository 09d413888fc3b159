import asyncio
import re
from datetime import timedelta
from uuid import uuid4

import pytest

from loungeway.vouchers.models import Voucher
from tests.support.responses import list_field_errors


@pytest.fixture
def list_vouchers(admin_client, partner):
    async def fetch_page(**params):
        return (await admin_client.get(f"/partners/{partner.id}/vouchers", params=params)).json()

    return fetch_page


@pytest.fixture
def issue_batch(admin_client, partner):
    body = {
        "id": str(uuid4()),
        "voucherCount": 3,
        "useCount": 2,
        "validFrom": "2027-05-12",
        "validTo": "2027-06-30",
    }
    return lambda **overrides: admin_client.post(
        f"/partners/{partner.id}/voucher-batches", json=body | overrides
    )


def list_codes(page):
    return [item["code"] for item in page["items"]]


async def test_search_ignores_case_spaces_and_hyphens(factory, partner, list_vouchers):
    for code in ("HALO7K2M", "HALO9QXA"):
        await factory.create_voucher(partner, code=code)

    assert list_codes(await list_vouchers(query="lo-7k 2")) == ["HALO7K2M"]


async def test_search_treats_wildcards_as_text(factory, partner, list_vouchers):
    await factory.create_voucher(partner)

    assert list_codes(await list_vouchers(query="%")) == []


async def test_list_leaves_out_other_partners(factory, list_vouchers):
    await factory.create_voucher(await factory.create_partner(code="HV"))

    assert await list_vouchers() == {"items": [], "nextCursor": None, "totalCount": 0}


async def test_filters_by_status(factory, partner, list_vouchers):
    await factory.create_voucher(partner, code="LIVE")
    await factory.create_voucher(partner, code="GONE", status="void")

    assert list_codes(await list_vouchers(status="void")) == ["GONE"]


async def test_pages_run_from_the_newest_voucher(factory, partner, list_vouchers, clock):
    for code, age_days in (("OLD1", 1), ("NEW1", 0), ("NEW2", 0)):
        await factory.create_voucher(partner, code=code, created_at=clock() - timedelta(age_days))

    first = await list_vouchers(limit=2)
    second = await list_vouchers(limit=2, cursor=first["nextCursor"])

    assert [list_codes(first), list_codes(second)] == [["NEW2", "NEW1"], ["OLD1"]]
    assert (second["nextCursor"], second["totalCount"]) == (None, 3)


async def test_void_gets_a_new_sync_version(admin_client, factory, partner, fetch_rows):
    voucher = await factory.create_voucher(partner)

    await admin_client.post(f"/vouchers/{voucher.id}/void")

    [stored] = await fetch_rows(Voucher)
    assert stored.status == "void"
    assert stored.version > voucher.version


async def test_repeated_void_is_audited_once(admin_client, factory, partner, fetch_audit_entries):
    voucher = await factory.create_voucher(partner)

    for _ in range(2):
        await admin_client.post(f"/vouchers/{voucher.id}/void")

    [entry] = await fetch_audit_entries("voucher")
    assert (entry.before["status"], entry.after["status"]) == ("issued", "void")


async def test_batch_has_distinct_codes_without_confusable_characters(issue_batch):
    vouchers = (await issue_batch(voucherCount=50)).json()["vouchers"]

    codes = {voucher["code"] for voucher in vouchers}
    assert len(codes) == 50
    assert all(re.fullmatch(r"[^01ILOU]{16}", code) for code in codes)


async def test_batch_vouchers_have_the_requested_uses_and_dates(issue_batch):
    [voucher] = (await issue_batch(voucherCount=1)).json()["vouchers"]

    assert (voucher["usesLeft"], voucher["validTo"], voucher["status"]) == (
        2,
        "2027-06-30",
        "issued",
    )


async def test_concurrent_replays_issue_one_batch(issue_batch, fetch_rows):
    first, second = await asyncio.gather(issue_batch(), issue_batch())

    assert first.json() == second.json()
    assert len(await fetch_rows(Voucher)) == 3


async def test_batch_can_be_read_again_for_printing(admin_client, partner, issue_batch):
    batch = (await issue_batch()).json()

    response = await admin_client.get(f"/partners/{partner.id}/voucher-batches/{batch['id']}")

    assert response.json() == batch


async def test_batch_is_audited_without_its_codes(issue_batch, partner, fetch_audit_entries):
    await issue_batch()

    [entry] = await fetch_audit_entries("voucherBatch")
    assert entry.after == {
        "partnerId": str(partner.id),
        "voucherCount": 3,
        "useCount": 2,
        "validFrom": "2027-05-12",
        "validTo": "2027-06-30",
    }


async def test_rejects_a_batch_that_ends_before_it_starts(issue_batch):
    response = await issue_batch(validTo="2027-05-11")

    assert list_field_errors(response) == [("validTo", "endsBeforeStart")]
