"""The partner that issued a document, and the document's canonical form."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date
from uuid import UUID

from loungeway.admission.normalization import (
    get_flight_carrier,
    normalize_code,
    normalize_flight_number,
)
from loungeway.admission.types import AccessDocument, PartnerFacts, VoucherFacts

PAYMENT_CARD_DIGITS_KEPT = 4

_NON_CARRIER_KINDS = ("card", "voucherIssuer")


def find_partner(partners: Sequence[PartnerFacts], partner_id: UUID | None) -> PartnerFacts | None:
    return next((partner for partner in partners if partner.id == partner_id), None)


def find_carrier(partners: Sequence[PartnerFacts], carrier: str | None) -> PartnerFacts | None:
    """Return the partner with this code or alias. An active partner and a code come first."""
    matches = [
        partner
        for partner in partners
        if partner.kind not in _NON_CARRIER_KINDS
        and (partner.code == carrier or carrier in partner.carrier_aliases)
    ]
    return min(matches, key=lambda match: (not match.active, match.code != carrier), default=None)


def find_issuer(
    document: AccessDocument, partners: Sequence[PartnerFacts], voucher: VoucherFacts | None
) -> PartnerFacts | None:
    """Return the operating carrier of a pass, or the partner of a card or voucher."""
    if document.doc_type == "voucher" and voucher:
        return find_partner(partners, voucher.partner_id)
    if document.doc_type == "boardingPass" and document.carrier:
        return find_carrier(partners, document.carrier)
    return find_partner(partners, document.partner_id)


def is_payment_card(doc_type: str, issuer: PartnerFacts | None) -> bool:
    return is_card(doc_type) and issuer is not None and issuer.kind == "card"


def is_card(doc_type: str) -> bool:
    return doc_type in ("loyaltyCard", "membership")


def normalize_document(
    document: AccessDocument, partners: Sequence[PartnerFacts], today: date
) -> AccessDocument:
    """Return the form of `document` that is evaluated and stored. Idempotent."""
    doc_number = normalize_code(document.doc_number)
    if is_payment_card(document.doc_type, find_partner(partners, document.partner_id)):
        doc_number = doc_number[-PAYMENT_CARD_DIGITS_KEPT:]
    flight_no = document.flight_no
    if flight_no:
        flight_no = _replace_icao_carrier(normalize_flight_number(flight_no) or flight_no, partners)
    return replace(
        document,
        doc_number=doc_number,
        flight_no=flight_no,
        flight_date=document.flight_date if flight_no else today,
    )


def _replace_icao_carrier(flight_no: str, partners: Sequence[PartnerFacts]) -> str:
    """Return "U28724" for "EZY8724", so that both spellings identify one flight."""
    carrier = get_flight_carrier(flight_no)
    if carrier is None or len(carrier) != 3:
        return flight_no
    partner = find_carrier(partners, carrier)
    if partner is None or len(partner.code) != 2:
        return flight_no
    return partner.code + flight_no.removeprefix(carrier)
