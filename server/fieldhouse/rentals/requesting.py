"""A member's rental request, which reserves its slots and charges nothing."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.actor import FRONT_DESK_ACTOR, Actor, ActorKind
from fieldhouse.billing.cards import get_chargeable_card
from fieldhouse.billing.invoices import LineItem, create_invoice
from fieldhouse.billing.models import CardState, Invoice, LineType, RevenueCategory
from fieldhouse.catalog.eligibility import RuleViolation, find_membership_violation, raise_violation
from fieldhouse.catalog.models import Occurrence, Offering, OfferingKind
from fieldhouse.catalog.scheduling import lock_spaces, update_offering_span
from fieldhouse.core.errors import ConflictError, InvalidInputError
from fieldhouse.core.formatting import format_currency
from fieldhouse.core.i18n import _
from fieldhouse.households.models import Person
from fieldhouse.households.queries import lock_persons
from fieldhouse.memberships.access import find_dues_violations
from fieldhouse.registrations.lifecycle import RegistrationRequest, build_draft, set_state
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.pricing import ensure_expected_total
from fieldhouse.registrations.states import RegistrationState
from fieldhouse.rentals.models import ExtraSnapshot, PaymentOption, Rental, RentalTerms
from fieldhouse.rentals.notifications import notify_rental_requested
from fieldhouse.rentals.queries import get_listed_terms, get_terms
from fieldhouse.rentals.quotes import Quote, calculate_quote
from fieldhouse.rentals.slots import choose_free_sections


@dataclass(frozen=True, kw_only=True)
class RentalRequest:
    # None for a rental that the front desk makes.
    user_id: UUID | None
    # The renter.
    person_id: UUID
    space_id: UUID
    # With a fixed UTC offset, so that adding hours to it gives elapsed time.
    starts_at: datetime
    hour_count: int
    # None for the whole space.
    section_count: int | None = None
    purpose: str
    headcount: int
    extra_ids: Collection[UUID]
    payment_option: PaymentOption
    # The amounts that the member saw. A quote above either is refused.
    expected_total_cents: int
    expected_due_on_approval_cents: int
    # None when nothing is due on approval or no gateway is configured.
    card_id: UUID | None

    @property
    def actor(self) -> Actor:
        if self.user_id is None:
            return FRONT_DESK_ACTOR
        return Actor(ActorKind.USER, user_id=self.user_id, person_id=self.person_id)


async def request_rental(
    session: AsyncSession, request: RentalRequest, *, has_gateway: bool
) -> Rental:
    await lock_spaces(session, [request.space_id])
    renter = (await lock_persons(session, [request.person_id]))[request.person_id]

    load_terms = get_terms if request.user_id is None else get_listed_terms
    terms = await load_terms(session, request.space_id)
    raise_violation(await find_rental_eligibility_violation(session, terms, renter))
    sections = await choose_free_sections(
        session,
        terms.space,
        starts_at=request.starts_at,
        hour_count=request.hour_count,
        section_count=request.section_count,
    )
    quote = calculate_quote(
        terms,
        starts_at=request.starts_at,
        hour_count=request.hour_count,
        extra_ids=request.extra_ids,
        section_count=request.section_count,
    )
    _validate_request(request, terms, quote)

    rental = _build_rental(request, quote)
    if has_gateway and rental.due_on_approval_cents > 0:
        rental.card_id = await _get_saved_card_id(session, request)
    offering = await _create_offering(session, terms, quote, sections)
    rental.registration = _build_registration(offering, request, renter)
    if quote.total_cents > 0:
        rental.registration.invoice = await _create_invoice(session, rental.registration, quote)
    session.add(rental)
    await session.flush()
    if request.user_id is not None and not terms.is_approved_instantly:
        await notify_rental_requested(session, rental.registration, actor=request.actor)
    return rental


async def find_rental_eligibility_violation(
    session: AsyncSession, terms: RentalTerms, renter: Person
) -> RuleViolation | None:
    """`renter.household.membership_type` must be loaded."""
    household = renter.household
    violation = find_membership_violation(_build_unscheduled_offering(terms), household)
    return violation or (await find_dues_violations(session, [household])).get(household.id)


def _validate_request(request: RentalRequest, terms: RentalTerms, quote: Quote) -> None:
    if request.headcount > terms.max_headcount:
        raise InvalidInputError(
            {"headcount": _("This space holds up to {limit} people.", limit=terms.max_headcount)}
        )
    currency = terms.space.branch.currency
    ensure_expected_total(quote.total_cents, request.expected_total_cents, currency)
    due_cents = quote.due_on_approval_cents[request.payment_option]
    if due_cents != request.expected_due_on_approval_cents:
        raise ConflictError(
            "price_changed",
            _(
                "The amount due on approval is now {amount}. Please review it again.",
                amount=format_currency(due_cents, currency),
            ),
        )


async def _get_saved_card_id(session: AsyncSession, request: RentalRequest) -> UUID:
    if request.user_id is not None and request.card_id is not None:
        card = await get_chargeable_card(session, user_id=request.user_id, card_id=request.card_id)
        # A SINGLE_USE card would pass usable_until before the approval.
        if card.state is CardState.SAVED:
            return card.id
    raise InvalidInputError({"cardId": _("Choose a saved card for us to charge on approval.")})


def _build_rental(request: RentalRequest, quote: Quote) -> Rental:
    return Rental(
        purpose=request.purpose,
        headcount=request.headcount,
        hour_count=quote.hour_count,
        hourly_cents=quote.hourly_cents,
        extras=[
            ExtraSnapshot(name=extra.name, price_cents=extra.price_cents) for extra in quote.extras
        ],
        payment_option=request.payment_option,
        due_on_approval_cents=quote.due_on_approval_cents[request.payment_option],
    )


def _build_unscheduled_offering(terms: RentalTerms) -> Offering:
    return Offering(
        kind=OfferingKind.RENTAL,
        branch=terms.space.branch,
        title=terms.space.name,
        category=terms.category,
        capacity=1,
        membership_type_ids=[],
    )


async def _create_offering(
    session: AsyncSession, terms: RentalTerms, quote: Quote, sections: range
) -> Offering:
    offering = _build_unscheduled_offering(terms)
    offering.price_cents = quote.total_cents
    offering.cancel_deadline = quote.cancel_deadline
    occurrence = Occurrence(
        space_id=terms.space_id, starts_at=quote.starts_at, ends_at=quote.ends_at
    )
    if len(sections) < terms.space.section_count:
        occurrence.first_section, occurrence.last_section = sections[0], sections[-1]
    offering.occurrences = [occurrence]
    update_offering_span(offering)
    session.add(offering)
    await session.flush()
    return offering


def _build_registration(offering: Offering, request: RentalRequest, renter: Person) -> Registration:
    registration_request = RegistrationRequest(
        offering_id=offering.id,
        household_id=renter.household_id,
        actor=request.actor,
        quantities={renter.id: 1},
    )
    registration = build_draft(offering, registration_request, registration_request.quantities)
    set_state(registration, RegistrationState.REQUESTED)
    return registration


async def _create_invoice(
    session: AsyncSession, registration: Registration, quote: Quote
) -> Invoice:
    """Create a draft in the member's language, due on the rental date. Approval issues it."""
    offering = registration.offering
    rental_date = offering.start_date
    description = str(_("{space} rental", space=offering.title))
    return await create_invoice(
        session,
        household_id=registration.household_id,
        branch=offering.branch,
        user_id=registration.created_by_user_id,
        description=description,
        line_items=[
            LineItem(
                f"{description} – {quote.hour_count} h",
                quote.space_cents,
                rental_date,
                type=LineType.RENTAL,
            ),
            *(
                LineItem(extra.name, extra.price_cents, rental_date, type=LineType.EXTRA)
                for extra in quote.extras
            ),
        ],
        revenue_category=RevenueCategory.RENTALS,
        due_date=rental_date,
        is_draft=True,
    )
