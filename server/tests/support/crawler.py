"""A crawler for the back office, and a reader for the forms that it finds."""

import re
from dataclasses import dataclass, field
from html.parser import HTMLParser

from markupsafe import Markup

UUID_PATTERN = r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}"
VALUES_BY_INPUT_TYPE = {
    "date": "2027-06-07",
    "datetime-local": "2027-06-07T10:00",
    "email": "new@example.org",
    "time": "10:00",
}


@dataclass
class Form:
    method: str
    url: object
    values: dict = field(default_factory=dict)
    input_types: dict = field(default_factory=dict)


class FormParser(HTMLParser):
    """Reads each form's values, and fills in those that are required and empty."""

    def __init__(self, page_url):
        super().__init__()
        self.page_url = page_url
        self.forms = []
        self.select_name = None

    def handle_starttag(self, tag, attrs):
        attributes = dict(attrs)
        name, value = attributes.get("name"), attributes.get("value") or ""
        if tag == "form":
            url = self.page_url.join(attributes.get("action", ""))
            self.forms.append(Form(attributes.get("method", "get").upper(), url))
        elif tag in {"input", "select", "textarea"} and name and "__index__" not in name:
            input_type = attributes.get("type", tag)
            if not value and tag != "select" and "required" in attributes:
                value = VALUES_BY_INPUT_TYPE.get(input_type, "1")
            self.forms[-1].input_types[name] = input_type
            self.forms[-1].values.setdefault(name, value)
            self.select_name = name
        elif tag == "option":
            values = self.forms[-1].values
            if "selected" in attributes or not values[self.select_name]:
                values[self.select_name] = value


def list_forms(page):
    parser = FormParser(page.url)
    parser.feed(page.text)
    return parser.forms


async def crawl_pages(client):
    """Follow links from the start page, visiting each action for one record only."""
    pages, pending_urls, visited_paths = [], ["/admin/"], set()
    while pending_urls:
        url = pending_urls.pop(0)
        path = url.partition("?")[0]
        # Every record's details are visited, because the linked actions depend on its state.
        if "/details/" not in path:
            path = re.sub(UUID_PATTERN, "{id}", path)
        if path not in visited_paths:
            visited_paths.add(path)
            response = await client.get(url, follow_redirects=True)
            if response.headers["content-type"].startswith("text/html"):
                pages.append(response)
                links = re.findall(r'<a [^>]*href="(/admin/[^"]*)"', response.text)
                pending_urls += [Markup(link).unescape() for link in links]
    return pages
