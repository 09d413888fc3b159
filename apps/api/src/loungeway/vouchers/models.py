from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from loungeway.core.models import Base, UuidPrimaryKey, create_enum_type


class VoucherStatus(StrEnum):
    ISSUED = "issued"
    USED = "used"
    VOID = "void"


class Voucher(Base):
    __tablename__ = "vouchers"
    __table_args__ = (
        CheckConstraint("uses_left >= 0", name="uses_left"),
        CheckConstraint("valid_from <= valid_to", name="validity_order"),
        Index(None, "version", "id"),
        Index(None, "partner_id", "created_at", "code"),
        Index(None, "batch_id", postgresql_where=text("batch_id IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    partner_id: Mapped[UUID] = mapped_column(ForeignKey("partners.id"))
    # Normalized: upper case, without spaces and hyphens.
    code: Mapped[str] = mapped_column(unique=True)
    valid_from: Mapped[date]
    valid_to: Mapped[date]
    uses_left: Mapped[int]
    status: Mapped[VoucherStatus] = mapped_column(create_enum_type(VoucherStatus))
    # Groups the random codes that were issued together; NULL for imported codes.
    batch_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
    # NULL between a bulk insert and its publication to `GET /sync`.
    version: Mapped[int | None] = mapped_column(BigInteger)
