from datetime import date, timedelta

import pytest

from loungeway.flights.models import FlightStatus

FLIGHT = {
    "flightNo": "A7412",
    "date": "2027-05-12",
    "fromAirport": "LHR",
    "status": "scheduled",
    "sched": "2027-05-12T16:45:00+01:00",
}


@pytest.fixture
def feed_flights(anonymous_client, settings):
    def feed(*flights, key=None):
        headers = {"X-Feed-Key": key or settings.flight_feed_key.get_secret_value()}
        return anonymous_client.put("/flights", json={"flights": flights}, headers=headers)

    return feed


@pytest.fixture
def edit_flight(supervisor_client, lounge):
    return lambda **changes: supervisor_client.put(
        f"/lounges/{lounge.id}/flights", json=FLIGHT | changes
    )


@pytest.fixture
def list_flights(agent_client, lounge):
    async def fetch(**parameters):
        response = await agent_client.get("/flights", params={"loungeId": lounge.id, **parameters})
        return response.json()["flights"]

    return fetch


async def test_departures_cover_this_airport_from_yesterday_to_tomorrow(factory, list_flights):
    for day in range(10, 15):
        await factory.create_flight(date=date(2027, 5, day))
    await factory.create_flight(from_airport="MAN")

    days = sorted(flight["date"] for flight in await list_flights())

    assert days == ["2027-05-11", "2027-05-12", "2027-05-13"]


async def test_one_flight_is_found_by_its_typed_number(factory, list_flights):
    await factory.create_flight(flight_no="BA117")
    await factory.create_flight(flight_no="BA118")

    flights = await list_flights(flightNo="ba 0117", date="2027-05-12")

    assert [flight["flightNo"] for flight in flights] == ["BA117"]


async def test_unknown_flight_is_an_empty_list(list_flights):
    assert await list_flights(flightNo="BA117") == []


async def test_feed_updates_a_stored_flight(feed_flights, list_flights):
    await feed_flights(FLIGHT)

    await feed_flights(FLIGHT | {"status": "boarding", "gate": "B32"})

    [flight] = await list_flights()
    assert (flight["status"], flight["gate"]) == ("boarding", "B32")


async def test_feed_counts_only_the_flights_that_changed(feed_flights):
    await feed_flights(FLIGHT)

    response = await feed_flights(
        FLIGHT, FLIGHT | {"flightNo": "M488"}, FLIGHT | {"flightNo": "S91"}
    )

    assert response.json() == {"changedCount": 2}


async def test_unchanged_feed_adds_no_audit_entry(feed_flights, fetch_audit_entries):
    await feed_flights(FLIGHT)

    await feed_flights(FLIGHT)

    assert len(await fetch_audit_entries("flight")) == 1


async def test_fed_change_is_audited_with_its_previous_values(feed_flights, fetch_audit_entries):
    await feed_flights(FLIGHT)

    await feed_flights(FLIGHT | {"status": "departed"})

    entry = (await fetch_audit_entries("flight"))[-1]
    assert (entry.before["status"], entry.after["status"]) == ("scheduled", "departed")


async def test_each_leg_of_a_flight_number_has_its_own_status(feed_flights, fetch_rows):
    await feed_flights(FLIGHT, FLIGHT | {"fromAirport": "JFK"})

    assert len(await fetch_rows(FlightStatus)) == 2


async def test_last_of_two_items_with_one_key_wins(feed_flights, list_flights):
    await feed_flights(FLIGHT, FLIGHT | {"flightNo": "a7 0412", "gate": "B32"})

    assert [flight["gate"] for flight in await list_flights()] == ["B32"]


async def test_feed_needs_the_key(feed_flights):
    assert (await feed_flights(FLIGHT, key="wrong key")).status_code == 401


async def test_feed_is_closed_without_a_configured_key(feed_flights, settings, monkeypatch):
    monkeypatch.setattr(settings, "flight_feed_key", None)

    assert (await feed_flights(FLIGHT, key="None")).status_code == 401


async def test_time_without_an_offset_names_its_item(feed_flights):
    response = await feed_flights(FLIGHT, FLIGHT | {"sched": "2027-05-12T16:45:00"})

    assert [error["field"] for error in response.json()["fieldErrors"]] == ["flights.1.sched"]


async def test_supervisors_edit_is_audited(
    supervisor_client, supervisor, lounge, factory, clock, fetch_audit_entries
):
    await factory.create_flight(gate="A1", sched=clock() + timedelta(hours=1))

    response = await supervisor_client.put(
        f"/lounges/{lounge.id}/flights", json=FLIGHT | {"gate": "B32"}
    )

    [entry] = await fetch_audit_entries("flight")
    assert response.json()["gate"] == "B32"
    assert (entry.user_id, entry.before["gate"], entry.after["gate"]) == (
        supervisor.id,
        "A1",
        "B32",
    )


async def test_supervisor_edits_only_the_lounges_airport(supervisor_client, lounge):
    response = await supervisor_client.put(
        f"/lounges/{lounge.id}/flights", json=FLIGHT | {"fromAirport": "JFK"}
    )

    assert response.json()["fromAirport"] == "LHR"


async def test_agent_cannot_edit_a_flight(agent_client, lounge):
    assert (await agent_client.put(f"/lounges/{lounge.id}/flights", json=FLIGHT)).status_code == 403


async def test_feed_that_repeats_itself_keeps_a_supervisors_edits(
    feed_flights, edit_flight, list_flights
):
    await feed_flights(FLIGHT)
    await edit_flight(status="delayed")
    await edit_flight(status="delayed", gate="B32")

    await feed_flights(FLIGHT)

    assert [(item["status"], item["gate"]) for item in await list_flights()] == [("delayed", "B32")]


async def test_feed_with_a_new_status_replaces_a_supervisors_edit(
    feed_flights, edit_flight, list_flights
):
    await feed_flights(FLIGHT)
    await edit_flight(status="delayed")

    await feed_flights(FLIGHT | {"status": "boarding"})

    assert [flight["status"] for flight in await list_flights()] == ["boarding"]


async def test_feed_can_return_to_its_old_status_once_it_has_confirmed_an_edit(
    feed_flights, edit_flight, list_flights
):
    await feed_flights(FLIGHT)
    await edit_flight(status="delayed")
    await feed_flights(FLIGHT | {"status": "delayed"})

    await feed_flights(FLIGHT)

    assert [flight["status"] for flight in await list_flights()] == ["scheduled"]
