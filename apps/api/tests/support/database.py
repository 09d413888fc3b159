"""A scratch database per test process, on the server that TEST_DATABASE_URL names."""

import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import make_url, text

from loungeway.tables import metadata

SERVER_URL = os.environ.get("TEST_DATABASE_URL", "postgresql:///postgres")


@contextmanager
def create_scratch_database():
    name = f"loungeway_test_{uuid4().hex[:12]}"
    with psycopg.connect(SERVER_URL, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name}")
        connection.execute(f"ALTER DATABASE {name} SET synchronous_commit = off")
    try:
        yield make_url(SERVER_URL).set(database=name).render_as_string(hide_password=False)
    finally:
        with psycopg.connect(SERVER_URL, autocommit=True) as connection:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


async def delete_all_rows(session):
    """Much faster than TRUNCATE on small tables. The triggers that protect history are paused."""
    tables = [table.name for table in reversed(metadata.sorted_tables)]
    statements = [
        *(f"ALTER TABLE {table} DISABLE TRIGGER USER" for table in tables),
        *(f"DELETE FROM {table}" for table in tables),
        *(f"ALTER TABLE {table} ENABLE TRIGGER USER" for table in tables),
    ]
    await session.execute(text("; ".join(statements)))
    await session.commit()
