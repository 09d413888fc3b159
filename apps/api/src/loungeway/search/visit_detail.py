"""One visit with everything that explains it."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from loungeway.audit.log import list_trail
from loungeway.audit.models import AuditEntity
from loungeway.audit.schemas import AuditEntry
from loungeway.auth.actor import Actor
from loungeway.billing.amounts import ContractPrice, calculate_visit_amount
from loungeway.billing.models import BillingPeriod
from loungeway.contracts.models import Contract
from loungeway.core.queries import get_or_raise
from loungeway.lounges.models import Lounge
from loungeway.partners.models import Partner
from loungeway.search.schemas import VisitBilling, VisitDetail
from loungeway.users.models import Role, User
from loungeway.visits.models import Visit

RATE_FIELDS = {"visitRate", "guestFee", "currency"}

Approver = aliased(User)
VisitPartner = aliased(Partner, name="partner")

SELECT_NAMES = (
    select(
        Lounge.name.label("lounge_name"),
        Lounge.timezone,
        VisitPartner,
        Contract.name.label("contract_name"),
        User.name.label("agent_name"),
        Approver.name.label("approver_name"),
    )
    .join_from(Visit, Lounge)
    .join(User, User.id == Visit.agent_id)
    .outerjoin(Approver, Approver.id == Visit.approver_id)
    .outerjoin(VisitPartner, VisitPartner.id == Visit.partner_id)
    .outerjoin(Contract, Contract.id == Visit.contract_id)
)


async def get_visit_detail(session: AsyncSession, actor: Actor, visit_id: UUID) -> VisitDetail:
    visit = await get_or_raise(session, Visit, visit_id)
    actor.require_desk_access(visit.lounge_id)
    names = await session.execute(SELECT_NAMES.where(Visit.id == visit_id))
    detail = VisitDetail.model_validate(
        {
            **names.mappings().one(),
            "visit": visit,
            "billing": await load_billing(session, visit),
            "audit_trail": await list_trail(session, AuditEntity.VISIT, visit_id),
        }
    )
    if not actor.role.includes_role(Role.SUPERVISOR):
        remove_rates(detail)
    return detail


def remove_rates(detail: VisitDetail) -> None:
    detail.audit_trail = [entry for entry in detail.audit_trail if not is_repricing(entry)]
    if detail.billing:
        detail.billing.amount = None


def is_repricing(entry: AuditEntry) -> bool:
    return any(change.field in RATE_FIELDS for change in entry.changes)


async def load_billing(session: AsyncSession, visit: Visit) -> VisitBilling | None:
    if visit.billing_period_id is None or visit.visit_rate is None or visit.guest_fee is None:
        return None
    period = await get_or_raise(session, BillingPeriod, visit.billing_period_id)
    price = ContractPrice(visit.visit_rate, visit.guest_fee, period.currency)
    return VisitBilling(
        month=period.month,
        state=period.state,
        statement_number=period.statement_number,
        closed_at=period.closed_at,
        amount=calculate_visit_amount(price, visit.guests_paid, visit.guest_fee_type),
        currency=period.currency,
        late=visit.late,
    )
