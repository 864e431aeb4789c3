"""SQL for which consents are in force and which open invoices they cover."""

from sqlalchemy import Select, and_, exists, func, or_, select
from sqlalchemy.orm import aliased, contains_eager

from fieldhouse.auth.models import User
from fieldhouse.autopay.models import AutopayConsent, ConsentScope, InvoiceCollection
from fieldhouse.autopay.schedule import MAX_DECLINE_COUNT
from fieldhouse.billing.models import Card, CardState, Invoice, InvoiceStatus, RevenueCategory
from fieldhouse.households.models import Household, Person

# Derived, so that disabling a login, removing its cards or replacing the head stops the charges.
IS_CONSENT_ACTIVE = and_(
    AutopayConsent.ended_at.is_(None),
    exists()
    .where(
        Card.id == AutopayConsent.card_id,
        Card.state == CardState.SAVED,
        User.id == AutopayConsent.user_id,
        User.id == Card.user_id,
        User.is_active,
        Person.id == User.person_id,
        Household.id == Person.household_id,
        Household.id == AutopayConsent.household_id,
        or_(AutopayConsent.scope != ConsentScope.DUES, Household.primary_person_id == Person.id),
    )
    .correlate(AutopayConsent),
)

IS_ANNOUNCED = and_(
    InvoiceCollection.announced_consent_id == AutopayConsent.id,
    InvoiceCollection.announced_due_date == Invoice.due_date,
    InvoiceCollection.announced_cents >= Invoice.total_cents - Invoice.paid_cents,
).is_(True)

HAS_EXHAUSTED_RETRIES = func.coalesce(InvoiceCollection.decline_count, 0) >= MAX_DECLINE_COUNT

_dues_consent = aliased(AutopayConsent)


def select_open_invoices() -> Select[Invoice]:
    """Select open invoices, outer-joined to their InvoiceCollection and AutopayConsent."""
    return (
        select(Invoice)
        .join(Invoice.branch)
        .outerjoin(InvoiceCollection, InvoiceCollection.invoice_id == Invoice.id)
        .outerjoin(
            _dues_consent,
            and_(
                Invoice.revenue_category == RevenueCategory.MEMBERSHIPS,
                _dues_consent.household_id == Invoice.household_id,
                _dues_consent.scope == ConsentScope.DUES,
                _dues_consent.ended_at.is_(None),
            ),
        )
        .outerjoin(
            AutopayConsent,
            AutopayConsent.id == func.coalesce(InvoiceCollection.consent_id, _dues_consent.id),
        )
        .where(Invoice.status == InvoiceStatus.OPEN)
        .options(contains_eager(Invoice.branch))
        .execution_options(populate_existing=True)
    )
