"""The parts of an offering and of an occurrence that rules and responses read."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from fieldhouse.branches.views import BRANCH_JSON, BranchView
from fieldhouse.catalog.models import (
    Category,
    GroupUnit,
    Motif,
    Occurrence,
    Offering,
    OfferingKind,
    OfferingMixin,
    ProgramExtra,
    ProgramGroup,
)
from fieldhouse.catalog.section_labels import SectionUnit, format_room
from fieldhouse.catalog.space_models import Space
from fieldhouse.core.json_views import build_json_object, select_json_array


@dataclass(frozen=True)
class OfferingView(OfferingMixin):
    id: UUID
    kind: OfferingKind
    branch_id: UUID
    branch: BranchView
    group_id: UUID | None
    title: str
    category: Category
    motif: Motif | None
    what_to_bring: str
    is_draft: bool
    publishes_at: datetime | None
    price_cents: int
    membership_prices: dict[str, int]
    extras: list[ProgramExtra]
    sibling_discount_percent: int
    deposit_cents: int | None
    balance_due_days: int | None
    registration_opens_at: datetime | None
    registration_closes_at: datetime
    cancel_deadline: datetime | None
    starts_at: datetime
    ends_at: datetime
    cancelled_at: datetime | None


@dataclass(frozen=True)
class ProgramGroupView:
    id: UUID
    title: str
    unit: GroupUnit


@dataclass(frozen=True)
class OccurrenceView:
    id: UUID
    starts_at: datetime
    ends_at: datetime
    instructor: str | None
    cancelled_at: datetime | None
    space_name: str | None
    section_unit: SectionUnit | None
    first_section: int | None
    last_section: int | None

    @property
    def room(self) -> str | None:
        if self.space_name is None or self.section_unit is None:
            return None
        return format_room(
            self.space_name, self.section_unit, self.first_section, self.last_section
        )


AnyOffering = Offering | OfferingView
AnyOccurrence = Occurrence | OccurrenceView

# For a query that joins Offering.branch.
OFFERING_JSON = build_json_object(OfferingView, Offering, branch=BRANCH_JSON)
# For a query with an outer join to Occurrence.space.
OCCURRENCE_JSON = build_json_object(
    OccurrenceView, Occurrence, space_name=Space.name, section_unit=Space.section_unit
)

# Columns for a query on Offering.
GROUP_JSON = (
    select(build_json_object(ProgramGroupView, ProgramGroup))
    .where(ProgramGroup.id == Offering.group_id)
    .correlate(Offering)
    .scalar_subquery()
)
OCCURRENCES_JSON = (
    select_json_array(OCCURRENCE_JSON, Occurrence.starts_at, Occurrence.id)
    .outerjoin_from(Occurrence, Space)
    .where(Occurrence.offering_id == Offering.id)
    .correlate(Offering)
    .scalar_subquery()
)
