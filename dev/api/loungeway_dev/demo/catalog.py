"""The demo operator's lounges, staff and partners. All of them are invented."""

from dataclasses import dataclass, field
from functools import lru_cache
from uuid import NAMESPACE_URL, UUID, uuid5

from loungeway.lounges.models import LOCATION_RADIUS_M
from loungeway.lounges.schemas import Lounge
from loungeway.partners.models import PartnerKind
from loungeway.users.models import Role

PASSWORD = "loungeway-demo"
OPERATOR_NAME = "Skyline Hospitality Ltd"
OPERATOR_ADDRESS = "1 Example Way\nHounslow TW6 0XX\nUnited Kingdom"


@lru_cache
def derive_id(key: str) -> UUID:
    """Return the same id for the same key, so a later start recognizes its own rows."""
    return uuid5(NAMESPACE_URL, f"https://loungeway.example/{key}")


@dataclass(frozen=True)
class DemoUser:
    name: str
    email: str
    role: Role
    lounges: list[Lounge]
    active: bool = True

    @property
    def id(self) -> UUID:
        return derive_id(self.email)


@dataclass(frozen=True)
class DemoPartner:
    name: str
    code: str
    colour: str
    kind: PartnerKind
    card_prefixes: list[str] = field(default_factory=list)

    @property
    def id(self) -> UUID:
        return derive_id(self.code)


SKYLINE = Lounge(
    id=derive_id("skyline"),
    name="Skyline Lounge",
    airport_iata="LHR",
    terminal="Terminal 2",
    capacity=120,
    lat=51.4697,
    lng=-0.4497,
    radius_m=LOCATION_RADIUS_M,
    timezone="Europe/London",
)
HARBOUR = Lounge(
    id=derive_id("harbour"),
    name="Harbour Lounge",
    airport_iata="SIN",
    terminal="Terminal 3",
    capacity=45,
    lat=1.3554,
    lng=103.9865,
    radius_m=LOCATION_RADIUS_M,
    timezone="Asia/Singapore",
)
SUMMIT = Lounge(
    id=derive_id("summit"),
    name="Summit Lounge",
    airport_iata="DEN",
    terminal="Concourse A",
    capacity=80,
    lat=None,
    lng=None,
    radius_m=LOCATION_RADIUS_M,
    timezone="America/Denver",
)
LOUNGES = [SKYLINE, HARBOUR, SUMMIT]
OPERATING_LOUNGES = [SKYLINE, HARBOUR]

AGENT = DemoUser("Elena Rossi", "agent@loungeway.example", Role.AGENT, LOUNGES)
SUPERVISOR = DemoUser("Marcus Bell", "supervisor@loungeway.example", Role.SUPERVISOR, LOUNGES)
ADMIN = DemoUser("Nadia Karim", "admin@loungeway.example", Role.ADMIN, LOUNGES)
TEST_LOGINS = [AGENT, SUPERVISOR, ADMIN]
USERS = [
    *TEST_LOGINS,
    DemoUser("Jamie Thornton", "skyline.agent@loungeway.example", Role.AGENT, [SKYLINE]),
    DemoUser("Wei Ling Tan", "harbour.agent@loungeway.example", Role.AGENT, [HARBOUR]),
    DemoUser("Peter Novak", "disabled@loungeway.example", Role.AGENT, [SKYLINE], active=False),
]

AURORA = DemoPartner("Aurora Air", "A7", "#0e7490", PartnerKind.AIRLINE)
MERIDIAN = DemoPartner("Meridian Airways", "M4", "#1d4ed8", PartnerKind.AIRLINE)
SOLARIS = DemoPartner("Solaris", "S9", "#c2410c", PartnerKind.AIRLINE)
VOYAGER = DemoPartner("Voyager Club", "VC", "#334155", PartnerKind.LOYALTY, ["6041"])
ATLAS = DemoPartner("Atlas Card", "AT", "#9d174d", PartnerKind.CARD)
HALO = DemoPartner("Halo Vouchers", "HV", "#4d7c0f", PartnerKind.VOUCHER_ISSUER)
PARTNERS = [AURORA, MERIDIAN, SOLARIS, VOYAGER, ATLAS, HALO]
