"""A partner's month: its statements, and the facts that decide whether it can be closed."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.billing.models import PeriodState
from loungeway.billing.months import get_first_day, get_last_day, has_month_ended
from loungeway.billing.periods import list_periods
from loungeway.billing.schemas import (
    BillingPartner,
    FlaggedLounge,
    Operator,
    PartnerMonth,
    Statement,
)
from loungeway.billing.statements import load_statement
from loungeway.billing.totals import AWAITS_REVIEW
from loungeway.contracts.models import Contract, ContractLounge, ContractStatus
from loungeway.core.queries import get_or_raise
from loungeway.lounges.models import Lounge
from loungeway.partners.models import Partner
from loungeway.users.models import User
from loungeway.visits.models import Visit


async def get_partner_month(
    session: AsyncSession, partner_id: UUID, month: str, operator: Operator, now: datetime
) -> PartnerMonth:
    partner = await get_or_raise(session, Partner, partner_id)
    periods = await list_periods(session, partner_id, month)
    statements = [
        statement
        for period in periods
        if (statement := await load_statement(session, partner, period, operator))
    ]
    closed_period = next((period for period in periods if period.state == PeriodState.CLOSED), None)
    closing_user = closed_period and await get_or_raise(session, User, closed_period.closed_by)
    timezones = await _list_timezones(session, partner_id, month, statements)
    return PartnerMonth(
        partner=BillingPartner.model_validate(partner),
        month=month,
        state=PeriodState.CLOSED if closed_period else PeriodState.OPEN,
        has_ended=all(has_month_ended(month, timezone, now) for timezone in timezones),
        closed_at=closed_period.closed_at if closed_period else None,
        closed_by_name=closing_user.name if closing_user else None,
        flagged_lounges=await _list_flagged_lounges(session, partner_id, month),
        statements=statements,
    )


async def _list_timezones(
    session: AsyncSession, partner_id: UUID, month: str, statements: Sequence[Statement]
) -> set[str]:
    """The zones of the lounges that have a visit in `month`, or a contract that could admit one."""
    contract_timezones = await session.scalars(
        select(Lounge.timezone)
        .join(ContractLounge, ContractLounge.lounge_id == Lounge.id)
        .join(Contract, Contract.id == ContractLounge.contract_id)
        .where(
            Contract.partner_id == partner_id,
            Contract.status != ContractStatus.DRAFT,
            Contract.valid_from <= get_last_day(month),
            Contract.valid_to >= get_first_day(month),
        )
        .distinct()
    )
    visit_timezones = [row.timezone for statement in statements for row in statement.subtotals]
    return {*contract_timezones, *visit_timezones} or {"UTC"}


async def _list_flagged_lounges(
    session: AsyncSession, partner_id: UUID, month: str
) -> list[FlaggedLounge]:
    rows = await session.execute(
        select(Lounge.id, Lounge.name, func.count())
        .join(Visit, Visit.lounge_id == Lounge.id)
        .where(AWAITS_REVIEW, Visit.partner_id == partner_id, Visit.billing_month == month)
        .group_by(Lounge.id)
        .order_by(Lounge.name)
    )
    return [
        FlaggedLounge(lounge_id=lounge_id, lounge_name=name, flagged_count=count)
        for lounge_id, name, count in rows
    ]
