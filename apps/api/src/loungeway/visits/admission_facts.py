"""Loads the inputs of the admission rules.

This is the hot path of `POST /visits`, so the statements are prebuilt and bypass the ORM.
"""

from dataclasses import dataclass, fields, replace
from datetime import datetime
from typing import Any

from sqlalchemy import any_, bindparam, select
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
from loungeway.visits.occupancy import count_occupancy
from loungeway.vouchers.models import Voucher


@dataclass(frozen=True)
class AdmissionFacts:
    document: AccessDocument
    context: AdmissionContext


def _list_columns(model: type[Base], facts_type: type[Any]) -> list[Any]:
    """Return the columns of `model` that the dataclass `facts_type` has a field for."""
    columns = model.__table__.columns
    return [columns[field.name] for field in fields(facts_type) if field.name in columns]


SELECT_VOUCHER = select(*_list_columns(Voucher, VoucherFacts)).where(
    Voucher.code == bindparam("code")
)
SELECT_PARTNERS = select(*_list_columns(Partner, PartnerFacts)).where(
    (Partner.id == bindparam("partner_id"))
    | (Partner.code == any_(bindparam("carriers", type_=Partner.carrier_aliases.type)))
    | Partner.carrier_aliases.bool_op("&&")(bindparam("carriers"))
)
SELECT_CONTRACTS = (
    select(*_list_columns(Contract, ContractFacts))
    .join_from(Contract, ContractLounge)
    .where(
        ContractLounge.lounge_id == bindparam("lounge_id"),
        Contract.partner_id == any_(bindparam("partner_ids")),
        Contract.valid_to >= bindparam("today"),
    )
)
SELECT_FLIGHT = select(*_list_columns(FlightStatus, FlightFacts)).where(
    FlightStatus.flight_no == bindparam("flight_no"),
    FlightStatus.date == bindparam("flight_date"),
    FlightStatus.from_airport == bindparam("from_airport"),
)
SELECT_PRIOR_VISITS = (
    select(*_list_columns(Visit, PriorVisit))
    .join_from(Visit, Lounge)
    .where(
        Visit.doc_number == bindparam("doc_number"),
        Visit.flight_date == bindparam("flight_date"),
        Lounge.airport_iata == bindparam("airport"),
    )
)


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
    partners = await _load_partners(connection, document, voucher)
    document = normalize_document(document, partners, today)
    if document.flight_no and document.from_airport is None:
        document = replace(document, from_airport=lounge.airport_iata)
    contracts = await connection.execute(
        SELECT_CONTRACTS,
        {"lounge_id": lounge.id, "partner_ids": [item.id for item in partners], "today": today},
    )
    prior_visits = await connection.execute(
        SELECT_PRIOR_VISITS,
        {
            "doc_number": document.doc_number,
            "flight_date": document.flight_date,
            "airport": lounge.airport_iata,
        },
    )
    flight = await _load_flight(connection, document)
    context = AdmissionContext(
        lounge=LoungeFacts(
            id=lounge.id,
            airport_iata=lounge.airport_iata,
            timezone=lounge.timezone,
            capacity=lounge.capacity,
        ),
        partners=partners,
        contracts=[ContractFacts(**row._asdict(), lounge_ids=[lounge.id]) for row in contracts],
        voucher=voucher,
        flight=_rewind_flight(flight, at) if flight and is_past else flight,
        prior_visits=[PriorVisit(**row._asdict()) for row in prior_visits],
        occupancy=await count_occupancy(session, lounge.id, at, is_past=is_past),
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


async def _load_partners(
    connection: AsyncConnection, document: AccessDocument, voucher: VoucherFacts | None
) -> list[PartnerFacts]:
    flight_carrier = get_flight_carrier(normalize_flight_number(document.flight_no or "") or "")
    carriers = (document.carrier, document.frequent_flyer_carrier, flight_carrier)
    rows = await connection.execute(
        SELECT_PARTNERS,
        {
            "partner_id": voucher.partner_id if voucher else document.partner_id,
            "carriers": [carrier for carrier in carriers if carrier],
        },
    )
    return [PartnerFacts(**row._asdict()) for row in rows]


async def _load_flight(connection: AsyncConnection, document: AccessDocument) -> FlightFacts | None:
    if document.flight_no is None:
        return None
    result = await connection.execute(
        SELECT_FLIGHT,
        {
            "flight_no": document.flight_no,
            "flight_date": document.flight_date,
            "from_airport": document.from_airport,
        },
    )
    row = result.first()
    return FlightFacts(**row._asdict()) if row else None


def _rewind_flight(flight: FlightFacts, at: datetime) -> FlightFacts:
    """Undo a departure after `at`: a visit is often uploaded after its flight has left."""
    if flight.status == FlightState.DEPARTED and flight.departure_time > at:
        return replace(flight, status=FlightState.SCHEDULED)
    return flight
