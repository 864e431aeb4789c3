import pytest

from dev.factories.catalog import create_space
from fieldhouse.catalog.section_labels import SectionUnit


@pytest.fixture
async def lap_pool(session, branch):
    return await create_space(
        session, branch, name="Lap Pool", section_count=6, section_unit=SectionUnit.LANE
    )
