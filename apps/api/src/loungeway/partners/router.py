from uuid import UUID

from fastapi import APIRouter

from loungeway.auth.dependencies import Admin
from loungeway.core.context import Now, Session
from loungeway.partners import overview, service
from loungeway.partners.schemas import Partner, PartnerInput, PartnerOverview, PartnerUpdate

router = APIRouter(prefix="/partners", tags=["partners"])


@router.get("")
async def list_partners(_: Admin, session: Session, now: Now) -> list[PartnerOverview]:
    return await overview.list_overviews(session, now)


@router.post("", status_code=201)
async def create_partner(body: PartnerInput, actor: Admin, session: Session, now: Now) -> Partner:
    return await service.create_partner(session, actor, body, now)


@router.get("/{partner_id}")
async def get_partner(partner_id: UUID, _: Admin, session: Session, now: Now) -> PartnerOverview:
    return await overview.get_overview(session, partner_id, now)


@router.put("/{partner_id}")
async def update_partner(
    partner_id: UUID, body: PartnerUpdate, actor: Admin, session: Session, now: Now
) -> Partner:
    """Fails with 409 `partnerChanged` when someone else saved the partner first."""
    return await service.update_partner(session, actor, partner_id, body, now)


@router.post("/{partner_id}/deactivate")
async def deactivate_partner(partner_id: UUID, actor: Admin, session: Session, now: Now) -> Partner:
    """Desks refuse the partner's documents from now on. Contracts and visits stay as they are."""
    return await service.set_partner_active(session, actor, partner_id, now, active=False)


@router.post("/{partner_id}/reactivate")
async def reactivate_partner(partner_id: UUID, actor: Admin, session: Session, now: Now) -> Partner:
    return await service.set_partner_active(session, actor, partner_id, now, active=True)
