"""Notifications about a registration, whose offering, branch and participants must be loaded."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.actor import SYSTEM_ACTOR, Actor, ActorKind
from fieldhouse.catalog.models import OfferingKind
from fieldhouse.core.formatting import format_currency, format_date_time
from fieldhouse.core.i18n import LazyText, _
from fieldhouse.households.models import Person
from fieldhouse.notifications.notices import PERSON_NAMES, Audience, Notice, format_contact_line
from fieldhouse.notifications.sending import send_notices
from fieldhouse.notifications.types import NotificationType
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.states import RegistrationState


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


async def notify_registered(
    session: AsyncSession,
    registrations: Sequence[Registration],
    *,
    actor: Actor,
    balance_cents: int = 0,
) -> None:
    await send_notices(session, build_registered_notices(registrations, balance_cents), actor=actor)


def build_registered_notices(
    registrations: Sequence[Registration], balance_cents: int = 0
) -> list[Notice]:
    """Return notices for those of one order's `registrations` that are confirmed or waiting."""
    confirmed = [item for item in registrations if item.state is RegistrationState.CONFIRMED]
    waiting = [item for item in registrations if item.state is RegistrationState.WAITING]
    offering_count = len({item.offering_id for item in confirmed})
    notices = [
        _build_confirmed_notice(item, offering_count, balance_cents)
        for item in sorted(confirmed, key=lambda item: item.offering.starts_at)
    ]
    return [*notices, *map(_build_waiting_notice, waiting)]


def _build_confirmed_notice(
    registration: Registration, offering_count: int, balance_cents: int
) -> Notice:
    offering = registration.offering
    time = _format_start_time(registration)
    notification_type = NotificationType.REGISTRATION_CONFIRMED
    title = _("You're signed up: {title}", title=offering.title)
    body = _("Confirmed for {names} ({time}).", names=PERSON_NAMES, time=time)
    if offering_count > 1:
        # send_notices merges the notices of an order, because they have the same title.
        title = _("You're signed up for {count} activities", count=offering_count)
        body = _(
            "{title} for {names} ({time}).", title=offering.title, names=PERSON_NAMES, time=time
        )
    elif offering.kind is OfferingKind.CLASS:
        notification_type = NotificationType.BOOKING_CONFIRMED
        title = _("You're booked: {title}", title=offering.title)
    return build_registration_notice(
        registration,
        notification_type,
        title=title,
        body=body,
        postscript=_describe_balance(registration, balance_cents),
    )


async def notify_transferred(
    session: AsyncSession,
    *,
    source: Registration,
    target: Registration,
    actor: Actor,
    balance_cents: int,
) -> None:
    notice = build_registration_notice(
        target,
        NotificationType.REGISTRATION_TRANSFERRED,
        title=_("Moved to {title}", title=target.offering.title),
        body=_(
            "{names} moved from {old_title} ({old_time}) to {title} ({time}).",
            names=PERSON_NAMES,
            old_title=source.offering.title,
            old_time=_format_start_time(source),
            title=target.offering.title,
            time=_format_start_time(target),
        ),
        postscript=_describe_balance(target, balance_cents),
    )
    await send_notices(session, [notice], actor=actor)


async def notify_ticket_returned(
    session: AsyncSession, registration: Registration, *, person_id: UUID, actor: Actor
) -> None:
    notice = build_registration_notice(
        registration,
        NotificationType.REGISTRATION_CANCELLED,
        title=_("Ticket returned: {title}", title=registration.offering.title),
        body=_(
            "One ticket for {names} was returned ({time}).",
            names=PERSON_NAMES,
            time=_format_start_time(registration),
        ),
        person_ids=[person_id],
    )
    await send_notices(session, [notice], actor=actor)


def _describe_balance(registration: Registration, balance_cents: int) -> LazyText | str:
    balance = format_currency(balance_cents, registration.offering.branch.currency)
    return _("{balance} is still due.", balance=balance) if balance_cents else ""


def _build_waiting_notice(registration: Registration) -> Notice:
    return build_registration_notice(
        registration,
        NotificationType.WAITLIST_JOINED,
        title=_("On the waitlist: {title}", title=registration.offering.title),
        body=_(
            "We'll tell you if a spot opens up for {names} ({time}).",
            names=PERSON_NAMES,
            time=_format_start_time(registration),
        ),
    )


def build_promoted_notice(registration: Registration) -> Notice:
    return build_registration_notice(
        registration,
        NotificationType.WAITLIST_PROMOTED,
        title=_("You're in: {title}", title=registration.offering.title),
        body=_(
            "A spot opened up and is now confirmed for {names} ({time}).",
            names=PERSON_NAMES,
            time=_format_start_time(registration),
        ),
    )


def build_offer_notice(registration: Registration, expires_at: datetime) -> Notice:
    offering = registration.offering
    return build_registration_notice(
        registration,
        NotificationType.WAITLIST_OFFERED,
        title=_("A spot opened up in {title}", title=offering.title),
        body=_(
            "Accept it in the app by {time} to keep it for {names}.",
            names=PERSON_NAMES,
            time=format_date_time(expires_at, offering.branch.timezone),
        ),
    )


def build_offer_expired_notice(registration: Registration) -> Notice:
    return build_registration_notice(
        registration,
        NotificationType.WAITLIST_OFFER_EXPIRED,
        title=_("Your offer for {title} has expired", title=registration.offering.title),
        body=_(
            "The spot for {names} ({time}) wasn't accepted in time, so we released it.",
            names=PERSON_NAMES,
            time=_format_start_time(registration),
        ),
    )


def build_hold_expired_notice(registration: Registration) -> Notice:
    return build_registration_notice(
        registration,
        NotificationType.HOLD_EXPIRED,
        title=_("Finish signing up for {title}", title=registration.offering.title),
        body=_(
            "Your hold for {names} ({time}) ran out, but we saved your draft. You can continue"
            " while spots remain.",
            names=PERSON_NAMES,
            time=_format_start_time(registration),
        ),
    )


async def notify_cancelled(
    session: AsyncSession,
    registrations: Sequence[Registration],
    *,
    actor: Actor,
    person_ids: Collection[UUID] = (),
) -> None:
    """Announce a cancellation, or the withdrawal of `person_ids`, before it is applied."""
    is_by_user = actor.kind is ActorKind.USER
    # A cancellation in one of these states sends no notification, because none was sent before.
    silent_states = {RegistrationState.DRAFT}
    if is_by_user:
        silent_states.add(RegistrationState.HELD)
    announced = [item for item in registrations if item.state not in silent_states]
    if not announced:
        return
    canceller = await session.get_one(Person, actor.person_id) if is_by_user else None
    notices = [_build_cancelled_notice(item, canceller, person_ids) for item in announced]
    await send_notices(session, notices, actor=actor)


def _build_cancelled_notice(
    registration: Registration, canceller: Person | None, person_ids: Collection[UUID]
) -> Notice:
    """A `canceller` of None is the front desk."""
    offering = registration.offering
    return build_registration_notice(
        registration,
        NotificationType.REGISTRATION_CANCELLED
        if canceller
        else NotificationType.CANCELLED_BY_BRANCH,
        title=_("Cancelled: {title}", title=offering.title),
        body=_(
            "{canceller} cancelled {title} for {names} ({time}).",
            canceller=canceller.first_name if canceller else _("The front desk"),
            title=offering.title,
            names=PERSON_NAMES,
            time=_format_start_time(registration),
        ),
        postscript="" if canceller else format_contact_line(offering.branch),
        person_ids=person_ids,
    )


def build_offering_cancelled_notice(registration: Registration, reason: str) -> Notice:
    offering = registration.offering
    return build_registration_notice(
        registration,
        NotificationType.CANCELLED_BY_BRANCH,
        title=_("Cancelled: {title}", title=offering.title),
        body=_(
            "{branch} has cancelled {title} for {names} ({time}).",
            branch=offering.branch.name,
            title=offering.title,
            names=PERSON_NAMES,
            time=_format_start_time(registration),
        ),
        postscript=reason or _("We're sorry."),
    )


def _format_start_time(registration: Registration) -> LazyText:
    return format_date_time(registration.offering.starts_at, registration.offering.branch.timezone)
