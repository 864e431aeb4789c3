"""Removal of a person from their household."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.administration import disable_user
from fieldhouse.auth.models import User
from fieldhouse.billing.cards import remove_user_cards
from fieldhouse.catalog.models import Offering
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import _
from fieldhouse.health.models import Contact, HealthRecord, Immunization
from fieldhouse.households.models import Person
from fieldhouse.households.queries import lock_persons
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.occupancy import CURRENT_TIME, IS_EXPIRED


async def ensure_no_upcoming_registration(session: AsyncSession, person: Person) -> None:
    """Raise ConflictError naming the next active registration. `person` must be locked."""
    title = await session.scalar(
        select(Offering.title)
        .join_from(Participant, Registration)
        .join(Registration.offering)
        .where(
            Participant.person_id == person.id,
            Participant.is_active,
            IS_EXPIRED.is_not(True),
            Offering.ends_at > CURRENT_TIME,
        )
        .order_by(Offering.starts_at)
        .limit(1)
    )
    if title is not None:
        raise ConflictError(
            "has_upcoming_registrations",
            _(
                "{name} is still signed up for {title}. Cancel their upcoming registrations first.",
                name=person.first_name,
                title=title,
            ),
        )


async def delete_health_data(session: AsyncSession, person_ids: Collection[UUID]) -> None:
    """Delete the persons' records. The delete_unattached_uploads job then deletes their files."""
    for model in (HealthRecord, Contact, Immunization):
        await session.execute(delete(model).where(model.person_id.in_(person_ids)))


async def remove_person(session: AsyncSession, *, person_id: UUID) -> None:
    """Remove the person, delete their health data and cards, and disable their login."""
    person = (await lock_persons(session, [person_id]))[person_id]
    if person.id == person.household.primary_person_id:
        raise ConflictError("is_household_head", _("The head of a household can't be removed."))
    await ensure_no_upcoming_registration(session, person)

    person.removed_at = get_current_time()
    await delete_health_data(session, [person_id])
    user = await session.scalar(select(User).where(User.person_id == person_id))
    if user is not None:
        await disable_user(session, user=user)
        await remove_user_cards(session, user_ids=[user.id])
