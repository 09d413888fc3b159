from enum import StrEnum

from sqlalchemy import BigInteger, CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from loungeway.core.models import Base, UuidPrimaryKey, create_enum_type


class PartnerKind(StrEnum):
    AIRLINE = "airline"
    LOYALTY = "loyalty"
    CARD = "card"
    VOUCHER_ISSUER = "voucherIssuer"
    OTHER = "other"


class Partner(Base):
    __tablename__ = "partners"
    __table_args__ = (
        CheckConstraint("code ~ '^[A-Z0-9]{2,3}$'", name="code"),
        CheckConstraint("colour ~ '^#[0-9a-fA-F]{6}$'", name="colour"),
    )

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    code: Mapped[str] = mapped_column(unique=True)
    colour: Mapped[str]
    kind: Mapped[PartnerKind] = mapped_column(create_enum_type(PartnerKind))
    active: Mapped[bool] = mapped_column(default=True)
    carrier_aliases: Mapped[list[str]] = mapped_column(default=list)
    card_prefixes: Mapped[list[str]] = mapped_column(default=list)
    version: Mapped[int] = mapped_column(BigInteger)
