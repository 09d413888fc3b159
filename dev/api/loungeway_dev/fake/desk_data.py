"""What a tablet downloads and caches, and its live updates."""

import asyncio
from contextlib import suppress
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, WebSocket, WebSocketDisconnect

from loungeway.admission.local_time import get_local_date
from loungeway.admission.normalization import hash_voucher_code
from loungeway.core.errors import ForbiddenError, UnauthenticatedError
from loungeway.flights.schemas import FlightList, FlightQuery
from loungeway.live.connection import HEARTBEAT_INTERVAL_SECONDS
from loungeway.live.schemas import CloseCode, LiveSubscription, SignalMessage, VisitMessage
from loungeway.sync.schemas import PolicyContract, PolicyPartner, PolicyVoucher, SyncPage, SyncQuery
from loungeway.visits.errors import VisitNotFoundError, WriteNotFoundError
from loungeway.visits.schemas import Visit, VisitList
from loungeway_dev.fake.access import Agent, CurrentStore, authenticate_token
from loungeway_dev.fake.records import get_record

# The real server reads this as "from the start", so a tablet can move between the two servers.
START_CURSOR = f"0-{'0' * 32}"

router = APIRouter()


@router.get("/sync")
async def sync_policy(
    query: Annotated[SyncQuery, Query()], actor: Agent, store: CurrentStore
) -> SyncPage:
    """The whole policy in one page, whatever `since` is."""
    lounge = actor.require_desk_access(query.lounge_id)
    contracts = store.contracts.values()
    return SyncPage(
        partners=[PolicyPartner(**dict(partner)) for partner in store.partners.values()],
        contracts=[
            PolicyContract(**dict(item)) for item in contracts if lounge.id in item.lounge_ids
        ],
        removed_contract_ids=[item.id for item in contracts if lounge.id not in item.lounge_ids],
        vouchers=[
            PolicyVoucher(**dict(voucher), code_hash=hash_voucher_code(voucher.code))
            for voucher in store.vouchers.values()
        ],
        cursor=START_CURSOR,
        has_more=False,
        is_reset=query.since != START_CURSOR,
    )


@router.get("/flights")
async def list_flights(
    query: Annotated[FlightQuery, Query()], actor: Agent, store: CurrentStore
) -> FlightList:
    lounge = actor.require_desk_access(query.lounge_id)
    day = query.date or (
        get_local_date(store.clock(), lounge.timezone) if query.flight_no else None
    )
    flights = [
        flight
        for flight in store.flights.values()
        if flight.from_airport == lounge.airport_iata
        and query.flight_no in (None, flight.flight_no)
        and day in (None, flight.date)
    ]
    return FlightList(flights=flights)


@router.get("/lounges/{lounge_id}/visits")
async def list_desk_visits(lounge_id: UUID, actor: Agent, store: CurrentStore) -> VisitList:
    timezone, now = actor.require_desk_access(lounge_id).timezone, store.clock()
    today = get_local_date(now, timezone)
    visits = [
        visit
        for visit in store.list_visits(lounge_id)
        if visit.stay_until > now or get_local_date(visit.check_in_at, timezone) == today
    ]
    return VisitList(visits=visits)


@router.get("/visits/{visit_id}")
async def get_visit(visit_id: UUID, actor: Agent, store: CurrentStore) -> Visit:
    visit = get_record(store.visits, visit_id, VisitNotFoundError)
    actor.require_desk_access(visit.lounge_id)
    return visit


@router.get("/desk-writes/{write_id}")
async def get_written_visit(write_id: UUID, actor: Agent, store: CurrentStore) -> Visit:
    visit_id = get_record(store.visit_ids_by_write_id, write_id, WriteNotFoundError)
    return await get_visit(visit_id, actor, store)


@router.websocket("/live")
async def stream_live_updates(websocket: WebSocket, store: CurrentStore) -> None:
    await websocket.accept()
    outbox: asyncio.Queue[VisitMessage | SignalMessage] = asyncio.Queue()
    outbox.put_nowait(SignalMessage(type="ready"))
    try:
        subscription = LiveSubscription.model_validate_json(await websocket.receive_text())
        authenticate_token(store, subscription.token).require_desk_access(subscription.lounge_id)
        store.subscribers[outbox] = subscription.lounge_id
        while True:
            message: VisitMessage | SignalMessage = SignalMessage(type="heartbeat")
            with suppress(TimeoutError):
                message = await asyncio.wait_for(outbox.get(), HEARTBEAT_INTERVAL_SECONDS)
            await websocket.send_text(message.model_dump_json())
    except UnauthenticatedError:
        await websocket.close(CloseCode.UNAUTHENTICATED)
    except ForbiddenError:
        await websocket.close(CloseCode.FORBIDDEN)
    except WebSocketDisconnect:
        pass
    finally:
        store.subscribers.pop(outbox, None)
