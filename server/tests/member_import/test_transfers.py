import pytest
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from dev.factories.branches import create_branch
from dev.factories.households import create_membership_type
from dev.factories.users import create_user
from fieldhouse.auth.transfers import transfer_household
from fieldhouse.households.models import Household, Person
from fieldhouse.memberships.terms import synchronize_terms
from tests.support.member_import import HEAD, import_persons
from tests.support.memberships import list_terms
from tests.support.notifications import list_notification_bodies


@pytest.fixture
async def user(session, center):
    await import_persons(session, HEAD)
    person = await session.scalar(select(Person).options(joinedload(Person.household)))
    return await create_user(session, person, email=HEAD["email"])


@pytest.fixture
async def hillcrest(session):
    return await create_branch(session, name="Hillcrest")


async def test_transfer_by_import_moves_the_home_branch(session, user, hillcrest):
    await import_persons(session, HEAD | {"home_branch": "Hillcrest"})

    await session.refresh(user)
    assert user.home_branch_id == hillcrest.id


async def test_transfer_by_the_desk_moves_the_home_branch(session, user, hillcrest):
    await transfer_household(session, user.person.household, branch_id=hillcrest.id)

    await session.refresh(user)
    assert user.home_branch_id == hillcrest.id


@pytest.mark.usefixtures("hillcrest")
async def test_transfer_keeps_a_home_branch_that_the_member_chose(session, user):
    chosen_branch = await create_branch(session, name="Eastgate")
    user.home_branch_id = chosen_branch.id

    await import_persons(session, HEAD | {"home_branch": "Hillcrest"})

    await session.refresh(user)
    assert user.home_branch_id == chosen_branch.id


@pytest.mark.usefixtures("user", "hillcrest")
async def test_import_increments_the_version_of_a_changed_record(session):
    earlier_version = await session.scalar(select(Household.version))

    await import_persons(session, HEAD | {"home_branch": "Hillcrest"})

    assert await session.scalar(select(Household.version)) == earlier_version + 1


@pytest.mark.usefixtures("hillcrest")
async def test_transfer_by_import_notifies_the_household(session, user):
    await import_persons(session, HEAD | {"home_branch": "Hillcrest"})

    [body] = await list_notification_bodies(session, user)
    assert body.startswith("Your membership moved from Riverside to Hillcrest.")


async def test_type_change_by_import_notifies_the_household(session, user):
    await create_membership_type(session, name="Senior")

    await import_persons(session, HEAD | {"membership_type": "Senior"})

    [body] = await list_notification_bodies(session, user)
    assert body.startswith("Your membership is now Senior (was Family).")


@pytest.mark.usefixtures("user", "hillcrest")
async def test_transfer_by_import_starts_a_term(session, clock):
    await synchronize_terms(session)
    clock.move_to("2027-01-20T18:00:00+00:00")

    await import_persons(session, HEAD | {"home_branch": "Hillcrest"})

    assert await list_terms(session) == [
        ("existing", "2027-01-12", "2027-01-20"),
        ("transfer", "2027-01-20", None),
    ]
