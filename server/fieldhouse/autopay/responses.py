from collections import defaultdict
from uuid import UUID

from sqlalchemy import and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal
from fieldhouse.autopay.coverage import IS_ANNOUNCED, IS_CONSENT_ACTIVE, select_open_invoices
from fieldhouse.autopay.models import AutopayConsent, ConsentScope, InvoiceCollection
from fieldhouse.autopay.schedule import calculate_charge_date
from fieldhouse.autopay.schemas import (
    AutopayInstallment,
    AutopayPlan,
    AutopayResponse,
    InstallmentStatus,
)
from fieldhouse.billing.masking import InvoiceMask, load_invoice_mask
from fieldhouse.billing.models import Card, Invoice, RevenueCategory
from fieldhouse.billing.queries import IS_INVOICE_VISIBLE, get_visibility_parameters
from fieldhouse.billing.responses import build_invoice_summary
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.i18n import _


async def load_autopay_response(session: AsyncSession, principal: Principal) -> AutopayResponse:
    mask = await load_invoice_mask(session, principal)
    installments = await _load_installments(session, principal, mask)
    dues = AutopayPlan(
        consent_id=None,
        scope=ConsentScope.DUES,
        description=str(_("Membership dues")),
        card=None,
        installments=installments.pop(None, []),
    )
    purchases = []
    rows = await session.execute(
        select(AutopayConsent, Card, IS_CONSENT_ACTIVE)
        .outerjoin(Card, Card.id == AutopayConsent.card_id)
        .where(
            AutopayConsent.user_id == principal.user_id,
            AutopayConsent.household_id == principal.household_id,
            or_(
                AutopayConsent.id.in_(list(installments)),
                and_(AutopayConsent.scope == ConsentScope.DUES, AutopayConsent.ended_at.is_(None)),
            ),
        )
        .order_by(AutopayConsent.description, AutopayConsent.id)
    )
    for consent, card, is_active in rows:
        is_dues = consent.scope is ConsentScope.DUES
        plan = AutopayPlan(
            consent_id=consent.id,
            scope=consent.scope,
            description=dues.description
            if is_dues
            else _describe_purchase(consent, installments[consent.id], mask),
            card=card if is_active else None,
            installments=dues.installments if is_dues else installments[consent.id],
        )
        if is_dues:
            dues = plan
        else:
            purchases.append(plan)
    return AutopayResponse(dues=dues if principal.is_household_head else None, purchases=purchases)


def _describe_purchase(
    consent: AutopayConsent, installments: list[AutopayInstallment], mask: InvoiceMask
) -> str:
    masked_invoices = [item.invoice for item in installments if item.invoice.id in mask.invoice_ids]
    return masked_invoices[0].description if masked_invoices else consent.description


async def _load_installments(
    session: AsyncSession, principal: Principal, mask: InvoiceMask
) -> dict[UUID | None, list[AutopayInstallment]]:
    """Return the installments by consent id, with those for dues under None."""
    rows = await session.execute(
        select_open_invoices()
        .add_columns(InvoiceCollection, IS_CONSENT_ACTIVE, IS_ANNOUNCED)
        .where(
            IS_INVOICE_VISIBLE,
            or_(
                InvoiceCollection.consent_id.is_not(None),
                Invoice.revenue_category == RevenueCategory.MEMBERSHIPS,
            ),
        )
        .order_by(Invoice.due_date, Invoice.serial_number),
        get_visibility_parameters(principal),
    )
    installments: dict[UUID | None, list[AutopayInstallment]] = defaultdict(list)
    for invoice, collection, is_active, is_announced in rows:
        installments[collection.consent_id if collection else None].append(
            _build_installment(
                invoice, collection if is_announced else None, mask, is_active=is_active
            )
        )
    return installments


def _build_installment(
    invoice: Invoice,
    announced_collection: InvoiceCollection | None,
    mask: InvoiceMask,
    *,
    is_active: bool,
) -> AutopayInstallment:
    today = get_current_date(invoice.branch.timezone)
    if invoice.has_pending_payment:
        status, date = InstallmentStatus.PROCESSING, today
    elif not is_active:
        status, date = InstallmentStatus.MANUAL, invoice.due_date
    elif announced_collection is None:
        status = InstallmentStatus.SCHEDULED
        date = calculate_charge_date(invoice.due_date, today=today)
    elif announced_collection.charge_date is None:
        status, date = InstallmentStatus.FAILED, invoice.due_date
    elif announced_collection.decline_count:
        status, date = InstallmentStatus.RETRYING, announced_collection.charge_date
    else:
        status, date = InstallmentStatus.SCHEDULED, announced_collection.charge_date
    return AutopayInstallment(
        invoice=build_invoice_summary(invoice, mask), status=status, date=date
    )
