from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from loungeway.contracts.schemas import Contract
from loungeway.core.schemas import ApiModel
from loungeway.partners.schemas import Partner
from loungeway.vouchers.models import VoucherStatus

DEFAULT_PAGE_SIZE = 2000
MAX_PAGE_SIZE = 5000
# Version, row id and database id. Tablets may still hold a cursor without the last.
CURSOR_PATTERN = r"^[0-9]{1,18}-[0-9a-f]{32}(-[0-9a-f]{32})?$"


class SyncQuery(ApiModel):
    lounge_id: UUID
    since: Annotated[str, Field(pattern=CURSOR_PATTERN)] | None = None
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class PolicyPartner(Partner):
    """A partner as the tablet caches it."""


class PolicyContract(Contract):
    """A contract as the tablet caches it."""

    version: int = Field(exclude=True)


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
    is_reset: bool = Field(
        default=False,
        description="The cursor predates a database restore. Discard the cached policy: this "
        "page starts from the beginning.",
    )
