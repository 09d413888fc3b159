import json
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import uuid4

import httpx
import pytest
import schemathesis

from loungeway.auth.tokens import ACCESS_TOKEN_LIFETIME
from loungeway_dev.clock import AdjustableClock
from loungeway_dev.demo.catalog import ADMIN, AURORA, HALO, PASSWORD, SKYLINE, SUMMIT
from loungeway_dev.fake.app import create_fake_app

OPENAPI_PATH = Path(__file__).parents[3] / "apps/api/openapi.json"
NOW = datetime(2027, 5, 12, 13, 33, tzinfo=UTC)
LOUNGE_ID = str(SKYLINE.id)
CREDENTIALS = {"email": ADMIN.email, "password": PASSWORD}
BUSINESS_PASS = {
    "docType": "boardingPass",
    "carrier": "A7",
    "docNumber": "K7Q2ZP",
    "customerName": "FERREIRA/ISABEL MRS",
    "flightNo": "A7412",
    "flightDate": "2027-05-12",
    "cabin": "J",
}
VOUCHER = {
    "docType": "voucher",
    "docNumber": "HALOSINGLE",
    "customerName": "Henrik Lund",
    "flightDate": "2027-05-12",
}


@pytest.fixture
def clock():
    return AdjustableClock(NOW)


@pytest.fixture
def app(clock):
    return create_fake_app(clock)


@pytest.fixture
async def client(app):
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://fake") as client:
        tokens = (await client.post("/auth/login", json=CREDENTIALS)).json()
        client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
        yield client


def build_write(**fields):
    write = {"id": str(uuid4()), "occurredAt": NOW.isoformat(), "agentId": str(ADMIN.id)}
    return write | {"capturedOffline": False} | fields


def build_admission(document, **fields):
    admission = {"loungeId": LOUNGE_ID, "source": "camera", "verdict": "admitted"}
    return build_write(**admission, document=document, **fields)


def list_operations(document):
    return {
        (method.upper(), path): operation
        for path, operations in document["paths"].items()
        for method, operation in operations.items()
    }


def describe_request(operation):
    parameters = sorted(operation.get("parameters", []), key=lambda item: item["name"])
    return parameters, operation.get("requestBody"), operation.get("security")


async def call_desk_routes(call):
    tokens = await call("POST", "/auth/login", CREDENTIALS)
    await call("POST", "/auth/refresh", tokens)
    for path in ("/health", "/auth/me", "/lounges", "/search/agents"):
        await call("GET", path)
    for path in ("/sync", "/flights", "/search", "/traffic"):
        await call("GET", path, params={"loungeId": LOUNGE_ID, "day": "2027-05-12"})
    for name in ("visits", "devices"):
        await call("GET", f"/lounges/{LOUNGE_ID}/{name}")
    device = await call("PUT", f"/lounges/{LOUNGE_ID}/devices", {"name": "Desk", "bleId": "01"})
    await call("DELETE", f"/lounges/{LOUNGE_ID}/devices/{device['id']}")
    visit = await call("POST", "/visits", build_admission(BUSINESS_PASS))
    await call("POST", f"/lounges/{LOUNGE_ID}/approvals", CREDENTIALS | {"writeId": visit["id"]})
    visit_path = f"/visits/{visit['id']}"
    for action in ("checkout", "reopen", "guests", "void"):
        await call("POST", f"{visit_path}/{action}", build_write(guestsFree=1, reason="Mistake"))
    for path in (visit_path, f"{visit_path}/detail", f"/desk-writes/{visit['id']}"):
        await call("GET", path)


async def call_staff_routes(call):
    lounge = await call("POST", "/lounges", SUMMIT.model_dump(mode="json"))
    await call("PUT", f"/lounges/{lounge['id']}", lounge)
    await call("POST", f"/lounges/{lounge['id']}/location", {"lat": 1, "lng": 2, "accuracyM": 9})
    user = (await call("GET", "/users"))[0]
    for suffix in ("", "/active"):
        await call("PUT", f"/users/{user['id']}{suffix}", user)
    for path in ("/time-zones", "/audit-entries"):
        await call("GET", path)


async def call_partner_routes(call):
    aurora = (await call("GET", "/partners"))[0]
    partner_path = f"/partners/{(await call('POST', '/partners', aurora | {'code': 'Z8'}))['id']}"
    await call("PUT", partner_path, await call("GET", partner_path))
    contract = await call("POST", "/contracts", aurora["contracts"][0])
    await call("GET", f"/contracts/{contract['id']}")
    await call("PUT", f"/contracts/{contract['id']}", contract | {"expectedVersion": 1})
    vouchers = await call("GET", f"/partners/{HALO.id}/vouchers")
    await call("POST", f"/vouchers/{vouchers['items'][0]['id']}/void")
    await call("GET", "/billing", params={"month": "2027-04"})
    month_path = f"/billing/{AURORA.id}/2027-04"
    month = await call("GET", month_path)
    await call("POST", f"{month_path}/close", {"totals": month["statements"]})
    for name in ("lines", "statement.pdf"):
        await call("GET", f"{month_path}/GBP/{name}")


async def test_every_route_and_response_matches_the_openapi_file(app, client):
    document = json.loads(OPENAPI_PATH.read_text())
    schema = schemathesis.openapi.from_dict(document)
    expected_operations = list_operations(document)
    called_routes = set()

    async def call(method, path, body=None, params=None):
        response = await client.request(method, path, json=body, params=params)
        assert response.is_success, response.text
        operation = schema.find_operation_by_path(method, path)
        assert str(response.status_code) in operation.definition.raw["responses"]
        operation.validate_response(response)
        called_routes.add((method, operation.path))
        has_json_body = response.status_code != 204 and not path.endswith(".pdf")
        return response.json() if has_json_body else None

    await call_desk_routes(call)
    await call_staff_routes(call)
    await call_partner_routes(call)

    operations = list_operations(app.openapi())
    assert called_routes == set(operations)
    for route, operation in operations.items():
        assert describe_request(operation) == describe_request(expected_operations[route]), route


async def test_a_route_that_is_not_implemented_answers_501(client):
    response = await client.get(f"/lounges/{LOUNGE_ID}/review")

    assert (response.status_code, response.json()["code"]) == (501, "notImplemented")


async def test_a_second_admission_of_a_pass_is_rejected_as_a_duplicate(client):
    await client.post("/visits", json=build_admission(BUSINESS_PASS))

    response = await client.post("/visits", json=build_admission(BUSINESS_PASS))

    assert (response.status_code, response.json()["reasons"]) == (409, ["duplicate"])


async def test_the_loser_of_a_voucher_conflict_is_stored_flagged(client):
    await client.post("/visits", json=build_admission(VOUCHER))
    loser = build_admission(VOUCHER | {"customerName": "Ana Ruiz"}, capturedOffline=True)

    response = await client.post("/visits", json=loser)

    assert response.status_code == 409
    assert response.json()["visit"]["flagReasons"] == ["voucherUsedUp"]


async def test_a_visit_in_a_closed_month_cannot_be_voided(client):
    month_path = f"/billing/{AURORA.id}/2027-04"
    statements = (await client.get(month_path)).json()["statements"]
    await client.post(f"{month_path}/close", json={"totals": statements})
    line = (await client.get(f"{month_path}/GBP/lines")).json()["items"][0]

    response = await client.post(f"/visits/{line['visitId']}/void", json={"reason": "Mistake"})

    assert response.status_code == 423


async def test_a_refresh_replaces_an_expired_access_token(client, clock):
    tokens = (await client.post("/auth/login", json=CREDENTIALS)).json()
    clock.set_time(NOW + ACCESS_TOKEN_LIFETIME + timedelta(minutes=5))
    assert (await client.get("/auth/me")).status_code == 401

    access_token = (await client.post("/auth/refresh", json=tokens)).json()["accessToken"]

    headers = {"Authorization": f"Bearer {access_token}"}
    assert (await client.get("/auth/me", headers=headers)).status_code == 200


async def test_a_visits_detail_shows_its_amount(client):
    admission = build_admission(BUSINESS_PASS, guestsPaid=1, guestFeeType="billedToPartner")
    await client.post("/visits", json=admission)

    detail = (await client.get(f"/visits/{admission['id']}/detail")).json()

    assert detail["billing"]["amount"] == "65.00"
