from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from pydantic import BaseModel
from pydantic_core import to_jsonable_python
from sqlalchemy import bindparam, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.audit.models import AuditAction, AuditEntity, AuditEntry

# A response schema, or a mapping with camelCase keys. Never a password hash, token or code.
Snapshot = BaseModel | Mapping[str, object]

_entries = AuditEntry.metadata.tables[AuditEntry.__tablename__]
_columns = [column for column in _entries.c if not column.primary_key]
# Another statement can embed this one as a CTE: unlike VALUES, it ignores that statement's `id`.
INSERT_AUDIT_ENTRY = insert(_entries).from_select(
    _columns, select(*(bindparam(column.key, type_=column.type) for column in _columns))
)


def build_audit_parameters(
    entity: AuditEntity,
    entity_id: UUID | str,
    action: AuditAction,
    *,
    user_id: UUID | None,
    at: datetime,
    before: Snapshot | None = None,
    after: Snapshot | None = None,
    reason: str | None = None,
) -> dict[str, object]:
    """The parameters of a statement that contains `INSERT_AUDIT_ENTRY`."""
    return {
        "entity": entity,
        "entity_id": str(entity_id),
        "action": action,
        "user_id": user_id,
        "at": at,
        "before": to_jsonable_python(before),
        "after": to_jsonable_python(after),
        "reason": reason,
    }


async def record_audit_entry(
    session: AsyncSession,
    entity: AuditEntity,
    entity_id: UUID | str,
    action: AuditAction,
    *,
    user_id: UUID | None,
    at: datetime,
    before: Snapshot | None = None,
    after: Snapshot | None = None,
    reason: str | None = None,
) -> None:
    """Append an entry in the transaction of the write that it describes."""
    parameters = build_audit_parameters(
        entity, entity_id, action, user_id=user_id, at=at, before=before, after=after, reason=reason
    )
    await session.execute(INSERT_AUDIT_ENTRY, parameters)
