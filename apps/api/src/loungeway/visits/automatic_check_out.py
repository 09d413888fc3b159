"""Closes visits at the end of their stay, or after their flight has departed."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.audit.models import AuditAction
from loungeway.visits.changes import audit_change, close_visit
from loungeway.visits.models import Visit, VisitState
from loungeway.visits.occupancy import (
    AUTO_CHECK_OUT_AT,
    IS_OPEN,
    VISITS_WITH_DEPARTURES,
    get_auto_check_out_at,
)

MAX_VISITS_PER_RUN = 500


async def check_out_due_visits(session: AsyncSession, now: datetime) -> None:
    visits = await session.scalars(
        select(Visit)
        .select_from(VISITS_WITH_DEPARTURES)
        .where(IS_OPEN, now >= AUTO_CHECK_OUT_AT)
        .limit(MAX_VISITS_PER_RUN)
        # A visit that a desk is changing is left for the next run.
        .with_for_update(of=Visit, key_share=True, skip_locked=True)
    )
    for visit in visits.all():
        await check_out_if_due(session, visit, now, now)


async def check_out_if_due(
    session: AsyncSession, visit: Visit, at: datetime, now: datetime
) -> None:
    """Record the automatic check-out if it was due by `at`. The caller holds the row lock."""
    if visit.state != VisitState.OPEN:
        return
    due_at = await get_auto_check_out_at(session, visit.id)
    if due_at <= at:
        async with audit_change(session, visit, AuditAction.CHECKOUT, user_id=None, now=now):
            close_visit(visit, due_at)
