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


async def delete_household(session: AsyncSession, *, household_id: UUID) -> None:
    """Delete the household with its people and logins, or raise ConflictError."""
    await lock_household(session, household_id)
    is_member = Person.household_id == household_id
    person_ids = (await session.scalars(select(Person.id).where(is_member))).all()
    user_ids = await session.scalars(select(User.id).where(User.person_id.in_(person_ids)))
    record_ids = [household_id, *person_ids, *user_ids]
    await _ensure_no_history(session, record_ids)

    for column in (*DELETED_REFERENCES, MembershipTerm.household_id, User.person_id):
        await session.execute(delete(column.class_).where(column.in_(record_ids)))
    await session.execute(
        update(Household).filter_by(id=household_id).values(primary_person_id=None)
    )
    await session.execute(delete(Person).where(is_member))
    await session.execute(delete(Household).filter_by(id=household_id))


async def _ensure_no_history(session: AsyncSession, record_ids: Sequence[UUID]) -> None:
    has_history = or_(*(exists().where(column.in_(record_ids)) for column in _HISTORY_REFERENCES))
    if await session.scalar(select(has_history)):
        raise ConflictError(
            "household_has_history",
            _(
                "This household can't be deleted, because it has history such as registrations,"
                " invoices, visits or saved cards."
            ),
        )
