"""One WebSocket, from its subscription to its close."""

import asyncio
from datetime import timedelta

from fastapi import WebSocket
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from loungeway.auth.actor import authenticate_token
from loungeway.auth.tokens import ACCESS_AUDIENCE, decode_token
from loungeway.core.context import AppContext
from loungeway.core.errors import ForbiddenError, UnauthenticatedError
from loungeway.live.hub import LiveHub
from loungeway.live.schemas import CloseCode, LiveSubscription, SignalMessage
from loungeway.live.subscriber import Subscriber

SUBSCRIPTION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 20
HEARTBEAT = SignalMessage(type="heartbeat").model_dump_json()
# A client may request `GET /flights` only once in 5 minutes, so it can't catch up that way.
FLIGHT_CATCH_UP_WINDOW = timedelta(minutes=10)


async def serve_connection(websocket: WebSocket, hub: LiveHub) -> CloseCode | None:
    """Return the code to close `websocket` with, or None if the client closed it."""
    try:
        async with asyncio.timeout(SUBSCRIPTION_TIMEOUT_SECONDS):
            message = await websocket.receive()
        if message["type"] == "websocket.disconnect":
            return None
        subscription = LiveSubscription.model_validate_json(message.get("text") or "")
    except (TimeoutError, ValidationError):
        return CloseCode.INVALID_SUBSCRIPTION
    try:
        return await _serve_subscription(websocket, hub, subscription)
    except UnauthenticatedError:
        return CloseCode.UNAUTHENTICATED
    except ForbiddenError:
        return CloseCode.FORBIDDEN
    except SQLAlchemyError:
        return CloseCode.TRY_AGAIN_LATER


async def _serve_subscription(
    websocket: WebSocket, hub: LiveHub, subscription: LiveSubscription
) -> CloseCode | None:
    context, token = hub.context, subscription.token
    async with context.session_factory() as session:
        actor = await authenticate_token(session, context.settings, token, context.clock())
    subscriber = Subscriber(actor, actor.require_desk_access(subscription.lounge_id))
    with hub.register_subscriber(subscriber):
        # Access may have ended between the authentication and the registration.
        await hub.check_access(subscriber)
        await hub.send_flights([subscriber], context.clock() - FLIGHT_CATCH_UP_WINDOW)
        sender = asyncio.create_task(_send_messages(websocket, subscriber, context, token))
        receiver = asyncio.create_task(_wait_for_disconnect(websocket))
        try:
            done, _ = await asyncio.wait((sender, receiver), return_when=asyncio.FIRST_COMPLETED)
        finally:
            sender.cancel()
            receiver.cancel()
    return sender.result() if sender in done else None


async def _send_messages(
    websocket: WebSocket, subscriber: Subscriber, context: AppContext, token: str
) -> CloseCode:
    expires_at = decode_token(context.settings, ACCESS_AUDIENCE, token, context.clock())["exp"]
    while True:
        try:
            async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                item = await subscriber.outbox.get()
        except TimeoutError:
            item = HEARTBEAT
        if isinstance(item, CloseCode):
            return item
        if context.clock().timestamp() >= expires_at:
            return CloseCode.UNAUTHENTICATED
        await websocket.send_text(item)


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
