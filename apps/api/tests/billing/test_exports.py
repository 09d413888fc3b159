import pytest

from loungeway.billing import exports
from tests.support.billing import APRIL, MAY


async def test_pdf_names_operator_partner_period_number_and_total(billing, closed_visit):
    [page] = await billing.read_pdf_pages(APRIL)

    for text in ("Loungeway", "Aurora Air", "April 2027", "ST-202704-0001", "GBP 40.00"):
        assert text in page


async def test_pdf_of_a_closed_month_is_no_draft(billing, closed_visit):
    [page] = await billing.read_pdf_pages(APRIL)

    assert "Draft" not in page


async def test_each_page_of_a_draft_has_the_header_the_page_number_and_draft(billing, create_visit):
    for _ in range(40):
        await create_visit()

    pages = await billing.read_pdf_pages(APRIL)

    assert len(pages) == 2
    for number, page in enumerate(pages, 1):
        assert "Local time Customer Lounge" in page
        assert f"Page {number} of 2" in page
        assert "Draft" in page


async def test_pdf_prints_or_transliterates_names(billing, create_visit):
    await create_visit(customer_name="Łukasz İpek Дмитрий 王")

    [page] = await billing.read_pdf_pages(APRIL)

    assert "Łukasz İpek Дмитрий Wang" in page


@pytest.mark.parametrize(
    ("name", "expected_cell"), [("=1+1", "'=1+1"), ("<b>", "<b>"), ("50%_", "50%_")]
)
async def test_name_stays_text(billing, create_visit, name, expected_cell):
    await create_visit(customer_name=name)

    [page] = await billing.read_pdf_pages(APRIL)
    [row] = await billing.read_csv(APRIL)

    assert name in page
    assert row["Customer"] == expected_cell


async def test_exports_show_the_lounge_time(billing, create_visit, factory, contract):
    await create_visit(contract, await factory.create_lounge(timezone="Asia/Kolkata"))

    [page] = await billing.read_pdf_pages(APRIL)
    [row] = await billing.read_csv(APRIL)

    assert "15 Apr 14:30" in page
    assert (row["Date"], row["Time"]) == ("2027-04-15", "14:30")


async def test_exports_mark_a_late_visit(billing, closed_visit, create_visit):
    await create_visit()

    [page] = await billing.read_pdf_pages(MAY)
    [row] = await billing.read_csv(MAY)

    assert "Late: April 2027 was already closed" in page
    assert row["Late"] == "yes"


async def test_exports_list_a_credit_with_its_reason(billing, closed_visit):
    await billing.request_adjustment(closed_visit.id, "credit", "40", reason="Crew member")

    [page] = await billing.read_pdf_pages(MAY)
    [row] = await billing.read_csv(MAY)

    assert "ST-202704-0001 -40.00 Crew member" in page
    assert (row["Type"], row["Amount"], row["Reason"]) == ("credit", "-40.00", "Crew member")


async def test_visit_admitted_during_an_export_is_in_neither_lines_nor_total(
    billing, create_visit, monkeypatch
):
    await create_visit()
    load_rows_json = exports.load_rows_json

    async def admit_and_load_rows_json(*arguments):
        await create_visit(customer_name="LATECOMER/LEO")
        return await load_rows_json(*arguments)

    monkeypatch.setattr(exports, "load_rows_json", admit_and_load_rows_json)

    [page] = await billing.read_pdf_pages(APRIL)

    assert "GBP 40.00" in page
    assert "LATECOMER" not in page


async def test_export_holds_every_line(billing, create_visit):
    for _ in range(5):
        await create_visit()

    assert len(await billing.read_csv(APRIL)) == 5


@pytest.mark.parametrize(
    ("extension", "media_type"), [("pdf", "application/pdf"), ("csv", "text/csv; charset=utf-8")]
)
async def test_file_has_a_media_type_and_a_name(billing, closed_visit, extension, media_type):
    headers = (await billing.download_file(APRIL, extension)).headers

    assert headers["content-type"] == media_type
    assert f'"A7-2027-04-GBP-ST-202704-0001.{extension}"' in headers["content-disposition"]


@pytest.mark.parametrize("extension", ["pdf", "csv"])
async def test_export_is_audited(billing, create_visit, fetch_audit_entries, admin, extension):
    await create_visit()

    await billing.download_file(APRIL, extension)

    [entry] = await fetch_audit_entries("billingPeriod")
    assert (entry.action, entry.user_id, entry.after["format"]) == ("export", admin.id, extension)
