"""Partners with their contracts and this month's admissions, in a fixed number of queries."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.contracts import schemas as contract_schemas
from loungeway.contracts.models import Contract
from loungeway.core.queries import force_custom_plans, get_or_raise
from loungeway.lounges.models import Lounge
from loungeway.partners import schemas
from loungeway.partners.models import Partner
from loungeway.visits.models import Visit, VisitState

DAY = timedelta(days=1)


async def list_overviews(session: AsyncSession, now: datetime) -> list[schemas.PartnerOverview]:
    partners = await session.scalars(select(Partner).order_by(func.lower(Partner.name), Partner.id))
    return await _build_overviews(session, partners.all(), now)


async def get_overview(
    session: AsyncSession, partner_id: UUID, now: datetime
) -> schemas.PartnerOverview:
    partner = await get_or_raise(session, Partner, partner_id)
    [overview] = await _build_overviews(session, [partner], now)
    return overview


async def _build_overviews(
    session: AsyncSession, partners: Sequence[Partner], now: datetime
) -> list[schemas.PartnerOverview]:
    partner_ids = [partner.id for partner in partners]
    contracts = await _group_contracts(session, partner_ids)
    visit_counts = await _count_month_visits(session, partner_ids, now)
    return [
        schemas.PartnerOverview(
            **dict(schemas.Partner.model_validate(partner)),
            version=partner.version,
            contracts=contracts[partner.id],
            month_visit_count=visit_counts.get(partner.id, 0),
        )
        for partner in partners
    ]


async def _group_contracts(
    session: AsyncSession, partner_ids: list[UUID]
) -> defaultdict[UUID, list[contract_schemas.Contract]]:
    statement = (
        select(Contract)
        .where(Contract.partner_id.in_(partner_ids))
        .order_by(Contract.valid_from.desc(), Contract.name, Contract.id)
    )
    contracts_by_partner = defaultdict(list)
    for contract in await session.scalars(statement):
        contracts_by_partner[contract.partner_id].append(
            contract_schemas.Contract.model_validate(contract)
        )
    return contracts_by_partner


async def _count_month_visits(
    session: AsyncSession, partner_ids: list[UUID], now: datetime
) -> dict[UUID | None, int]:
    # MATERIALIZED computes each month's start once per lounge instead of once per visit.
    months = (
        select(Lounge.id, func.date_trunc("month", now, Lounge.timezone).label("starts_at"))
        .cte("months")
        .prefix_with("MATERIALIZED")
    )
    # No zone is a day from UTC. The constant bound gives the planner an index range.
    earliest_start = (now - DAY).replace(day=1, hour=0, minute=0) - DAY
    await force_custom_plans(session)
    rows = await session.execute(
        select(Visit.partner_id, func.count())
        .join(months, months.c.id == Visit.lounge_id)
        .where(
            Visit.check_in_at >= earliest_start,
            Visit.check_in_at >= months.c.starts_at,
            Visit.state != VisitState.REFUSED,
            Visit.voided_at.is_(None),
            Visit.partner_id.in_(partner_ids),
        )
        .group_by(Visit.partner_id)
    )
    return dict(rows.all())
