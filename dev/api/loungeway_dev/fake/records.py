"""Lookup, paging and conversion of in-memory records."""

from collections.abc import Mapping, Sequence
from dataclasses import fields
from typing import Any, TypeVar
from uuid import UUID

from loungeway.core.errors import NotFoundError
from loungeway.core.paging import PageQuery

Item = TypeVar("Item")


def get_record(
    records: Mapping[UUID, Item], record_id: UUID, error_type: type[NotFoundError] = NotFoundError
) -> Item:
    if record_id not in records:
        raise error_type(f"Record {record_id} does not exist")
    return records[record_id]


def split_page(items: Sequence[Item], query: PageQuery) -> tuple[list[Item], str | None]:
    """Return the page and the next cursor, which is an index into `items`."""
    start = int(query.cursor or 0)
    end = start + query.limit
    return list(items[start:end]), str(end) if end < len(items) else None


def convert_record(record: object, dataclass_type: type[Item], **overrides: Any) -> Item:
    """Build one of the server's dataclasses from the like-named fields of `record`."""
    field_source: Any = dataclass_type
    names = [field.name for field in fields(field_source) if field.name not in overrides]
    return dataclass_type(**{name: getattr(record, name) for name in names}, **overrides)
