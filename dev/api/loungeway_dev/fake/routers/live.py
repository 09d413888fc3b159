import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from loungeway.core.errors import ForbiddenError, UnauthenticatedError
from loungeway.live.schemas import CloseCode, LiveSubscription, SignalMessage
from loungeway_dev.fake.dependencies import State, authenticate_token
from loungeway_dev.fake.state import Message

HEARTBEAT_INTERVAL_S = 20

router = APIRouter()


@router.websocket("/live")
async def stream_live_updates(websocket: WebSocket, state: State) -> None:
    await websocket.accept()
    messages: asyncio.Queue[Message] = asyncio.Queue()
    try:
        subscription = LiveSubscription.model_validate_json(await websocket.receive_text())
        authenticate_token(state, subscription.token).require_desk_access(subscription.lounge_id)
        state.lounge_ids_by_subscriber[messages] = subscription.lounge_id
        messages.put_nowait(SignalMessage(type="ready"))
        await forward_messages(messages, websocket)
    except ValidationError:
        await websocket.close(CloseCode.INVALID_SUBSCRIPTION)
    except UnauthenticatedError:
        await websocket.close(CloseCode.UNAUTHENTICATED)
    except ForbiddenError:
        await websocket.close(CloseCode.FORBIDDEN)
    except WebSocketDisconnect:
        pass
    finally:
        state.lounge_ids_by_subscriber.pop(messages, None)


async def forward_messages(messages: asyncio.Queue[Message], websocket: WebSocket) -> None:
    """Runs until a send raises `WebSocketDisconnect`."""
    while True:
        message: Message = SignalMessage(type="heartbeat")
        with suppress(TimeoutError):
            message = await asyncio.wait_for(messages.get(), HEARTBEAT_INTERVAL_S)
        await websocket.send_text(message.model_dump_json())
