"""Reading the audit log, and voiding an entry."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.audit import schemas
from loungeway.audit.models import AuditAction, AuditEntity, AuditEntry
from loungeway.audit.presentation import describe_entries, load_voids
from loungeway.audit.service import record_audit_entry
from loungeway.core.errors import ConflictError
from loungeway.core.paging import Keyset
from loungeway.core.queries import force_custom_plans, get_or_raise

NEWEST_FIRST = Keyset(AuditEntry.at, AuditEntry.id, is_descending=True)


class EntryAlreadyVoidError(ConflictError):
    code = "entryAlreadyVoid"


class EntryNotVoidableError(ConflictError):
    code = "entryNotVoidable"


async def list_entries(session: AsyncSession, query: schemas.AuditQuery) -> schemas.AuditPage:
    statement = select(AuditEntry)
    if query.entity:
        statement = statement.where(AuditEntry.entity == query.entity)
    if query.action:
        statement = statement.where(AuditEntry.action == query.action)
    if query.user_id:
        statement = statement.where(AuditEntry.user_id == query.user_id)
    if query.since:
        statement = statement.where(AuditEntry.at >= query.since)
    if query.until:
        statement = statement.where(AuditEntry.at < query.until)

    await force_custom_plans(session)
    rows = await session.scalars(NEWEST_FIRST.select_page(statement, query))
    entries, next_cursor = NEWEST_FIRST.split_page(rows.all(), query)
    items = await describe_entries(session, entries)
    return schemas.AuditPage(items=items, next_cursor=next_cursor)


async def list_trail(
    session: AsyncSession, entity: AuditEntity, entity_id: UUID
) -> list[schemas.AuditEntry]:
    """Return all entries of one record, in the order in which they were stored."""
    entries = await session.scalars(
        select(AuditEntry)
        .where(AuditEntry.entity == entity, AuditEntry.entity_id == str(entity_id))
        .order_by(AuditEntry.id)
    )
    return await describe_entries(session, entries.all())


async def void_entry(
    session: AsyncSession, entry_id: int, reason: str, *, user_id: UUID, now: datetime
) -> schemas.AuditEntry:
    # The row lock makes a concurrent void of the same entry wait, and then see this one.
    entry = await get_or_raise(session, AuditEntry, entry_id, for_update=True)
    if entry.entity == AuditEntity.AUDIT_ENTRY:
        raise EntryNotVoidableError(f"Audit entry {entry_id} is itself the void of an entry")
    if await load_voids(session, [entry]):
        raise EntryAlreadyVoidError(f"Audit entry {entry_id} is already void")

    await record_audit_entry(
        session,
        AuditEntity.AUDIT_ENTRY,
        str(entry_id),
        AuditAction.VOID,
        user_id=user_id,
        at=now,
        after={"voidedEntity": entry.entity, "voidedAction": entry.action, "recordedAt": entry.at},
        reason=reason,
    )
    [voided_entry] = await describe_entries(session, [entry])
    return voided_entry
