"""The parts of a registration that rules read. A rule that only reads takes AnyRegistration."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from fieldhouse.catalog.views import OfferingView
from fieldhouse.core.json_views import build_json_object, select_json_array
from fieldhouse.households.models import Person
from fieldhouse.households.views import PERSON_JSON, PersonView
from fieldhouse.pricing.calculation import PriceTerms
from fieldhouse.pricing.quotes import ParticipantPrice, build_agreed_price
from fieldhouse.registrations.mixins import RegistrationMixin
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.states import RegistrationState


@dataclass(frozen=True)
class ParticipantView:
    person: PersonView
    quantity: int
    extra_ids: list[UUID]
    agreed_terms: PriceTerms | None
    is_additional: bool

    @property
    def person_id(self) -> UUID:
        return self.person.id

    @property
    def agreed_price(self) -> ParticipantPrice:
        return build_agreed_price(self.person, self.quantity, self.agreed_terms)


@dataclass(frozen=True, eq=False)
class RegistrationStateView:
    """The columns from which get_effective_state derives the state."""

    state: RegistrationState
    hold_expires_at: datetime | None
    waitlist_offer_expires_at: datetime | None
    offered_spot_count: int | None


@dataclass(frozen=True, eq=False)
class RegistrationView(RegistrationMixin, RegistrationStateView):
    id: UUID
    household_id: UUID
    offering: OfferingView
    # In household order.
    participants: list[ParticipantView]
    promoted_at: datetime | None
    promo_code_id: UUID | None
    waitlist_position: int | None

    @property
    def offering_id(self) -> UUID:
        return self.offering.id

    @property
    def sorted_participants(self) -> list[ParticipantView]:
        return self.participants


AnyParticipant = Participant | ParticipantView
AnyRegistration = Registration | RegistrationView

# A column for a query on Registration.
PARTICIPANTS_JSON = (
    select_json_array(
        build_json_object(ParticipantView, Participant, person=PERSON_JSON),
        Person.color_index,
        Person.id,
    )
    .join_from(Participant, Person)
    .where(Participant.registration_id == Registration.id)
    .correlate(Registration)
    .scalar_subquery()
)
