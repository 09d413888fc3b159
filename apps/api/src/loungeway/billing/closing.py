"""Closes all periods of a partner's month together."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.audit.models import AuditAction, AuditEntity
from loungeway.audit.service import record_audit_entry
from loungeway.billing.errors import (
    MonthAlreadyClosedError,
    MonthNotEndedError,
    NothingToBillError,
    TotalsChangedError,
    VisitsFlaggedError,
)
from loungeway.billing.locks import lock_billing_exclusively
from loungeway.billing.models import BillingPeriod, PeriodState
from loungeway.billing.partner_months import get_partner_month
from loungeway.billing.periods import list_periods
from loungeway.billing.schemas import ConfirmedTotal, Operator, PartnerMonth, Statement
from loungeway.core.locks import LockNamespace, acquire_lock


async def close_month(
    session: AsyncSession,
    partner_id: UUID,
    month: str,
    *,
    confirmed_totals: Sequence[ConfirmedTotal] | None,
    operator: Operator,
    user_id: UUID,
    now: datetime,
) -> PartnerMonth:
    """Freeze the month's statements. With `confirmed_totals`, only at exactly those amounts."""
    await lock_billing_exclusively(session, partner_id)
    partner_month = await get_partner_month(session, partner_id, month, operator, now)
    check_closable(partner_month)
    if confirmed_totals is not None:
        check_totals(partner_month.statements, confirmed_totals)

    statements = {statement.period_id: statement for statement in partner_month.statements}
    for period in await list_periods(session, partner_id, month):
        statement = statements.get(period.id)
        if statement is not None:
            statement.statement_number = await _allocate_statement_number(session, month)
            statement.closed_at = now
            _freeze_statement(period, statement)
            await _audit_closing(session, statement, user_id, now)
        period.state = PeriodState.CLOSED
        period.closed_by = user_id
        period.closed_at = now
        await session.flush()
    return await get_partner_month(session, partner_id, month, operator, now)


def check_closable(partner_month: PartnerMonth) -> None:
    subject = f"Month {partner_month.month} of partner {partner_month.partner.id}"
    if partner_month.state == PeriodState.CLOSED:
        raise MonthAlreadyClosedError(f"{subject} is already closed")
    if not partner_month.has_ended:
        raise MonthNotEndedError(f"{subject} has not ended in every lounge")
    if partner_month.flagged_lounges:
        raise VisitsFlaggedError(f"{subject} has flagged visits")
    if not partner_month.statements:
        raise NothingToBillError(f"{subject} has no lines")


def check_totals(statements: Sequence[Statement], confirmed: Sequence[ConfirmedTotal]) -> None:
    actual_totals = sorted((statement.currency, statement.amount) for statement in statements)
    if actual_totals != sorted((total.currency, total.amount) for total in confirmed):
        description = ", ".join(f"{currency} {amount}" for currency, amount in actual_totals)
        raise TotalsChangedError(f"totals differs from the current totals: {description}")


async def _allocate_statement_number(session: AsyncSession, month: str) -> str:
    """Count under a lock: a database sequence would leave a gap after a rollback."""
    await acquire_lock(session, LockNamespace.STATEMENT_NUMBER, month)
    result = await session.execute(
        select(func.count(BillingPeriod.statement_number)).where(BillingPeriod.month == month)
    )
    return format_statement_number(month, result.scalar_one() + 1)


def format_statement_number(month: str, sequence_number: int) -> str:
    return f"ST-{month.replace('-', '')}-{sequence_number:04}"


def _freeze_statement(period: BillingPeriod, statement: Statement) -> None:
    period.statement_number = statement.statement_number
    period.visits = statement.visit_count
    period.guests_paid = statement.guests_billed
    period.amount = statement.amount
    period.frozen_statement = statement.model_dump(mode="json")


async def _audit_closing(
    session: AsyncSession, statement: Statement, user_id: UUID, now: datetime
) -> None:
    await record_audit_entry(
        session,
        AuditEntity.BILLING_PERIOD,
        statement.period_id,
        AuditAction.UPDATE,
        user_id=user_id,
        at=now,
        before={"state": PeriodState.OPEN},
        after={"state": PeriodState.CLOSED, **statement.summarize_for_audit()},
    )
