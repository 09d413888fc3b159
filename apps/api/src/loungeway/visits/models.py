from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from loungeway.contracts.models import DocType
from loungeway.core.models import Base, UuidPrimaryKey, create_enum_type


class Verdict(StrEnum):
    ADMITTED = "admitted"
    REFUSED = "refused"
    OVERRIDDEN = "overridden"


class VisitState(StrEnum):
    OPEN = "open"
    CLOSED = "closed"
    REFUSED = "refused"


class VisitSource(StrEnum):
    CAMERA = "camera"
    BLE_READER = "bleReader"
    WEDGE = "wedge"
    MANUAL = "manual"


class GuestFeeType(StrEnum):
    BILLED_TO_PARTNER = "billedToPartner"
    PAID_AT_DESK = "paidAtDesk"


class WriteKind(StrEnum):
    CHECK_OUT = "checkOut"
    REOPEN = "reopen"
    ADD_GUESTS = "addGuests"


class Visit(Base):
    __tablename__ = "visits"
    __table_args__ = (
        CheckConstraint("guests_free >= 0 AND guests_paid >= 0", name="guest_counts"),
        CheckConstraint("guests_paid = 0 OR guest_fee_type IS NOT NULL", name="guest_fee_type"),
        CheckConstraint("(verdict = 'refused') = (state = 'refused')", name="refused_state"),
        CheckConstraint("(state = 'closed') = (check_out_at IS NOT NULL)", name="check_out_at"),
        CheckConstraint(
            "verdict <> 'overridden' OR override_reason IS NOT NULL", name="override_reason"
        ),
        Index(None, "lounge_id", "check_in_at", "id"),
        Index(None, "check_in_at", "id"),
        Index(None, "agent_id", "check_in_at"),
        Index(None, "partner_id", "check_in_at"),
        Index(None, "doc_number", "flight_date"),
        # The included columns let billing sum a period with an index-only scan.
        Index(
            None,
            "billing_period_id",
            "check_in_at",
            "id",
            postgresql_include=[
                "lounge_id",
                "contract_id",
                "visit_rate",
                "guest_fee",
                "guests_free",
                "guests_paid",
                "guest_fee_type",
                "flagged",
                "voided_at",
            ],
        ),
        Index("ix_visits_open", "lounge_id", postgresql_where=text("state = 'open'")),
        Index(
            "ix_visits_not_admitted",
            "verdict",
            "check_in_at",
            postgresql_where=text("verdict <> 'admitted'"),
        ),
        Index("ix_visits_flagged", "lounge_id", postgresql_where=text("flagged")),
        # With `partner_id`, "BA 117" reads only the matching visits instead of all of BA's.
        Index(
            "ix_visits_search_text",
            "search_text",
            "partner_id",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            # In kB. Every search scans the pending list, and one admission pays for merging it.
            postgresql_with={"gin_pending_list_limit": 256},
        ),
    )

    id: Mapped[UuidPrimaryKey]
    revision: Mapped[int] = mapped_column(default=1)
    lounge_id: Mapped[UUID] = mapped_column(ForeignKey("lounges.id"))
    # NULL when the document belongs to no partner.
    partner_id: Mapped[UUID | None] = mapped_column(ForeignKey("partners.id"))
    contract_id: Mapped[UUID | None] = mapped_column(ForeignKey("contracts.id"))

    doc_type: Mapped[DocType] = mapped_column(create_enum_type(DocType))
    doc_number: Mapped[str]
    customer_name: Mapped[str]
    carrier: Mapped[str | None]
    flight_no: Mapped[str | None]
    flight_date: Mapped[date]
    from_airport: Mapped[str | None]
    to_airport: Mapped[str | None]
    cabin: Mapped[str | None]
    seat: Mapped[str | None]
    tier: Mapped[str | None]
    sequence_number: Mapped[str | None]
    frequent_flyer_carrier: Mapped[str | None]
    frequent_flyer_number: Mapped[str | None]
    source: Mapped[VisitSource] = mapped_column(create_enum_type(VisitSource))
    consumed_voucher_id: Mapped[UUID | None] = mapped_column(ForeignKey("vouchers.id"))

    guests_free: Mapped[int] = mapped_column(default=0)
    guests_paid: Mapped[int] = mapped_column(default=0)
    # The largest allowance among the contracts that admitted the customer.
    guest_allowance: Mapped[int] = mapped_column(server_default="0")
    guest_fee_type: Mapped[GuestFeeType | None] = mapped_column(create_enum_type(GuestFeeType))

    verdict: Mapped[Verdict] = mapped_column(create_enum_type(Verdict))
    reasons: Mapped[list[str]] = mapped_column(default=list)
    override_reason: Mapped[str | None]
    agent_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    approver_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    state: Mapped[VisitState] = mapped_column(create_enum_type(VisitState))
    check_in_at: Mapped[datetime]
    received_at: Mapped[datetime]
    stay_until: Mapped[datetime]
    last_entry_at: Mapped[datetime]
    check_out_at: Mapped[datetime | None]
    captured_offline: Mapped[bool] = mapped_column(default=False)

    flagged: Mapped[bool] = mapped_column(default=False)
    flag_reasons: Mapped[list[str]] = mapped_column(default=list)
    duplicate_of_id: Mapped[UUID | None] = mapped_column(ForeignKey("visits.id"))
    voided_at: Mapped[datetime | None]
    void_reason: Mapped[str | None]

    visit_rate: Mapped[Decimal | None]
    guest_fee: Mapped[Decimal | None]
    currency: Mapped[str | None]
    # Also set for a flagged visit without a contract, which has no currency and so no period.
    billing_month: Mapped[str | None]
    billing_period_id: Mapped[UUID | None] = mapped_column(ForeignKey("billing_periods.id"))
    # The visit arrived after its own month was closed.
    late: Mapped[bool] = mapped_column(default=False)

    # The leading space lets `LIKE '% li%'` match the start of every word, the first included.
    search_text: Mapped[str] = mapped_column(
        Computed(
            "' ' || normalize_search_text("
            "customer_name || ' ' || doc_number || ' ' || coalesce(flight_no, ''))",
            persisted=True,
        ),
        deferred=True,
    )


class WriteReceipt(Base):
    """A processed desk write to an existing visit. Its id is the tablet's idempotency key."""

    __tablename__ = "write_receipts"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    visit_id: Mapped[UUID] = mapped_column(ForeignKey("visits.id"), index=True)
    kind: Mapped[WriteKind] = mapped_column(create_enum_type(WriteKind))
    occurred_at: Mapped[datetime]
