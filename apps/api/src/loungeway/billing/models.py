from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from loungeway.core.models import Base, UuidPrimaryKey, create_enum_type


class PeriodState(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


class BillingPeriod(Base):
    __tablename__ = "billing_periods"
    __table_args__ = (
        UniqueConstraint("partner_id", "month", "currency"),
        CheckConstraint("month ~ '^[0-9]{4}-(0[1-9]|1[0-2])$'", name="month"),
        CheckConstraint("(state = 'closed') = (closed_at IS NOT NULL)", name="closed_at"),
    )

    id: Mapped[UuidPrimaryKey]
    partner_id: Mapped[UUID] = mapped_column(ForeignKey("partners.id"))
    month: Mapped[str]
    currency: Mapped[str]
    state: Mapped[PeriodState] = mapped_column(
        create_enum_type(PeriodState), default=PeriodState.OPEN
    )
    # The totals are NULL while the period is open, and frozen when it closes.
    visits: Mapped[int | None]
    guests_paid: Mapped[int | None]
    amount: Mapped[Decimal | None]
    statement_number: Mapped[str | None] = mapped_column(unique=True)
    closed_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    closed_at: Mapped[datetime | None]
