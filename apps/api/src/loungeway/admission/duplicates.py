"""Rule 6: an earlier visit of the same customer on the same document, and re-entry."""

from datetime import datetime
from uuid import UUID

from loungeway.admission.documents import is_card, is_payment_card
from loungeway.admission.names import is_same_name
from loungeway.admission.types import AccessDocument, AdmissionContext, PartnerFacts, PriorVisit


def find_duplicate(
    document: AccessDocument, issuer: PartnerFacts | None, context: AdmissionContext, now: datetime
) -> PriorVisit | None:
    """Return the latest duplicate, preferring one that allows re-entry."""
    duplicates = [
        visit
        for visit in context.prior_visits
        if visit.doc_number == document.doc_number
        and visit.flight_date == document.flight_date
        and _is_admission(visit)
        and _is_same_customer(document, issuer, visit)
    ]
    return max(
        duplicates,
        key=lambda visit: (can_reenter(visit, context.lounge.id, now), visit.check_in_at),
        default=None,
    )


def can_reenter(visit: PriorVisit, lounge_id: UUID, now: datetime) -> bool:
    return _is_admission(visit) and visit.lounge_id == lounge_id and now < visit.stay_until


def _is_admission(visit: PriorVisit) -> bool:
    return visit.state != "refused" and visit.voided_at is None


def _is_same_customer(
    document: AccessDocument, issuer: PartnerFacts | None, visit: PriorVisit
) -> bool:
    if is_card(document.doc_type):
        return is_card(visit.doc_type) and _is_same_cardholder(document, issuer, visit)
    if document.doc_type != visit.doc_type:
        return False
    if document.doc_type == "boardingPass":
        return _is_same_passenger(document, visit)
    return is_same_name(document.customer_name, visit.customer_name)


def _is_same_cardholder(
    document: AccessDocument, issuer: PartnerFacts | None, visit: PriorVisit
) -> bool:
    if visit.partner_id != (issuer.id if issuer else None):
        return False
    # The last four digits of a payment card are not unique; a full card number is.
    if is_payment_card(document.doc_type, issuer):
        return is_same_name(document.customer_name, visit.customer_name)
    return True


def _is_same_passenger(document: AccessDocument, visit: PriorVisit) -> bool:
    if document.flight_no != visit.flight_no:
        return False
    document_sequence = (document.sequence_number or "").lstrip("0")
    visit_sequence = (visit.sequence_number or "").lstrip("0")
    if document_sequence and visit_sequence:
        return document_sequence == visit_sequence
    return is_same_name(document.customer_name, visit.customer_name)
