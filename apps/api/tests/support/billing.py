"""Drives the billing routes as an admin, and reads the exported files."""

import csv
import io
from datetime import UTC, datetime
from uuid import uuid4

from pypdf import PdfReader

from loungeway.admission.local_time import get_local_date

# The clock starts on 12 May 2027: April has ended, May has not.
APRIL = "2027-04"
MAY = "2027-05"
APRIL_VISIT_TIME = datetime(2027, 4, 15, 9, 0, tzinfo=UTC)
JUNE_TIME = datetime(2027, 6, 2, 9, 0, tzinfo=UTC)
END_OF_APRIL_TIME = datetime(2027, 4, 30, 20, 0, tzinfo=UTC)
START_OF_MAY_TIME = datetime(2027, 5, 1, 9, 0, tzinfo=UTC)


class BillingClient:
    def __init__(self, client, partner):
        self.client = client
        self.partner_id = str(partner.id)
        self.url = f"/billing/{partner.id}"

    async def get_month(self, month):
        return (await self.client.get(f"{self.url}/{month}")).raise_for_status().json()

    async def get_statement(self, month):
        [statement] = (await self.get_month(month))["statements"]
        return statement

    async def get_amounts(self, month):
        statements = (await self.get_month(month))["statements"]
        return {statement["currency"]: statement["amount"] for statement in statements}

    async def get_overview_amounts(self, month):
        items = (await self.client.get("/billing", params={"month": month})).json()["items"]
        [item] = [item for item in items if item["partner"]["id"] == self.partner_id]
        return {total["currency"]: total["amount"] for total in item["totals"]}

    async def list_lines(self, month, currency="GBP", limit=50):
        lines, params = [], {"limit": limit}
        while True:
            response = await self.client.get(f"{self.url}/{month}/{currency}/lines", params=params)
            page = response.raise_for_status().json()
            lines += page["items"]
            if page["nextCursor"] is None:
                return lines
            params["cursor"] = page["nextCursor"]

    async def request_close(self, month, amounts=None):
        """Confirm `amounts`, by default the current ones."""
        amounts = await self.get_amounts(month) if amounts is None else amounts
        totals = [{"currency": currency, "amount": amount} for currency, amount in amounts.items()]
        return await self.client.post(f"{self.url}/{month}/close", json={"totals": totals})

    async def close_month(self, month):
        return (await self.request_close(month)).raise_for_status().json()

    async def request_adjustment(self, visit_id, kind, amount, **overrides):
        body = {"id": str(uuid4()), "kind": kind, "amount": amount, "reason": "Disputed"}
        return await self.client.post(f"/visits/{visit_id}/adjustments", json=body | overrides)

    async def download_file(self, month, extension, currency="GBP"):
        response = await self.client.get(f"{self.url}/{month}/{currency}/statement.{extension}")
        return response.raise_for_status()

    async def read_csv(self, month, currency="GBP"):
        response = await self.download_file(month, "csv", currency)
        return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"), newline="")))

    async def read_pdf_pages(self, month, currency="GBP"):
        response = await self.download_file(month, "pdf", currency)
        pages = PdfReader(io.BytesIO(response.content)).pages
        return [" ".join(page.extract_text().split()) for page in pages]


def build_offline_admission(lounge, agent, partner, occurred_at, *, cabin="J", **overrides):
    """The body of POST /visits for a boarding pass that a tablet admitted while offline."""
    visit_id = uuid4()
    document = {
        "docType": "boardingPass",
        "partnerId": None,
        "carrier": partner.code,
        "docNumber": visit_id.hex[:7].upper(),
        "customerName": "FERREIRA/ISABEL MRS",
        "flightNo": f"{partner.code}412",
        "flightDate": get_local_date(occurred_at, lounge.timezone).isoformat(),
        "fromAirport": lounge.airport_iata,
        "cabin": cabin,
    }
    optional_fields = ["toAirport", "seat", "tier", "sequenceNumber"]
    optional_fields += ["frequentFlyerCarrier", "frequentFlyerNumber"]
    return {
        "id": str(visit_id),
        "occurredAt": occurred_at.isoformat(),
        "agentId": str(agent.id),
        "capturedOffline": True,
        "loungeId": str(lounge.id),
        "source": "camera",
        "document": dict.fromkeys(optional_fields) | document,
        "verdict": "admitted",
        "reasons": [],
        "guestsFree": 0,
        "guestsPaid": 0,
    } | overrides


def build_correction(contract, **overrides):
    """The body of POST /visits/{id}/correct; `contract=None` makes the visit complimentary."""
    return {
        "reason": "Checked with the airline",
        "customerName": "FERREIRA/ISABEL MRS",
        "guestsFree": 0,
        "guestsPaid": 0,
        "guestFeeType": None,
        "contractId": contract and str(contract.id),
    } | overrides
