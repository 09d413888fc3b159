from datetime import date, time
from decimal import Decimal
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from loungeway.contracts.models import ContractStatus, DocType
from loungeway.core.money import quantize_amount
from loungeway.core.schemas import ApiModel
from loungeway.partners.models import PartnerKind
from loungeway.vouchers.models import VoucherStatus

DEFAULT_PAGE_SIZE = 2000
MAX_PAGE_SIZE = 5000


class SyncQuery(ApiModel):
    lounge_id: UUID
    since: Annotated[str, Field(pattern=r"^[0-9]{1,18}-[0-9a-f]{32}$")] | None = None
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class PolicyPartner(ApiModel):
    id: UUID
    name: str
    code: str
    colour: str
    kind: PartnerKind
    active: bool
    carrier_aliases: list[str]
    card_prefixes: list[str]


class PolicyContract(ApiModel):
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
    next_day_cutoff_time: time | None
    status: ContractStatus

    @model_validator(mode="after")
    def quantize_rates(self) -> Self:
        self.guest_fee = quantize_amount(self.guest_fee, self.currency)
        self.visit_rate = quantize_amount(self.visit_rate, self.currency)
        return self


class PolicyVoucher(ApiModel):
    id: UUID
    partner_id: UUID
    code_hash: str
    valid_from: date
    valid_to: date
    uses_left: int
    status: VoucherStatus


class SyncPage(ApiModel):
    partners: list[PolicyPartner]
    contracts: list[PolicyContract]
    removed_contract_ids: list[UUID]
    vouchers: list[PolicyVoucher]
    cursor: str
    has_more: bool
