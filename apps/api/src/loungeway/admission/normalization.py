"""Canonical forms of typed and scanned identifiers."""

import hashlib
import re

_SEPARATORS = re.compile(r"[\s-]+")
_FLIGHT_NUMBER = re.compile(r"([A-Z]{3}|[A-Z][A-Z0-9]|[0-9][A-Z])0*([0-9]{1,4}[A-Z]?)")


def normalize_code(text: str) -> str:
    """Return a booking reference, card number or voucher code without case or separators."""
    return _SEPARATORS.sub("", text).upper()


def normalize_flight_number(text: str) -> str | None:
    """Return "BA117" for "ba 0117", or None if `text` is not a flight number."""
    match = _FLIGHT_NUMBER.fullmatch(normalize_code(text))
    return match[1] + match[2] if match else None


def get_flight_carrier(flight_no: str) -> str | None:
    match = _FLIGHT_NUMBER.fullmatch(flight_no)
    return match[1] if match else None


def hash_voucher_code(code: str) -> str:
    return hashlib.sha256(normalize_code(code).encode()).hexdigest()
