"""Audited PDF and CSV exports of a statement."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.audit.models import AuditAction, AuditEntity
from loungeway.audit.service import record_audit_entry
from loungeway.billing.lines import list_lines
from loungeway.billing.pdf.statement import render_statement_pdf
from loungeway.billing.schemas import Statement, StatementLine, StatementLinePage
from loungeway.billing.statement_csv import render_statement_csv
from loungeway.core.context import AppContext
from loungeway.core.paging import PageQuery
from loungeway.core.schemas import MAX_PAGE_SIZE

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
    pages = await _read_pages(session, statement)
    # Return the connection to the pool while the file is rendered.
    await session.commit()
    content = await context.process_pool.run_function(_render, export_format, statement, pages)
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


async def _read_pages(session: AsyncSession, statement: Statement) -> list[str]:
    """Return the lines as JSON pages.

    Admissions run between two pages, and strings cost this process almost nothing to pickle.
    """
    pages = []
    query = PageQuery(limit=MAX_PAGE_SIZE)
    while True:
        page = await list_lines(session, statement, query)
        pages.append(page.model_dump_json())
        if page.next_cursor is None:
            return pages
        query.cursor = page.next_cursor


def _render(export_format: ExportFormat, statement: Statement, pages: Sequence[str]) -> bytes:
    lines = [line for page in pages for line in StatementLinePage.model_validate_json(page).items]
    return _RENDERERS[export_format](statement, lines)
