"""Runs each job once per interval, however many workers there are."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.core.context import AppContext
from loungeway.core.locks import LockNamespace, try_acquire_lock
from loungeway.jobs.models import JobRun

POLL_INTERVAL_SECONDS = 10

logger = structlog.get_logger()


@dataclass(frozen=True)
class Job:
    name: str
    interval: timedelta
    run: Callable[[AsyncSession, datetime], Awaitable[object]]


def create_scheduler(context: AppContext, jobs: Sequence[Job]) -> AsyncIOScheduler:
    """Every worker polls every job; `job_runs` decides which one runs it, and when."""
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in jobs:
        scheduler.add_job(
            run_job_if_due,
            "interval",
            args=(context, job),
            name=job.name,
            seconds=POLL_INTERVAL_SECONDS,
            misfire_grace_time=None,
        )
    return scheduler


async def run_job_if_due(context: AppContext, job: Job) -> None:
    now = context.clock()
    try:
        async with context.session_factory() as session:
            is_claimed = await _claim_run(session, job, now)
            # Committed separately, so that a failing job also waits for its next interval.
            await session.commit()
            # The lock is held if the previous run has outlasted the interval.
            if is_claimed and await try_acquire_lock(session, LockNamespace.JOB, job.name):
                await job.run(session, now)
                await session.commit()
    except Exception as error:
        logger.error("job_failed", job=job.name, exc_info=error)


async def _claim_run(session: AsyncSession, job: Job, now: datetime) -> bool:
    # A start far in the future means that the clock was set back; it must not suspend the job.
    is_due = (JobRun.started_at <= now - job.interval) | (JobRun.started_at > now + job.interval)
    statement = (
        insert(JobRun)
        .values(name=job.name, started_at=now)
        .on_conflict_do_update(index_elements=["name"], set_={"started_at": now}, where=is_due)
        .returning(JobRun.name)
    )
    return await session.scalar(statement) is not None
