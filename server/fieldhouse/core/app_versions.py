"""Release numbers of the app, such as 1.2.0."""

import re

VERSION_PATTERN = r"^[0-9]{1,9}\.[0-9]{1,9}\.[0-9]{1,9}$"


def parse_version(text: str) -> tuple[int, ...]:
    """Return the numbers of `text` for comparison, or none if it is not a release number."""
    return tuple(map(int, text.split("."))) if re.match(VERSION_PATTERN, text) else ()
