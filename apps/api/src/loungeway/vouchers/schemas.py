from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from loungeway.core.csv_import.schemas import ImportPreview
from loungeway.core.paging import PageQuery
from loungeway.core.schemas import ApiModel, Day, SearchText
from loungeway.vouchers.models import VoucherStatus

MAX_BATCH_SIZE = 500
MAX_USE_COUNT = 1000


class Voucher(ApiModel):
    id: UUID
    partner_id: UUID
    code: str
    valid_from: date
    valid_to: date
    uses_left: int
    status: VoucherStatus
    batch_id: UUID | None
    created_at: datetime


class VoucherQuery(PageQuery):
    query: SearchText = ""
    status: VoucherStatus | None = None


class VoucherPage(ApiModel):
    items: list[Voucher]
    next_cursor: str | None
    total_count: int


class VoucherBatchCreate(ApiModel):
    id: UUID = Field(description="Idempotency key: a replay returns the same vouchers.")
    voucher_count: Annotated[int, Field(ge=1, le=MAX_BATCH_SIZE)]
    use_count: Annotated[int, Field(ge=1, le=MAX_USE_COUNT)]
    valid_from: Day
    valid_to: Day


class VoucherBatch(ApiModel):
    id: UUID
    vouchers: list[Voucher]


class VoucherImportRow(ApiModel):
    code: str
    valid_from: date
    valid_to: date
    uses_left: int


class VoucherImportPreview(ImportPreview):
    sample_rows: list[VoucherImportRow]
