"""What `create_app` hands to routers and jobs, and the dependencies that expose it."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker
from starlette.requests import HTTPConnection

from loungeway.core.clock import Clock
from loungeway.core.mailer import Mailer
from loungeway.core.process_pool import ProcessPool
from loungeway.core.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    clock: Clock
    mailer: Mailer
    session_factory: async_sessionmaker[AsyncSession]
    process_pool: ProcessPool


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def get_current_time(connection: HTTPConnection) -> datetime:
    return (await get_context(connection)).clock()


async def open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Commit when the endpoint returns; roll back when it raises."""
    context = await get_context(connection)
    async with context.session_factory() as session:
        yield session
        await session.commit()


Context = Annotated[AppContext, Depends(get_context)]
Now = Annotated[datetime, Depends(get_current_time)]
# With the default scope, FastAPI sends the response first, and a failed commit would return 200.
Session = Annotated[AsyncSession, Depends(open_session, scope="function")]
