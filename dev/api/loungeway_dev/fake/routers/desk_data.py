"""What a tablet downloads and caches."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from loungeway.admission.local_time import get_local_date
from loungeway.admission.normalization import hash_voucher_code
from loungeway.flights.schemas import FlightList, FlightQuery
from loungeway.sync.schemas import PolicyContract, PolicyPartner, PolicyVoucher, SyncPage, SyncQuery
from loungeway.visits.schemas import ReviewCount, VisitList
from loungeway_dev.fake.dependencies import Agent, State, Supervisor

# The real server reads this as "from the start", so a tablet can move between the two servers.
START_CURSOR = f"0-{'0' * 32}"

router = APIRouter()


@router.get("/sync")
async def sync_policy(query: Annotated[SyncQuery, Query()], actor: Agent, state: State) -> SyncPage:
    """The whole policy in one page, whatever `since` is."""
    lounge = actor.require_desk_access(query.lounge_id)
    contracts = state.contracts.values()
    return SyncPage(
        partners=[PolicyPartner(**dict(partner)) for partner in state.partners.values()],
        contracts=[PolicyContract(**dict(c)) for c in contracts if lounge.id in c.lounge_ids],
        removed_contract_ids=[c.id for c in contracts if lounge.id not in c.lounge_ids],
        vouchers=[
            PolicyVoucher(**dict(voucher), code_hash=hash_voucher_code(voucher.code))
            for voucher in state.vouchers.values()
        ],
        cursor=START_CURSOR,
        has_more=False,
        is_reset=query.since != START_CURSOR,
    )


@router.get("/flights")
async def list_flights(
    query: Annotated[FlightQuery, Query()], actor: Agent, state: State
) -> FlightList:
    lounge = actor.require_desk_access(query.lounge_id)
    today = get_local_date(state.clock(), lounge.timezone)
    day = query.date or (today if query.flight_no else None)
    flights = [
        flight
        for flight in state.flights.values()
        if flight.from_airport == lounge.airport_iata
        and query.flight_no in (None, flight.flight_no)
        and day in (None, flight.date)
    ]
    return FlightList(flights=flights)


@router.get("/lounges/{lounge_id}/visits")
async def list_desk_visits(lounge_id: UUID, actor: Agent, state: State) -> VisitList:
    timezone, now = actor.require_desk_access(lounge_id).timezone, state.clock()
    today = get_local_date(now, timezone)
    visits = [
        visit
        for visit in state.visits.values()
        if visit.lounge_id == lounge_id
        and (visit.stay_until > now or get_local_date(visit.check_in_at, timezone) == today)
    ]
    return VisitList(visits=visits)


@router.get("/lounges/{lounge_id}/review/count")
async def count_flagged_visits(lounge_id: UUID, actor: Supervisor, state: State) -> ReviewCount:
    actor.require_desk_access(lounge_id)
    visits = [visit for visit in state.visits.values() if visit.lounge_id == lounge_id]
    return ReviewCount(count=sum(visit.flagged and not visit.voided_at for visit in visits))
