"""Access documents that a given contract admits."""

from dataclasses import replace
from datetime import date
from random import Random

from loungeway.admission.types import AccessDocument
from loungeway.contracts.models import DocType
from loungeway.partners.models import PartnerKind
from loungeway_dev.demo.contracts import DemoContract
from loungeway_dev.demo.people import generate_code, pick_customer, pick_seat
from loungeway_dev.demo.timetable import Departure

VOUCHER_CODE_LENGTH = 10


def generate_document(
    random: Random, contract: DemoContract, departure: Departure | None, today: date
) -> AccessDocument:
    """`departure` is None for a card or voucher that is shown without a flight."""
    customer = pick_customer(random)
    doc_type = contract.doc_types[0]
    document = AccessDocument(
        doc_type=doc_type,
        doc_number=_generate_doc_number(random, contract),
        customer_name=customer.full_name,
        flight_no=departure.flight_no if departure else None,
        flight_date=departure.day if departure else today,
        from_airport=departure.from_airport if departure else None,
        to_airport=departure.to_airport if departure else None,
    )
    if doc_type != DocType.BOARDING_PASS:
        tier = random.choice(contract.tiers) if contract.tiers else None
        return replace(document, partner_id=contract.partner.id, tier=tier)
    return replace(
        document,
        customer_name=customer.pass_name,
        carrier=contract.partner.code,
        cabin=random.choice(contract.cabins),
        seat=pick_seat(random),
        sequence_number=str(random.randint(1, 240)),
    )


def _generate_doc_number(random: Random, contract: DemoContract) -> str:
    partner = contract.partner
    if contract.doc_types[0] == DocType.BOARDING_PASS:
        return generate_code(random, 6)
    if contract.doc_types[0] == DocType.VOUCHER:
        return generate_code(random, VOUCHER_CODE_LENGTH)
    if partner.kind == PartnerKind.CARD:
        return str(random.randint(1000, 9999))
    return f"{partner.card_prefixes[0]}{random.randint(10_000_000, 99_999_999)}"
