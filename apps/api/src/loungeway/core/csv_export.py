"""The CSV writer of every export."""

import csv
import io
from collections.abc import Iterable, Sequence
from decimal import Decimal

from fastapi import Response

CsvCell = str | int | Decimal | None

_FORMULA_PREFIXES = ("=", "+", "-", "@")
_CONTROL_PREFIXES = ("\t", "\r", "\n")


class CsvResponse(Response):
    media_type = "text/csv"


def encode_csv(header: Sequence[str], rows: Iterable[Sequence[CsvCell]]) -> bytes:
    """Encode `rows` as UTF-8 with a byte order mark, which Excel needs to detect the encoding."""
    buffer = io.StringIO()
    writer = csv.writer(buffer)
    writer.writerow(header)
    writer.writerows([_format_cell(cell) for cell in row] for row in rows)
    return buffer.getvalue().encode("utf-8-sig")


def create_csv_response(content: bytes, filename: str) -> CsvResponse:
    return CsvResponse(
        content, headers={"Content-Disposition": f'attachment; filename="{filename}"'}
    )


def _format_cell(cell: CsvCell) -> str:
    """Prefix text that a spreadsheet would evaluate with an apostrophe; numbers stay numeric."""
    if cell is None:
        return ""
    if isinstance(cell, Decimal):
        return f"{cell:f}"
    if isinstance(cell, int):
        return str(cell)
    if cell.startswith(_CONTROL_PREFIXES) or cell.lstrip().startswith(_FORMULA_PREFIXES):
        return f"'{cell}"
    return cell
