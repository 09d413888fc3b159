"""Billing arithmetic. Lines, subtotals and totals all use these functions."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal

from loungeway.core.money import quantize_amount
from loungeway.visits.models import GuestFeeType


@dataclass(frozen=True)
class ContractPrice:
    visit_rate: Decimal
    guest_fee: Decimal
    currency: str


def calculate_amount(price: ContractPrice, visit_count: int, billed_guest_count: int) -> Decimal:
    """Unit prices are quantized before multiplying, so the lines add up to the total exactly."""
    visit_rate = quantize_amount(price.visit_rate, price.currency)
    guest_fee = quantize_amount(price.guest_fee, price.currency)
    return visit_rate * visit_count + guest_fee * billed_guest_count


def count_billed_guests(guests_paid: int, guest_fee_type: GuestFeeType | None) -> int:
    """Guests who paid at the desk are not billed to the partner."""
    return guests_paid if guest_fee_type == GuestFeeType.BILLED_TO_PARTNER else 0


def calculate_visit_amount(
    price: ContractPrice, guests_paid: int, guest_fee_type: GuestFeeType | None
) -> Decimal:
    return calculate_amount(price, 1, count_billed_guests(guests_paid, guest_fee_type))


def sum_amounts(amounts: Iterable[Decimal], currency: str) -> Decimal:
    return quantize_amount(sum(amounts, Decimal(0)), currency)
