from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.billing import queries
from fieldhouse.billing.masking import load_invoice_mask
from fieldhouse.billing.responses import (
    build_invoice_response,
    build_invoice_summary,
    load_balance_response,
)
from fieldhouse.billing.schemas.invoices import BalanceResponse, InvoiceResponse, InvoiceSummary
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.pagination import Page, PageQuery

router = APIRouter(tags=["billing"])


@router.get("/balance")
async def get_balance(principal: CurrentPrincipal, session: DatabaseSession) -> BalanceResponse:
    return await load_balance_response(session, principal)


@router.get("/invoices")
async def list_invoices(
    query: Annotated[PageQuery, Query()], principal: CurrentPrincipal, session: DatabaseSession
) -> Page[InvoiceSummary]:
    page = await queries.fetch_invoice_page(session, principal, query)
    mask = await load_invoice_mask(session, principal)
    items = [build_invoice_summary(invoice, mask) for invoice in page.entities]
    return Page[InvoiceSummary](items=items, next_cursor=page.next_cursor)


@router.get("/invoices/{invoice_id}")
async def get_invoice(
    invoice_id: UUID, principal: CurrentPrincipal, session: DatabaseSession
) -> InvoiceResponse:
    invoice = await queries.get_invoice(session, principal, invoice_id)
    return await build_invoice_response(
        session, invoice, await load_invoice_mask(session, principal)
    )
