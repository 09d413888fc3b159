"""Audited changes by the feed and by supervisors, and which of the two takes precedence."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.audit.models import AuditAction, AuditEntity
from loungeway.audit.service import record_audit_entry
from loungeway.auth.actor import Actor, AssignedLounge
from loungeway.flights.models import FlightStatus
from loungeway.flights.schemas import Flight, FlightEdit, FlightInput
from loungeway.flights.service import get_flight_key, upsert_flights


async def set_flight(
    session: AsyncSession, actor: Actor, lounge: AssignedLounge, edit: FlightEdit, now: datetime
) -> Flight:
    flight = FlightInput(**edit.model_dump(by_alias=False), from_airport=lounge.airport_iata)
    stored = await session.get(FlightStatus, get_flight_key(flight), with_for_update=True)
    if stored and stored.replaced_values is None:
        stored.replaced_values = _dump_values(stored)
    await _upsert_audited_flights(session, [flight], actor.user_id, now)
    return Flight.model_validate(
        await session.get_one(FlightStatus, get_flight_key(flight), populate_existing=True)
    )


async def apply_feed(session: AsyncSession, flights: Sequence[FlightInput], now: datetime) -> int:
    """Return the number of changed flights. Values that a supervisor has replaced are skipped."""
    edited_rows = await session.scalars(
        select(FlightStatus).where(_match_days(flights), FlightStatus.replaced_values.is_not(None))
    )
    edits = {get_flight_key(row): row for row in edited_rows}
    updates = [
        flight for flight in flights if not _is_replaced(flight, edits.get(get_flight_key(flight)))
    ]
    changed_count = await _upsert_audited_flights(session, updates, None, now)
    for key in edits.keys() & map(get_flight_key, updates):
        edits[key].replaced_values = None
    return changed_count


def _is_replaced(flight: FlightInput, edited_row: FlightStatus | None) -> bool:
    return edited_row is not None and edited_row.replaced_values == _dump_values(flight)


def _dump_values(flight: FlightInput | FlightStatus) -> dict[str, Any]:
    return FlightInput.model_validate(flight).model_dump(mode="json")


def _match_days(flights: Sequence[FlightInput]) -> ColumnElement[bool]:
    airports = {flight.from_airport for flight in flights}
    days = {flight.date for flight in flights}
    return FlightStatus.from_airport.in_(airports) & FlightStatus.date.in_(days)


async def _upsert_audited_flights(
    session: AsyncSession, flights: Sequence[FlightInput], user_id: UUID | None, now: datetime
) -> int:
    """Store `flights` with an audit entry for each one that changed, and return their number."""
    stored_rows = await session.execute(select(FlightStatus.__table__).where(_match_days(flights)))
    previous_rows = {get_flight_key(row): row for row in stored_rows}
    changed_flights = await upsert_flights(session, flights, now)
    for flight in changed_flights:
        previous_row = previous_rows.get(get_flight_key(flight))
        await record_audit_entry(
            session,
            AuditEntity.FLIGHT,
            "/".join(map(str, get_flight_key(flight))),
            AuditAction.UPDATE if previous_row else AuditAction.CREATE,
            user_id=user_id,
            at=now,
            before=FlightInput.model_validate(previous_row) if previous_row else None,
            after=flight,
        )
    return len(changed_flights)
