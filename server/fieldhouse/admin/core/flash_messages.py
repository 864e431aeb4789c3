"""Messages that the session cookie carries to the next page."""

from enum import StrEnum
from typing import NamedTuple

from starlette.requests import Request


class Tone(StrEnum):
    SUCCESS = "success"
    WARNING = "warning"
    DANGER = "danger"


class FlashLink(NamedTuple):
    label: str
    url: str


def add_flash_message(
    request: Request, text: str, tone: Tone, link: FlashLink | None = None
) -> None:
    messages = request.session.get("flash_messages", [])
    request.session["flash_messages"] = [*messages, (text, tone, link)]


def pop_flash_messages(request: Request) -> list[list[object]]:
    """Return the arguments of the `notice` macro for each message."""
    return list(request.session.pop("flash_messages", []))
