from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from fieldhouse.branches.schemas import BranchResponse
from fieldhouse.catalog.models import Category, Motif
from fieldhouse.core.pagination import Page
from fieldhouse.core.schemas import ResponseModel
from fieldhouse.registrations.schemas.registrations import (
    Meeting,
    ParticipantResponse,
    PersonEligibility,
    ProgramGroupReference,
)
from fieldhouse.registrations.states import RegistrationStatus
from fieldhouse.registrations.wizard_steps import WizardStep
from fieldhouse.search.availability import Availability

LocalTime = Annotated[str, Field(description="HH:mm in the branch's time zone.")]


class MeetingPattern(ResponseModel):
    weekdays: Annotated[list[int], Field(description="ISO numbers: Monday is 1.")]
    start_time: LocalTime
    end_time: LocalTime
    end_day_offset: Annotated[int, Field(description="Days from the start date to the end date.")]


class OfferingRegistration(ResponseModel):
    id: UUID
    status: RegistrationStatus
    participants: list[ParticipantResponse]
    waitlist_position: int | None
    can_resume: bool
    can_accept_offer: bool
    # The size of a partial offer.
    offered_spot_count: int | None


class OfferingSummary(ResponseModel):
    """The fields that programs and events share."""

    id: UUID
    branch_id: UUID
    branch: BranchResponse
    category: Category
    description: str
    what_to_bring: str
    room: str | None
    starts_at: datetime
    ends_at: datetime
    meeting_count: int
    meeting_patterns: list[MeetingPattern]
    min_age: int | None
    max_age: int | None
    # Each limit is in years or in months, never both.
    min_age_months: int | None
    max_age_months: int | None
    price_cents: int
    capacity: int
    spots_left: int
    waitlist_count: int
    availability: Availability
    registration_opens_at: datetime | None
    cancel_deadline: datetime
    checkout_steps: list[WizardStep]
    # The caller's registrations that have not ended. Siblings can be in separate ones.
    registrations: list[OfferingRegistration]


class ProgramGroupSummary(ProgramGroupReference):
    """The fields after `description` summarize the group's programs that have not started."""

    description: str
    program_count: int
    starts_at: datetime
    ends_at: datetime
    min_age: int | None
    max_age: int | None
    min_age_months: int | None
    max_age_months: int | None
    min_price_cents: int
    max_price_cents: int
    weekdays: Annotated[list[int], Field(description="ISO numbers: Monday is 1.")]
    # The best availability of any program.
    availability: Availability
    # The earliest opening that is still ahead.
    registration_opens_at: datetime | None
    registrations: list[OfferingRegistration]


class Program(OfferingSummary):
    # In a list, a program with a group stands for the whole group.
    group: ProgramGroupSummary | None
    name: str
    start_date: date
    end_date: date
    enrolled: int
    form_ids: list[UUID]
    # Names. An empty list admits every membership type.
    membership_types_allowed: list[str]
    photo_url: str | None
    motif: Motif


class ProgramExtraSummary(ResponseModel):
    name: str
    price_cents: int


class ProgramDetail(Program):
    meetings: list[Meeting]
    form_titles: list[str]
    sibling_discount_percent: int
    extras: list[ProgramExtraSummary]
    # Per spot. Null when the whole price is due at checkout.
    deposit_cents: int | None
    balance_due_date: date


class PersonRestriction(ResponseModel):
    person_id: UUID
    reason_code: str
    reason: str


class GroupProgram(Program):
    # The name without the group's title.
    label: str
    # The price of one spot with the household's membership, before discounts.
    spot_price_cents: int
    # One for each person who cannot take part.
    restrictions: list[PersonRestriction]
    # The group's programs that meet at the same time as this one.
    overlapping_ids: list[UUID]


class ProgramGroupDetail(ProgramGroupSummary):
    people: list[PersonEligibility]
    programs: list[GroupProgram]
    form_titles: list[str]


class ProgramPage(Page[Program]):
    total_count: int
    # With `isFeaturedFirst`, the first item of the first page, unless every program is full.
    featured_id: UUID | None


class EventResponse(OfferingSummary):
    title: str
    sold: int


class EventPage(Page[EventResponse]):
    total_count: int
