from uuid import UUID

from fastapi import APIRouter

from loungeway.auth.dependencies import Agent
from loungeway.core.context import Now, Session
from loungeway.devices import service
from loungeway.devices.schemas import Device, DeviceInput

router = APIRouter(prefix="/lounges/{lounge_id}/devices", tags=["devices"])


@router.get("")
async def list_devices(lounge_id: UUID, actor: Agent, session: Session) -> list[Device]:
    actor.require_desk_access(lounge_id)
    return await service.list_devices(session, lounge_id)


@router.put("")
async def save_device(
    lounge_id: UUID, body: DeviceInput, actor: Agent, session: Session, now: Now
) -> Device:
    """Registers the reader with this `bleId`, or updates its name and `lastSeen`."""
    actor.require_desk_access(lounge_id)
    return await service.save_device(session, actor, lounge_id, body, now)


@router.delete("/{device_id}", status_code=204)
async def delete_device(
    lounge_id: UUID, device_id: UUID, actor: Agent, session: Session, now: Now
) -> None:
    actor.require_desk_access(lounge_id)
    await service.delete_device(session, actor, lounge_id, device_id, now)
