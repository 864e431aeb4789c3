import pytest

from dev.factories.attendance import create_staffed_occurrence
from dev.factories.households import create_child
from dev.factories.users import create_staff_user
from fieldhouse.auth.models import Role


@pytest.fixture
async def ava(session, household):
    return await create_child(session, household)


@pytest.fixture
async def volunteer(session, branch):
    user = await create_staff_user(session, branch, role=Role.VOLUNTEER)
    user.person.first_name, user.person.last_name = "Sam", "Lindqvist"
    return user


@pytest.fixture
async def occurrence(session, branch, volunteer, ava):
    """A meeting from 8:30 to 9:30 AM today, with `volunteer` assigned and `ava` on the roster."""
    return await create_staffed_occurrence(session, branch, assignees=[volunteer], persons=[ava])


@pytest.fixture
def volunteer_client(create_client, volunteer):
    return create_client(volunteer)


@pytest.fixture
async def staff(session, branch):
    return await create_staff_user(session, branch)


@pytest.fixture
def staff_client(create_client, staff):
    return create_client(staff)
