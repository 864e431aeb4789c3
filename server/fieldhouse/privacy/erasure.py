"""Erasure of personal data. Rows to which invoices and rosters refer stay, anonymized."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.announcements.models import Announcement
from fieldhouse.auth.address_corrections import redirect_unsent_mail
from fieldhouse.auth.administration import assign_role, disable_user
from fieldhouse.auth.models import Role, User
from fieldhouse.billing.cards import remove_user_cards
from fieldhouse.billing.models import Payment
from fieldhouse.catalog.models import ClassSeries
from fieldhouse.core.clock import get_current_time
from fieldhouse.health.contacts import delete_member_contacts
from fieldhouse.households.models import Household, MembershipStatus, Person, PickupRestriction
from fieldhouse.households.numbers import generate_household_number, generate_member_number
from fieldhouse.incidents.models import IncidentNote
from fieldhouse.privacy.coverage import ANONYMOUS_DATE_OF_BIRTH
from fieldhouse.privacy.mentions import ANONYMOUS_NAME
from fieldhouse.privacy.redaction import redact_mentions, redact_references
from fieldhouse.privacy.references import DELETED_REFERENCES
from fieldhouse.registrations.models import FormSignature, Participant
from fieldhouse.rentals.models import Rental
from fieldhouse.visits.models import Visit

ANONYMOUS_HOUSEHOLD_NAME = "Deleted household"
DELETED_TEXT = "Deleted"


async def erase_persons(
    session: AsyncSession,
    *,
    household: Household,
    persons: Sequence[Person],
    family_names: Collection[str] = (),
) -> set[UUID]:
    """Erase the locked `persons` of `household`. Return their ids and their users' ids."""
    person_ids = {person.id for person in persons}
    users = (await session.scalars(select(User).where(User.person_id.in_(person_ids)))).all()
    erased_ids = person_ids | {user.id for user in users}

    await delete_member_contacts(session, household_id=household.id, persons=persons)
    await _delete_referring_rows(session, erased_ids)
    # The name stays, because a deletion request must not lift another child's protection.
    await session.execute(
        update(PickupRestriction)
        .where(PickupRestriction.adult_person_id.in_(person_ids))
        .values(adult_person_id=None)
    )
    await redact_references(session, household=household, persons=persons)
    await redact_mentions(session, household=household, persons=persons, family_names=family_names)
    await _anonymize_rentals(session, person_ids)
    await session.execute(
        update(Visit).where(Visit.person_id.in_(person_ids)).values(person_id=None)
    )
    emails = [user.email for user in users] + [person.email for person in persons if person.email]
    await _erase_users(session, users)
    for person in persons:
        await _anonymize_person(session, person)
    await redirect_unsent_mail(session, dict.fromkeys(emails))
    return erased_ids


async def erase_household(
    session: AsyncSession, *, household: Household, persons: Sequence[Person]
) -> set[UUID]:
    """Erase and close `household`, whose people are `persons`. Return every anonymized id."""
    family_names = {household.name, *(person.last_name for person in persons)}
    erased_ids = await erase_persons(
        session, household=household, persons=persons, family_names=family_names
    )
    await _delete_referring_rows(session, [household.id])
    await _anonymize_payments(session, Payment.household_id == household.id)
    household.name = ANONYMOUS_HOUSEHOLD_NAME
    household.number = await generate_household_number(session)
    household.membership_status = MembershipStatus.EXPIRED
    return erased_ids | {household.id}


async def _delete_referring_rows(session: AsyncSession, erased_ids: Collection[UUID]) -> None:
    for column in DELETED_REFERENCES:
        await session.execute(delete(column.class_).where(column.in_(erased_ids)))


async def _anonymize_person(session: AsyncSession, person: Person) -> None:
    person.first_name, person.last_name = ANONYMOUS_NAME.split()
    person.date_of_birth = ANONYMOUS_DATE_OF_BIRTH
    person.gender = person.email = person.phone = None
    person.member_number = await generate_member_number(session)
    person.removed_at = person.removed_at or get_current_time()


async def _anonymize_payments(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    await session.execute(
        update(Payment)
        .where(condition)
        .values(card_brand=None, card_last4=None, note="", reversal_reason=None)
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
    await session.execute(
        update(Announcement)
        .where(Announcement.author_id.in_(user_ids))
        .values(author_name=ANONYMOUS_NAME)
    )
    for user in users:
        await session.execute(
            update(ClassSeries)
            .where(ClassSeries.staff_user_ids.contains([user.id]))
            .values(staff_user_ids=func.array_remove(ClassSeries.staff_user_ids, user.id))
        )
        user.email = f"{user.id}@deleted.invalid"
        user.password_hash = None
        assign_role(user, role=Role.MEMBER, staff_branch_id=None)
        await disable_user(session, user=user)
