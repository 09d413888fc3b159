"""The constraints that span several fields or need the database. Each names one field."""

from datetime import date, datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.admission.local_time import get_local_date
from loungeway.contracts.models import Contract, ContractStatus, DocType
from loungeway.contracts.schemas import ContractTerms, PriceInput
from loungeway.core.errors import InvalidFieldError
from loungeway.core.money import quantize_amount
from loungeway.lounges.models import Lounge
from loungeway.lounges.service import check_lounges_exist


def check_price(price: PriceInput) -> None:
    for field, amount in (("visitRate", price.visit_rate), ("guestFee", price.guest_fee)):
        if amount != quantize_amount(amount, price.currency):
            message = f"{field} {amount} has more decimals than {price.currency} allows"
            raise InvalidFieldError(field, "tooManyDecimals", message)


async def check_terms(session: AsyncSession, terms: ContractTerms) -> None:
    check_price(terms)
    if terms.valid_to < terms.valid_from:
        raise InvalidFieldError("validTo", "endsBeforeStart", "validTo is before validFrom")
    if DocType.BOARDING_PASS in terms.doc_types and not (terms.cabins or terms.tiers):
        message = "docTypes includes boardingPass, so cabins or tiers must not be empty"
        raise InvalidFieldError("cabins", "cabinOrTierRequired", message)
    await check_lounges_exist(session, terms.lounge_ids)


async def check_effective_date(
    session: AsyncSession, contract: Contract, effective_from: date, now: datetime
) -> None:
    """The contract and its copy each keep at least one day, and no lounge has begun the copy's."""
    if contract.status != ContractStatus.ACTIVE:
        message = f"Only an active contract can change price; its status is {contract.status}"
        raise InvalidFieldError("effectiveFrom", "contractNotActive", message)
    if not contract.valid_from < effective_from <= contract.valid_to:
        message = f"effectiveFrom must be after {contract.valid_from}, up to {contract.valid_to}"
        raise InvalidFieldError("effectiveFrom", "outsideContract", message)
    timezones = await session.scalars(
        select(Lounge.timezone).where(Lounge.id.in_(contract.lounge_ids))
    )
    if any(effective_from <= get_local_date(now, timezone) for timezone in timezones):
        message = f"effectiveFrom {effective_from} has already begun in a lounge of the contract"
        raise InvalidFieldError("effectiveFrom", "notInFuture", message)
