import asyncio
import os
import socket
from contextlib import asynccontextmanager

import pytest
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.core.database import create_database_engine
from loungeway.migrations import upgrade_database
from loungeway_dev.database import create_scratch_database, delete_all_rows
from loungeway_dev.server import create_http_server


@pytest.fixture(scope="session")
def database_url():
    server_url = os.environ.get("TEST_DATABASE_URL", "postgresql:///postgres")
    with create_scratch_database(server_url) as url:
        upgrade_database(url)
        yield url


@pytest.fixture
async def session(database_url):
    engine = create_database_engine(database_url, pool_size=1)
    async with AsyncSession(engine, expire_on_commit=False) as session:
        await delete_all_rows(session)
        yield session
    await engine.dispose()


@pytest.fixture
def serve_app():
    """`async with serve_app(app) as address` runs the app on a free loopback port."""

    @asynccontextmanager
    async def serve(app):
        server = create_http_server(app)
        listener = socket.create_server(("127.0.0.1", 0))
        task = asyncio.create_task(server.serve([listener]))
        yield f"127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        await task

    return serve
