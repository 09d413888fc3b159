from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import (
    JSON,
    Date,
    Integer,
    LargeBinary,
    TableValuedAlias,
    Text,
    case,
    cast,
    column,
    func,
    insert,
    literal,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.admission.local_time import get_local_date
from loungeway.audit.models import AuditAction, AuditEntity
from loungeway.audit.service import record_audit_entry
from loungeway.auth.actor import Actor
from loungeway.core.csv_import.issues import MAX_REPORTED_ISSUE_COUNT, ImportIssueCode
from loungeway.core.csv_import.schemas import CsvUpload, ImportResult, require_no_issues
from loungeway.core.locks import LockNamespace, acquire_lock
from loungeway.core.process_pool import ProcessPool
from loungeway.core.queries import get_or_raise
from loungeway.lounges.models import Lounge
from loungeway.partners.models import Partner
from loungeway.vouchers.import_parser import ParsedVoucherFile, parse_voucher_file
from loungeway.vouchers.models import Voucher, VoucherStatus
from loungeway.vouchers.schemas import VoucherImportPreview


async def preview_import(
    session: AsyncSession, pool: ProcessPool, partner_id: UUID, upload: CsvUpload, now: datetime
) -> VoucherImportPreview:
    await get_or_raise(session, Partner, partner_id)
    parsed = await _parse_upload(session, pool, upload, now)
    await _log_existing_codes(session, parsed)
    return VoucherImportPreview(
        row_count=parsed.row_count,
        issue_count=parsed.issue_log.issue_count,
        issues=sorted(parsed.issue_log.issues, key=lambda issue: issue.row_number or 0),
        ignored_columns=parsed.ignored_columns,
        sample_rows=parsed.sample_rows,
    )


async def import_vouchers(
    session: AsyncSession,
    pool: ProcessPool,
    actor: Actor,
    partner_id: UUID,
    upload: CsvUpload,
    now: datetime,
) -> ImportResult:
    """Insert every row or none. The rows have no sync version yet: see `publication`."""
    await get_or_raise(session, Partner, partner_id)
    parsed = await _parse_upload(session, pool, upload, now)
    # Concurrent imports of one code would both pass the check, then fail on the unique index.
    await acquire_lock(session, LockNamespace.VOUCHER_IMPORT, "all")
    await _log_existing_codes(session, parsed)
    require_no_issues(parsed.issue_log)

    records = _unpack_records(parsed)
    values = {
        "id": func.gen_random_uuid(),
        "partner_id": literal(partner_id),
        "code": records.c.code,
        "valid_from": records.c.valid_from,
        "valid_to": records.c.valid_to,
        "uses_left": records.c.uses_left,
        "status": case(
            (records.c.uses_left == 0, VoucherStatus.USED.value), else_=VoucherStatus.ISSUED.value
        ),
        "created_at": literal(now),
    }
    await session.execute(insert(Voucher).from_select(list(values), select(*values.values())))
    await record_audit_entry(
        session,
        AuditEntity.VOUCHER_BATCH,
        uuid4(),
        AuditAction.CREATE,
        user_id=actor.user_id,
        at=now,
        after={
            "partnerId": partner_id,
            "fileName": upload.file_name,
            "voucherCount": parsed.row_count,
        },
    )
    return ImportResult(row_count=parsed.row_count)


async def _parse_upload(
    session: AsyncSession, pool: ProcessPool, upload: CsvUpload, now: datetime
) -> ParsedVoucherFile:
    # The earliest date among the lounges, so that a voucher without a start is valid in all.
    timezones = await session.scalars(select(Lounge.timezone).distinct())
    today = min((get_local_date(now, timezone) for timezone in timezones), default=now.date())
    return await pool.run_function(parse_voucher_file, upload.content, upload.date_order, today)


def _unpack_records(parsed: ParsedVoucherFile) -> TableValuedAlias:
    # The driver sends bytes as they are, whereas it would encode a copy of a string.
    records_json = func.convert_from(literal(parsed.records_json, LargeBinary), "UTF8")
    return (
        func.json_to_recordset(cast(records_json, JSON))
        .table_valued(
            column("row_number", Integer),
            column("code", Text),
            column("valid_from", Date),
            column("valid_to", Date),
            column("uses_left", Integer),
        )
        .render_derived(with_types=True)
    )


async def _log_existing_codes(session: AsyncSession, parsed: ParsedVoucherFile) -> None:
    """Codes are unique across partners, so any stored voucher conflicts."""
    records = _unpack_records(parsed)
    result = await session.execute(
        select(records.c.row_number, records.c.code, func.count().over().label("conflict_count"))
        .join_from(records, Voucher, Voucher.code == records.c.code)
        .order_by(records.c.row_number)
        .limit(MAX_REPORTED_ISSUE_COUNT)
    )
    conflicts = result.all()
    for row_number, code, _ in conflicts:
        parsed.issue_log.add_issue(
            ImportIssueCode.EXISTING_CODE, row_number=row_number, column="code", value=code
        )
    if conflicts:
        parsed.issue_log.issue_count += conflicts[0].conflict_count - len(conflicts)
