"""The demo data as in-memory records, from the start of the previous month."""

from datetime import datetime, timedelta

from loungeway.admission.local_time import get_local_date
from loungeway.audit.models import AuditEntity
from loungeway.core.clock import Clock
from loungeway.core.days import get_day_start
from loungeway.partners.schemas import Partner
from loungeway.users.schemas import User
from loungeway.visits.admission import AUDIT_ACTIONS
from loungeway.visits.schemas import Visit
from loungeway.vouchers.schemas import Voucher
from loungeway_dev.demo import catalog
from loungeway_dev.demo.contracts import DemoContract, build_contracts, build_fixed_vouchers
from loungeway_dev.demo.visit_values import build_visit_values
from loungeway_dev.demo.visits import generate_visits
from loungeway_dev.fake.store import AuditRow, Store

# Every request filters plain lists, so the history stays small.
VISIT_VOLUME = 0.2


def build_demo_store(clock: Clock) -> Store:
    store = Store(clock, lounges={lounge.id: lounge for lounge in catalog.LOUNGES})
    today = get_local_date(clock(), catalog.SKYLINE.timezone)
    first_day = (today.replace(day=1) - timedelta(days=1)).replace(day=1)
    start = get_day_start(first_day, catalog.SKYLINE.timezone)
    contracts = build_contracts(today)
    for user in catalog.USERS:
        store.users[user.id] = User(
            **vars(user),
            id=user.id,
            lounge_ids=[lounge.id for lounge in user.lounges],
            created_at=start,
            has_password=True,
            invitation=None,
        )
    for partner in catalog.PARTNERS:
        store.partners[partner.id] = Partner(
            **vars(partner), id=partner.id, active=True, carrier_aliases=[]
        )
    for contract in contracts:
        store.contracts[contract.id] = contract.build_schema()
    for voucher in build_fixed_vouchers(today):
        store.vouchers[voucher.id] = Voucher(
            **vars(voucher), id=voucher.id, batch_id=None, created_at=start
        )
    _add_visits(store, contracts, start)
    return store


def _add_visits(store: Store, contracts: list[DemoContract], start: datetime) -> None:
    now = store.clock()
    visits = [
        Visit.model_validate(build_visit_values(visit, now))
        for lounge in catalog.OPERATING_LOUNGES
        for visit in generate_visits(lounge, contracts, start, now, VISIT_VOLUME)
    ]
    for visit in sorted(visits, key=lambda visit: visit.check_in_at):
        store.visits[visit.id] = visit
        action = AUDIT_ACTIONS[visit.verdict]
        store.audit_rows.append(
            AuditRow(AuditEntity.VISIT, action, visit.agent_id, visit.check_in_at, None, visit)
        )
