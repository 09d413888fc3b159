"""Inputs and output of the admission rules, independent of the database models."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time
from decimal import Decimal
from typing import Literal
from uuid import UUID

Reason = Literal[
    "noContract",
    "docTypeNotAccepted",
    "cabinOrTierNotEligible",
    "wrongAirport",
    "flightNotToday",
    "flightDeparted",
    "departsTooSoon",
    "duplicate",
    "voucherUnknown",
    "voucherVoid",
    "voucherNotYetValid",
    "voucherExpired",
    "voucherUsedUp",
    "guestAllowanceExceeded",
    "loungeFull",
]


@dataclass(frozen=True, kw_only=True)
class AccessDocument:
    doc_type: str
    doc_number: str
    customer_name: str
    flight_date: date
    partner_id: UUID | None = None
    carrier: str | None = None
    flight_no: str | None = None
    from_airport: str | None = None
    to_airport: str | None = None
    cabin: str | None = None
    seat: str | None = None
    tier: str | None = None
    sequence_number: str | None = None
    frequent_flyer_carrier: str | None = None
    frequent_flyer_number: str | None = None


@dataclass(frozen=True, kw_only=True)
class Party:
    guests_free: int = 0
    guests_paid: int = 0

    @property
    def size(self) -> int:
        return 1 + self.guests_free + self.guests_paid


@dataclass(frozen=True, kw_only=True)
class LoungeFacts:
    id: UUID
    airport_iata: str
    timezone: str
    capacity: int


@dataclass(frozen=True, kw_only=True)
class PartnerFacts:
    id: UUID
    code: str
    kind: str
    active: bool
    carrier_aliases: Sequence[str]


@dataclass(frozen=True, kw_only=True)
class ContractFacts:
    id: UUID
    partner_id: UUID
    lounge_ids: Sequence[UUID]
    status: str
    valid_from: date
    valid_to: date
    doc_types: Sequence[str]
    cabins: Sequence[str]
    tiers: Sequence[str]
    guest_allowance: int
    visit_rate: Decimal
    max_stay_h: float
    next_day_cutoff_time: time | None


@dataclass(frozen=True, kw_only=True)
class VoucherFacts:
    partner_id: UUID
    status: str
    valid_from: date
    valid_to: date
    uses_left: int


@dataclass(frozen=True, kw_only=True)
class FlightFacts:
    status: str
    sched: datetime
    estimated: datetime | None

    @property
    def departure_time(self) -> datetime:
        return self.estimated or self.sched


@dataclass(frozen=True, kw_only=True)
class PriorVisit:
    """The fields of a stored visit that the duplicate rule reads."""

    id: UUID
    lounge_id: UUID
    partner_id: UUID | None
    doc_type: str
    doc_number: str
    customer_name: str
    flight_no: str | None
    flight_date: date
    sequence_number: str | None
    state: str
    voided_at: datetime | None
    check_in_at: datetime
    stay_until: datetime


@dataclass(frozen=True, kw_only=True)
class AdmissionContext:
    """Everything a verdict depends on. The sequences may contain unrelated items."""

    lounge: LoungeFacts
    partners: Sequence[PartnerFacts]
    contracts: Sequence[ContractFacts]
    voucher: VoucherFacts | None
    flight: FlightFacts | None
    prior_visits: Sequence[PriorVisit]
    occupancy: int


@dataclass(frozen=True, kw_only=True)
class Evaluation:
    verdict: Literal["admit", "refuse"]
    reasons: tuple[Reason, ...]
    contract: ContractFacts | None
    """The contract to bill; on a refusal, the candidate with the fewest reasons."""
    partner_id: UUID | None
    guest_allowance: int
    tier_options: tuple[str, ...]
    duplicate: PriorVisit | None
    can_reenter: bool
    stay_until: datetime
