import asyncio
from datetime import date

import pytest

from loungeway.vouchers.models import Voucher
from loungeway.vouchers.publication import CHUNK_SIZE, publish_in_new_session

CONTENT = "code,valid to,uses,note\nHALO-1,2027-12-31,2,\nHALO-2,2027-12-31,0,spent\n"


@pytest.fixture
def post_file(admin_client, partner):
    return lambda path, content, **options: admin_client.post(
        f"/partners/{partner.id}/vouchers/{path}",
        json={"fileName": "halo.csv", "content": content, **options},
    )


def build_content(row_count):
    return "code,valid to\n" + "".join(f"HALO{index},2027-12-31\n" for index in range(row_count))


async def test_preview_shows_how_the_file_is_read(post_file):
    preview = (await post_file("import/preview", CONTENT)).json()

    assert (preview["rowCount"], preview["issues"], preview["ignoredColumns"]) == (2, [], ["note"])
    assert preview["sampleRows"][0] == {
        "code": "HALO1",
        "validFrom": "2027-05-12",
        "validTo": "2027-12-31",
        "usesLeft": 2,
    }


async def test_preview_stores_nothing(post_file, fetch_rows):
    await post_file("import/preview", CONTENT)

    assert await fetch_rows(Voucher) == []


async def test_preview_names_a_code_of_another_partner(post_file, factory):
    await factory.create_voucher(await factory.create_partner(code="HV"), code="HALO2")

    [issue] = (await post_file("import/preview", CONTENT)).json()["issues"]

    assert (issue["code"], issue["rowNumber"], issue["value"]) == ("existingCode", 3, "HALO2")


async def test_preview_counts_existing_codes_beyond_those_listed(post_file):
    await post_file("import", build_content(300))

    preview = (await post_file("import/preview", build_content(300))).json()

    assert (preview["issueCount"], len(preview["issues"])) == (300, 200)


async def test_import_stores_every_row(post_file, fetch_rows):
    await post_file("import", CONTENT)

    stored = {(row.code, row.uses_left, row.status) for row in await fetch_rows(Voucher)}
    assert stored == {("HALO1", 2, "issued"), ("HALO2", 0, "used")}


async def test_one_bad_row_rejects_the_whole_file(post_file, fetch_rows):
    response = await post_file("import", CONTENT + "HALO-3,soon,1\n")

    assert (response.status_code, response.json()["code"]) == (422, "importRejected")
    assert await fetch_rows(Voucher) == []


async def test_date_order_resolves_an_ambiguous_date(post_file, fetch_rows):
    await post_file("import", "code,expiry\nHALO1,06/07/2027", dateOrder="monthFirst")

    assert [row.valid_to for row in await fetch_rows(Voucher)] == [date(2027, 6, 7)]


async def test_concurrent_imports_of_one_file_store_it_once(post_file):
    responses = await asyncio.gather(post_file("import", CONTENT), post_file("import", CONTENT))

    assert sorted(response.status_code for response in responses) == [201, 422]


async def test_import_is_audited(post_file, partner, fetch_audit_entries):
    await post_file("import", CONTENT)

    [entry] = await fetch_audit_entries("voucherBatch")
    assert entry.after == {"partnerId": str(partner.id), "fileName": "halo.csv", "voucherCount": 2}


async def test_import_gets_one_sync_version_per_chunk(post_file, fetch_rows):
    await post_file("import", build_content(CHUNK_SIZE + 1))

    versions = {row.version for row in await fetch_rows(Voucher)}
    assert None not in versions
    assert len(versions) == 2


async def test_publication_completes_an_interrupted_import(
    factory, partner, session_factory, fetch_rows
):
    await factory.create_voucher(partner, version=None)

    await publish_in_new_session(session_factory)

    [stored] = await fetch_rows(Voucher)
    assert stored.version > partner.version
