from uuid import UUID, uuid4

from fastapi import APIRouter

from loungeway.audit.models import AuditAction
from loungeway.devices.schemas import Device, DeviceInput
from loungeway.lounges.models import LOCATION_RADIUS_M
from loungeway.lounges.schemas import (
    LocationInput,
    Lounge,
    LoungeInput,
    LoungeUpdate,
    list_time_zone_names,
)
from loungeway.users.models import Role
from loungeway_dev.demo.catalog import derive_id
from loungeway_dev.fake.dependencies import Admin, Agent, State
from loungeway_dev.fake.lists import get_record

router = APIRouter()


@router.get("/lounges")
async def list_lounges(actor: Agent, state: State) -> list[Lounge]:
    return [
        lounge
        for lounge in state.lounges.values()
        if actor.role == Role.ADMIN or lounge.id in actor.lounges
    ]


@router.post("/lounges", status_code=201)
async def create_lounge(body: LoungeInput, actor: Admin, state: State) -> Lounge:
    lounge = Lounge(**dict(body), id=uuid4(), lat=None, lng=None, radius_m=LOCATION_RADIUS_M)
    state.lounges[lounge.id] = lounge
    state.users[actor.user_id].lounge_ids.append(lounge.id)
    state.record_write(lounge, actor.user_id)
    return lounge


@router.put("/lounges/{lounge_id}")
async def update_lounge(lounge_id: UUID, body: LoungeUpdate, actor: Admin, state: State) -> Lounge:
    return state.update_record(
        get_record(state.lounges, lounge_id), actor.user_id, dict(LoungeInput(**dict(body)))
    )


@router.post("/lounges/{lounge_id}/location")
async def set_lounge_location(
    lounge_id: UUID, body: LocationInput, actor: Admin, state: State
) -> Lounge:
    lounge = get_record(state.lounges, lounge_id)
    return state.update_record(lounge, actor.user_id, {"lat": body.lat, "lng": body.lng})


@router.get("/time-zones")
async def list_time_zones(_: Admin) -> list[str]:
    return list_time_zone_names()


@router.get("/lounges/{lounge_id}/devices")
async def list_devices(lounge_id: UUID, actor: Agent, state: State) -> list[Device]:
    actor.require_desk_access(lounge_id)
    return [device for device in state.devices.values() if device.lounge_id == lounge_id]


@router.put("/lounges/{lounge_id}/devices")
async def save_device(lounge_id: UUID, body: DeviceInput, actor: Agent, state: State) -> Device:
    actor.require_desk_access(lounge_id)
    device_id = derive_id(f"{lounge_id}/{body.ble_id}")
    device = Device(**dict(body), id=device_id, lounge_id=lounge_id, last_seen=state.clock())
    if device_id not in state.devices:
        state.record_write(device, actor.user_id)
    state.devices[device_id] = device
    return device


@router.delete("/lounges/{lounge_id}/devices/{device_id}", status_code=204)
async def delete_device(lounge_id: UUID, device_id: UUID, actor: Agent, state: State) -> None:
    devices = {device.id: device for device in await list_devices(lounge_id, actor, state)}
    state.record_write(get_record(devices, device_id), actor.user_id, AuditAction.DELETE)
    del state.devices[device_id]
