"""Inserts generated visits with their vouchers, billing periods and audit entries."""

from collections.abc import Iterator
from dataclasses import asdict
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from psycopg.types.json import Jsonb
from pydantic_core import to_json
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.admission.local_time import get_local_date
from loungeway.audit.models import AuditAction, AuditEntity, AuditEntry
from loungeway.billing.assignment import assign_billing
from loungeway.contracts.models import DocType
from loungeway.visits import schemas
from loungeway.visits.admission import AUDIT_ACTIONS
from loungeway.visits.models import Verdict, Visit
from loungeway.vouchers.models import VoucherStatus
from loungeway_dev.demo.contracts import DemoVoucher
from loungeway_dev.demo.visit_values import build_visit_values
from loungeway_dev.demo.visits import DemoVisit
from loungeway_dev.seeding.bulk_copy import copy_rows
from loungeway_dev.seeding.setup_rows import insert_vouchers

Row = dict[str, Any]

VOUCHER_VALIDITY = timedelta(days=30)


async def insert_visits(session: AsyncSession, visits: list[DemoVisit], now: datetime) -> None:
    billing_columns: dict[tuple[UUID, int, int], Row] = {}
    vouchers: list[DemoVoucher] = []
    visit_rows: list[Row] = []
    audit_rows: list[Row] = []

    for visit in visits:
        row = build_visit_values(visit, now)
        if visit.verdict != Verdict.REFUSED:
            # Every visit of one contract and month gets the same price and period.
            day = get_local_date(visit.check_in_at, visit.contract.lounge.timezone)
            key = (visit.contract.id, day.year, day.month)
            if key not in billing_columns:
                billing_columns[key] = await _assign_billing_columns(session, visit)
            row |= billing_columns[key]
        if visit.document.doc_type == DocType.VOUCHER:
            vouchers.append(_build_used_voucher(visit))
            row["consumed_voucher_id"] = vouchers[-1].id
        visit_rows.append(row)
        audit_rows.extend(_build_audit_rows(visit, row))

    await insert_vouchers(session, vouchers, now)
    await copy_rows(session, Visit, sorted(visit_rows, key=lambda row: row["check_in_at"]))
    await copy_rows(session, AuditEntry, sorted(audit_rows, key=lambda row: row["at"]))


async def _assign_billing_columns(session: AsyncSession, visit: DemoVisit) -> Row:
    assignment = await assign_billing(
        session,
        partner_id=visit.contract.partner.id,
        contract_id=visit.contract.id,
        check_in_at=visit.check_in_at,
        timezone=visit.contract.lounge.timezone,
    )
    return asdict(assignment)


def _build_used_voucher(visit: DemoVisit) -> DemoVoucher:
    day = visit.check_in_at.date()
    return DemoVoucher(
        partner_id=visit.contract.partner.id,
        code=visit.document.doc_number,
        valid_from=day - VOUCHER_VALIDITY,
        valid_to=day + VOUCHER_VALIDITY,
        uses_left=0,
        status=VoucherStatus.USED,
    )


def _build_audit_rows(visit: DemoVisit, row: Row) -> Iterator[Row]:
    entity = {"entity": AuditEntity.VISIT, "entity_id": str(visit.id)}
    snapshot = schemas.Visit.model_validate(build_visit_values(visit, visit.check_in_at))
    yield entity | {
        "action": AUDIT_ACTIONS[visit.verdict],
        "user_id": visit.agent_id,
        "at": row["received_at"],
        "after": snapshot.model_dump_json(exclude_none=True, exclude={"id", "revision"}),
        "reason": visit.override_reason,
    }
    if row["check_out_at"] is not None:
        yield entity | {
            "action": AuditAction.CHECKOUT,
            "user_id": visit.agent_id if visit.is_checked_out_by_agent else None,
            "at": row["check_out_at"],
            "before": Jsonb({"state": "open", "checkOutAt": None}),
            "after": Jsonb({"state": "closed", "checkOutAt": row["check_out_at"]}, to_json),
        }
