from datetime import date

import pytest

from loungeway.admission.documents import normalize_document
from loungeway.admission.names import is_same_name
from loungeway.admission.normalization import (
    hash_voucher_code,
    normalize_code,
    normalize_flight_number,
)
from loungeway.admission.types import AccessDocument, PartnerFacts
from tests.admission.shared_cases import build, load_cases

DATA = load_cases("normalization-cases.json")
BASE = load_cases("admission-cases.json")["base"]


@pytest.mark.parametrize("case", DATA["flight_numbers"], ids=str)
def test_normalize_flight_number(case):
    assert normalize_flight_number(case["text"]) == case["expected"]


@pytest.mark.parametrize("case", DATA["codes"], ids=str)
def test_normalize_code(case):
    assert normalize_code(case["text"]) == case["expected"]


@pytest.mark.parametrize("case", DATA["voucher_hashes"], ids=lambda case: case["text"])
def test_hash_voucher_code(case):
    assert hash_voucher_code(case["text"]) == case["expected"]


@pytest.mark.parametrize("case", DATA["names"], ids=str)
def test_is_same_name_in_both_directions(case):
    assert is_same_name(case["first"], case["second"]) is case["expected"]
    assert is_same_name(case["second"], case["first"]) is case["expected"]


@pytest.mark.parametrize("case", DATA["documents"], ids=lambda case: case["title"])
def test_normalize_document(case):
    fields = BASE["document"] | case["document"]
    partners = build(list[PartnerFacts], BASE["partners"])

    document = normalize_document(build(AccessDocument, fields), partners, date(2027, 5, 12))

    assert document == build(AccessDocument, fields | case["expected"])
