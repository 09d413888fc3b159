"""Runs every rule for one document and party."""

from collections.abc import Sequence
from datetime import datetime

from loungeway.admission.contract_rules import (
    Candidate,
    check_cabin_or_tier,
    check_doc_type,
    choose_candidate,
    find_candidates,
    get_largest_allowance,
    list_tier_options,
)
from loungeway.admission.documents import find_issuer
from loungeway.admission.duplicates import can_reenter, find_duplicate
from loungeway.admission.flight_rules import check_airport, check_departure
from loungeway.admission.local_time import get_local_date
from loungeway.admission.occupancy import get_stay_until
from loungeway.admission.party_rules import check_capacity, check_guest_allowance
from loungeway.admission.types import AccessDocument, AdmissionContext, Evaluation, Party, Reason
from loungeway.admission.voucher_rules import check_voucher


def evaluate_admission(
    document: AccessDocument, party: Party, context: AdmissionContext, now: datetime
) -> Evaluation:
    """Return the verdict for `document`, which `normalize_document` has processed."""
    lounge = context.lounge
    today = get_local_date(now, lounge.timezone)
    issuer = find_issuer(document, context.partners, context.voucher)
    candidates = find_candidates(document, issuer, context, today)
    best_candidates = _find_best_candidates(document, candidates, context, now)
    candidate = choose_candidate(best_candidates, party.guests_free) if candidates else None
    contract = candidate.contract if candidate else None
    guest_allowance = get_largest_allowance(best_candidates)
    duplicate = find_duplicate(document, issuer, context, now)

    results: list[Reason | None] = [
        *_check_candidate(document, candidate, context, now),
        "duplicate" if duplicate else None,
        *check_voucher(document, context.voucher, today),
        check_guest_allowance(party.guests_free, guest_allowance),
        check_capacity(context.occupancy, party.size, lounge.capacity),
    ]
    reasons = tuple(reason for reason in results if reason)
    issuer_id = issuer.id if issuer else None
    return Evaluation(
        verdict="refuse" if reasons else "admit",
        reasons=reasons,
        contract=contract,
        partner_id=contract.partner_id if contract else issuer_id,
        guest_allowance=guest_allowance,
        tier_options=list_tier_options(document, candidates),
        duplicate=duplicate,
        can_reenter=duplicate is not None and can_reenter(duplicate, lounge.id, now),
        stay_until=get_stay_until(now, contract.max_stay_h if contract else None),
    )


def _check_candidate(
    document: AccessDocument, candidate: Candidate | None, context: AdmissionContext, now: datetime
) -> list[Reason]:
    """Return the failures of rules 1 to 5, whose outcome depends on the contract."""
    cutoff_time = candidate.contract.next_day_cutoff_time if candidate else None
    results: list[Reason | None] = [
        check_doc_type(document, candidate.contract) if candidate else "noContract",
        check_cabin_or_tier(document, candidate) if candidate else None,
        check_airport(document, context.lounge),
        check_departure(document, context, cutoff_time, now),
    ]
    return [reason for reason in results if reason]


def _find_best_candidates(
    document: AccessDocument,
    candidates: Sequence[Candidate],
    context: AdmissionContext,
    now: datetime,
) -> list[Candidate]:
    """Return the candidates that admit or, if none does, the one with the fewest reasons."""
    counts = [len(_check_candidate(document, candidate, context, now)) for candidate in candidates]
    fewest = min(counts, default=0)
    best = [item for item, count in zip(candidates, counts, strict=True) if count == fewest]
    return best if fewest == 0 else best[:1]
