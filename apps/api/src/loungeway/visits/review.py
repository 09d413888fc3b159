"""Listing and accepting flagged visits."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.audit.models import AuditAction
from loungeway.auth.actor import Actor, AssignedLounge
from loungeway.billing.assignment import lock_visit_billing, reassign_billing
from loungeway.partners.models import Partner
from loungeway.users.models import User
from loungeway.visits import schemas
from loungeway.visits.changes import audit_change, load_visit_for_change, lock_airport
from loungeway.visits.contract_options import get_contract_option, set_contract
from loungeway.visits.errors import (
    ContractMissingError,
    DuplicateInBulkError,
    GuestFeeTypeMismatchError,
    VisitNotFlaggedError,
    VisitNotFoundError,
)
from loungeway.visits.models import Verdict, Visit
from loungeway.visits.queries import load_earlier_visits
from loungeway.visits.schemas import BulkAcceptance, ReviewItem, ReviewList, VisitAcceptance


async def count_flagged_visits(session: AsyncSession, lounge_id: UUID) -> int:
    statement = select(func.count()).where(Visit.lounge_id == lounge_id, Visit.flagged)
    return (await session.execute(statement)).scalar_one()


async def list_flagged_visits(session: AsyncSession, lounge_id: UUID) -> ReviewList:
    # Without the materialized CTE, the planner may walk the lounge's whole history in time order.
    flagged_ids = (
        select(Visit.id)
        .where(Visit.lounge_id == lounge_id, Visit.flagged)
        .cte()
        .prefix_with("MATERIALIZED")
    )
    result = await session.execute(
        select(Visit, User.name, Partner.name)
        .join(flagged_ids, flagged_ids.c.id == Visit.id)
        .join(User, User.id == Visit.agent_id)
        .outerjoin(Partner, Partner.id == Visit.partner_id)
        .order_by(Visit.check_in_at, Visit.id)
        .limit(schemas.MAX_REVIEW_ITEMS)
    )
    rows = result.all()
    earlier_visits = await load_earlier_visits(
        session, [visit.duplicate_of_id for visit, _, _ in rows if visit.duplicate_of_id]
    )
    items = [
        ReviewItem(
            visit=schemas.Visit.model_validate(visit),
            agent_name=agent_name,
            partner_name=partner_name,
            duplicate_of=visit.duplicate_of_id and earlier_visits.get(visit.duplicate_of_id),
        )
        for visit, agent_name, partner_name in rows
    ]
    return ReviewList(items=items, total_count=await count_flagged_visits(session, lounge_id))


async def accept_visit(
    session: AsyncSession, actor: Actor, visit_id: UUID, acceptance: VisitAcceptance, now: datetime
) -> Visit:
    visit, lounge = await load_visit_for_change(session, actor, visit_id)
    await _apply_acceptance(session, actor, lounge, visit, acceptance, now)
    return visit


async def accept_visits(
    session: AsyncSession, actor: Actor, lounge: AssignedLounge, bulk: BulkAcceptance, now: datetime
) -> list[Visit]:
    await lock_airport(session, lounge)
    statement = select(Visit).where(Visit.lounge_id == lounge.id, Visit.id.in_(bulk.visit_ids))
    visits = list(await session.scalars(statement.order_by(Visit.check_in_at, Visit.id)))
    if len(visits) < len(set(bulk.visit_ids)):
        raise VisitNotFoundError(f"visitIds has an id that is not a visit of lounge {lounge.id}")
    for visit in visits:
        if "duplicate" in visit.flag_reasons:
            raise DuplicateInBulkError(f"Visit {visit.id} is a duplicate; accept it on its own")
        if "guestFeeTypeMismatch" in visit.flag_reasons and not bulk.is_complimentary:
            raise GuestFeeTypeMismatchError(f"Correct visit {visit.id}, then accept it on its own")
        if visit.contract_id is None and not bulk.is_complimentary:
            raise ContractMissingError(f"Visit {visit.id} has no contract to bill")
        contract_id = None if bulk.is_complimentary else visit.contract_id
        acceptance = VisitAcceptance(reason=bulk.reason, contract_id=contract_id)
        await _apply_acceptance(session, actor, lounge, visit, acceptance, now)
    return visits


async def _apply_acceptance(
    session: AsyncSession,
    actor: Actor,
    lounge: AssignedLounge,
    visit: Visit,
    acceptance: VisitAcceptance,
    now: datetime,
) -> None:
    if not visit.flagged:
        raise VisitNotFlaggedError(f"Visit {visit.id} is not flagged")
    contract = await get_contract_option(session, lounge, visit, acceptance.contract_id)
    await lock_visit_billing(
        session, visit, new_partner_id=contract.partner_id if contract else None
    )
    async with audit_change(
        session,
        visit,
        AuditAction.OVERRIDE,
        user_id=actor.user_id,
        now=now,
        reason=acceptance.reason,
    ):
        visit.flagged = False
        visit.flag_reasons = []
        visit.verdict = Verdict.OVERRIDDEN
        visit.override_reason = acceptance.reason
        visit.approver_id = actor.user_id
        set_contract(visit, contract)
        await reassign_billing(session, visit, timezone=lounge.timezone)
