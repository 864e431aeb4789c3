"""Notifications about a registration, whose offering, branch and participants must be loaded."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.formatting import format_date_time
from fieldhouse.households.models import Person
from fieldhouse.i18n import LazyText, _
from fieldhouse.notifications.sending import NotificationContent, notify_household
from fieldhouse.notifications.types import NotificationType
from fieldhouse.registrations.models import Registration


async def notify_registrants(
    session: AsyncSession,
    registration: Registration,
    notification_type: NotificationType,
    *,
    title: LazyText,
    body: LazyText,
) -> None:
    """Notify the household's head, the participants with a login and whoever registered them."""
    content = NotificationContent(
        type=notification_type, title=title, body=body, target=f"registrations/{registration.id}"
    )
    await notify_household(
        session,
        content,
        household_id=registration.household_id,
        person_ids=registration.person_ids,
        user_id=registration.created_by_user_id,
    )


async def notify_promoted(
    session: AsyncSession, registration: Registration, persons: Sequence[Person]
) -> None:
    offering = registration.offering
    await notify_registrants(
        session,
        registration,
        NotificationType.WAITLIST_PROMOTED,
        title=_("You're in: {title}", title=offering.title),
        body=_(
            "A spot opened up and is now confirmed for {names} ({time}).",
            names=_join_first_names(persons),
            time=format_date_time(offering.starts_at, offering.branch.timezone),
        ),
    )


async def notify_offer_made(
    session: AsyncSession,
    registration: Registration,
    persons: Sequence[Person],
    expires_at: datetime,
) -> None:
    offering = registration.offering
    await notify_registrants(
        session,
        registration,
        NotificationType.WAITLIST_OFFERED,
        title=_("A spot opened up in {title}", title=offering.title),
        body=_(
            "Accept it in the app by {time} to keep it for {names}.",
            names=_join_first_names(persons),
            time=format_date_time(expires_at, offering.branch.timezone),
        ),
    )


async def notify_offer_expired(session: AsyncSession, registration: Registration) -> None:
    await notify_registrants(
        session,
        registration,
        NotificationType.WAITLIST_OFFER_EXPIRED,
        title=_("Your offer for {title} has expired", title=registration.offering.title),
        body=_("The spot wasn't accepted in time, so we released it."),
    )


async def notify_hold_expired(session: AsyncSession, registration: Registration) -> None:
    await notify_registrants(
        session,
        registration,
        NotificationType.HOLD_EXPIRED,
        title=_("Finish signing up for {title}", title=registration.offering.title),
        body=_("Your hold ran out, but we saved your draft. You can continue while spots remain."),
    )


def _join_first_names(persons: Sequence[Person]) -> str:
    return ", ".join(person.first_name for person in persons)
