from datetime import timedelta

import pytest
from sqlalchemy.exc import IntegrityError

from dev.factories.catalog import create_class, create_space
from fieldhouse.catalog.models import Category, Occurrence, Offering, OfferingKind
from fieldhouse.catalog.scheduling import schedule_offerings
from fieldhouse.core.errors import ConflictError


def build_event(space, starts_at):
    occurrence = Occurrence(
        space_id=space.id, starts_at=starts_at, ends_at=starts_at + timedelta(hours=1)
    )
    return Offering(
        kind=OfferingKind.EVENT,
        branch_id=space.branch_id,
        title="Open House",
        category=Category.COMMUNITY,
        capacity=10,
        occurrences=[occurrence],
    )


@pytest.fixture
async def space(session, branch):
    return await create_space(session, branch, name="Studio B")


@pytest.fixture
async def existing_class(session, branch, space):
    return await create_class(session, branch, space=space)


async def test_scheduling_in_a_used_space_names_the_conflict(session, space, existing_class):
    with pytest.raises(ConflictError) as error:
        await schedule_offerings(session, [build_event(space, existing_class.starts_at)])

    expected = "Studio B is already in use for Power Cycle (Wed, Jan 13 at 9:00 AM)."
    assert str(error.value.message) == expected


async def test_scheduling_back_to_back_sets_the_span(session, space, existing_class):
    event = build_event(space, existing_class.ends_at)

    await schedule_offerings(session, [event])

    assert event.starts_at == existing_class.ends_at


@pytest.mark.usefixtures("existing_class")
async def test_constraint_rejects_overlapping_use_of_a_space(session, branch, space):
    with pytest.raises(IntegrityError, match="ex_occurrences_space_overlap"):
        await create_class(session, branch, space=space)
