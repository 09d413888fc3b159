"""Everything that the in-memory server knows. Records are the API's response schemas."""

from asyncio import Queue
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date, datetime
from typing import Any, NamedTuple, TypeVar
from uuid import UUID

from loungeway.admission.occupancy import get_auto_check_out_at
from loungeway.admission.types import AccessDocument, FlightFacts
from loungeway.audit.models import AuditAction, AuditEntity
from loungeway.billing.schemas import PartnerMonth, StatementLine
from loungeway.contracts.schemas import Contract
from loungeway.core.clock import Clock
from loungeway.devices.schemas import Device
from loungeway.flights.schemas import Flight
from loungeway.flights.service import get_flight_key
from loungeway.live.schemas import SignalMessage, VisitMessage
from loungeway.lounges.schemas import Lounge
from loungeway.partners.schemas import Partner
from loungeway.users.schemas import User
from loungeway.visits.models import VisitState
from loungeway.visits.schemas import Visit
from loungeway.vouchers.schemas import Voucher
from loungeway_dev.demo.timetable import list_flight_statuses
from loungeway_dev.fake.records import convert_record

Record = TypeVar("Record", Visit, Lounge, Partner, Contract, Voucher, Device, User)


class AuditRow(NamedTuple):
    entity: AuditEntity
    action: AuditAction
    user_id: UUID | None
    at: datetime
    before: Any
    after: Any
    reason: str | None = None


class PricedMonth(NamedTuple):
    summary: PartnerMonth
    lines_by_currency: dict[str, list[StatementLine]]


@dataclass
class Store:
    clock: Clock
    users: dict[UUID, User] = field(default_factory=dict)
    lounges: dict[UUID, Lounge] = field(default_factory=dict)
    partners: dict[UUID, Partner] = field(default_factory=dict)
    contracts: dict[UUID, Contract] = field(default_factory=dict)
    vouchers: dict[UUID, Voucher] = field(default_factory=dict)
    visits: dict[UUID, Visit] = field(default_factory=dict)
    devices: dict[UUID, Device] = field(default_factory=dict)
    flights: dict[tuple[str | None, date, str], Flight] = field(default_factory=dict)
    audit_rows: list[AuditRow] = field(default_factory=list)
    visit_ids_by_write_id: dict[UUID, UUID] = field(default_factory=dict)
    approver_ids_by_write_id: dict[UUID, UUID] = field(default_factory=dict)
    # Keyed by partner id and month.
    closed_months: dict[tuple[UUID, str], PricedMonth] = field(default_factory=dict)
    subscribers: dict[Queue[VisitMessage | SignalMessage], UUID] = field(default_factory=dict)

    def save_record(
        self,
        record: Record,
        user_id: UUID | None,
        changes: Mapping[str, Any] | None = None,
        action: AuditAction | None = None,
        reason: str | None = None,
    ) -> Record:
        """Store a copy of `record` with `changes`, audit it, and notify the connected desks."""
        entity = AuditEntity(type(record).__name__.lower())
        table: dict[UUID, Record] = getattr(self, f"{entity}s")
        before, after = (
            table.get(record.id),
            record.model_validate({**dict(record), **(changes or {})}),
        )
        if before and isinstance(after, Visit):
            after.revision += 1
        table[record.id] = after
        action = action or (AuditAction.UPDATE if before else AuditAction.CREATE)
        self.audit_rows.append(
            AuditRow(entity, action, user_id, self.clock(), before, after, reason)
        )
        for subscriber, lounge_id in self.subscribers.items():
            if isinstance(after, Visit) and after.lounge_id == lounge_id:
                subscriber.put_nowait(VisitMessage(visit=after))
            elif isinstance(after, Partner | Contract | Voucher):
                subscriber.put_nowait(SignalMessage(type="policyChanged"))
            elif isinstance(after, Lounge | User):
                subscriber.put_nowait(SignalMessage(type="accessChanged"))
        return after

    def list_visits(self, lounge_id: UUID) -> list[Visit]:
        return [visit for visit in self.visits.values() if visit.lounge_id == lounge_id]

    def find_flight(self, document: AccessDocument | Visit, lounge_id: UUID) -> FlightFacts | None:
        airport = document.from_airport or self.lounges[lounge_id].airport_iata
        flight = self.flights.get((document.flight_no, document.flight_date, airport))
        return convert_record(flight, FlightFacts) if flight else None

    def get_stay_end(self, visit: Visit) -> datetime:
        return visit.check_out_at or get_auto_check_out_at(
            visit.stay_until, visit.last_entry_at, self.find_flight(visit, visit.lounge_id)
        )

    def run_jobs(self) -> None:
        """Do what the real server's scheduled jobs would have done by now."""
        now = self.clock()
        for flight in list_flight_statuses(now):
            self.flights[get_flight_key(flight)] = Flight(**dict(flight), fetched_at=now)
        for visit in self.visits.values():
            if visit.state == VisitState.OPEN and (due_at := self.get_stay_end(visit)) <= now:
                changes = {"state": VisitState.CLOSED, "check_out_at": due_at}
                self.save_record(visit, None, changes, AuditAction.CHECKOUT)
