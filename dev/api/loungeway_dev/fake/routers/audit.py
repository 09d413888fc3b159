from collections.abc import Iterable
from typing import Annotated

from fastapi import APIRouter, Query

from loungeway.audit.changes import list_changes
from loungeway.audit.schemas import AuditEntry, AuditPage, AuditQuery
from loungeway_dev.fake.dependencies import Admin, State
from loungeway_dev.fake.lists import split_page
from loungeway_dev.fake.state import AuditRow, FakeState

SUBJECT_FIELDS = ("name", "customerName", "partnerName", "code")

router = APIRouter()


@router.get("/audit-entries")
async def list_audit_entries(
    query: Annotated[AuditQuery, Query()], _: Admin, state: State
) -> AuditPage:
    rows = [
        row
        for row in reversed(state.audit_rows)
        if query.entity in (None, row.entity)
        and query.action in (None, row.action)
        and query.user_id in (None, row.user_id)
        and (query.since is None or query.since <= row.at)
        and (query.until is None or row.at < query.until)
    ]
    page, next_cursor = split_page(rows, query)
    return AuditPage(items=describe_rows(state, page), next_cursor=next_cursor)


def describe_rows(state: FakeState, rows: Iterable[AuditRow]) -> list[AuditEntry]:
    records = state.users | state.lounges | state.partners | state.contracts
    names = {record.id: record.name for record in records.values()}
    return [
        AuditEntry(
            **vars(row) | {"entity_id": str(row.entity_id)},
            user_name=names[row.user_id] if row.user_id else None,
            subject_name=next((row.after[key] for key in SUBJECT_FIELDS if key in row.after), None),
            currency=row.after.get("currency"),
            changes=list_changes(row.before, row.after, names),
            void=None,
        )
        for row in rows
    ]
