"""Visits with morning and evening peaks. A lounge and a day always give the same visits."""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from datetime import UTC, date, datetime, time, timedelta
from random import Random
from uuid import UUID
from zoneinfo import ZoneInfo

from loungeway.admission.local_time import get_local_date
from loungeway.admission.occupancy import DEPARTURE_GRACE, get_stay_until
from loungeway.admission.types import AccessDocument
from loungeway.contracts.models import DocType
from loungeway.lounges.schemas import Lounge
from loungeway.partners.models import PartnerKind
from loungeway.users.models import Role
from loungeway.visits.models import GuestFeeType, Verdict, VisitSource
from loungeway_dev.demo.catalog import LOUNGES, SUPERVISOR, USERS
from loungeway_dev.demo.contracts import DemoContract
from loungeway_dev.demo.documents import generate_document
from loungeway_dev.demo.timetable import Departure, find_departure

# Arrivals in each local hour at a lounge of 100 seats. The night is never empty.
HOURLY_ARRIVALS = [
    *(7, 6, 6, 6, 7, 11, 22, 31, 27, 19, 14, 16),
    *(21, 24, 20, 15, 21, 30, 26, 18, 12, 9, 8, 7),
]
REFUSAL_RATE = 0.035
OVERRIDE_RATE = 0.015
OVERRIDE_REASONS = [
    "Airline duty manager asked us to admit",
    "Rebooked after a cancelled flight",
    "Customer needs assistance",
]
DESK_STAFF_IDS = {
    lounge.id: [
        user.id
        for user in USERS
        if user.active and user.role != Role.ADMIN and lounge in user.lounges
    ]
    for lounge in LOUNGES
}
SCAN_SOURCES = [VisitSource.CAMERA, VisitSource.BLE_READER, VisitSource.WEDGE, VisitSource.MANUAL]


@dataclass(frozen=True)
class DemoVisit:
    id: UUID
    contract: DemoContract
    document: AccessDocument
    source: VisitSource
    agent_id: UUID
    check_in_at: datetime
    # When the visit ends, which may be in the future. None for a refusal.
    check_out_at: datetime | None
    is_checked_out_by_agent: bool
    guests_free: int
    guests_paid: int
    guest_fee_type: GuestFeeType | None
    verdict: Verdict = Verdict.ADMITTED
    reasons: tuple[str, ...] = ()
    override_reason: str | None = None
    approver_id: UUID | None = None
    flag_reasons: tuple[str, ...] = ()
    duplicate_of_id: UUID | None = None

    @property
    def stay_until(self) -> datetime:
        return get_stay_until(self.check_in_at, self.contract.max_stay_h)


def generate_visits(
    lounge: Lounge,
    contracts: list[DemoContract],
    start: datetime,
    end: datetime,
    volume: float = 1.0,
) -> Iterator[DemoVisit]:
    """Yield the visits that check in after `start` and until `end`. `volume` scales their count."""
    day = get_local_date(start, lounge.timezone)
    while day <= get_local_date(end, lounge.timezone):
        visits = _generate_day(lounge, contracts, day, volume)
        yield from (visit for visit in visits if start < visit.check_in_at <= end)
        day += timedelta(days=1)


def generate_admission(random: Random, contract: DemoContract, check_in_at: datetime) -> DemoVisit:
    lounge = contract.lounge
    departure = _pick_departure(random, contract, check_in_at)
    today = get_local_date(check_in_at, lounge.timezone)
    due_at = get_stay_until(check_in_at, contract.max_stay_h)
    if departure:
        due_at = min(due_at, departure.actual_time + DEPARTURE_GRACE)
    is_checked_out_by_agent = random.random() < 0.7
    time_saved = timedelta(minutes=random.randint(40, 70) if is_checked_out_by_agent else 0)
    guests_paid = 1 if random.random() < 0.05 else 0
    fee_type = random.choices(list(GuestFeeType), weights=[3, 1])[0]

    return DemoVisit(
        id=UUID(int=random.getrandbits(128), version=4),
        contract=contract,
        document=generate_document(random, contract, departure, today),
        source=_pick_source(random, contract),
        agent_id=random.choice(DESK_STAFF_IDS[lounge.id]),
        check_in_at=check_in_at,
        check_out_at=due_at - time_saved,
        is_checked_out_by_agent=is_checked_out_by_agent,
        guests_free=random.randint(0, contract.guest_allowance) if random.random() < 0.45 else 0,
        guests_paid=guests_paid,
        guest_fee_type=fee_type if guests_paid else None,
    )


def _generate_day(
    lounge: Lounge, contracts: list[DemoContract], day: date, volume: float
) -> Iterator[DemoVisit]:
    random = Random(f"{lounge.id}/{day}")
    candidates = [
        contract
        for contract in contracts
        if contract.lounge.id == lounge.id and contract.valid_from <= day <= contract.valid_to
    ]
    if not candidates:
        return
    weights = [contract.visit_weight for contract in candidates]
    scale = volume * lounge.capacity / 100 * random.uniform(0.88, 1.05)

    for hour, arrival_count in enumerate(HOURLY_ARRIVALS):
        hour_start = datetime.combine(day, time(hour), ZoneInfo(lounge.timezone)).astimezone(UTC)
        visit_count = round(arrival_count * scale * random.uniform(0.88, 1.12))
        for second in sorted(random.sample(range(3600), visit_count)):
            contract = random.choices(candidates, weights)[0]
            visit = generate_admission(random, contract, hour_start + timedelta(seconds=second))
            yield _vary_verdict(random, visit)


def _pick_departure(
    random: Random, contract: DemoContract, check_in_at: datetime
) -> Departure | None:
    earliest = check_in_at + timedelta(minutes=random.randint(70, 150))
    if contract.partner.kind == PartnerKind.AIRLINE:
        return find_departure(contract.lounge, contract.partner.code, earliest)
    return find_departure(contract.lounge, None, earliest) if random.random() < 0.5 else None


def _pick_source(random: Random, contract: DemoContract) -> VisitSource:
    if contract.doc_types[0] != DocType.BOARDING_PASS:
        return VisitSource.MANUAL
    return random.choices(SCAN_SOURCES, weights=[35, 45, 17, 3])[0]


def _vary_verdict(random: Random, visit: DemoVisit) -> DemoVisit:
    """Turn a few boarding-pass admissions into overrides and refusals."""
    sample = random.random()
    document = visit.document
    if document.doc_type != DocType.BOARDING_PASS or sample >= OVERRIDE_RATE + REFUSAL_RATE:
        return visit

    economy_pass = replace(document, cabin="Y", seat=f"{random.randint(20, 48)}E")
    if sample < OVERRIDE_RATE:
        return replace(
            visit,
            document=economy_pass,
            verdict=Verdict.OVERRIDDEN,
            reasons=("cabinOrTierNotEligible",),
            override_reason=random.choice(OVERRIDE_REASONS),
            approver_id=SUPERVISOR.id,
        )

    refused_documents = {
        "cabinOrTierNotEligible": economy_pass,
        "flightNotToday": replace(document, flight_date=document.flight_date + timedelta(days=2)),
        "wrongAirport": replace(
            document, from_airport=document.to_airport, to_airport=document.from_airport
        ),
    }
    reason = random.choices(list(refused_documents), weights=[6, 2, 1])[0]
    return replace(
        visit,
        document=refused_documents[reason],
        verdict=Verdict.REFUSED,
        reasons=(reason,),
        check_out_at=None,
        guests_free=0,
        guests_paid=0,
        guest_fee_type=None,
    )
