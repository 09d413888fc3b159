from uuid import UUID

from fastapi import APIRouter

from loungeway.auth.dependencies import Admin
from loungeway.billing.schemas import RepricingPreview
from loungeway.contracts import service
from loungeway.contracts.schemas import (
    Contract,
    ContractCreate,
    ContractUpdate,
    PriceChange,
    PriceInput,
)
from loungeway.core.context import Now, Session

router = APIRouter(prefix="/contracts", tags=["contracts"])


@router.post("", status_code=201)
async def create_contract(
    body: ContractCreate, actor: Admin, session: Session, now: Now
) -> Contract:
    return await service.create_contract(session, actor, body, now)


@router.get("/{contract_id}")
async def get_contract(contract_id: UUID, _: Admin, session: Session) -> Contract:
    return await service.get_contract(session, contract_id)


@router.put("/{contract_id}")
async def update_contract(
    contract_id: UUID, body: ContractUpdate, actor: Admin, session: Session, now: Now
) -> Contract:
    """A changed price is a correction: it reprices the contract's visits in open periods.

    Fails with 409 `contractChanged` when someone else saved the contract first.
    """
    return await service.update_contract(session, actor, contract_id, body, now)


@router.post("/{contract_id}/repricing-preview")
async def preview_contract_repricing(
    contract_id: UUID, body: PriceInput, _: Admin, session: Session
) -> RepricingPreview:
    """What correcting the contract to this price would change. Writes nothing."""
    return await service.preview_repricing(session, contract_id, body)


@router.post("/{contract_id}/price-change", status_code=201)
async def change_contract_price(
    contract_id: UUID, body: PriceChange, actor: Admin, session: Session, now: Now
) -> Contract:
    """Ends the contract the day before `effectiveFrom` and returns a copy at the new price."""
    return await service.change_price(session, actor, contract_id, body, now)
