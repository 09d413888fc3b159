from decimal import Decimal

from babel.numbers import get_currency_precision


def quantize_amount(amount: Decimal, currency: str) -> Decimal:
    """Give `amount` the number of decimals of `currency`: GBP 2, JPY 0, KWD 3."""
    return amount.quantize(Decimal(1).scaleb(-get_currency_precision(currency)))
