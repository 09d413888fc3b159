"""Reduces the two snapshots of an audit entry to the fields that changed."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from loungeway.audit.schemas import AuditChange, AuditValue

# Bookkeeping that changes with every write or repeats the entry's own time.
HIDDEN_FIELDS = {"id", "version", "revision", "createdAt", "fetchedAt", "signedInAt"}
EMPTY_VALUES: tuple[object, ...] = (None, "", [])


def list_changes(
    before: Mapping[str, Any], after: Mapping[str, Any], names: Mapping[UUID, str]
) -> list[AuditChange]:
    """List the fields that differ. An id is replaced with its entry in `names`."""
    return [
        AuditChange(
            field=field,
            before=describe_value(field, before.get(field), names),
            after=describe_value(field, after.get(field), names),
        )
        for field in {**before, **after}
        if field not in HIDDEN_FIELDS and has_changed(before.get(field), after.get(field))
    ]


def has_changed(before: object, after: object) -> bool:
    return before != after and not (before in EMPTY_VALUES and after in EMPTY_VALUES)


def describe_value(field: str, value: Any, names: Mapping[UUID, str]) -> AuditValue:
    if value in EMPTY_VALUES:
        return None
    if is_reference_field(field):
        known_names = sorted(names[key] for key in parse_ids(value) if key in names)
        return ", ".join(known_names) or None
    if isinstance(value, list):
        return [str(item) for item in value]
    return value if isinstance(value, int | float | str) else str(value)


def list_referenced_ids(snapshot: Mapping[str, Any]) -> list[UUID]:
    return [
        key
        for field, value in snapshot.items()
        if is_reference_field(field)
        for key in parse_ids(value)
    ]


def is_reference_field(field: str) -> bool:
    return field.endswith(("Id", "Ids"))


def parse_ids(value: object) -> list[UUID]:
    """Return the UUIDs in `value`, which is one item or a list; other items are skipped."""
    if isinstance(value, list):
        return [key for item in value for key in parse_ids(item)]
    try:
        return [UUID(str(value))]
    except ValueError:
        return []
