from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from loungeway.core.models import Base, UuidPrimaryKey


class Device(Base):
    """A Bluetooth reader that was paired at a lounge."""

    __tablename__ = "devices"
    __table_args__ = (UniqueConstraint("lounge_id", "ble_id"),)

    id: Mapped[UuidPrimaryKey]
    lounge_id: Mapped[UUID] = mapped_column(ForeignKey("lounges.id"))
    name: Mapped[str]
    ble_id: Mapped[str]
    last_seen: Mapped[datetime]
