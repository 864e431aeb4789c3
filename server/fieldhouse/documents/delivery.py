"""The two ways in which a document leaves the server: as a response and as a mail."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession
from starlette.responses import Response

from fieldhouse.auth.models import User
from fieldhouse.auth.throttling import Throttle
from fieldhouse.core.i18n import _, get_language
from fieldhouse.documents.content import Document
from fieldhouse.documents.pdf import PDF_MEDIA_TYPE, render_pdf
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


async def mail_document(session: AsyncSession, document: Document, *, user_id: UUID) -> str:
    """Queue `document` for the user's own address, and return that address."""
    user = await session.get_one(User, user_id)
    await DOCUMENT_MAIL_THROTTLE.consume_attempt(session, str(user_id))
    await session.commit()
    enqueue_mail(
        session,
        recipient=user.email,
        language=get_language(),
        subject=document.title,
        body=_("Your document from {name} is attached as a PDF.", name=document.issuer.name),
        attachment=PdfAttachment(document.file_name, await render_pdf(document)),
        named_person_ids=document.named_person_ids,
    )
    return user.email
