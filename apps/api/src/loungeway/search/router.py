from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from loungeway.auth.dependencies import Agent, Supervisor
from loungeway.core.context import Now, Session
from loungeway.core.csv_export import CsvResponse, create_csv_response
from loungeway.search import export, service, visit_detail
from loungeway.search.schemas import (
    SearchAgent,
    SearchFilters,
    SearchPage,
    SearchQuery,
    VisitDetail,
)

router = APIRouter(tags=["search"])


@router.get("/search")
async def search_visits(
    query: Annotated[SearchQuery, Query()], actor: Agent, session: Session
) -> SearchPage:
    """Visits of the caller's lounges, newest first."""
    return await service.search_visits(session, actor, query)


@router.get("/search/export", response_class=CsvResponse)
async def export_search(
    filters: Annotated[SearchFilters, Query()], actor: Supervisor, session: Session, now: Now
) -> CsvResponse:
    """The whole result as CSV, up to 20,000 visits. The export is audited."""
    content = await export.export_visits(session, actor, filters, now)
    return create_csv_response(content, "visits.csv")


@router.get("/search/agents")
async def list_search_agents(actor: Agent, session: Session) -> list[SearchAgent]:
    """The options of the agent filter."""
    return await service.list_agents(session, actor)


@router.get("/visits/{visit_id}/detail")
async def get_visit_detail(visit_id: UUID, actor: Agent, session: Session) -> VisitDetail:
    return await visit_detail.get_visit_detail(session, actor, visit_id)
