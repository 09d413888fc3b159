from datetime import UTC, datetime
from uuid import uuid4

import pytest

from loungeway.audit.models import AuditEntry
from loungeway.users.invitations import hash_code
from loungeway.users.models import Invitation
from tests.access.operations import OPERATIONS, ROUTES, VALIDITY, resolve_references
from tests.support.billing import APRIL, APRIL_VISIT_TIME, BillingClient
from tests.support.desk import Desk, build_pass
from tests.support.factory import PASSWORD

INVITATION_CODE = "AAAA-BBBB-CCCC"
MARCH_VISIT_TIME = datetime(2027, 3, 15, 9, 0, tzinfo=UTC)


@pytest.fixture
async def clients(
    factory, sign_in, create_client, settings, agent_client, supervisor_client, admin_client
):
    other_lounge = await factory.create_lounge(name="Other Lounge")
    feed_client = create_client()
    feed_client.headers["x-feed-key"] = settings.flight_feed_key.get_secret_value()
    return {
        "anonymous": create_client(),
        "feed": feed_client,
        "agent": agent_client,
        "supervisor": supervisor_client,
        "admin": admin_client,
        "other_supervisor": await sign_in(await factory.create_user("supervisor", [other_lounge])),
        "other_admin": await sign_in(await factory.create_user("admin", [other_lounge])),
    }


@pytest.fixture
async def visit_ids(agent_client, admin_client, agent, lounge, partner, contract, clock):
    """A visit in each state that an operation needs. March is closed and April is open."""
    desk = Desk(agent_client, agent, lounge, clock)
    today = clock.now
    clock.now = MARCH_VISIT_TIME
    billed_visit = await desk.create_visit(build_pass(flightDate="2027-03-15"))
    clock.now = APRIL_VISIT_TIME
    await desk.create_visit(build_pass(flightDate="2027-04-15"))
    await BillingClient(admin_client, partner).close_month("2027-03")
    clock.now = today
    open_visit = await desk.create_visit()
    closed_visit = await desk.create_visit(build_pass(docNumber="CLOSED"))
    await desk.post_change(closed_visit, "checkout")
    flagged_visit = await desk.create_visit(
        build_pass(docNumber="FLAG", cabin="Y"), offline_at=today
    )
    clock.advance_time(minutes=1)
    return {
        "visit_id": open_visit["id"],
        "closed_visit_id": closed_visit["id"],
        "flagged_visit_id": flagged_visit["id"],
        "billed_visit_id": billed_visit["id"],
    }


@pytest.fixture
async def account_values(factory, anonymous_client, agent, supervisor):
    user = await factory.create_user(password_hash=None)
    invitation = {
        "user_id": user.id,
        "code_hash": hash_code(INVITATION_CODE),
        "expires_at": datetime(2028, 1, 1, tzinfo=UTC),
    }
    await factory.insert_row(Invitation, invitation, {})
    credentials = {"email": agent.email, "password": PASSWORD}
    tokens = (await anonymous_client.post("/auth/login", json=credentials)).json()
    return {
        "agent_id": str(agent.id),
        "supervisor_email": supervisor.email,
        "user_id": str(user.id),
        "user_email": user.email,
        "invitation_code": INVITATION_CODE,
        "refresh_token": tokens["refreshToken"],
    }


@pytest.fixture
async def arranged_values(
    visit_ids, account_values, factory, admin_client, lounge, partner, contract, clock, fetch_rows
):
    """One record of each kind in `lounge`, by the names that `operations.py` refers to."""
    batch = VALIDITY | {"id": str(uuid4()), "voucherCount": 1, "useCount": 1}
    await admin_client.post(f"/partners/{partner.id}/voucher-batches", json=batch)
    reader = {"name": "Reader", "bleId": "A1"}
    device = (await admin_client.put(f"/lounges/{lounge.id}/devices", json=reader)).json()
    return {
        **visit_ids,
        **account_values,
        "new_id": str(uuid4()),
        "now": clock().isoformat(),
        "month": APRIL,
        "currency": "GBP",
        "lounge_id": str(lounge.id),
        "partner_id": str(partner.id),
        "inactive_partner_id": str((await factory.create_partner(code="X1", active=False)).id),
        "contract_id": str(contract.id),
        "contract_version": contract.version,
        "voucher_id": str((await factory.create_voucher(partner)).id),
        "batch_id": batch["id"],
        "device_id": device["id"],
        "entry_id": (await fetch_rows(AuditEntry))[0].id,
    }


@pytest.fixture
def call_operation(clients, arranged_values):
    def call(operation_id, caller):
        method, path = ROUTES[operation_id]
        request = resolve_references(vars(OPERATIONS[operation_id]), arranged_values)
        url = path.format_map(arranged_values | request["path"])
        return clients[caller].request(method, url, json=request["body"], params=request["query"])

    return call
