"""The layout of a Document on US Letter pages. Lengths are in points."""

import asyncio
import unicodedata
from pathlib import Path

from anyascii import anyascii
from fpdf import FPDF, FontFace, XPos, YPos

from fieldhouse.core.i18n import _, get_language
from fieldhouse.documents.content import Document, DocumentText, Table

PDF_MEDIA_TYPE = "application/pdf"

_HEADING_FONT, _MEDIUM_FONT, _BODY_FONT = "heading", "medium", "body"
# In fallback order. The Roboto files in static/fonts are subsets that lack many accented letters.
_FONT_PATHS = {
    _MEDIUM_FONT: Path(__file__).parent / "fonts" / "Roboto-Medium.ttf",
    _BODY_FONT: Path(__file__).parent / "fonts" / "Roboto-Regular.ttf",
    _HEADING_FONT: Path(__file__).parents[1] / "static" / "fonts" / "Montserrat-Bold.ttf",
}
# The Unicode categories of emoji and their modifiers.
_PICTOGRAPH_CATEGORIES = ("So", "Sk")
_TEXT_COLOR, _SECONDARY_COLOR, _ACCENT_COLOR = "#111315", "#5F666D", "#FF6A2B"
_SURFACE_COLOR, _SEPARATOR_COLOR = "#F0F1F2", "#C9CDD2"
_MARGIN = 54

_TITLE_STYLE = FontFace(family=_HEADING_FONT, size_pt=24, color=_TEXT_COLOR)
_HEADING_STYLE = FontFace(family=_HEADING_FONT, size_pt=13, color=_TEXT_COLOR)
_LABEL_STYLE = FontFace(family=_HEADING_FONT, size_pt=7.5, color=_SECONDARY_COLOR)
_VALUE_STYLE = FontFace(family=_MEDIUM_FONT, size_pt=10.5, color=_TEXT_COLOR)
_NOTE_STYLE = FontFace(family=_BODY_FONT, size_pt=9.5, color=_SECONDARY_COLOR)


async def render_pdf(document: Document) -> bytes:
    """Render `document` in the current language, in a thread because it is CPU-bound."""
    return await asyncio.to_thread(lambda: _DocumentPdf(document).render_pages())


class _DocumentPdf(FPDF):
    def __init__(self, document: Document) -> None:
        super().__init__(unit="pt", format="letter")
        self.document = document
        for name, path in _FONT_PATHS.items():
            self.add_font(name, fname=path)
        self.set_fallback_fonts(list(_FONT_PATHS))
        # The default alias would replace "{nb}" in users' text with the page count.
        self.alias_nb_pages("")
        self.set_title(str(document.title))
        self.set_author(document.issuer.name)
        self.set_lang(get_language().value)
        self.set_margins(_MARGIN, _MARGIN)
        self.set_auto_page_break(True, margin=_MARGIN + 12)
        self.c_margin = 0
        self.set_font(_BODY_FONT, size=10)
        self.set_text_color(_TEXT_COLOR)
        self.set_draw_color(_SEPARATOR_COLOR)

    def header(self) -> None:
        with self.local_context(fill_color=_ACCENT_COLOR):
            self.rect(_MARGIN, _MARGIN - 18, 44, 4, style="F")

    def footer(self) -> None:
        self.set_y(-_MARGIN)
        text = _("{title} · Page {number}", title=self.document.title, number=self.page_no())
        self._write_paragraph(text, _NOTE_STYLE)

    def render_pages(self) -> bytes:
        self.add_page()
        self._write_paragraph(self.document.issuer.name, _HEADING_STYLE)
        for line in self.document.issuer.lines:
            self._write_paragraph(line, _NOTE_STYLE)
        self.ln(30)
        self._write_paragraph(self.document.title, _TITLE_STYLE)
        self.ln(12)
        self._write_details()
        self.ln(18)
        self._write_total()
        for table in self.document.tables:
            self._write_table(table)
        self.ln(28)
        for note in self.document.notes:
            self._write_paragraph(note, _NOTE_STYLE)
        return bytes(self.output())

    def _prepare_text(self, text: DocumentText) -> str:
        """Compose accents, and transliterate each character for which no font has a glyph."""
        characters = []
        for character in unicodedata.normalize("NFC", str(text)):
            if self.get_fallback_font(character):
                characters.append(character)
            elif unicodedata.category(character) not in _PICTOGRAPH_CATEGORIES:
                characters.append(anyascii(character))
        return "".join(characters)

    def _write_paragraph(self, text: DocumentText, style: FontFace) -> None:
        with self.use_font_face(style):
            self.multi_cell(
                w=0,
                h=self.font_size * 1.45,
                text=self._prepare_text(text),
                align="L",
                new_x=XPos.LMARGIN,
                new_y=YPos.NEXT,
            )

    def _write_details(self) -> None:
        details = self.document.details
        with self.table(
            borders_layout="NONE",
            headings_style=_LABEL_STYLE,
            line_height=14,
            padding=(0, 12, 0, 0),
            text_align="LEFT",
            v_align="TOP",
        ) as grid:
            grid.row([str(label).upper() for label, _value in details])
            grid.row([self._prepare_text(value) for _label, value in details], style=_VALUE_STYLE)

    def _write_total(self) -> None:
        with self.table(
            borders_layout="NONE",
            cell_fill_color=_SURFACE_COLOR,
            cell_fill_mode="ALL",
            first_row_as_headings=False,
            line_height=26,
            padding=16,
        ) as grid:
            row = grid.row()
            row.cell(str(self.document.total_label), align="LEFT", style=_HEADING_STYLE)
            row.cell(str(self.document.total), align="RIGHT", style=_TITLE_STYLE)

    def _write_table(self, table: Table) -> None:
        self.ln(24)
        # Keeps the title with the headings and the first row.
        if self.will_page_break(100):
            self.add_page()
        self._write_paragraph(table.title, _HEADING_STYLE)
        with self.table(
            borders_layout="HORIZONTAL_LINES",
            col_widths=(17, 38, 30, 15),
            headings_style=_LABEL_STYLE,
            line_height=14,
            padding=(7, 10, 7, 0),
            text_align="LEFT",
            v_align="TOP",
        ) as grid:
            headings = [str(heading).upper() for heading in table.headings]
            for *texts, amount in (headings, *table.rows):
                row = grid.row([self._prepare_text(text) for text in texts])
                row.cell(str(amount), align="RIGHT", padding=(7, 0))
            for label, amount in table.totals:
                row = grid.row(style=_VALUE_STYLE)
                row.cell(self._prepare_text(label), colspan=3)
                row.cell(str(amount), align="RIGHT", padding=(7, 0))
