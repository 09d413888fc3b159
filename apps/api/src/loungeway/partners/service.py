from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.audit.models import AuditAction, AuditEntity
from loungeway.audit.service import record_audit_entry
from loungeway.auth.actor import Actor
from loungeway.core.change_counter import allocate_sync_version
from loungeway.core.errors import ConflictError, InvalidFieldError
from loungeway.core.events import Event, publish_event
from loungeway.core.locks import LockNamespace, acquire_lock
from loungeway.core.queries import get_or_raise
from loungeway.partners import schemas
from loungeway.partners.models import Partner


class PartnerChangedError(ConflictError):
    code = "partnerChanged"


async def create_partner(
    session: AsyncSession, actor: Actor, values: schemas.PartnerInput, now: datetime
) -> schemas.Partner:
    await _check_codes_unused(session, values, own_id=None)
    return await _save_partner(session, actor, Partner(**dict(values)), None, now)


async def update_partner(
    session: AsyncSession,
    actor: Actor,
    partner_id: UUID,
    values: schemas.PartnerUpdate,
    now: datetime,
) -> schemas.Partner:
    await _check_codes_unused(session, values, own_id=partner_id)
    partner = await get_or_raise(session, Partner, partner_id, for_update=True)
    if values.expected_version not in (None, partner.version):
        raise PartnerChangedError(
            f"expectedVersion is {values.expected_version}, but the partner is at {partner.version}"
        )
    before = schemas.Partner.model_validate(partner)
    for field_name in schemas.PartnerInput.model_fields:
        setattr(partner, field_name, getattr(values, field_name))
    return await _save_partner(session, actor, partner, before, now)


async def set_partner_active(
    session: AsyncSession, actor: Actor, partner_id: UUID, now: datetime, *, active: bool
) -> schemas.Partner:
    partner = await get_or_raise(session, Partner, partner_id, for_update=True)
    before = schemas.Partner.model_validate(partner)
    if partner.active == active:
        return before
    partner.active = active
    return await _save_partner(session, actor, partner, before, now)


async def _check_codes_unused(
    session: AsyncSession, values: schemas.PartnerInput, own_id: UUID | None
) -> None:
    """A scanned carrier code or card prefix must lead to exactly one partner."""
    # No constraint can span `code` and the array columns, so a lock serializes the check.
    await acquire_lock(session, LockNamespace.PARTNER_CODES, "all")
    for other in await session.scalars(select(Partner).where(Partner.id != own_id)):
        other_codes = {other.code, *other.carrier_aliases}
        for field, code, overlap in (
            ("code", "codeTaken", other_codes & {values.code}),
            ("carrierAliases", "aliasTaken", other_codes & set(values.carrier_aliases)),
            ("cardPrefixes", "prefixTaken", set(other.card_prefixes) & set(values.card_prefixes)),
        ):
            if overlap:
                message = f"{field} value {min(overlap)} belongs to partner {other.id}"
                raise InvalidFieldError(field, code, message)


async def _save_partner(
    session: AsyncSession,
    actor: Actor,
    partner: Partner,
    before: schemas.Partner | None,
    now: datetime,
) -> schemas.Partner:
    """Version, audit and publish a new or changed partner."""
    partner.version = await allocate_sync_version(session)
    session.add(partner)
    await session.flush()
    after = schemas.Partner.model_validate(partner)
    await record_audit_entry(
        session,
        AuditEntity.PARTNER,
        partner.id,
        AuditAction.UPDATE if before else AuditAction.CREATE,
        user_id=actor.user_id,
        at=now,
        before=before,
        after=after,
    )
    await publish_event(session, Event(type="policy"))
    return after
