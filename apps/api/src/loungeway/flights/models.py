import datetime as dt
from enum import StrEnum
from typing import Any

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from loungeway.core.models import Base, create_enum_type


class FlightState(StrEnum):
    SCHEDULED = "scheduled"
    DELAYED = "delayed"
    BOARDING = "boarding"
    DEPARTED = "departed"
    CANCELLED = "cancelled"


class FlightStatus(Base):
    __tablename__ = "flight_statuses"
    __table_args__ = (Index(None, "from_airport", "date"),)

    flight_no: Mapped[str] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    from_airport: Mapped[str] = mapped_column(primary_key=True)
    to_airport: Mapped[str | None]
    status: Mapped[FlightState] = mapped_column(create_enum_type(FlightState))
    sched: Mapped[dt.datetime]
    estimated: Mapped[dt.datetime | None]
    gate: Mapped[str | None]
    fetched_at: Mapped[dt.datetime]
    # The values before a supervisor's edit. A feed that still reports them does not undo the edit.
    replaced_values: Mapped[dict[str, Any] | None]
