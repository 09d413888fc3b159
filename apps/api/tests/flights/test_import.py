from datetime import UTC, datetime

import pytest

from loungeway.flights.models import FlightStatus

# The departure of `factory.create_flight()`, in London time.
TIMETABLE = "flight,date,time\nA7412,2027-05-12,12:00\n"


@pytest.fixture
def post_file(supervisor_client, lounge):
    return lambda path, content: supervisor_client.post(
        f"/lounges/{lounge.id}/flights/{path}", json={"fileName": "may.csv", "content": content}
    )


async def test_preview_shows_rows_and_stores_nothing(post_file, fetch_rows):
    preview = (await post_file("import/preview", TIMETABLE)).json()

    assert [row["sched"] for row in preview["sampleRows"]] == ["2027-05-12T11:00:00Z"]
    assert await fetch_rows(FlightStatus) == []


async def test_import_stores_departures_of_the_lounges_airport(post_file, fetch_rows):
    await post_file("import", TIMETABLE)

    [flight] = await fetch_rows(FlightStatus)
    assert (flight.from_airport, flight.status) == ("LHR", "scheduled")
    assert flight.sched == datetime(2027, 5, 12, 11, tzinfo=UTC)


async def test_later_estimate_without_a_status_is_a_delay(post_file, fetch_rows):
    await post_file("import", "flight,date,time,estimated\nA7412,2027-05-12,12:00,12:40")

    assert [flight.status for flight in await fetch_rows(FlightStatus)] == ["delayed"]


async def test_plain_timetable_keeps_live_values(post_file, factory, fetch_rows):
    await factory.create_flight(status="boarding", gate="B32")

    await post_file("import", TIMETABLE)

    [flight] = await fetch_rows(FlightStatus)
    assert (flight.status, flight.gate, flight.to_airport) == ("boarding", "B32", "JFK")


async def test_new_departure_time_drops_the_stored_delay(post_file, factory, fetch_rows):
    await factory.create_flight(status="delayed", estimated=datetime(2027, 5, 12, 12, tzinfo=UTC))

    await post_file("import", TIMETABLE.replace("12:00", "15:00"))

    [flight] = await fetch_rows(FlightStatus)
    assert (flight.status, flight.estimated) == ("scheduled", None)


async def test_one_bad_row_rejects_the_whole_file(post_file, fetch_rows):
    response = await post_file("import", TIMETABLE + "M488,2027-05-12,noon\n")

    assert response.json()["code"] == "importRejected"
    assert await fetch_rows(FlightStatus) == []


async def test_import_is_audited(post_file, supervisor, fetch_audit_entries):
    await post_file("import", TIMETABLE)

    [entry] = await fetch_audit_entries("flightBatch")
    assert (entry.user_id, entry.after["fileName"]) == (supervisor.id, "may.csv")
