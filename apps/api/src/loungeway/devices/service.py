from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.audit.models import AuditAction, AuditEntity
from loungeway.audit.service import record_audit_entry
from loungeway.auth.actor import Actor
from loungeway.core.errors import NotFoundError
from loungeway.core.queries import get_or_raise
from loungeway.devices import schemas
from loungeway.devices.models import Device


async def list_devices(session: AsyncSession, lounge_id: UUID) -> list[schemas.Device]:
    devices = await session.scalars(
        select(Device).where(Device.lounge_id == lounge_id).order_by(Device.last_seen.desc())
    )
    return [schemas.Device.model_validate(device) for device in devices]


async def save_device(
    session: AsyncSession, actor: Actor, lounge_id: UUID, values: schemas.DeviceInput, now: datetime
) -> schemas.Device:
    existing = await session.scalar(
        select(Device).where(Device.lounge_id == lounge_id, Device.ble_id == values.ble_id)
    )
    before = schemas.Device.model_validate(existing) if existing else None
    changes = {"name": values.name, "last_seen": now}
    saved = await session.scalars(
        insert(Device)
        .values(id=uuid4(), lounge_id=lounge_id, ble_id=values.ble_id, **changes)
        .on_conflict_do_update(index_elements=["lounge_id", "ble_id"], set_=changes)
        .returning(Device)
        .execution_options(populate_existing=True)
    )
    after = schemas.Device.model_validate(saved.one())
    await record_audit_entry(
        session,
        AuditEntity.DEVICE,
        after.id,
        AuditAction.UPDATE if before else AuditAction.CREATE,
        user_id=actor.user_id,
        at=now,
        before=before,
        after=after,
    )
    return after


async def delete_device(
    session: AsyncSession, actor: Actor, lounge_id: UUID, device_id: UUID, now: datetime
) -> None:
    device = await get_or_raise(session, Device, device_id, for_update=True)
    if device.lounge_id != lounge_id:
        raise NotFoundError(f"Device {device_id} does not belong to lounge {lounge_id}")
    await session.delete(device)
    await record_audit_entry(
        session,
        AuditEntity.DEVICE,
        device_id,
        AuditAction.DELETE,
        user_id=actor.user_id,
        at=now,
        before=schemas.Device.model_validate(device),
    )
