"""Barcodes that the developer panel presents, with the same verdict at any hour."""

from datetime import datetime, timedelta
from functools import partial
from random import Random
from typing import Any

from loungeway.admission.flight_rules import MIN_TIME_TO_DEPARTURE
from loungeway.admission.local_time import get_local_date
from loungeway.core.schemas import ApiModel
from loungeway.lounges.schemas import Lounge
from loungeway_dev.boarding_pass import encode_boarding_pass
from loungeway_dev.demo.catalog import AURORA, VOYAGER
from loungeway_dev.demo.people import generate_code, pick_customer, pick_seat
from loungeway_dev.demo.timetable import list_departures

UNLISTED_FLIGHT_NO = "A79001"
MIN_SAMPLE_LEAD_TIME = timedelta(minutes=90)


class SampleDocument(ApiModel):
    label: str
    text: str


def build_sample_documents(lounge: Lounge, now: datetime, random: Random) -> list[SampleDocument]:
    """Each call gives new customers, so presenting a sample again is not a duplicate."""
    today = get_local_date(now, lounge.timezone)
    departures = list_departures(lounge, today)
    # Late in the evening no listed flight is left. An unlisted one is judged on its date alone.
    later_flights = [
        departure
        for departure in departures
        if departure.carrier == AURORA.code and departure.sched >= now + MIN_SAMPLE_LEAD_TIME
    ]
    closing_flight = max(
        (
            departure
            for departure in departures
            if departure.actual_time < now + MIN_TIME_TO_DEPARTURE
        ),
        key=lambda departure: departure.actual_time,
    )
    encode_pass = partial(
        encode_boarding_pass,
        from_airport=lounge.airport_iata,
        to_airport=later_flights[0].to_airport if later_flights else "JFK",
        flight_no=later_flights[0].flight_no if later_flights else UNLISTED_FLIGHT_NO,
        flight_date=today,
        cabin="J",
    )

    def build_pass(**fields: Any) -> str:
        return encode_pass(
            passenger_name=pick_customer(random).pass_name,
            booking_reference=generate_code(random, 6),
            seat=pick_seat(random),
            sequence_number=random.randint(1, 240),
            **fields,
        )

    texts = {
        "Business pass": build_pass(),
        "First pass": build_pass(cabin="F"),
        "Status unknown": build_pass(flight_no=UNLISTED_FLIGHT_NO),
        "Same pass (duplicate)": encode_pass(
            passenger_name="FERREIRA/ISABEL MRS",
            booking_reference="K7Q2ZP",
            flight_no=UNLISTED_FLIGHT_NO,
            seat="4A",
            sequence_number=25,
        ),
        "Economy pass": build_pass(cabin="Y"),
        "No contract": build_pass(flight_no="Z8310"),
        "Other airport": build_pass(from_airport="OSL"),
        "Another day": build_pass(flight_date=today + timedelta(days=2)),
        "Leaves too soon": build_pass(
            flight_no=closing_flight.flight_no, to_airport=closing_flight.to_airport
        ),
        "Loyalty card": f"{VOYAGER.card_prefixes[0]}{random.randint(10_000_000, 99_999_999)}",
        "Voucher": "HALOMULTI",
        "Used voucher": "HALOUSED",
        "Expired voucher": "HALOEXPIRED",
        "Void voucher": "HALOVOID",
        "Unrecognised": "https://loungeway.example/menu",
    }
    return [SampleDocument(label=label, text=text) for label, text in texts.items()]
