from io import BytesIO
from typing import Any

from fastapi import UploadFile
from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
)
from fastapi_mail.errors import ConnectionErrors

from fieldhouse.core.config import MailSecurity, MailSettings
from fieldhouse.mail.sender import MailServerUnavailableError, PdfAttachment, RenderedMail

SMTP_TIMEOUT_SECONDS = 20


class SmtpMailSender:
    def __init__(self, settings: MailSettings) -> None:
        self._client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.mail_server,
                MAIL_PORT=settings.mail_port,
                MAIL_STARTTLS=settings.mail_security == MailSecurity.STARTTLS,
                MAIL_SSL_TLS=settings.mail_security == MailSecurity.TLS,
                USE_CREDENTIALS=bool(settings.mail_username),
                MAIL_USERNAME=settings.mail_username,
                MAIL_PASSWORD=settings.mail_password,
                MAIL_FROM=settings.mail_from,
                MAIL_FROM_NAME=settings.mail_from_name,
                TIMEOUT=SMTP_TIMEOUT_SECONDS,
            )
        )

    async def send_mail(self, mail: RenderedMail) -> None:
        # Mail clients show the last alternative that they support, so the HTML comes second.
        message = MessageSchema(
            recipients=[mail.recipient],
            subject=mail.subject,
            subtype=MessageType.plain,
            body=mail.text,
            multipart_subtype=MultipartSubtypeEnum.alternative,
            alternative_body=mail.html,
            headers=mail.headers,
            attachments=[_convert_attachment(mail.attachment)] if mail.attachment else [],
        )
        try:
            await self._client.send_message(message)
        except ConnectionErrors as error:
            raise MailServerUnavailableError(str(error)) from error


def _convert_attachment(attachment: PdfAttachment) -> dict[str, Any]:
    file = UploadFile(BytesIO(attachment.content), filename=attachment.file_name)
    return {"file": file, "mime_type": "application", "mime_subtype": "pdf"}
