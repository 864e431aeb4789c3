"""Sending over SMTP. FastMail.send_message is not used, because its messages are invalid MIME."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing, suppress

from aiosmtplib import (
    SMTP,
    SMTPException,
    SMTPNotSupported,
    SMTPRecipientsRefused,
    SMTPResponseException,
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

    async def send_mail(self, mail: RenderedMail) -> None:
        try:
            recipient = parse_address(mail.recipient)
        except EmailNotValidError:
            raise MailRefusedError("Invalid address", is_permanent=True) from None
        message = await build_message(mail, sender=self._sender, recipient=recipient)
        is_ascii = (self._sender.addr_spec + recipient.addr_spec).isascii()

        async with self._open_connection() as client:
            try:
                await client.sendmail(
                    self._sender.addr_spec,
                    [recipient.addr_spec],
                    message.as_bytes(),
                    mail_options=[] if is_ascii else ["SMTPUTF8"],
                )
            except SMTPRecipientsRefused as error:
                raise classify_refusal(error.recipients[0]) from error
            except SMTPResponseException as error:
                raise classify_refusal(error) from error
            except SMTPNotSupported as error:
                raise MailRefusedError("No SMTPUTF8 support", is_permanent=True) from error
            except (SMTPException, OSError) as error:
                raise MailServerUnavailableError(type(error).__name__) from error

    @asynccontextmanager
    async def _open_connection(self) -> AsyncIterator[SMTP]:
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
            try:
                await client.connect()
            except SMTPResponseException as error:
                raise MailServerUnavailableError(describe_reply(error)) from error
            except (SMTPException, OSError) as error:
                raise MailServerUnavailableError(str(error)) from error
            try:
                yield client
            finally:
                # The mail's outcome is settled, so a failed QUIT must not cause it to be repeated.
                with suppress(SMTPException, OSError):
                    await client.quit()
