"""What each request reads of a program or an event: its revision, occupancy and registrations."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from fieldhouse.catalog.models import Offering
from fieldhouse.catalog.views import OFFERING_JSON
from fieldhouse.core.json_views import build_json_object, parse_json_as
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.occupancy import (
    HAS_EXPIRED_OFFER,
    TAKEN_SPOT_SUM,
    WAITING_COUNT,
    WAITLIST_POSITION,
    match_states,
)
from fieldhouse.registrations.queries import IS_VISIBLE
from fieldhouse.registrations.states import ENDED_STATES
from fieldhouse.registrations.views import PARTICIPANTS_JSON, RegistrationView
from fieldhouse.search.snapshots import REVISION


@dataclass
class OfferingState:
    id: UUID
    revision: str
    taken_spot_count: int
    waitlist_count: int
    # The caller's visible registrations that have not ended. Null instead of an empty list.
    registrations: list[RegistrationView] | None


@dataclass
class ProgramState(OfferingState):
    # The listed programs of its group. Null without a group.
    group_states: list[OfferingState] | None


# For a query on Registration inside one that joins Offering.branch.
REGISTRATION_JSON = build_json_object(
    RegistrationView,
    Registration,
    offering=OFFERING_JSON,
    participants=PARTICIPANTS_JSON,
    waitlist_position=WAITLIST_POSITION,
)

_IS_CURRENT_REGISTRATION = and_(
    IS_VISIBLE, HAS_EXPIRED_OFFER.is_not(True), ~match_states(Registration.state, ENDED_STATES)
)
_ordered_registrations = aggregate_order_by(
    REGISTRATION_JSON, Registration.created_at, Registration.id
)


def build_state_json(
    state_type: type[OfferingState], **columns: ColumnElement[Any]
) -> ColumnElement[Any]:
    """For a query that joins Offering.branch and is executed with get_visibility_parameters."""
    state = build_json_object(
        state_type,
        Offering,
        revision=REVISION,
        taken_spot_count=TAKEN_SPOT_SUM,
        waitlist_count=WAITING_COUNT,
        registrations=func.json_agg(_ordered_registrations).filter(_IS_CURRENT_REGISTRATION),
        **columns,
    )
    return (
        select(state)
        .where(Registration.offering_id == Offering.id)
        .correlate_except(Registration)
        .scalar_subquery()
    )


STATE = parse_json_as(OfferingState, build_state_json(OfferingState)).label("state")
