from uuid import UUID

from fastapi import APIRouter

from loungeway.auth.dependencies import Supervisor
from loungeway.core.context import Context, Now, Session
from loungeway.core.csv_import.schemas import CsvUpload, ImportResult
from loungeway.flights import import_service
from loungeway.flights.import_schemas import FlightImportPreview

router = APIRouter(prefix="/lounges/{lounge_id}/flights/import", tags=["flights"])


@router.post("/preview")
async def preview_flight_import(
    lounge_id: UUID, body: CsvUpload, actor: Supervisor, session: Session, context: Context
) -> FlightImportPreview:
    """Checks the file as the import does. Writes nothing."""
    lounge = actor.require_desk_access(lounge_id)
    return await import_service.preview_import(session, context.process_pool, lounge, body)


@router.post("", status_code=201)
async def import_flights(
    lounge_id: UUID,
    body: CsvUpload,
    actor: Supervisor,
    session: Session,
    context: Context,
    now: Now,
) -> ImportResult:
    """Imports the departures of the lounge's airport: every row, or none with 422."""
    lounge = actor.require_desk_access(lounge_id)
    return await import_service.import_schedule(
        session, context.process_pool, actor, lounge, body, now
    )
