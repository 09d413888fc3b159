"""Loads statements: from the visits while a period is open, from its frozen copy afterwards."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.admission.local_time import get_local_date
from loungeway.billing.models import BillingAdjustment, BillingPeriod, PeriodState
from loungeway.billing.periods import list_periods
from loungeway.billing.schemas import (
    BillingPartner,
    Operator,
    Statement,
    StatementAdjustment,
)
from loungeway.billing.statement_builder import build_statement
from loungeway.billing.totals import list_visit_groups
from loungeway.contracts.models import Contract
from loungeway.core.errors import NotFoundError
from loungeway.core.money import quantize_amount
from loungeway.core.queries import get_or_raise
from loungeway.lounges import schemas as lounge_schemas
from loungeway.lounges.models import Lounge
from loungeway.partners.models import Partner
from loungeway.visits.models import Visit


async def get_statement(
    session: AsyncSession, partner_id: UUID, month: str, currency: str, operator: Operator
) -> Statement:
    partner = await get_or_raise(session, Partner, partner_id)
    for period in await list_periods(session, partner_id, month):
        if period.currency == currency:
            statement = await load_statement(session, partner, period, operator)
            if statement is not None:
                return statement
    raise NotFoundError(f"Partner {partner_id} has no {currency} statement for {month}")


async def load_statement(
    session: AsyncSession, partner: Partner, period: BillingPeriod, operator: Operator
) -> Statement | None:
    """Return None for a period without lines, such as one whose only visit was voided."""
    if period.state == PeriodState.CLOSED:
        frozen = period.frozen_statement
        return None if frozen is None else Statement.model_validate(frozen)

    groups = await list_visit_groups(session, [period])
    adjustments = await _list_adjustments(session, period)
    if not groups and not adjustments:
        return None
    lounges = await session.scalars(
        select(Lounge).where(Lounge.id.in_({group.lounge_id for group in groups}))
    )
    contracts = await session.execute(
        select(Contract.id, Contract.name).where(
            Contract.id.in_({group.contract_id for group in groups})
        )
    )
    return build_statement(
        period,
        operator=operator,
        partner=BillingPartner.model_validate(partner),
        groups=groups,
        adjustments=adjustments,
        lounges={lounge.id: lounge_schemas.Lounge.model_validate(lounge) for lounge in lounges},
        contract_names={contract.id: contract.name for contract in contracts},
    )


async def _list_adjustments(
    session: AsyncSession, period: BillingPeriod
) -> list[StatementAdjustment]:
    rows = await session.execute(
        select(
            BillingAdjustment.id,
            BillingAdjustment.visit_id,
            BillingAdjustment.reason,
            BillingAdjustment.amount,
            Visit.customer_name,
            Visit.check_in_at,
            Lounge.timezone,
            BillingPeriod.statement_number,
        )
        .join(Visit, Visit.id == BillingAdjustment.visit_id)
        .join(Lounge, Lounge.id == Visit.lounge_id)
        .join(BillingPeriod, BillingPeriod.id == Visit.billing_period_id)
        .where(BillingAdjustment.billing_period_id == period.id)
        .order_by(BillingAdjustment.created_at, BillingAdjustment.id)
    )
    return [
        StatementAdjustment(
            id=row.id,
            visit_id=row.visit_id,
            customer_name=row.customer_name,
            visit_day=get_local_date(row.check_in_at, row.timezone),
            original_statement_number=row.statement_number,
            reason=row.reason,
            amount=quantize_amount(row.amount, period.currency),
        )
        for row in rows
    ]
