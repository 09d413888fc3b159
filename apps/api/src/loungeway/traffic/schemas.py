from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from pydantic import Field

from loungeway.admission.types import Reason
from loungeway.core.schemas import ApiModel, Day
from loungeway.partners.schemas import Partner


class TrafficQuery(ApiModel):
    lounge_id: UUID
    day: Day = Field(description="A calendar day in the lounge's time zone.")


class TrafficCounts(ApiModel):
    admission_count: int = Field(description="Admitted and overridden visits, without guests.")
    guest_count: int
    refusal_count: int


class TrafficHour(TrafficCounts):
    starts_at: datetime
    peak_occupancy: int | None = Field(description="Null for an hour that has not begun.")


class PartnerTraffic(ApiModel):
    partner: Partner | None = Field(description="Null: admissions without a partner.")
    admission_count: int


class RefusalTraffic(ApiModel):
    reason: Reason | None = Field(description="Null: the agent refused an eligible customer.")
    refusal_count: int


class DeskFeeTotal(ApiModel):
    amount: Decimal
    currency: str


class AgentTraffic(ApiModel):
    id: UUID
    name: str
    admission_count: int
    override_count: int
    manual_entry_count: int
    desk_fees: list[DeskFeeTotal]


class TrafficReport(TrafficCounts):
    day: date
    capacity: int
    peak_occupancy: int
    previous_week_admission_count: int = Field(
        description="On the same weekday; for the current day, up to the same time."
    )
    hours: list[TrafficHour] = Field(description="23 or 25 on a daylight-saving day.")
    partners: list[PartnerTraffic]
    refusals: list[RefusalTraffic] = Field(description="A refusal counts once per reason.")
    agents: list[AgentTraffic]
