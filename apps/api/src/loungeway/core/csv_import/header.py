import csv
import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass

DELIMITERS = ",;\t|"
# Titles and export details may precede the header.
MAX_HEADER_LINE_COUNT = 30
MAX_HEADER_LINE_LENGTH = 10_000


@dataclass(frozen=True)
class Column:
    name: str
    aliases: tuple[str, ...] = ()
    is_required: bool = True


@dataclass(frozen=True)
class Header:
    line_index: int
    delimiter: str
    titles: list[str]
    # Parallel to `titles`; None stands for a title that matches no column.
    column_names: list[str | None]

    @property
    def match_count(self) -> int:
        return len(set(self.column_names) - {None})

    @property
    def ignored_titles(self) -> list[str]:
        pairs = zip(self.titles, self.column_names, strict=True)
        return [title for title, column_name in pairs if title and column_name is None]


def normalize_keyword(text: str) -> str:
    """Keep only letters and digits, in lower case and without accents: `Código_1` is `codigo1`."""
    return re.sub(r"[^a-z0-9]", "", unicodedata.normalize("NFKD", text).casefold())


def find_header(lines: Sequence[str], columns: Sequence[Column]) -> Header | None:
    """Return the leading line and the delimiter that match the most `columns`, if any match."""
    column_names_by_keyword = {
        normalize_keyword(title): column.name
        for column in columns
        for title in (column.name, *column.aliases)
    }
    candidates = []
    for line_index, line in enumerate(lines[:MAX_HEADER_LINE_COUNT]):
        for delimiter in DELIMITERS:
            reader = csv.reader(
                [line[:MAX_HEADER_LINE_LENGTH]], delimiter=delimiter, skipinitialspace=True
            )
            titles = [title.strip() for title in next(reader)]
            names = [column_names_by_keyword.get(normalize_keyword(title)) for title in titles]
            candidates.append(Header(line_index, delimiter, titles, names))
    header = max(candidates, key=lambda candidate: candidate.match_count, default=None)
    return header if header and header.match_count else None
