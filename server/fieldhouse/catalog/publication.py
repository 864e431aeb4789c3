"""Whether members can see an offering. Every read for members applies this rule."""

from sqlalchemy import DateTime, and_, bindparam, or_

from fieldhouse.catalog.models import Listing, Offering
from fieldhouse.catalog.views import OfferingView
from fieldhouse.core.clock import get_current_time

_CURRENT_TIME = bindparam("published_by", callable_=get_current_time, type_=DateTime(timezone=True))

IS_PUBLISHED = and_(
    ~Offering.is_draft, or_(Offering.publishes_at.is_(None), Offering.publishes_at <= _CURRENT_TIME)
)


def is_published(listing: Listing | OfferingView) -> bool:
    """IS_PUBLISHED for a loaded offering or class series."""
    is_due = listing.publishes_at is None or listing.publishes_at <= get_current_time()
    return is_due and not listing.is_draft
