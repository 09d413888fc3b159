from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.audit.models import AuditAction, AuditEntity
from loungeway.audit.service import record_audit_entry
from loungeway.auth.actor import Actor
from loungeway.contracts.models import Contract, ContractStatus
from loungeway.core.errors import ConflictError, InvalidFieldError
from loungeway.core.events import Event, publish_event
from loungeway.core.queries import get_or_raise
from loungeway.flights.models import FlightStatus
from loungeway.lounges import schemas
from loungeway.lounges.models import Lounge
from loungeway.partners.models import Partner
from loungeway.users.models import LoungeAssignment, Role, User
from loungeway.visits.models import Visit, VisitState


class LoungeChangedError(ConflictError):
    code = "loungeChanged"


async def list_lounges(session: AsyncSession, actor: Actor) -> list[schemas.Lounge]:
    statement = select(Lounge).order_by(Lounge.name, Lounge.id)
    if actor.role != Role.ADMIN:
        statement = statement.where(Lounge.id.in_(actor.lounges))
    return [schemas.Lounge.model_validate(lounge) for lounge in await session.scalars(statement)]


async def check_lounges_exist(session: AsyncSession, lounge_ids: list[UUID]) -> None:
    known_ids = await session.scalars(select(Lounge.id).where(Lounge.id.in_(lounge_ids)))
    if set(known_ids) != set(lounge_ids):
        raise InvalidFieldError("loungeIds", "unknownLounge", "loungeIds has an unknown lounge")


async def record_lounge_change(
    session: AsyncSession,
    actor: Actor,
    lounge: Lounge,
    before: schemas.Lounge | None,
    now: datetime,
) -> schemas.Lounge:
    after = schemas.Lounge.model_validate(lounge)
    await record_audit_entry(
        session,
        AuditEntity.LOUNGE,
        lounge.id,
        AuditAction.UPDATE if before else AuditAction.CREATE,
        user_id=actor.user_id,
        at=now,
        before=before,
        after=after,
    )
    await publish_event(session, Event(type="lounge", lounge_id=lounge.id))
    return after


async def create_lounge(
    session: AsyncSession, actor: Actor, values: schemas.LoungeInput, now: datetime
) -> schemas.Lounge:
    lounge = Lounge(**dict(values))
    session.add(lounge)
    await session.flush()
    await assign_creator(session, actor, lounge.id, now)
    return await record_lounge_change(session, actor, lounge, None, now)


async def assign_creator(
    session: AsyncSession, actor: Actor, lounge_id: UUID, now: datetime
) -> None:
    session.add(LoungeAssignment(user_id=actor.user_id, lounge_id=lounge_id))
    await record_audit_entry(
        session,
        AuditEntity.USER,
        actor.user_id,
        AuditAction.UPDATE,
        user_id=actor.user_id,
        at=now,
        before={"loungeIds": list(actor.lounges)},
        after={"loungeIds": [*actor.lounges, lounge_id]},
    )
    await publish_event(session, Event(type="access", user_id=actor.user_id))


async def check_airport_change(session: AsyncSession, lounge: Lounge, airport_iata: str) -> None:
    """Visits find their flights and duplicates through their lounge's airport."""
    if airport_iata == lounge.airport_iata:
        return
    if await session.scalar(
        select(exists().where(Visit.lounge_id == lounge.id, Visit.state != VisitState.REFUSED))
    ):
        raise InvalidFieldError(
            "airportIata", "loungeHasVisits", "airportIata is fixed once a lounge has admissions"
        )


async def update_lounge(
    session: AsyncSession,
    actor: Actor,
    lounge_id: UUID,
    values: schemas.LoungeUpdate,
    now: datetime,
) -> schemas.Lounge:
    lounge = await get_or_raise(session, Lounge, lounge_id, for_update=True)
    if values.expected_values not in (None, schemas.LoungeInput.model_validate(lounge)):
        raise LoungeChangedError(f"expectedValues differs from lounge {lounge_id}")
    await check_airport_change(session, lounge, values.airport_iata)
    before = schemas.Lounge.model_validate(lounge)
    for field_name in schemas.LoungeInput.model_fields:
        setattr(lounge, field_name, getattr(values, field_name))
    return await record_lounge_change(session, actor, lounge, before, now)


async def set_location(
    session: AsyncSession,
    actor: Actor,
    lounge_id: UUID,
    location: schemas.LocationInput,
    now: datetime,
) -> schemas.Lounge:
    lounge = await get_or_raise(session, Lounge, lounge_id, for_update=True)
    before = schemas.Lounge.model_validate(lounge)
    lounge.lat = location.lat
    lounge.lng = location.lng
    return await record_lounge_change(session, actor, lounge, before, now)


async def get_setup_status(session: AsyncSession, actor: Actor) -> schemas.SetupStatus:
    result = await session.execute(
        select(
            exists(Lounge.id).label("has_lounge"),
            exists().where(Lounge.lat.is_not(None)).label("has_location"),
            exists(Partner.id).label("has_partner"),
            exists().where(Contract.status == ContractStatus.ACTIVE).label("has_contract"),
            exists().where(User.id != actor.user_id).label("has_staff"),
            exists(FlightStatus.flight_no).label("has_flights"),
        )
    )
    return schemas.SetupStatus.model_validate(result.one())
