"""The real app with the stand-ins and controls that development adds around it."""

import logging

import structlog
import uvicorn
from fastapi import FastAPI
from pydantic import SecretStr
from starlette.middleware.cors import CORSMiddleware

from loungeway.app import create_app
from loungeway.core.clock import Clock
from loungeway.core.mailer import create_smtp_mailer
from loungeway.core.settings import Settings
from loungeway.flights.feed import FlightFeed
from loungeway_dev.controls import create_controls_router
from loungeway_dev.demo.catalog import OPERATOR_ADDRESS, OPERATOR_NAME
from loungeway_dev.faults import FaultMiddleware, FaultSwitch
from loungeway_dev.mail_catcher import SMTP_HOST, MailCatcher

JWT_SECRET = "development-only-jwt-secret-0123456789"
FLIGHT_FEED_KEY = "development-only-feed-key-0123456789"
ABORTED_RESPONSE_MESSAGE = "ASGI callable returned without completing response."


def create_dev_app(
    database_url: str,
    clock: Clock,
    switch: FaultSwitch,
    catcher: MailCatcher,
    flight_feed: FlightFeed | None,
) -> FastAPI:
    settings = Settings(
        database_url=database_url,
        jwt_secret=SecretStr(JWT_SECRET),
        operator_name=OPERATOR_NAME,
        operator_address=OPERATOR_ADDRESS,
        flight_feed_key=SecretStr(FLIGHT_FEED_KEY),
        smtp_host=SMTP_HOST,
        smtp_port=catcher.port,
        smtp_security="none",
        smtp_username=None,
        smtp_password=None,
    )
    app = create_app(settings, clock, create_smtp_mailer(settings), flight_feed)
    add_dev_controls(app, clock, switch, catcher)
    return app


def add_dev_controls(app: FastAPI, clock: Clock, switch: FaultSwitch, catcher: MailCatcher) -> None:
    """Add the `/dev` routes, the fault middleware, and CORS for the browser preview."""
    app.include_router(create_controls_router(clock, switch, catcher))
    app.add_middleware(FaultMiddleware, switch=switch)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )


def create_http_server(app: FastAPI, host: str = "127.0.0.1", port: int = 0) -> uvicorn.Server:
    config = uvicorn.Config(app, host, port, log_level="warning", timeout_graceful_shutdown=1)
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING))
    # The offline and drop-response faults abort responses on purpose.
    logging.getLogger("uvicorn.error").addFilter(
        lambda record: record.msg != ABORTED_RESPONSE_MESSAGE
    )
    return uvicorn.Server(config)
