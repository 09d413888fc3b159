import pytest

NEW_LOUNGE = {
    "name": "Harbour Lounge",
    "airportIata": "SIN",
    "terminal": "Terminal 3",
    "capacity": 80,
    "timezone": "Asia/Singapore",
}
FIX = {"lat": 1.35, "lng": 103.99, "accuracyM": 100}


async def test_agent_lists_only_assigned_lounges(agent_client, factory, lounge):
    await factory.create_lounge(name="Other")

    response = await agent_client.get("/lounges")

    assert [item["id"] for item in response.json()] == [str(lounge.id)]


async def test_admin_lists_unassigned_lounges_too(admin_client, factory):
    await factory.create_lounge(name="Other")

    response = await admin_client.get("/lounges")

    assert [item["name"] for item in response.json()] == ["Other", "Skyline Lounge"]


async def test_creating_a_lounge_assigns_its_creator(admin_client):
    created = (await admin_client.post("/lounges", json=NEW_LOUNGE)).json()

    assert created["id"] in (await admin_client.get("/auth/me")).json()["loungeIds"]


async def test_creators_new_assignment_is_audited(admin_client, admin):
    await admin_client.post("/lounges", json=NEW_LOUNGE)

    [entry] = (await admin_client.get("/audit-entries?entity=user")).json()["items"]

    assert entry["subjectName"] == admin.name
    assert entry["changes"] == [
        {
            "field": "loungeIds",
            "before": "Skyline Lounge",
            "after": "Harbour Lounge, Skyline Lounge",
        }
    ]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("timezone", "Mars/Olympus"),
        ("timezone", "EST"),
        ("capacity", 0),
        ("airportIata", "LONDON"),
        ("name", "   "),
        ("name", "a\x00b"),
    ],
)
async def test_invalid_value_is_reported_on_its_field(admin_client, field, value):
    response = await admin_client.post("/lounges", json=NEW_LOUNGE | {field: value})

    assert response.status_code == 422
    assert [error["field"] for error in response.json()["fieldErrors"]] == [field]


async def test_update_is_audited_with_before_and_after(admin_client, lounge, fetch_audit_entries):
    await admin_client.put(f"/lounges/{lounge.id}", json=NEW_LOUNGE)

    [entry] = await fetch_audit_entries("lounge")
    assert (entry.before["capacity"], entry.after["capacity"]) == (50, 80)


async def test_airport_is_fixed_once_the_lounge_has_admissions(
    admin_client, factory, lounge, agent
):
    await factory.create_visit(lounge, agent)

    response = await admin_client.put(f"/lounges/{lounge.id}", json=NEW_LOUNGE)

    assert response.json()["fieldErrors"][0]["code"] == "loungeHasVisits"


async def test_location_is_stored_with_a_500_m_radius(admin_client, factory):
    lounge = await factory.create_lounge(lat=None, lng=None)

    saved = (await admin_client.post(f"/lounges/{lounge.id}/location", json=FIX)).json()

    assert (saved["lat"], saved["lng"], saved["radiusM"]) == (1.35, 103.99, 500)


async def test_fix_coarser_than_100_m_is_rejected(admin_client, lounge):
    coarse_fix = FIX | {"accuracyM": 100.1}

    response = await admin_client.post(f"/lounges/{lounge.id}/location", json=coarse_fix)

    assert response.status_code == 422


async def test_setup_status_lists_the_completed_steps(admin_client, partner):
    response = await admin_client.get("/setup-status")

    completed_steps = [step for step, is_done in response.json().items() if is_done]
    assert completed_steps == ["hasLounge", "hasLocation", "hasPartner"]


async def test_stale_edit_does_not_overwrite_a_colleagues_change(admin_client):
    [lounge] = (await admin_client.get("/lounges")).json()
    path, edit = f"/lounges/{lounge['id']}", lounge | {"expectedValues": lounge}
    await admin_client.put(path, json=edit | {"capacity": 60})

    response = await admin_client.put(path, json=edit | {"name": "Renamed"})

    assert (response.status_code, response.json()["code"]) == (409, "loungeChanged")
    assert (await admin_client.get("/lounges")).json()[0]["capacity"] == 60
