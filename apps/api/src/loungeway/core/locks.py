"""Transaction-scoped advisory locks.

To avoid deadlocks, acquire locks in this order: airport, partner billing, rows, change counter.
"""

from enum import IntEnum

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession


class LockNamespace(IntEnum):
    JOB = 1
    AIRPORT = 2
    PARTNER_BILLING = 3
    USERS = 4
    THROTTLE = 5
    STATEMENT_NUMBER = 6
    PARTNER_CODES = 7
    VOUCHER_IMPORT = 8


LOCK_EXCLUSIVE = text("SELECT pg_advisory_xact_lock(:namespace, hashtext(:key))")
LOCK_SHARED = text("SELECT pg_advisory_xact_lock_shared(:namespace, hashtext(:key))")
TRY_LOCK = text("SELECT pg_try_advisory_xact_lock(:namespace, hashtext(:key))")


async def acquire_lock(
    session: AsyncSession, namespace: LockNamespace, key: str, *, shared: bool = False
) -> None:
    statement = LOCK_SHARED if shared else LOCK_EXCLUSIVE
    await session.execute(statement, {"namespace": namespace.value, "key": key})


async def try_acquire_lock(session: AsyncSession, namespace: LockNamespace, key: str) -> bool:
    return bool(await session.scalar(TRY_LOCK, {"namespace": namespace.value, "key": key}))
