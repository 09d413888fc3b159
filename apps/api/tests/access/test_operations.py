"""Walks every operation of openapi.json with every kind of caller."""

import pytest
from sqlalchemy import update

from loungeway.audit.models import AuditEntry
from loungeway.lounges.models import Lounge
from tests.access.operations import (
    CALLERS,
    LOUNGE_STAFF,
    OPERATIONS,
    ROUTES,
    UNAUDITED_OPERATION_IDS,
)

AUDITED_OPERATION_IDS = [
    operation_id
    for operation_id, (method, _) in ROUTES.items()
    if (method != "get" or operation_id.startswith("export"))
    and operation_id not in UNAUDITED_OPERATION_IDS
]
DESK_OPERATION_IDS = [
    operation_id
    for operation_id, operation in OPERATIONS.items()
    if operation.allowed_callers <= LOUNGE_STAFF
]
CALLERS_BY_AUTHORITY = ["anonymous", "agent", "supervisor", "other_admin", "admin", "feed"]
REQUIRED_SNAPSHOTS = {
    "update": ["before", "after"],
    "checkout": ["before", "after"],
    "reopen": ["before", "after"],
    "delete": ["before"],
}


def find_least_allowed_caller(operation_id):
    allowed_callers = OPERATIONS[operation_id].allowed_callers
    return next(caller for caller in CALLERS_BY_AUTHORITY if caller in allowed_callers)


def test_every_operation_has_an_expected_result():
    assert sorted(OPERATIONS) == sorted(ROUTES)


@pytest.mark.parametrize("operation_id", OPERATIONS)
async def test_access_starts_at_the_least_allowed_caller(call_operation, operation_id):
    denied_callers = sorted(CALLERS - OPERATIONS[operation_id].allowed_callers)

    denials = {
        caller: (await call_operation(operation_id, caller)).status_code
        for caller in denied_callers
    }
    response = await call_operation(operation_id, find_least_allowed_caller(operation_id))

    assert {caller: code for caller, code in denials.items() if code not in (401, 403)} == {}
    # The WebSocket's route answers a plain request with 426.
    assert response.is_success or response.status_code == 426, response.text


async def test_no_desk_operation_works_in_a_lounge_without_a_location(
    call_operation, session_factory
):
    async with session_factory.begin() as session:
        await session.execute(update(Lounge).values(lat=None, lng=None))

    codes = {
        operation_id: (await call_operation(operation_id, "admin")).json().get("code")
        for operation_id in DESK_OPERATION_IDS
    }

    assert codes == dict.fromkeys(DESK_OPERATION_IDS, "loungeNotConfigured")


@pytest.mark.parametrize("operation_id", AUDITED_OPERATION_IDS)
async def test_write_is_audited_with_its_snapshots(call_operation, fetch_rows, operation_id):
    last_entry_id = (await fetch_rows(AuditEntry))[-1].id

    await call_operation(operation_id, find_least_allowed_caller(operation_id))

    entries = await fetch_rows(AuditEntry, AuditEntry.id > last_entry_id)
    missing_snapshots = [
        (entry.entity, entry.action, name)
        for entry in entries
        for name in REQUIRED_SNAPSHOTS.get(entry.action, ["after"])
        if not getattr(entry, name)
    ]
    assert entries
    assert missing_snapshots == []
