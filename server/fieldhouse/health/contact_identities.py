"""Who a contact is: an adult of the household, or someone with a typed name and phone."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal
from fieldhouse.core.errors import InvalidInputError, NotFoundError
from fieldhouse.core.i18n import _
from fieldhouse.core.phones import normalize_phone
from fieldhouse.core.text import has_same_words
from fieldhouse.health.models import Contact
from fieldhouse.households.models import Person
from fieldhouse.households.queries import list_adults


@dataclass(frozen=True, kw_only=True)
class ContactIdentity:
    adult: Person | None
    name: str
    phone: str

    def matches(self, contact: Contact) -> bool:
        return contact.phone == self.phone and has_same_words(contact.name, self.name)

    def apply_to(self, contact: Contact) -> None:
        contact.adult = self.adult
        contact.typed_name = None if self.adult else self.name
        contact.typed_phone = None if self.adult and self.adult.phone == self.phone else self.phone


async def find_named_adult(
    session: AsyncSession, person: Person, *, adult_person_id: UUID | None, name: str | None
) -> Person | None:
    """Return the other adult of the household of `person` who is chosen by id or has `name`."""
    adults = [
        adult for adult in await list_adults(session, [person.household_id]) if adult is not person
    ]
    if adult_person_id is not None:
        for adult in adults:
            if adult.id == adult_person_id:
                return adult
        raise NotFoundError
    if not name:
        raise InvalidInputError({"name": _("Enter a name, or choose an adult of the household.")})
    return next((adult for adult in adults if has_same_words(adult.full_name, name)), None)


async def resolve_identity(
    session: AsyncSession,
    principal: Principal,
    *,
    person_id: UUID,
    adult_person_id: UUID | None,
    name: str | None,
    phone: str | None,
) -> ContactIdentity:
    """Validate a contact of `person_id`. `phone` defaults to a household adult's own number."""
    person = await session.get_one(Person, person_id)
    adult = await find_named_adult(session, person, adult_person_id=adult_person_id, name=name)
    if adult and adult.phone and phone in (None, adult.phone):
        phone = adult.phone
    else:
        phone = normalize_phone(phone or "", timezone=principal.timezone)
    return ContactIdentity(adult=adult, name=adult.full_name if adult else name or "", phone=phone)
