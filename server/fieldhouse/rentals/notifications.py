"""Notifications about a rental. The registration's offering and branch must be loaded."""

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.actor import Actor
from fieldhouse.core.formatting import format_date_time
from fieldhouse.core.i18n import LazyText, _
from fieldhouse.notifications.notices import PERSON_NAMES
from fieldhouse.notifications.types import NotificationType
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.notifications import notify_registrants
from fieldhouse.rentals.models import Rental
from fieldhouse.rentals.views import RentalView


def describe_decline_reason(rental: Rental | RentalView) -> str | LazyText:
    return rental.decline_reason or _("The branch wasn't able to answer before the start time.")


async def notify_rental_requested(
    session: AsyncSession, registration: Registration, *, actor: Actor
) -> None:
    offering = registration.offering
    await notify_registrants(
        session,
        registration,
        NotificationType.RENTAL_REQUESTED,
        title=_("Rental requested: {space}", space=offering.title),
        body=_(
            "{names} asked for {space} ({time}). We'll tell you when {branch} answers.",
            names=PERSON_NAMES,
            space=offering.title,
            time=format_date_time(offering.starts_at, offering.branch.timezone),
            branch=offering.branch.name,
        ),
        actor=actor,
    )


async def notify_rental_approved(
    session: AsyncSession, registration: Registration, payment_notice: LazyText
) -> None:
    offering = registration.offering
    await notify_registrants(
        session,
        registration,
        NotificationType.RENTAL_APPROVED,
        title=_("Rental approved: {space}", space=offering.title),
        body=_(
            "{space} is yours ({time}). {payment_notice}",
            space=offering.title,
            time=format_date_time(offering.starts_at, offering.branch.timezone),
            payment_notice=payment_notice,
        ),
    )


async def notify_rental_declined(
    session: AsyncSession, registration: Registration, rental: Rental
) -> None:
    offering = registration.offering
    await notify_registrants(
        session,
        registration,
        NotificationType.RENTAL_DECLINED,
        title=_("Rental declined: {space}", space=offering.title),
        body=_(
            "Your request ({time}) wasn't approved. You haven't been charged. {reason}",
            time=format_date_time(offering.starts_at, offering.branch.timezone),
            reason=describe_decline_reason(rental),
        ),
    )
