"""Gives imported vouchers their sync versions, after the import has committed.

Allocating a version locks the change counter until commit, and every admission with a voucher
needs that lock. An import therefore inserts without versions, and short transactions add them.
"""

from sqlalchemy import ARRAY, Uuid, any_, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from loungeway.core.change_counter import allocate_sync_version
from loungeway.core.events import Event, publish_event
from loungeway.vouchers.models import Voucher

CHUNK_SIZE = 250


async def publish_imported_vouchers(session: AsyncSession) -> None:
    """Commits each chunk. Safe to run in several workers at once, and after an interruption."""
    has_published = False
    while await _assign_chunk_version(session):
        await session.commit()
        has_published = True
    if has_published:
        await publish_event(session, Event(type="policy"))
        await session.commit()


async def publish_in_new_session(session_factory: async_sessionmaker[AsyncSession]) -> None:
    """For a background task, which runs after the request's session has closed."""
    async with session_factory() as session:
        await publish_imported_vouchers(session)


async def _assign_chunk_version(session: AsyncSession) -> bool:
    """Return False when no voucher is left without a version."""
    result = await session.scalars(
        select(Voucher.id)
        .where(Voucher.version.is_(None))
        .limit(CHUNK_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    voucher_ids = result.all()
    if not voucher_ids:
        return False
    version = await allocate_sync_version(session)
    await session.execute(
        update(Voucher)
        .where(Voucher.id == any_(literal(voucher_ids, ARRAY(Uuid))))
        .values(version=version),
        execution_options={"synchronize_session": False},
    )
    return True
