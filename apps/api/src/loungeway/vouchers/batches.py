"""Batches of vouchers with random codes."""

import secrets
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.audit.models import AuditAction, AuditEntity
from loungeway.audit.service import record_audit_entry
from loungeway.auth.actor import Actor
from loungeway.core.change_counter import allocate_sync_version
from loungeway.core.errors import InvalidFieldError, NotFoundError
from loungeway.core.events import Event, publish_event
from loungeway.core.queries import get_or_raise
from loungeway.partners.models import Partner
from loungeway.vouchers import schemas
from loungeway.vouchers.models import Voucher, VoucherStatus

# Without the characters that are mistaken for each other in print: 0 O, 1 I L, U V.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ"
# 78 bits: tablets hold an unsalted hash of each code, which must resist brute force.
CODE_LENGTH = 16


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


async def issue_batch(
    session: AsyncSession,
    actor: Actor,
    partner_id: UUID,
    values: schemas.VoucherBatchCreate,
    now: datetime,
) -> schemas.VoucherBatch:
    if values.valid_to < values.valid_from:
        raise InvalidFieldError("validTo", "endsBeforeStart", "validTo is before validFrom")
    # The row lock makes a concurrent replay wait, so that it finds this batch.
    await get_or_raise(session, Partner, partner_id, for_update=True)
    if vouchers := await _list_batch_vouchers(session, partner_id, values.id):
        return schemas.VoucherBatch(id=values.id, vouchers=vouchers)

    version = await allocate_sync_version(session)
    session.add_all(
        Voucher(
            partner_id=partner_id,
            code=generate_code(),
            valid_from=values.valid_from,
            valid_to=values.valid_to,
            uses_left=values.use_count,
            status=VoucherStatus.ISSUED,
            batch_id=values.id,
            created_at=now,
            version=version,
        )
        for _ in range(values.voucher_count)
    )
    await record_audit_entry(
        session,
        AuditEntity.VOUCHER_BATCH,
        values.id,
        AuditAction.CREATE,
        user_id=actor.user_id,
        at=now,
        after={"partnerId": partner_id, **values.model_dump(exclude={"id"})},
    )
    await publish_event(session, Event(type="policy"))
    return await get_batch(session, partner_id, values.id)


async def get_batch(
    session: AsyncSession, partner_id: UUID, batch_id: UUID
) -> schemas.VoucherBatch:
    vouchers = await _list_batch_vouchers(session, partner_id, batch_id)
    if not vouchers:
        raise NotFoundError(f"Partner {partner_id} has no voucher batch {batch_id}")
    return schemas.VoucherBatch(id=batch_id, vouchers=vouchers)


async def _list_batch_vouchers(
    session: AsyncSession, partner_id: UUID, batch_id: UUID
) -> list[schemas.Voucher]:
    vouchers = await session.scalars(
        select(Voucher)
        .where(Voucher.partner_id == partner_id, Voucher.batch_id == batch_id)
        .order_by(Voucher.code)
    )
    return [schemas.Voucher.model_validate(voucher) for voucher in vouchers]
