"""The invoice of each registration at checkout."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.actor import Actor, ActorKind
from fieldhouse.auth.models import User
from fieldhouse.billing.invoices import LineItem, build_invoice, describe_participant_line
from fieldhouse.billing.models import Invoice, LineType, RevenueCategory
from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.catalog.views import AnyOffering
from fieldhouse.core.i18n import Language, LazyText, _, get_language, use_language
from fieldhouse.households.models import Household
from fieldhouse.pricing.quotes import ParticipantPrice, Quote
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.promo_codes import redeem_promo_codes


async def invoice_registrations(
    session: AsyncSession,
    registrations: Sequence[Registration],
    quote: Quote,
    *,
    actor: Actor,
    is_draft: bool,
) -> list[Invoice]:
    """Store the terms of `quote` on one household's locked `registrations` and invoice each.

    A free registration gets no invoice. One that discounts reduce to zero does.
    """
    await redeem_promo_codes(session, registrations)
    language = await get_invoice_language(session, registrations[0].household_id, actor)
    invoices = []
    for registration, item in zip(registrations, quote.items, strict=True):
        offering = registration.offering
        terms_by_person_id = {price.person.id: price.terms for price in item.participants}
        for participant in registration.participants:
            participant.agreed_terms = terms_by_person_id[participant.person_id]
        with use_language(language):
            line_items = [
                line for price in item.participants for line in build_line_items(offering, price)
            ]
        if not line_items:
            registration.invoice_id = None
            continue
        invoice = build_invoice(
            household_id=registration.household_id,
            branch=offering.branch,
            user_id=actor.user_id,
            description=offering.title,
            line_items=line_items,
            revenue_category=get_revenue_category(offering),
            due_date=item.balance_due_date,
            is_draft=is_draft,
        )
        registration.invoice_id = invoice.id
        invoices.append(invoice)
    session.add_all(invoices)
    return invoices


def discard_agreed_terms(registration: Registration) -> None:
    """Return `registration` to today's terms after its charge has failed."""
    registration.promo_redemption_id = None
    for participant in registration.participants:
        participant.agreed_terms = None


def list_line_amounts(
    offering: AnyOffering, participant: ParticipantPrice
) -> list[tuple[LineType, LazyText | str, int]]:
    """Return the type, label and amount of each of the participant's non-zero lines."""
    price, terms = participant.price, participant.terms
    promo_code = terms.promo.code if terms.promo else ""
    amounts: list[tuple[LineType, LazyText | str, int]] = [
        (LineType.SPOT, offering.title, price.base_cents),
        (LineType.SIBLING_DISCOUNT, _("Sibling discount"), -price.sibling_discount_cents),
        (
            LineType.PROMO_DISCOUNT,
            _("Promo code {code}", code=promo_code),
            -price.promo_discount_cents,
        ),
        (LineType.FINANCIAL_AID, _("Financial aid"), -price.aid_cents),
        *(
            (LineType.EXTRA, extra.name, extra.price_cents * participant.quantity)
            for extra in terms.extras
        ),
    ]
    return [(line_type, label, cents) for line_type, label, cents in amounts if cents]


def build_line_items(offering: Offering, participant: ParticipantPrice) -> list[LineItem]:
    """Return the participant's lines in the current language."""
    return [
        LineItem(
            describe_participant_line(label, participant.person, participant.quantity),
            amount_cents,
            offering.start_date,
            person_id=participant.person.id,
            type=line_type,
        )
        for line_type, label, amount_cents in list_line_amounts(offering, participant)
    ]


def get_revenue_category(offering: Offering) -> RevenueCategory:
    if offering.kind is OfferingKind.EVENT:
        return RevenueCategory.EVENTS
    return RevenueCategory(offering.category)


async def get_invoice_language(session: AsyncSession, household_id: UUID, actor: Actor) -> Language:
    """Return the request's language for a user, and otherwise that of the household's head."""
    if actor.kind is ActorKind.USER:
        return get_language()
    return (await load_head_languages(session, [household_id]))[household_id]


async def load_head_languages(
    session: AsyncSession, household_ids: Collection[UUID | None]
) -> dict[UUID | None, Language]:
    """Return the language of each household's head, which is English without a login."""
    rows = await session.execute(
        select(Household.id, User.language)
        .join(User, User.person_id == Household.primary_person_id)
        .where(Household.id.in_(household_ids))
    )
    return dict.fromkeys(household_ids, Language.ENGLISH) | {row.id: row.language for row in rows}
