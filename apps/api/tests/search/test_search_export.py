import csv
import io

import pytest

from loungeway.search import export


def parse_rows(response):
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"))))


async def test_the_export_holds_the_matching_visits(create_visit, supervisor_client, contract):
    await create_visit()
    await create_visit(contract, customer_name="Łukasz Nowak")

    response = await supervisor_client.get("/search/export", params={"query": "nowak"})

    columns = ("Customer", "Lounge", "Partner", "Contract", "Verdict")
    assert [[row[column] for column in columns] for row in parse_rows(response)] == [
        ["Łukasz Nowak", "Skyline Lounge", "Aurora Air", "Business", "admitted"]
    ]


async def test_exported_times_are_those_of_the_lounge(create_visit, supervisor_client):
    await create_visit()

    [row] = parse_rows(await supervisor_client.get("/search/export"))

    assert (row["Check-in"], row["Time zone"]) == ("2027-05-12 10:00", "Europe/London")


@pytest.mark.parametrize(
    ("name", "expected_cell"), [("=1+1", "'=1+1"), ("<b>", "<b>"), ("50%_", "50%_")]
)
async def test_an_exported_name_stays_text(create_visit, supervisor_client, name, expected_cell):
    await create_visit(customer_name=name)

    [row] = parse_rows(await supervisor_client.get("/search/export", params={"query": name}))

    assert row["Customer"] == expected_cell


async def test_the_export_omits_unassigned_lounges(create_visit, supervisor_client, factory):
    await create_visit(lounge_id=(await factory.create_lounge()).id)

    assert parse_rows(await supervisor_client.get("/search/export")) == []


async def test_the_export_is_audited(
    create_visit, supervisor_client, supervisor, fetch_audit_entries
):
    await create_visit()

    await supervisor_client.get("/search/export", params={"verdict": "admitted"})

    [entry] = await fetch_audit_entries("search")
    assert (entry.action, entry.user_id) == ("export", supervisor.id)
    assert (entry.after["verdict"], entry.after["rowCount"]) == ("admitted", 1)


async def test_an_export_above_the_row_limit_is_refused(
    create_visit, supervisor_client, monkeypatch
):
    monkeypatch.setattr(export, "MAX_EXPORT_ROWS", 1)
    await create_visit()
    await create_visit()

    response = await supervisor_client.get("/search/export")

    assert (response.status_code, response.json()["code"]) == (422, "exportTooLarge")


async def test_an_agent_cannot_export(agent_client):
    assert (await agent_client.get("/search/export")).status_code == 403
