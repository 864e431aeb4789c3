from datetime import date
from uuid import UUID

from pydantic import Field

from fieldhouse.billing.gateway import CardBrand
from fieldhouse.billing.invoices import MAX_AMOUNT_CENTS
from fieldhouse.core.months import MONTHS_PER_YEAR
from fieldhouse.core.schemas import BoundedDate, RequestModel, ResponseModel
from fieldhouse.households.models import MembershipStatus
from fieldhouse.memberships.models import BillingInterval
from fieldhouse.memberships.planning import ChangeRequest, MembershipAction


class MembershipChangeQuery(RequestModel):
    action: MembershipAction
    # For change_type, and optionally renew.
    membership_type_id: UUID | None = None
    # Both for hold.
    starts_on: BoundedDate | None = None
    month_count: int | None = Field(None, ge=1, le=MONTHS_PER_YEAR)

    def to_request(self) -> ChangeRequest:
        return ChangeRequest(self.action, self.membership_type_id, self.starts_on, self.month_count)


class MembershipChangeInput(MembershipChangeQuery):
    # From the preview. Without a next charge, the amount is 0.
    expected_effective_on: BoundedDate | None = None
    expected_charge_cents: int | None = Field(None, ge=0, le=MAX_AMOUNT_CENTS)


class DuesCharge(ResponseModel):
    amount_cents: int
    due_date: date
    interval: BillingInterval
    # The invoice is issued on the period's first day.
    period_starts_on: date
    period_ends_on: date


class DuesCard(ResponseModel):
    brand: CardBrand
    last4: str


class UnpaidDues(ResponseModel):
    amount_cents: int
    # The earliest among the invoices.
    due_date: date
    invoice_ids: list[UUID]


class MembershipHold(ResponseModel):
    starts_on: date
    ends_on: date
    month_count: int


class ScheduledTypeChange(ResponseModel):
    type_name: str
    effective_on: date


class MembershipTypeOption(ResponseModel):
    id: UUID
    name: str
    max_household_size: int
    # Before financial aid.
    amount_cents: int
    interval: BillingInterval
    is_current: bool
    is_too_small: bool


class MonthlyVisits(ResponseModel):
    # The first day of the month.
    month: date
    visit_count: int


class MembershipManagement(ResponseModel):
    """What only the head of the household sees."""

    currency: str
    is_billed: bool
    next_charge: DuesCharge | None
    autopay_card: DuesCard | None
    unpaid_dues: UnpaidDues | None
    actions: list[MembershipAction]
    type_options: list[MembershipTypeOption]
    max_hold_months: int
    # The longest hold for each month in which one can start.
    hold_options: list[MembershipHold]
    # The last day if the membership were cancelled now.
    would_end_on: date | None


class MembershipResponse(ResponseModel):
    type_name: str
    status: MembershipStatus
    branch_name: str
    # Null for a household that joined before its record was created.
    member_since: date | None
    has_started: bool
    # First names, in household order.
    covered_names: list[str]
    # Whether unpaid dues block new bookings.
    is_in_arrears: bool
    # Current or scheduled.
    hold: MembershipHold | None
    type_change: ScheduledTypeChange | None
    ends_on: date | None
    # The caller's own, oldest first.
    visits: list[MonthlyVisits]
    management: MembershipManagement | None


class AffectedBooking(ResponseModel):
    registration_id: UUID
    title: str
    start_date: date
    first_names: list[str]
    # False for a paid registration, which stays.
    will_be_cancelled: bool


class MembershipPreview(ResponseModel):
    summary: str
    effective_on: date
    next_charge: DuesCharge | None
    bookings: list[AffectedBooking]
