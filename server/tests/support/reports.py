"""Readers for the back office's reports."""

import re

from tests.support.desk import read_csv_rows


async def export_report(client, name, **parameters):
    return read_csv_rows(await client.get(f"/admin/{name}-report/export", params=parameters))


async def load_metrics(client, name, **parameters):
    """Return the text of the headline metrics by label."""
    response = await client.get(f"/admin/{name}-report", params=parameters)
    return dict(re.findall(r"<dt>(.*?)</dt><dd[^>]*>(.*?)</dd>", response.text))


def select_columns(rows, *headings):
    return [tuple(row[heading] for heading in headings) for row in rows]
