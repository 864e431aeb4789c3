"""The interface between the outbox and a mail transport."""

from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass, field
from typing import Protocol
from uuid import UUID


@dataclass(frozen=True)
class PdfAttachment:
    file_name: str
    content: bytes


@dataclass(frozen=True)
class RenderedMail:
    id: UUID
    recipient: str
    subject: str
    text: str
    html: str
    attachment: PdfAttachment | None = None
    headers: dict[str, str] = field(default_factory=dict)


class MailServerUnavailableError(Exception):
    """The connection, the login or the sender was refused, so no mail can be sent at present.

    With `is_ambiguous`, some servers give the same reply about a single mail.
    """

    def __init__(self, reason: str, *, is_ambiguous: bool = False) -> None:
        super().__init__(reason)
        self.reason = reason
        self.is_ambiguous = is_ambiguous


class MailRefusedError(Exception):
    """One mail or its recipient was refused. `reason` does not quote the address."""

    def __init__(self, reason: str, *, is_permanent: bool) -> None:
        super().__init__(reason)
        self.reason = reason
        self.is_permanent = is_permanent


class MailConnection(Protocol):
    async def send_mail(self, mail: RenderedMail) -> None:
        """Send `mail`. Any exception but MailServerUnavailableError concerns this mail only."""


class MailSender(Protocol):
    def open_connection(self) -> AbstractAsyncContextManager[MailConnection]:
        """Return a connection that contacts the server only when it has a mail to send."""
