"""Rules 1 to 3: candidate contracts, document type, cabin or tier, and the contract to bill."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from loungeway.admission.documents import find_carrier
from loungeway.admission.types import (
    AccessDocument,
    AdmissionContext,
    ContractFacts,
    PartnerFacts,
    Reason,
)


@dataclass(frozen=True)
class Candidate:
    contract: ContractFacts
    is_tier_only: bool
    """True for a contract of the frequent-flyer carrier, which does not operate the flight."""


def find_candidates(
    document: AccessDocument, issuer: PartnerFacts | None, context: AdmissionContext, today: date
) -> list[Candidate]:
    candidates = [
        Candidate(contract, is_tier_only=False)
        for contract in _find_contracts_in_force(issuer, context, today)
    ]
    frequent_flyer_partner = find_carrier(context.partners, document.frequent_flyer_carrier)
    if document.doc_type == "boardingPass" and frequent_flyer_partner != issuer:
        candidates += [
            Candidate(contract, is_tier_only=True)
            for contract in _find_contracts_in_force(frequent_flyer_partner, context, today)
            if contract.tiers
        ]
    return sorted(candidates, key=_get_billing_order)


def _find_contracts_in_force(
    partner: PartnerFacts | None, context: AdmissionContext, today: date
) -> list[ContractFacts]:
    if partner is None or not partner.active:
        return []
    return [
        contract
        for contract in context.contracts
        if contract.partner_id == partner.id
        and contract.status == "active"
        and context.lounge.id in contract.lounge_ids
        and contract.valid_from <= today <= contract.valid_to
    ]


def _get_billing_order(candidate: Candidate) -> tuple[object, ...]:
    return candidate.is_tier_only, candidate.contract.visit_rate, candidate.contract.id


def check_doc_type(document: AccessDocument, contract: ContractFacts) -> Reason | None:
    return None if document.doc_type in contract.doc_types else "docTypeNotAccepted"


def check_cabin_or_tier(document: AccessDocument, candidate: Candidate) -> Reason | None:
    contract = candidate.contract
    if document.doc_type == "voucher" or _has_listed_tier(document, contract):
        return None
    if document.doc_type == "boardingPass":
        is_eligible = not candidate.is_tier_only and document.cabin in contract.cabins
    else:
        is_eligible = not contract.tiers
    return None if is_eligible else "cabinOrTierNotEligible"


def _has_listed_tier(document: AccessDocument, contract: ContractFacts) -> bool:
    return document.tier is not None and document.tier.lower() in map(str.lower, contract.tiers)


def list_tier_options(document: AccessDocument, candidates: Sequence[Candidate]) -> tuple[str, ...]:
    """Return each tier that a candidate accepts for this document type, once."""
    if document.doc_type == "voucher":
        return ()
    tiers_by_key: dict[str, str] = {}
    for candidate in candidates:
        if document.doc_type in candidate.contract.doc_types:
            for tier in candidate.contract.tiers:
                tiers_by_key.setdefault(tier.lower(), tier)
    return tuple(tiers_by_key.values())


def choose_candidate(candidates: Sequence[Candidate], guests_free: int) -> Candidate:
    """Return the first of `candidates` that covers `guests_free`, else the largest allowance."""
    required_allowance = min(guests_free, get_largest_allowance(candidates))
    return next(
        candidate
        for candidate in candidates
        if candidate.contract.guest_allowance >= required_allowance
    )


def get_largest_allowance(candidates: Sequence[Candidate]) -> int:
    return max((candidate.contract.guest_allowance for candidate in candidates), default=0)
