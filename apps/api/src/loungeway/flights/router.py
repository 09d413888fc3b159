from secrets import compare_digest
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query
from fastapi.security import APIKeyHeader

from loungeway.auth.dependencies import Agent, Supervisor
from loungeway.core.context import Context, Now, Session
from loungeway.core.errors import UnauthenticatedError
from loungeway.flights import service, updates
from loungeway.flights.schemas import (
    Flight,
    FlightEdit,
    FlightFeedInput,
    FlightFeedResult,
    FlightList,
    FlightQuery,
)

router = APIRouter(tags=["flights"])

FeedKey = Annotated[
    str | None, Depends(APIKeyHeader(name="X-Feed-Key", scheme_name="FeedKey", auto_error=False))
]


async def authenticate_feed(key: FeedKey, context: Context) -> None:
    expected_key = context.settings.flight_feed_key
    if not (
        key
        and expected_key
        and compare_digest(key.encode(), expected_key.get_secret_value().encode())
    ):
        raise UnauthenticatedError("The X-Feed-Key header does not match FLIGHT_FEED_KEY")


@router.get("/flights")
async def list_flights(
    query: Annotated[FlightQuery, Query()], actor: Agent, session: Session, now: Now
) -> FlightList:
    """Departures from the lounge's airport. A flight that is not listed has an unknown status.

    `date` defaults to today with `flightNo`, and to yesterday through tomorrow without it.
    """
    lounge = actor.require_desk_access(query.lounge_id)
    return FlightList(flights=await service.list_flights(session, lounge, query, now))


@router.put("/flights", dependencies=[Depends(authenticate_feed)])
async def feed_flights(body: FlightFeedInput, session: Session, now: Now) -> FlightFeedResult:
    return FlightFeedResult(changed_count=await updates.apply_feed(session, body.flights, now))


@router.put("/lounges/{lounge_id}/flights")
async def set_flight(
    lounge_id: UUID, body: FlightEdit, actor: Supervisor, session: Session, now: Now
) -> Flight:
    lounge = actor.require_desk_access(lounge_id)
    return await updates.set_flight(session, actor, lounge, body, now)
