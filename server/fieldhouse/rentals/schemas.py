import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from fieldhouse.billing.invoices import MAX_AMOUNT_CENTS
from fieldhouse.branches.schemas import BranchSummary
from fieldhouse.catalog.models import Category
from fieldhouse.catalog.section_labels import SectionUnit
from fieldhouse.catalog.sections import MAX_SECTION_COUNT
from fieldhouse.catalog.space_models import SpaceType
from fieldhouse.core.pagination import PageQuery
from fieldhouse.core.schemas import BoundedDate, BoundedDatetime, RequestModel, ResponseModel, Text
from fieldhouse.rentals.models import PaymentOption

# A month grid spans up to six weeks.
MAX_DAY_COUNT = 42
# The length of the day on which daylight saving time ends.
MAX_HOUR_COUNT = 25
MAX_EXTRA_COUNT = 50
MAX_PURPOSE_LENGTH = 200

# A number of adjacent sections, such as lanes. Null is the whole space.
SectionCount = Annotated[int, Field(ge=1, le=MAX_SECTION_COUNT)] | None


class SpaceFilters(PageQuery):
    branch_id: UUID | None = None
    type: SpaceType | None = None


class AvailabilityQuery(RequestModel):
    date_from: BoundedDate
    day_count: Annotated[int, Field(ge=1, le=MAX_DAY_COUNT)] = 1
    section_count: SectionCount = None


class RentalSelection(RequestModel):
    starts_at: BoundedDatetime
    hour_count: Annotated[int, Field(ge=1, le=MAX_HOUR_COUNT)]
    section_count: SectionCount = None
    extra_ids: list[UUID] = Field(default_factory=list, max_length=MAX_EXTRA_COUNT)


class RentalCreate(RentalSelection):
    space_id: UUID
    purpose: Annotated[Text, StringConstraints(min_length=1, max_length=MAX_PURPOSE_LENGTH)]
    headcount: Annotated[int, Field(ge=1, le=100_000)]
    payment_option: PaymentOption
    expected_total_cents: Annotated[int, Field(ge=0, le=MAX_AMOUNT_CENTS)]
    expected_due_on_approval_cents: Annotated[int, Field(ge=0, le=MAX_AMOUNT_CENTS)]
    card_id: UUID | None = None


class RentalExtra(ResponseModel):
    name: str
    price_cents: int


class SpaceExtra(RentalExtra):
    id: UUID


class SpaceResponse(ResponseModel):
    id: UUID
    branch_id: UUID
    branch: BranchSummary
    type: SpaceType
    category: Category
    name: str
    description: str
    hourly_cents: int
    max_headcount: int
    extras: list[SpaceExtra]


class SpaceDetail(SpaceResponse):
    last_rental_date: dt.date
    is_approved_instantly: bool
    section_count: int
    section_unit: SectionUnit
    # Null when only the whole space is for rent.
    section_hourly_cents: int | None
    # Null when the caller's membership allows a request.
    request_disabled_reason: str | None
    request_disabled_code: str | None


class RentalSlot(ResponseModel):
    starts_at: dt.datetime
    ends_at: dt.datetime
    is_free: bool


class RentalDay(ResponseModel):
    date: dt.date
    # Empty on a weekday without opening hours.
    slots: list[RentalSlot]
    closure_reasons: list[str]


class PaymentOptionAmounts(ResponseModel):
    """An amount in cents for each PaymentOption."""

    deposit: int
    full: int


class RentalQuote(ResponseModel):
    starts_at: dt.datetime
    ends_at: dt.datetime
    hour_count: int
    hourly_cents: int
    space_cents: int
    extras: list[SpaceExtra]
    total_cents: int
    deposit_percent: int
    deposit_cents: int
    # What the deposit leaves due on the rental date.
    remainder_cents: int
    due_on_approval_cents: PaymentOptionAmounts
    cancel_deadline: dt.datetime


class RentalDetails(ResponseModel):
    purpose: str
    headcount: int
    hour_count: int
    hourly_cents: int
    space_cents: int
    extras: list[RentalExtra]
    # The quoted price. The registration's total also reflects later changes to the invoice.
    price_cents: int
    payment_option: PaymentOption
    due_on_approval_cents: int
    # Null unless the rental is declined.
    decline_reason: str | None
