"""Splits normalized search text into terms."""

from dataclasses import dataclass

from loungeway.admission.normalization import normalize_flight_number

CARRIER_CODE_LENGTHS = (2, 3)


@dataclass(frozen=True)
class Term:
    """Matches a visit that has all of `words`, or else `flight_no`."""

    words: tuple[str, ...]
    flight_no: str | None = None


def parse_terms(words: list[str]) -> list[Term]:
    """Make one term of each word, but one of a carrier code and the number after it."""
    terms: list[Term] = []
    index = 0
    while index < len(words):
        pair = tuple(words[index : index + 2])
        term_words = pair if is_split_flight_number(pair) else pair[:1]
        flight_no = normalize_flight_number("".join(term_words))
        terms.append(Term(term_words, flight_no.lower() if flight_no else None))
        index += len(term_words)
    return terms


def is_split_flight_number(words: tuple[str, ...]) -> bool:
    return (
        len(words) == 2
        and len(words[0]) in CARRIER_CODE_LENGTHS
        and words[1][0].isdigit()
        and normalize_flight_number("".join(words)) is not None
    )
