"""Creating and emptying development databases."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg.errors import DeadlockDetected
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url, text
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.tables import metadata
from loungeway_dev.demo.catalog import ADMIN

CONNECT_TIMEOUT_SECONDS = 10


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with _connect(replace_database_name(database_url, "postgres")) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(SQL("CREATE DATABASE {}").format(Identifier(name)))


def has_foreign_data(database_url: str) -> bool:
    """Whether the database has rows, yet was not seeded with the demo data."""
    with _connect(database_url) as connection:
        tables = connection.execute(
            "SELECT schemaname, relname FROM pg_stat_user_tables WHERE relname <> 'alembic_version'"
        ).fetchall()
        if ("public", "users") in tables:
            # Another application's `users` table may have any columns.
            admin = connection.execute(
                "SELECT FROM users WHERE to_jsonb(users) ->> 'id' = %s", [str(ADMIN.id)]
            )
            if admin.rowcount:
                return False
        return any(
            connection.execute(SQL("SELECT FROM {} LIMIT 1").format(Identifier(*table))).rowcount
            for table in tables
        )


@contextmanager
def create_scratch_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new, empty database, and drop it afterwards."""
    name = f"loungeway_test_{uuid4().hex[:12]}"
    with _connect(server_url) as connection:
        connection.execute(f"CREATE DATABASE {name}")
        connection.execute(f"ALTER DATABASE {name} SET synchronous_commit = off")
    try:
        yield replace_database_name(server_url, name)
    finally:
        with _connect(server_url) as connection:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


def resolve_connection(database_url: str) -> dict[str, str | int]:
    """Return the parameters that libpq chooses for the URL, for clients with other defaults."""
    with _connect(database_url) as connection:
        info = connection.info
        return {
            "host": info.host,
            "port": info.port,
            "user": info.user,
            "password": info.password,
            "database": info.dbname,
        }


async def delete_all_rows(session: AsyncSession) -> None:
    """Much faster than TRUNCATE on small tables. The triggers that protect history are paused."""
    tables = [table.name for table in reversed(metadata.sorted_tables)]
    statements = [
        *(f"ALTER TABLE {table} DISABLE TRIGGER USER" for table in tables),
        *(f"DELETE FROM {table}" for table in tables),
        *(f"ALTER TABLE {table} ENABLE TRIGGER USER" for table in tables),
    ]
    while True:
        try:
            await session.execute(text("; ".join(statements)))
            await session.commit()
            return
        except OperationalError as error:
            # A running job or request locks the same tables in another order.
            if not isinstance(error.orig, DeadlockDetected):
                raise
            await session.rollback()


def _connect(database_url: str) -> psycopg.Connection:
    return psycopg.connect(database_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS)
