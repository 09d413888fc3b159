from datetime import UTC, date, datetime, timedelta
from random import Random

import pytest

from loungeway.admission.evaluation import evaluate_admission
from loungeway.admission.types import (
    AccessDocument,
    AdmissionContext,
    ContractFacts,
    FlightFacts,
    LoungeFacts,
    PartnerFacts,
    Party,
)
from loungeway_dev.demo.catalog import AURORA, MERIDIAN, SKYLINE, SOLARIS
from loungeway_dev.demo.contracts import build_contracts
from loungeway_dev.demo.sample_documents import build_sample_documents
from loungeway_dev.demo.timetable import list_flight_statuses
from loungeway_dev.fake.records import convert_record

START = datetime(2027, 5, 12, 0, 1, tzinfo=UTC)
TIMES = [START + timedelta(minutes=minute) for minute in range(0, 24 * 60, 29)]
LOUNGE = LoungeFacts(id=SKYLINE.id, airport_iata="LHR", timezone=SKYLINE.timezone, capacity=9)
PARTNERS = [
    PartnerFacts(id=airline.id, code=airline.code, kind="airline", active=True, carrier_aliases=[])
    for airline in (AURORA, MERIDIAN, SOLARIS)
]
CONTRACTS = [
    convert_record(contract.build_schema(), ContractFacts)
    for contract in build_contracts(START.date())
]


def read_pass(text):
    return AccessDocument(
        doc_type="boardingPass",
        customer_name=text[2:22].strip(),
        doc_number=text[23:30].strip(),
        from_airport=text[30:33],
        carrier=text[36:38],
        flight_no=f"{text[36:38]}{int(text[39:43])}",
        flight_date=date(START.year, 1, 1) + timedelta(days=int(text[44:47]) - 1),
        cabin=text[47],
    )


def find_flight(document, now):
    key = (document.flight_no, document.flight_date, document.from_airport)
    for flight in list_flight_statuses(now):
        if (flight.flight_no, flight.date, flight.from_airport) == key:
            return FlightFacts(status=flight.status, sched=flight.sched, estimated=flight.estimated)
    return None


def evaluate_sample(label, now):
    samples = build_sample_documents(SKYLINE, now, Random(0))
    document = read_pass(next(sample.text for sample in samples if sample.label == label))
    context = AdmissionContext(
        lounge=LOUNGE,
        partners=PARTNERS,
        contracts=CONTRACTS,
        voucher=None,
        flight=find_flight(document, now),
        prior_visits=[],
        occupancy=0,
    )
    return evaluate_admission(document, Party(), context, now).reasons


@pytest.mark.parametrize(
    ("label", "allowed_reasons"),
    [
        ("Business pass", {()}),
        ("First pass", {()}),
        ("Status unknown", {()}),
        ("Economy pass", {("cabinOrTierNotEligible",)}),
        ("No contract", {("noContract",)}),
        ("Other airport", {("wrongAirport",)}),
        ("Another day", {("flightNotToday",)}),
        ("Leaves too soon", {("departsTooSoon",), ("flightDeparted",)}),
    ],
)
def test_a_sample_pass_gets_its_verdict_at_any_hour(label, allowed_reasons):
    assert {evaluate_sample(label, now) for now in TIMES} <= allowed_reasons
