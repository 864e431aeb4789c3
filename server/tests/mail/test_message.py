"""The messages that arrive at a local SMTP server."""

import pytest

from fieldhouse.mail.sender import PdfAttachment

RECEIPT = PdfAttachment("recibo-nº1.pdf", b"%PDF")


@pytest.fixture
def receive_mail(smtp_server, queue_mail, deliver_mail):
    async def receive_mail(recipient="dana@example.org", **overrides):
        await queue_mail(recipient, **overrides)
        await deliver_mail()
        (message,) = smtp_server.messages
        return message

    return receive_mail


@pytest.mark.parametrize("attachment", [None, RECEIPT])
@pytest.mark.parametrize("subject", ["Receipt", "Niños y niñas en el campamento " * 6])
async def test_message_parses_without_defects(receive_mail, attachment, subject):
    message = await receive_mail(attachment=attachment, subject=subject)

    headers = [header for part in message.walk() for header in part.values()]
    assert [defect for item in [*message.walk(), *headers] for defect in item.defects] == []


async def test_containers_have_no_transfer_encoding(receive_mail):
    message = await receive_mail(attachment=RECEIPT)

    containers = [part for part in message.walk() if part.is_multipart()]
    assert [part["Content-Transfer-Encoding"] for part in containers] == [None, None]


async def test_attachment_follows_the_alternatives_in_a_mixed_container(receive_mail):
    message = await receive_mail(attachment=RECEIPT)

    assert [part.get_content_type() for part in message.walk()] == [
        *("multipart/mixed", "multipart/alternative", "text/plain", "text/html"),
        "application/pdf",
    ]


async def test_attachment_keeps_its_name_and_content(receive_mail):
    (part,) = (await receive_mail(attachment=RECEIPT)).iter_attachments()

    assert PdfAttachment(part.get_filename(), part.get_content()) == RECEIPT


async def test_one_message_id_has_the_senders_domain(receive_mail):
    (message_id,) = (await receive_mail()).get_all("Message-ID")

    assert message_id.endswith("@example.org>")


async def test_subject_keeps_its_accents(receive_mail):
    assert (await receive_mail())["Subject"] == "Restablece tu contraseña de Fieldhouse"


async def test_line_break_in_a_subject_adds_no_header(receive_mail):
    message = await receive_mail(subject='="Camp" <b>\r\nBcc: other@example.org')

    assert message["Subject"] == '="Camp" <b> Bcc: other@example.org'


async def test_international_domain_is_sent_in_punycode(smtp_server, receive_mail):
    message = await receive_mail("ana@peña.example.org")

    assert smtp_server.recipients == [message["To"]] == ["ana@xn--pea-8ma.example.org"]


async def test_international_local_part_is_sent_with_smtputf8(smtp_server, receive_mail):
    smtp_server.options["enable_SMTPUTF8"] = True

    await receive_mail("josé@example.org")

    assert "To: josé@example.org".encode() in smtp_server.envelopes[0].original_content


async def test_international_sender_is_encoded(smtp_server, queue_mail, deliver_mail):
    await queue_mail("dana@example.org")

    await deliver_mail(mail_from="desk@peña.example.org", mail_from_name="Centro Peña, Inc.")

    expected = '"Centro Peña, Inc." <desk@xn--pea-8ma.example.org>'
    assert smtp_server.messages[0]["From"] == expected


async def test_long_unsubscribe_url_is_not_encoded(smtp_server, receive_mail):
    url = f"https://example.org/unsubscribe?token={'a' * 110}"

    await receive_mail(unsubscribe_url=url)

    assert f"<{url}>".encode() in smtp_server.envelopes[0].original_content


async def test_unsubscribe_url_allows_one_click(receive_mail):
    message = await receive_mail(unsubscribe_url="https://example.org/unsubscribe?token=a")

    assert message["List-Unsubscribe-Post"] == "List-Unsubscribe=One-Click"
