"""Builds the SQL condition for search text."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, FromClause, and_, false, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.partners.models import Partner
from loungeway.search.terms import Term, parse_terms

TRIGRAM_LENGTH = 3

SELECT_PARTNER_TEXTS = select(
    Partner.id,
    func.normalize_search_text(
        func.concat_ws(
            " ", Partner.name, Partner.code, func.array_to_string(Partner.carrier_aliases, " ")
        )
    ),
)


@dataclass(frozen=True)
class TextMatcher:
    words: list[str]
    # Partners are matched by their current name, so renaming one rewrites no visit.
    partner_words: dict[UUID, list[str]]

    def build_condition(self, visits: FromClause) -> ColumnElement[bool]:
        """`visits` needs the columns `search_text` and `partner_id`."""
        # Such text has no trigram, so matching it would scan the table.
        if not any(character.isalnum() for word in self.words for character in word):
            return false()
        has_all_terms = and_(*(self._match_term(visits, term) for term in parse_terms(self.words)))
        # Codes and card numbers are stored without the spaces that they are printed with.
        joined_words = "".join(self.words)
        if implies_words(joined_words, self.words):
            return has_all_terms
        return or_(has_all_terms, match_text(visits, joined_words))

    def _match_term(self, visits: FromClause, term: Term) -> ColumnElement[bool]:
        has_all_words = and_(*(self._match_word(visits, word) for word in term.words))
        if term.flight_no is None or implies_words(f" {term.flight_no}", term.words):
            return has_all_words
        # The flight is the last word of `search_text`.
        return or_(has_all_words, visits.c.search_text.endswith(f" {term.flight_no}"))

    def _match_word(self, visits: FromClause, word: str) -> ColumnElement[bool]:
        partner_ids = [
            partner_id
            for partner_id, partner_words in self.partner_words.items()
            if any(partner_word.startswith(word) for partner_word in partner_words)
        ]
        if not partner_ids:
            return match_text(visits, word)
        return or_(match_text(visits, word), visits.c.partner_id.in_(partner_ids))


def build_pattern(text: str) -> str:
    """Match `text` anywhere; if it is shorter than a trigram, only at the start of a word.

    pg_trgm pads the start of each word, so its index also serves the short case.
    """
    return text if len(text) >= TRIGRAM_LENGTH else f" {text}"


def match_text(visits: FromClause, text: str) -> ColumnElement[bool]:
    return visits.c.search_text.contains(build_pattern(text), autoescape=True)


def implies_words(text: str, words: Sequence[str]) -> bool:
    """Whether every match of `text` also matches all `words`, which saves its index scan."""
    return all(build_pattern(word) in build_pattern(text) for word in words)


async def load_text_matcher(session: AsyncSession, text: str) -> TextMatcher | None:
    """Return None if `text` has no words. The database normalizes it as it does `search_text`."""
    normalized_text = await session.scalar(select(func.normalize_search_text(text)))
    if not normalized_text or normalized_text.isspace():
        return None
    partners = await session.execute(SELECT_PARTNER_TEXTS)
    return TextMatcher(
        words=normalized_text.split(),
        partner_words={partner_id: partner_text.split() for partner_id, partner_text in partners},
    )
