"""The statement's fonts, and text prepared for them."""

import unicodedata
from functools import cache
from importlib.resources import files
from io import BytesIO

from anyascii import anyascii
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

REGULAR_FONT = "DejaVuSans"
BOLD_FONT = "DejaVuSans-Bold"

_RIGHT_TO_LEFT_CLASSES = ("R", "AL")
_MAX_BMP_CODE_POINT = 0xFFFF


@cache
def register_fonts() -> frozenset[int]:
    """Register the bundled fonts once; return the code points that both of them contain."""
    directory = files("loungeway.billing.pdf") / "fonts"
    code_points: list[frozenset[int]] = []
    for name in (REGULAR_FONT, BOLD_FONT):
        font = TTFont(name, BytesIO((directory / f"{name}.ttf").read_bytes()))
        pdfmetrics.registerFont(font)
        code_points.append(frozenset(font.face.charToGlyph))
    return frozenset.intersection(*code_points)


def convert_to_printable(text: str) -> str:
    """Transliterate the characters that reportlab can't draw, and collapse whitespace."""
    normalized = " ".join(unicodedata.normalize("NFC", text).split())
    return "".join(map(_convert_character, normalized))


def wrap_text(text: str, font: str, size: float, max_width: float) -> list[str]:
    """Split `text` into lines of at most `max_width` points, inside a word only if necessary."""
    if pdfmetrics.stringWidth(text, font, size) <= max_width:
        return [text]
    lines: list[str] = []
    line = ""
    for character in text:
        if character != " " and pdfmetrics.stringWidth(line + character, font, size) > max_width:
            head, space, tail = line.rpartition(" ")
            lines.append(head if space else line)
            line = tail if space else ""
        line += character
    return [*lines, line]


@cache
def _convert_character(character: str) -> str:
    if unicodedata.category(character).startswith("C"):
        return ""
    # The font has Arabic and Hebrew glyphs, but reportlab would draw them in reverse order.
    is_drawable = (
        ord(character) in register_fonts()
        and ord(character) <= _MAX_BMP_CODE_POINT
        and unicodedata.bidirectional(character) not in _RIGHT_TO_LEFT_CLASSES
    )
    return character if is_drawable else anyascii(character)
