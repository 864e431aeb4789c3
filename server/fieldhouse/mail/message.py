"""The MIME message of a mail: built by fastapi-mail, with its headers corrected."""

from email import message_from_bytes, policy
from email.headerregistry import Address
from email.message import EmailMessage, Message
from io import BytesIO
from typing import Any, cast

from email_validator import validate_email
from fastapi import UploadFile
from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
)
from pydantic import SecretStr

from fieldhouse.mail.sender import PdfAttachment, RenderedMail

# Refolding would turn the long URL of List-Unsubscribe into encoded words, which clients ignore.
_POLICY = policy.SMTP.clone(refold_source="none")
# It never connects, and build_message replaces its sender.
_BUILDER = FastMail(
    ConnectionConfig(
        MAIL_SERVER="",
        MAIL_PORT=0,
        MAIL_STARTTLS=False,
        MAIL_SSL_TLS=False,
        MAIL_USERNAME="",
        MAIL_PASSWORD=SecretStr(""),
        MAIL_FROM="sender@example.org",
        MAIL_FROM_NAME=None,
    )
)


def parse_address(email: str, display_name: str = "") -> Address:
    """Return `email` with its domain in Punycode, or raise EmailNotValidError."""
    parts = validate_email(email, check_deliverability=False)
    return Address(display_name, parts.local_part, parts.ascii_domain)


async def build_message(mail: RenderedMail, *, sender: Address, recipient: Address) -> EmailMessage:
    message_id = f"<{mail.id}@{sender.domain}>"
    # Mail clients show the last alternative that they support, so the HTML comes second.
    schema = MessageSchema(
        recipients=[],
        subject=mail.subject,
        subtype=MessageType.plain,
        body=mail.text,
        multipart_subtype=MultipartSubtypeEnum.alternative,
        alternative_body=mail.html,
        # Without an id, fastapi-mail looks up this machine's name for one of its own.
        headers=mail.headers | {"message-id": message_id},
        attachments=[_convert_attachment(mail.attachment)] if mail.attachment else [],
    )
    draft = cast(Message, await _BUILDER.get_message(schema))
    _correct_containers(draft)
    # fastapi-mail writes Message-ID twice, and cannot encode an address that is not ASCII.
    for name in ("From", "To", "Message-ID"):
        del draft[name]

    is_ascii = (sender.addr_spec + recipient.addr_spec).isascii()
    message = message_from_bytes(draft.as_bytes(), policy=_POLICY.clone(utf8=not is_ascii))
    message["From"] = sender
    message["To"] = recipient
    message["Message-ID"] = message_id
    return message


def _correct_containers(message: Message) -> None:
    # fastapi-mail's multipart/related is for inline images, and clients may hide its other parts.
    message.set_type("multipart/mixed")
    for part in message.walk():
        if part.is_multipart():
            # RFC 2045, 6.4, forbids encoding a container.
            del part["Content-Transfer-Encoding"]
            part.del_param("charset")


def _convert_attachment(attachment: PdfAttachment) -> dict[str, Any]:
    file = UploadFile(BytesIO(attachment.content), filename=attachment.file_name)
    return {"file": file, "mime_type": "application", "mime_subtype": "pdf"}
