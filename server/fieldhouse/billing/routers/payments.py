from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.billing import queries
from fieldhouse.billing.card_payments import pay_invoices
from fieldhouse.billing.dependencies import RequiredGateway
from fieldhouse.billing.masking import load_invoice_mask
from fieldhouse.billing.responses import build_payment_response, load_payment_response
from fieldhouse.billing.schemas.payments import PaymentCreate, PaymentResponse
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.pagination import Page, PageQuery
from fieldhouse.idempotency.dependencies import CurrentWrite
from fieldhouse.idempotency.results import register_result_loader

router = APIRouter(tags=["billing"])


@router.get("/payments")
async def list_payments(
    query: Annotated[PageQuery, Query()], principal: CurrentPrincipal, session: DatabaseSession
) -> Page[PaymentResponse]:
    page = await queries.fetch_payment_page(session, principal, query)
    mask = await load_invoice_mask(session, principal)
    items = [build_payment_response(payment, mask) for payment in page.entities]
    return Page[PaymentResponse](items=items, next_cursor=page.next_cursor)


@router.get("/payments/{payment_id}")
async def get_payment(
    payment_id: UUID, principal: CurrentPrincipal, session: DatabaseSession
) -> PaymentResponse:
    return await load_payment_response(session, principal, payment_id)


@router.post("/payments", status_code=201, tags=["catalog", "registrations", "notifications"])
@register_result_loader(load_payment_response)
async def create_payment(
    body: PaymentCreate,
    write: CurrentWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    gateway: RequiredGateway,
) -> PaymentResponse:
    """Pay invoices with one charge. A declined card gives a payment with the status `failed`."""
    await queries.ensure_invoices_are_visible(session, principal, body.invoice_ids)
    payment = await pay_invoices(
        session,
        gateway,
        invoice_ids=body.invoice_ids,
        user_id=principal.user_id,
        card_id=body.card_id,
        amount_cents=body.amount_cents,
        write=write,
    )
    return await load_payment_response(session, principal, payment.id)
