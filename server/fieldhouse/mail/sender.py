"""The interface between the outbox and a mail transport."""

from dataclasses import dataclass, field
from typing import Protocol


@dataclass(frozen=True)
class PdfAttachment:
    file_name: str
    content: bytes


@dataclass(frozen=True)
class RenderedMail:
    recipient: str
    subject: str
    text: str
    html: str
    attachment: PdfAttachment | None = None
    headers: dict[str, str] = field(default_factory=dict)


class MailServerUnavailableError(Exception):
    """The connection or login failed, so no mail can be sent at present."""


class MailSender(Protocol):
    async def send_mail(self, mail: RenderedMail) -> None:
        """Send `mail`. Any exception but MailServerUnavailableError concerns this mail only."""
