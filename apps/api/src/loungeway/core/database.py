from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine


def build_engine_url(database_url: str) -> URL:
    """Select the psycopg driver for a plain `postgresql://` URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, pool_size: int) -> AsyncEngine:
    return create_async_engine(
        build_engine_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        # Bound parameters hold customer data, which must not reach exception messages.
        hide_parameters=True,
        connect_args={"options": "-c timezone=UTC -c jit=off"},
    )
