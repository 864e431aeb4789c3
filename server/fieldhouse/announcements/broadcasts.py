"""Messages to a whole branch, which the worker sends in batches of households."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.announcements.audiences import Reach
from fieldhouse.announcements.models import Announcement
from fieldhouse.announcements.sending import Delivery, create_notices
from fieldhouse.auth.models import User
from fieldhouse.branches.models import Branch, BranchUpdate
from fieldhouse.core.clock import get_current_date, get_current_time
from fieldhouse.core.config import Settings
from fieldhouse.households.ages import is_minor
from fieldhouse.households.models import Household, MembershipStatus, Person
from fieldhouse.mail.mailing_list import MailingList, load_mailing_list
from fieldhouse.notifications.notices import Audience
from fieldhouse.notifications.recipients import CONTACT_EMAIL
from fieldhouse.notifications.sending import send_notices

BATCH_SIZE = 500

_IS_UNSENT = and_(Announcement.is_pending, Announcement.batch_cursor.is_(None))


def _match_households(branch_id: UUID) -> ColumnElement[bool]:
    """Match the unexpired households that the branch manages or that have it as a home branch."""
    home_household_ids = (
        select(Person.household_id)
        .join(User, User.person_id == Person.id)
        .where(User.home_branch_id == branch_id, User.is_active)
        .correlate(None)
    )
    return and_(
        or_(Household.branch_id == branch_id, Household.id.in_(home_household_ids)),
        Household.membership_status != MembershipStatus.EXPIRED,
    )


def _count_recipient(
    reach: Reach, mailing_list: MailingList, person_id: UUID, email: str | None, can_sign_in: bool
) -> None:
    if can_sign_in or (email and mailing_list.is_subscribed(email)):
        reach.reached_count += 1
    elif email:
        reach.unsubscribed_count += 1
    else:
        reach.unreached_person_ids.append(person_id)


async def calculate_branch_reach(
    session: AsyncSession, settings: Settings, branch: Branch
) -> Reach:
    """Count the branch's adults from plain rows, because find_recipients loads every person."""
    mailing_list = await load_mailing_list(session, settings)
    rows = await session.execute(
        select(
            Person.id,
            Person.date_of_birth,
            Household.primary_person_id,
            CONTACT_EMAIL,
            User.password_hash.is_not(None),
        )
        .join(Person.household)
        .outerjoin(User, and_(User.person_id == Person.id, User.is_active))
        .where(_match_households(branch.id), Person.removed_at.is_(None))
    )
    today = get_current_date(branch.timezone)
    reach = Reach()
    for person_id, date_of_birth, head_id, email, can_sign_in in rows:
        if person_id == head_id or not is_minor(date_of_birth, today):
            _count_recipient(reach, mailing_list, person_id, email, can_sign_in)
    return reach


async def send_broadcast_batch(session: AsyncSession, settings: Settings) -> None:
    """Send the next batch of the oldest due message. The cursor commits with the notifications."""
    announcement = await session.scalar(
        select(Announcement)
        .where(Announcement.is_pending, Announcement.sent_at <= get_current_time())
        .order_by(Announcement.sent_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if announcement is None:
        return
    statement = select(Household.id).where(_match_households(announcement.branch_id))
    if announcement.batch_cursor is not None:
        statement = statement.where(Household.id > announcement.batch_cursor)
    household_ids = list(await session.scalars(statement.order_by(Household.id).limit(BATCH_SIZE)))

    target = f"updates/{announcement.update_id}" if announcement.update_id else "notifications"
    deliveries = [
        Delivery(Audience(household_id=household_id, includes_all_adults=True), target)
        for household_id in household_ids
    ]
    mailing_list = await load_mailing_list(session, settings)
    notices = create_notices(announcement, deliveries)
    report = await send_notices(session, notices, mailing_list=mailing_list)

    reach = Reach()
    for person_id, recipient in report.recipients.items():
        _count_recipient(reach, mailing_list, person_id, recipient.email, recipient.can_sign_in)
    announcement.reached_count += reach.reached_count
    announcement.unsubscribed_count += reach.unsubscribed_count
    announcement.unreached_person_ids = [
        *announcement.unreached_person_ids,
        *reach.unreached_person_ids,
    ]
    announcement.batch_cursor = max(household_ids, default=announcement.batch_cursor)
    announcement.is_pending = len(household_ids) == BATCH_SIZE


async def revise_unsent_broadcast(session: AsyncSession, branch_update: BranchUpdate) -> None:
    """Give the message that waits for `branch_update` its edited branch, text and time."""
    await session.execute(
        update(Announcement)
        .where(Announcement.update_id == branch_update.id, _IS_UNSENT)
        .values(
            branch_id=branch_update.branch_id,
            audience_name=(await session.get_one(Branch, branch_update.branch_id)).name,
            subject=branch_update.title,
            body=branch_update.body,
            sent_at=max(branch_update.posted_at, get_current_time()),
        )
    )


async def cancel_update_broadcast(session: AsyncSession, update_id: UUID) -> None:
    """Delete the update's message if it is unsent, or else stop it after the current batch."""
    await session.execute(delete(Announcement).filter_by(update_id=update_id).where(_IS_UNSENT))
    await session.execute(
        update(Announcement).filter_by(update_id=update_id).values(is_pending=False)
    )
