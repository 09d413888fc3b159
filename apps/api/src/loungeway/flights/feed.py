"""Polls the operator's flight feed at FLIGHT_FEED_URL."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

import httpx
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.flights.schemas import FlightFeedInput, FlightInput
from loungeway.flights.service import upsert_audited_flights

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
    await upsert_audited_flights(session, await feed.fetch_flights(), None, now)
