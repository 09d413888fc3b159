"""`POST /visits`, decided by the real server's rules."""

from datetime import datetime
from uuid import UUID

from fastapi import APIRouter, Response

from loungeway.admission import types as facts
from loungeway.admission.documents import normalize_document
from loungeway.admission.evaluation import evaluate_admission
from loungeway.admission.local_time import get_local_date
from loungeway.auth.actor import Actor
from loungeway.contracts.models import DocType
from loungeway.lounges.schemas import Lounge
from loungeway.users.models import Role
from loungeway.visits import errors, schemas
from loungeway.visits.admission import AUDIT_ACTIONS, build_admission_values
from loungeway.visits.authority import Authority
from loungeway.visits.flag_rules import list_unwaived_reasons
from loungeway.visits.models import Verdict
from loungeway.visits.schemas import OverridableWrite, Visit, VisitCreate
from loungeway.vouchers.models import VoucherStatus
from loungeway.vouchers.schemas import Voucher
from loungeway_dev.fake.dependencies import Agent, State
from loungeway_dev.fake.lists import convert_record
from loungeway_dev.fake.routers.auth import find_user
from loungeway_dev.fake.state import FakeState
from loungeway_dev.fake.stays import count_occupancy, find_flight

router = APIRouter()


@router.post("/visits", status_code=201)
async def create_visit(body: VisitCreate, actor: Agent, state: State, response: Response) -> Visit:
    lounge = state.lounges[actor.require_desk_access(body.lounge_id).id]
    if body.id in state.visits:
        response.status_code = 200
    else:
        _record_visit(state, actor, lounge, body)
    visit = state.visits[body.id]
    if visit.captured_offline and "voucherUsedUp" in visit.flag_reasons:
        raise errors.VoucherConflictError(visit)
    return visit


@router.post("/lounges/{lounge_id}/approvals")
async def approve_override(
    lounge_id: UUID, body: schemas.ApprovalRequest, actor: Agent, state: State
) -> schemas.Approval:
    actor.require_desk_access(lounge_id)
    user = find_user(state, body)
    is_supervisor = user and user.active and user.role.includes_role(Role.SUPERVISOR)
    if not (user and is_supervisor and lounge_id in user.lounge_ids):
        raise errors.ApprovalDeniedError(f"The credentials are not a supervisor's of {lounge_id}")
    state.approver_ids_by_write_id[body.write_id] = user.id
    return schemas.Approval(
        approval=str(body.write_id), approver_id=user.id, approver_name=user.name
    )


def resolve_authority(state: FakeState, actor: Actor, write: OverridableWrite) -> Authority:
    approver_id = state.approver_ids_by_write_id.get(write.id)
    can_override = actor.role.includes_role(Role.SUPERVISOR) or approver_id is not None
    if write.override_reason and not can_override and not write.captured_offline:
        raise errors.OverrideNotAuthorizedError("An override needs role supervisor or an approval")
    is_queued_by_user = write.captured_offline and write.agent_id in state.users
    agent_id = write.agent_id if is_queued_by_user else actor.user_id
    return Authority(actor.user_id, agent_id, approver_id, can_override)


def _record_visit(state: FakeState, actor: Actor, lounge: Lounge, write: VisitCreate) -> None:
    now = state.clock()
    authority = resolve_authority(state, actor, write)
    check_in_at = write.occurred_at if write.captured_offline else now
    document, voucher, evaluation = _evaluate_write(state, lounge, write, check_in_at)
    if not write.captured_offline and list_unwaived_reasons(write, evaluation):
        earlier_visit = _describe_duplicate(state, evaluation.duplicate)
        raise errors.AdmissionRejectedError(evaluation.reasons, earlier_visit)

    values = vars(document) | build_admission_values(write, evaluation, authority, now)
    visit = Visit.model_validate(values)
    state.visits[visit.id] = visit
    state.visit_ids_by_write_id[write.id] = visit.id
    action = AUDIT_ACTIONS[visit.verdict]
    state.record_write(visit, actor.user_id, action, reason=visit.override_reason)
    has_voucher_failure = any(reason.startswith("voucher") for reason in evaluation.reasons)
    if voucher and visit.verdict != Verdict.REFUSED and not has_voucher_failure:
        uses_left = voucher.uses_left - 1
        status = VoucherStatus.ISSUED if uses_left else VoucherStatus.USED
        state.update_record(voucher, actor.user_id, {"uses_left": uses_left, "status": status})


def _evaluate_write(
    state: FakeState, lounge: Lounge, write: VisitCreate, at: datetime
) -> tuple[facts.AccessDocument, Voucher | None, facts.Evaluation]:
    partners = [convert_record(item, facts.PartnerFacts) for item in state.partners.values()]
    today = get_local_date(at, lounge.timezone)
    document = normalize_document(facts.AccessDocument(**dict(write.document)), partners, today)
    code = document.doc_number if document.doc_type == DocType.VOUCHER else None
    voucher = next((item for item in state.vouchers.values() if item.code == code), None)
    context = facts.AdmissionContext(
        lounge=convert_record(lounge, facts.LoungeFacts),
        partners=partners,
        contracts=[convert_record(item, facts.ContractFacts) for item in state.contracts.values()],
        voucher=convert_record(voucher, facts.VoucherFacts) if voucher else None,
        flight=find_flight(state, document, lounge),
        prior_visits=[
            convert_record(visit, facts.PriorVisit)
            for visit in state.visits.values()
            if visit.doc_number == document.doc_number
            and state.lounges[visit.lounge_id].airport_iata == lounge.airport_iata
        ],
        occupancy=count_occupancy(state, lounge),
    )
    party = convert_record(write, facts.Party)
    return document, voucher, evaluate_admission(document, party, context, at)


def _describe_duplicate(
    state: FakeState, duplicate: facts.PriorVisit | None
) -> schemas.EarlierVisit | None:
    if duplicate is None:
        return None
    lounge_name = state.lounges[duplicate.lounge_id].name
    return schemas.EarlierVisit(**vars(duplicate), visit_id=duplicate.id, lounge_name=lounge_name)
