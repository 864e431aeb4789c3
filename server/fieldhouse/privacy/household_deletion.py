"""Deletion of a household that has no history, such as a duplicate."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, exists, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.models import AttendanceRecord
from fieldhouse.auth.models import User
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import _
from fieldhouse.health.models import Dose
from fieldhouse.households.models import Household, Person, PickupRestriction
from fieldhouse.households.queries import lock_household
from fieldhouse.memberships.models import MembershipTerm
from fieldhouse.privacy.references import (
    ANONYMIZED_REFERENCES,
    DELETED_REFERENCES,
    RETAINED_REFERENCES,
    References,
)
from fieldhouse.registrations.models import FormSignature

_OWN_MODELS = (Household, MembershipTerm, Person, PickupRestriction, User)
# Whatever a deletion request keeps is history, so a new table blocks the deletion by default.
_HISTORY_REFERENCES: References = (
    *(
        column
        for column in (*ANONYMIZED_REFERENCES, *RETAINED_REFERENCES)
        if column.foreign_keys and column.class_ not in _OWN_MODELS
    ),
    AttendanceRecord.person_id,
    Dose.person_id,
    FormSignature.person_id,
)
HISTORY_MESSAGE = _(
    "This household can't be deleted, because it has history such as registrations, invoices,"
    " visits or saved cards."
)


async def has_history(session: AsyncSession, *, household_id: UUID) -> bool:
    """Return whether delete_household would refuse the household."""
    return await _has_history(session, await _list_record_ids(session, household_id))


async def delete_household(session: AsyncSession, *, household_id: UUID) -> None:
    """Delete the household with its people and logins, or raise ConflictError."""
    await lock_household(session, household_id)
    record_ids = await _list_record_ids(session, household_id)
    if await _has_history(session, record_ids):
        raise ConflictError("household_has_history", HISTORY_MESSAGE)

    for column in (*DELETED_REFERENCES, MembershipTerm.household_id, User.person_id):
        await session.execute(delete(column.class_).where(column.in_(record_ids)))
    await session.execute(
        update(Household).filter_by(id=household_id).values(primary_person_id=None)
    )
    await session.execute(delete(Person).filter_by(household_id=household_id))
    await session.execute(delete(Household).filter_by(id=household_id))


async def _list_record_ids(session: AsyncSession, household_id: UUID) -> list[UUID]:
    """Return the ids of the household, its people and their logins."""
    person_ids = list(await session.scalars(select(Person.id).filter_by(household_id=household_id)))
    user_ids = await session.scalars(select(User.id).where(User.person_id.in_(person_ids)))
    return [household_id, *person_ids, *user_ids]


async def _has_history(session: AsyncSession, record_ids: Sequence[UUID]) -> bool:
    is_referenced = or_(*(exists().where(column.in_(record_ids)) for column in _HISTORY_REFERENCES))
    return bool(await session.scalar(select(is_referenced)))
