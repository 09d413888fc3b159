from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from loungeway.core.models import Base, UuidPrimaryKey

LOCATION_RADIUS_M = 500


class Lounge(Base):
    __tablename__ = "lounges"
    __table_args__ = (
        CheckConstraint("airport_iata ~ '^[A-Z]{3}$'", name="airport_iata"),
        CheckConstraint("capacity > 0", name="positive_capacity"),
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="complete_location"),
        CheckConstraint("lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", name="coordinates"),
    )

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    airport_iata: Mapped[str] = mapped_column(index=True)
    terminal: Mapped[str]
    capacity: Mapped[int]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    radius_m: Mapped[int] = mapped_column(default=LOCATION_RADIUS_M)
    timezone: Mapped[str]
