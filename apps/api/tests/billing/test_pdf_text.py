import pytest
from reportlab.pdfbase.pdfmetrics import stringWidth

from loungeway.billing.pdf.text import REGULAR_FONT, convert_to_printable, register_fonts, wrap_text


@pytest.mark.parametrize("name", ["Łukasz", "İpek", "Дмитрий", "Σοφία", "Nguyễn"])
def test_name_that_the_font_covers_is_unchanged(name):
    assert convert_to_printable(name) == name


@pytest.mark.parametrize(
    ("name", "expected"), [("王", "Wang"), ("김", "Gim"), ("さくら", "sakura")]
)
def test_name_that_the_font_lacks_is_transliterated(name, expected):
    assert convert_to_printable(name) == expected


def test_right_to_left_name_is_transliterated():
    assert convert_to_printable("محمد") == "mhmd"


def test_control_characters_are_removed():
    assert convert_to_printable("Ana\n\u202eRuiz\x07") == "Ana Ruiz"


def test_text_wraps_between_words():
    register_fonts()
    width = stringWidth("Isabel Ferre", REGULAR_FONT, 7)

    assert wrap_text("Isabel Ferreira", REGULAR_FONT, 7, width) == ["Isabel", "Ferreira"]


def test_word_wider_than_the_column_is_split_without_loss():
    register_fonts()
    width = stringWidth("WWWW", REGULAR_FONT, 7)

    assert wrap_text("W" * 10, REGULAR_FONT, 7, width) == ["WWWW", "WWWW", "WW"]
