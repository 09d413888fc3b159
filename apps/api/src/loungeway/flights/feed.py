"""Polls the operator's flight feed at FLIGHT_FEED_URL."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

import httpx
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.flights.schemas import FlightFeedInput, FlightInput
from loungeway.flights.updates import apply_feed

REQUEST_TIMEOUT_SECONDS = 20
MAX_RESPONSE_BYTES = 5 * 1024 * 1024


class FlightFeed(Protocol):
    async def fetch_flights(self) -> Sequence[FlightInput]: ...


class FlightFeedError(Exception):
    pass


@dataclass(frozen=True)
class HttpFlightFeed:
    url: str

    async def fetch_flights(self) -> Sequence[FlightInput]:
        # The timeout of httpx applies to each read, so a slow response could last indefinitely.
        async with (
            asyncio.timeout(REQUEST_TIMEOUT_SECONDS),
            httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS) as client,
            client.stream("GET", self.url) as response,
        ):
            body = await _read_body(response)
        return FlightFeedInput.model_validate_json(body).flights


async def _read_body(response: httpx.Response) -> bytearray:
    # `raise_for_status` would put the URL, which may hold a key, in the log.
    if not response.is_success:
        raise FlightFeedError(f"FLIGHT_FEED_URL answered with status {response.status_code}")
    body = bytearray()
    async for chunk in response.aiter_bytes():
        body += chunk
        if len(body) > MAX_RESPONSE_BYTES:
            raise FlightFeedError(f"The feed's response exceeds {MAX_RESPONSE_BYTES} bytes")
    return body


async def poll_flight_feed(feed: FlightFeed, session: AsyncSession, now: datetime) -> None:
    await apply_feed(session, await feed.fetch_flights(), now)
