"""An SMTP server on loopback that keeps the messages it receives and can refuse them."""

import asyncio
from collections import Counter
from email import message_from_bytes, policy
from email.message import EmailMessage
from types import SimpleNamespace
from typing import Any

from aiosmtpd.smtp import SMTP, Envelope, Session

REFUSED_RECIPIENT = "refused@example.org"
DEFERRED_RECIPIENT = "deferred@example.org"


class SmtpServer:
    def __init__(self) -> None:
        self.port = 0
        self.messages: list[EmailMessage] = []
        self.envelopes: list[Envelope] = []
        # Further arguments of aiosmtpd's SMTP class.
        self.options: dict[str, Any] = {}
        # Replies that replace the normal ones, by MAIL, RCPT, DATA or QUIT.
        self.replies_by_command: dict[str, str] = {}
        self.replies_by_recipient = {
            REFUSED_RECIPIENT: "550 5.1.1 No such user",
            DEFERRED_RECIPIENT: "452 4.2.2 Mailbox full",
        }
        self.daily_quota: int | None = None
        self.max_mails_per_connection: int | None = None
        self.mail_counts_by_session = Counter[Session]()

    @property
    def recipients(self) -> list[str]:
        return [recipient for envelope in self.envelopes for recipient in envelope.rcpt_tos]

    async def start_listening(self) -> None:
        handler = SimpleNamespace(
            handle_MAIL=self._handle_sender,
            handle_RCPT=self._handle_recipient,
            handle_DATA=self._handle_message,
            handle_QUIT=self._handle_quit,
        )
        self._server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(handler, hostname="localhost", **self.options), "127.0.0.1", self.port
        )
        self.port = self._server.sockets[0].getsockname()[1]

    def stop_listening(self) -> None:
        self._server.close()

    async def _handle_sender(
        self, _server: SMTP, session: Session, envelope: Envelope, address: str, _options: object
    ) -> str:
        if self.mail_counts_by_session[session] == self.max_mails_per_connection:
            return "421 4.4.2 Too many messages on this connection"
        self.mail_counts_by_session[session] += 1
        envelope.mail_from = address
        return self.replies_by_command.get("MAIL", "250 OK")

    async def _handle_recipient(
        self, _server: SMTP, _session: Session, envelope: Envelope, address: str, _options: object
    ) -> str:
        if refusal := self.replies_by_command.get("RCPT", self.replies_by_recipient.get(address)):
            return refusal
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def _handle_message(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:
        if len(self.messages) == self.daily_quota:
            return "550 5.4.5 Daily user sending limit exceeded"
        if refusal := self.replies_by_command.get("DATA"):
            return refusal
        content = envelope.original_content or b""
        self.envelopes.append(envelope)
        self.messages.append(message_from_bytes(content, policy=policy.default))
        return "250 OK"

    async def _handle_quit(self, _server: SMTP, _session: Session, _envelope: Envelope) -> str:
        return self.replies_by_command.get("QUIT", "221 Bye")
