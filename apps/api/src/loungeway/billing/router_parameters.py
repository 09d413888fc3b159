"""Endpoint parameters of the billing routes."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.auth.dependencies import Admin
from loungeway.billing.schemas import CurrencyCode, Month, Operator, Statement
from loungeway.billing.statements import get_statement
from loungeway.core.context import Context, Session


async def get_operator(context: Context) -> Operator:
    return Operator(name=context.settings.operator_name, address=context.settings.operator_address)


async def begin_admin_snapshot(_: Admin, session: Session) -> AsyncSession:
    """Make all further reads see one snapshot, so totals and lines agree while desks admit."""
    await session.commit()
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    return session


CurrentOperator = Annotated[Operator, Depends(get_operator)]
AdminSnapshot = Annotated[AsyncSession, Depends(begin_admin_snapshot)]


async def get_path_statement(
    partner_id: UUID,
    month: Month,
    currency: CurrencyCode,
    session: AdminSnapshot,
    operator: CurrentOperator,
) -> Statement:
    return await get_statement(session, partner_id, month, currency, operator)


PathStatement = Annotated[Statement, Depends(get_path_statement)]
