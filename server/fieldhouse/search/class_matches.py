"""The classes on all upcoming days that match a search, with one row for each weekly class."""

from typing import Any
from uuid import UUID

from sqlalchemy import Integer, Select, Time, Uuid, func, select
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by

from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Occurrence, Offering, OfferingKind
from fieldhouse.catalog.publication import IS_PUBLISHED
from fieldhouse.catalog.space_models import Space
from fieldhouse.registrations.occupancy import CURRENT_TIME
from fieldhouse.search.text_search import match_class_search

_local_start = func.timezone(Branch.timezone, Offering.starts_at)
_variant_key = (
    Offering.branch_id,
    Offering.title,
    Offering.category,
    Occurrence.instructor,
    Space.name.label("room"),
    _local_start.cast(Time).label("start_time"),
    func.extract("isodow", _local_start).cast(Integer).label("weekday"),
)

# The weeks of a class repeat its text, so materializing this folds the text once for all of them.
_variants = (
    select(
        *_variant_key,
        func.min(Offering.starts_at).label("starts_at"),
        func.array_agg(aggregate_order_by(Offering.id, Offering.starts_at), type_=ARRAY(Uuid))[
            1
        ].label("next_id"),
    )
    .join(Offering.branch)
    .join(Offering.occurrences)
    .outerjoin(Occurrence.space)
    .where(
        Offering.kind == OfferingKind.CLASS,
        Offering.starts_at > CURRENT_TIME,
        # Follows from the line above; stating it saves reading the past occurrences.
        Occurrence.starts_at > CURRENT_TIME,
        Offering.cancelled_at.is_(None),
        IS_PUBLISHED,
    )
    .group_by(*_variant_key)
    .cte("variants")
    .prefix_with("MATERIALIZED")
    .c
)
_ordered_ids = aggregate_order_by(_variants.next_id, _variants.starts_at)

_SELECT_WEEKLY_CLASSES = select(
    func.array_agg(_ordered_ids, type_=ARRAY(Uuid))[1].label("next_id"),
    func.array_agg(_variants.weekday.distinct()).label("weekdays"),
    func.count().over().label("total_count"),
).group_by(_variants.branch_id, _variants.title, _variants.start_time)


def select_class_matches(term: str, first_branch_id: UUID) -> Select[*tuple[Any, ...]]:
    """Dates that share a branch, title and start time are one row, ordered by the next of them."""
    columns = (_variants.title, _variants.instructor, _variants.room)
    return _SELECT_WEEKLY_CLASSES.where(
        match_class_search(term, _variants.category, columns)
    ).order_by(
        _variants.branch_id != first_branch_id, func.min(_variants.starts_at), _variants.title
    )
