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
from loungeway.visits.errors import (
    VisitNotFoundError,
    VisitNotOpenError,
    VisitVoidError,
    WriteIdReusedError,
)
from loungeway.visits.models import Visit, VisitState, WriteKind, WriteReceipt
from loungeway.visits.queries import find_visit_lounge_id

INSERT_RECEIPT = insert(WriteReceipt).on_conflict_do_nothing().returning(WriteReceipt.id)


async def lock_airport(session: AsyncSession, lounge: AssignedLounge) -> None:
    """Serialize visit writes per airport: the duplicate rule spans all of its lounges."""
    await acquire_lock(session, LockNamespace.AIRPORT, lounge.airport_iata)


async def load_visit_for_change(
    session: AsyncSession, actor: Actor, visit_id: UUID, *, for_update: bool = False
) -> tuple[Visit, AssignedLounge]:
    """Take the airport's lock, then read the visit.

    `for_update` also locks its row. A caller that needs a billing lock must take that one first.
    """
    lounge_id = await find_visit_lounge_id(session, visit_id)
    if lounge_id is None:
        raise VisitNotFoundError(f"Visit {visit_id} does not exist")
    lounge = actor.require_desk_access(lounge_id)
    await lock_airport(session, lounge)
    visit = await session.get_one(
        Visit,
        visit_id,
        with_for_update={"key_share": True} if for_update else None,
        populate_existing=True,
    )
    return visit, lounge


async def register_write(
    session: AsyncSession, visit: Visit, write_id: UUID, kind: WriteKind, occurred_at: datetime
) -> bool:
    """Store the receipt of a desk write. Return False if the write is a replay."""
    values = {"id": write_id, "visit_id": visit.id, "kind": kind, "occurred_at": occurred_at}
    connection = await session.connection()
    if await connection.scalar(INSERT_RECEIPT, values):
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
    await publish_event(session, build_visit_event(visit))


def build_visit_event(visit: Visit | schemas.Visit) -> Event:
    return Event(type="visit", lounge_id=visit.lounge_id, visit_id=visit.id)
