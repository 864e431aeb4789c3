"""The rules that refuse an order or one of its items."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.actor import ActorKind
from fieldhouse.catalog.eligibility import (
    RuleViolation,
    find_front_desk_window_violation,
    find_registration_window_violation,
    is_awaiting_opening,
    raise_violation,
)
from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.catalog.publication import is_published
from fieldhouse.core.errors import InvalidInputError, NotFoundError
from fieldhouse.core.i18n import _
from fieldhouse.households.models import Person
from fieldhouse.registrations.allocation import OrderItem
from fieldhouse.registrations.lifecycle import RegistrationRequest
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.participation import (
    find_violations_by_offering,
    list_overlapping_pairs,
    raise_person_violation,
)
from fieldhouse.registrations.states import RegistrationState

MAX_TICKETS_PER_PERSON = 10


def validate_requests(
    requests: Sequence[RegistrationRequest], offerings: Mapping[UUID, Offering]
) -> None:
    for request in requests:
        offering = offerings[request.offering_id]
        if offering.kind is OfferingKind.RENTAL:
            raise NotFoundError
        # An unavailable item is reported by its title, which is private until publication.
        if not is_published(offering):
            raise_violation(find_window_violation(offering, request))
        if offering.kind is not OfferingKind.EVENT and max(request.quantities.values()) > 1:
            raise InvalidInputError({"participants": _("Each person can take only one spot.")})
    if len({offerings[request.offering_id].branch.currency for request in requests}) > 1:
        raise InvalidInputError(
            {"items": _("These are priced in different currencies. Order them separately.")}
        )


def find_window_violation(offering: Offering, request: RegistrationRequest) -> RuleViolation | None:
    if request.actor.kind is ActorKind.FRONT_DESK:
        return find_front_desk_window_violation(offering)
    if request.plan_if_not_open and is_awaiting_opening(offering):
        return None
    return find_registration_window_violation(offering)


async def ensure_items_are_allowed(
    session: AsyncSession,
    items: Sequence[OrderItem],
    *,
    persons: Mapping[UUID, Person],
    existing_registrations: Sequence[Registration],
) -> None:
    """Raise ConflictError naming the first of the locked `persons` who cannot take part."""
    first_request = items[0].request
    members = {
        person.id: person
        for person in persons.values()
        if person.household_id == first_request.household_id
    }
    if any(not item.request.quantities.keys() <= members.keys() for item in items):
        raise NotFoundError
    earlier_purchases = {
        item.offering.id: list_ticket_purchases(item.offering, existing_registrations)
        for item in items
        if item.is_additional
    }
    replaced_ids = {item.resumed.id for item in items if item.resumed}
    if first_request.transferred_from_id is not None:
        replaced_ids.add(first_request.transferred_from_id)
    violations = await find_violations_by_offering(
        session,
        [item.offering for item in items],
        members.values(),
        existing_registrations=[
            registration
            for registration in existing_registrations
            if registration not in earlier_purchases.get(registration.offering_id, ())
        ],
        replaced_registration_ids=replaced_ids,
        is_for_front_desk=first_request.actor.kind is ActorKind.FRONT_DESK,
    )
    for item in items:
        purchases = earlier_purchases.get(item.offering.id, ())
        for person_id, quantity in item.request.quantities.items():
            raise_person_violation(
                members[person_id],
                violations[item.offering.id].get(person_id)
                or _find_ticket_limit_violation(person_id, quantity, purchases),
            )
    await _ensure_items_do_not_overlap(session, items, members)


def list_ticket_purchases(
    offering: Offering, registrations: Sequence[Registration]
) -> list[Registration]:
    """Return those of `registrations` to which a purchase of more tickets can add."""
    return [
        item
        for item in registrations
        if offering.kind is OfferingKind.EVENT
        and item.offering_id == offering.id
        and item.state is RegistrationState.CONFIRMED
    ]


def _find_ticket_limit_violation(
    person_id: UUID, quantity: int, earlier_purchases: Sequence[Registration]
) -> RuleViolation | None:
    owned_count = sum(
        participant.quantity
        for purchase in earlier_purchases
        for participant in purchase.participants
        if participant.person_id == person_id
    )
    if owned_count + quantity <= MAX_TICKETS_PER_PERSON:
        return None
    message = _("One person can have up to {limit} tickets.", limit=MAX_TICKETS_PER_PERSON)
    return RuleViolation("too_many_tickets", message)


async def _ensure_items_do_not_overlap(
    session: AsyncSession, items: Sequence[OrderItem], persons: Mapping[UUID, Person]
) -> None:
    items_by_id = {item.offering.id: item for item in items}
    for first_id, second_id in await list_overlapping_pairs(session, items_by_id.keys()):
        first, second = items_by_id[first_id], items_by_id[second_id]
        for person_id in first.request.quantities.keys() & second.request.quantities.keys():
            message = _(
                "{first} and {second} meet at the same time.",
                first=first.offering.title,
                second=second.offering.title,
            )
            raise_person_violation(persons[person_id], RuleViolation("schedule_conflict", message))
