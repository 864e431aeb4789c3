"""Notifications about a registration, whose offering, branch and participants must be loaded."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.actor import SYSTEM_ACTOR, Actor
from fieldhouse.auth.models import User
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.formatting import format_currency, format_date_time
from fieldhouse.core.i18n import LazyText, _
from fieldhouse.households.ages import is_minor
from fieldhouse.households.models import Person
from fieldhouse.notifications.notices import Audience, Notice
from fieldhouse.notifications.sending import send_notices
from fieldhouse.notifications.types import NotificationType
from fieldhouse.registrations.models import Registration


def get_notification_target(registration: Registration) -> str:
    return f"registrations/{registration.id}"


def build_registration_notice(
    registration: Registration,
    notification_type: NotificationType,
    *,
    title: LazyText,
    body: LazyText,
    postscript: LazyText | str = "",
    person_ids: Collection[UUID] = (),
) -> Notice:
    """Return a notice about `person_ids`, by default about every participant."""
    return Notice(
        type=notification_type,
        audience=Audience(
            household_id=registration.household_id,
            person_ids=person_ids or registration.person_ids,
        ),
        title=title,
        body=body,
        postscript=postscript,
        target=get_notification_target(registration),
    )


async def notify_registrants(
    session: AsyncSession,
    registration: Registration,
    notification_type: NotificationType,
    *,
    title: LazyText,
    body: LazyText,
    actor: Actor = SYSTEM_ACTOR,
) -> None:
    notice = build_registration_notice(registration, notification_type, title=title, body=body)
    await send_notices(session, [notice], actor=actor)


async def notify_confirmed(
    session: AsyncSession, registration: Registration, *, balance_cents: int = 0
) -> None:
    """Announce a confirmed program or event. Each participant's person must be loaded."""
    offering = registration.offering
    body = _(
        "Confirmed for {names} ({time}).",
        names=_join_first_names([item.person for item in registration.sorted_participants]),
        time=_format_start_time(registration),
    )
    if balance_cents > 0:
        balance = format_currency(balance_cents, offering.branch.currency)
        body = _("{confirmation} {balance} is still due.", confirmation=body, balance=balance)
    await notify_registrants(
        session,
        registration,
        NotificationType.REGISTRATION_CONFIRMED,
        title=_("You're signed up: {title}", title=offering.title),
        body=body,
    )


async def notify_forms_unsigned(session: AsyncSession, registration: Registration) -> None:
    await notify_registrants(
        session,
        registration,
        NotificationType.REGISTRATION_CONFIRMED,
        title=_("Forms to sign: {title}", title=registration.offering.title),
        body=_("Your spot is confirmed. Please sign the required forms before you come."),
    )


async def notify_class_booked(session: AsyncSession, registration: Registration) -> None:
    """Tell an adult that someone else booked a class for them. Their person must be loaded."""
    offering = registration.offering
    [participant] = registration.participants
    # A minor has no login, so booking for a child needs no further statement.
    if is_minor(participant.person.date_of_birth, get_current_date(offering.branch.timezone)):
        return
    user_ids = await session.scalars(select(User.id).filter_by(person_id=participant.person_id))
    notice = Notice(
        type=NotificationType.BOOKING_CONFIRMED,
        audience=Audience(user_ids=user_ids.all()),
        title=_("You're booked: {title}", title=offering.title),
        body=_("A spot was booked for you ({time}).", time=_format_start_time(registration)),
        target=get_notification_target(registration),
    )
    await send_notices(session, [notice])


async def notify_promoted(
    session: AsyncSession, registration: Registration, persons: Sequence[Person]
) -> None:
    await notify_registrants(
        session,
        registration,
        NotificationType.WAITLIST_PROMOTED,
        title=_("You're in: {title}", title=registration.offering.title),
        body=_(
            "A spot opened up and is now confirmed for {names} ({time}).",
            names=_join_first_names(persons),
            time=_format_start_time(registration),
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


async def notify_cancelled_by_member(
    session: AsyncSession, registration: Registration, withdrawn_person: Person | None
) -> None:
    await notify_registrants(
        session,
        registration,
        NotificationType.REGISTRATION_CANCELLED,
        title=_describe_cancellation(registration, withdrawn_person),
        body=_("Your household made this change in the app."),
    )


async def notify_cancelled_at_desk(
    session: AsyncSession, registration: Registration, withdrawn_person: Person | None
) -> None:
    branch = registration.offering.branch
    await notify_registrants(
        session,
        registration,
        NotificationType.CANCELLED_BY_BRANCH,
        title=_describe_cancellation(registration, withdrawn_person),
        body=_(
            "The front desk made this change. Questions? Call {branch} at {phone}.",
            branch=branch.name,
            phone=branch.phone,
        ),
    )


async def notify_offering_cancelled(
    session: AsyncSession, registration: Registration, reason: str
) -> None:
    offering = registration.offering
    message = _(
        "We're sorry, {branch} has cancelled {title} ({time}).",
        branch=offering.branch.name,
        title=offering.title,
        time=_format_start_time(registration),
    )
    await notify_registrants(
        session,
        registration,
        NotificationType.CANCELLED_BY_BRANCH,
        title=_describe_cancellation(registration, withdrawn_person=None),
        body=LazyText(lambda: f"{message} {reason}".strip()),
    )


def _describe_cancellation(registration: Registration, withdrawn_person: Person | None) -> LazyText:
    title = registration.offering.title
    if withdrawn_person is None:
        return _("Cancelled: {title}", title=title)
    return _("Cancelled for {name}: {title}", name=withdrawn_person.first_name, title=title)


def _format_start_time(registration: Registration) -> LazyText:
    return format_date_time(registration.offering.starts_at, registration.offering.branch.timezone)


def _join_first_names(persons: Sequence[Person]) -> str:
    return ", ".join(person.first_name for person in persons)
