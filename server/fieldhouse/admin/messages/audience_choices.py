"""The audiences that an admin can choose for a message."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import and_, exists, or_, select

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.rendering import format_label, format_local_datetime
from fieldhouse.announcements.audiences import IS_ON_ROSTER, IS_ON_WAITLIST
from fieldhouse.announcements.models import AudienceKind
from fieldhouse.catalog.models import Offering, OfferingKind, ProgramGroup
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.occupancy import CURRENT_TIME


class AudienceChoice(NamedTuple):
    kind: AudienceKind
    record_id: UUID
    branch_id: UUID
    name: str

    @property
    def key(self) -> str:
        return f"{self.kind}:{self.record_id}"


def format_choice(context: AdminContext, choice: AudienceChoice) -> str:
    label = f"{format_label(choice.kind)}: {choice.name}"
    if choice.kind is AudienceKind.BRANCH or len(context.branches) == 1:
        return label
    return f"{label} · {context.get_branch(choice.branch_id)}"


def _parse_record_id(key: str) -> UUID | None:
    try:
        return UUID(key.partition(":")[2])
    except ValueError:
        return None


async def list_audience_choices(context: AdminContext, requested_key: str) -> list[AudienceChoice]:
    """A class, or an offering that has ended, is listed only if `requested_key` names it."""
    groups = await context.session.scalars(
        select(ProgramGroup)
        .where(
            context.match_branch(ProgramGroup.branch_id),
            exists().where(
                Offering.group_id == ProgramGroup.id,
                Offering.ends_at > CURRENT_TIME,
                Registration.offering_id == Offering.id,
                IS_ON_ROSTER,
            ),
        )
        .order_by(ProgramGroup.title)
    )
    choices = [
        AudienceChoice(AudienceKind.BRANCH, branch.id, branch.id, branch.name)
        for branch in context.branches
    ] + [
        AudienceChoice(AudienceKind.PROGRAM_GROUP, group.id, group.branch_id, group.title)
        for group in groups
    ]
    is_current = and_(
        Offering.kind.in_([OfferingKind.PROGRAM, OfferingKind.EVENT]),
        Offering.ends_at > CURRENT_TIME,
    )
    conditions = {AudienceKind.ROSTER: IS_ON_ROSTER, AudienceKind.WAITLIST: IS_ON_WAITLIST}
    for kind, is_listed in conditions.items():
        rows = await context.session.execute(
            select(Offering.id, Offering.branch_id, Offering.title, Offering.starts_at)
            .where(
                context.match_branch(Offering.branch_id),
                or_(is_current, Offering.id == _parse_record_id(requested_key)),
                exists().where(Registration.offering_id == Offering.id, is_listed),
            )
            .order_by(Offering.title, Offering.starts_at)
        )
        for offering_id, branch_id, title, starts_at in rows:
            start = format_local_datetime(starts_at, context.get_branch(branch_id).timezone)
            choices.append(AudienceChoice(kind, offering_id, branch_id, f"{title}, {start}"))
    return choices
