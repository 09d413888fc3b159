from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from loungeway.billing.models import PeriodState
from loungeway.core.schemas import ApiModel, ReasonText
from loungeway.visits.models import Verdict

MAX_CURRENCIES_PER_MONTH = 50

Month = Annotated[str, StringConstraints(pattern=r"^2[01][0-9]{2}-(0[1-9]|1[0-2])$")]
CurrencyCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]


class Operator(ApiModel):
    name: str
    address: str


class BillingPartner(ApiModel):
    id: UUID
    name: str
    code: str
    colour: str


class BillingTotal(ApiModel):
    currency: str
    amount: Decimal
    visit_count: int


class BillingOverviewItem(ApiModel):
    partner: BillingPartner
    state: PeriodState
    flagged_count: int
    totals: list[BillingTotal]


class BillingOverview(ApiModel):
    month: str
    totals: list[BillingTotal]
    items: list[BillingOverviewItem]
    earlier_open_month: str | None = Field(
        description="The oldest month before this one in which a partner has unclosed lines."
    )


class StatementSubtotal(ApiModel):
    lounge_id: UUID
    lounge_name: str
    airport_iata: str
    timezone: str
    contract_id: UUID
    contract_name: str
    visit_rate: Decimal
    guest_fee: Decimal
    visit_count: int
    guests_free: int
    guests_billed: int
    guests_paid_at_desk: int
    amount: Decimal


class StatementAdjustment(ApiModel):
    id: UUID
    visit_id: UUID
    customer_name: str
    visit_day: date
    original_statement_number: str
    reason: str
    amount: Decimal = Field(description="Negative for a credit.")


class Statement(ApiModel):
    """One billing period. Stored as JSON at closing: a new field needs a default or a migration."""

    period_id: UUID
    month: str
    currency: str
    operator: Operator
    partner_name: str
    partner_code: str
    statement_number: str | None = Field(description="Null while the month is open.")
    closed_at: datetime | None
    visit_count: int
    guests_free: int
    guests_billed: int
    guests_paid_at_desk: int
    visit_amount: Decimal
    guest_amount: Decimal
    adjustment_amount: Decimal
    amount: Decimal
    subtotals: list[StatementSubtotal]
    adjustments: list[StatementAdjustment]

    def summarize_for_audit(self) -> dict[str, object]:
        fields = {"partner_name", "month", "currency", "amount", "statement_number"}
        return self.model_dump(include=fields)


class FlaggedLounge(ApiModel):
    lounge_id: UUID
    lounge_name: str
    flagged_count: int


class PartnerMonth(ApiModel):
    partner: BillingPartner
    month: str
    state: PeriodState
    has_ended: bool
    closed_at: datetime | None
    closed_by_name: str | None
    flagged_lounges: list[FlaggedLounge]
    statements: list[Statement] = Field(description="One for each currency that has lines.")


class StatementLine(ApiModel):
    visit_id: UUID
    check_in_at: datetime
    timezone: str
    lounge_name: str
    contract_name: str
    customer_name: str
    doc_type: str
    doc_number: str
    flight_no: str | None
    verdict: Verdict
    is_late: bool
    guests_free: int
    guests_billed: int
    guests_paid_at_desk: int
    visit_rate: Decimal
    guest_amount: Decimal
    amount: Decimal


class StatementLinePage(ApiModel):
    items: list[StatementLine]
    next_cursor: str | None


class ConfirmedTotal(ApiModel):
    currency: CurrencyCode
    amount: Decimal = Field(max_digits=16, decimal_places=4)


class MonthClosing(ApiModel):
    totals: list[ConfirmedTotal] = Field(
        max_length=MAX_CURRENCIES_PER_MONTH, description="The amounts that the admin confirmed."
    )


class AdjustmentKind(StrEnum):
    CREDIT = "credit"
    DEBIT = "debit"


class AdjustmentInput(ApiModel):
    id: UUID = Field(description="The idempotency key.")
    kind: AdjustmentKind
    amount: Decimal = Field(gt=0, le=100_000_000, decimal_places=4)
    reason: ReasonText


class VisitCharge(ApiModel):
    """What a visit on a closed statement has been billed."""

    partner: BillingPartner
    customer_name: str
    visit_day: date
    statement_number: str
    currency: str
    billed_amount: Decimal
    net_amount: Decimal = Field(description="The billed amount after credits and debits.")
    adjustment_month: str = Field(description="The month that a new credit or debit goes to.")


class RepricingDifference(ApiModel):
    currency: str
    current_amount: Decimal
    new_amount: Decimal
    difference: Decimal


class RepricingPreview(ApiModel):
    visit_count: int = Field(description="Billed visits in open months whose price changes.")
    closed_visit_count: int = Field(description="Visits in closed months, which keep their price.")
    differences: list[RepricingDifference]
