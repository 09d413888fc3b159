from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Query

from loungeway.auth.dependencies import Admin
from loungeway.core.context import Context, Now, Session
from loungeway.core.csv_import.schemas import CsvUpload, ImportResult
from loungeway.vouchers import batches, import_service, service
from loungeway.vouchers.publication import publish_in_new_session
from loungeway.vouchers.schemas import (
    Voucher,
    VoucherBatch,
    VoucherBatchCreate,
    VoucherImportPreview,
    VoucherPage,
    VoucherQuery,
)

router = APIRouter(tags=["vouchers"])


@router.get("/partners/{partner_id}/vouchers")
async def list_vouchers(
    partner_id: UUID, filters: Annotated[VoucherQuery, Query()], _: Admin, session: Session
) -> VoucherPage:
    """Newest first. `query` matches any part of a code, ignoring case, spaces and hyphens."""
    return await service.list_vouchers(session, partner_id, filters)


@router.post("/vouchers/{voucher_id}/void")
async def void_voucher(voucher_id: UUID, actor: Admin, session: Session, now: Now) -> Voucher:
    return await service.void_voucher(session, actor, voucher_id, now)


@router.post("/partners/{partner_id}/voucher-batches", status_code=201)
async def issue_voucher_batch(
    partner_id: UUID, body: VoucherBatchCreate, actor: Admin, session: Session, now: Now
) -> VoucherBatch:
    return await batches.issue_batch(session, actor, partner_id, body, now)


@router.get("/partners/{partner_id}/voucher-batches/{batch_id}")
async def get_voucher_batch(
    partner_id: UUID, batch_id: UUID, _: Admin, session: Session
) -> VoucherBatch:
    return await batches.get_batch(session, partner_id, batch_id)


@router.post("/partners/{partner_id}/vouchers/import/preview")
async def preview_voucher_import(
    partner_id: UUID, body: CsvUpload, _: Admin, session: Session, context: Context, now: Now
) -> VoucherImportPreview:
    """Checks the file as the import does. Writes nothing."""
    return await import_service.preview_import(session, context.process_pool, partner_id, body, now)


@router.post("/partners/{partner_id}/vouchers/import", status_code=201)
async def import_vouchers(
    partner_id: UUID,
    body: CsvUpload,
    actor: Admin,
    session: Session,
    context: Context,
    now: Now,
    background_tasks: BackgroundTasks,
) -> ImportResult:
    """Imports every row, or fails with 422 `importRejected` and imports none."""
    background_tasks.add_task(publish_in_new_session, context.session_factory)
    return await import_service.import_vouchers(
        session, context.process_pool, actor, partner_id, body, now
    )
