from datetime import UTC, date, datetime, timedelta

import pytest

from loungeway_dev.demo.catalog import OPERATING_LOUNGES, SKYLINE
from loungeway_dev.demo.contracts import build_contracts
from loungeway_dev.demo.timetable import find_departure
from loungeway_dev.demo.visits import generate_visits
from loungeway_dev.flight_simulator import FlightSimulator

MIDNIGHT = datetime(2027, 5, 12, tzinfo=UTC)
CONTRACTS = build_contracts(date(2027, 5, 12))


@pytest.mark.parametrize("lounge", OPERATING_LOUNGES, ids=lambda lounge: lounge.name)
def test_the_lounge_is_neither_empty_nor_full_at_any_hour(lounge):
    start = MIDNIGHT - timedelta(days=1)
    visits = list(generate_visits(lounge, CONTRACTS, start, MIDNIGHT + timedelta(days=7)))

    for hour in range(7 * 24):
        now = MIDNIGHT + timedelta(hours=hour)
        occupancy = sum(
            1 + visit.guests_free + visit.guests_paid
            for visit in visits
            if visit.check_out_at and visit.check_in_at <= now < visit.check_out_at
        )
        assert 0 < occupancy < lounge.capacity


def test_two_adjacent_ranges_give_the_same_visits_as_one():
    noon, end = MIDNIGHT + timedelta(hours=12), MIDNIGHT + timedelta(days=2)

    first_part = list(generate_visits(SKYLINE, CONTRACTS, MIDNIGHT, noon))
    second_part = list(generate_visits(SKYLINE, CONTRACTS, noon, end))

    assert first_part + second_part == list(generate_visits(SKYLINE, CONTRACTS, MIDNIGHT, end))


async def test_the_simulator_reports_a_flight_as_it_boards_and_departs():
    departure = find_departure(SKYLINE, "A7", MIDNIGHT + timedelta(hours=12))
    times = (departure.actual_time + timedelta(minutes=offset) for offset in (-300, -10, -5, 1))
    simulator = FlightSimulator(lambda: next(times))

    statuses = [
        flight.status
        for _ in range(4)
        for flight in await simulator.fetch_flights()
        if (flight.flight_no, flight.date) == (departure.flight_no, departure.day)
    ]

    assert statuses == ["scheduled", "boarding", "departed"]
