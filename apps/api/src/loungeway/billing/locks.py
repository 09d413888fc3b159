"""The partner's billing lock.

Visit writes share it, so desks do not wait for each other. Closing, repricing and adjusting hold it
exclusively, so each sees every earlier visit write, and every later write sees its result. Read
periods and rates in a statement after the one that locks: a statement's snapshot predates its wait.
"""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.core.locks import LockNamespace, acquire_lock


async def lock_billing_shared(session: AsyncSession, partner_id: UUID) -> None:
    await acquire_lock(session, LockNamespace.PARTNER_BILLING, str(partner_id), shared=True)


async def lock_billing_exclusively(session: AsyncSession, partner_id: UUID) -> None:
    await acquire_lock(session, LockNamespace.PARTNER_BILLING, str(partner_id))
