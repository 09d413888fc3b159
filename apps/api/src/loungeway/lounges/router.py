from uuid import UUID

from fastapi import APIRouter

from loungeway.auth.dependencies import Admin, Agent
from loungeway.core.context import Now, Session
from loungeway.lounges import service
from loungeway.lounges.schemas import (
    LocationInput,
    Lounge,
    LoungeInput,
    LoungeUpdate,
    SetupStatus,
    list_time_zone_names,
)

router = APIRouter(tags=["lounges"])


@router.get("/lounges")
async def list_lounges(actor: Agent, session: Session) -> list[Lounge]:
    """The caller's assigned lounges; for an admin, all lounges."""
    return await service.list_lounges(session, actor)


@router.post("/lounges", status_code=201)
async def create_lounge(body: LoungeInput, actor: Admin, session: Session, now: Now) -> Lounge:
    """Also assigns the caller to the new lounge."""
    return await service.create_lounge(session, actor, body, now)


@router.put("/lounges/{lounge_id}")
async def update_lounge(
    lounge_id: UUID, body: LoungeUpdate, actor: Admin, session: Session, now: Now
) -> Lounge:
    """Fails with 409 `loungeChanged` when someone else saved the lounge first."""
    return await service.update_lounge(session, actor, lounge_id, body, now)


@router.post("/lounges/{lounge_id}/location")
async def set_lounge_location(
    lounge_id: UUID, body: LocationInput, actor: Admin, session: Session, now: Now
) -> Lounge:
    return await service.set_location(session, actor, lounge_id, body, now)


@router.get("/time-zones")
async def list_time_zones(_: Admin) -> list[str]:
    return list_time_zone_names()


@router.get("/setup-status")
async def get_setup_status(actor: Admin, session: Session) -> SetupStatus:
    return await service.get_setup_status(session, actor)
