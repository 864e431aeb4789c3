"""Notifications about a waitlist entry, whose offering, branch and participants must be loaded."""

from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.actor import Actor
from fieldhouse.catalog.eligibility import RuleViolation
from fieldhouse.core.formatting import format_date_time
from fieldhouse.core.i18n import LazyText, _
from fieldhouse.notifications.notices import PERSON_NAMES, Notice
from fieldhouse.notifications.sending import send_notices
from fieldhouse.notifications.types import NotificationType
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.notifications import build_registration_notice
from fieldhouse.registrations.states import RegistrationState


def build_late_promotion_notice(entry: Registration) -> Notice:
    return build_registration_notice(
        entry,
        NotificationType.WAITLIST_PROMOTED,
        title=_("You're in: {title}", title=entry.offering.title),
        body=_(
            "A spot opened up and is now confirmed for {names} ({time}). "
            "If you can't make it, decline it in the app.",
            names=PERSON_NAMES,
            time=_format_time(entry, entry.offering.starts_at),
        ),
    )


def build_partial_offer_notice(entry: Registration, expires_at: datetime) -> Notice:
    return build_registration_notice(
        entry,
        NotificationType.WAITLIST_OFFERED,
        title=_("A spot opened up in {title}", title=entry.offering.title),
        body=_(
            "We can offer {count} of the {total} spots for {names}. Choose who goes in the app "
            "by {time}. Everyone else keeps their place on the waitlist.",
            count=entry.reserved_spot_count,
            total=entry.spot_count,
            names=PERSON_NAMES,
            time=_format_time(entry, expires_at),
        ),
    )


def build_partial_offer_expired_notice(entry: Registration) -> Notice:
    return build_registration_notice(
        entry,
        NotificationType.WAITLIST_OFFER_EXPIRED,
        title=_("Your offer for {title} has expired", title=entry.offering.title),
        body=_("We kept the place on the waitlist for {names}.", names=PERSON_NAMES),
    )


def build_offer_restored_notice(entry: Registration, expires_at: datetime) -> Notice:
    return build_registration_notice(
        entry,
        NotificationType.HOLD_EXPIRED,
        title=_("Finish signing up for {title}", title=entry.offering.title),
        body=_(
            "Your hold ran out, but the offer for {names} is still yours until {time}.",
            names=PERSON_NAMES,
            time=_format_time(entry, expires_at),
        ),
    )


async def notify_declined(session: AsyncSession, entry: Registration, *, actor: Actor) -> None:
    is_waiting = entry.state is RegistrationState.WAITING
    notice = build_registration_notice(
        entry,
        NotificationType.REGISTRATION_CANCELLED,
        title=_("Spot declined: {title}", title=entry.offering.title),
        body=_(
            "Your household declined the spot for {names} ({time}).",
            names=PERSON_NAMES,
            time=_format_time(entry, entry.offering.starts_at),
        ),
        postscript=_("You keep your place on the waitlist.") if is_waiting else "",
    )
    await send_notices(session, [notice], actor=actor)


def build_skipped_notices(
    entry: Registration, violations: Mapping[UUID, RuleViolation]
) -> list[Notice]:
    """`violations` must have every participant's person id."""
    return [
        build_registration_notice(
            entry,
            NotificationType.WAITLIST_SKIPPED,
            title=_("We had to skip you for {title}", title=entry.offering.title),
            body=_(
                "A spot opened up ({time}), but we couldn't give it to {names}. {reason}",
                time=_format_time(entry, entry.offering.starts_at),
                names=PERSON_NAMES,
                reason=violations[participant.person_id].message,
            ),
            postscript=_("You keep your place on the waitlist."),
            person_ids=[participant.person_id],
        )
        for participant in entry.participants
    ]


async def notify_overlap(
    session: AsyncSession, entry: Registration, warnings: Mapping[UUID, LazyText]
) -> None:
    """Send each of `warnings` to those who may see the person whose id is its key."""
    notices = [
        build_registration_notice(
            entry,
            NotificationType.WAITLIST_OVERLAP,
            title=_("A booking overlaps your waitlist for {title}", title=entry.offering.title),
            body=warning,
            person_ids=[person_id],
        )
        for person_id, warning in warnings.items()
    ]
    await send_notices(session, notices)


def _format_time(entry: Registration, time: datetime) -> LazyText:
    return format_date_time(time, entry.offering.branch.timezone)
