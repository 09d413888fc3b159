from typing import Any

from psycopg import AsyncConnection
from sqlalchemy import ColumnDefault
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.core.models import Base


async def copy_rows(session: AsyncSession, model: type[Base], rows: list[dict[str, Any]]) -> None:
    """Insert `rows` with COPY. A missing value takes the model's constant default, or NULL."""
    if not rows:
        return
    defaults = {
        column.name: column.default.arg
        for column in model.__table__.columns
        if isinstance(column.default, ColumnDefault) and column.default.is_scalar
    }
    column_names = sorted(set(defaults).union(*rows))
    statement = f"COPY {model.__tablename__} ({', '.join(column_names)}) FROM STDIN"

    connection = (await (await session.connection()).get_raw_connection()).driver_connection
    assert isinstance(connection, AsyncConnection)
    async with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            await copy.write_row([row.get(name, defaults.get(name)) for name in column_names])
