"""A listing's inclusive age limits, each of which is in years or in months."""

from sqlalchemy import ColumnElement, and_, func

from fieldhouse.catalog.listed_views import ListedOfferingView
from fieldhouse.catalog.models import Listing, Offering
from fieldhouse.core.i18n import LazyText, _

MONTHS_PER_YEAR = 12
_UNLIMITED_AGE_YEARS = 999


def get_month_limits(listing: Listing | ListedOfferingView) -> tuple[int, int]:
    """Return the lowest and highest admitted age in months."""
    max_age = _UNLIMITED_AGE_YEARS if listing.max_age is None else listing.max_age
    min_months = listing.min_age_months or (listing.min_age or 0) * MONTHS_PER_YEAR
    if listing.max_age_months is not None:
        return min_months, listing.max_age_months
    return min_months, (max_age + 1) * MONTHS_PER_YEAR - 1


def match_age_in_months(
    min_months: int | ColumnElement[int], max_months: int | ColumnElement[int]
) -> ColumnElement[bool]:
    """Match the offerings that admit any age in the inclusive range."""
    lower_limit = func.coalesce(Offering.min_age_months, Offering.min_age * MONTHS_PER_YEAR)
    upper_limit = func.coalesce(
        Offering.max_age_months, (Offering.max_age + 1) * MONTHS_PER_YEAR - 1
    )
    return and_((lower_limit > max_months).is_not(True), (upper_limit < min_months).is_not(True))


def has_month_limit(listing: Listing) -> bool:
    return listing.min_age_months is not None or listing.max_age_months is not None


def format_month_count(month_count: int) -> LazyText:
    return _("1 month") if month_count == 1 else _("{count} months", count=month_count)


def describe_age_limits(listing: Listing) -> LazyText:
    if has_month_limit(listing):
        return _describe_limits_with_units(listing)
    if listing.max_age is None:
        return _("This is for ages {min_age} and up.", min_age=listing.min_age)
    if listing.min_age is None:
        return _("This is for ages {max_age} and under.", max_age=listing.max_age)
    return _(
        "This is for ages {min_age}–{max_age}.", min_age=listing.min_age, max_age=listing.max_age
    )


def _describe_limits_with_units(listing: Listing) -> LazyText:
    min_age = _format_limit(listing.min_age, listing.min_age_months)
    max_age = _format_limit(listing.max_age, listing.max_age_months)
    if max_age is None:
        return _("This is for ages {min_age} and up.", min_age=min_age)
    if min_age is None:
        return _("This is for ages {max_age} and under.", max_age=max_age)
    return _("This is for ages {min_age} to {max_age}.", min_age=min_age, max_age=max_age)


def _format_limit(year_count: int | None, month_count: int | None) -> LazyText | None:
    if month_count is not None:
        return format_month_count(month_count)
    if year_count is None:
        return None
    return _("1 year") if year_count == 1 else _("{count} years", count=year_count)
