"""Invented customers."""

from dataclasses import dataclass
from random import Random

from anyascii import anyascii

from loungeway.admission.names import BARCODE_NAME_LENGTH

_WOMEN = (
    "Amara Sofia Mei Priya Claire Isabel Ingrid Leila Hannah Yuki Zoë Camila Freya Aisha İpek "
    "Marta Chloé Noor Astrid Lucía Grace Anika Olivia Thandi"
)
_MEN = (
    "Łukasz Daniel Henrik Omar Tomás Kenji Mateo Arjun Felix Samuel Jonas Wei Rafael Idris Nikolai "
    "Émile Kwame Oliver Marco Tariq Søren Hugo Ravi Liam"
)
_SURNAMES = (
    "Okafor Nowak Marchetti Reyes Tanaka Lund Raman Haddad Dubois Vega Ferreira Lindqvist Osei "
    "Whitfield Castellanos Yılmaz Brennan Novak Sato Mehta Albrecht Moreau Kowalski Adeyemi Chen "
    "Fitzgerald Varga Santos Eriksen Rahman Delacroix Petrov Nakamura Müller Aziz Holloway Costa "
    "Sinclair Banerjee Jansen Mbeki Larsen Quintero Ashworth Kim Romano Vandenberg Navarro"
)
_GIVEN_NAMES = [(name, "MS") for name in _WOMEN.split()] + [(name, "MR") for name in _MEN.split()]
_SURNAME_LIST = _SURNAMES.split()
_CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"


@dataclass(frozen=True)
class Customer:
    given_name: str
    surname: str
    title: str

    @property
    def full_name(self) -> str:
        return f"{self.given_name} {self.surname}"

    @property
    def pass_name(self) -> str:
        """The name as a boarding pass encodes it, such as `NOWAK/LUKASZ MR`."""
        name = anyascii(f"{self.surname}/{self.given_name}").upper()
        titled_name = f"{name} {self.title}"
        return (
            titled_name if len(titled_name) <= BARCODE_NAME_LENGTH else name[:BARCODE_NAME_LENGTH]
        )


def pick_customer(random: Random) -> Customer:
    given_name, title = random.choice(_GIVEN_NAMES)
    return Customer(given_name, random.choice(_SURNAME_LIST), title)


def generate_code(random: Random, length: int) -> str:
    return "".join(random.choices(_CODE_ALPHABET, k=length))


def pick_seat(random: Random) -> str:
    return f"{random.randint(1, 14)}{random.choice('ACDF')}"
