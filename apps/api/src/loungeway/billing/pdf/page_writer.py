"""Top-to-bottom layout on A4 pages.

It draws on reportlab's canvas row by row. A platypus table copies its remaining rows at each page
break, which takes quadratic time on a long statement.
"""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from io import BytesIO

from reportlab.lib.colors import Color, HexColor
from reportlab.lib.pagesizes import A4
from reportlab.pdfgen.canvas import Canvas

from loungeway.billing.pdf.text import (
    BOLD_FONT,
    REGULAR_FONT,
    convert_to_printable,
    register_fonts,
    wrap_text,
)

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 38
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN

TEXT_COLOR = HexColor("#141f33")
MUTED_COLOR = HexColor("#5b6475")
ACCENT_COLOR = HexColor("#7c35e8")
WARNING_COLOR = HexColor("#a15207")
_DIVIDER_COLOR = HexColor("#dde1ea")
_FILL_COLOR = HexColor("#eef1f7")

_CONTENT_BOTTOM = 54
_FOOTER_BASELINE = 30
_CELL_PADDING = 4
_LINE_SPACING = 1.3
# A heading starts a new page unless a table header and its first rows fit below it.
_MIN_SECTION_HEIGHT = 110


@dataclass(frozen=True)
class TextStyle:
    size: float
    font: str = REGULAR_FONT
    color: Color = TEXT_COLOR


_HEADING = TextStyle(11, BOLD_FONT)
_HEADER_CELL = TextStyle(6.5, BOLD_FONT, MUTED_COLOR)
_CELL = TextStyle(7)
_TOTAL_CELL = TextStyle(7, BOLD_FONT)
_NOTE = TextStyle(6.5, color=MUTED_COLOR)


@dataclass(frozen=True)
class Column:
    title: str
    width_percent: float
    is_numeric: bool = False


@dataclass(frozen=True)
class Row:
    cells: Sequence[str]
    note: str = ""
    is_total: bool = False


@dataclass(frozen=True)
class TextBox:
    """Wrapped text; `x` is its right edge if `is_right_aligned`, else its left edge."""

    lines: Sequence[str]
    style: TextStyle
    x: float
    is_right_aligned: bool

    @property
    def height(self) -> float:
        return len(self.lines) * self.style.size * _LINE_SPACING


def create_text_box(
    text: str, style: TextStyle, left: float, width: float, *, is_right_aligned: bool = False
) -> TextBox:
    lines = wrap_text(convert_to_printable(text), style.font, style.size, width)
    return TextBox(lines, style, left + width if is_right_aligned else left, is_right_aligned)


class PageWriter:
    def __init__(self, *, title: str, author: str, footer: str) -> None:
        register_fonts()
        self._output = BytesIO()
        self._canvas = Canvas(self._output, pagesize=A4, initialFontName=REGULAR_FONT, lang="en")
        self._canvas.setTitle(title)
        self._canvas.setAuthor(author)
        self._footer = create_text_box(footer, _NOTE, MARGIN, CONTENT_WIDTH * 0.8)
        self._y = PAGE_HEIGHT - MARGIN

    def add_space(self, height: float) -> None:
        self._y -= height

    def add_divider(self, color: Color = _DIVIDER_COLOR, thickness: float = 0.4) -> None:
        self._canvas.setStrokeColor(color)
        self._canvas.setLineWidth(thickness)
        self._canvas.line(MARGIN, self._y, MARGIN + CONTENT_WIDTH, self._y)

    def add_stacks(self, *stacks: Sequence[TextBox]) -> None:
        """Draw vertical stacks of text side by side, and continue below the tallest."""
        height = max(sum(box.height for box in stack) for stack in stacks)
        self._reserve_height(height)
        for stack in stacks:
            top = self._y
            for box in stack:
                self._draw_text(box, top)
                top -= box.height
        self._y -= height

    def add_heading(self, text: str) -> None:
        self.add_space(22)
        self._reserve_height(_MIN_SECTION_HEIGHT)
        self.add_stacks([create_text_box(text, _HEADING, MARGIN, CONTENT_WIDTH)])
        self.add_space(6)

    def add_table(self, columns: Sequence[Column], rows: Iterable[Row]) -> None:
        """Draw `rows`, repeating the header on each page."""
        self._add_table_header(columns)
        note_left = MARGIN + CONTENT_WIDTH * columns[0].width_percent / 100 + _CELL_PADDING
        for row in rows:
            cells = _create_cells(columns, row.cells, _TOTAL_CELL if row.is_total else _CELL)
            cell_height = max(cell.height for cell in cells)
            note = create_text_box(row.note, _NOTE, note_left, CONTENT_WIDTH * 0.7)
            row_height = cell_height + (note.height if row.note else 0) + 2 * _CELL_PADDING
            if self._reserve_height(row_height):
                self._add_table_header(columns)
            if row.is_total:
                self.add_divider(TEXT_COLOR, 0.8)
            for cell in cells:
                self._draw_text(cell, self._y - _CELL_PADDING)
            self._draw_text(note, self._y - _CELL_PADDING - cell_height)
            self._y -= row_height
            if not row.is_total:
                self.add_divider()

    def finish_document(self) -> bytes:
        page_count = self._canvas.getPageNumber()
        self._finish_page()
        for page_number in range(1, page_count + 1):
            text = f"Page {page_number} of {page_count}"
            label = create_text_box(text, _NOTE, MARGIN, CONTENT_WIDTH, is_right_aligned=True)
            self._canvas.beginForm(f"page_label_{page_number}")
            self._draw_text(label, _FOOTER_BASELINE + _NOTE.size)
            self._canvas.endForm()
        self._canvas.save()
        return self._output.getvalue()

    def _add_table_header(self, columns: Sequence[Column]) -> None:
        cells = _create_cells(columns, [column.title for column in columns], _HEADER_CELL)
        height = max(cell.height for cell in cells) + 2 * _CELL_PADDING
        self._canvas.setFillColor(_FILL_COLOR)
        self._canvas.rect(MARGIN, self._y - height, CONTENT_WIDTH, height, stroke=0, fill=1)
        for cell in cells:
            self._draw_text(cell, self._y - _CELL_PADDING)
        self._y -= height

    def _reserve_height(self, height: float) -> bool:
        """Start a new page unless `height` fits on this one; return whether it did."""
        if self._y - height >= _CONTENT_BOTTOM:
            return False
        self._finish_page()
        self._y = PAGE_HEIGHT - MARGIN
        return True

    def _finish_page(self) -> None:
        self._draw_text(self._footer, _FOOTER_BASELINE + _NOTE.size)
        # A forward reference: finish_document defines the form once the page count is known.
        self._canvas.doForm(f"page_label_{self._canvas.getPageNumber()}")
        self._canvas.showPage()

    def _draw_text(self, box: TextBox, top: float) -> None:
        if not any(box.lines):
            return
        self._canvas.setFont(box.style.font, box.style.size)
        self._canvas.setFillColor(box.style.color)
        draw_line = (
            self._canvas.drawRightString if box.is_right_aligned else self._canvas.drawString
        )
        for index, line in enumerate(box.lines):
            draw_line(box.x, top - box.style.size * (1 + index * _LINE_SPACING), line)


def _create_cells(
    columns: Sequence[Column], texts: Sequence[str], style: TextStyle
) -> list[TextBox]:
    cells = []
    left: float = MARGIN
    for column, text in zip(columns, texts, strict=True):
        width = CONTENT_WIDTH * column.width_percent / 100
        cells.append(
            create_text_box(
                text,
                style,
                left + _CELL_PADDING,
                width - 2 * _CELL_PADDING,
                is_right_aligned=column.is_numeric,
            )
        )
        left += width
    return cells
