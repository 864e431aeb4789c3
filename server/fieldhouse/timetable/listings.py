"""The description and eligibility that programs, events and class series have in common."""

from dataclasses import asdict, dataclass, field
from uuid import UUID

from fieldhouse.catalog.models import Category, Listing
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _


@dataclass(frozen=True, kw_only=True)
class ListingDetails:
    title: str
    category: Category
    description: str = ""
    what_to_bring: str = ""
    min_age: int | None = None
    max_age: int | None = None
    membership_type_ids: list[UUID] = field(default_factory=list)


def get_listing_details(listing: Listing) -> ListingDetails:
    return ListingDetails(
        title=listing.title,
        category=listing.category,
        description=listing.description,
        what_to_bring=listing.what_to_bring,
        min_age=listing.min_age,
        max_age=listing.max_age,
        membership_type_ids=listing.membership_type_ids,
    )


def set_listing_details(listing: Listing, details: ListingDetails) -> None:
    if details.max_age is not None and details.max_age < (details.min_age or 0):
        raise InvalidInputError({"maxAge": _("The oldest age can't be below the youngest.")})
    for name, value in asdict(details).items():
        setattr(listing, name, value)
