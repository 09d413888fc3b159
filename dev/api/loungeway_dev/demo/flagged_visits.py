"""A few offline admissions that wait for a supervisor's review."""

from dataclasses import replace
from datetime import datetime, timedelta
from random import Random

from loungeway.visits.models import Verdict
from loungeway_dev.demo.catalog import AGENT, MERIDIAN, SKYLINE, SOLARIS, DemoPartner
from loungeway_dev.demo.contracts import DemoContract
from loungeway_dev.demo.visits import DemoVisit, generate_admission


def generate_review_cases(contracts: list[DemoContract], now: datetime) -> list[DemoVisit]:
    """Return three flagged visits, and the regular visit that one of them duplicates."""
    random = Random("review")

    def generate_visit(partner: DemoPartner, age: timedelta) -> DemoVisit:
        contract = next(c for c in contracts if c.partner == partner and c.lounge == SKYLINE)
        return replace(generate_admission(random, contract, now - age), agent_id=AGENT.id)

    original = generate_visit(MERIDIAN, timedelta(hours=5, minutes=20))
    duplicate = generate_visit(MERIDIAN, timedelta(hours=5, minutes=5))
    economy = generate_visit(SOLARIS, timedelta(hours=4, minutes=50))
    override = generate_visit(MERIDIAN, timedelta(hours=22))
    return [
        original,
        replace(
            duplicate,
            document=original.document,
            flag_reasons=("duplicate",),
            duplicate_of_id=original.id,
        ),
        replace(
            economy,
            document=replace(economy.document, cabin="W"),
            flag_reasons=("cabinOrTierNotEligible",),
        ),
        replace(
            override,
            document=replace(override.document, cabin="Y"),
            verdict=Verdict.OVERRIDDEN,
            reasons=("cabinOrTierNotEligible",),
            override_reason="Travelling with an infant",
            flag_reasons=("overrideNotAuthorized",),
        ),
    ]
