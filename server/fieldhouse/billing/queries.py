"""Reads scoped to the caller: the head sees the household's records, another adult their own.

The head does not see what other members bought for a child in `Principal.hidden_person_ids`.
"""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Boolean, ColumnElement, Row, Uuid, and_, bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from fieldhouse.auth.principal import Principal
from fieldhouse.billing.models import (
    Invoice,
    InvoiceLine,
    InvoiceStatus,
    Payment,
    PaymentAllocation,
    RevenueCategory,
)
from fieldhouse.billing.payment_views import PAYMENT_JSON, PaymentView
from fieldhouse.core.database import match_any_id
from fieldhouse.core.errors import NotFoundError
from fieldhouse.core.json_views import parse_json_as
from fieldhouse.core.pagination import PagedStatement, PageQuery, RowPage

MAX_INVOICES_PER_PAYMENT = 100

# Matches the invoices of issue_desk_charge.
IS_DESK_CHARGE = and_(Invoice.user_id.is_(None), Invoice.revenue_category == RevenueCategory.OTHER)

# A statement with one of the next three conditions is executed with get_visibility_parameters.
IS_FOR_HIDDEN_PERSON = Invoice.lines.any(match_any_id(InvoiceLine.person_id, "hidden_person_ids"))

_USER_ID = bindparam("user_id", type_=Uuid)
_IS_HEAD = bindparam("is_household_head", type_=Boolean)
_SEES_ALL = bindparam("manages_whole_household", type_=Boolean)

IS_INVOICE_VISIBLE = and_(
    Invoice.household_id == bindparam("household_id"),
    Invoice.status != InvoiceStatus.DRAFT,
    or_(
        _SEES_ALL,
        Invoice.user_id == _USER_ID,
        # No other member sees an invoice without a purchaser, so it would stay unpaid.
        and_(_IS_HEAD, or_(Invoice.user_id.is_(None), ~IS_FOR_HIDDEN_PERSON)),
    ),
)
_IS_PAYMENT_VISIBLE = and_(
    Payment.household_id == bindparam("household_id"),
    or_(
        _SEES_ALL,
        Payment.user_id == _USER_ID,
        and_(
            _IS_HEAD, ~Payment.allocations.any(PaymentAllocation.invoice.has(IS_FOR_HIDDEN_PERSON))
        ),
    ),
)

_SELECT_INVOICES = select(Invoice).options(joinedload(Invoice.branch, innerjoin=True))
_SELECT_VISIBLE_INVOICES = _SELECT_INVOICES.where(IS_INVOICE_VISIBLE)
_SELECT_OPEN_INVOICES = (
    _SELECT_INVOICES.add_columns(
        func.sum(Invoice.total_cents - Invoice.paid_cents).over().label("total")
    )
    .where(Invoice.status == InvoiceStatus.OPEN)
    .order_by(Invoice.due_date, Invoice.serial_number)
    .limit(MAX_INVOICES_PER_PAYMENT)
)
_SELECT_VISIBLE_OPEN_INVOICES = _SELECT_OPEN_INVOICES.where(IS_INVOICE_VISIBLE)
_SELECT_PAYMENT_VIEWS = (
    select(parse_json_as(PaymentView, PAYMENT_JSON)).select_from(Payment).where(_IS_PAYMENT_VISIBLE)
)
_SELECT_PAYMENT_VIEW = _SELECT_PAYMENT_VIEWS.where(Payment.id == bindparam("payment_id"))
_PAGED_INVOICES = PagedStatement(
    _SELECT_VISIBLE_INVOICES, sort_key=(Invoice.issued_at, Invoice.serial_number), descending=True
)
_PAGED_PAYMENTS = PagedStatement(
    _SELECT_PAYMENT_VIEWS, sort_key=(Payment.created_at, Payment.id), descending=True
)


@dataclass(frozen=True)
class Balance:
    balance_cents: int
    # The first MAX_INVOICES_PER_PAYMENT by due date; balance_cents covers every open invoice.
    open_invoices: list[Invoice]


def get_visibility_parameters(principal: Principal) -> dict[str, object]:
    return {
        "household_id": principal.household_id,
        "user_id": principal.user_id,
        "is_household_head": principal.is_household_head,
        "manages_whole_household": principal.manages_whole_household,
        "hidden_person_ids": list(principal.hidden_person_ids),
    }


async def fetch_invoice_page(
    session: AsyncSession, principal: Principal, query: PageQuery
) -> RowPage:
    return await _PAGED_INVOICES.fetch_page(session, query, **get_visibility_parameters(principal))


async def fetch_payment_page(
    session: AsyncSession, principal: Principal, query: PageQuery
) -> RowPage:
    return await _PAGED_PAYMENTS.fetch_page(session, query, **get_visibility_parameters(principal))


async def get_invoice(session: AsyncSession, principal: Principal, invoice_id: UUID) -> Invoice:
    invoice = await session.scalar(
        _SELECT_VISIBLE_INVOICES.where(Invoice.id == invoice_id).options(
            selectinload(Invoice.lines)
        ),
        get_visibility_parameters(principal),
    )
    if invoice is None:
        raise NotFoundError
    return invoice


async def get_payment_view(
    session: AsyncSession, principal: Principal, payment_id: UUID
) -> PaymentView:
    payment = await session.scalar(
        _SELECT_PAYMENT_VIEW, {"payment_id": payment_id, **get_visibility_parameters(principal)}
    )
    if payment is None:
        raise NotFoundError
    return payment


async def get_payment(session: AsyncSession, principal: Principal, payment_id: UUID) -> Payment:
    payments = await session.scalars(
        select(Payment)
        .options(
            joinedload(Payment.allocations).joinedload(PaymentAllocation.invoice),
            joinedload(Payment.refunds),
        )
        .where(Payment.id == payment_id, _IS_PAYMENT_VISIBLE)
        .execution_options(populate_existing=True),
        get_visibility_parameters(principal),
    )
    payment = payments.unique().one_or_none()
    if payment is None:
        raise NotFoundError
    return payment


async def ensure_invoices_are_visible(
    session: AsyncSession, principal: Principal, invoice_ids: Collection[UUID]
) -> None:
    visible_ids = await session.scalars(
        select(Invoice.id).where(IS_INVOICE_VISIBLE, Invoice.id.in_(invoice_ids)),
        get_visibility_parameters(principal),
    )
    if set(visible_ids) != set(invoice_ids):
        raise NotFoundError


async def calculate_balance(session: AsyncSession, scope: ColumnElement[bool]) -> Balance:
    """Return the balance of the open invoices that match `scope`."""
    result = await session.execute(_SELECT_OPEN_INVOICES.where(scope))
    return _build_balance(result.all())


async def calculate_visible_balance(session: AsyncSession, principal: Principal) -> Balance:
    result = await session.execute(
        _SELECT_VISIBLE_OPEN_INVOICES, get_visibility_parameters(principal)
    )
    return _build_balance(result.all())


def _build_balance(rows: Sequence[Row[*tuple[Any, ...]]]) -> Balance:
    return Balance(rows[0].total if rows else 0, [row.Invoice for row in rows])
