"""A day's visits by partner, refusal reason and agent. `in_day` selects those visits."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.core.money import quantize_amount
from loungeway.partners.models import Partner
from loungeway.traffic.schemas import AgentTraffic, DeskFeeTotal, PartnerTraffic, RefusalTraffic
from loungeway.users.models import User
from loungeway.visits.models import GuestFeeType, Verdict, Visit, VisitSource

IS_ADMISSION = Visit.verdict != Verdict.REFUSED


async def count_by_partner(
    session: AsyncSession, in_day: ColumnElement[bool]
) -> list[PartnerTraffic]:
    rows = await session.execute(
        select(Partner, func.count())
        .outerjoin_from(Visit, Partner)
        .where(in_day, IS_ADMISSION)
        .group_by(Partner.id)
        .order_by(func.count().desc(), Partner.name)
    )
    return [
        PartnerTraffic.model_validate({"partner": partner, "admission_count": count})
        for partner, count in rows
    ]


async def count_by_refusal_reason(
    session: AsyncSession, in_day: ColumnElement[bool]
) -> list[RefusalTraffic]:
    reasons = func.unnest(Visit.reasons).table_valued("reason").render_derived()
    rows = await session.execute(
        select(reasons.c.reason, func.count().label("refusal_count"))
        .outerjoin_from(Visit, reasons, true())
        .where(in_day, ~IS_ADMISSION)
        .group_by(reasons.c.reason)
        .order_by(func.count().desc(), reasons.c.reason)
    )
    return [RefusalTraffic.model_validate(row) for row in rows]


async def count_by_agent(session: AsyncSession, in_day: ColumnElement[bool]) -> list[AgentTraffic]:
    desk_fees = await sum_desk_fees(session, in_day)
    rows = await session.execute(
        select(
            User.id,
            User.name,
            func.count().label("admission_count"),
            func.count().filter(Visit.verdict == Verdict.OVERRIDDEN).label("override_count"),
            func.count().filter(Visit.source == VisitSource.MANUAL).label("manual_entry_count"),
        )
        .join_from(Visit, User, User.id == Visit.agent_id)
        .where(in_day, IS_ADMISSION)
        .group_by(User.id)
        .order_by(func.count().desc(), User.name)
    )
    return [AgentTraffic(**row, desk_fees=desk_fees[row.id]) for row in rows.mappings()]


async def sum_desk_fees(
    session: AsyncSession, in_day: ColumnElement[bool]
) -> defaultdict[UUID, list[DeskFeeTotal]]:
    """Return the guest fees paid at the desk, by agent id, with one total per currency."""
    rows = await session.execute(
        select(Visit.agent_id, Visit.currency, func.sum(Visit.guest_fee * Visit.guests_paid))
        .where(in_day, IS_ADMISSION, Visit.guest_fee_type == GuestFeeType.PAID_AT_DESK)
        .group_by(Visit.agent_id, Visit.currency)
        .order_by(Visit.currency)
    )
    totals: defaultdict[UUID, list[DeskFeeTotal]] = defaultdict(list)
    for agent_id, currency, amount in rows:
        # A visit without a contract has neither a guest fee nor a currency.
        if currency and amount:
            total = DeskFeeTotal(amount=quantize_amount(amount, currency), currency=currency)
            totals[agent_id].append(total)
    return totals
