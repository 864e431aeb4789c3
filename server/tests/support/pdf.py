from io import BytesIO

from pypdf import PdfReader


def read_pdf_text(content):
    text = " ".join(page.extract_text() for page in PdfReader(BytesIO(content)).pages)
    return " ".join(text.split())
