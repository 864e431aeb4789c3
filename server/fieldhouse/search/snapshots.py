"""A process's cache of what depends on neither the caller, the time nor the registrations.

A statement selects each offering's REVISION, which is the cache key. Any committed change gives
another key, whichever process wrote it, so nothing is invalidated and no entry can be stale.
"""

from collections import OrderedDict
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any, Protocol
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, any_, func, literal_column, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.branches.models import Branch
from fieldhouse.catalog.listed_views import (
    LISTED_OFFERING_JSON,
    ListedGroupView,
    ListedOfferingView,
)
from fieldhouse.catalog.models import Occurrence, Offering, OfferingForm, ProgramGroup
from fieldhouse.catalog.occurrence_summaries import (
    OCCURRENCE_PATTERNS,
    OccurrenceSummary,
    build_occurrence_summary,
)
from fieldhouse.catalog.publication import IS_PUBLISHED
from fieldhouse.catalog.space_models import Space
from fieldhouse.core.database import Base, match_any_id
from fieldhouse.core.json_views import build_json_object, parse_json_as
from fieldhouse.households.models import MembershipType

MAX_SNAPSHOT_COUNT = 2048


class RevisionReference(Protocol):
    @property
    def id(self) -> UUID: ...

    @property
    def revision(self) -> str: ...


@dataclass(frozen=True, eq=False)
class OfferingSnapshot:
    """REVISION must cover every row that a field is read from. Requests share these objects."""

    offering: ListedOfferingView
    group: ListedGroupView | None
    occurrence_summary: OccurrenceSummary
    form_ids: list[UUID]
    membership_type_names: list[str]


def _get_xmin(model: type[Base]) -> ColumnElement[Any]:
    """Return the id of the transaction that wrote the row.

    Unlike `version`, it also changes with plain SQL and with ON DELETE SET NULL.
    """
    return literal_column(f"{model.__tablename__}.xmin")


def _select_xmins(model: type[Base]) -> Select[Any]:
    return select(_get_xmin(model)).select_from(model)


def _collect_array(statement: Select[Any]) -> ColumnElement[Any]:
    return func.array(statement.correlate(Offering).scalar_subquery())


# These tables are small and rarely change. Reading them once costs less than a join for each row.
_SHARED_MODELS = (Branch, Space, ProgramGroup, MembershipType)
_shared_xmins = union_all(*(_select_xmins(model).correlate(None) for model in _SHARED_MODELS))
_SHARED_REVISION = select(func.md5(func.array(_shared_xmins.scalar_subquery()).cast(Text)))

_FORM_IDS = _collect_array(
    select(OfferingForm.form_id).where(OfferingForm.offering_id == Offering.id)
)

# A column for a query on Offering.
REVISION = func.concat(
    Offering.id,
    _SHARED_REVISION.scalar_subquery(),
    _get_xmin(Offering),
    _collect_array(_select_xmins(Occurrence).where(Occurrence.offering_id == Offering.id)),
    _FORM_IDS,
)

_membership_type_names = _collect_array(
    select(MembershipType.name).where(MembershipType.id == any_(Offering.membership_type_ids))
)
_group_json = select(build_json_object(ListedGroupView, ProgramGroup)).where(
    ProgramGroup.id == Offering.group_id
)

_SELECT_SNAPSHOTS = (
    select(
        REVISION,
        parse_json_as(ListedOfferingView, LISTED_OFFERING_JSON),
        parse_json_as(ListedGroupView, _group_json.scalar_subquery()),
        OCCURRENCE_PATTERNS,
        _FORM_IDS,
        _membership_type_names,
    )
    .join_from(Offering, Branch)
    .where(match_any_id(Offering.id, "offering_ids"), IS_PUBLISHED)
)

# By revision, from the least to the most recently used.
_snapshots: OrderedDict[str, OfferingSnapshot] = OrderedDict()


async def load_snapshots(
    session: AsyncSession, references: Iterable[RevisionReference]
) -> dict[str, OfferingSnapshot]:
    """Return the snapshots by the revision in `references`, with one statement for the uncached.

    An offering that has changed since its revision was read has a newer snapshot, and one that has
    been deleted or unpublished since then can be missing.
    """
    snapshots = {}
    uncached_revisions = {}
    for reference in references:
        revision = reference.revision
        if revision in _snapshots:
            _snapshots.move_to_end(revision)
            snapshots[revision] = _snapshots[revision]
        else:
            uncached_revisions[reference.id] = revision
    if not uncached_revisions:
        return snapshots

    rows = await session.execute(_SELECT_SNAPSHOTS, {"offering_ids": list(uncached_revisions)})
    for revision, offering, group, patterns, form_ids, membership_type_names in rows:
        snapshot = OfferingSnapshot(
            offering=offering,
            group=group,
            occurrence_summary=build_occurrence_summary(patterns),
            form_ids=sorted(form_ids),
            membership_type_names=sorted(membership_type_names),
        )
        snapshots[uncached_revisions[offering.id]] = _snapshots[revision] = snapshot
    while len(_snapshots) > MAX_SNAPSHOT_COUNT:
        _snapshots.popitem(last=False)
    return snapshots
