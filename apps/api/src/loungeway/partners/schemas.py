from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from loungeway.contracts.schemas import Contract
from loungeway.core.schemas import ApiModel, Name, Unique
from loungeway.partners.models import PartnerKind

PartnerCode = Annotated[str, StringConstraints(pattern=r"^[A-Z0-9]{2,3}$")]
CardPrefix = Annotated[str, StringConstraints(pattern=r"^[A-Z0-9]{2,12}$")]


class PartnerInput(ApiModel):
    name: Name
    code: PartnerCode
    colour: Annotated[str, StringConstraints(pattern=r"^#[0-9a-fA-F]{6}$")]
    kind: PartnerKind
    carrier_aliases: Annotated[list[PartnerCode], Field(max_length=20), Unique] = Field(
        default_factory=list
    )
    card_prefixes: Annotated[list[CardPrefix], Field(max_length=20), Unique] = Field(
        default_factory=list
    )


class PartnerUpdate(PartnerInput):
    expected_version: int | None = Field(
        default=None, description="When set, the `version` that the edit started from."
    )


class Partner(ApiModel):
    id: UUID
    name: str
    code: str
    colour: str
    kind: PartnerKind
    active: bool
    carrier_aliases: list[str]
    card_prefixes: list[str]


class PartnerOverview(Partner):
    version: int
    contracts: list[Contract]
    month_visit_count: int = Field(description="Admissions in each lounge's current month.")
