"""Inserts committed rows with valid defaults; a test passes only the values that matter to it."""

from datetime import date, timedelta
from decimal import Decimal
from itertools import count

from passlib.hash import argon2
from pydantic_core import to_jsonable_python

from loungeway.audit.models import AuditEntry
from loungeway.contracts.models import Contract, ContractLounge
from loungeway.core.change_counter import allocate_sync_version
from loungeway.flights.models import FlightStatus
from loungeway.lounges.models import Lounge
from loungeway.partners.models import Partner
from loungeway.users.models import LoungeAssignment, Role, User
from loungeway.visits.models import Visit
from loungeway.vouchers.models import Voucher

PASSWORD = "correct horse battery"
PASSWORD_HASH = argon2.using(rounds=1, memory_cost=64, parallelism=1).hash(PASSWORD)


class Factory:
    def __init__(self, session_factory, clock):
        self.session_factory = session_factory
        self.clock = clock
        self.sequence = count(1)

    async def insert_row(self, model, defaults, overrides):
        async with self.session_factory.begin() as session:
            if hasattr(model, "version"):
                defaults = defaults | {"version": await allocate_sync_version(session)}
            row = model(**(defaults | overrides))
            session.add(row)
        return row

    async def create_lounge(self, **overrides):
        defaults = {
            "name": "Skyline Lounge",
            "airport_iata": "LHR",
            "terminal": "Terminal 2",
            "capacity": 50,
            "lat": 51.47,
            "lng": -0.45,
            "timezone": "Europe/London",
        }
        return await self.insert_row(Lounge, defaults, overrides)

    async def create_user(self, role="agent", lounges=(), **overrides):
        number = next(self.sequence)
        defaults = {
            "email": f"{role}{number}@example.com",
            "name": f"Test {role} {number}",
            "role": Role(role),
            "password_hash": PASSWORD_HASH,
            "created_at": self.clock(),
            "assignments": [LoungeAssignment(lounge_id=lounge.id) for lounge in lounges],
        }
        return await self.insert_row(User, defaults, overrides)

    async def create_partner(self, **overrides):
        defaults = {"name": "Aurora Air", "code": "A7", "colour": "#0e7490", "kind": "airline"}
        return await self.insert_row(Partner, defaults, overrides)

    async def create_contract(self, partner, lounges, **overrides):
        defaults = {
            "partner_id": partner.id,
            "lounges": [ContractLounge(lounge_id=lounge.id) for lounge in lounges],
            "name": "Business",
            "valid_from": date(2026, 1, 1),
            "valid_to": date(2028, 12, 31),
            "doc_types": ["boardingPass"],
            "cabins": ["J"],
            "tiers": [],
            "guest_allowance": 1,
            "guest_fee": Decimal(25),
            "visit_rate": Decimal(40),
            "currency": "GBP",
            "max_stay_h": 3,
            "status": "active",
        }
        return await self.insert_row(Contract, defaults, overrides)

    async def create_voucher(self, partner, **overrides):
        defaults = {
            "partner_id": partner.id,
            "code": f"VOUCHER{next(self.sequence):04}",
            "valid_from": date(2026, 1, 1),
            "valid_to": date(2028, 12, 31),
            "uses_left": 1,
            "status": "issued",
            "created_at": self.clock(),
        }
        return await self.insert_row(Voucher, defaults, overrides)

    async def create_flight(self, **overrides):
        defaults = {
            "flight_no": "A7412",
            "date": self.clock().date(),
            "from_airport": "LHR",
            "to_airport": "JFK",
            "status": "scheduled",
            "sched": self.clock() + timedelta(hours=2),
            "fetched_at": self.clock(),
        }
        return await self.insert_row(FlightStatus, defaults, overrides)

    async def create_visit(self, lounge, agent, contract=None, **overrides):
        """An open, admitted visit, without an audit entry or a billing period."""
        check_in_at = overrides.get("check_in_at", self.clock())
        defaults = {
            "lounge_id": lounge.id,
            "agent_id": agent.id,
            "doc_type": "boardingPass",
            "doc_number": f"PNR{next(self.sequence):03}",
            "customer_name": "FERREIRA/ISABEL MRS",
            "flight_no": "A7412",
            "flight_date": check_in_at.date(),
            "from_airport": lounge.airport_iata,
            "source": "camera",
            "verdict": "admitted",
            "state": "open",
            "check_in_at": check_in_at,
            "received_at": check_in_at,
            "last_entry_at": check_in_at,
            "stay_until": check_in_at + timedelta(hours=3),
        }
        if contract:
            defaults |= {
                "partner_id": contract.partner_id,
                "contract_id": contract.id,
                "visit_rate": contract.visit_rate,
                "guest_fee": contract.guest_fee,
                "currency": contract.currency,
            }
        return await self.insert_row(Visit, defaults, overrides)

    async def create_audit_entry(
        self, entity, entity_id, action, before=None, after=None, **overrides
    ):
        defaults = {
            "entity": entity,
            "entity_id": str(entity_id),
            "action": action,
            "at": self.clock(),
            "before": to_jsonable_python(before),
            "after": to_jsonable_python(after),
        }
        return await self.insert_row(AuditEntry, defaults, overrides)
