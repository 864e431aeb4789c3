"""The columns that triggers copy from an offering to its occurrences."""

from datetime import timedelta

import pytest
from sqlalchemy import insert, select, update

from dev.factories.catalog import create_class
from fieldhouse.admin.occurrence_models import OCCURRENCE_SEARCH_TEXT
from fieldhouse.catalog.models import Occurrence, Offering
from tests.support.races import run_interleaved


@pytest.mark.parametrize("is_rename_first", [True, False])
async def test_new_occurrence_has_the_title_of_a_concurrent_rename(
    session, session_factory, branch, is_rename_first
):
    offering = await create_class(session, branch, title="Cycle", instructor=None)
    await session.commit()
    rename = update(Offering).filter_by(id=offering.id).values(title="Yoga")
    add_occurrence = insert(Occurrence).values(
        offering_id=offering.id,
        starts_at=offering.starts_at + timedelta(days=1),
        ends_at=offering.ends_at + timedelta(days=1),
    )
    first, second = (rename, add_occurrence) if is_rename_first else (add_occurrence, rename)

    await run_interleaved(
        session_factory,
        lambda first_session: first_session.execute(first),
        lambda second_session: second_session.execute(second),
    )

    assert list(await session.scalars(select(OCCURRENCE_SEARCH_TEXT))) == [" yoga", " yoga"]


async def test_rename_keeps_the_version_of_an_occurrence(session, branch):
    offering = await create_class(session, branch, title="Cycle")
    previous_version = await session.scalar(select(Occurrence.version))

    offering.title = "Yoga"

    assert await session.scalar(select(Occurrence.version)) == previous_version
