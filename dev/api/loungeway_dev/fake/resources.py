"""Lounges, partners, contracts, vouchers, users and devices, with no uniqueness checks."""

from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Query

from loungeway.admission.normalization import normalize_code
from loungeway.audit.models import AuditAction
from loungeway.contracts.schemas import Contract, ContractCreate, ContractUpdate
from loungeway.devices.schemas import Device, DeviceInput
from loungeway.lounges import schemas as lounges
from loungeway.lounges.models import LOCATION_RADIUS_M
from loungeway.lounges.schemas import Lounge
from loungeway.partners.schemas import Partner, PartnerInput, PartnerOverview, PartnerUpdate
from loungeway.users.models import Role
from loungeway.users.schemas import User, UserActivation, UserUpdate
from loungeway.vouchers.schemas import Voucher, VoucherPage, VoucherQuery
from loungeway_dev.demo.catalog import derive_id
from loungeway_dev.fake.access import Admin, Agent, CurrentStore
from loungeway_dev.fake.billing import list_admissions
from loungeway_dev.fake.records import get_record, split_page

router = APIRouter()


@router.get("/lounges")
async def list_lounges(actor: Agent, store: CurrentStore) -> list[Lounge]:
    lounge_ids = store.lounges if actor.role == Role.ADMIN else actor.lounges
    return [store.lounges[lounge_id] for lounge_id in lounge_ids]


@router.post("/lounges", status_code=201)
async def create_lounge(body: lounges.LoungeInput, actor: Admin, store: CurrentStore) -> Lounge:
    lounge = Lounge(**dict(body), id=uuid4(), lat=None, lng=None, radius_m=LOCATION_RADIUS_M)
    store.users[actor.user_id].lounge_ids.append(lounge.id)
    return store.save_record(lounge, actor.user_id)


@router.put("/lounges/{lounge_id}")
async def update_lounge(
    lounge_id: UUID, body: lounges.LoungeUpdate, actor: Admin, store: CurrentStore
) -> Lounge:
    return store.save_record(get_record(store.lounges, lounge_id), actor.user_id, dict(body))


@router.post("/lounges/{lounge_id}/location")
async def set_lounge_location(
    lounge_id: UUID, body: lounges.LocationInput, actor: Admin, store: CurrentStore
) -> Lounge:
    return store.save_record(get_record(store.lounges, lounge_id), actor.user_id, dict(body))


@router.get("/time-zones")
async def list_time_zones(_: Admin) -> list[str]:
    return lounges.list_time_zone_names()


@router.get("/partners")
async def list_partners(actor: Admin, store: CurrentStore) -> list[PartnerOverview]:
    return [await get_partner(partner_id, actor, store) for partner_id in store.partners]


@router.get("/partners/{partner_id}")
async def get_partner(partner_id: UUID, _: Admin, store: CurrentStore) -> PartnerOverview:
    return PartnerOverview(
        **dict(get_record(store.partners, partner_id)),
        version=1,
        contracts=[item for item in store.contracts.values() if item.partner_id == partner_id],
        month_visit_count=len(list_admissions(store, partner_id, f"{store.clock():%Y-%m}")),
    )


@router.post("/partners", status_code=201)
async def create_partner(body: PartnerInput, actor: Admin, store: CurrentStore) -> Partner:
    return store.save_record(Partner(**dict(body), id=uuid4(), active=True), actor.user_id)


@router.put("/partners/{partner_id}")
async def update_partner(
    partner_id: UUID, body: PartnerUpdate, actor: Admin, store: CurrentStore
) -> Partner:
    return store.save_record(get_record(store.partners, partner_id), actor.user_id, dict(body))


@router.post("/contracts", status_code=201)
async def create_contract(body: ContractCreate, actor: Admin, store: CurrentStore) -> Contract:
    return store.save_record(Contract(**dict(body), id=uuid4(), version=1), actor.user_id)


@router.get("/contracts/{contract_id}")
async def get_contract(contract_id: UUID, _: Admin, store: CurrentStore) -> Contract:
    return get_record(store.contracts, contract_id)


@router.put("/contracts/{contract_id}")
async def update_contract(
    contract_id: UUID, body: ContractUpdate, actor: Admin, store: CurrentStore
) -> Contract:
    return store.save_record(get_record(store.contracts, contract_id), actor.user_id, dict(body))


@router.get("/partners/{partner_id}/vouchers")
async def list_vouchers(
    partner_id: UUID, filters: Annotated[VoucherQuery, Query()], _: Admin, store: CurrentStore
) -> VoucherPage:
    vouchers = [
        voucher
        for voucher in store.vouchers.values()
        if voucher.partner_id == partner_id
        and filters.status in (None, voucher.status)
        and normalize_code(filters.query) in voucher.code
    ]
    items, next_cursor = split_page(vouchers, filters)
    return VoucherPage(items=items, next_cursor=next_cursor, total_count=len(vouchers))


@router.post("/vouchers/{voucher_id}/void")
async def void_voucher(voucher_id: UUID, actor: Admin, store: CurrentStore) -> Voucher:
    voucher = get_record(store.vouchers, voucher_id)
    return store.save_record(voucher, actor.user_id, {"status": "void"}, AuditAction.VOID)


@router.get("/users")
async def list_users(_: Admin, store: CurrentStore) -> list[User]:
    return list(store.users.values())


@router.put("/users/{user_id}")
async def update_user(user_id: UUID, body: UserUpdate, actor: Admin, store: CurrentStore) -> User:
    return store.save_record(get_record(store.users, user_id), actor.user_id, dict(body))


@router.put("/users/{user_id}/active")
async def set_user_active(
    user_id: UUID, body: UserActivation, actor: Admin, store: CurrentStore
) -> User:
    return store.save_record(get_record(store.users, user_id), actor.user_id, dict(body))


@router.get("/lounges/{lounge_id}/devices")
async def list_devices(lounge_id: UUID, actor: Agent, store: CurrentStore) -> list[Device]:
    actor.require_desk_access(lounge_id)
    return [device for device in store.devices.values() if device.lounge_id == lounge_id]


@router.put("/lounges/{lounge_id}/devices")
async def save_device(
    lounge_id: UUID, body: DeviceInput, actor: Agent, store: CurrentStore
) -> Device:
    actor.require_desk_access(lounge_id)
    device_id = derive_id(f"{lounge_id}/{body.ble_id}")
    device = Device(**dict(body), id=device_id, lounge_id=lounge_id, last_seen=store.clock())
    return store.save_record(device, actor.user_id)


@router.delete("/lounges/{lounge_id}/devices/{device_id}", status_code=204)
async def delete_device(
    lounge_id: UUID, device_id: UUID, actor: Agent, store: CurrentStore
) -> None:
    actor.require_desk_access(lounge_id)
    device = get_record(store.devices, device_id)
    store.save_record(device, actor.user_id, action=AuditAction.DELETE)
    del store.devices[device_id]
