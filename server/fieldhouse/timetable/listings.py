"""The description and eligibility that programs, events and class series have in common."""

from dataclasses import asdict, dataclass, field, fields
from uuid import UUID

from fieldhouse.catalog.age_limits import get_month_limits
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
    min_age_months: int | None = None
    max_age_months: int | None = None
    meets_on_holidays: bool = False
    membership_type_ids: list[UUID] = field(default_factory=list)


def get_listing_details(listing: Listing) -> ListingDetails:
    return ListingDetails(
        **{item.name: getattr(listing, item.name) for item in fields(ListingDetails)}
    )


def set_listing_details(listing: Listing, details: ListingDetails) -> None:
    for name, value in asdict(details).items():
        setattr(listing, name, value)
    _validate_age_limits(listing)


def _validate_age_limits(listing: Listing) -> None:
    message = _("Enter this age in years or in months, not both.")
    if listing.min_age is not None and listing.min_age_months is not None:
        raise InvalidInputError({"minAgeMonths": message})
    if listing.max_age is not None and listing.max_age_months is not None:
        raise InvalidInputError({"maxAgeMonths": message})
    min_months, max_months = get_month_limits(listing)
    if max_months < min_months:
        field_name = "maxAgeMonths" if listing.max_age is None else "maxAge"
        raise InvalidInputError({field_name: _("The oldest age can't be below the youngest.")})
