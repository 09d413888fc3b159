"""The arithmetic of an open statement, as pure functions."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from loungeway.billing.amounts import calculate_amount, sum_amounts
from loungeway.billing.models import BillingPeriod
from loungeway.billing.schemas import (
    BillingPartner,
    Operator,
    Statement,
    StatementAdjustment,
    StatementSubtotal,
)
from loungeway.billing.totals import VisitGroup
from loungeway.core.money import quantize_amount
from loungeway.lounges.schemas import Lounge


def build_statement(
    period: BillingPeriod,
    *,
    operator: Operator,
    partner: BillingPartner,
    groups: Sequence[VisitGroup],
    adjustments: list[StatementAdjustment],
    lounges: Mapping[UUID, Lounge],
    contract_names: Mapping[UUID, str],
) -> Statement:
    currency = period.currency
    visit_amounts = [calculate_amount(group.price, group.visit_count, 0) for group in groups]
    guest_amounts = [calculate_amount(group.price, 0, group.guests_billed) for group in groups]
    adjustment_amounts = [adjustment.amount for adjustment in adjustments]
    subtotals = [
        _build_subtotal(group, lounges[group.lounge_id], contract_names[group.contract_id])
        for group in groups
    ]
    subtotals.sort(
        key=lambda row: (row.lounge_name, row.lounge_id, row.contract_name, row.visit_rate)
    )
    return Statement(
        period_id=period.id,
        month=period.month,
        currency=currency,
        operator=operator,
        partner_name=partner.name,
        partner_code=partner.code,
        statement_number=None,
        closed_at=None,
        visit_count=sum(group.visit_count for group in groups),
        guests_free=sum(group.guests_free for group in groups),
        guests_billed=sum(group.guests_billed for group in groups),
        guests_paid_at_desk=sum(group.guests_paid_at_desk for group in groups),
        visit_amount=sum_amounts(visit_amounts, currency),
        guest_amount=sum_amounts(guest_amounts, currency),
        adjustment_amount=sum_amounts(adjustment_amounts, currency),
        amount=sum_amounts([*visit_amounts, *guest_amounts, *adjustment_amounts], currency),
        subtotals=subtotals,
        adjustments=adjustments,
    )


def _build_subtotal(group: VisitGroup, lounge: Lounge, contract_name: str) -> StatementSubtotal:
    return StatementSubtotal(
        lounge_id=lounge.id,
        lounge_name=lounge.name,
        airport_iata=lounge.airport_iata,
        timezone=lounge.timezone,
        contract_id=group.contract_id,
        contract_name=contract_name,
        visit_rate=quantize_amount(group.price.visit_rate, group.price.currency),
        guest_fee=quantize_amount(group.price.guest_fee, group.price.currency),
        visit_count=group.visit_count,
        guests_free=group.guests_free,
        guests_billed=group.guests_billed,
        guests_paid_at_desk=group.guests_paid_at_desk,
        amount=group.amount,
    )
