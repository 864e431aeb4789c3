"""Requests to the front desk's pages, and readers for their exports."""

import csv
import re
from io import BytesIO, StringIO

from openpyxl import load_workbook

from tests.support.admin import read_input_value, read_text


async def open_form(client, path):
    """Return the hidden values that a browser submits with the form at `path`."""
    response = await client.get(path)
    inputs = re.findall(r'<input[^>]*type="hidden"[^>]*>', response.text)
    names = [re.search(r'name="(\w+)"', element)[1] for element in inputs]
    return {name: read_input_value(response, name) for name in names}


async def submit_and_read(client, path, data=None):
    """Submit a form and return the text of the page that follows."""
    return read_text(await client.submit_form(path, data, follow_redirects=True))


def read_csv_rows(response):
    return list(csv.DictReader(StringIO(response.content.decode("utf-8-sig"))))


def read_sheet(content):
    return load_workbook(BytesIO(content)).active
