from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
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
    month: Mapped[str] = mapped_column(index=True)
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
    # `schemas.Statement` as it was at closing, so that a later renaming does not change it.
    # It is NULL, like the statement number, for a period that closed without any line.
    frozen_statement: Mapped[dict[str, Any] | None]


class BillingAdjustment(Base):
    """A credit (negative amount) or debit line that settles a dispute about a closed visit."""

    __tablename__ = "billing_adjustments"
    __table_args__ = (CheckConstraint("amount <> 0", name="nonzero_amount"),)

    id: Mapped[UuidPrimaryKey]
    billing_period_id: Mapped[UUID] = mapped_column(ForeignKey("billing_periods.id"), index=True)
    visit_id: Mapped[UUID] = mapped_column(ForeignKey("visits.id"), index=True)
    amount: Mapped[Decimal]
    reason: Mapped[str]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
