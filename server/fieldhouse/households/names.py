"""People's names. Someone with one name has it as their first name, and an empty last name."""

from typing import Protocol

from fieldhouse.core.text import build_text_key


class Named(Protocol):
    @property
    def first_name(self) -> str: ...

    @property
    def last_name(self) -> str: ...


def format_full_name(first_name: str, last_name: str) -> str:
    return f"{first_name} {last_name}".strip()


def has_same_name(first: Named, second: Named) -> bool:
    """The two fields may be swapped, but not the words in one: twins can have mirrored names."""
    return build_text_key(first.first_name + first.last_name) in (
        build_text_key(second.first_name + second.last_name),
        build_text_key(second.last_name + second.first_name),
    )
