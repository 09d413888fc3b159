from typing import Annotated

from fastapi import APIRouter, Query

from loungeway.auth.dependencies import Agent
from loungeway.core.context import Session
from loungeway.sync import service
from loungeway.sync.schemas import SyncPage, SyncQuery

router = APIRouter(tags=["sync"])


@router.get("/sync")
async def sync_policy(
    query: Annotated[SyncQuery, Query()], actor: Agent, session: Session
) -> SyncPage:
    """What changed after the cursor `since`. Request the next page while `hasMore` is true."""
    actor.require_desk_access(query.lounge_id)
    return await service.list_changes(session, query)
