from datetime import datetime
from decimal import Decimal
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from loungeway.audit.schemas import AuditEntry
from loungeway.billing.models import PeriodState
from loungeway.contracts.models import DocType
from loungeway.core.paging import PageQuery
from loungeway.core.schemas import ApiModel, Day, SearchText
from loungeway.partners.schemas import Partner
from loungeway.visits.models import Verdict
from loungeway.visits.schemas import Visit


class SearchFilters(ApiModel):
    query: SearchText = ""
    from_day: Day | None = Field(default=None, description="Included; in each lounge's zone.")
    to_day: Day | None = Field(default=None, description="Included; in each lounge's zone.")
    lounge_id: UUID | None = Field(default=None, description="Default: all of the caller's.")
    verdict: Verdict | None = None
    agent_id: UUID | None = None

    @model_validator(mode="after")
    def check_day_order(self) -> Self:
        if self.from_day and self.to_day and self.from_day > self.to_day:
            raise ValueError(f"fromDay {self.from_day} is after toDay {self.to_day}")
        return self


class SearchQuery(SearchFilters, PageQuery):
    pass


class SearchResult(ApiModel):
    id: UUID
    customer_name: str
    doc_type: DocType
    doc_number: str
    flight_no: str | None
    guest_count: int
    verdict: Verdict
    flagged: bool
    is_void: bool
    check_in_at: datetime
    lounge_id: UUID
    lounge_name: str
    timezone: str
    partner: Partner | None


class SearchPage(ApiModel):
    items: list[SearchResult]
    next_cursor: str | None


class SearchAgent(ApiModel):
    id: UUID
    name: str


class VisitBilling(ApiModel):
    month: str
    state: PeriodState
    statement_number: str | None
    closed_at: datetime | None
    amount: Decimal | None = Field(description="Null for an agent.")
    currency: str
    late: bool


class VisitDetail(ApiModel):
    visit: Visit
    lounge_name: str
    timezone: str
    partner: Partner | None
    contract_name: str | None
    agent_name: str
    approver_name: str | None
    billing: VisitBilling | None = Field(description="A closed period locks the visit.")
    audit_trail: list[AuditEntry] = Field(description="Oldest first.")
