"""Loads the inputs of the admission rules.

This is the hot path of `POST /visits`, where each statement costs more in Python than in
PostgreSQL. So the statements are prebuilt, bypass the ORM, and load several kinds of facts each.
"""

from collections.abc import Sequence
from dataclasses import dataclass, fields, replace
from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Column, RowMapping, Select, any_, bindparam, join, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from loungeway.admission.documents import normalize_document
from loungeway.admission.local_time import get_local_date
from loungeway.admission.normalization import (
    get_flight_carrier,
    normalize_code,
    normalize_flight_number,
)
from loungeway.admission.types import (
    AccessDocument,
    AdmissionContext,
    ContractFacts,
    FlightFacts,
    LoungeFacts,
    PartnerFacts,
    PriorVisit,
    VoucherFacts,
)
from loungeway.auth.actor import AssignedLounge
from loungeway.contracts.models import Contract, ContractLounge, DocType
from loungeway.core.models import Base
from loungeway.flights.models import FlightState, FlightStatus
from loungeway.lounges.models import Lounge
from loungeway.partners.models import Partner
from loungeway.visits.models import Visit
from loungeway.visits.occupancy import (
    COUNT_CURRENT_OCCUPANCY,
    COUNT_PAST_OCCUPANCY,
    build_occupancy_parameters,
)
from loungeway.vouchers.models import Voucher


@dataclass(frozen=True)
class AdmissionFacts:
    document: AccessDocument
    context: AdmissionContext


def _list_columns(model: type[Base], facts_type: type[Any]) -> list[Column[Any]]:
    """Return the columns of `model` that the dataclass `facts_type` has a field for."""
    columns = Base.metadata.tables[model.__tablename__].columns
    return [columns[field.name] for field in fields(facts_type) if field.name in columns]


PARTNER_COLUMNS = _list_columns(Partner, PartnerFacts)
CONTRACT_COLUMNS = _list_columns(Contract, ContractFacts)
FLIGHT_COLUMNS = _list_columns(FlightStatus, FlightFacts)
PRIOR_VISIT_COLUMNS = _list_columns(Visit, PriorVisit)

SELECT_VOUCHER = select(*_list_columns(Voucher, VoucherFacts)).where(
    Voucher.code == bindparam("code")
)
# One row per contract, or one row with NULL contract columns for a partner that has none.
SELECT_PARTNERS_AND_CONTRACTS = (
    select(*PARTNER_COLUMNS, *CONTRACT_COLUMNS)
    .outerjoin_from(
        Partner,
        join(Contract, ContractLounge),
        (Contract.partner_id == Partner.id)
        & (ContractLounge.lounge_id == bindparam("lounge_id"))
        & (Contract.valid_to >= bindparam("today")),
    )
    .where(
        (Partner.id == bindparam("partner_id"))
        | (Partner.code == any_(bindparam("carriers", type_=Partner.carrier_aliases.type)))
        | Partner.carrier_aliases.bool_op("&&")(bindparam("carriers"))
    )
)


def _select_activity(occupancy_statement: Select[Any]) -> Select[*tuple[Any, ...]]:
    """Select the occupancy, the flight and the prior visits: one row per visit, at least one."""
    occupancy = occupancy_statement.subquery()
    return (
        select(occupancy, *FLIGHT_COLUMNS, *PRIOR_VISIT_COLUMNS)
        .select_from(occupancy)
        .outerjoin(
            FlightStatus,
            (FlightStatus.flight_no == bindparam("flight_no"))
            & (FlightStatus.date == bindparam("flight_date"))
            & (FlightStatus.from_airport == bindparam("from_airport")),
        )
        .outerjoin(
            join(Visit, Lounge),
            (Visit.doc_number == bindparam("doc_number"))
            & (Visit.flight_date == bindparam("flight_date"))
            & (Lounge.airport_iata == bindparam("airport")),
        )
    )


SELECT_CURRENT_ACTIVITY = _select_activity(COUNT_CURRENT_OCCUPANCY)
SELECT_PAST_ACTIVITY = _select_activity(COUNT_PAST_OCCUPANCY)


async def load_admission_facts(
    session: AsyncSession,
    lounge: AssignedLounge,
    document: AccessDocument,
    at: datetime,
    *,
    is_past: bool,
) -> AdmissionFacts:
    """Normalize `document` and load its context at `at`. The caller holds the airport's lock."""
    connection = await session.connection()
    today = get_local_date(at, lounge.timezone)
    voucher = await _load_voucher(connection, document)
    partners, contracts = await _load_partners_and_contracts(
        connection, lounge.id, document, voucher, today
    )
    document = normalize_document(document, partners, today)
    if document.flight_no and document.from_airport is None:
        document = replace(document, from_airport=lounge.airport_iata)
    result = await connection.execute(
        SELECT_PAST_ACTIVITY if is_past else SELECT_CURRENT_ACTIVITY,
        {
            **build_occupancy_parameters(lounge.id, at),
            "flight_no": document.flight_no,
            "flight_date": document.flight_date,
            "from_airport": document.from_airport,
            "doc_number": document.doc_number,
            "airport": lounge.airport_iata,
        },
    )
    rows = result.mappings().all()
    flights = [FlightFacts(**values) for values in _list_values(rows, FLIGHT_COLUMNS)]
    flight = flights[0] if flights else None
    context = AdmissionContext(
        lounge=LoungeFacts(
            id=lounge.id,
            airport_iata=lounge.airport_iata,
            timezone=lounge.timezone,
            capacity=lounge.capacity,
        ),
        partners=partners,
        contracts=contracts,
        voucher=voucher,
        flight=_undo_later_departure(flight, at) if flight and is_past else flight,
        prior_visits=[PriorVisit(**values) for values in _list_values(rows, PRIOR_VISIT_COLUMNS)],
        occupancy=rows[0]["occupancy"],
    )
    return AdmissionFacts(document, context)


async def lock_voucher(session: AsyncSession, facts: AdmissionFacts) -> AdmissionFacts:
    """Lock the voucher's row and reread it: another airport's desk may have spent it."""
    result = await session.execute(
        SELECT_VOUCHER.with_for_update(key_share=True), {"code": facts.document.doc_number}
    )
    voucher = VoucherFacts(**result.one()._asdict())
    return replace(facts, context=replace(facts.context, voucher=voucher))


async def _load_voucher(
    connection: AsyncConnection, document: AccessDocument
) -> VoucherFacts | None:
    if document.doc_type != DocType.VOUCHER:
        return None
    result = await connection.execute(SELECT_VOUCHER, {"code": normalize_code(document.doc_number)})
    row = result.first()
    return VoucherFacts(**row._asdict()) if row else None


async def _load_partners_and_contracts(
    connection: AsyncConnection,
    lounge_id: UUID,
    document: AccessDocument,
    voucher: VoucherFacts | None,
    today: date,
) -> tuple[list[PartnerFacts], list[ContractFacts]]:
    flight_carrier = get_flight_carrier(normalize_flight_number(document.flight_no or "") or "")
    carriers = (document.carrier, document.frequent_flyer_carrier, flight_carrier)
    result = await connection.execute(
        SELECT_PARTNERS_AND_CONTRACTS,
        {
            "partner_id": voucher.partner_id if voucher else document.partner_id,
            "carriers": [carrier for carrier in carriers if carrier],
            "lounge_id": lounge_id,
            "today": today,
        },
    )
    rows = result.mappings().all()
    partners = {
        values["id"]: PartnerFacts(**values) for values in _list_values(rows, PARTNER_COLUMNS)
    }
    contracts = [
        ContractFacts(**values, lounge_ids=[lounge_id])
        for values in _list_values(rows, CONTRACT_COLUMNS)
    ]
    return list(partners.values()), contracts


def _list_values(rows: Sequence[RowMapping], columns: list[Column[Any]]) -> list[dict[str, Any]]:
    """Return `columns` by name for each row, except where their outer join matched nothing."""
    records = ({column.name: row[column] for column in columns} for row in rows)
    return [record for record in records if any(value is not None for value in record.values())]


def _undo_later_departure(flight: FlightFacts, at: datetime) -> FlightFacts:
    """Undo a departure after `at`: a visit is often uploaded after its flight has left."""
    if flight.status == FlightState.DEPARTED and flight.departure_time > at:
        return replace(flight, status=FlightState.SCHEDULED)
    return flight
