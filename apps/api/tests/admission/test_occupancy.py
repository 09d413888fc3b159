from datetime import datetime

import pytest

from loungeway.admission.occupancy import get_auto_check_out_at
from loungeway.admission.types import FlightFacts
from loungeway.visits.occupancy import count_occupancy
from tests.admission.shared_cases import build, load_cases

DATA = load_cases("occupancy-cases.json")
NOW = datetime.fromisoformat(DATA["now"])

pytestmark = pytest.mark.parametrize("case", DATA["cases"], ids=lambda case: case["title"])


def read_stay(case):
    """Return the case's values for a visit, and its flight."""
    values = DATA["base"] | case["stay"]
    flight = build(FlightFacts | None, values.pop("flight"))
    for name in ("voided_at", "last_entry_at", "stay_until"):
        values[name] = build(datetime | None, values[name])
    return values, flight


def test_auto_check_out_time(case):
    values, flight = read_stay(case)

    check_out_at = get_auto_check_out_at(values["stay_until"], values["last_entry_at"], flight)

    assert check_out_at == datetime.fromisoformat(case["expected"]["auto_check_out_at"])


async def test_occupancy(case, factory, lounge, agent, session_factory):
    values, flight = read_stay(case)
    await factory.create_visit(
        lounge,
        agent,
        verdict="refused" if values["state"] == "refused" else "admitted",
        check_out_at=NOW if values["state"] == "closed" else None,
        guest_fee_type="billedToPartner",
        **values,
    )
    if flight:
        await factory.create_flight(**vars(flight))

    async with session_factory() as session:
        occupancy = await count_occupancy(session, lounge.id, NOW)

    assert occupancy == case["expected"]["occupancy"]
