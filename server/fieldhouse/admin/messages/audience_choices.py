"""The audiences that an admin can choose for a message."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import and_, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.rendering import format_label, format_local_datetime
from fieldhouse.announcements.audiences import IS_ON_ROSTER, IS_ON_WAITLIST
from fieldhouse.announcements.models import AudienceKind
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Offering, OfferingKind, ProgramGroup
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.occupancy import CURRENT_TIME


class AudienceChoice(NamedTuple):
    kind: AudienceKind
    record_id: UUID
    name: str

    @property
    def key(self) -> str:
        return f"{self.kind}:{self.record_id}"

    @property
    def label(self) -> str:
        return f"{format_label(self.kind)}: {self.name}"


def _parse_record_id(key: str) -> UUID | None:
    try:
        return UUID(key.partition(":")[2])
    except ValueError:
        return None


async def find_audience_branch_id(context: AdminContext, key: str) -> UUID | None:
    """Return the branch of the audience that `key` names, if the admin manages it."""
    record_id = _parse_record_id(key)
    if record_id is None:
        return None
    kind = key.partition(":")[0]
    branch_id: UUID | None = record_id
    if kind != AudienceKind.BRANCH:
        model = ProgramGroup if kind == AudienceKind.PROGRAM_GROUP else Offering
        branch_id = await context.session.scalar(select(model.branch_id).filter_by(id=record_id))
    return branch_id if context.has_branch(branch_id) else None


async def list_audience_choices(
    session: AsyncSession, branch: Branch, requested_key: str
) -> list[AudienceChoice]:
    """A class, or an offering that has ended, is listed only if `requested_key` names it."""
    groups = await session.scalars(
        select(ProgramGroup)
        .where(
            ProgramGroup.branch_id == branch.id,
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
        AudienceChoice(AudienceKind.BRANCH, branch.id, branch.name),
        *(AudienceChoice(AudienceKind.PROGRAM_GROUP, group.id, group.title) for group in groups),
    ]
    is_current = and_(
        Offering.kind.in_([OfferingKind.PROGRAM, OfferingKind.EVENT]),
        Offering.ends_at > CURRENT_TIME,
    )
    conditions = {AudienceKind.ROSTER: IS_ON_ROSTER, AudienceKind.WAITLIST: IS_ON_WAITLIST}
    for kind, is_listed in conditions.items():
        rows = await session.execute(
            select(Offering.id, Offering.title, Offering.starts_at)
            .where(
                Offering.branch_id == branch.id,
                or_(is_current, Offering.id == _parse_record_id(requested_key)),
                exists().where(Registration.offering_id == Offering.id, is_listed),
            )
            .order_by(Offering.title, Offering.starts_at)
        )
        for offering_id, title, starts_at in rows:
            start = format_local_datetime(starts_at, branch.timezone)
            choices.append(AudienceChoice(kind, offering_id, f"{title}, {start}"))
    return choices
