"""Check-out and reopen. Tablets upload them in any order; the later `occurredAt` wins."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.admission.party_rules import check_capacity
from loungeway.admission.types import Party
from loungeway.audit.models import AuditAction
from loungeway.auth.actor import Actor, AssignedLounge
from loungeway.visits.automatic_check_out import check_out_if_due
from loungeway.visits.changes import (
    audit_change,
    close_visit,
    load_visit_for_change,
    register_write,
    require_not_refused,
    require_not_void,
)
from loungeway.visits.errors import AdmissionRejectedError, StayEndedError
from loungeway.visits.models import Visit, VisitState, WriteKind, WriteReceipt
from loungeway.visits.occupancy import count_occupancy
from loungeway.visits.schemas import DeskWrite


async def check_out_visit(
    session: AsyncSession, actor: Actor, visit_id: UUID, write: DeskWrite, now: datetime
) -> Visit:
    visit, _ = await load_visit_for_change(session, actor, visit_id, for_update=True)
    require_not_refused(visit)
    occurred_at = min(write.occurred_at, now)
    if not await register_write(session, visit, write.id, WriteKind.CHECK_OUT, occurred_at):
        return visit
    if await _has_later_write(session, visit, WriteKind.REOPEN, occurred_at):
        return visit
    await check_out_if_due(session, visit, occurred_at, now)
    # A check-out that arrives late replaces a later one, such as the automatic check-out.
    if visit.check_out_at is None or occurred_at < visit.check_out_at:
        async with audit_change(
            session, visit, AuditAction.CHECKOUT, user_id=actor.user_id, now=now, write=write
        ):
            close_visit(visit, occurred_at)
    return visit


async def reopen_visit(
    session: AsyncSession, actor: Actor, visit_id: UUID, write: DeskWrite, now: datetime
) -> Visit:
    visit, lounge = await load_visit_for_change(session, actor, visit_id, for_update=True)
    occurred_at = min(write.occurred_at, now)
    if not await register_write(session, visit, write.id, WriteKind.REOPEN, occurred_at):
        return visit
    require_not_refused(visit)
    require_not_void(visit)
    entry_at = occurred_at if write.captured_offline else now
    if entry_at >= visit.stay_until:
        raise StayEndedError(f"The stay of visit {visit.id} ended at {visit.stay_until}")
    if await _has_later_write(session, visit, WriteKind.CHECK_OUT, occurred_at):
        return visit
    await check_out_if_due(session, visit, entry_at, now)
    if visit.state == VisitState.OPEN:
        return visit
    # Offline, the party is already inside.
    if not write.captured_offline:
        await _require_capacity(session, lounge, visit, now)
    async with audit_change(
        session, visit, AuditAction.REOPEN, user_id=actor.user_id, now=now, write=write
    ):
        visit.state = VisitState.OPEN
        visit.check_out_at = None
        visit.last_entry_at = max(entry_at, visit.last_entry_at)
    return visit


async def _has_later_write(
    session: AsyncSession, visit: Visit, kind: WriteKind, occurred_at: datetime
) -> bool:
    later_write = exists().where(
        WriteReceipt.visit_id == visit.id,
        WriteReceipt.kind == kind,
        WriteReceipt.occurred_at > occurred_at,
    )
    return bool(await session.scalar(select(later_write)))


async def _require_capacity(
    session: AsyncSession, lounge: AssignedLounge, visit: Visit, now: datetime
) -> None:
    party = Party(guests_free=visit.guests_free, guests_paid=visit.guests_paid)
    occupancy = await count_occupancy(session, lounge.id, now)
    if reason := check_capacity(occupancy, party.size, lounge.capacity):
        raise AdmissionRejectedError([reason])
