from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from loungeway.core.models import Base, create_enum_type


class AuditEntity(StrEnum):
    VISIT = "visit"
    LOUNGE = "lounge"
    PARTNER = "partner"
    CONTRACT = "contract"
    VOUCHER = "voucher"
    VOUCHER_BATCH = "voucherBatch"
    FLIGHT = "flight"
    FLIGHT_BATCH = "flightBatch"
    BILLING_PERIOD = "billingPeriod"
    BILLING_ADJUSTMENT = "billingAdjustment"
    SEARCH = "search"
    DEVICE = "device"
    USER = "user"
    INVITATION = "invitation"
    PASSWORD = "password"
    SESSION = "session"
    AUDIT_ENTRY = "auditEntry"


class AuditAction(StrEnum):
    CREATE = "create"
    UPDATE = "update"
    DELETE = "delete"
    ADMIT = "admit"
    REFUSE = "refuse"
    OVERRIDE = "override"
    CHECKOUT = "checkout"
    REOPEN = "reopen"
    VOID = "void"
    EXPORT = "export"


class AuditEntry(Base):
    """Append-only: a database trigger rejects updates and deletes."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "entity_id"),
        Index(None, "at", "id"),
        Index(None, "entity", "at"),
        Index(None, "action", "at"),
        Index(None, "user_id", "at"),
        Index(
            "uq_audit_entries_voided_entry",
            "entity_id",
            unique=True,
            postgresql_where=text("entity = 'auditEntry'"),
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    entity: Mapped[AuditEntity] = mapped_column(create_enum_type(AuditEntity))
    entity_id: Mapped[str]
    action: Mapped[AuditAction] = mapped_column(create_enum_type(AuditAction))
    # NULL for writes by a job, the flight feed or the command line.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    at: Mapped[datetime]
    before: Mapped[dict[str, Any] | None]
    after: Mapped[dict[str, Any] | None]
    reason: Mapped[str | None]
