from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from fieldhouse.branches.schemas import BranchResponse, BranchSummary
from fieldhouse.catalog.models import Category, GroupUnit, Motif, OfferingKind
from fieldhouse.core.pagination import PageQuery
from fieldhouse.core.schemas import RequestModel, ResponseModel
from fieldhouse.households.models import Relationship
from fieldhouse.households.schemas import PersonSummary
from fieldhouse.registrations.queries import Period
from fieldhouse.registrations.states import RegistrationStatus
from fieldhouse.rentals.schemas import RentalDetails


class RegistrationListQuery(PageQuery):
    period: Period = Period.UPCOMING


class EligibilityQuery(RequestModel):
    # Whether the request is for more tickets, which their holders may buy too.
    is_additional: bool = False


class OfferingQuoteQuery(RequestModel):
    spot_count: Annotated[int, Field(ge=1, le=1000)]


class OfferingQuote(ResponseModel):
    total_cents: int


class WaitlistOutcome(StrEnum):
    """Why a waitlist entry can no longer get a spot."""

    CLOSED = "closed"
    OFFER_EXPIRED = "offer_expired"


class ParticipantResponse(PersonSummary):
    quantity: int


class RegistrationParticipant(ParticipantResponse):
    # As the registration's cancel_*_cents, for withdrawing only this person.
    withdrawal_credit_cents: int
    withdrawal_refund_cents: int
    withdrawal_lost_discount_cents: int


class TicketResponse(ResponseModel):
    id: UUID
    person_id: UUID
    code: str
    scanned_at: datetime | None


class Meeting(ResponseModel):
    id: UUID
    starts_at: datetime
    ends_at: datetime
    room: str | None
    instructor: str | None


class ProgramGroupReference(ResponseModel):
    id: UUID
    title: str
    unit: GroupUnit


class PlanResponse(ResponseModel):
    # Null once registration has opened.
    opens_at: datetime | None


class RegistrationResponse(ResponseModel):
    id: UUID
    household_id: UUID
    kind: OfferingKind
    # The id of the program, class, event or rental.
    ref_id: UUID
    # Null for a class booking and a rental.
    order_id: UUID | None
    group: ProgramGroupReference | None
    # Set for a draft that was saved before registration opened.
    plan: PlanResponse | None
    status: RegistrationStatus
    title: str
    category: Category
    motif: Motif
    branch: BranchResponse
    starts_at: datetime
    ends_at: datetime
    meetings: list[Meeting]
    what_to_bring: str
    participant_ids: list[UUID]
    participants: list[RegistrationParticipant]
    # The valid tickets of the people whom the caller manages.
    tickets: list[TicketResponse]
    # Null for every other kind.
    rental: RentalDetails | None
    # Null when there is no invoice that the caller can open.
    invoice_id: UUID | None
    total_cents: int
    paid_cents: int
    refunded_cents: int
    balance_cents: int
    waitlist_position: int | None
    waitlist_offer_expires_at: datetime | None
    # Set while an offer covers only some of the participants' spots.
    offered_spot_count: int | None
    waitlist_outcome: WaitlistOutcome | None
    # Names a booking that overlaps this waitlist entry and prevents its promotion.
    waitlist_warning: str | None
    hold_expires_at: datetime | None
    cancel_deadline: datetime
    can_cancel: bool
    # Null when the registration can be cancelled or has already ended.
    cancel_disabled_reason: str | None
    # What cancelling now would credit, and the part of it that would be refunded.
    cancel_credit_cents: int
    cancel_refund_cents: int
    # The sibling discount that someone who remains would lose. The credit is net of it.
    cancel_lost_discount_cents: int
    can_withdraw: bool
    # Whether a participant can move to another program of the group.
    can_transfer: bool
    # Whether this is a draft or a hold that the caller can continue.
    can_resume: bool
    can_accept_offer: bool
    # Whether this is a partial offer or a late promotion that the caller can decline.
    can_decline: bool
    is_cancelled_by_branch: bool
    created_at: datetime


class ScheduleItem(ResponseModel):
    """One meeting of one registration; the pair of ids is its key."""

    registration_id: UUID
    session_id: UUID
    kind: OfferingKind
    ref_id: UUID
    status: RegistrationStatus
    title: str
    category: Category
    branch: BranchSummary
    starts_at: datetime
    ends_at: datetime
    room: str | None
    participants: list[ParticipantResponse]
    spot_count: int
    waitlist_position: int | None
    waitlist_offer_expires_at: datetime | None


class PersonEligibility(PersonSummary):
    relationship: Relationship
    # The age on the offering's start date.
    age: int
    is_eligible: bool
    reason_code: str | None
    reason: str | None
    # Names a waitlist entry of this person that the offering overlaps.
    waitlist_warning: str | None
