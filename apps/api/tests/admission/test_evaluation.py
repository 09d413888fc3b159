from datetime import datetime

import pytest
from pydantic.alias_generators import to_snake

from loungeway.admission.evaluation import evaluate_admission
from loungeway.admission.types import AccessDocument, AdmissionContext, Party
from tests.admission.shared_cases import build, load_cases

DATA = load_cases("admission-cases.json")


def evaluate_case(case):
    base = DATA["base"]
    variant = DATA["variants"][to_snake(case["variant"])] if "variant" in case else {}

    def merge(key, overrides):
        return base[key] | variant.get(key, {}) | overrides

    context = {
        "lounge": base["lounge"],
        "partners": base["partners"],
        "contracts": [merge("contract", item) for item in case.get("contracts", [{}])],
        "voucher": merge("voucher", case["voucher"]) if "voucher" in case else None,
        "flight": merge("flight", case["flight"]) if "flight" in case else None,
        "prior_visits": [merge("prior_visit", item) for item in case.get("prior_visits", [])],
        "occupancy": case.get("occupancy", base["occupancy"]),
    }
    return evaluate_admission(
        build(AccessDocument, merge("document", case.get("document", {}))),
        build(Party, merge("party", case.get("party", {}))),
        build(AdmissionContext, context),
        datetime.fromisoformat(case.get("now", base["now"])),
    )


@pytest.mark.parametrize("case", DATA["cases"], ids=lambda case: case["title"])
def test_evaluate_admission(case):
    evaluation = evaluate_case(case)

    actual = {
        "reasons": list(evaluation.reasons),
        "contract_id": evaluation.contract and evaluation.contract.id,
        "partner_id": evaluation.partner_id,
        "guest_allowance": evaluation.guest_allowance,
        "tier_options": list(evaluation.tier_options),
        "duplicate_id": evaluation.duplicate and evaluation.duplicate.id,
        "can_reenter": evaluation.can_reenter,
        "stay_until": evaluation.stay_until.strftime("%Y-%m-%dT%H:%M:%SZ"),
    }
    assert {key: actual[key] for key in case["expected"]} == case["expected"]
    assert evaluation.verdict == ("refuse" if case["expected"]["reasons"] else "admit")
