"""The steps that every change to a stored visit shares: lock, deduplicate, audit, publish."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.audit.models import AuditAction, AuditEntity
from loungeway.audit.service import record_audit_entry
from loungeway.auth.actor import Actor, AssignedLounge
from loungeway.core.events import Event, publish_event
from loungeway.core.locks import LockNamespace, acquire_lock
from loungeway.visits import schemas
from loungeway.visits.errors import VisitNotOpenError, VisitVoidError, WriteIdReusedError
from loungeway.visits.models import Visit, VisitState, WriteKind, WriteReceipt
from loungeway.visits.queries import get_visit


async def lock_airport(session: AsyncSession, lounge: AssignedLounge) -> None:
    """Serialize visit writes per airport: the duplicate rule spans all of its lounges."""
    await acquire_lock(session, LockNamespace.AIRPORT, lounge.airport_iata)


async def load_visit_for_change(
    session: AsyncSession, actor: Actor, visit_id: UUID
) -> tuple[Visit, AssignedLounge]:
    """Take the airport's lock. The row lock is left to the caller: a billing lock precedes it."""
    visit = await get_visit(session, actor, visit_id)
    lounge = actor.require_desk_access(visit.lounge_id)
    await lock_airport(session, lounge)
    await session.refresh(visit)
    return visit, lounge


async def register_write(
    session: AsyncSession, visit: Visit, write_id: UUID, kind: WriteKind, occurred_at: datetime
) -> bool:
    """Store the receipt of a desk write. Return False if the write is a replay."""
    is_new = await session.scalar(
        insert(WriteReceipt)
        .values(id=write_id, visit_id=visit.id, kind=kind, occurred_at=occurred_at)
        .on_conflict_do_nothing()
        .returning(WriteReceipt.id)
    )
    if is_new:
        return True
    receipt = await session.get_one(WriteReceipt, write_id)
    if (receipt.visit_id, receipt.kind) != (visit.id, kind):
        raise WriteIdReusedError(f"id {write_id} belongs to another write")
    return False


def require_not_refused(visit: Visit) -> None:
    if visit.state == VisitState.REFUSED:
        raise VisitNotOpenError(f"Visit {visit.id} is a refusal")


def require_not_void(visit: Visit) -> None:
    if visit.voided_at:
        raise VisitVoidError(f"Visit {visit.id} is void")


def close_visit(visit: Visit, at: datetime) -> None:
    visit.state = VisitState.CLOSED
    visit.check_out_at = max(at, visit.check_in_at)


@asynccontextmanager
async def audit_change(
    session: AsyncSession,
    visit: Visit,
    action: AuditAction,
    *,
    user_id: UUID | None,
    now: datetime,
    reason: str | None = None,
    write: schemas.DeskWrite | None = None,
) -> AsyncIterator[None]:
    """Audit and publish the fields of `visit` that the block changes, if there are any."""
    old_values = schemas.Visit.model_validate(visit).model_dump(mode="json")
    yield
    new_values = schemas.Visit.model_validate(visit).model_dump(mode="json")
    after = {name: value for name, value in new_values.items() if value != old_values[name]}
    if not after:
        return
    before = {name: old_values[name] for name in after}
    if write and write.captured_offline and write.agent_id != user_id:
        after["agentId"] = write.agent_id
    visit.revision += 1
    await record_audit_entry(
        session,
        AuditEntity.VISIT,
        visit.id,
        action,
        user_id=user_id,
        at=now,
        before=before,
        after=after,
        reason=reason,
    )
    await publish_visit(session, visit)


async def publish_visit(session: AsyncSession, visit: Visit | schemas.Visit) -> None:
    await publish_event(session, Event(type="visit", lounge_id=visit.lounge_id, visit_id=visit.id))
