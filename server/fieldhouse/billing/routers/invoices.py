from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.billing import queries
from fieldhouse.billing.models import Invoice
from fieldhouse.billing.responses import build_invoice_response
from fieldhouse.billing.schemas.invoices import BalanceResponse, InvoiceResponse, InvoiceSummary
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.pagination import Page, PageQuery, fetch_page

router = APIRouter(tags=["billing"])


@router.get("/balance")
async def get_balance(principal: CurrentPrincipal, session: DatabaseSession) -> BalanceResponse:
    balance = await queries.calculate_balance(session, queries.match_visible_invoices(principal))
    return BalanceResponse.model_validate(balance)


@router.get("/invoices")
async def list_invoices(
    query: Annotated[PageQuery, Query()], principal: CurrentPrincipal, session: DatabaseSession
) -> Page[InvoiceSummary]:
    page = await fetch_page(
        session,
        queries.select_invoices(principal),
        query=query,
        sort_key=(Invoice.issued_at, Invoice.serial_number),
        descending=True,
    )
    return Page[InvoiceSummary](items=page.entities, next_cursor=page.next_cursor)


@router.get("/invoices/{invoice_id}")
async def get_invoice(
    invoice_id: UUID, principal: CurrentPrincipal, session: DatabaseSession
) -> InvoiceResponse:
    invoice = await queries.get_invoice(session, principal, invoice_id)
    return await build_invoice_response(session, invoice)
