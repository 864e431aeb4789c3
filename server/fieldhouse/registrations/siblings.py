"""A household's other participants in a program, on which the sibling discount depends."""

from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.catalog.views import AnyOffering
from fieldhouse.core.database import match_any_id
from fieldhouse.households.ages import is_minor
from fieldhouse.pricing.quotes import ParticipantPrice
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.queries import WITH_PARTICIPANTS
from fieldhouse.registrations.states import PURCHASED_STATES

_SELECT_PURCHASES = (
    select(Registration)
    .options(WITH_PARTICIPANTS, joinedload(Registration.invoice))
    .where(
        Registration.household_id == bindparam("household_id"),
        match_any_id(Registration.offering_id, "offering_ids"),
        Registration.state.in_(PURCHASED_STATES),
    )
    .order_by(Registration.created_at, Registration.id)
)


async def list_household_purchases(
    session: AsyncSession, household_id: UUID, offering_ids: Collection[UUID]
) -> list[Registration]:
    """Return the registrations that are past checkout, oldest first, with persons and invoices."""
    if not offering_ids:
        return []
    registrations = await session.scalars(
        _SELECT_PURCHASES, {"household_id": household_id, "offering_ids": list(offering_ids)}
    )
    return list(registrations.unique())


def has_first_minor(offering: AnyOffering, participants: Iterable[ParticipantPrice]) -> bool:
    """Whether a minor among the offering's `participants` has no sibling discount."""
    return any(
        is_minor(participant.person.date_of_birth, offering.start_date)
        and not participant.terms.sibling_discount_percent
        for participant in participants
    )
