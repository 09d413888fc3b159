from datetime import date, time
from decimal import Decimal
from typing import Annotated, Self
from uuid import UUID

from babel.numbers import is_currency
from pydantic import AfterValidator, Field, StringConstraints, WithJsonSchema, model_validator

from loungeway.contracts.models import ContractStatus, DocType
from loungeway.core.money import quantize_amount
from loungeway.core.schemas import ApiModel, Day, Name, Unique, limit_text


def check_currency(code: str) -> str:
    if not is_currency(code):
        raise ValueError(f"currency must be an ISO 4217 code, got {code}")
    return code


def check_local_minute(value: time) -> time:
    if value.tzinfo or value.second or value.microsecond:
        raise ValueError(f"time must be HH:MM without a UTC offset, got {value}")
    return value


MAX_STAY_HOURS = 24
Amount = Annotated[
    Decimal,
    Field(ge=0, lt=100_000_000, decimal_places=4),
    WithJsonSchema({"type": "string", "pattern": r"^\d{1,8}(\.\d{1,4})?$"}),
]
Currency = Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$"), AfterValidator(check_currency)]
# The format `time` of JSON Schema requires a UTC offset, which a local time does not have.
LocalTime = Annotated[
    time,
    AfterValidator(check_local_minute),
    WithJsonSchema({"type": "string", "pattern": r"^([01]\d|2[0-3]):[0-5]\d(:00)?$"}),
]
Cabin = Annotated[str, StringConstraints(pattern=r"^[A-Z]$")]
Tier = Annotated[str, limit_text(40)]


class PriceInput(ApiModel):
    visit_rate: Amount
    guest_fee: Amount
    currency: Currency


class ContractTerms(PriceInput):
    name: Name
    lounge_ids: Annotated[list[UUID], Field(min_length=1, max_length=200), Unique]
    valid_from: Day
    valid_to: Day
    doc_types: Annotated[list[DocType], Field(min_length=1, max_length=4), Unique]
    cabins: Annotated[list[Cabin], Field(max_length=26), Unique]
    tiers: Annotated[list[Tier], Field(max_length=20), Unique]
    guest_allowance: Annotated[int, Field(ge=0, le=9)]
    max_stay_h: Annotated[float, Field(ge=0.5, le=MAX_STAY_HOURS)]
    next_day_cutoff_time: LocalTime | None = None
    status: ContractStatus


class ContractCreate(ContractTerms):
    partner_id: UUID


class ContractUpdate(ContractTerms):
    expected_version: int = Field(description="The `version` that the edit started from.")


class PriceChange(PriceInput):
    expected_version: int
    effective_from: Day


class Contract(ApiModel):
    id: UUID
    partner_id: UUID
    name: str
    lounge_ids: list[UUID]
    valid_from: date
    valid_to: date
    doc_types: list[DocType]
    cabins: list[str]
    tiers: list[str]
    guest_allowance: int
    guest_fee: Decimal
    visit_rate: Decimal
    currency: str
    max_stay_h: float
    next_day_cutoff_time: LocalTime | None
    status: ContractStatus
    version: int

    @model_validator(mode="after")
    def quantize_rates(self) -> Self:
        self.visit_rate = quantize_amount(self.visit_rate, self.currency)
        self.guest_fee = quantize_amount(self.guest_fee, self.currency)
        return self
