"""Applies a corrected contract price to the contract's visits in open periods."""

from collections import defaultdict
from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Text, cast, insert, literal, select, update
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.audit.models import AuditAction, AuditEntity, AuditEntry
from loungeway.billing.amounts import ContractPrice, calculate_amount, sum_amounts
from loungeway.billing.locks import lock_billing_exclusively
from loungeway.billing.models import BillingPeriod, PeriodState
from loungeway.billing.periods import upsert_period
from loungeway.billing.schemas import RepricingDifference, RepricingPreview, Statement
from loungeway.billing.totals import list_visit_groups
from loungeway.contracts.models import Contract
from loungeway.core.money import quantize_amount
from loungeway.visits.models import Visit


async def preview_repricing(
    session: AsyncSession, contract_id: UUID, price: ContractPrice
) -> RepricingPreview:
    periods = await _list_partner_periods(session, contract_id)
    open_periods = [period for period in periods if period.state == PeriodState.OPEN]
    groups = [
        group
        for group in await list_visit_groups(session, open_periods)
        if group.contract_id == contract_id and group.price != price
    ]
    current_amounts: defaultdict[str, list[Decimal]] = defaultdict(list)
    new_amounts: defaultdict[str, list[Decimal]] = defaultdict(list)
    for group in groups:
        current_amounts[group.price.currency].append(group.amount)
        new_amounts[price.currency].append(
            calculate_amount(price, group.visit_count, group.guests_billed)
        )
    return RepricingPreview(
        visit_count=sum(group.visit_count for group in groups),
        closed_visit_count=sum(
            subtotal.visit_count
            for period in periods
            if period.frozen_statement is not None
            for subtotal in Statement.model_validate(period.frozen_statement).subtotals
            if subtotal.contract_id == contract_id
        ),
        differences=[
            _build_difference(currency, current_amounts[currency], new_amounts[currency])
            for currency in sorted({*current_amounts, *new_amounts})
        ],
    )


async def apply_repricing(
    session: AsyncSession, contract: Contract, price: ContractPrice, *, user_id: UUID, now: datetime
) -> None:
    """Reprice the visits, flagged ones included.

    The caller takes `lock_billing_exclusively` before it locks or updates the contract's row.
    """
    await lock_billing_exclusively(session, contract.partner_id)
    is_repriced = (Visit.contract_id == contract.id) & Visit.voided_at.is_(None)
    batches = await session.execute(
        select(
            BillingPeriod.id,
            BillingPeriod.month,
            BillingPeriod.currency,
            Visit.visit_rate,
            Visit.guest_fee,
        )
        .join(Visit, Visit.billing_period_id == BillingPeriod.id)
        .where(
            BillingPeriod.partner_id == contract.partner_id,
            BillingPeriod.state == PeriodState.OPEN,
            is_repriced,
        )
        .distinct()
    )
    for batch in batches.all():
        old_price = ContractPrice(batch.visit_rate, batch.guest_fee, batch.currency)
        if old_price == price:
            continue
        period_id = await upsert_period(session, contract.partner_id, batch.month, price.currency)
        repriced_visits = (
            update(Visit)
            .where(
                is_repriced,
                Visit.billing_period_id == batch.id,
                Visit.visit_rate == old_price.visit_rate,
                Visit.guest_fee == old_price.guest_fee,
            )
            .values(
                visit_rate=price.visit_rate,
                guest_fee=price.guest_fee,
                currency=price.currency,
                billing_period_id=period_id,
            )
            .returning(Visit.id)
            .cte()
        )
        # One statement updates and audits the batch, because admissions wait for the lock.
        audit_values: dict[str, ColumnElement[Any]] = {
            "entity": literal(AuditEntity.VISIT.value),
            "entity_id": cast(repriced_visits.c.id, Text),
            "action": literal(AuditAction.UPDATE.value),
            "user_id": literal(user_id),
            "at": literal(now),
            "before": literal(_describe_price(old_price), JSONB),
            "after": literal(_describe_price(price), JSONB),
        }
        await session.execute(
            insert(AuditEntry).from_select(list(audit_values), select(*audit_values.values()))
        )


async def _list_partner_periods(session: AsyncSession, contract_id: UUID) -> list[BillingPeriod]:
    statement = (
        select(BillingPeriod)
        .join(Contract, Contract.partner_id == BillingPeriod.partner_id)
        .where(Contract.id == contract_id)
    )
    return list(await session.scalars(statement))


def _build_difference(
    currency: str, current_amounts: list[Decimal], new_amounts: list[Decimal]
) -> RepricingDifference:
    current_amount = sum_amounts(current_amounts, currency)
    new_amount = sum_amounts(new_amounts, currency)
    return RepricingDifference(
        currency=currency,
        current_amount=current_amount,
        new_amount=new_amount,
        difference=new_amount - current_amount,
    )


def _describe_price(price: ContractPrice) -> dict[str, str]:
    return {
        "visitRate": str(quantize_amount(price.visit_rate, price.currency)),
        "guestFee": str(quantize_amount(price.guest_fee, price.currency)),
        "currency": price.currency,
    }
