"""Programs and events, built from each one's state and snapshot."""

from collections.abc import Mapping, Sequence
from itertools import chain
from typing import TypeVar

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.age_limits import get_month_limits
from fieldhouse.catalog.eligibility import is_awaiting_opening
from fieldhouse.core.errors import NotFoundError
from fieldhouse.pricing.deposits import get_current_deposit_cents, get_due_date
from fieldhouse.registrations.lifecycle import get_effective_status
from fieldhouse.registrations.responses import build_occurrence_responses, build_participants
from fieldhouse.registrations.resumption import can_accept_offer, can_resume
from fieldhouse.search.availability import Availability, get_availability
from fieldhouse.search.offerings import OfferingRow
from fieldhouse.search.schemas.offerings import (
    EventResponse,
    OfferingRegistration,
    OfferingSummary,
    Program,
    ProgramDetail,
    ProgramGroupSummary,
)
from fieldhouse.search.serialization import Serializable
from fieldhouse.search.shared_responses import (
    VariableFields,
    build_shared_event,
    build_shared_program,
)
from fieldhouse.search.snapshots import OfferingSnapshot, load_snapshots
from fieldhouse.search.states import OfferingState, ProgramState

SummaryT = TypeVar("SummaryT", bound=OfferingSummary)
SnapshotsByRevision = Mapping[str, OfferingSnapshot]


async def load_programs(
    session: AsyncSession, principal: Principal, states: Sequence[ProgramState]
) -> list[Serializable[Program]]:
    snapshots = await _load_program_snapshots(session, states)
    return [
        _build_program(principal, snapshots, state, state.group_states)
        for state in states
        if state.revision in snapshots
    ]


async def load_program_detail(
    session: AsyncSession, principal: Principal, row: OfferingRow
) -> ProgramDetail:
    """Return the program of a row of SELECT_PROGRAM_DETAIL."""
    snapshots = await _load_program_snapshots(session, [row.state])
    if row.state.revision not in snapshots:
        raise NotFoundError
    offering = snapshots[row.state.revision].offering
    return ProgramDetail(
        **dict(_build_program(principal, snapshots, row.state, row.state.group_states).model),
        meetings=build_occurrence_responses(row.occurrences),
        form_titles=row.form_titles,
        sibling_discount_percent=offering.sibling_discount_percent,
        extras=offering.extras,
        deposit_cents=get_current_deposit_cents(offering),
        balance_due_date=get_due_date(offering),
    )


async def load_group(
    session: AsyncSession, principal: Principal, rows: Sequence[OfferingRow]
) -> tuple[ProgramGroupSummary, list[Program]]:
    """Return the summary of the group of `rows`, and its programs, which do not repeat it."""
    snapshots = await load_snapshots(session, [row.state for row in rows])
    states = [row.state for row in rows if row.state.revision in snapshots]
    summary = _build_group_summary(principal, snapshots, states)
    if summary is None:
        raise NotFoundError
    return summary, [_build_program(principal, snapshots, state, None).model for state in states]


async def load_events(
    session: AsyncSession, principal: Principal, states: Sequence[OfferingState]
) -> list[Serializable[EventResponse]]:
    snapshots = await load_snapshots(session, states)
    return [
        _build_event(principal, snapshots[state.revision], state)
        for state in states
        if state.revision in snapshots
    ]


async def _load_program_snapshots(
    session: AsyncSession, states: Sequence[ProgramState]
) -> SnapshotsByRevision:
    group_states = [item for state in states if state.group_states for item in state.group_states]
    return await load_snapshots(session, [*states, *group_states])


def _build_program(
    principal: Principal,
    snapshots: SnapshotsByRevision,
    state: OfferingState,
    group_states: Sequence[OfferingState] | None,
) -> Serializable[Program]:
    snapshot = snapshots[state.revision]
    program = build_shared_program(snapshot, _get_variable_fields(principal, snapshot, state))
    if group_states:
        group = _build_group_summary(principal, snapshots, group_states)
        program = Serializable(program.model.model_copy(update={"group": group}))
    return _add_registrations(principal, program, state)


def _build_event(
    principal: Principal, snapshot: OfferingSnapshot, state: OfferingState
) -> Serializable[EventResponse]:
    event = build_shared_event(snapshot, _get_variable_fields(principal, snapshot, state))
    return _add_registrations(principal, event, state)


def _get_variable_fields(
    principal: Principal, snapshot: OfferingSnapshot, state: OfferingState
) -> VariableFields:
    return VariableFields(
        snapshot.offering.get_price_cents(principal.membership_type_id),
        state.taken_spot_count,
        state.waitlist_count,
        get_availability(snapshot.offering, state.taken_spot_count),
    )


def _add_registrations(
    principal: Principal, response: Serializable[SummaryT], state: OfferingState
) -> Serializable[SummaryT]:
    if not state.registrations:
        return response
    registrations = _build_registrations(principal, state)
    return Serializable(response.model.model_copy(update={"registrations": registrations}))


def _build_registrations(principal: Principal, state: OfferingState) -> list[OfferingRegistration]:
    return [
        OfferingRegistration(
            id=registration.id,
            status=get_effective_status(registration),
            participants=build_participants(principal, registration),
            waitlist_position=registration.waitlist_position,
            can_resume=can_resume(principal, registration),
            can_accept_offer=can_accept_offer(principal, registration),
            offered_spot_count=registration.offered_spot_count,
        )
        for registration in state.registrations or ()
    ]


def _build_group_summary(
    principal: Principal, snapshots: SnapshotsByRevision, states: Sequence[OfferingState]
) -> ProgramGroupSummary | None:
    """Return None if the group lost its programs after `states` were read."""
    programs = [(snapshots[item.revision], item) for item in states if item.revision in snapshots]
    group = next((snapshot.group for snapshot, _ in programs if snapshot.group), None)
    if group is None:
        return None
    offerings = [snapshot.offering for snapshot, _ in programs]
    availabilities = {
        get_availability(snapshot.offering, state.taken_spot_count) for snapshot, state in programs
    }
    prices = [item.price_cents for item in offerings]
    patterns = chain(*(snapshot.occurrence_summary.patterns for snapshot, _ in programs))
    youngest = min(offerings, key=lambda item: get_month_limits(item)[0])
    oldest = max(offerings, key=lambda item: get_month_limits(item)[1])
    opening_times = [item.registration_opens_at for item in offerings if is_awaiting_opening(item)]
    return ProgramGroupSummary(
        id=group.id,
        title=group.title,
        unit=group.unit,
        description=group.description,
        program_count=len(offerings),
        starts_at=min(item.starts_at for item in offerings),
        ends_at=max(item.ends_at for item in offerings),
        min_age=youngest.min_age,
        min_age_months=youngest.min_age_months,
        max_age=oldest.max_age,
        max_age_months=oldest.max_age_months,
        min_price_cents=min(prices),
        max_price_cents=max(prices),
        weekdays=sorted({weekday for item in patterns for weekday in item.weekdays}),
        availability=min(availabilities, key=list(Availability).index),
        registration_opens_at=min(filter(None, opening_times), default=None),
        registrations=[
            item for _, state in programs for item in _build_registrations(principal, state)
        ],
    )
