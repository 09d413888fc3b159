from datetime import date, time
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from loungeway.core.models import Base, UuidPrimaryKey, create_enum_type


class DocType(StrEnum):
    BOARDING_PASS = "boardingPass"
    LOYALTY_CARD = "loyaltyCard"
    VOUCHER = "voucher"
    MEMBERSHIP = "membership"


class ContractStatus(StrEnum):
    DRAFT = "draft"
    ACTIVE = "active"
    EXPIRED = "expired"


class ContractLounge(Base):
    __tablename__ = "contract_lounges"

    contract_id: Mapped[UUID] = mapped_column(ForeignKey("contracts.id"), primary_key=True)
    lounge_id: Mapped[UUID] = mapped_column(ForeignKey("lounges.id"), primary_key=True, index=True)


class Contract(Base):
    __tablename__ = "contracts"
    __table_args__ = (
        CheckConstraint("valid_from <= valid_to", name="validity_order"),
        CheckConstraint("guest_allowance >= 0", name="guest_allowance"),
        CheckConstraint("guest_fee >= 0 AND visit_rate >= 0", name="rates"),
        CheckConstraint("max_stay_h > 0", name="max_stay"),
        CheckConstraint("currency ~ '^[A-Z]{3}$'", name="currency"),
        CheckConstraint(
            "doc_types <@ ARRAY['boardingPass', 'loyaltyCard', 'voucher', 'membership']",
            name="doc_types",
        ),
    )

    id: Mapped[UuidPrimaryKey]
    partner_id: Mapped[UUID] = mapped_column(ForeignKey("partners.id"), index=True)
    name: Mapped[str]
    valid_from: Mapped[date]
    valid_to: Mapped[date]
    doc_types: Mapped[list[str]]
    cabins: Mapped[list[str]]
    tiers: Mapped[list[str]]
    guest_allowance: Mapped[int]
    guest_fee: Mapped[Decimal]
    visit_rate: Mapped[Decimal]
    currency: Mapped[str]
    max_stay_h: Mapped[float]
    next_day_cutoff_time: Mapped[time | None]
    status: Mapped[ContractStatus] = mapped_column(create_enum_type(ContractStatus))
    version: Mapped[int] = mapped_column(BigInteger)

    lounges: Mapped[list[ContractLounge]] = relationship(
        cascade="all, delete-orphan", lazy="selectin"
    )

    @property
    def lounge_ids(self) -> list[UUID]:
        return sorted(link.lounge_id for link in self.lounges)
