from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

EVENT_CHANNEL = "loungeway_events"
# PostgreSQL delivers the notification only if its transaction commits.
NOTIFY_CALL = func.pg_notify(EVENT_CHANNEL, bindparam("event", type_=Text))
NOTIFY = select(NOTIFY_CALL)


class Event(BaseModel):
    """A change that every worker's WebSocket clients may need to know about."""

    type: Literal["visit", "flights", "policy", "lounge", "access"]
    lounge_id: UUID | None = None
    visit_id: UUID | None = None
    airport: str | None = None
    changed_at: datetime | None = None
    user_id: UUID | None = None


def build_event_parameters(event: Event) -> dict[str, str]:
    """The parameters of a statement that contains `NOTIFY_CALL`."""
    return {"event": event.model_dump_json(exclude_none=True)}


async def publish_event(session: AsyncSession, event: Event) -> None:
    await session.execute(NOTIFY, build_event_parameters(event))
