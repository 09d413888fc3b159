"""The contracts that a supervisor can bill a visit to."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.admission.local_time import get_local_date
from loungeway.auth.actor import AssignedLounge
from loungeway.contracts.models import Contract, ContractLounge, ContractStatus
from loungeway.core.errors import InvalidFieldError
from loungeway.core.money import quantize_amount
from loungeway.partners.models import Partner
from loungeway.visits.models import Visit
from loungeway.visits.schemas import ContractOption


async def list_contract_options(
    session: AsyncSession, lounge: AssignedLounge, visit: Visit
) -> list[ContractOption]:
    """Return the visit's own contract and those that covered its lounge on its day."""
    day = get_local_date(min(visit.check_in_at, visit.received_at), lounge.timezone)
    covers_visit = (
        Contract.lounges.any(ContractLounge.lounge_id == lounge.id)
        & (Contract.status != ContractStatus.DRAFT)
        & (Contract.valid_from <= day)
        & (Contract.valid_to >= day)
    )
    rows = await session.execute(
        select(Contract, Partner.name)
        .join(Partner)
        .where(covers_visit | (Contract.id == visit.contract_id))
        .order_by(Partner.id.is_distinct_from(visit.partner_id), Partner.name, Contract.name)
    )
    return [
        ContractOption(
            id=contract.id,
            name=contract.name,
            partner_id=contract.partner_id,
            partner_name=partner_name,
            guest_allowance=contract.guest_allowance,
            visit_rate=quantize_amount(contract.visit_rate, contract.currency),
            guest_fee=quantize_amount(contract.guest_fee, contract.currency),
            currency=contract.currency,
        )
        for contract, partner_name in rows
    ]


async def get_contract_option(
    session: AsyncSession, lounge: AssignedLounge, visit: Visit, contract_id: UUID | None
) -> ContractOption | None:
    """Return None for `contract_id` None, which stands for a complimentary visit."""
    if contract_id is None:
        return None
    for option in await list_contract_options(session, lounge, visit):
        if option.id == contract_id:
            return option
    raise InvalidFieldError(
        "contractId",
        "contractNotApplicable",
        f"Contract {contract_id} does not cover the lounge and day of visit {visit.id}",
    )


def set_contract(visit: Visit, contract: ContractOption | None) -> None:
    if contract is None:
        visit.contract_id = None
    elif contract.id != visit.contract_id:
        visit.contract_id = contract.id
        visit.partner_id = contract.partner_id
        visit.guest_allowance = contract.guest_allowance
