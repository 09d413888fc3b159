"""A partner's month, priced at the contracts' current rates until it is closed."""

from collections import defaultdict
from uuid import UUID

from loungeway.billing.amounts import (
    ContractPrice,
    calculate_amount,
    count_billed_guests,
    sum_amounts,
)
from loungeway.billing.errors import PeriodClosedError
from loungeway.billing.models import PeriodState
from loungeway.billing.months import get_local_month, has_month_ended
from loungeway.billing.schemas import (
    BillingPartner,
    FlaggedLounge,
    Operator,
    PartnerMonth,
    Statement,
    StatementLine,
    StatementSubtotal,
)
from loungeway.contracts.schemas import Contract
from loungeway.lounges.schemas import Lounge
from loungeway.partners.schemas import Partner
from loungeway.visits.models import Verdict
from loungeway.visits.schemas import Visit
from loungeway_dev.demo.catalog import OPERATOR_ADDRESS, OPERATOR_NAME, derive_id
from loungeway_dev.fake.lists import convert_record
from loungeway_dev.fake.state import FakeState, PricedMonth

GUEST_FIELDS = ("guests_free", "guests_billed", "guests_paid_at_desk")


def get_visit_month(state: FakeState, visit: Visit) -> str:
    return get_local_month(visit.check_in_at, state.lounges[visit.lounge_id].timezone)


def require_open_month(state: FakeState, visit: Visit) -> None:
    if (visit.partner_id, get_visit_month(state, visit)) in state.closed_months:
        raise PeriodClosedError(f"Visit {visit.id} is in a closed billing period")


def list_admissions(state: FakeState, partner_id: UUID, month: str) -> list[Visit]:
    return [
        visit
        for visit in state.visits.values()
        if visit.partner_id == partner_id
        and visit.verdict != Verdict.REFUSED
        and not visit.voided_at
        and get_visit_month(state, visit) == month
    ]


def price_month(state: FakeState, partner: Partner, month: str) -> PricedMonth:
    if closed_month := state.closed_months.get((partner.id, month)):
        return closed_month
    visits = sorted(list_admissions(state, partner.id, month), key=lambda item: item.check_in_at)
    groups: defaultdict[tuple[UUID, UUID], list[StatementLine]] = defaultdict(list)
    lines: defaultdict[str, list[StatementLine]] = defaultdict(list)
    for visit in visits:
        if visit.contract_id and not visit.flagged:
            contract = state.contracts[visit.contract_id]
            line = _build_line(visit, state.lounges[visit.lounge_id], contract)
            groups[visit.lounge_id, contract.id].append(line)
            lines[contract.currency].append(line)
    subtotals: defaultdict[str, list[StatementSubtotal]] = defaultdict(list)
    for (lounge_id, contract_id), group in groups.items():
        contract = state.contracts[contract_id]
        subtotal = _build_subtotal(state.lounges[lounge_id], contract, group)
        subtotals[contract.currency].append(subtotal)

    timezones = [state.lounges[lounge_id].timezone for lounge_id, _ in groups] or ["UTC"]
    summary = PartnerMonth(
        partner=BillingPartner.model_validate(partner),
        month=month,
        state=PeriodState.OPEN,
        has_ended=all(has_month_ended(month, timezone, state.clock()) for timezone in timezones),
        closed_at=None,
        closed_by_name=None,
        flagged_lounges=[
            FlaggedLounge(lounge_id=lounge.id, lounge_name=lounge.name, flagged_count=count)
            for lounge in state.lounges.values()
            if (count := sum(visit.flagged and visit.lounge_id == lounge.id for visit in visits))
        ],
        statements=[
            _build_statement(partner, month, currency, subtotals[currency], lines[currency])
            for currency in sorted(lines)
        ],
    )
    return PricedMonth(summary, dict(lines))


def _count_guests(lines: list[StatementLine]) -> dict[str, int]:
    return {name: sum(getattr(line, name) for line in lines) for name in GUEST_FIELDS}


def _build_line(visit: Visit, lounge: Lounge, contract: Contract) -> StatementLine:
    price = convert_record(contract, ContractPrice)
    guests_billed = count_billed_guests(visit.guests_paid, visit.guest_fee_type)
    return StatementLine(
        **dict(visit),
        visit_id=visit.id,
        timezone=lounge.timezone,
        lounge_name=lounge.name,
        contract_name=contract.name,
        is_late=False,
        guests_billed=guests_billed,
        guests_paid_at_desk=visit.guests_paid - guests_billed,
        visit_rate=contract.visit_rate,
        guest_amount=calculate_amount(price, 0, guests_billed),
        amount=calculate_amount(price, 1, guests_billed),
    )


def _build_subtotal(
    lounge: Lounge, contract: Contract, lines: list[StatementLine]
) -> StatementSubtotal:
    return StatementSubtotal(
        lounge_id=lounge.id,
        lounge_name=lounge.name,
        airport_iata=lounge.airport_iata,
        timezone=lounge.timezone,
        contract_id=contract.id,
        contract_name=contract.name,
        visit_rate=contract.visit_rate,
        guest_fee=contract.guest_fee,
        visit_count=len(lines),
        amount=sum_amounts((line.amount for line in lines), contract.currency),
        **_count_guests(lines),
    )


def _build_statement(
    partner: Partner,
    month: str,
    currency: str,
    subtotals: list[StatementSubtotal],
    lines: list[StatementLine],
) -> Statement:
    return Statement(
        period_id=derive_id(f"{partner.id}/{month}/{currency}"),
        month=month,
        currency=currency,
        operator=Operator(name=OPERATOR_NAME, address=OPERATOR_ADDRESS),
        partner_name=partner.name,
        partner_code=partner.code,
        statement_number=None,
        closed_at=None,
        visit_count=len(lines),
        visit_amount=sum_amounts((line.visit_rate for line in lines), currency),
        guest_amount=sum_amounts((line.guest_amount for line in lines), currency),
        adjustment_amount=sum_amounts([], currency),
        amount=sum_amounts((line.amount for line in lines), currency),
        subtotals=subtotals,
        adjustments=[],
        **_count_guests(lines),
    )
