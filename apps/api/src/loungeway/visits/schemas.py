from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from loungeway.admission.types import Reason
from loungeway.auth.schemas import Credentials, Token
from loungeway.contracts.models import DocType
from loungeway.core.errors import ErrorBody
from loungeway.core.schemas import ApiModel, Day, Instant, Name, ReasonText, limit_text
from loungeway.visits.models import GuestFeeType, Verdict, VisitSource, VisitState

MAX_GUEST_COUNT = 99
MAX_REVIEW_ITEMS = 100

FlagReason = Literal[
    Reason,
    "overrideNotAuthorized",
    "overrideWithoutContract",
    "datedInFuture",
    "datedTooFarBack",
    "guestFeeTypeMismatch",
]
GuestCount = Annotated[int, Field(ge=0, le=MAX_GUEST_COUNT)]
# Bounded but not checked for syntax: an odd barcode must not keep an offline visit off the server.
DocumentCode = Annotated[str, limit_text(12)]
DocumentNumber = Annotated[str, limit_text(100)]


class AccessDocument(ApiModel):
    doc_type: DocType
    partner_id: UUID | None = None
    carrier: DocumentCode | None = None
    doc_number: DocumentNumber
    customer_name: Name
    flight_no: DocumentCode | None = None
    flight_date: Day
    from_airport: DocumentCode | None = None
    to_airport: DocumentCode | None = None
    cabin: DocumentCode | None = None
    seat: DocumentCode | None = None
    tier: Name | None = None
    sequence_number: DocumentCode | None = None
    frequent_flyer_carrier: DocumentCode | None = None
    frequent_flyer_number: DocumentNumber | None = None


class DeskWrite(ApiModel):
    """`id` is the idempotency key. `agentId` counts only when `capturedOffline` is true."""

    id: UUID
    occurred_at: Instant
    agent_id: UUID
    captured_offline: bool


class Guests(ApiModel):
    guests_free: GuestCount = 0
    guests_paid: GuestCount = 0
    guest_fee_type: GuestFeeType | None = None

    @model_validator(mode="after")
    def check_fee_type(self) -> Self:
        if self.guests_paid == 0:
            self.guest_fee_type = None
        elif self.guest_fee_type is None:
            raise ValueError("guestFeeType is required when guestsPaid is greater than 0")
        return self


class OverridableWrite(DeskWrite):
    override_reason: ReasonText | None = None
    approval: Token | None = None


class VisitCreate(Guests, OverridableWrite):
    lounge_id: UUID
    source: VisitSource
    document: AccessDocument
    verdict: Verdict
    reasons: list[Reason] = Field(
        default=[], max_length=20, description="The reasons that the desk was shown."
    )

    @model_validator(mode="after")
    def check_override_reason(self) -> Self:
        if self.verdict != Verdict.OVERRIDDEN:
            self.override_reason = None
        elif self.override_reason is None:
            raise ValueError("overrideReason is required when verdict is overridden")
        return self


class GuestAddition(Guests, OverridableWrite):
    """The counts are increments. `overrideReason` waives the capacity."""

    @model_validator(mode="after")
    def check_guest_count(self) -> Self:
        if self.guests_free + self.guests_paid == 0:
            raise ValueError("guestsFree and guestsPaid must add up to at least 1")
        return self


class Visit(ApiModel):
    id: UUID
    revision: int
    lounge_id: UUID
    partner_id: UUID | None
    contract_id: UUID | None
    doc_type: DocType
    carrier: str | None
    doc_number: str
    customer_name: str
    flight_no: str | None
    flight_date: date
    from_airport: str | None
    to_airport: str | None
    cabin: str | None
    seat: str | None
    tier: str | None
    sequence_number: str | None
    frequent_flyer_carrier: str | None
    frequent_flyer_number: str | None
    source: VisitSource
    guests_free: int
    guests_paid: int
    guest_fee_type: GuestFeeType | None
    guest_allowance: int
    verdict: Verdict
    reasons: list[Reason]
    override_reason: str | None
    agent_id: UUID
    approver_id: UUID | None
    state: VisitState
    check_in_at: datetime
    received_at: datetime
    stay_until: datetime
    last_entry_at: datetime
    check_out_at: datetime | None
    captured_offline: bool
    flagged: bool
    flag_reasons: list[FlagReason]
    voided_at: datetime | None
    void_reason: str | None


class VisitList(ApiModel):
    visits: list[Visit]


class EarlierVisit(ApiModel):
    """No customer data: it may belong to a lounge that the caller is not assigned to."""

    visit_id: UUID
    lounge_id: UUID
    lounge_name: str
    check_in_at: datetime


class VisitConflict(ErrorBody):
    reasons: list[Reason]
    duplicate_of: EarlierVisit | None
    visit: Visit | None


class ApprovalRequest(Credentials):
    write_id: UUID


class Approval(ApiModel):
    approval: str
    approver_id: UUID
    approver_name: str


class ReviewItem(ApiModel):
    visit: Visit
    agent_name: str
    partner_name: str | None
    duplicate_of: EarlierVisit | None


class ReviewList(ApiModel):
    items: list[ReviewItem]
    total_count: int


class ReviewCount(ApiModel):
    count: int


class VisitAcceptance(ApiModel):
    reason: ReasonText
    contract_id: UUID | None = Field(description="null accepts the visit as complimentary.")


class BulkAcceptance(ApiModel):
    visit_ids: list[UUID] = Field(min_length=1, max_length=MAX_REVIEW_ITEMS)
    reason: ReasonText
    is_complimentary: bool = Field(description="false bills each visit to its own contract.")


class VisitCorrection(Guests):
    """All fields hold the new values, changed or not."""

    guests_free: GuestCount
    guests_paid: GuestCount
    reason: ReasonText
    customer_name: Name
    contract_id: UUID | None
    expected_revision: int | None = Field(
        default=None, description="When set, a visit of another revision gets 409 `visitChanged`."
    )


class VisitVoid(ApiModel):
    reason: ReasonText


class ContractOption(ApiModel):
    id: UUID
    name: str
    partner_id: UUID
    partner_name: str
    guest_allowance: int
    visit_rate: Decimal
    guest_fee: Decimal
    currency: str


class ContractOptionList(ApiModel):
    contracts: list[ContractOption]
