"""The name of a program within its group."""

import re


def get_program_label(program_title: str, group_title: str) -> str:
    """Return `program_title` without a leading `group_title` and separator."""
    return re.sub(rf"^{re.escape(group_title)}\s*[:·–—-]\s*(?=\S)", "", program_title)
