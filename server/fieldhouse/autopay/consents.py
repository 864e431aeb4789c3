"""Giving, changing and ending consent to automatic charges."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal
from fieldhouse.autopay.collections import load_collections
from fieldhouse.autopay.coverage import HAS_EXHAUSTED_RETRIES, IS_CONSENT_ACTIVE
from fieldhouse.autopay.models import AutopayConsent, ConsentScope, InvoiceCollection
from fieldhouse.billing.cards import lock_saved_card, schedule_card_saving
from fieldhouse.billing.models import Card, Invoice
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ForbiddenError, NotFoundError
from fieldhouse.core.i18n import _
from fieldhouse.households.queries import lock_household


async def create_invoice_consent(
    session: AsyncSession, *, card: Card, invoices: Sequence[Invoice], description: str
) -> AutopayConsent:
    """Record that the owner of `card` consents to the charge of each invoice on its due date.

    A draft is never charged, and a single-use `card` is saved by its first successful payment.
    """
    saved_card = await schedule_card_saving(session, card)
    consent = AutopayConsent(
        household_id=invoices[0].household_id,
        user_id=saved_card.user_id,
        card_id=saved_card.id,
        scope=ConsentScope.INVOICES,
        description=description,
    )
    session.add(consent)
    await session.flush()
    for collection in await load_collections(session, invoices):
        collection.consent_id = consent.id
    return consent


async def extend_consent(
    session: AsyncSession, *, source_invoice_id: UUID, invoice: Invoice
) -> None:
    """Cover `invoice` by the consent, if any, of the invoice that it replaces."""
    source_collection = await session.get(InvoiceCollection, source_invoice_id)
    if source_collection is not None:
        [collection] = await load_collections(session, [invoice])
        collection.consent_id = source_collection.consent_id


async def set_dues_card(session: AsyncSession, principal: Principal, *, card_id: UUID) -> None:
    """Turn autopay on for the household's dues, or change its card."""
    household = await lock_household(session, principal.household_id)
    if household.primary_person_id != principal.person_id:
        raise ForbiddenError(_("Only the head of the household can set up autopay for dues."))
    card = await lock_saved_card(session, user_id=principal.user_id, card_id=card_id)
    is_current = _match_dues_consent(household.id)
    await _end_consents(session, is_current, AutopayConsent.user_id != principal.user_id)
    consent = await session.scalar(select(AutopayConsent).where(is_current).with_for_update())
    if consent is not None:
        await _renew_consent(session, consent, card)
        return
    session.add(
        AutopayConsent(
            household_id=household.id,
            user_id=principal.user_id,
            card_id=card.id,
            scope=ConsentScope.DUES,
        )
    )


async def set_consent_card(
    session: AsyncSession, principal: Principal, *, consent_id: UUID, card_id: UUID
) -> None:
    """Change the card of the caller's consent for invoices, and turn it on again if it ended."""
    card = await lock_saved_card(session, user_id=principal.user_id, card_id=card_id)
    consent = await _lock_own_consent(session, principal, consent_id)
    if consent.scope is not ConsentScope.INVOICES:
        raise NotFoundError
    await _renew_consent(session, consent, card)


async def end_consent(session: AsyncSession, principal: Principal, *, consent_id: UUID) -> None:
    consent = await _lock_own_consent(session, principal, consent_id)
    consent.ended_at = consent.ended_at or get_current_time()


async def end_dues_consent(session: AsyncSession, household_id: UUID) -> None:
    await _end_consents(session, _match_dues_consent(household_id))


async def end_card_consents(session: AsyncSession, card_id: UUID) -> None:
    await _end_consents(session, AutopayConsent.card_id == card_id)


async def find_dues_card(session: AsyncSession, household_id: UUID) -> Card | None:
    """Return the card that pays the household's dues, or None while autopay is off."""
    cards = await session.scalars(
        select(Card)
        .join(AutopayConsent, AutopayConsent.card_id == Card.id)
        .where(_match_dues_consent(household_id), IS_CONSENT_ACTIVE)
    )
    return cards.one_or_none()


def _match_dues_consent(household_id: UUID) -> ColumnElement[bool]:
    return and_(
        AutopayConsent.household_id == household_id,
        AutopayConsent.scope == ConsentScope.DUES,
        AutopayConsent.ended_at.is_(None),
    )


async def _lock_own_consent(
    session: AsyncSession, principal: Principal, consent_id: UUID
) -> AutopayConsent:
    consent = await session.scalar(
        select(AutopayConsent)
        .filter_by(id=consent_id, user_id=principal.user_id)
        .with_for_update(key_share=True)
    )
    if consent is None:
        raise NotFoundError
    return consent


async def _renew_consent(session: AsyncSession, consent: AutopayConsent, card: Card) -> None:
    """Set the card. Charges that had stopped start again, with a new notice."""
    statement = (
        update(InvoiceCollection)
        .filter_by(announced_consent_id=consent.id)
        .values(announced_consent_id=None, charge_date=None, decline_count=0)
    )
    await session.execute(statement if consent.ended_at else statement.where(HAS_EXHAUSTED_RETRIES))
    consent.card_id = card.id
    consent.consented_at = get_current_time()
    consent.ended_at = None


async def _end_consents(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    await session.execute(
        update(AutopayConsent)
        .where(AutopayConsent.ended_at.is_(None), *conditions)
        .values(ended_at=get_current_time())
    )
