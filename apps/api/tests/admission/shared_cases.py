"""Loads the cases in `test-data/`, which the app's test suite runs too."""

import json
from pathlib import Path
from uuid import UUID

from pydantic import TypeAdapter
from pydantic.alias_generators import to_snake

TEST_DATA_DIRECTORY = Path(__file__).parents[4] / "test-data"


def load_cases(file_name):
    """Return the file with snake_case keys, and with each readable id converted to a UUID."""
    return json.loads(
        (TEST_DATA_DIRECTORY / file_name).read_text(encoding="utf-8"), object_hook=_convert_object
    )


def build(data_class, fields):
    return TypeAdapter(data_class).validate_python(fields)


def _convert_object(fields):
    converted = {to_snake(key): value for key, value in fields.items()}
    for key, value in converted.items():
        if key.endswith("_ids"):
            converted[key] = [_to_uuid(name) for name in value]
        elif (key == "id" or key.endswith("_id")) and value is not None:
            converted[key] = _to_uuid(value)
    return converted


def _to_uuid(name):
    """The conversion preserves order, because contract ids break billing ties."""
    return UUID(bytes=name.encode().ljust(16, b"\0"))
