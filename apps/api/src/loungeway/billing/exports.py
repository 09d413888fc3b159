"""Audited PDF and CSV exports of a statement."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.audit.models import AuditAction, AuditEntity
from loungeway.audit.service import record_audit_entry
from loungeway.billing.lines import load_rows_json, parse_lines
from loungeway.billing.pdf.statement import render_statement_pdf
from loungeway.billing.schemas import Statement, StatementLine
from loungeway.billing.statement_csv import render_statement_csv
from loungeway.core.context import AppContext

ExportFormat = Literal["pdf", "csv"]

_RENDERERS: dict[ExportFormat, Callable[[Statement, Sequence[StatementLine]], bytes]] = {
    "pdf": render_statement_pdf,
    "csv": render_statement_csv,
}


@dataclass(frozen=True)
class ExportedFile:
    name: str
    content: bytes


async def export_statement(
    session: AsyncSession,
    context: AppContext,
    statement: Statement,
    export_format: ExportFormat,
    *,
    user_id: UUID,
) -> ExportedFile:
    rows_json = await load_rows_json(session, statement)
    # Return the connection to the pool while the file is rendered.
    await session.commit()
    content = await context.process_pool.run_function(_render, export_format, statement, rows_json)
    await record_audit_entry(
        session,
        AuditEntity.BILLING_PERIOD,
        statement.period_id,
        AuditAction.EXPORT,
        user_id=user_id,
        at=context.clock(),
        after={"format": export_format, **statement.summarize_for_audit()},
    )
    number = statement.statement_number or "draft"
    stem = f"{statement.partner_code}-{statement.month}-{statement.currency}-{number}"
    return ExportedFile(f"{stem}.{export_format}", content)


def _render(export_format: ExportFormat, statement: Statement, rows_json: str) -> bytes:
    return _RENDERERS[export_format](statement, parse_lines(statement, rows_json))
