"""Sending over SMTP. FastMail.send_message is not used, because its messages are invalid MIME."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing, suppress
from dataclasses import dataclass
from email.headerregistry import Address
from functools import partial

from aiosmtplib import (
    SMTP,
    SMTPException,
    SMTPNotSupported,
    SMTPRecipientsRefused,
    SMTPResponseException,
    SMTPSenderRefused,
)
from email_validator import EmailNotValidError

from fieldhouse.core.config import MailSecurity, MailSettings
from fieldhouse.mail.message import build_message, parse_address
from fieldhouse.mail.sender import MailRefusedError, MailServerUnavailableError, RenderedMail
from fieldhouse.mail.smtp_replies import classify_refusal, describe_reply

SMTP_TIMEOUT_SECONDS = 20


class SmtpMailSender:
    def __init__(self, settings: MailSettings) -> None:
        self._settings = settings
        self._sender = parse_address(settings.mail_from, settings.mail_from_name)

    @asynccontextmanager
    async def open_connection(self) -> AsyncIterator["SmtpConnection"]:
        settings = self._settings
        client = SMTP(
            hostname=settings.mail_server,
            port=settings.mail_port,
            use_tls=settings.mail_security == MailSecurity.TLS,
            start_tls=settings.mail_security == MailSecurity.STARTTLS,
            username=settings.mail_username or None,
            password=settings.mail_password.get_secret_value(),
            # The default is this machine's name, and relays refuse "localhost".
            local_hostname=self._sender.domain,
            timeout=SMTP_TIMEOUT_SECONDS,
        )
        with closing(client):
            yield SmtpConnection(client, self._sender)
            # Every mail's outcome is settled, so a failed QUIT is of no consequence.
            with suppress(SMTPException, OSError):
                await client.quit()


@dataclass(frozen=True)
class SmtpConnection:
    client: SMTP
    sender: Address

    async def send_mail(self, mail: RenderedMail) -> None:
        try:
            recipient = parse_address(mail.recipient)
        except EmailNotValidError:
            raise MailRefusedError("Invalid address", is_permanent=True) from None
        message = await build_message(mail, sender=self.sender, recipient=recipient)
        try:
            await self._submit_message(recipient, message.as_bytes())
        except SMTPRecipientsRefused as error:
            raise classify_refusal(error.recipients[0]) from error
        except SMTPResponseException as error:
            raise classify_refusal(error) from error
        except SMTPNotSupported as error:
            raise MailRefusedError("No SMTPUTF8 support", is_permanent=True) from error
        except (SMTPException, OSError) as error:
            raise MailServerUnavailableError(type(error).__name__) from error

    async def _submit_message(self, recipient: Address, content: bytes) -> None:
        is_ascii = (self.sender.addr_spec + recipient.addr_spec).isascii()
        submit = partial(
            self.client.sendmail,
            self.sender.addr_spec,
            [recipient.addr_spec],
            content,
            mail_options=[] if is_ascii else ["SMTPUTF8"],
        )
        if self.client.is_connected:
            # A server refuses MAIL on a connection that has reached its limit of messages.
            with suppress(SMTPSenderRefused):
                await submit()
                return
            self.client.close()
        await self._connect()
        await submit()

    async def _connect(self) -> None:
        try:
            await self.client.connect()
        except SMTPResponseException as error:
            raise MailServerUnavailableError(describe_reply(error)) from error
        except (SMTPException, OSError) as error:
            raise MailServerUnavailableError(str(error)) from error
