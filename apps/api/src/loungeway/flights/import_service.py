from collections.abc import Sequence
from datetime import datetime
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.audit.models import AuditAction, AuditEntity
from loungeway.audit.service import record_audit_entry
from loungeway.auth.actor import Actor, AssignedLounge
from loungeway.core.csv_import.schemas import (
    SAMPLE_ROW_COUNT,
    CsvUpload,
    ImportResult,
    require_no_issues,
)
from loungeway.core.process_pool import ProcessPool
from loungeway.flights.import_parser import ParsedSchedule, ScheduleRow, parse_schedule
from loungeway.flights.import_schemas import FlightImportPreview, FlightImportRow
from loungeway.flights.models import FlightState, FlightStatus
from loungeway.flights.service import upsert_flights


async def preview_import(
    session: AsyncSession, pool: ProcessPool, lounge: AssignedLounge, upload: CsvUpload
) -> FlightImportPreview:
    parsed = await _parse_upload(pool, lounge, upload)
    sample_rows = parsed.rows[:SAMPLE_ROW_COUNT]
    return FlightImportPreview(
        row_count=parsed.row_count,
        issue_count=parsed.issue_log.issue_count,
        issues=parsed.issue_log.issues,
        ignored_columns=parsed.ignored_columns,
        sample_rows=await _merge_with_stored(session, lounge.airport_iata, sample_rows),
    )


async def import_schedule(
    session: AsyncSession,
    pool: ProcessPool,
    actor: Actor,
    lounge: AssignedLounge,
    upload: CsvUpload,
    now: datetime,
) -> ImportResult:
    parsed = await _parse_upload(pool, lounge, upload)
    require_no_issues(parsed.issue_log)
    flights = await _merge_with_stored(session, lounge.airport_iata, parsed.rows)
    changed_flights = await upsert_flights(session, flights, now)
    await record_audit_entry(
        session,
        AuditEntity.FLIGHT_BATCH,
        uuid4(),
        AuditAction.CREATE,
        user_id=actor.user_id,
        at=now,
        after={
            "fileName": upload.file_name,
            "fromAirport": lounge.airport_iata,
            "flightCount": parsed.row_count,
            "changedCount": len(changed_flights),
        },
    )
    return ImportResult(row_count=parsed.row_count)


async def _parse_upload(
    pool: ProcessPool, lounge: AssignedLounge, upload: CsvUpload
) -> ParsedSchedule:
    return await pool.run_function(
        parse_schedule, upload.content, upload.date_order, lounge.airport_iata, lounge.timezone
    )


async def _merge_with_stored(
    session: AsyncSession, airport: str, rows: Sequence[ScheduleRow]
) -> list[FlightImportRow]:
    stored_flights = await session.scalars(
        select(FlightStatus).where(
            FlightStatus.from_airport == airport, FlightStatus.date.in_({row.date for row in rows})
        )
    )
    stored_by_key = {(flight.flight_no, flight.date): flight for flight in stored_flights}
    return [_merge_row(airport, row, stored_by_key.get((row.flight_no, row.date))) for row in rows]


def _merge_row(airport: str, row: ScheduleRow, stored: FlightStatus | None) -> FlightImportRow:
    """Blank cells keep stored values, so that a plain timetable doesn't undo live updates."""
    status, estimated = row.status, row.estimated
    # A stored status and estimate describe the stored departure time only.
    if stored and stored.sched == row.sched and status is None and estimated is None:
        status, estimated = stored.status, stored.estimated
    if status is None:
        is_late = estimated is not None and estimated > row.sched
        status = FlightState.DELAYED if is_late else FlightState.SCHEDULED
    return FlightImportRow(
        flight_no=row.flight_no,
        date=row.date,
        from_airport=airport,
        to_airport=row.to_airport or (stored.to_airport if stored else None),
        gate=row.gate or (stored.gate if stored else None),
        sched=row.sched,
        estimated=estimated,
        status=status,
    )
