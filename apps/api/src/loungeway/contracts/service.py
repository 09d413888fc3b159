from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.audit.models import AuditAction, AuditEntity
from loungeway.audit.service import record_audit_entry
from loungeway.auth.actor import Actor
from loungeway.billing import repricing
from loungeway.billing.amounts import ContractPrice
from loungeway.billing.locks import lock_billing_exclusively
from loungeway.billing.schemas import RepricingPreview
from loungeway.contracts import schemas
from loungeway.contracts.models import Contract, ContractLounge
from loungeway.contracts.validation import check_effective_date, check_price, check_terms
from loungeway.core.change_counter import allocate_sync_version
from loungeway.core.errors import ConflictError
from loungeway.core.events import Event, publish_event
from loungeway.core.queries import get_or_raise
from loungeway.partners.models import Partner


class ContractChangedError(ConflictError):
    code = "contractChanged"


async def get_contract(session: AsyncSession, contract_id: UUID) -> schemas.Contract:
    return schemas.Contract.model_validate(await get_or_raise(session, Contract, contract_id))


async def create_contract(
    session: AsyncSession, actor: Actor, values: schemas.ContractCreate, now: datetime
) -> schemas.Contract:
    await get_or_raise(session, Partner, values.partner_id)
    await check_terms(session, values)
    contract = Contract(partner_id=values.partner_id)
    _assign_terms(contract, values)
    return await _save_contract(session, actor, contract, None, now)


async def update_contract(
    session: AsyncSession,
    actor: Actor,
    contract_id: UUID,
    values: schemas.ContractUpdate,
    now: datetime,
) -> schemas.Contract:
    await check_terms(session, values)
    contract = await _lock_contract(session, contract_id, values.expected_version)
    before = schemas.Contract.model_validate(contract)
    price = _build_price(values)
    if price != _build_price(before):
        await repricing.apply_repricing(session, contract, price, user_id=actor.user_id, now=now)
    _assign_terms(contract, values)
    return await _save_contract(session, actor, contract, before, now)


async def preview_repricing(
    session: AsyncSession, contract_id: UUID, values: schemas.PriceInput
) -> RepricingPreview:
    await get_or_raise(session, Contract, contract_id)
    check_price(values)
    return await repricing.preview_repricing(session, contract_id, _build_price(values))


async def change_price(
    session: AsyncSession,
    actor: Actor,
    contract_id: UUID,
    change: schemas.PriceChange,
    now: datetime,
) -> schemas.Contract:
    check_price(change)
    contract = await _lock_contract(session, contract_id, change.expected_version)
    await check_effective_date(session, contract, change.effective_from, now)
    before = schemas.Contract.model_validate(contract)
    copy = schemas.ContractCreate.model_validate(
        dict(before) | dict(change) | {"valid_from": change.effective_from}
    )
    contract.valid_to = change.effective_from - timedelta(days=1)
    await _save_contract(session, actor, contract, before, now)
    return await create_contract(session, actor, copy, now)


async def _lock_contract(
    session: AsyncSession, contract_id: UUID, expected_version: int
) -> Contract:
    """Take the partner's billing lock, which repricing needs, before the contract's row lock."""
    partner_id = (await get_or_raise(session, Contract, contract_id)).partner_id
    await lock_billing_exclusively(session, partner_id)
    contract = await get_or_raise(session, Contract, contract_id, for_update=True)
    if contract.version != expected_version:
        raise ContractChangedError(
            f"expectedVersion is {expected_version}, but the contract is at {contract.version}"
        )
    return contract


def _build_price(source: schemas.PriceInput | schemas.Contract) -> ContractPrice:
    return ContractPrice(
        visit_rate=source.visit_rate, guest_fee=source.guest_fee, currency=source.currency
    )


def _assign_terms(contract: Contract, terms: schemas.ContractTerms) -> None:
    for field_name in schemas.ContractTerms.model_fields.keys() - {"lounge_ids"}:
        setattr(contract, field_name, getattr(terms, field_name))
    links = {link.lounge_id: link for link in contract.lounges}
    contract.lounges = [
        links.get(lounge_id) or ContractLounge(lounge_id=lounge_id)
        for lounge_id in terms.lounge_ids
    ]


async def _save_contract(
    session: AsyncSession,
    actor: Actor,
    contract: Contract,
    before: schemas.Contract | None,
    now: datetime,
) -> schemas.Contract:
    """Version, audit and publish a new or changed contract."""
    contract.version = await allocate_sync_version(session)
    session.add(contract)
    await session.flush()
    after = schemas.Contract.model_validate(contract)
    await record_audit_entry(
        session,
        AuditEntity.CONTRACT,
        contract.id,
        AuditAction.UPDATE if before else AuditAction.CREATE,
        user_id=actor.user_id,
        at=now,
        before=before.model_dump(exclude={"version"}) if before else None,
        after=after.model_dump(exclude={"version"}),
    )
    await publish_event(session, Event(type="policy"))
    return after
