"""SQL expressions that define which registrations take spots and which are waiting."""

from collections.abc import Iterable

from sqlalchemy import ColumnElement, DateTime, and_, bindparam, case, func, literal, or_, select
from sqlalchemy.orm import InstrumentedAttribute, aliased

from fieldhouse.catalog.models import Offering
from fieldhouse.core.clock import get_current_time
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.states import RegistrationState

# Bound at each execution, so the expressions below are built once.
CURRENT_TIME = bindparam("current_time", callable_=get_current_time, type_=DateTime(timezone=True))


def match_states(
    column: InstrumentedAttribute[RegistrationState], states: Iterable[RegistrationState]
) -> ColumnElement[bool]:
    """Like `in_`, which on plain values rewrites the statement's text at each execution."""
    return column.in_([literal(state, column.type) for state in sorted(states)])


_IS_HELD = Registration.state == RegistrationState.HELD
_IS_OFFERED = Registration.state == RegistrationState.OFFERED

IS_CONFIRMED_OR_HELD = or_(
    Registration.state == RegistrationState.CONFIRMED,
    Registration.state == RegistrationState.CHARGING,
    and_(_IS_HELD, Registration.hold_expires_at > CURRENT_TIME),
)
HAS_EXPIRED_HOLD = and_(_IS_HELD, Registration.hold_expires_at <= CURRENT_TIME)

_HAS_OFFER = or_(
    _IS_OFFERED, and_(HAS_EXPIRED_HOLD, Registration.waitlist_offer_expires_at.is_not(None))
)
_IS_PAST_OFFER_EXPIRY = Registration.waitlist_offer_expires_at <= CURRENT_TIME
_HAS_PARTIAL_OFFER = Registration.offered_spot_count.is_not(None)

HAS_OPEN_OFFER = and_(_HAS_OFFER, ~_IS_PAST_OFFER_EXPIRY)
# An expired partial offer is excluded: its entry is waiting again.
HAS_EXPIRED_OFFER = and_(_HAS_OFFER, _IS_PAST_OFFER_EXPIRY, ~_HAS_PARTIAL_OFFER)
# Whether the stored state differs from lifecycle.get_effective_state.
IS_EXPIRED = or_(HAS_EXPIRED_HOLD, and_(_IS_OFFERED, _IS_PAST_OFFER_EXPIRY))
TAKES_SPOTS = or_(IS_CONFIRMED_OR_HELD, HAS_OPEN_OFFER)
IS_WAITING = or_(
    Registration.state == RegistrationState.WAITING, and_(_HAS_PARTIAL_OFFER, _IS_PAST_OFFER_EXPIRY)
)
NEEDS_SPOTS = or_(Registration.state == RegistrationState.WAITING, _HAS_PARTIAL_OFFER)

_RESERVED_SPOT_COUNT = func.coalesce(Registration.offered_spot_count, Registration.spot_count)

# Aggregates over one offering's registrations.
TAKEN_SPOT_SUM = func.coalesce(func.sum(_RESERVED_SPOT_COUNT).filter(TAKES_SPOTS), 0)
WAITING_COUNT = func.count().filter(IS_WAITING)

# Join to Offering with `.join(OFFERING_OCCUPANCY, true())`.
OFFERING_OCCUPANCY = (
    select(TAKEN_SPOT_SUM.label("taken_spot_count"), WAITING_COUNT.label("waitlist_count"))
    .where(Registration.offering_id == Offering.id)
    .correlate(Offering)
    .lateral("occupancy")
)

_entry = aliased(Registration)
_waitlist_rank = (
    select(func.count() + 1)
    .where(
        _entry.offering_id == Registration.offering_id,
        _entry.state == RegistrationState.WAITING,
        _entry.waitlist_sequence < Registration.waitlist_sequence,
    )
    .correlate(Registration)
    .scalar_subquery()
)

# A column for a query on Registration: the 1-based position, or null unless IS_WAITING holds.
WAITLIST_POSITION = case((IS_WAITING, _waitlist_rank)).label("waitlist_position")
