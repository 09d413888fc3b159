"""Limits guessing of passwords and invitation codes, across workers.

Failures count per account, never per address alone: a whole lounge may share one address.
"""

from datetime import datetime, timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.auth.errors import TooManyAttemptsError
from loungeway.auth.models import FailedAttempt
from loungeway.auth.tokens import hash_secret
from loungeway.core.locks import LockNamespace, acquire_lock

WINDOW = timedelta(minutes=15)
MAX_FAILURES_PER_SOURCE = 10
MAX_FAILURES_PER_ACCOUNT = 100


async def begin_attempt(session: AsyncSession, email: str, source: str, now: datetime) -> None:
    """Count an attempt as failed until `clear_attempts`, or raise `TooManyAttemptsError`.

    Commits, so that the count survives the request's rollback and concurrent guesses see it.
    """
    account_hash = hash_secret(email)
    await acquire_lock(session, LockNamespace.THROTTLE, account_hash)
    counts = await session.execute(
        select(func.count(), func.count().filter(FailedAttempt.source == source)).where(
            FailedAttempt.account_hash == account_hash, FailedAttempt.at > now - WINDOW
        )
    )
    account_count, source_count = counts.one()
    if source_count >= MAX_FAILURES_PER_SOURCE or account_count >= MAX_FAILURES_PER_ACCOUNT:
        raise TooManyAttemptsError(f"Too many failed attempts for this account within {WINDOW}")
    session.add(FailedAttempt(account_hash=account_hash, source=source, at=now))
    await session.commit()


async def clear_attempts(session: AsyncSession, email: str, source: str) -> None:
    await session.execute(
        delete(FailedAttempt).where(
            FailedAttempt.account_hash == hash_secret(email), FailedAttempt.source == source
        )
    )


async def delete_expired_attempts(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(FailedAttempt).where(FailedAttempt.at <= now - WINDOW))
