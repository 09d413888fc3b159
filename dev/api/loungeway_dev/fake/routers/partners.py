from uuid import UUID, uuid4

from fastapi import APIRouter

from loungeway.contracts.schemas import Contract, ContractCreate, ContractUpdate
from loungeway.partners.schemas import Partner, PartnerInput, PartnerOverview, PartnerUpdate
from loungeway_dev.fake.dependencies import Admin, State
from loungeway_dev.fake.lists import get_record
from loungeway_dev.fake.statements import list_admissions

router = APIRouter()


@router.get("/partners")
async def list_partners(actor: Admin, state: State) -> list[PartnerOverview]:
    overviews = [await get_partner(partner_id, actor, state) for partner_id in state.partners]
    return sorted(overviews, key=lambda partner: partner.name)


@router.post("/partners", status_code=201)
async def create_partner(body: PartnerInput, actor: Admin, state: State) -> Partner:
    partner = Partner(**dict(body), id=uuid4(), active=True)
    state.partners[partner.id] = partner
    state.record_write(partner, actor.user_id)
    return partner


@router.get("/partners/{partner_id}")
async def get_partner(partner_id: UUID, _: Admin, state: State) -> PartnerOverview:
    return PartnerOverview(
        **dict(get_record(state.partners, partner_id)),
        version=1,
        contracts=[item for item in state.contracts.values() if item.partner_id == partner_id],
        month_visit_count=len(list_admissions(state, partner_id, f"{state.clock():%Y-%m}")),
    )


@router.put("/partners/{partner_id}")
async def update_partner(
    partner_id: UUID, body: PartnerUpdate, actor: Admin, state: State
) -> Partner:
    return state.update_record(
        get_record(state.partners, partner_id), actor.user_id, dict(PartnerInput(**dict(body)))
    )


@router.post("/partners/{partner_id}/deactivate")
async def deactivate_partner(partner_id: UUID, actor: Admin, state: State) -> Partner:
    partner = get_record(state.partners, partner_id)
    return state.update_record(partner, actor.user_id, {"active": False})


@router.post("/partners/{partner_id}/reactivate")
async def reactivate_partner(partner_id: UUID, actor: Admin, state: State) -> Partner:
    partner = get_record(state.partners, partner_id)
    return state.update_record(partner, actor.user_id, {"active": True})


@router.post("/contracts", status_code=201)
async def create_contract(body: ContractCreate, actor: Admin, state: State) -> Contract:
    get_record(state.partners, body.partner_id)
    contract = Contract(**dict(body), id=uuid4(), version=1)
    state.contracts[contract.id] = contract
    state.record_write(contract, actor.user_id)
    return contract


@router.get("/contracts/{contract_id}")
async def get_contract(contract_id: UUID, _: Admin, state: State) -> Contract:
    return get_record(state.contracts, contract_id)


@router.put("/contracts/{contract_id}")
async def update_contract(
    contract_id: UUID, body: ContractUpdate, actor: Admin, state: State
) -> Contract:
    contract = get_record(state.contracts, contract_id)
    terms = Contract(**(dict(contract) | dict(body) | {"version": contract.version + 1}))
    return state.update_record(contract, actor.user_id, dict(terms))
