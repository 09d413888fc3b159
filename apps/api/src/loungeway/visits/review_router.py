"""The routes with which supervisors and admins settle visits after the fact."""

from uuid import UUID

from fastapi import APIRouter

from loungeway.auth.dependencies import Admin, Supervisor
from loungeway.core.context import Now, Session
from loungeway.visits import acceptance, contract_options, corrections, queries, review
from loungeway.visits.schemas import (
    BulkAcceptance,
    ContractOptionList,
    ReviewCount,
    ReviewList,
    Visit,
    VisitAcceptance,
    VisitCorrection,
    VisitList,
    VisitVoid,
)

router = APIRouter(tags=["review"])


@router.get("/lounges/{lounge_id}/review")
async def list_flagged_visits(lounge_id: UUID, actor: Supervisor, session: Session) -> ReviewList:
    """The 100 oldest flagged visits."""
    actor.require_desk_access(lounge_id)
    return await review.list_flagged_visits(session, lounge_id)


@router.get("/lounges/{lounge_id}/review/count")
async def count_flagged_visits(lounge_id: UUID, actor: Supervisor, session: Session) -> ReviewCount:
    actor.require_desk_access(lounge_id)
    return ReviewCount(count=await review.count_flagged_visits(session, lounge_id))


@router.post("/lounges/{lounge_id}/review/accept")
async def accept_visits(
    lounge_id: UUID, body: BulkAcceptance, actor: Supervisor, session: Session, now: Now
) -> VisitList:
    """Accept all of the visits or none. A duplicate is never accepted this way."""
    lounge = actor.require_desk_access(lounge_id)
    visits = await acceptance.accept_visits(session, actor, lounge, body, now)
    return VisitList(visits=[Visit.model_validate(visit) for visit in visits])


@router.post("/visits/{visit_id}/accept")
async def accept_visit(
    visit_id: UUID, body: VisitAcceptance, actor: Supervisor, session: Session, now: Now
) -> Visit:
    return Visit.model_validate(await acceptance.accept_visit(session, actor, visit_id, body, now))


@router.get("/visits/{visit_id}/contract-options")
async def list_contract_options(
    visit_id: UUID, actor: Supervisor, session: Session
) -> ContractOptionList:
    """The contracts that accepting or correcting the visit can bill."""
    visit = await queries.get_visit(session, actor, visit_id)
    lounge = actor.require_desk_access(visit.lounge_id)
    contracts = await contract_options.list_contract_options(session, lounge, visit)
    return ContractOptionList(contracts=contracts)


@router.post("/visits/{visit_id}/correct")
async def correct_visit(
    visit_id: UUID, body: VisitCorrection, actor: Supervisor, session: Session, now: Now
) -> Visit:
    """Answered with 423 once the visit's billing period is closed."""
    visit = await corrections.correct_visit(session, actor, visit_id, body, now)
    return Visit.model_validate(visit)


@router.post("/visits/{visit_id}/void")
async def void_visit(
    visit_id: UUID, body: VisitVoid, actor: Admin, session: Session, now: Now
) -> Visit:
    """Answered with 423 once the visit's billing period is closed."""
    visit = await corrections.void_visit(session, actor, visit_id, body.reason, now)
    return Visit.model_validate(visit)
