"""The classes on all upcoming days that match a search, with one row for each weekly class."""

from typing import Any
from uuid import UUID

from sqlalchemy import Integer, Select, Time, Uuid, func, select
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by

from fieldhouse.catalog.models import Occurrence, Offering, OfferingKind
from fieldhouse.catalog.publication import IS_PUBLISHED
from fieldhouse.registrations.occupancy import CURRENT_TIME
from fieldhouse.search.text_search import match_class_search_by_index
from fieldhouse.weekly_bookings.dates import LOCAL_START

_IS_UPCOMING_CLASS = (Offering.kind == OfferingKind.CLASS) & (Offering.starts_at > CURRENT_TIME)

_SELECT_UPCOMING_IDS = (
    select(Offering.id)
    .join(Offering.occurrences)
    # The second condition follows from the first; stating it saves reading past occurrences.
    .where(_IS_UPCOMING_CLASS, Occurrence.starts_at > CURRENT_TIME)
)

_ordered_ids = aggregate_order_by(Offering.id, Offering.starts_at)
_weekday = func.extract("isodow", LOCAL_START).cast(Integer)

_SELECT_WEEKLY_CLASSES = (
    select(
        func.array_agg(_ordered_ids, type_=ARRAY(Uuid))[1].label("next_id"),
        func.array_agg(_weekday.distinct()).label("weekdays"),
        func.count().over().label("total_count"),
    )
    .select_from(Offering)
    .join(Offering.branch)
    .where(_IS_UPCOMING_CLASS, Offering.cancelled_at.is_(None), IS_PUBLISHED)
    .group_by(Offering.branch_id, Offering.title, LOCAL_START.cast(Time))
)


def select_class_matches(term: str, first_branch_id: UUID) -> Select[*tuple[Any, ...]]:
    """Dates that share a branch, title and start time are one row, ordered by the next of them."""
    return _SELECT_WEEKLY_CLASSES.where(
        match_class_search_by_index(term, _SELECT_UPCOMING_IDS)
    ).order_by(Offering.branch_id != first_branch_id, func.min(Offering.starts_at), Offering.title)
