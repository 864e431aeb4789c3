"""Erasure of personal data. Rows to which invoices and rosters refer stay, anonymized."""

from collections.abc import Collection, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.models import AttendanceRecord
from fieldhouse.auth.administration import assign_role, disable_user
from fieldhouse.auth.models import Role, User
from fieldhouse.billing.cards import remove_user_cards
from fieldhouse.billing.models import Payment
from fieldhouse.catalog.models import StaffAssignment
from fieldhouse.core.clock import get_current_time
from fieldhouse.households.models import Household, MembershipStatus, Person
from fieldhouse.households.numbers import generate_household_number, generate_member_number
from fieldhouse.incidents.models import IncidentNote
from fieldhouse.mail.models import OutboxMessage
from fieldhouse.notifications.models import Device, Notification, NotificationPreference
from fieldhouse.privacy.redaction import ANONYMOUS_NAME, redact_household_text, redact_mentions
from fieldhouse.privacy.removal import delete_health_data
from fieldhouse.registrations.models import FormSignature, HealthConfirmation, Participant
from fieldhouse.rentals.models import Rental

ANONYMOUS_HOUSEHOLD_NAME = "Deleted household"
ANONYMOUS_DATE_OF_BIRTH = date(1900, 1, 1)
DELETED_TEXT = "Deleted"


async def erase_persons(
    session: AsyncSession, *, household: Household, persons: Sequence[Person]
) -> set[UUID]:
    """Erase the locked `persons` of `household`. Return their ids and their users' ids."""
    person_ids = {person.id for person in persons}
    users = (await session.scalars(select(User).where(User.person_id.in_(person_ids)))).all()

    await redact_mentions(session, household=household, persons=persons)
    await delete_health_data(session, person_ids)
    for model in (FormSignature, HealthConfirmation, AttendanceRecord):
        await session.execute(delete(model).where(model.person_id.in_(person_ids)))
    await _anonymize_rentals(session, person_ids)
    await _erase_users(session, users)
    for person in persons:
        await _anonymize_person(session, person)
    return person_ids | {user.id for user in users}


async def erase_household(
    session: AsyncSession, *, household: Household, persons: Sequence[Person]
) -> set[UUID]:
    """Erase and close `household`, whose people are `persons`. Return every anonymized id."""
    family_names = {household.name, *(person.last_name for person in persons)}
    erased_ids = await erase_persons(session, household=household, persons=persons)
    await redact_household_text(session, household_id=household.id, names=family_names)
    await _anonymize_payments(session, Payment.household_id == household.id)
    household.name = ANONYMOUS_HOUSEHOLD_NAME
    household.number = await generate_household_number(session)
    household.membership_status = MembershipStatus.EXPIRED
    return erased_ids | {household.id}


async def _anonymize_person(session: AsyncSession, person: Person) -> None:
    person.first_name, person.last_name = ANONYMOUS_NAME.split()
    person.date_of_birth = ANONYMOUS_DATE_OF_BIRTH
    person.gender = person.email = person.phone = None
    person.member_number = await generate_member_number(session)
    person.removed_at = person.removed_at or get_current_time()


async def _anonymize_payments(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    await session.execute(
        update(Payment).where(condition).values(card_brand=None, card_last4=None, note="")
    )


async def _anonymize_rentals(session: AsyncSession, person_ids: Collection[UUID]) -> None:
    registration_ids = select(Participant.registration_id).where(
        Participant.person_id.in_(person_ids)
    )
    update_rentals = update(Rental).where(Rental.registration_id.in_(registration_ids))
    await session.execute(update_rentals.values(purpose=DELETED_TEXT))
    await session.execute(
        update_rentals.where(Rental.decline_reason.is_not(None)).values(decline_reason=DELETED_TEXT)
    )


async def _erase_users(session: AsyncSession, users: Collection[User]) -> None:
    user_ids = [user.id for user in users]
    await remove_user_cards(session, user_ids=user_ids)
    await _anonymize_payments(session, Payment.user_id.in_(user_ids))
    models = (Notification, NotificationPreference, Device, StaffAssignment)
    for model in models:
        await session.execute(delete(model).where(model.user_id.in_(user_ids)))
    await session.execute(
        delete(OutboxMessage).where(OutboxMessage.recipient.in_(user.email for user in users))
    )
    await session.execute(
        update(FormSignature)
        .where(FormSignature.signed_by_user_id.in_(user_ids))
        .values(signed_name=ANONYMOUS_NAME)
    )
    await session.execute(
        update(IncidentNote)
        .where(IncidentNote.author_id.in_(user_ids))
        .values(author_name=ANONYMOUS_NAME)
    )
    for user in users:
        user.email = f"{user.id}@deleted.invalid"
        user.password_hash = None
        assign_role(user, role=Role.MEMBER, staff_branch_id=None)
        await disable_user(session, user=user)
