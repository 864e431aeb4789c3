"""What staff tell a child's guardians about an incident, and their acknowledgement."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.auth.actor import Actor
from fieldhouse.auth.models import User
from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.models import Occurrence
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import InvalidInputError, NotFoundError
from fieldhouse.core.i18n import _
from fieldhouse.incidents.involvement import load_involvement
from fieldhouse.incidents.models import GuardianSummary, Incident
from fieldhouse.notifications.notices import Audience, Notice, format_contact_line
from fieldhouse.notifications.sending import send_notices
from fieldhouse.notifications.types import NotificationType

MAX_SUMMARY_LENGTH = 1000

_SELECT_SUMMARIES = (
    select(GuardianSummary)
    .options(
        joinedload(GuardianSummary.person),
        joinedload(GuardianSummary.acknowledged_by_user).joinedload(User.person),
    )
    .order_by(GuardianSummary.sent_at, GuardianSummary.id)
)


async def send_summary(
    session: AsyncSession, *, incident: Incident, person_id: UUID, text: str, actor: Actor
) -> GuardianSummary:
    involvement = await load_involvement(session, incident)
    child = next((person for person in involvement.persons if person.id == person_id), None)
    if child is None or not involvement.is_child(child):
        raise NotFoundError
    if name := involvement.get_other_names(child).find_in(text):
        raise InvalidInputError(
            {"text": _("Remove “{name}”. A summary can't name anyone else involved.", name=name)}
        )
    summary = GuardianSummary(incident_id=incident.id, person_id=person_id, text=text)
    session.add(summary)
    await session.flush()
    notice = Notice(
        type=NotificationType.INCIDENT_SUMMARY_SENT,
        audience=Audience(household_id=child.household_id, person_ids=[child.id]),
        title=_("An incident report about {name}", name=child.first_name),
        body=_("Please read it in the Fieldhouse app and confirm that you've seen it."),
        postscript=format_contact_line(incident.branch),
        target=f"guardian-summaries/{summary.id}",
    )
    report = await send_notices(session, [notice], actor=actor)
    summary.has_reader = any(recipient.can_sign_in for recipient in report.recipients.values())
    return summary


async def list_summaries(session: AsyncSession, incident_id: UUID) -> list[GuardianSummary]:
    return list(await session.scalars(_SELECT_SUMMARIES.filter_by(incident_id=incident_id)))


async def get_summary(
    session: AsyncSession, principal: Principal, summary_id: UUID
) -> GuardianSummary:
    summary = await session.scalar(
        _SELECT_SUMMARIES.filter_by(id=summary_id)
        .where(GuardianSummary.person_id.in_(get_dependent_ids(principal)))
        .options(
            joinedload(GuardianSummary.incident).options(
                joinedload(Incident.branch),
                joinedload(Incident.occurrence).joinedload(Occurrence.offering),
            )
        )
    )
    if summary is None:
        raise NotFoundError
    return summary


async def acknowledge_summary(
    session: AsyncSession, principal: Principal, summary_id: UUID
) -> None:
    """Record the first acknowledgement of a summary that `principal` can read."""
    await session.execute(
        update(GuardianSummary)
        .filter_by(id=summary_id, acknowledged_at=None)
        .where(GuardianSummary.person_id.in_(get_dependent_ids(principal)))
        .values(acknowledged_at=get_current_time(), acknowledged_by_user_id=principal.user_id)
    )


def get_dependent_ids(principal: Principal) -> frozenset[UUID]:
    """Return the people whose summaries `principal` can read."""
    return principal.managed_person_ids - {principal.person_id}
