from fieldhouse.core.i18n import use_language
from fieldhouse.core.templating import render_template
from fieldhouse.mail.models import OutboxMessage
from fieldhouse.mail.sender import PdfAttachment, RenderedMail


def render_mail(message: OutboxMessage, *, public_url: str) -> RenderedMail:
    attachment = None
    if message.attachment_name and message.attachment_pdf:
        attachment = PdfAttachment(message.attachment_name, message.attachment_pdf)
    headers = {}
    if message.unsubscribe_url:
        headers["List-Unsubscribe"] = f"<{message.unsubscribe_url}>"
        headers["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    with use_language(message.language):
        return RenderedMail(
            id=message.id,
            recipient=message.recipient,
            subject=message.subject,
            text=render_template("mail/message.txt", message=message),
            html=render_template("mail/message.html", message=message, public_url=public_url),
            attachment=attachment,
            headers=headers,
        )
