from time import perf_counter
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from loungeway.core.clock import Clock
from loungeway.core.error_handlers import build_error_response
from loungeway.core.errors import InternalError

logger = structlog.get_logger()


class RequestMiddleware:
    """Give each request an id, the server's time in its response, and one log line."""

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self.app = app
        self.clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        request_id = uuid4().hex
        start_time = perf_counter()
        status_code: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers["x-request-id"] = request_id
                headers["x-server-time"] = self.clock().isoformat(timespec="milliseconds")
                headers["cache-control"] = "no-store"
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_headers)
            except Exception as error:
                logger.error("unhandled_exception", exc_info=error)
                if status_code is None:
                    response = build_error_response(InternalError(f"Request {request_id} failed"))
                    await response(scope, receive, send_with_headers)
            # The route template is logged instead of the URL, which may hold customer data.
            logger.info(
                "request",
                method=scope["method"],
                route=getattr(scope.get("route"), "path", None),
                status_code=status_code,
                duration_ms=round((perf_counter() - start_time) * 1000, 1),
            )
