from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from sqlalchemy.ext.asyncio import async_sessionmaker

from loungeway.core.body_limit import BodyLimitMiddleware
from loungeway.core.clock import Clock, get_system_time
from loungeway.core.context import AppContext
from loungeway.core.database import create_database_engine
from loungeway.core.error_handlers import register_error_handlers
from loungeway.core.errors import ErrorBody
from loungeway.core.logs import configure_logging
from loungeway.core.mailer import Mailer, create_smtp_mailer
from loungeway.core.process_pool import ProcessPool
from loungeway.core.request_middleware import RequestMiddleware
from loungeway.core.settings import Settings
from loungeway.routers import ROUTERS


def create_routed_app() -> FastAPI:
    """The routes alone, which is all that the OpenAPI document needs."""
    app = FastAPI(
        title="Loungeway",
        version=version("loungeway"),
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
        docs=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, clock: Clock, mailer: Mailer) -> FastAPI:
    engine = create_database_engine(settings.database_url, settings.database_pool_size)
    context = AppContext(
        settings=settings,
        clock=clock,
        mailer=mailer,
        session_factory=async_sessionmaker(engine, expire_on_commit=False),
        process_pool=ProcessPool(),
    )

    @asynccontextmanager
    async def run_lifespan(_: FastAPI) -> AsyncIterator[None]:
        yield
        context.process_pool.shut_down()
        await engine.dispose()

    app = create_routed_app()
    app.router.lifespan_context = run_lifespan
    app.state.context = context
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestMiddleware, clock=clock)
    return app


def create_production_app() -> FastAPI:
    """The Uvicorn factory: settings from the environment, and the real clock and SMTP."""
    configure_logging()
    settings = Settings()
    return create_app(settings, get_system_time, create_smtp_mailer(settings))
