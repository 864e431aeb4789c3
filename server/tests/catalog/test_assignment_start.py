"""An assignment's copy of its occurrence's start time, when both change at once."""

from datetime import timedelta

import pytest
from sqlalchemy import insert, select, update

from dev.factories.catalog import create_class
from fieldhouse.catalog.models import Occurrence, StaffAssignment
from tests.support.races import run_interleaved


@pytest.mark.parametrize("is_move_first", [True, False])
async def test_assignment_has_the_start_of_a_concurrent_move(
    session, session_factory, branch, staff, is_move_first
):
    [occurrence] = (await create_class(session, branch)).occurrences
    await session.commit()
    new_start = occurrence.starts_at - timedelta(minutes=10)
    move = update(Occurrence).filter_by(id=occurrence.id).values(starts_at=new_start)
    assign = insert(StaffAssignment).values(occurrence_id=occurrence.id, user_id=staff.id)
    first, second = (move, assign) if is_move_first else (assign, move)

    await run_interleaved(
        session_factory,
        lambda first_session: first_session.execute(first),
        lambda second_session: second_session.execute(second),
    )

    assert await session.scalar(select(StaffAssignment.starts_at)) == new_start
