"""Turns stored audit entries into readable ones, with two queries for any number of entries."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.audit import schemas
from loungeway.audit.changes import list_changes, list_referenced_ids, parse_ids
from loungeway.audit.models import AuditEntity, AuditEntry
from loungeway.audit.records import NamedRecord, load_named_records
from loungeway.users.models import User

# Where the name of a subject without a row of its own comes from, in order of preference.
SUBJECT_FIELDS = ("name", "flightNo", "fileName")


async def describe_entries(
    session: AsyncSession, entries: Sequence[AuditEntry]
) -> list[schemas.AuditEntry]:
    ids = {key for entry in entries for key in list_entry_ids(entry)}
    records = await load_named_records(session, ids)
    names = {key: record.name for key, record in records.items()}
    voids = await load_voids(session, entries)
    described_entries = []
    for entry in entries:
        subject = find_subject(entry, records)
        described_entries.append(
            schemas.AuditEntry(
                id=entry.id,
                entity=entry.entity,
                entity_id=entry.entity_id,
                action=entry.action,
                at=entry.at,
                user_name=names[entry.user_id] if entry.user_id else None,
                subject_name=subject.name if subject else None,
                currency=merge_snapshots(entry).get("currency", subject and subject.currency),
                changes=list_changes(entry.before or {}, entry.after or {}, names),
                reason=entry.reason,
                void=voids.get(entry.id),
            )
        )
    return described_entries


def merge_snapshots(entry: AuditEntry) -> dict[str, Any]:
    return (entry.before or {}) | (entry.after or {})


def list_entry_ids(entry: AuditEntry) -> list[UUID]:
    return [
        *parse_ids([entry.entity_id, entry.user_id]),
        *list_referenced_ids(entry.before or {}),
        *list_referenced_ids(entry.after or {}),
    ]


def find_subject(entry: AuditEntry, records: Mapping[UUID, NamedRecord]) -> NamedRecord | None:
    snapshot = merge_snapshots(entry)
    for key in parse_ids([entry.entity_id, snapshot.get("visitId"), snapshot.get("partnerId")]):
        if key in records:
            return records[key]
    for field in SUBJECT_FIELDS:
        if snapshot.get(field):
            return NamedRecord(snapshot[field], currency=None)
    return None


async def load_voids(
    session: AsyncSession, entries: Sequence[AuditEntry]
) -> dict[int, schemas.AuditVoid]:
    """Return the voiding entries, keyed by the id of the entry that each one voids."""
    rows = await session.execute(
        select(AuditEntry.entity_id, AuditEntry.at, AuditEntry.reason, User.name.label("user_name"))
        .outerjoin_from(AuditEntry, User)
        .where(
            AuditEntry.entity == AuditEntity.AUDIT_ENTRY,
            AuditEntry.entity_id.in_([str(entry.id) for entry in entries]),
        )
    )
    return {int(row.entity_id): schemas.AuditVoid.model_validate(row) for row in rows}
