"""The recipients of a message to a roster, a waitlist or a program group."""

from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.announcements.models import Announcement, AudienceKind
from fieldhouse.announcements.sending import Delivery, create_notices
from fieldhouse.catalog.models import Offering
from fieldhouse.notifications.notices import Audience
from fieldhouse.notifications.recipients import find_recipients
from fieldhouse.notifications.reports import DeliveryReport
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.occupancy import CURRENT_TIME, IS_EXPIRED
from fieldhouse.registrations.states import WAITLIST_STATES, RegistrationState

IS_ON_ROSTER = Registration.state == RegistrationState.CONFIRMED
IS_ON_WAITLIST = Registration.state.in_(WAITLIST_STATES) & IS_EXPIRED.is_not(True)


@dataclass
class Reach:
    reached_count: int = 0
    # The recipients with neither a login nor an address.
    unreached_person_ids: list[UUID] = field(default_factory=list)
    unsubscribed_count: int = 0


def _match_registrations(kind: AudienceKind, record_id: UUID) -> ColumnElement[bool]:
    if kind is AudienceKind.PROGRAM_GROUP:
        return and_(IS_ON_ROSTER, Offering.group_id == record_id, Offering.ends_at > CURRENT_TIME)
    is_listed = IS_ON_WAITLIST if kind is AudienceKind.WAITLIST else IS_ON_ROSTER
    return and_(is_listed, Offering.id == record_id)


async def list_deliveries(
    session: AsyncSession, kind: AudienceKind, record_id: UUID
) -> list[Delivery]:
    """`record_id` is an offering's id, or a group's for PROGRAM_GROUP."""
    rows = await session.execute(
        select(Registration.id, Registration.household_id, func.array_agg(Participant.person_id))
        .join(Registration.offering)
        .join(Registration.participants)
        .where(_match_registrations(kind, record_id))
        .group_by(Registration.id, Offering.id)
        .order_by(Offering.starts_at, Registration.id)
    )
    return [
        Delivery(
            Audience(household_id=household_id, person_ids=person_ids),
            f"registrations/{registration_id}",
        )
        for registration_id, household_id, person_ids in rows
    ]


async def calculate_reach(
    session: AsyncSession, announcement: Announcement, deliveries: list[Delivery]
) -> Reach:
    recipients = await find_recipients(session, create_notices(announcement, deliveries))
    report = DeliveryReport({recipient.person.id: recipient for recipient in recipients})
    return Reach(report.reached_count, [recipient.person.id for recipient in report.unreached])
