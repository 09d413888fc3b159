from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.admission.normalization import normalize_code
from loungeway.audit.models import AuditAction, AuditEntity
from loungeway.audit.service import record_audit_entry
from loungeway.auth.actor import Actor
from loungeway.core.change_counter import allocate_sync_version
from loungeway.core.events import Event, publish_event
from loungeway.core.paging import Keyset
from loungeway.core.queries import get_or_raise
from loungeway.partners.models import Partner
from loungeway.vouchers import schemas
from loungeway.vouchers.models import Voucher, VoucherStatus

NEWEST_FIRST = Keyset(Voucher.created_at, Voucher.code, is_descending=True)


async def list_vouchers(
    session: AsyncSession, partner_id: UUID, filters: schemas.VoucherQuery
) -> schemas.VoucherPage:
    await get_or_raise(session, Partner, partner_id)
    conditions = [Voucher.partner_id == partner_id]
    if code_fragment := normalize_code(filters.query):
        conditions.append(Voucher.code.contains(code_fragment, autoescape=True))
    if filters.status:
        conditions.append(Voucher.status == filters.status)
    total_count = (await session.execute(select(func.count()).where(*conditions))).scalar_one()
    statement = NEWEST_FIRST.select_page(select(Voucher).where(*conditions), filters)
    vouchers, next_cursor = NEWEST_FIRST.split_page(
        (await session.scalars(statement)).all(), filters
    )
    return schemas.VoucherPage(
        items=[schemas.Voucher.model_validate(voucher) for voucher in vouchers],
        next_cursor=next_cursor,
        total_count=total_count,
    )


async def void_voucher(
    session: AsyncSession, actor: Actor, voucher_id: UUID, now: datetime
) -> schemas.Voucher:
    voucher = await get_or_raise(session, Voucher, voucher_id, for_update=True)
    before = schemas.Voucher.model_validate(voucher)
    if voucher.status == VoucherStatus.VOID:
        return before
    voucher.status = VoucherStatus.VOID
    voucher.version = await allocate_sync_version(session)
    after = schemas.Voucher.model_validate(voucher)
    await record_audit_entry(
        session,
        AuditEntity.VOUCHER,
        voucher.id,
        AuditAction.VOID,
        user_id=actor.user_id,
        at=now,
        before=before,
        after=after,
    )
    await publish_event(session, Event(type="policy"))
    return after
