"""Pages the changes to partners, contracts and vouchers in commit order."""

from typing import NamedTuple, TypeVar
from uuid import UUID

from sqlalchemy import BigInteger, exists, literal, or_, select, text, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.admission.normalization import hash_voucher_code
from loungeway.contracts.models import Contract
from loungeway.core.models import ChangeCounter
from loungeway.partners.models import Partner
from loungeway.sync.schemas import PolicyContract, PolicyPartner, PolicyVoucher, SyncPage, SyncQuery
from loungeway.vouchers.models import Voucher

PolicyRow = TypeVar("PolicyRow", Partner, Contract, Voucher)


class Position(NamedTuple):
    version: int
    id: UUID


START = Position(0, UUID(int=0))

# A restore changes at least one of these: `pg_restore` recreates the table, and recovery from the
# write-ahead log or the promotion of a replica starts a new timeline.
SELECT_DATABASE_ID = text(
    "SELECT md5(concat_ws('-', 'change_counter'::regclass::oid, system_identifier, timeline_id))"
    " FROM pg_control_system(), pg_control_checkpoint()"
)


async def list_changes(session: AsyncSession, query: SyncQuery) -> SyncPage:
    # Each statement has its own snapshot. Without this upper bound, a voucher read by the last
    # one could move the cursor past a partner that was committed after the first.
    max_version = await session.scalar(select(ChangeCounter.version)) or 0
    database_id = await session.scalar(SELECT_DATABASE_ID)
    since, cursor_database_id = _parse_cursor(query.since) if query.since else (START, None)
    is_reset = cursor_database_id not in (None, database_id) or (
        since != START and not await _has_change(session, since)
    )
    if is_reset:
        since = START
    row_limit = query.limit + 1
    changes: list[Partner | Contract | Voucher] = [
        *await _list_rows(session, Partner, since, max_version, row_limit),
        *await _list_rows(session, Contract, since, max_version, row_limit),
        *await _list_rows(session, Voucher, since, max_version, row_limit),
    ]
    rows = sorted(changes, key=_get_position)[: query.limit]
    position = _get_position(rows[-1]) if rows else since
    contracts = [row for row in rows if isinstance(row, Contract)]
    return SyncPage(
        partners=[PolicyPartner.model_validate(row) for row in rows if isinstance(row, Partner)],
        contracts=[
            PolicyContract.model_validate(row)
            for row in contracts
            if query.lounge_id in row.lounge_ids
        ],
        removed_contract_ids=[row.id for row in contracts if query.lounge_id not in row.lounge_ids],
        vouchers=[_build_voucher(row) for row in rows if isinstance(row, Voucher)],
        cursor=f"{position.version}-{position.id.hex}-{database_id}",
        has_more=len(changes) > query.limit,
        is_reset=is_reset,
    )


def _parse_cursor(cursor: str) -> tuple[Position, str | None]:
    version, row_id, *database_id = cursor.split("-")
    return Position(int(version), UUID(row_id)), next(iter(database_id), None)


async def _has_change(session: AsyncSession, position: Position) -> bool:
    """Rows are never deleted and versions only rise, so only a restore can lose a change.

    This finds the restores that keep the database id, such as that of a disk snapshot.
    """
    row_checks = [
        exists().where(model.id == position.id, model.version >= position.version)
        for model in (Partner, Contract, Voucher)
    ]
    return bool(await session.scalar(select(or_(*row_checks))))


def _get_position(row: Partner | Contract | Voucher) -> Position:
    return Position(row.version or 0, row.id)


async def _list_rows(
    session: AsyncSession, model: type[PolicyRow], since: Position, max_version: int, limit: int
) -> list[PolicyRow]:
    lower_bound = tuple_(literal(since.version, BigInteger), literal(since.id))
    statement = (
        select(model)
        .where(tuple_(model.version, model.id) > lower_bound, model.version <= max_version)
        .order_by(model.version, model.id)
        .limit(limit)
    )
    return list(await session.scalars(statement))


def _build_voucher(voucher: Voucher) -> PolicyVoucher:
    return PolicyVoucher(
        id=voucher.id,
        partner_id=voucher.partner_id,
        code_hash=hash_voucher_code(voucher.code),
        valid_from=voucher.valid_from,
        valid_to=voucher.valid_to,
        uses_left=voucher.uses_left,
        status=voucher.status,
    )
