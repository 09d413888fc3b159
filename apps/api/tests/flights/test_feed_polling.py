from asyncio import gather

import pytest
from fastapi import FastAPI

from loungeway.flights.feed import MAX_RESPONSE_BYTES, FlightFeedError, HttpFlightFeed
from loungeway.flights.models import FlightStatus
from loungeway.flights.schemas import FlightInput
from loungeway.jobs.registry import list_jobs
from loungeway.jobs.runner import run_job_if_due
from tests.flights.test_flights import FLIGHT
from tests.support.servers import serve_app


class FakeFlightFeed:
    request_count = 0

    async def fetch_flights(self):
        self.request_count += 1
        return [FlightInput(**FLIGHT)]


@pytest.fixture
async def provider_url():
    provider = FastAPI()
    provider.get("/departures")(lambda: {"flights": [FLIGHT]})
    provider.get("/oversized")(lambda: {"flights": [], "padding": " " * MAX_RESPONSE_BYTES})
    async with serve_app(provider) as address:
        yield f"http://{address}"


async def run_jobs(context, feed):
    await gather(*(run_job_if_due(context, job) for job in list_jobs(feed)))


async def test_polled_flights_are_stored(context, fetch_rows):
    await run_jobs(context, FakeFlightFeed())

    assert [flight.flight_no for flight in await fetch_rows(FlightStatus)] == ["A7412"]


async def test_feed_is_polled_at_most_once_in_5_minutes(context, clock):
    feed = FakeFlightFeed()

    for _ in range(6):
        await run_jobs(context, feed)
        clock.advance_time(minutes=1)

    assert feed.request_count == 2


async def test_http_feed_reads_the_documented_format(provider_url):
    flights = await HttpFlightFeed(f"{provider_url}/departures").fetch_flights()

    assert flights == [FlightInput(**FLIGHT)]


async def test_http_feed_error_does_not_disclose_the_url(provider_url):
    with pytest.raises(FlightFeedError, match=r"^FLIGHT_FEED_URL answered with status 404$"):
        await HttpFlightFeed(f"{provider_url}/missing?key=secret").fetch_flights()


async def test_http_feed_rejects_an_oversized_response(provider_url):
    with pytest.raises(FlightFeedError, match="exceeds"):
        await HttpFlightFeed(f"{provider_url}/oversized").fetch_flights()
