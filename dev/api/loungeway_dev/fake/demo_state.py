"""The demo data as in-memory records: the last 8 days in full, and fewer visits before them."""

from datetime import datetime, timedelta

from loungeway.admission.local_time import get_local_date
from loungeway.audit.models import AuditEntity
from loungeway.contracts.models import ContractStatus
from loungeway.contracts.schemas import Contract
from loungeway.core.clock import Clock
from loungeway.partners.schemas import Partner
from loungeway.users.schemas import User
from loungeway.visits.admission import AUDIT_ACTIONS
from loungeway.visits.schemas import Visit
from loungeway.vouchers.schemas import Voucher
from loungeway_dev.demo import catalog
from loungeway_dev.demo.contracts import (
    NEXT_DAY_CUTOFF_TIME,
    DemoContract,
    build_contracts,
    build_fixed_vouchers,
)
from loungeway_dev.demo.visit_values import build_visit_values
from loungeway_dev.demo.visits import generate_visits
from loungeway_dev.fake.state import AuditRow, FakeState

HISTORY_DURATION = timedelta(days=45)
RECENT_DURATION = timedelta(days=8)
HISTORY_VOLUME = 0.05


def build_demo_state(clock: Clock) -> FakeState:
    now = clock()
    today = get_local_date(now, catalog.SKYLINE.timezone)
    created_at = now - HISTORY_DURATION
    contracts = build_contracts(today)
    state = FakeState(
        clock=clock,
        users={user.id: _build_user(user, created_at) for user in catalog.USERS},
        passwords={user.id: catalog.PASSWORD for user in catalog.USERS},
        lounges={lounge.id: lounge.model_copy() for lounge in catalog.LOUNGES},
        partners={
            partner.id: Partner(id=partner.id, active=True, carrier_aliases=[], **vars(partner))
            for partner in catalog.PARTNERS
        },
        contracts={contract.id: _build_contract(contract) for contract in contracts},
        vouchers={
            voucher.id: Voucher(
                id=voucher.id, batch_id=None, created_at=created_at, **vars(voucher)
            )
            for voucher in build_fixed_vouchers(today)
        },
    )
    _add_visits(state, contracts, now)
    return state


def _build_user(user: catalog.DemoUser, created_at: datetime) -> User:
    return User(
        id=user.id,
        lounge_ids=[lounge.id for lounge in user.lounges],
        created_at=created_at,
        has_password=True,
        invitation=None,
        **vars(user),
    )


def _build_contract(contract: DemoContract) -> Contract:
    return Contract(
        id=contract.id,
        partner_id=contract.partner.id,
        lounge_ids=[contract.lounge.id],
        next_day_cutoff_time=NEXT_DAY_CUTOFF_TIME,
        status=ContractStatus.ACTIVE,
        version=1,
        **vars(contract),
    )


def _add_visits(state: FakeState, contracts: list[DemoContract], now: datetime) -> None:
    history_start, recent_start = now - HISTORY_DURATION, now - RECENT_DURATION
    for lounge in catalog.OPERATING_LOUNGES:
        for demo_visit in [
            *generate_visits(lounge, contracts, history_start, recent_start, HISTORY_VOLUME),
            *generate_visits(lounge, contracts, recent_start, now),
        ]:
            visit = Visit.model_validate(build_visit_values(demo_visit, now))
            state.visits[visit.id] = visit
    state.audit_rows += [
        AuditRow(
            entity=AuditEntity.VISIT,
            entity_id=visit.id,
            action=AUDIT_ACTIONS[visit.verdict],
            user_id=visit.agent_id,
            at=visit.check_in_at,
            before={},
            after=visit.model_dump(mode="json", exclude={"state", "check_out_at"}),
            reason=visit.override_reason,
        )
        for visit in sorted(state.visits.values(), key=lambda visit: visit.check_in_at)
    ]
