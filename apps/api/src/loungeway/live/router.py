from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from loungeway.live.connection import serve_connection
from loungeway.live.schemas import LiveMessage, LiveSubscription

router = APIRouter()
# OpenAPI can't describe a WebSocket, so its messages are declared as a webhook.
webhooks = APIRouter(tags=["live"])


@router.websocket("/live")
async def stream_live_updates(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        if close_code := await serve_connection(websocket, websocket.app.state.live_hub):
            await websocket.close(close_code)


@webhooks.post("live", response_model=LiveMessage)
async def describe_live_updates(body: LiveSubscription) -> None:
    """The WebSocket at `/live`. The client sends one subscription; the server sends messages.

    Close codes: 4400 invalid subscription, 4401 invalid or expired token, 4403 no access to the
    lounge, 1013 reconnect and catch up.
    """
