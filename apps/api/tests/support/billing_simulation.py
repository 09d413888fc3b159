"""Random visit, contract and billing writes over HTTP, with an independent model of the bill."""

from collections import Counter
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal

from tests.support.billing import BillingClient, build_correction, build_offline_admission

MONTHS = ("2027-04", "2027-05", "2027-06", "2027-07")
CURRENCY_DECIMALS = {"GBP": 2, "JPY": 0, "KWD": 3}


@dataclass
class ExpectedVisit:
    lounge: object
    contract: object
    billed_guest_count: int
    is_flagged: bool
    is_void: bool = False
    # The contract's (visit rate, guest fee) when the visit's month was closed.
    closed_price: tuple | None = None


class BillingSimulation:
    def __init__(self, random, client, admin, clock, partners, contracts_by_lounge):
        self.random = random
        self.client = client
        self.admin = admin
        self.clock = clock
        self.partners = {partner.id: partner for partner in partners}
        self.contracts_by_lounge = contracts_by_lounge
        self.contracts = [row for rows in contracts_by_lounge.values() for row in rows]
        self.prices = {row.id: (row.visit_rate, row.guest_fee) for row in self.contracts}
        self.visits = {}
        self.adjustments = Counter()

    def get_expected_amounts(self):
        """By visit id: (partner id, currency, amount) of every billable visit."""
        amounts = {}
        for visit_id, visit in self.visits.items():
            if visit.contract and not visit.is_flagged and not visit.is_void:
                visit_rate, guest_fee = visit.closed_price or self.prices[visit.contract.id]
                amount = visit_rate + guest_fee * visit.billed_guest_count
                amounts[visit_id] = (visit.contract.partner_id, visit.contract.currency, amount)
        return amounts

    async def run_steps(self, step_count):
        weights = {
            self.upload_visit: 10,
            self.correct_visit: 2,
            self.accept_visit: 4,
            self.void_visit: 1,
            self.reprice_contract: 1,
            self.close_month: 3,
            self.adjust_visit: 2,
        }
        await self.upload_visit()
        for step in self.random.choices(list(weights), list(weights.values()), k=step_count):
            self.clock.advance_time(minutes=self.random.randrange(150))
            await step()

    async def upload_visit(self):
        lounge, contract = self._choose_lounge_and_contract()
        occurred_at = self.clock.now - timedelta(hours=self.random.uniform(0, 78))
        guests, billed_guest_count = self._choose_guests()
        partner = self.partners[contract.partner_id]
        body = build_offline_admission(lounge, self.admin, partner, occurred_at, **guests)
        visit = (await self.client.post("/visits", json=body)).raise_for_status().json()
        self.visits[visit["id"]] = ExpectedVisit(
            lounge, contract, billed_guest_count, visit["flagged"]
        )

    async def correct_visit(self):
        visit_id, visit = self._choose_visit(lambda visit: not visit.is_flagged)
        if visit:
            contract = self.random.choice([*self.contracts_by_lounge[visit.lounge], None])
            guests, billed_guest_count = self._choose_guests()
            if await self._edit_visit(visit_id, "correct", build_correction(contract, **guests)):
                visit.contract, visit.billed_guest_count = contract, billed_guest_count

    async def accept_visit(self):
        visit_id, visit = self._choose_visit(lambda visit: visit.is_flagged)
        if visit:
            contract = self.random.choice([*self.contracts_by_lounge[visit.lounge], None])
            body = {"reason": "Checked", "contractId": contract and str(contract.id)}
            assert await self._edit_visit(visit_id, "accept", body)
            visit.contract, visit.is_flagged = contract, False

    async def void_visit(self):
        visit_id, visit = self._choose_visit(lambda visit: True)
        if visit:
            visit.is_void = await self._edit_visit(visit_id, "void", {"reason": "Test scan"})

    async def reprice_contract(self):
        _, contract = self._choose_lounge_and_contract()
        visit_rate, guest_fee = (self._choose_amount(contract.currency) for _ in range(2))
        url = f"/contracts/{contract.id}"
        terms = (await self.client.get(url)).json()
        terms |= {"visitRate": str(visit_rate), "guestFee": str(guest_fee)}
        response = await self.client.put(url, json=terms | {"expectedVersion": terms["version"]})
        response.raise_for_status()
        self.prices[contract.id] = (visit_rate, guest_fee)

    async def close_month(self):
        billing = BillingClient(self.client, self.random.choice(list(self.partners.values())))
        month = self.random.choice(MONTHS[:2])
        response = await billing.request_close(month)
        if response.status_code == 409:
            return
        for statement in response.raise_for_status().json()["statements"]:
            for line in await billing.list_lines(month, statement["currency"]):
                visit = self.visits[line["visitId"]]
                visit.closed_price = self.prices[visit.contract.id]

    async def adjust_visit(self):
        visit_id, visit = self._choose_visit(lambda visit: visit.closed_price)
        if visit:
            billing = BillingClient(self.client, self.partners[visit.contract.partner_id])
            amount = self._choose_amount(visit.contract.currency)
            net_amount = self.get_expected_amounts()[visit_id][2] + self.adjustments[visit_id]
            kind = "credit" if amount <= net_amount else "debit"
            (await billing.request_adjustment(visit_id, kind, str(amount))).raise_for_status()
            self.adjustments[visit_id] += -amount if kind == "credit" else amount

    async def _edit_visit(self, visit_id, action, body):
        response = await self.client.post(f"/visits/{visit_id}/{action}", json=body)
        assert response.status_code == (423 if self.visits[visit_id].closed_price else 200)
        return response.status_code == 200

    def _choose_visit(self, is_eligible):
        candidates = [
            (visit_id, visit)
            for visit_id, visit in self.visits.items()
            if not visit.is_void and is_eligible(visit)
        ]
        return self.random.choice(candidates) if candidates else (None, None)

    def _choose_lounge_and_contract(self):
        lounge = self.random.choice(list(self.contracts_by_lounge))
        return lounge, self.random.choice(self.contracts_by_lounge[lounge])

    def _choose_guests(self):
        guests_paid = self.random.randrange(3)
        fee_type = self.random.choice(["billedToPartner", "paidAtDesk"]) if guests_paid else None
        guests = {"guestsPaid": guests_paid, "guestFeeType": fee_type}
        return guests, guests_paid if fee_type == "billedToPartner" else 0

    def _choose_amount(self, currency):
        return Decimal(self.random.randrange(1, 9000)).scaleb(-CURRENCY_DECIMALS[currency])
