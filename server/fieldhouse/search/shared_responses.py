"""A program or an event without the caller's registrations or a group, cached by its arguments.

Requests share the results, so these functions must read neither the clock nor the language.
"""

from functools import lru_cache
from typing import Any, NamedTuple

from fieldhouse.catalog.motifs import get_motif
from fieldhouse.core.clock import get_local_date
from fieldhouse.registrations.cancellation_policy import get_cancel_deadline
from fieldhouse.registrations.wizard_steps import list_wizard_steps
from fieldhouse.search.availability import Availability, calculate_spots_left
from fieldhouse.search.schemas.offerings import EventResponse, Program
from fieldhouse.search.serialization import Serializable
from fieldhouse.search.snapshots import OfferingSnapshot

_RESPONSE_CACHE_SIZE = 512


class VariableFields(NamedTuple):
    """The values of a response that its snapshot does not determine."""

    price_cents: int
    taken_spot_count: int
    waitlist_count: int
    availability: Availability


@lru_cache(maxsize=_RESPONSE_CACHE_SIZE)
def build_shared_program(
    snapshot: OfferingSnapshot, variables: VariableFields
) -> Serializable[Program]:
    offering = snapshot.offering
    photo_url = f"/programs/{offering.id}/photos/{offering.photo_id}" if offering.photo_id else None
    program = Program(
        **_build_summary_fields(snapshot, variables),
        group=None,
        name=offering.title,
        start_date=offering.start_date,
        end_date=get_local_date(offering.ends_at, offering.branch.timezone),
        enrolled=variables.taken_spot_count,
        checkout_steps=list_wizard_steps(offering, has_forms=bool(snapshot.form_ids)),
        form_ids=snapshot.form_ids,
        membership_types_allowed=snapshot.membership_type_names,
        photo_url=photo_url,
        motif=get_motif(offering),
    )
    return Serializable(program)


@lru_cache(maxsize=_RESPONSE_CACHE_SIZE)
def build_shared_event(
    snapshot: OfferingSnapshot, variables: VariableFields
) -> Serializable[EventResponse]:
    event = EventResponse(
        **_build_summary_fields(snapshot, variables),
        title=snapshot.offering.title,
        sold=variables.taken_spot_count,
        checkout_steps=list_wizard_steps(snapshot.offering, has_forms=False),
    )
    return Serializable(event)


def _build_summary_fields(snapshot: OfferingSnapshot, variables: VariableFields) -> dict[str, Any]:
    """Return the fields of OfferingSummary. A model would be validated again in its subclass."""
    offering, occurrence_summary = snapshot.offering, snapshot.occurrence_summary
    return {
        "id": offering.id,
        "branch_id": offering.branch_id,
        "branch": offering.branch,
        "category": offering.category,
        "description": offering.description,
        "what_to_bring": offering.what_to_bring,
        "room": occurrence_summary.room,
        "starts_at": offering.starts_at,
        "ends_at": offering.ends_at,
        "meeting_count": occurrence_summary.occurrence_count,
        "meeting_patterns": occurrence_summary.patterns,
        "min_age": offering.min_age,
        "max_age": offering.max_age,
        "min_age_months": offering.min_age_months,
        "max_age_months": offering.max_age_months,
        "price_cents": variables.price_cents,
        "capacity": offering.capacity,
        "spots_left": calculate_spots_left(offering, variables.taken_spot_count),
        "waitlist_count": variables.waitlist_count,
        "availability": variables.availability,
        "registration_opens_at": offering.registration_opens_at,
        "cancel_deadline": get_cancel_deadline(offering),
        "registrations": [],
    }
