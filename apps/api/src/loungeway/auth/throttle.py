"""Limits guessing of passwords and invitation codes, across workers.

Failures count per account and source. A whole lounge may share one address, so a known device
and a signed-in user are sources of their own, which anonymous failures never block.
"""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Literal

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.auth.errors import TooManyAttemptsError
from loungeway.auth.models import FailedAttempt
from loungeway.auth.tokens import hash_secret
from loungeway.core.locks import LockNamespace, acquire_lock

WINDOW = timedelta(minutes=15)
MAX_FAILURES_PER_SOURCE = 10
MAX_ANONYMOUS_FAILURES = 100


@dataclass(frozen=True)
class AttemptSource:
    kind: Literal["address", "device", "user"]
    id: str

    @property
    def key(self) -> str:
        return f"{self.kind}:{self.id}"


async def begin_attempt(
    session: AsyncSession, email: str, source: AttemptSource, now: datetime
) -> None:
    """Count an attempt as failed until `clear_attempts`, or raise `TooManyAttemptsError`.

    Commits, so that the count survives the request's rollback and concurrent guesses see it.
    """
    account_hash = hash_secret(email)
    await acquire_lock(session, LockNamespace.THROTTLE, account_hash)
    counts = await session.execute(
        select(
            func.count().filter(FailedAttempt.source == source.key),
            func.count().filter(FailedAttempt.source.startswith("address:")),
        ).where(FailedAttempt.account_hash == account_hash, FailedAttempt.at > now - WINDOW)
    )
    source_count, anonymous_count = counts.one()
    if source_count >= MAX_FAILURES_PER_SOURCE or (
        source.kind == "address" and anonymous_count >= MAX_ANONYMOUS_FAILURES
    ):
        raise TooManyAttemptsError(f"Too many failed attempts for this account within {WINDOW}")
    session.add(FailedAttempt(account_hash=account_hash, source=source.key, at=now))
    await session.commit()


async def clear_attempts(session: AsyncSession, email: str, source: AttemptSource) -> None:
    await session.execute(
        delete(FailedAttempt).where(
            FailedAttempt.account_hash == hash_secret(email), FailedAttempt.source == source.key
        )
    )


async def delete_expired_attempts(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(FailedAttempt).where(FailedAttempt.at <= now - WINDOW))
