"""An SMTP server on loopback that keeps the messages it receives."""

import asyncio
from email import message_from_bytes, policy
from email.message import EmailMessage
from types import SimpleNamespace

from aiosmtpd.smtp import SMTP, Envelope, Session

REFUSED_RECIPIENT = "refused@example.org"


class SmtpServer:
    def __init__(self) -> None:
        self.port = 0
        self.messages: list[EmailMessage] = []

    @property
    def recipients(self) -> list[str]:
        return [message["To"].addresses[0].addr_spec for message in self.messages]

    async def start_listening(self) -> None:
        handler = SimpleNamespace(handle_DATA=self._handle_message)
        self._server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", self.port
        )
        self.port = self._server.sockets[0].getsockname()[1]

    def stop_listening(self) -> None:
        self._server.close()

    async def _handle_message(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:
        if REFUSED_RECIPIENT in envelope.rcpt_tos:
            return "550 No such user"
        content = envelope.original_content or b""
        self.messages.append(message_from_bytes(content, policy=policy.default))
        return "250 OK"
