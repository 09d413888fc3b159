from fastapi import FastAPI, Request

from loungeway.core.clock import Clock
from loungeway.core.error_handlers import register_error_handlers
from loungeway.core.errors import ApiError
from loungeway.core.request_middleware import RequestMiddleware
from loungeway_dev.fake.demo_state import build_demo_state
from loungeway_dev.fake.routers import (
    admissions,
    audit,
    auth,
    billing,
    desk_data,
    live,
    lounges,
    partners,
    search,
    traffic,
    users,
    visits,
    vouchers,
)
from loungeway_dev.faults import FaultSwitch
from loungeway_dev.server import add_dev_controls

ROUTER_MODULES = [
    *(auth, users, lounges, partners, vouchers, desk_data, live),
    *(admissions, visits, search, traffic, audit, billing),
]


class RouteNotImplementedError(ApiError):
    status_code = 501
    code = "notImplemented"


async def reject_route(request: Request) -> None:
    raise RouteNotImplementedError(
        f"The in-memory server does not implement {request.method} {request.url.path}."
        " Use `npm run dev` for the full API."
    )


def create_fake_app(clock: Clock) -> FastAPI:
    state = build_demo_state(clock)
    app = FastAPI(docs=None)
    app.state.fake = state
    for module in ROUTER_MODULES:
        app.include_router(module.router)
    register_error_handlers(app)
    app.add_middleware(RequestMiddleware, clock=clock)
    add_dev_controls(app, clock, FaultSwitch(), state.mail_catcher)
    methods = ["GET", "POST", "PUT", "DELETE"]
    app.add_api_route("/{path:path}", reject_route, methods=methods, include_in_schema=False)
    return app
