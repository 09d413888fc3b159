from datetime import datetime

import pytest

from loungeway.admission.occupancy import count_occupancy, get_auto_check_out_at
from loungeway.admission.types import Stay
from tests.admission.shared_cases import build, load_cases

DATA = load_cases("occupancy-cases.json")


@pytest.mark.parametrize("case", DATA["cases"], ids=lambda case: case["title"])
def test_occupancy_and_auto_check_out(case):
    stay = build(Stay, DATA["base"] | case["stay"])

    occupancy = count_occupancy([stay], datetime.fromisoformat(DATA["now"]))
    check_out_at = get_auto_check_out_at(stay.stay_until, stay.last_entry_at, stay.flight)

    assert occupancy == case["expected"]["occupancy"]
    assert check_out_at == datetime.fromisoformat(case["expected"]["auto_check_out_at"])
