"""Removal of a person from their household."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.administration import disable_user
from fieldhouse.auth.models import User
from fieldhouse.billing.cards import remove_user_cards
from fieldhouse.catalog.eligibility import raise_violation
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import _
from fieldhouse.health.contacts import delete_member_contacts
from fieldhouse.health.models import HealthRecord, Immunization
from fieldhouse.households.models import PersonPhoto, PickupRestriction
from fieldhouse.households.queries import lock_persons
from fieldhouse.notifications.account_changes import notify_removed
from fieldhouse.privacy.blockers import list_registration_blockers


async def remove_person(
    session: AsyncSession, *, person_id: UUID, visible_branch_ids: Collection[UUID] | None = None
) -> None:
    """Remove the person, delete their health data, pickup rights and cards, and their login."""
    person = (await lock_persons(session, [person_id]))[person_id]
    if person.id == person.household.primary_person_id:
        raise ConflictError("is_household_head", _("The head of a household can't be removed."))
    if blockers := await list_registration_blockers(session, [person], visible_branch_ids):
        raise_violation(blockers[0])

    user = await session.scalar(select(User).where(User.person_id == person_id))
    if user is not None:
        await notify_removed(session, user=user, person=person)
        await disable_user(session, user=user)
        await remove_user_cards(session, user_ids=[user.id])
    person.removed_at = get_current_time()
    # The delete_unattached_uploads job then deletes the immunizations' files.
    for model in (HealthRecord, Immunization, PersonPhoto, PickupRestriction):
        await session.execute(delete(model).where(model.person_id == person_id))
    await delete_member_contacts(session, household_id=person.household_id, persons=[person])
