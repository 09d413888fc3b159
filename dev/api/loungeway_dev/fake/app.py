from fastapi import FastAPI, Request

from loungeway.core.clock import Clock
from loungeway.core.error_handlers import register_error_handlers
from loungeway.core.errors import ApiError
from loungeway.core.request_middleware import RequestMiddleware
from loungeway_dev.fake import access, billing, desk_data, desk_writes, reports, resources
from loungeway_dev.fake.demo_store import build_demo_store
from loungeway_dev.faults import FaultSwitch
from loungeway_dev.mail_catcher import MailCatcher
from loungeway_dev.server import add_dev_controls


class RouteNotImplementedError(ApiError):
    status_code = 501
    code = "notImplemented"


async def reject_route(request: Request) -> None:
    raise RouteNotImplementedError(
        f"The in-memory server does not implement {request.method} {request.url.path}."
        " Use `npm run dev` for the full API."
    )


def create_fake_app(clock: Clock) -> FastAPI:
    app = FastAPI(docs=None)
    app.state.store = build_demo_store(clock)
    for module in (access, resources, desk_data, desk_writes, reports, billing):
        app.include_router(module.router)
    register_error_handlers(app)
    app.add_middleware(RequestMiddleware, clock=clock)
    add_dev_controls(app, clock, FaultSwitch(), MailCatcher())
    methods = ["GET", "POST", "PUT", "DELETE"]
    app.add_api_route("/{path:path}", reject_route, methods=methods, include_in_schema=False)
    return app
