"""Reads the values that a browser would submit from a back office page."""

from collections import defaultdict
from html.parser import HTMLParser


class FormValueParser(HTMLParser):
    def __init__(self):
        super().__init__()
        self.values = defaultdict(list)
        self.field_name = None

    def handle_starttag(self, tag, attrs):
        attributes = dict(attrs)
        value = attributes.get("value") or ""
        if tag in {"input", "select", "textarea"}:
            self.field_name = attributes["name"]
        is_option = attributes.get("type") in {"checkbox", "radio"}
        if tag == "input" and (not is_option or "checked" in attributes):
            self.values[self.field_name].append(value)
        if tag == "option" and ("selected" in attributes or self.field_name not in self.values):
            self.values[self.field_name] = [value]

    def handle_data(self, data):
        if self.lasttag == "textarea":
            self.values.setdefault(self.field_name, [data.strip()])


def read_form_values(page):
    """Return the list of values of each field, without those of the blank row templates."""
    parser = FormValueParser()
    parser.feed(page.text)
    return {name: values for name, values in parser.values.items() if "__index__" not in name}
