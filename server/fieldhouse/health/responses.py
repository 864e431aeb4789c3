from fieldhouse.health.contacts import is_same_adult
from fieldhouse.health.models import Contact
from fieldhouse.health.schemas import ContactResponse, ContactSummary


def build_contact_response(contact: Contact, sibling_contacts: list[Contact]) -> ContactResponse:
    return ContactResponse(
        **dict(ContactSummary.model_validate(contact)),
        version=contact.version,
        other_person_ids=[
            other.person_id for other in sibling_contacts if _is_identical(other, contact)
        ],
    )


def _is_identical(first: Contact, second: Contact) -> bool:
    return (
        is_same_adult(first, second)
        and first.relationship == second.relationship
        and first.is_emergency == second.is_emergency
        and first.is_pickup == second.is_pickup
    )
