"""Comparison of customer names as printed in barcodes and as typed by agents."""

import re
import unicodedata

BARCODE_NAME_LENGTH = 20

_TITLES = ("MR", "MRS", "MS", "MISS", "MSTR", "MX", "DR", "PROF", "SIR", "CHD", "INF")
_COMBINING_MARKS = re.compile("[\u0300-\u036f]")
_WORD_SEPARATORS = re.compile(r"[\s/,.'’-]+")
# Unicode defines no decomposition for these letters.
_LATIN_EQUIVALENTS = str.maketrans(
    {"Ł": "L", "Ø": "O", "Đ": "D", "Ð": "D", "Æ": "AE", "Œ": "OE", "Þ": "TH"}
)


def is_same_name(first: str, second: str) -> bool:
    """Compare names, ignoring case, accents, title, word order and barcode truncation."""
    first_words, second_words = _get_name_words(first), _get_name_words(second)
    return (
        sorted(first_words) == sorted(second_words)
        or _is_concatenation("".join(first_words), second_words, _is_truncated(first))
        or _is_concatenation("".join(second_words), first_words, _is_truncated(second))
    )


def _split_words(name: str) -> list[str]:
    unaccented = _COMBINING_MARKS.sub("", unicodedata.normalize("NFKD", name.upper()))
    words = _WORD_SEPARATORS.split(unaccented.translate(_LATIN_EQUIVALENTS))
    return [word for word in words if word]


def _get_name_words(name: str) -> list[str]:
    return [word for word in _split_words(name) if word not in _TITLES]


def _is_truncated(name: str) -> bool:
    fills_barcode_field = len(name) == BARCODE_NAME_LENGTH and "/" in name
    return fills_barcode_field and not any(word in _TITLES for word in _split_words(name))


def _is_concatenation(letters: str, words: list[str], is_truncated: bool) -> bool:
    """Return whether `letters` is `words` joined in any order, plus an optional title.

    Airlines remove spaces from names and append the title: "GARCIALOPEZ/ANAMRS".
    """
    unused_words = sorted(words, key=len, reverse=True)
    while word := next((word for word in unused_words if letters.startswith(word)), None):
        letters = letters.removeprefix(word)
        unused_words.remove(word)
    if is_truncated:
        return any(word.startswith(letters) for word in unused_words or _TITLES)
    return not unused_words and (not letters or letters in _TITLES)
