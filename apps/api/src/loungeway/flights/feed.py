"""The operator's flight feed, pushed to `PUT /flights` or polled from FLIGHT_FEED_URL."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import uuid4

import httpx
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.audit.models import AuditAction, AuditEntity
from loungeway.audit.service import record_audit_entry
from loungeway.flights.schemas import FlightFeedInput, FlightInput
from loungeway.flights.service import upsert_flights

REQUEST_TIMEOUT_SECONDS = 20


class FlightFeed(Protocol):
    async def fetch_flights(self) -> Sequence[FlightInput]: ...


class FlightFeedError(Exception):
    pass


@dataclass(frozen=True)
class HttpFlightFeed:
    url: str

    async def fetch_flights(self) -> Sequence[FlightInput]:
        async with httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS) as client:
            response = await client.get(self.url)
        # `raise_for_status` would put the URL, which may hold a key, in the log.
        if not response.is_success:
            raise FlightFeedError(f"FLIGHT_FEED_URL answered with status {response.status_code}")
        return FlightFeedInput.model_validate_json(response.content).flights


async def poll_flight_feed(feed: FlightFeed, session: AsyncSession, now: datetime) -> None:
    await store_fed_flights(session, await feed.fetch_flights(), now)


async def store_fed_flights(
    session: AsyncSession, flights: Sequence[FlightInput], now: datetime
) -> int:
    """Return the number of flights that changed. One audit entry covers them all."""
    changed_count = len(await upsert_flights(session, flights, now))
    if changed_count:
        await record_audit_entry(
            session,
            AuditEntity.FLIGHT_BATCH,
            uuid4(),
            AuditAction.UPDATE,
            user_id=None,
            at=now,
            after={"changedCount": changed_count},
        )
    return changed_count
