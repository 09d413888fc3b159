"""Keyset paging: a page costs the same at any depth, and inserts never shift it."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from datetime import date, datetime
from typing import Annotated, Any, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from loungeway.core.errors import InvalidFieldError
from loungeway.core.schemas import ApiModel, Day, Instant, PageSize, limit_text

DEFAULT_PAGE_SIZE = 50
MAX_CURSOR_LENGTH = 400

Item = TypeVar("Item")
Statement = TypeVar("Statement", bound=Select[*tuple[Any, ...]])
BigInt = Annotated[int, Field(ge=0, lt=2**63)]

KEY_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    UUID: TypeAdapter(UUID),
    date: TypeAdapter(Day),
    datetime: TypeAdapter(Instant),
    int: TypeAdapter(BigInt),
    str: TypeAdapter(Annotated[str, limit_text(MAX_CURSOR_LENGTH)]),
}
KEY_LIST_ADAPTER = TypeAdapter(list[str | int])


class PageQuery(ApiModel):
    cursor: Annotated[str, limit_text(MAX_CURSOR_LENGTH)] | None = None
    limit: PageSize = DEFAULT_PAGE_SIZE


class Keyset:
    """A sort order over non-null `columns` that together are unique."""

    def __init__(self, *columns: InstrumentedAttribute[Any], is_descending: bool = False) -> None:
        self.columns = columns
        self.is_descending = is_descending

    def sort_from_cursor(self, statement: Statement, cursor: str | None) -> Statement:
        """Sort `statement` and skip the rows up to and including the one at `cursor`."""
        if cursor is not None:
            key, last_key = tuple_(*self.columns), self._decode_cursor(cursor)
            statement = statement.where(key < last_key if self.is_descending else key > last_key)
        return statement.order_by(
            *(column.desc() if self.is_descending else column for column in self.columns)
        )

    def select_page(self, statement: Statement, query: PageQuery) -> Statement:
        """Select one page, plus one row that tells `split_page` whether another page follows."""
        return self.sort_from_cursor(statement, query.cursor).limit(query.limit + 1)

    def split_page(
        self,
        rows: Sequence[Item],
        query: PageQuery,
        get_keyed_object: Callable[[Item], object] = lambda row: row,
    ) -> tuple[Sequence[Item], str | None]:
        """Return the page and the next cursor. The keyed object has the columns as attributes."""
        if len(rows) <= query.limit:
            return rows, None
        last = get_keyed_object(rows[query.limit - 1])
        key = [getattr(last, column.key) for column in self.columns]
        return rows[: query.limit], urlsafe_b64encode(to_json(key)).decode()

    def _decode_cursor(self, cursor: str) -> tuple[object, ...]:
        try:
            values = KEY_LIST_ADAPTER.validate_json(urlsafe_b64decode(cursor))
            return tuple(
                KEY_ADAPTERS[column.type.python_type].validate_python(value)
                for column, value in zip(self.columns, values, strict=True)
            )
        except ValueError as error:
            message = "cursor must be the nextCursor of a previous page"
            raise InvalidFieldError("cursor", "invalidCursor", message) from error
