"""Flight statuses, occupancy and automatic check-outs."""

from datetime import datetime

from loungeway.admission.occupancy import get_auto_check_out_at
from loungeway.admission.types import AccessDocument, FlightFacts, Party
from loungeway.audit.models import AuditAction
from loungeway.flights.schemas import Flight
from loungeway.lounges.schemas import Lounge
from loungeway.visits.models import VisitState
from loungeway.visits.schemas import Visit
from loungeway_dev.demo.timetable import list_flight_statuses
from loungeway_dev.fake.lists import convert_record
from loungeway_dev.fake.state import FakeState


def find_flight(
    state: FakeState, document: AccessDocument | Visit, lounge: Lounge
) -> FlightFacts | None:
    key = (document.flight_no, document.flight_date, document.from_airport or lounge.airport_iata)
    return convert_record(state.flights[key], FlightFacts) if key in state.flights else None


def get_stay_end(state: FakeState, visit: Visit) -> datetime:
    flight = find_flight(state, visit, state.lounges[visit.lounge_id])
    return visit.check_out_at or get_auto_check_out_at(
        visit.stay_until, visit.last_entry_at, flight
    )


def get_party_size(visit: Visit) -> int:
    return convert_record(visit, Party).size


def count_occupancy(state: FakeState, lounge: Lounge) -> int:
    return sum(
        get_party_size(visit)
        for visit in state.visits.values()
        if visit.lounge_id == lounge.id and visit.state == VisitState.OPEN and not visit.voided_at
    )


def run_jobs(state: FakeState) -> None:
    """Do what the real server's scheduled jobs would have done by now."""
    now = state.clock()
    for flight in list_flight_statuses(now):
        key = (flight.flight_no, flight.date, flight.from_airport)
        state.flights[key] = Flight(**dict(flight), fetched_at=now)
    for visit in state.visits.values():
        if visit.state == VisitState.OPEN and (due_at := get_stay_end(state, visit)) <= now:
            changes = {"state": VisitState.CLOSED, "check_out_at": due_at}
            state.update_record(visit, None, changes, AuditAction.CHECKOUT)
