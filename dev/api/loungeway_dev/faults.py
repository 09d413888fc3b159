"""ASGI middleware that simulates a slow, unreachable or failing server."""

import asyncio

from pydantic import Field
from starlette.responses import JSONResponse
from starlette.status import HTTP_503_SERVICE_UNAVAILABLE, WS_1013_TRY_AGAIN_LATER
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from loungeway.core.schemas import ApiModel

DEV_PATH_PREFIX = "/dev/"


class Faults(ApiModel):
    delay_ms: int = Field(default=0, ge=0, le=600_000)
    offline: bool = False
    refusal_status: int | None = Field(default=None, ge=400, le=599)
    drop_response: bool = False
    # Limit the faults to matching requests. A WebSocket handshake counts as a GET.
    path_prefix: str = "/"
    method: str | None = None

    def applies_to(self, scope: Scope) -> bool:
        path: str = scope["path"]
        return (
            path.startswith(self.path_prefix)
            and not path.startswith(DEV_PATH_PREFIX)
            and self.method in (None, scope.get("method", "GET"))
        )

    def blocks_socket(self, scope: Scope) -> bool:
        return self.applies_to(scope) and (self.offline or self.refusal_status is not None)


class FaultSwitch:
    """Holds the current faults and wakes open WebSockets when they change."""

    def __init__(self) -> None:
        self.faults = Faults()
        self._changed = asyncio.Condition()

    async def set_faults(self, faults: Faults) -> None:
        async with self._changed:
            self.faults = faults
            self._changed.notify_all()

    async def wait_until_socket_blocked(self, scope: Scope) -> None:
        async with self._changed:
            await self._changed.wait_for(lambda: self.faults.blocks_socket(scope))


class FaultMiddleware:
    def __init__(self, app: ASGIApp, switch: FaultSwitch) -> None:
        self._app = app
        self._switch = switch

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "websocket":
            await self._handle_socket(scope, receive, send)
        elif scope["type"] == "http" and self._switch.faults.applies_to(scope):
            await self._handle_request(scope, receive, send)
        else:
            await self._app(scope, receive, send)

    async def _handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        faults = self._switch.faults
        await asyncio.sleep(faults.delay_ms / 1000)
        if faults.offline:
            await _abort_connection(send)
        elif faults.refusal_status is not None:
            await _build_refusal(faults.refusal_status)(scope, receive, send)
        elif faults.drop_response:
            await self._app(scope, receive, _discard_message)
            await _abort_connection(send)
        else:
            await self._app(scope, receive, send)

    async def _handle_socket(self, scope: Scope, receive: Receive, send: Send) -> None:
        close_message = {"type": "websocket.close", "code": WS_1013_TRY_AGAIN_LATER}
        if self._switch.faults.blocks_socket(scope):
            await send(close_message)
            return

        is_closed = False

        async def send_with_delay(message: Message) -> None:
            if self._switch.faults.applies_to(scope):
                await asyncio.sleep(self._switch.faults.delay_ms / 1000)
            if not is_closed:
                await send(message)

        async def close_when_blocked() -> None:
            nonlocal is_closed
            await self._switch.wait_until_socket_blocked(scope)
            is_closed = True
            await send(close_message)

        close_task = asyncio.create_task(close_when_blocked())
        try:
            await self._app(scope, receive, send_with_delay)
        finally:
            close_task.cancel()


def _build_refusal(status_code: int) -> JSONResponse:
    message = f"The fault middleware refused the request with status {status_code}."
    return JSONResponse(
        {"code": "simulatedRefusal", "message": message, "fieldErrors": []}, status_code
    )


async def _discard_message(_message: Message) -> None:
    return None


async def _abort_connection(send: Send) -> None:
    # ASGI has no message that closes an HTTP connection. The server closes one whose announced
    # body never arrives, and the client reports that as a network error.
    await send(
        {
            "type": "http.response.start",
            "status": HTTP_503_SERVICE_UNAVAILABLE,
            "headers": [(b"content-length", b"1")],
        }
    )
