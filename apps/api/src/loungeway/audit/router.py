from typing import Annotated

from fastapi import APIRouter, Query

from loungeway.audit import log
from loungeway.audit.schemas import AuditEntry, AuditPage, AuditQuery, AuditVoidInput
from loungeway.auth.dependencies import Admin
from loungeway.core.context import Now, Session
from loungeway.core.paging import BigInt

router = APIRouter(tags=["audit"])


@router.get("/audit-entries")
async def list_audit_entries(
    query: Annotated[AuditQuery, Query()], _: Admin, session: Session
) -> AuditPage:
    """Newest first."""
    return await log.list_entries(session, query)


@router.post("/audit-entries/{entry_id}/void")
async def void_audit_entry(
    entry_id: BigInt, body: AuditVoidInput, actor: Admin, session: Session, now: Now
) -> AuditEntry:
    """Appends an entry that refers to this one. The write that it describes stays in effect."""
    return await log.void_entry(session, entry_id, body.reason, user_id=actor.user_id, now=now)
