from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.auth.models import User
from fieldhouse.auth.principal import Principal
from fieldhouse.billing.masking import load_invoice_mask
from fieldhouse.billing.queries import get_payment
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.schemas import MAX_YEAR, MIN_YEAR
from fieldhouse.documents import statements
from fieldhouse.documents.content import Document
from fieldhouse.documents.delivery import PdfResponse, create_pdf_response, mail_document
from fieldhouse.documents.pdf import PDF_MEDIA_TYPE
from fieldhouse.documents.receipts import build_receipt
from fieldhouse.documents.schemas import DocumentMailResponse, StatementSummary
from fieldhouse.idempotency.dependencies import OptionalKeyWrite
from fieldhouse.idempotency.results import register_result_loader

router = APIRouter()

_PDF_CONTENT = {"content": {PDF_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}


async def _load_statements(
    principal: CurrentPrincipal, session: DatabaseSession
) -> list[statements.Statement]:
    payer_id = None if principal.manages_whole_household else principal.user_id
    return await statements.list_statements(
        session, household_id=principal.household_id, payer_id=payer_id
    )


async def _load_statement(
    year: Annotated[int, Path(ge=MIN_YEAR, le=MAX_YEAR)],
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> Document:
    own_statements = await _load_statements(principal, session)
    mask = await load_invoice_mask(session, principal)
    return await statements.build_statement_document(
        session, own_statements, year=year, addressee_id=principal.person_id, mask=mask
    )


async def _load_receipt(
    payment_id: UUID, principal: CurrentPrincipal, session: DatabaseSession
) -> Document:
    payment = await get_payment(session, principal, payment_id)
    return await build_receipt(session, payment, await load_invoice_mask(session, principal))


async def _load_mail_response(session: AsyncSession, principal: Principal) -> DocumentMailResponse:
    user = await session.get_one(User, principal.user_id)
    return DocumentMailResponse(email=user.email)


StatementDocument = Annotated[Document, Depends(_load_statement)]
ReceiptDocument = Annotated[Document, Depends(_load_receipt)]


@router.get("/payments/{payment_id}/receipt", responses={200: _PDF_CONTENT})
async def download_receipt(document: ReceiptDocument, session: DatabaseSession) -> PdfResponse:
    return await create_pdf_response(session, document)


@router.post("/payments/{payment_id}/receipt/mail", status_code=202)
@register_result_loader(_load_mail_response)
async def mail_receipt(
    document: ReceiptDocument,
    write: OptionalKeyWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> DocumentMailResponse:
    await mail_document(session, document, write=write)
    return await _load_mail_response(session, principal)


@router.get("/statements", tags=["billing"])
async def list_statements(
    principal: CurrentPrincipal, session: DatabaseSession
) -> list[StatementSummary]:
    """List the years with childcare payments: the household's for its head, or else one's own."""
    own_statements = await _load_statements(principal, session)
    return [StatementSummary.model_validate(statement) for statement in own_statements]


@router.get("/statements/{year}", responses={200: _PDF_CONTENT})
async def download_statement(document: StatementDocument, session: DatabaseSession) -> PdfResponse:
    return await create_pdf_response(session, document)


@router.post("/statements/{year}/mail", status_code=202)
@register_result_loader(_load_mail_response)
async def mail_statement(
    document: StatementDocument,
    write: OptionalKeyWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> DocumentMailResponse:
    await mail_document(session, document, write=write)
    return await _load_mail_response(session, principal)
