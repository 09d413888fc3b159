"""Sends desk writes as a tablet does; a test passes only the values that matter to it."""

from uuid import uuid4

BOARDING_PASS = {
    "docType": "boardingPass",
    "carrier": "A7",
    "docNumber": "K7Q2ZP",
    "customerName": "FERREIRA/ISABEL MRS",
    "flightNo": "A7412",
    "flightDate": "2027-05-12",
    "fromAirport": "LHR",
    "toAirport": "JFK",
    "cabin": "J",
    "sequenceNumber": "0025",
}


def build_pass(**overrides):
    return BOARDING_PASS | overrides


def build_voucher_document(code, **overrides):
    document = {
        "docType": "voucher",
        "docNumber": code,
        "customerName": "Isabel Ferreira",
        "flightDate": "2027-05-12",
    }
    return document | overrides


class Desk:
    """Passing `offline_at` sends a write as captured offline at that time."""

    def __init__(self, client, user, lounge, clock):
        self.client = client
        self.user = user
        self.lounge = lounge
        self.clock = clock

    def build_write(self, offline_at=None, **overrides):
        write = {
            "id": str(uuid4()),
            "occurredAt": (offline_at or self.clock()).isoformat(),
            "agentId": str(self.user.id),
            "capturedOffline": offline_at is not None,
        }
        return write | overrides

    async def post_visit(self, document=BOARDING_PASS, **overrides):
        defaults = {"loungeId": str(self.lounge.id), "source": "camera", "verdict": "admitted"}
        body = self.build_write(document=document, **(defaults | overrides))
        return await self.client.post("/visits", json=body)

    async def post_override(self, document=BOARDING_PASS, **overrides):
        defaults = {"verdict": "overridden", "overrideReason": "Airline request"}
        return await self.post_visit(document, **(defaults | overrides))

    async def create_visit(self, document=BOARDING_PASS, **overrides):
        response = await self.post_visit(document, **overrides)
        assert response.status_code == 201, response.text
        return response.json()

    async def post_change(self, visit, action, **overrides):
        body = self.build_write(**overrides)
        return await self.client.post(f"/visits/{visit['id']}/{action}", json=body)

    async def request_approval(self, write_id, email, password):
        body = {"writeId": write_id, "email": email, "password": password}
        return await self.client.post(f"/lounges/{self.lounge.id}/approvals", json=body)
