from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.catalog import create_space
from dev.sample_data.center import SampleCenter
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.section_labels import SectionUnit
from fieldhouse.catalog.space_models import Space, SpaceType

# Classes use only the lap pool and the studios, which leaves the rest to programs and rentals.
SPACE_TYPES = {
    "Lap Pool": SpaceType.POOL,
    "Teaching Pool": SpaceType.POOL,
    "Main Gym": SpaceType.GYM,
    "Court 1": SpaceType.COURT,
    "Court 2": SpaceType.COURT,
    "Studio A": SpaceType.ROOM,
    "Studio B": SpaceType.ROOM,
    "Gymnastics Center": SpaceType.GYM,
    "Community Room": SpaceType.ROOM,
    "Art Room": SpaceType.ROOM,
    "Party Room": SpaceType.ROOM,
}
SECTIONS = {
    "Lap Pool": {"section_count": 6, "section_unit": SectionUnit.LANE},
    "Teaching Pool": {"section_count": 3, "section_unit": SectionUnit.SECTION},
    "Main Gym": {"section_count": 2, "section_unit": SectionUnit.COURT},
}


async def load_spaces(session: AsyncSession, center: SampleCenter) -> None:
    for branch in center.branches:
        for name, space_type in SPACE_TYPES.items():
            await create_space(
                session, branch, name=name, type=space_type, **SECTIONS.get(name, {})
            )


async def get_space(session: AsyncSession, branch: Branch, name: str) -> Space:
    return (await session.scalars(select(Space).filter_by(branch_id=branch.id, name=name))).one()
