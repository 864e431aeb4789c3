import pytest

from dev.factories.catalog import create_class
from dev.factories.registrations import create_registration
from tests.support.admin import read_text


@pytest.fixture
def register_with_overlap(session, admin_client, branch, household, ava):
    """Return a function that reads the error for a class that overlaps one at `booked_branch`."""

    async def register_with_overlap(booked_branch):
        booked = await create_class(session, booked_branch, title="Adaptive Swim")
        await create_registration(session, booked, [ava])
        requested = await create_class(session, branch, starts_at=booked.starts_at)
        path = f"/admin/rosters/{requested.id}/register?household={household.number}"
        return read_text(await admin_client.submit_form(path, {"person_ids": [ava.id]}))

    return register_with_overlap


async def test_booking_at_another_branch_is_not_named(register_with_overlap, other_branch):
    page_text = await register_with_overlap(other_branch)

    assert "Ava: This overlaps with a booking at another branch." in page_text
    assert "Adaptive Swim" not in page_text


async def test_booking_at_the_same_branch_is_named(register_with_overlap, branch):
    assert "Ava: This overlaps with Adaptive Swim" in await register_with_overlap(branch)
