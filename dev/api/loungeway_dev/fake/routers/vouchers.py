from secrets import token_hex
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Query

from loungeway.admission.normalization import normalize_code
from loungeway.audit.models import AuditAction
from loungeway.vouchers.models import VoucherStatus
from loungeway.vouchers.schemas import (
    Voucher,
    VoucherBatch,
    VoucherBatchCreate,
    VoucherPage,
    VoucherQuery,
)
from loungeway_dev.fake.dependencies import Admin, State
from loungeway_dev.fake.lists import get_record, split_page

router = APIRouter()


@router.get("/partners/{partner_id}/vouchers")
async def list_vouchers(
    partner_id: UUID, filters: Annotated[VoucherQuery, Query()], _: Admin, state: State
) -> VoucherPage:
    vouchers = [
        voucher
        for voucher in reversed(state.vouchers.values())
        if voucher.partner_id == partner_id
        and filters.status in (None, voucher.status)
        and normalize_code(filters.query) in voucher.code
    ]
    items, next_cursor = split_page(vouchers, filters)
    return VoucherPage(items=items, next_cursor=next_cursor, total_count=len(vouchers))


@router.post("/vouchers/{voucher_id}/void")
async def void_voucher(voucher_id: UUID, actor: Admin, state: State) -> Voucher:
    voucher, changes = get_record(state.vouchers, voucher_id), {"status": VoucherStatus.VOID}
    return state.update_record(voucher, actor.user_id, changes, AuditAction.VOID)


@router.post("/partners/{partner_id}/voucher-batches", status_code=201)
async def issue_voucher_batch(
    partner_id: UUID, body: VoucherBatchCreate, actor: Admin, state: State
) -> VoucherBatch:
    partner = get_record(state.partners, partner_id)
    batch = await get_voucher_batch(partner_id, body.id, actor, state)
    while len(batch.vouchers) < body.voucher_count:
        voucher = Voucher(
            id=uuid4(),
            partner_id=partner.id,
            code=token_hex(6).upper(),
            valid_from=body.valid_from,
            valid_to=body.valid_to,
            uses_left=body.use_count,
            status=VoucherStatus.ISSUED,
            batch_id=batch.id,
            created_at=state.clock(),
        )
        state.vouchers[voucher.id] = voucher
        state.record_write(voucher, actor.user_id)
        batch.vouchers.append(voucher)
    return batch


@router.get("/partners/{partner_id}/voucher-batches/{batch_id}")
async def get_voucher_batch(
    partner_id: UUID, batch_id: UUID, _: Admin, state: State
) -> VoucherBatch:
    vouchers = [
        voucher
        for voucher in state.vouchers.values()
        if voucher.partner_id == partner_id and voucher.batch_id == batch_id
    ]
    return VoucherBatch(id=batch_id, vouchers=vouchers)
