"""A registration belongs to its offering's branch, whichever branch manages the household."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select, true, union_all
from sqlalchemy.orm import contains_eager, joinedload, selectinload
from starlette.requests import Request

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.filters import BranchFilter, ConditionFilter
from fieldhouse.admin.core.views import RecordView, Section
from fieldhouse.admin.registrations.cancellation import (
    CancelRegistration,
    CancelRental,
    WithdrawParticipant,
)
from fieldhouse.admin.registrations.rental_decisions import ApproveRental, DeclineRental
from fieldhouse.admin.registrations.signed_forms import list_form_statuses
from fieldhouse.billing.models import Invoice
from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.core.search import match_search
from fieldhouse.households.models import Household
from fieldhouse.households.search import match_household_search
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.occupancy import CURRENT_TIME, IS_EXPIRED, WAITLIST_POSITION
from fieldhouse.registrations.states import (
    ENDED_STATES,
    INACTIVE_STATES,
    WAITLIST_STATES,
    RegistrationState,
)
from fieldhouse.rentals.models import Rental
from fieldhouse.rentals.queries import IS_APPROVAL_UNPAID

IS_ACTIVE = Registration.state.not_in(INACTIVE_STATES) & IS_EXPIRED.is_not(True)
_IS_UNPAID_RENTAL = Registration.id.in_(
    select(Rental.registration_id)
    .join(Rental.registration)
    .join(Registration.invoice)
    .where(IS_APPROVAL_UNPAID)
    .correlate(None)
)
_IS_UPCOMING = IS_ACTIVE & (Offering.ends_at > CURRENT_TIME)


class BaseRegistrationView(RecordView[Registration]):
    category = Section.FRONT_DESK
    details_template = "registrations/details.html"
    load_options = (
        contains_eager(Registration.offering).joinedload(Offering.branch),
        joinedload(Registration.household).joinedload(Household.head),
        joinedload(Registration.invoice).joinedload(Invoice.branch),
        selectinload(Registration.participants).joinedload(Participant.person),
    )
    search_columns = (Offering.title,)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        is_submitted = Registration.state != RegistrationState.DRAFT
        return is_submitted & context.match_branch(Offering.branch_id)

    def get_branch_id(self, record: Registration) -> UUID:
        return record.offering.branch_id

    def select_records(self, context: AdminContext) -> Select[Any]:
        return super().select_records(context).join(Registration.offering)

    def search_query(self, stmt: Select[Any], term: str) -> Select[Any]:
        ids = select(Registration.id).correlate(None)
        by_offering = ids.join(Registration.offering).where(match_search(self.search_columns, term))
        by_household = ids.join(Registration.household).where(match_household_search(term))
        return stmt.where(Registration.id.in_(union_all(by_offering, by_household)))

    async def load_details(self, context: AdminContext, record: Registration) -> dict[str, Any]:
        result = await context.session.execute(
            select(WAITLIST_POSITION, _IS_UNPAID_RENTAL).where(Registration.id == record.id)
        )
        waitlist_position, is_unpaid_rental = result.one()
        return {
            "waitlist_position": waitlist_position,
            "is_unpaid_rental": is_unpaid_rental,
            "rental": await context.session.get(Rental, record.id),
            "form_statuses": await list_form_statuses(context.session, record),
        }


class RegistrationView(BaseRegistrationView, model=Registration):
    slug = "registrations"
    name_plural = "Registrations"
    icon = "clipboard-check"
    list_template = "registrations/list.html"
    ordering = (Registration.created_at.desc(), Registration.id.desc())
    column_filters = (
        ConditionFilter(
            "Status",
            {
                "Upcoming": _IS_UPCOMING,
                "Waitlisted": _IS_UPCOMING & Registration.state.in_(WAITLIST_STATES),
                "Cancelled": Registration.state.in_(ENDED_STATES),
                "All": true(),
            },
        ),
        BranchFilter(Offering.branch_id),
    )
    actions = (ApproveRental, DeclineRental, WithdrawParticipant, CancelRegistration)


class RentalView(BaseRegistrationView, model=Registration):
    slug = "rentals"
    name_plural = "Rentals"
    icon = "key"
    list_template = "registrations/rental_list.html"
    ordering = (Offering.starts_at, Registration.id)
    column_filters = (
        ConditionFilter(
            "Status",
            {
                "Requested": Registration.state == RegistrationState.REQUESTED,
                "Upcoming": _IS_UPCOMING & (Registration.state == RegistrationState.APPROVED),
                "Unpaid": _IS_UNPAID_RENTAL,
                "All": true(),
            },
        ),
        BranchFilter(Offering.branch_id),
    )
    actions = (ApproveRental, DeclineRental, CancelRental)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return super().get_scope(context) & (Offering.kind == OfferingKind.RENTAL)

    def sort_query(self, stmt: Select[Any], request: Request) -> Select[Any]:
        if request.query_params.get("status") == "all":
            return stmt.order_by(Offering.starts_at.desc(), Registration.id)
        return super().sort_query(stmt, request)
