from datetime import time, timedelta

import pytest
from sqlalchemy import select

from dev.factories.catalog import create_class, create_space
from dev.factories.closures import create_branch_closure
from dev.factories.rentals import create_closure, create_extra, create_rental_terms
from fieldhouse.catalog.space_models import Space
from fieldhouse.closures.models import Closure
from fieldhouse.core.clock import get_current_time
from fieldhouse.rentals.models import Extra, OpeningHours
from tests.support.admin import read_errors, read_text

TERMS_FORM = {
    "hourly_cents": "42.50",
    "max_headcount": "30",
    "deposit_percent": "0",
    "cancel_cutoff_hours": "24",
}
HOURS_FORM = {
    "periods-0-weekdays": ["6", "7"],
    "periods-0-opens_at": "18:00",
    "periods-0-closes_at": "00:00",
}


@pytest.fixture
async def space(session, branch):
    return await create_space(session, branch, name="Court 2")


@pytest.fixture
def submit_action(admin_client, space):
    def submit_action(action_slug, data=None):
        return admin_client.submit_form(f"/admin/spaces/{space.id}/{action_slug}", data)

    return submit_action


async def add_space(admin_client, branch, name):
    data = {"branch_id": str(branch.id), "name": name, "type": "court"}
    return await admin_client.submit_form("/admin/spaces/new", data)


@pytest.mark.usefixtures("space")
async def test_name_is_unique_within_a_branch(admin_client, branch):
    response = await add_space(admin_client, branch, "court 2")

    assert read_errors(response) == ["This branch already has a space with that name."]


@pytest.mark.usefixtures("space")
async def test_another_branch_can_use_the_name(global_admin_client, other_branch):
    assert (await add_space(global_admin_client, other_branch, "Court 2")).status_code == 303


async def test_edit_cannot_move_a_space(session, submit_action, branch, other_branch):
    await submit_action("edit", {"branch_id": str(other_branch.id), "name": "Gym", "type": "gym"})

    spaces = await session.execute(select(Space.name, Space.branch_id))
    assert spaces.all() == [("Gym", branch.id)]


async def test_terms_offer_the_space_in_the_app(submit_action, client, space):
    await submit_action("rental-terms", TERMS_FORM | {"is_listed": "y"})

    assert (await client.get(f"/spaces/{space.id}")).json()["hourlyCents"] == 4250


async def test_unlisted_space_leaves_the_app(session, submit_action, client, space):
    await create_rental_terms(session, space)

    await submit_action("rental-terms", TERMS_FORM)

    assert (await client.get(f"/spaces/{space.id}")).status_code == 404


async def test_hours_replace_the_stored_ones(session, submit_action, space):
    await create_rental_terms(session, space)

    await submit_action("hours", HOURS_FORM)

    hours = await session.execute(select(OpeningHours.weekday, OpeningHours.closes_at))
    assert sorted(hours) == [(6, time(0)), (7, time(0))]


@pytest.mark.parametrize(
    ("opens_at", "closes_at", "expected"),
    [
        ("22:00", "23:00", "Two sets of hours overlap on the same day."),
        ("09:00", "08:00", "The end must be after the start."),
    ],
)
async def test_invalid_hours_are_refused(submit_action, opens_at, closes_at, expected):
    row = {
        "periods-1-weekdays": "7",
        "periods-1-opens_at": opens_at,
        "periods-1-closes_at": closes_at,
    }

    assert read_errors(await submit_action("hours", HOURS_FORM | row)) == [expected]


async def test_repriced_extra_keeps_its_id(session, submit_action, space):
    extra = await create_extra(session, space)

    await submit_action("extras", {"extras-0-name": extra.name, "extras-0-price_cents": "20"})

    assert (await session.execute(select(Extra.id, Extra.price_cents))).all() == [(extra.id, 2000)]


async def test_two_spellings_of_an_extra_are_refused(submit_action):
    names = {"extras-0-name": "Kids' net", "extras-1-name": "kids’ net"}
    prices = {"extras-0-price_cents": "5", "extras-1-price_cents": "5"}

    response = await submit_action("extras", names | prices)

    assert "Give each extra a different name." in response.text


async def test_omitted_extra_is_removed(session, submit_action, space):
    await create_extra(session, space)

    await submit_action("extras", {"extras-1-name": "Net", "extras-1-price_cents": "5"})

    assert list(await session.scalars(select(Extra.name))) == ["Net"]


async def test_details_flag_occurrences_during_a_closure(session, admin_client, branch, space):
    await create_class(session, branch, space=space)
    await create_branch_closure(session, branch)

    response = await admin_client.get(f"/admin/spaces/details/{space.id}")

    assert "Move or cancel them. Session Date Time Power Cycle" in read_text(response)


async def test_closure_can_be_removed(session, admin_client, space):
    now = get_current_time()
    closure = await create_closure(session, space, now, now + timedelta(days=1))

    await admin_client.submit_form(f"/admin/closures/{closure.id}/delete")

    assert await session.scalar(select(Closure.id)) is None


async def test_unused_space_can_be_deleted(session, submit_action, space):
    await create_rental_terms(session, space)

    await submit_action("delete")

    assert await session.scalar(select(Space.id)) is None


async def test_used_space_cannot_be_deleted(session, submit_action, branch, space):
    await create_class(session, branch, space=space)

    response = await submit_action("delete")

    assert read_errors(response) == ["A space with past or upcoming sessions can't be deleted."]
