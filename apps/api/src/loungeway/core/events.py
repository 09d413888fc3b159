from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

EVENT_CHANNEL = "loungeway_events"
NOTIFY = text("SELECT pg_notify(:channel, :payload)")


class Event(BaseModel):
    """A change that every worker's WebSocket clients may need to know about."""

    type: Literal["visit", "flights", "policy", "lounge", "access"]
    lounge_id: UUID | None = None
    visit_id: UUID | None = None
    airport: str | None = None
    changed_at: datetime | None = None
    user_id: UUID | None = None


async def publish_event(session: AsyncSession, event: Event) -> None:
    """Queue `event`; PostgreSQL delivers it only if the session's transaction commits."""
    payload = event.model_dump_json(exclude_none=True)
    await session.execute(NOTIFY, {"channel": EVENT_CHANNEL, "payload": payload})
