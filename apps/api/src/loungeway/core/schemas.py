"""The base of all API models, and the bounded input types that domains share."""

from datetime import UTC, date, datetime
from typing import Annotated, TypeVar

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_PAGE_SIZE = 200
MIN_YEAR = 2000
MAX_YEAR = 2199
SINGLE_LINE_PATTERN = r"^[^\x00-\x1f\x7f]*$"

Item = TypeVar("Item")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def limit_text(max_length: int, min_length: int = 1) -> StringConstraints:
    """Constrain a string to one trimmed line of the given length."""
    return StringConstraints(
        strip_whitespace=True,
        min_length=min_length,
        max_length=max_length,
        pattern=SINGLE_LINE_PATTERN,
    )


def check_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}, got {value.year}")
    return value


def convert_to_utc(value: datetime) -> datetime:
    """The year is checked first too, because converting year 1 or 9999 can overflow."""
    check_year(value)
    return value.astimezone(UTC)


def remove_duplicates(items: list[Item]) -> list[Item]:
    return list(dict.fromkeys(items))


Name = Annotated[str, limit_text(100)]
ReasonText = Annotated[str, limit_text(500)]
SearchText = Annotated[str, limit_text(100, min_length=0)]
AirportCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]
Day = Annotated[date, AfterValidator(check_year)]
Instant = Annotated[AwareDatetime, AfterValidator(convert_to_utc), AfterValidator(check_year)]
PageSize = Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)]
Unique = AfterValidator(remove_duplicates)
