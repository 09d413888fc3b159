"""Spending and returning voucher uses. Each change takes the change counter: make it last."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.audit.models import AuditAction, AuditEntity
from loungeway.audit.service import record_audit_entry
from loungeway.contracts.models import DocType
from loungeway.core.change_counter import allocate_sync_version
from loungeway.core.events import Event, publish_event
from loungeway.core.queries import get_or_raise
from loungeway.visits.models import Visit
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


async def spend_missing_uses(
    session: AsyncSession, visits: Sequence[Visit], *, user_id: UUID, now: datetime
) -> None:
    """Spend a use for each voucher visit that was stored without one, if one is left by now.

    Voiding the winner of a conflict returns its use, which belongs to the accepted loser.
    """
    unspent_visits = [
        visit
        for visit in visits
        if visit.doc_type == DocType.VOUCHER and visit.consumed_voucher_id is None
    ]
    vouchers = await session.scalars(
        select(Voucher)
        .where(Voucher.code.in_({visit.doc_number for visit in unspent_visits}))
        .order_by(Voucher.id)
        .with_for_update(key_share=True)
    )
    vouchers_by_code = {voucher.code: voucher for voucher in vouchers}
    for visit in unspent_visits:
        voucher = vouchers_by_code.get(visit.doc_number)
        if voucher and voucher.status != VoucherStatus.VOID and voucher.uses_left > 0:
            visit.consumed_voucher_id = voucher.id
            await change_voucher_uses(session, voucher.id, -1, user_id=user_id, now=now)
