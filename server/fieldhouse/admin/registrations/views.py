"""A registration belongs to its offering's branch, whichever branch manages the household."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, select, true, union_all
from sqlalchemy.orm import contains_eager, joinedload, selectinload
from starlette.datastructures import QueryParams

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.filters import BranchFilter, ConditionFilter, HouseholdFilter
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.views import RecordView
from fieldhouse.admin.registrations.cancellation_pages import (
    CancelRegistration,
    WithdrawParticipant,
)
from fieldhouse.admin.registrations.desk_rentals import AddRental
from fieldhouse.admin.registrations.paper_signatures import RecordPaperSignature
from fieldhouse.admin.registrations.rental_decisions import ApproveRental, DeclineRental
from fieldhouse.admin.registrations.signed_forms import list_form_statuses
from fieldhouse.admin.registrations.transfers import TransferParticipant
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
    model = Registration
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

    def match_search(self, term: str) -> ColumnElement[bool]:
        ids = select(Registration.id).correlate(None)
        by_offering = ids.join(Registration.offering).where(match_search(self.search_columns, term))
        by_household = ids.join(Registration.household).where(match_household_search(term))
        return Registration.id.in_(union_all(by_offering, by_household))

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


class RegistrationView(BaseRegistrationView):
    slug = "registrations"
    title = "Registrations"
    group = Group.REGISTRATIONS
    permission = Permission.USE_FRONT_DESK
    list_template = "registrations/list.html"
    ordering = (Registration.created_at.desc(), Registration.id.desc())
    filters = (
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
        HouseholdFilter(Registration.household_id),
    )
    actions = (
        ApproveRental,
        DeclineRental,
        TransferParticipant,
        RecordPaperSignature,
        WithdrawParticipant,
        CancelRegistration,
    )


class RentalView(BaseRegistrationView):
    slug = "rentals"
    title = "Rentals"
    group = Group.REGISTRATIONS
    permission = Permission.USE_FRONT_DESK
    list_template = "registrations/rental_list.html"
    ordering = (Offering.starts_at, Registration.id)
    filters = (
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
        HouseholdFilter(Registration.household_id),
    )
    pages = (AddRental,)
    actions = (ApproveRental, DeclineRental, CancelRegistration)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return super().get_scope(context) & (Offering.kind == OfferingKind.RENTAL)

    def get_ordering(self, parameters: QueryParams) -> Sequence[SQLColumnExpression[Any]]:
        is_all = parameters.get("status") == "all"
        return (Offering.starts_at.desc(), Registration.id) if is_all else self.ordering
