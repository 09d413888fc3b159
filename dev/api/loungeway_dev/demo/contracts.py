"""The demo contracts and the vouchers with fixed codes."""

from dataclasses import dataclass, field
from datetime import date, time, timedelta
from decimal import Decimal
from functools import partial
from uuid import UUID

from loungeway.contracts.models import ContractStatus, DocType
from loungeway.contracts.schemas import Contract
from loungeway.lounges.schemas import Lounge
from loungeway.vouchers.models import VoucherStatus
from loungeway_dev.demo.catalog import (
    ATLAS,
    AURORA,
    HALO,
    HARBOUR,
    MERIDIAN,
    SKYLINE,
    SOLARIS,
    VOYAGER,
    DemoPartner,
    derive_id,
)

FIRST_CABINS = ["F", "A", "P"]
BUSINESS_CABINS = ["J", "C", "D", "I", "Z"]
NEXT_DAY_CUTOFF_TIME = time(6)


@dataclass(frozen=True)
class DemoContract:
    partner: DemoPartner
    name: str
    visit_rate: Decimal
    doc_types: list[DocType]
    # The relative share of its lounge's visits that this contract admits.
    visit_weight: int
    valid_from: date
    valid_to: date
    lounge: Lounge
    currency: str
    cabins: list[str] = field(default_factory=list)
    tiers: list[str] = field(default_factory=list)
    guest_allowance: int = 1
    guest_fee: Decimal = Decimal(25)
    max_stay_h: float = 3

    @property
    def id(self) -> UUID:
        return derive_id(f"{self.partner.code}/{self.name}")

    def build_schema(self) -> Contract:
        return Contract(
            **vars(self),
            id=self.id,
            partner_id=self.partner.id,
            lounge_ids=[self.lounge.id],
            next_day_cutoff_time=NEXT_DAY_CUTOFF_TIME,
            status=ContractStatus.ACTIVE,
            version=1,
        )


@dataclass(frozen=True)
class DemoVoucher:
    partner_id: UUID
    code: str
    valid_from: date
    valid_to: date
    uses_left: int
    status: VoucherStatus

    @property
    def id(self) -> UUID:
        return derive_id(self.code)


def build_contracts(today: date) -> list[DemoContract]:
    valid_from = date((today - timedelta(days=120)).year, 1, 1)
    valid_to = date(today.year + 1, 12, 31)
    london = partial(
        DemoContract, lounge=SKYLINE, currency="GBP", valid_from=valid_from, valid_to=valid_to
    )
    singapore = partial(london, lounge=HARBOUR, currency="USD", guest_fee=Decimal(30))
    passes = [DocType.BOARDING_PASS]
    passes_and_cards = [DocType.BOARDING_PASS, DocType.LOYALTY_CARD]
    cards = [DocType.LOYALTY_CARD, DocType.MEMBERSHIP]
    vouchers = [DocType.VOUCHER]
    premium_cabins = FIRST_CABINS + BUSINESS_CABINS
    club_tiers = ["Gold", "Platinum"]

    return [
        london(AURORA, f"Business {today.year}", Decimal(40), passes, 27, cabins=BUSINESS_CABINS),
        london(
            AURORA,
            "First and Gold",
            Decimal(48),
            passes_and_cards,
            7,
            cabins=FIRST_CABINS,
            tiers=["Gold"],
            guest_allowance=2,
        ),
        london(
            MERIDIAN, "Premium cabins", Decimal(42), passes_and_cards, 23, cabins=premium_cabins
        ),
        london(MERIDIAN, "Delay vouchers", Decimal(30), vouchers, 2, guest_allowance=0),
        london(
            SOLARIS,
            "Business",
            Decimal(38),
            passes,
            12,
            cabins=BUSINESS_CABINS,
            valid_to=today + timedelta(days=19),
        ),
        london(VOYAGER, "Gold and Platinum", Decimal(27), cards, 16, tiers=club_tiers),
        london(
            ATLAS,
            "Infinite cardholders",
            Decimal(24),
            [DocType.MEMBERSHIP],
            8,
            tiers=["Infinite"],
            guest_allowance=0,
        ),
        london(HALO, "Day pass", Decimal(32), vouchers, 5, guest_allowance=0),
        singapore(AURORA, "Singapore premium", Decimal(52), passes, 60, cabins=premium_cabins),
        singapore(VOYAGER, "Singapore members", Decimal(34), cards, 30, tiers=club_tiers),
        singapore(HALO, "Singapore day pass", Decimal(39), vouchers, 10, guest_allowance=0),
    ]


def build_fixed_vouchers(today: date) -> list[DemoVoucher]:
    start, end = today - timedelta(days=60), today + timedelta(days=365)
    return [
        DemoVoucher(HALO.id, "HALOMULTI", start, end, 500, VoucherStatus.ISSUED),
        DemoVoucher(HALO.id, "HALOSINGLE", start, end, 1, VoucherStatus.ISSUED),
        DemoVoucher(HALO.id, "HALOUSED", start, end, 0, VoucherStatus.USED),
        DemoVoucher(HALO.id, "HALOVOID", start, end, 1, VoucherStatus.VOID),
        DemoVoucher(
            HALO.id, "HALOEXPIRED", start, today - timedelta(days=7), 1, VoucherStatus.ISSUED
        ),
    ]
