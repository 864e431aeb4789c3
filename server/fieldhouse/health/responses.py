from collections.abc import Sequence

from fieldhouse.health.contacts import has_same_terms
from fieldhouse.health.models import ContactLink
from fieldhouse.health.schemas import ContactResponse, ContactSummary


def build_contact_response(
    link: ContactLink, managed_links: Sequence[ContactLink], *, is_restricted: bool
) -> ContactResponse:
    other_links = [
        other
        for other in managed_links
        if other.contact_id == link.contact_id and other is not link
    ]
    return ContactResponse(
        **dict(ContactSummary.model_validate(link)),
        version=link.contact.version,
        contact_id=link.contact_id,
        adult_person_id=link.contact.adult_person_id,
        is_restricted=is_restricted,
        other_person_ids=[other.person_id for other in other_links if has_same_terms(other, link)],
        other_rights=other_links,
    )
