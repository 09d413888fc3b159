from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from loungeway.core.errors import ErrorBody
from loungeway.live.connection import serve_connection
from loungeway.live.schemas import LiveMessage, LiveSubscription

router = APIRouter(tags=["live"])


@router.websocket("/live")
async def stream_live_updates(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        if close_code := await serve_connection(websocket, websocket.app.state.live_hub):
            await websocket.close(close_code)


# OpenAPI allows no body for status 101, so the messages are declared as the default response.
@router.get(
    "/live", status_code=426, responses={"default": {"model": LiveSubscription | LiveMessage}}
)
async def describe_live_updates() -> ErrorBody:
    """The WebSocket's handshake. The client sends one subscription; the server sends messages.

    Close codes: 4400 invalid subscription, 4401 invalid or expired token, 4403 no access to the
    lounge, 1013 reconnect and catch up.
    """
    return ErrorBody(code="upgradeRequired", message="/live is a WebSocket", field_errors=[])
