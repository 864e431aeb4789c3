from datetime import timedelta

import pytest

from dev.smtp_server import SmtpServer
from fieldhouse.core.config import MailSettings
from fieldhouse.core.i18n import Language, _
from fieldhouse.mail import delivery
from fieldhouse.mail.outbox import enqueue_mail
from fieldhouse.mail.smtp import SmtpMailSender


@pytest.fixture
async def smtp_server():
    server = SmtpServer()
    await server.start_listening()
    yield server
    server.stop_listening()


@pytest.fixture
def deliver_mail(session_factory, settings, smtp_server):
    async def deliver_mail(**overrides):
        values = {
            "mail_server": "127.0.0.1",
            "mail_port": smtp_server.port,
            "mail_security": "none",
            "mail_username": "",
            "mail_from": "desk@example.org",
        }
        sender = SmtpMailSender(MailSettings(**values | overrides))
        await delivery.deliver_mail(session_factory, sender=sender, public_url=settings.public_url)

    return deliver_mail


@pytest.fixture
def queue_mail(session, clock):
    async def queue_mail(*recipients, **overrides):
        text = _("Reset your Fieldhouse password")
        values = {"language": Language.SPANISH, "subject": text, "body": text} | overrides
        for recipient in recipients:
            enqueue_mail(session, recipient=recipient, **values)
            await session.commit()
            # Distinct timestamps make the delivery order the order of `recipients`.
            clock.shift(timedelta(seconds=1))

    return queue_mail
