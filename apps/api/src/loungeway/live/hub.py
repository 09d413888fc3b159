"""Turns the events of all workers into messages for this worker's subscribers."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import datetime

from loungeway.auth.actor import load_actor
from loungeway.core.context import AppContext
from loungeway.core.errors import ForbiddenError, UnauthenticatedError
from loungeway.core.events import Event
from loungeway.core.schemas import ApiModel
from loungeway.flights.service import list_changed_flights
from loungeway.live.schemas import CloseCode, FlightsMessage, SignalMessage, VisitMessage
from loungeway.live.subscriber import Subscriber
from loungeway.visits import schemas
from loungeway.visits.models import Visit


class LiveHub:
    def __init__(self, context: AppContext) -> None:
        self.context = context
        self.subscribers: set[Subscriber] = set()
        self.is_listening = False

    @contextmanager
    def register_subscriber(self, subscriber: Subscriber) -> Iterator[None]:
        if self.is_listening:
            _broadcast_message([subscriber], SignalMessage(type="ready"))
        else:
            subscriber.close(CloseCode.TRY_AGAIN_LATER)
        self.subscribers.add(subscriber)
        try:
            yield
        finally:
            self.subscribers.remove(subscriber)

    def stop_listening(self) -> None:
        """Events are lost from now on, so every client must reconnect and catch up."""
        self.is_listening = False
        for subscriber in self.subscribers:
            subscriber.close(CloseCode.TRY_AGAIN_LATER)

    async def dispatch_event(self, event: Event) -> None:
        recipients = [item for item in self.subscribers if _is_recipient(item, event)]
        if not recipients:
            return
        match event.type:
            case "visit":
                async with self.context.session_factory() as session:
                    visit = await session.get_one(Visit, event.visit_id)
                message = VisitMessage(visit=schemas.Visit.model_validate(visit))
                _broadcast_message(recipients, message)
            case "flights":
                await self.send_flights(recipients, event.changed_at or self.context.clock())
            case "policy":
                _broadcast_message(recipients, SignalMessage(type="policyChanged"))
            case "lounge" | "access":
                for subscriber in recipients:
                    await self.check_access(subscriber)
                _broadcast_message(recipients, SignalMessage(type="accessChanged"))

    async def send_flights(self, recipients: Sequence[Subscriber], since: datetime) -> None:
        """Send the flights changed since `since` to `recipients`, who share one airport."""
        lounge = recipients[0].lounge
        async with self.context.session_factory() as session:
            flights = await list_changed_flights(session, lounge, since, self.context.clock())
        if flights:
            _broadcast_message(recipients, FlightsMessage(flights=flights))

    async def check_access(self, subscriber: Subscriber) -> None:
        try:
            async with self.context.session_factory() as session:
                subscriber.actor = await load_actor(session, subscriber.actor.session_id)
            subscriber.lounge = subscriber.actor.require_desk_access(subscriber.lounge.id)
        except UnauthenticatedError:
            subscriber.close(CloseCode.UNAUTHENTICATED)
        except ForbiddenError:
            subscriber.close(CloseCode.FORBIDDEN)


def _is_recipient(subscriber: Subscriber, event: Event) -> bool:
    """An event without a lounge, airport or user concerns all of them."""
    return (
        event.lounge_id in (None, subscriber.lounge.id)
        and event.airport in (None, subscriber.lounge.airport_iata)
        and event.user_id in (None, subscriber.actor.user_id)
    )


def _broadcast_message(recipients: Sequence[Subscriber], message: ApiModel) -> None:
    text = message.model_dump_json()
    for subscriber in recipients:
        subscriber.send_message(text)
