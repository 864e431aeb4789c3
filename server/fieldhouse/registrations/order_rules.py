"""The rules that refuse an order or one of its items."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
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
from fieldhouse.registrations.overlaps import list_overlapping_pairs
from fieldhouse.registrations.participation import (
    find_violations_by_offering,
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


@dataclass(frozen=True)
class OrderRules:
    """What keeps people from taking part, for the items of one or more orders."""

    persons: Mapping[UUID, Person]
    # By offering id and then by person id.
    violations: Mapping[UUID, Mapping[UUID, RuleViolation]]
    # The registrations to which an item adds tickets.
    earlier_purchases: Sequence[Registration]
    overlapping_offering_ids: Sequence[tuple[UUID, UUID]]

    def ensure_items_are_allowed(self, items: Sequence[OrderItem]) -> None:
        """Raise ConflictError naming the first person in one order who cannot take part."""
        for item in items:
            for person_id in item.request.quantities:
                person = self.persons.get(person_id)
                if person is None or person.household_id != item.request.household_id:
                    raise NotFoundError
        for item in items:
            purchases = list_ticket_purchases(item.offering, self.earlier_purchases)
            for person_id, quantity in item.request.quantities.items():
                raise_person_violation(
                    self.persons[person_id],
                    self.violations[item.offering.id].get(person_id)
                    or _find_ticket_limit_violation(person_id, quantity, purchases),
                )
        items_by_id = {item.offering.id: item for item in items}
        for first_id, second_id in self.overlapping_offering_ids:
            if first_id in items_by_id and second_id in items_by_id:
                self._ensure_no_common_person(items_by_id[first_id], items_by_id[second_id])

    def _ensure_no_common_person(self, first: OrderItem, second: OrderItem) -> None:
        message = _(
            "{first} and {second} meet at the same time.",
            first=first.offering.title,
            second=second.offering.title,
        )
        violation = RuleViolation("schedule_conflict", message)
        for person_id in first.request.quantities.keys() & second.request.quantities.keys():
            raise_person_violation(self.persons[person_id], violation)


async def load_order_rules(
    session: AsyncSession,
    items: Sequence[OrderItem],
    *,
    persons: Mapping[UUID, Person],
    existing_registrations: Sequence[Registration],
) -> OrderRules:
    """`items` have one kind of actor, and `persons` holds their people, locked."""
    offerings = {item.offering.id: item.offering for item in items}
    person_ids = {person_id for item in items for person_id in item.request.quantities}
    earlier_purchases = [
        purchase
        for item in items
        if item.is_additional
        for purchase in list_ticket_purchases(item.offering, existing_registrations)
        if purchase.household_id == item.request.household_id
    ]
    replaced_ids = {item.resumed.id for item in items if item.resumed}
    replaced_ids.update(filter(None, (item.request.transferred_from_id for item in items)))
    violations = await find_violations_by_offering(
        session,
        offerings.values(),
        [person for person in persons.values() if person.id in person_ids],
        existing_registrations=[
            item for item in existing_registrations if item not in earlier_purchases
        ],
        replaced_registration_ids=replaced_ids,
        is_for_front_desk=items[0].request.actor.kind is ActorKind.FRONT_DESK,
    )
    overlapping_ids = await list_overlapping_pairs(session, offerings.keys())
    return OrderRules(persons, violations, earlier_purchases, overlapping_ids)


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
