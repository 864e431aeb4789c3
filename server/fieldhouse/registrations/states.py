"""A registration's stored states, the transitions between them, and the API status of each."""

from enum import StrEnum


class RegistrationState(StrEnum):
    # Takes no spots, and keeps its participants and signatures for a later attempt.
    DRAFT = "draft"
    # Takes its spots until hold_expires_at. If it came from an offer, it then returns to OFFERED.
    HELD = "held"
    # A hold whose charge is in flight. It does not expire; a failed charge returns it to HELD.
    CHARGING = "charging"
    CONFIRMED = "confirmed"
    # On the waitlist, ordered by waitlist_sequence.
    WAITING = "waiting"
    # Promoted from the waitlist. Takes its spots until waitlist_offer_expires_at.
    OFFERED = "offered"
    OFFER_EXPIRED = "offer_expired"
    # Only a rental is requested, approved or declined.
    REQUESTED = "requested"
    APPROVED = "approved"
    DECLINED = "declined"
    CANCELLED = "cancelled"


class RegistrationStatus(StrEnum):
    DRAFT = "draft"
    PENDING_PAYMENT = "pending_payment"
    CONFIRMED = "confirmed"
    WAITLISTED = "waitlisted"
    REQUESTED = "requested"
    APPROVED = "approved"
    DECLINED = "declined"
    CANCELLED = "cancelled"


# The states that each state can change to. lifecycle.set_state enforces it.
TRANSITIONS: dict[RegistrationState, set[RegistrationState]] = {
    RegistrationState.DRAFT: {
        RegistrationState.HELD,
        RegistrationState.CONFIRMED,
        RegistrationState.WAITING,
        RegistrationState.REQUESTED,
        RegistrationState.CANCELLED,
    },
    RegistrationState.HELD: {
        RegistrationState.CHARGING,
        RegistrationState.CONFIRMED,
        RegistrationState.DRAFT,
        RegistrationState.OFFERED,
        RegistrationState.OFFER_EXPIRED,
        RegistrationState.CANCELLED,
    },
    RegistrationState.CHARGING: {
        RegistrationState.CONFIRMED,
        RegistrationState.HELD,
        RegistrationState.CANCELLED,
    },
    RegistrationState.CONFIRMED: {RegistrationState.CANCELLED},
    RegistrationState.WAITING: {
        RegistrationState.OFFERED,
        RegistrationState.CONFIRMED,
        RegistrationState.CANCELLED,
    },
    RegistrationState.OFFERED: {
        RegistrationState.HELD,
        RegistrationState.CONFIRMED,
        RegistrationState.WAITING,
        RegistrationState.OFFER_EXPIRED,
        RegistrationState.CANCELLED,
    },
    RegistrationState.OFFER_EXPIRED: set(),
    RegistrationState.REQUESTED: {
        RegistrationState.APPROVED,
        RegistrationState.DECLINED,
        RegistrationState.CANCELLED,
    },
    RegistrationState.APPROVED: {RegistrationState.CANCELLED},
    RegistrationState.DECLINED: set(),
    RegistrationState.CANCELLED: set(),
}

STATUS_BY_STATE = {
    RegistrationState.DRAFT: RegistrationStatus.DRAFT,
    RegistrationState.HELD: RegistrationStatus.PENDING_PAYMENT,
    RegistrationState.CHARGING: RegistrationStatus.PENDING_PAYMENT,
    RegistrationState.CONFIRMED: RegistrationStatus.CONFIRMED,
    RegistrationState.WAITING: RegistrationStatus.WAITLISTED,
    RegistrationState.OFFERED: RegistrationStatus.WAITLISTED,
    RegistrationState.OFFER_EXPIRED: RegistrationStatus.CANCELLED,
    RegistrationState.REQUESTED: RegistrationStatus.REQUESTED,
    RegistrationState.APPROVED: RegistrationStatus.APPROVED,
    RegistrationState.DECLINED: RegistrationStatus.DECLINED,
    RegistrationState.CANCELLED: RegistrationStatus.CANCELLED,
}

HOLD_STATES = frozenset({RegistrationState.HELD, RegistrationState.CHARGING})
WAITLIST_STATES = frozenset({RegistrationState.WAITING, RegistrationState.OFFERED})
BOOKED_STATES = frozenset({RegistrationState.CONFIRMED, RegistrationState.APPROVED})
# The states in which the price is agreed.
PURCHASED_STATES = frozenset({RegistrationState.CHARGING, RegistrationState.CONFIRMED})
ENDED_STATES = frozenset(
    {RegistrationState.CANCELLED, RegistrationState.DECLINED, RegistrationState.OFFER_EXPIRED}
)
INACTIVE_STATES = ENDED_STATES | {RegistrationState.DRAFT}
