from enum import IntEnum
from typing import Literal
from uuid import UUID

from pydantic import RootModel

from loungeway.auth.schemas import Token
from loungeway.core.schemas import ApiModel
from loungeway.flights.schemas import Flight
from loungeway.visits.schemas import Visit


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    INVALID_SUBSCRIPTION = 4400
    UNAUTHENTICATED = 4401
    FORBIDDEN = 4403


class LiveSubscription(ApiModel):
    type: Literal["subscribe"]
    token: Token
    lounge_id: UUID


class VisitMessage(ApiModel):
    type: Literal["visit"] = "visit"
    visit: Visit


class FlightsMessage(ApiModel):
    """Only the flights that changed."""

    type: Literal["flights"] = "flights"
    flights: list[Flight]


class SignalMessage(ApiModel):
    """After `ready` no change is missed, so that is when a client fetches what it missed before."""

    type: Literal["ready", "heartbeat", "policyChanged", "accessChanged"]


class LiveMessage(RootModel[VisitMessage | FlightsMessage | SignalMessage]):
    pass
