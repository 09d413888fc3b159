from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from pydantic import BaseModel
from pydantic_core import to_jsonable_python
from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.audit.models import AuditAction, AuditEntity, AuditEntry

# A response schema, or a mapping with camelCase keys. Never a password hash, token or code.
Snapshot = BaseModel | Mapping[str, object]

INSERT_AUDIT_ENTRY = insert(AuditEntry.metadata.tables[AuditEntry.__tablename__]).inline()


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
    await session.execute(
        INSERT_AUDIT_ENTRY,
        {
            "entity": entity,
            "entity_id": str(entity_id),
            "action": action,
            "user_id": user_id,
            "at": at,
            "before": to_jsonable_python(before),
            "after": to_jsonable_python(after),
            "reason": reason,
        },
    )
