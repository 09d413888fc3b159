"""Spending and returning voucher uses. Both take the change counter: call them last."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.audit.models import AuditAction, AuditEntity
from loungeway.audit.service import record_audit_entry
from loungeway.core.change_counter import allocate_sync_version
from loungeway.core.events import Event, publish_event
from loungeway.core.queries import get_or_raise
from loungeway.vouchers.models import Voucher, VoucherStatus


async def get_voucher_id(session: AsyncSession, code: str) -> UUID:
    return (await session.execute(select(Voucher.id).where(Voucher.code == code))).scalar_one()


async def change_voucher_uses(
    session: AsyncSession, voucher_id: UUID, difference: int, *, user_id: UUID, now: datetime
) -> None:
    voucher = await get_or_raise(session, Voucher, voucher_id, for_update=True)
    before = {"usesLeft": voucher.uses_left, "status": voucher.status}
    voucher.uses_left += difference
    if voucher.status != VoucherStatus.VOID:
        voucher.status = VoucherStatus.ISSUED if voucher.uses_left else VoucherStatus.USED
    await record_audit_entry(
        session,
        AuditEntity.VOUCHER,
        voucher.id,
        AuditAction.UPDATE,
        user_id=user_id,
        at=now,
        before=before,
        after={"usesLeft": voucher.uses_left, "status": voucher.status},
    )
    await publish_event(session, Event(type="policy"))
    voucher.version = await allocate_sync_version(session)
