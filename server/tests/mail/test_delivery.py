"""Delivery from the outbox through fastapi-mail to a local SMTP server."""

from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from dev.smtp_server import REFUSED_RECIPIENT, SmtpServer
from fieldhouse.core.config import MailSettings
from fieldhouse.core.i18n import Language, _
from fieldhouse.mail import delivery
from fieldhouse.mail.models import OutboxMessage
from fieldhouse.mail.outbox import enqueue_mail
from fieldhouse.mail.sender import PdfAttachment
from fieldhouse.mail.smtp import SmtpMailSender


@pytest.fixture
async def smtp_server():
    server = SmtpServer()
    await server.start_listening()
    yield server
    server.stop_listening()


@pytest.fixture
def deliver_mail(session_factory, settings, smtp_server):
    mail_settings = MailSettings(
        mail_server="127.0.0.1",
        mail_port=smtp_server.port,
        mail_security="none",
        mail_username="",
        mail_from="desk@example.org",
    )
    sender = SmtpMailSender(mail_settings)
    return partial(
        delivery.deliver_mail, session_factory, sender=sender, public_url=settings.public_url
    )


@pytest.fixture
def queue_mail(session, clock):
    async def queue_mail(recipient):
        text = _("Reset your Fieldhouse password")
        enqueue_mail(
            session, recipient=recipient, language=Language.SPANISH, subject=text, body=text
        )
        await session.commit()
        # Distinct timestamps make the delivery order the order of these calls.
        clock.shift(timedelta(seconds=1))

    return queue_mail


async def list_attempt_counts(session):
    return (await session.scalars(select(OutboxMessage.attempt_count))).all()


async def test_mail_is_sent_once(smtp_server, queue_mail, deliver_mail):
    await queue_mail("dana@example.org")

    await deliver_mail()
    await deliver_mail()

    assert smtp_server.recipients == ["dana@example.org"]


async def test_mail_has_a_text_part_before_its_html_part(smtp_server, queue_mail, deliver_mail):
    await queue_mail("dana@example.org")

    await deliver_mail()

    content_types = [part.get_content_type() for part in smtp_server.messages[0].walk()]
    assert content_types[-3:] == ["multipart/alternative", "text/plain", "text/html"]


async def test_subject_keeps_its_accents(smtp_server, queue_mail, deliver_mail):
    await queue_mail("dana@example.org")

    await deliver_mail()

    assert smtp_server.messages[0]["Subject"] == "Restablece tu contraseña de Fieldhouse"


async def test_line_break_in_a_subject_adds_no_header(session, smtp_server, deliver_mail):
    text = _("Payment failed: {description}", description='="Camp" <b>\r\nBcc: other@example.org')
    enqueue_mail(
        session, recipient="dana@example.org", language=Language.ENGLISH, subject=text, body=text
    )
    await session.commit()

    await deliver_mail()

    assert (
        smtp_server.messages[0]["Subject"] == 'Payment failed: ="Camp" <b> Bcc: other@example.org'
    )


@pytest.mark.parametrize("recipient", [REFUSED_RECIPIENT, "not an address"])
async def test_bad_address_does_not_block_later_mail(
    smtp_server, queue_mail, deliver_mail, recipient
):
    await queue_mail(recipient)
    await queue_mail("dana@example.org")

    await deliver_mail()

    assert smtp_server.recipients == ["dana@example.org"]


async def test_mail_locked_by_another_worker_is_skipped(
    session, smtp_server, queue_mail, deliver_mail
):
    await queue_mail("locked@example.org")
    await queue_mail("dana@example.org")
    await session.execute(
        select(OutboxMessage).filter_by(recipient="locked@example.org").with_for_update()
    )

    await deliver_mail()

    assert smtp_server.recipients == ["dana@example.org"]


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(119, 2), (120, 3)])
async def test_retry_delay_doubles(
    session, clock, queue_mail, deliver_mail, elapsed_seconds, expected
):
    await queue_mail(REFUSED_RECIPIENT)
    await deliver_mail()
    clock.shift(timedelta(seconds=60))
    await deliver_mail()
    clock.shift(timedelta(seconds=elapsed_seconds))

    await deliver_mail()

    assert await list_attempt_counts(session) == [expected]


async def test_mail_is_discarded_after_the_last_attempt(
    session, queue_mail, deliver_mail, monkeypatch
):
    monkeypatch.setattr(delivery, "MAX_ATTEMPT_COUNT", 1)
    await queue_mail(REFUSED_RECIPIENT)

    await deliver_mail()

    assert await list_attempt_counts(session) == []


async def test_outage_does_not_count_as_an_attempt(session, smtp_server, queue_mail, deliver_mail):
    await queue_mail("dana@example.org")
    smtp_server.stop_listening()

    await deliver_mail()

    assert await list_attempt_counts(session) == [0]


async def test_mail_is_sent_when_the_server_is_back(smtp_server, queue_mail, deliver_mail):
    await queue_mail("dana@example.org")
    smtp_server.stop_listening()
    await deliver_mail()
    await smtp_server.start_listening()

    await deliver_mail()

    assert smtp_server.recipients == ["dana@example.org"]


async def test_bulk_mail_yields_to_later_mail(
    session, clock, queue_mail, deliver_mail, monkeypatch
):
    monkeypatch.setattr(delivery, "BATCH_SIZE", 1)
    enqueue_mail(
        session,
        recipient="bulk@example.org",
        language=Language.ENGLISH,
        subject="Dues",
        body="Dues",
        is_bulk=True,
    )
    await session.commit()
    clock.shift(timedelta(seconds=1))
    await queue_mail("dana@example.org")

    await deliver_mail()

    assert (await session.scalars(select(OutboxMessage.recipient))).all() == ["bulk@example.org"]


async def test_attachment_arrives_as_a_named_pdf(session, smtp_server, deliver_mail):
    enqueue_mail(
        session,
        recipient="dana@example.org",
        language=Language.ENGLISH,
        subject="Receipt",
        body="Attached.",
        attachment=PdfAttachment("receipt.pdf", b"%PDF"),
    )
    await session.commit()

    await deliver_mail()

    *_body_parts, part = smtp_server.messages[0].walk()
    assert (part.get_filename(), part.get_payload(decode=True)) == ("receipt.pdf", b"%PDF")


async def test_unsubscribe_url_is_sent_in_the_one_click_headers(session, smtp_server, deliver_mail):
    url = f"https://example.org/unsubscribe?token={'a' * 110}"
    enqueue_mail(
        session,
        recipient="dana@example.org",
        language=Language.ENGLISH,
        subject="Open house",
        body="Bring a friend.",
        unsubscribe_url=url,
    )
    await session.commit()

    await deliver_mail()

    assert smtp_server.messages[0]["List-Unsubscribe"].strip() == f"<{url}>"
    assert smtp_server.messages[0]["List-Unsubscribe-Post"] == "List-Unsubscribe=One-Click"
