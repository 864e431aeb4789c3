"""The membership of programs in a group."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.models import Offering, ProgramGroup
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.registrations.locking import lock_offerings


async def list_group_program_ids(session: AsyncSession, group_id: UUID) -> list[UUID]:
    statement = select(Offering.id).where(Offering.group_id == group_id)
    return list(await session.scalars(statement.order_by(Offering.starts_at, Offering.id)))


async def set_group_programs(
    session: AsyncSession, group: ProgramGroup, program_ids: Collection[UUID]
) -> None:
    """Make `program_ids` the programs of the locked `group`. No registration is affected."""
    changed_ids = set(await list_group_program_ids(session, group.id)) ^ set(program_ids)
    for offering in (await lock_offerings(session, changed_ids)).values():
        is_added = offering.id in program_ids
        if is_added and offering.branch_id != group.branch_id:
            message = _("{title} is at another branch.", title=offering.title)
            raise InvalidInputError({"programIds": message})
        offering.group_id = group.id if is_added else None
    if changed_ids:
        group.increment_version()
