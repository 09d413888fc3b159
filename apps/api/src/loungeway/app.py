import gc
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
from loungeway.flights.feed import FlightFeed, HttpFlightFeed
from loungeway.jobs.registry import list_jobs
from loungeway.jobs.runner import create_scheduler
from loungeway.live.hub import LiveHub
from loungeway.live.listener import run_listener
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


def create_app(
    settings: Settings, clock: Clock, mailer: Mailer, flight_feed: FlightFeed | None = None
) -> FastAPI:
    engine = create_database_engine(settings.database_url, settings.database_pool_size)
    context = AppContext(
        settings=settings,
        clock=clock,
        mailer=mailer,
        session_factory=async_sessionmaker(engine, expire_on_commit=False),
        process_pool=ProcessPool(),
    )
    live_hub = LiveHub(context)

    @asynccontextmanager
    async def run_lifespan(_: FastAPI) -> AsyncIterator[None]:
        scheduler = create_scheduler(context, list_jobs(flight_feed))
        scheduler.start()
        # A full collection would otherwise stall every request while it scans the loaded modules.
        gc.freeze()
        async with run_listener(live_hub):
            yield
        scheduler.shutdown()
        context.process_pool.shut_down()
        await engine.dispose()

    app = create_routed_app()
    app.router.lifespan_context = run_lifespan
    app.state.context = context
    app.state.live_hub = live_hub
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestMiddleware, clock=clock)
    return app


def create_production_app() -> FastAPI:
    """The Uvicorn factory: settings from the environment, and the real clock, SMTP and feed."""
    configure_logging()
    settings = Settings()
    flight_feed = HttpFlightFeed(settings.flight_feed_url) if settings.flight_feed_url else None
    return create_app(settings, get_system_time, create_smtp_mailer(settings), flight_feed)
