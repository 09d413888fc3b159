"""Everything that the in-memory server knows. Records are the API's response schemas."""

from asyncio import Queue
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date, datetime
from itertools import count
from typing import Any, TypeVar
from uuid import UUID

from loungeway.audit.models import AuditAction, AuditEntity
from loungeway.billing.schemas import PartnerMonth, StatementLine
from loungeway.contracts.schemas import Contract
from loungeway.core.clock import Clock
from loungeway.devices.schemas import Device
from loungeway.flights.schemas import Flight
from loungeway.live.schemas import SignalMessage, VisitMessage
from loungeway.lounges.schemas import Lounge
from loungeway.partners.schemas import Partner
from loungeway.users.schemas import User
from loungeway.visits.schemas import Visit
from loungeway.vouchers.schemas import Voucher
from loungeway_dev.mail_catcher import MailCatcher

Record = Visit | Lounge | Partner | Contract | Voucher | Device | User
AnyRecord = TypeVar("AnyRecord", bound=Record)
Snapshot = dict[str, Any]
Message = VisitMessage | SignalMessage

ENTITIES: dict[type[Record], AuditEntity] = {
    Visit: AuditEntity.VISIT,
    Lounge: AuditEntity.LOUNGE,
    Partner: AuditEntity.PARTNER,
    Contract: AuditEntity.CONTRACT,
    Voucher: AuditEntity.VOUCHER,
    Device: AuditEntity.DEVICE,
    User: AuditEntity.USER,
}


@dataclass(frozen=True)
class AuditRow:
    entity: AuditEntity
    entity_id: UUID
    action: AuditAction
    user_id: UUID | None
    at: datetime
    before: Snapshot
    after: Snapshot
    reason: str | None = None
    id: int = field(default_factory=count(1).__next__)


@dataclass(frozen=True)
class Grant:
    """What an opaque token stands for."""

    user_id: UUID
    expires_at: datetime


@dataclass(frozen=True)
class PricedMonth:
    summary: PartnerMonth
    lines_by_currency: dict[str, list[StatementLine]]


@dataclass
class FakeState:
    clock: Clock
    users: dict[UUID, User]
    passwords: dict[UUID, str]
    lounges: dict[UUID, Lounge]
    partners: dict[UUID, Partner]
    contracts: dict[UUID, Contract]
    vouchers: dict[UUID, Voucher]
    visits: dict[UUID, Visit] = field(default_factory=dict)
    devices: dict[UUID, Device] = field(default_factory=dict)
    # Keyed by flight number, date and departure airport.
    flights: dict[tuple[str | None, date, str], Flight] = field(default_factory=dict)
    visit_ids_by_write_id: dict[UUID, UUID] = field(default_factory=dict)
    approver_ids_by_write_id: dict[UUID, UUID] = field(default_factory=dict)
    access_grants: dict[str, Grant] = field(default_factory=dict)
    refresh_grants: dict[str, Grant] = field(default_factory=dict)
    invitation_codes: dict[UUID, str] = field(default_factory=dict)
    # Keyed by partner id and month.
    closed_months: dict[tuple[UUID, str], PricedMonth] = field(default_factory=dict)
    audit_rows: list[AuditRow] = field(default_factory=list)
    lounge_ids_by_subscriber: dict[Queue[Message], UUID] = field(default_factory=dict)
    mail_catcher: MailCatcher = field(default_factory=MailCatcher)

    def record_write(
        self,
        record: Record,
        user_id: UUID | None,
        action: AuditAction = AuditAction.CREATE,
        before: Snapshot | None = None,
        reason: str | None = None,
    ) -> None:
        """Append the audit entry of a write to `record`, and notify the connected desks."""
        entity, after = ENTITIES[type(record)], record.model_dump(mode="json")
        self.audit_rows.append(
            AuditRow(entity, record.id, action, user_id, self.clock(), before or {}, after, reason)
        )
        for subscriber, lounge_id in self.lounge_ids_by_subscriber.items():
            if isinstance(record, Visit) and record.lounge_id == lounge_id:
                subscriber.put_nowait(VisitMessage(visit=record))
            elif isinstance(record, Partner | Contract | Voucher):
                subscriber.put_nowait(SignalMessage(type="policyChanged"))
            elif isinstance(record, Lounge | User):
                subscriber.put_nowait(SignalMessage(type="accessChanged"))

    def update_record(
        self,
        record: AnyRecord,
        user_id: UUID | None,
        changes: Mapping[str, Any],
        action: AuditAction = AuditAction.UPDATE,
        reason: str | None = None,
    ) -> AnyRecord:
        before = record.model_dump(mode="json")
        for name, value in changes.items():
            setattr(record, name, value)
        if isinstance(record, Visit):
            record.revision += 1
        self.record_write(record, user_id, action, before, reason)
        return record
