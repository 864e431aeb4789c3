"""The views of an offering in the members' catalog, which shows more than a registration does."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from fieldhouse.branches.features import Feature
from fieldhouse.branches.models import Branch
from fieldhouse.branches.views import BranchView
from fieldhouse.catalog.models import Offering
from fieldhouse.catalog.views import OfferingView, ProgramGroupView
from fieldhouse.core.json_views import build_json_object


@dataclass(frozen=True)
class ListedBranchView(BranchView):
    features: list[Feature]
    weekly_booking_percent: int


@dataclass(frozen=True)
class ListedOfferingView(OfferingView):
    branch: ListedBranchView
    description: str
    capacity: int
    min_age: int | None
    max_age: int | None
    min_age_months: int | None
    max_age_months: int | None
    photo_id: UUID | None
    series_id: UUID | None
    regular_date: date | None


@dataclass(frozen=True)
class ListedGroupView(ProgramGroupView):
    description: str


AnyListedOffering = Offering | ListedOfferingView

# For a query that joins Offering.branch.
LISTED_OFFERING_JSON = build_json_object(
    ListedOfferingView, Offering, branch=build_json_object(ListedBranchView, Branch)
)
