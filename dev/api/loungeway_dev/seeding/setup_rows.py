"""Inserts lounges, staff, partners, contracts and vouchers, each with its audit entry."""

from collections.abc import Iterable
from dataclasses import asdict
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.audit.models import AuditAction, AuditEntity
from loungeway.audit.service import Snapshot, record_audit_entry
from loungeway.auth.passwords import password_context
from loungeway.contracts.models import Contract, ContractLounge
from loungeway.core.change_counter import allocate_sync_version
from loungeway.lounges import schemas as lounge_schemas
from loungeway.lounges.models import Lounge
from loungeway.partners import schemas as partner_schemas
from loungeway.partners.models import Partner
from loungeway.users.models import LoungeAssignment, User
from loungeway.users.schemas import UserProfile
from loungeway.vouchers.models import Voucher
from loungeway_dev.demo.catalog import ADMIN, PARTNERS, PASSWORD, DemoUser
from loungeway_dev.demo.contracts import DemoContract, DemoVoucher


async def insert_staff_and_lounges(
    session: AsyncSession, users: list[DemoUser], lounges: list[lounge_schemas.Lounge], at: datetime
) -> None:
    session.add_all(Lounge(**dict(lounge)) for lounge in lounges)
    await session.flush()
    rows = [
        User(
            id=user.id,
            name=user.name,
            email=user.email,
            role=user.role,
            active=user.active,
            password_hash=_hash_test_password(),
            created_at=at,
            assignments=[LoungeAssignment(lounge_id=lounge.id) for lounge in user.lounges],
        )
        for user in users
    ]
    session.add_all(rows)
    await session.flush()
    for row in rows:
        await _record_creation(
            session, AuditEntity.USER, row.id, UserProfile.model_validate(row), at
        )
    for lounge in lounges:
        await _record_creation(session, AuditEntity.LOUNGE, lounge.id, lounge, at)


async def insert_partners(session: AsyncSession, at: datetime) -> None:
    version = await allocate_sync_version(session)
    for partner in PARTNERS:
        row = Partner(id=partner.id, version=version, **asdict(partner))
        session.add(row)
        await session.flush()
        snapshot = partner_schemas.Partner.model_validate(row)
        await _record_creation(session, AuditEntity.PARTNER, row.id, snapshot, at)


async def insert_contracts(
    session: AsyncSession, contracts: list[DemoContract], at: datetime
) -> None:
    version = await allocate_sync_version(session)
    for contract in contracts:
        snapshot = contract.build_schema()
        values = snapshot.model_dump(by_alias=False, exclude={"lounge_ids", "version"})
        row = Contract(
            **values, lounges=[ContractLounge(lounge_id=contract.lounge.id)], version=version
        )
        session.add(row)
        await session.flush()
        await _record_creation(session, AuditEntity.CONTRACT, row.id, snapshot, at)


async def insert_vouchers(
    session: AsyncSession, vouchers: Iterable[DemoVoucher], at: datetime
) -> None:
    version = await allocate_sync_version(session)
    rows = [
        {"id": voucher.id, "created_at": at, "version": version, **asdict(voucher)}
        for voucher in vouchers
    ]
    if rows:
        await session.execute(insert(Voucher), rows)


async def _record_creation(
    session: AsyncSession, entity: AuditEntity, entity_id: UUID, snapshot: Snapshot, at: datetime
) -> None:
    await record_audit_entry(
        session, entity, entity_id, AuditAction.CREATE, user_id=ADMIN.id, at=at, after=snapshot
    )


@cache
def _hash_test_password() -> str:
    return password_context.hash(PASSWORD)
