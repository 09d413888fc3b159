"""The search result as CSV."""

import asyncio
from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.audit.models import AuditAction, AuditEntity
from loungeway.audit.service import record_audit_entry
from loungeway.auth.actor import Actor
from loungeway.contracts.models import Contract
from loungeway.core.csv_export import CsvCell, encode_csv
from loungeway.core.errors import InvalidInputError
from loungeway.core.timezones import get_zone
from loungeway.lounges.models import Lounge
from loungeway.partners.models import Partner
from loungeway.search.finder import find_visit_ids, load_visit_rows
from loungeway.search.schemas import SearchFilters
from loungeway.users.models import User
from loungeway.visits.models import Visit

MAX_EXPORT_ROWS = 20_000
# Other requests are served between batches.
BATCH_SIZE = 500

COLUMNS = {
    "Check-in": Visit.check_in_at,
    "Check-out": Visit.check_out_at,
    "Time zone": Lounge.timezone,
    "Lounge": Lounge.name,
    "Customer": Visit.customer_name,
    "Document type": Visit.doc_type,
    "Document number": Visit.doc_number,
    "Flight": Visit.flight_no,
    "Flight date": Visit.flight_date,
    "Cabin": Visit.cabin,
    "Tier": Visit.tier,
    "Partner": Partner.name,
    "Contract": Contract.name,
    "Free guests": Visit.guests_free,
    "Paid guests": Visit.guests_paid,
    "Guest fee type": Visit.guest_fee_type,
    "Verdict": Visit.verdict,
    "Reasons": Visit.reasons,
    "Override reason": Visit.override_reason,
    "Agent": User.name,
    "Source": Visit.source,
    "Awaiting review": Visit.flagged,
    "Voided": Visit.voided_at,
    "Visit id": Visit.id,
}

SELECT_EXPORT_ROWS = (
    select(*COLUMNS.values())
    .join_from(Visit, Lounge)
    .join(User, User.id == Visit.agent_id)
    .outerjoin(Partner, Partner.id == Visit.partner_id)
    .outerjoin(Contract, Contract.id == Visit.contract_id)
)


class ExportTooLargeError(InvalidInputError):
    code = "exportTooLarge"


async def export_visits(
    session: AsyncSession, actor: Actor, filters: SearchFilters, now: datetime
) -> bytes:
    ids = await find_visit_ids(session, actor, filters, cursor=None, limit=MAX_EXPORT_ROWS + 1)
    if len(ids) > MAX_EXPORT_ROWS:
        raise ExportTooLargeError(f"The filters match more than {MAX_EXPORT_ROWS} visits")
    rows: list[Sequence[CsvCell]] = []
    for start in range(0, len(ids), BATCH_SIZE):
        batch = await load_visit_rows(session, SELECT_EXPORT_ROWS, ids[start : start + BATCH_SIZE])
        rows.extend(map(format_row, batch))
    await record_audit_entry(
        session,
        AuditEntity.SEARCH,
        uuid4(),
        AuditAction.EXPORT,
        user_id=actor.user_id,
        at=now,
        after=filters.model_dump() | {"rowCount": len(rows)},
    )
    return await asyncio.to_thread(encode_csv, list(COLUMNS), rows)


def format_row(row: Row[*tuple[Any, ...]]) -> Sequence[CsvCell]:
    timezone = get_zone(row.timezone)
    return [format_value(value, timezone) for value in row]


def format_value(value: object, timezone: ZoneInfo) -> CsvCell:
    if value is None:
        return None
    if isinstance(value, datetime):
        return f"{value.astimezone(timezone):%Y-%m-%d %H:%M}"
    if isinstance(value, bool):
        return "yes" if value else "no"
    if isinstance(value, list):
        return "; ".join(value)
    return str(value)
