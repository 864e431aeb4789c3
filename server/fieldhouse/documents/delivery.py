"""The two ways in which a document leaves the server: as a response and as a mail."""

from sqlalchemy.ext.asyncio import AsyncSession
from starlette.responses import Response

from fieldhouse.auth.models import User
from fieldhouse.auth.throttling import Throttle
from fieldhouse.core.i18n import _, get_language
from fieldhouse.documents.content import Document
from fieldhouse.documents.pdf import PDF_MEDIA_TYPE, render_pdf
from fieldhouse.idempotency.keys import IdempotentWrite
from fieldhouse.mail.outbox import enqueue_mail
from fieldhouse.mail.sender import PdfAttachment

DOCUMENT_MAIL_THROTTLE = Throttle("document_mail", max_attempt_count=20)


class PdfResponse(Response):
    media_type = PDF_MEDIA_TYPE


async def create_pdf_response(session: AsyncSession, document: Document) -> PdfResponse:
    # Return the connection to the pool for the duration of the rendering.
    await session.commit()
    headers = {"Content-Disposition": f'inline; filename="{document.file_name}"'}
    return PdfResponse(await render_pdf(document), headers=headers)


async def mail_document(
    session: AsyncSession, document: Document, *, write: IdempotentWrite
) -> None:
    """Queue `document` for the address of `write.user_id`, once per key."""
    user = await session.get_one(User, write.user_id)
    await DOCUMENT_MAIL_THROTTLE.consume_attempt(session, str(write.user_id))
    await session.commit()
    content = await render_pdf(document)
    if not await write.claim_key(session):
        return
    enqueue_mail(
        session,
        recipient=user.email,
        language=get_language(),
        subject=document.title,
        body=_("Your document from {name} is attached as a PDF.", name=document.issuer.name),
        attachment=PdfAttachment(document.file_name, content),
        named_person_ids=document.named_person_ids,
    )
