"""Looks up the records that audit entries refer to by id."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    CompoundSelect,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    null,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.billing.models import BillingPeriod
from loungeway.contracts.models import Contract
from loungeway.devices.models import Device
from loungeway.lounges.models import Lounge
from loungeway.partners.models import Partner
from loungeway.users.models import User
from loungeway.visits.models import Visit
from loungeway.vouchers.models import Voucher


@dataclass(frozen=True)
class NamedRecord:
    name: str
    currency: str | None


ANY_ID = any_(bindparam("ids", type_=ARRAY(Uuid)))
NO_CURRENCY = cast(null(), Text)

SELECT_NAMED_RECORDS: CompoundSelect[UUID, str, str | None] = union_all(
    select(User.id, User.name, NO_CURRENCY).where(User.id == ANY_ID),
    select(Lounge.id, Lounge.name, NO_CURRENCY).where(Lounge.id == ANY_ID),
    select(Partner.id, Partner.name, NO_CURRENCY).where(Partner.id == ANY_ID),
    select(Device.id, Device.name, NO_CURRENCY).where(Device.id == ANY_ID),
    select(Voucher.id, Voucher.code, NO_CURRENCY).where(Voucher.id == ANY_ID),
    select(Visit.id, Visit.customer_name, Visit.currency).where(Visit.id == ANY_ID),
    select(Contract.id, Partner.name + " · " + Contract.name, Contract.currency)
    .join_from(Contract, Partner)
    .where(Contract.id == ANY_ID),
    select(BillingPeriod.id, Partner.name, BillingPeriod.currency)
    .join_from(BillingPeriod, Partner)
    .where(BillingPeriod.id == ANY_ID),
)


async def load_named_records(
    session: AsyncSession, ids: Collection[UUID]
) -> dict[UUID, NamedRecord]:
    """One query serves every table, because a UUID is unique across tables."""
    rows = await session.execute(SELECT_NAMED_RECORDS, {"ids": list(ids)})
    return {record_id: NamedRecord(name, currency) for record_id, name, currency in rows}
