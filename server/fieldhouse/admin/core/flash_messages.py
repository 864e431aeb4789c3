"""Messages that the session cookie carries to the next page."""

from enum import StrEnum

from starlette.requests import Request


class Tone(StrEnum):
    SUCCESS = "success"
    WARNING = "warning"
    DANGER = "danger"


def add_flash_message(request: Request, text: str, tone: Tone) -> None:
    messages = request.session.get("flash_messages", [])
    request.session["flash_messages"] = [*messages, (text, tone)]


def pop_flash_messages(request: Request) -> list[tuple[str, str]]:
    """Return the text and tone of each message."""
    return list(request.session.pop("flash_messages", []))
