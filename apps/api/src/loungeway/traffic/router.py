from typing import Annotated

from fastapi import APIRouter, Query

from loungeway.auth.dependencies import Supervisor
from loungeway.core.context import Now, Session
from loungeway.traffic import service
from loungeway.traffic.schemas import TrafficQuery, TrafficReport

router = APIRouter(tags=["traffic"])


@router.get("/traffic")
async def get_traffic(
    query: Annotated[TrafficQuery, Query()], actor: Supervisor, session: Session, now: Now
) -> TrafficReport:
    """One day of one lounge. Void visits count for nothing."""
    lounge = actor.require_desk_access(query.lounge_id)
    return await service.build_report(session, lounge, query.day, now)
