"""Each test fills the cache with one request. `session` writes like another process would."""

from datetime import timedelta

import pytest
from sqlalchemy import text

from dev.factories.catalog import (
    create_class,
    create_event,
    create_program,
    create_program_group,
    create_space,
)
from dev.factories.forms import create_form, create_required_form
from dev.factories.households import create_membership_type
from dev.factories.registrations import create_registration
from fieldhouse.core.clock import get_current_time
from fieldhouse.registrations.states import RegistrationStatus
from fieldhouse.search import responses, snapshots


async def list_programs(client):
    return (await client.get("/programs")).json()["items"]


async def get_listed_program(client):
    [program] = await list_programs(client)
    return program


@pytest.fixture
async def program(session, branch, household):
    """A program of two weekly meetings, with a group, a room, a form and a membership type."""
    program = await create_program(
        session,
        branch,
        start_times=[get_current_time() + timedelta(weeks=count) for count in (1, 2)],
        group=await create_program_group(session, branch),
        space=await create_space(session, branch, name="Gym"),
        membership_type_ids=[household.membership_type_id],
    )
    await create_required_form(session, program)
    return program


@pytest.mark.parametrize(
    ("statement", "field", "expected_value"),
    [
        ("UPDATE offerings SET title = 'Futsal'", "name", "Futsal"),
        ("UPDATE offerings SET price_cents = 5000", "priceCents", 5000),
        ("UPDATE offerings SET capacity = 0", "availability", "full"),
        ("UPDATE occurrences SET space_id = NULL", "room", None),
        ("UPDATE occurrences SET cancelled_at = now()", "meetingCount", 0),
        (
            "DELETE FROM occurrences WHERE starts_at = (SELECT max(starts_at) FROM occurrences)",
            "meetingCount",
            1,
        ),
        (
            "INSERT INTO occurrences (id, offering_id, starts_at, ends_at)"
            " SELECT gen_random_uuid(), id, ends_at, ends_at + interval '1 hour' FROM offerings",
            "meetingCount",
            3,
        ),
        ("UPDATE spaces SET name = 'Annex'", "room", "Annex"),
        ("UPDATE branches SET features = '{}'", "availability", "feature_unavailable"),
        ("UPDATE branches SET timezone = 'Asia/Tokyo'", "startDate", "2027-01-20"),
        ("DELETE FROM program_groups", "group", None),
        ("DELETE FROM offering_forms", "formIds", []),
        ("UPDATE membership_types SET name = 'Gold'", "membershipTypesAllowed", ["Gold"]),
    ],
)
async def test_write_in_plain_sql_shows_at_once(
    client, session, program, statement, field, expected_value
):
    original = await get_listed_program(client)

    await session.execute(text(statement))

    assert (await get_listed_program(client))[field] == expected_value != original[field]


async def test_renamed_group_shows_at_once(client, program):
    await list_programs(client)

    program.group.title = "Winter Camp"

    assert (await get_listed_program(client))["group"]["title"] == "Winter Camp"


async def test_change_to_another_program_of_the_group_shows_at_once(
    client, session, branch, program
):
    later_program = await create_program(session, branch, group=program.group)
    await list_programs(client)

    later_program.price_cents = 9000

    assert (await get_listed_program(client))["group"]["maxPriceCents"] == 9000


async def test_replaced_form_shows_at_once(client, session, branch, program):
    form = await create_form(session, branch)
    await list_programs(client)

    await session.execute(text("UPDATE offering_forms SET form_id = :id"), {"id": form.id})

    assert (await get_listed_program(client))["formIds"] == [str(form.id)]


async def test_changed_event_shows_at_once(client, session, branch):
    event = await create_event(session, branch)
    await client.get("/events")

    event.title = "Concert"

    assert (await client.get("/events")).json()["items"][0]["title"] == "Concert"


async def test_cancelled_class_shows_at_once(client, session, branch):
    offering = await create_class(session, branch)
    await client.get(f"/classes/{offering.id}")

    offering.cancelled_at = get_current_time()

    response = await client.get(f"/classes/{offering.id}")
    assert response.json()["availability"] == "offering_cancelled"


async def test_taken_spot_shows_at_once(client, session, program):
    await list_programs(client)

    await create_registration(session, program)

    assert (await get_listed_program(client))["spotsLeft"] == 19


async def test_expired_hold_frees_its_spot_at_once(client, session, clock, program):
    await create_registration(session, program, status=RegistrationStatus.PENDING_PAYMENT)
    original = await get_listed_program(client)

    clock.shift(timedelta(minutes=15))

    assert (original["spotsLeft"], (await get_listed_program(client))["spotsLeft"]) == (19, 20)


async def test_registration_opens_without_a_write(client, clock, program):
    program.registration_opens_at = get_current_time() + timedelta(minutes=1)
    original = await get_listed_program(client)

    clock.shift(timedelta(minutes=1))

    current = await get_listed_program(client)
    assert (original["availability"], current["availability"]) == ("registration_not_open", "open")


async def test_each_membership_type_gets_its_own_price(
    client, other_client, session, program, household
):
    membership_type = await create_membership_type(session)
    household.membership_type = membership_type
    program.membership_prices = {str(membership_type.id): 2500}

    programs = [await get_listed_program(client), await get_listed_program(other_client)]

    assert [item["priceCents"] for item in programs] == [2500, 4000]


async def test_other_household_does_not_get_the_registrations(
    client, other_client, session, program, ava
):
    await create_registration(session, program, [ava])

    own, other = await get_listed_program(client), await get_listed_program(other_client)

    assert len(own["registrations"]) == len(own["group"]["registrations"]) == 1
    assert other["registrations"] == other["group"]["registrations"] == []


async def test_shared_response_does_not_depend_on_the_language(client, session, program):
    spanish = await client.get("/programs", headers={"Accept-Language": "es"})
    # A new revision with the same values.
    await session.execute(text("UPDATE offerings SET title = title"))

    assert (await client.get("/programs")).content == spanish.content


async def test_program_unpublished_between_the_statements_is_omitted(
    client, session, monkeypatch, program
):
    async def unpublish_and_load(*arguments):
        program.is_draft = True
        await session.commit()
        return await snapshots.load_snapshots(*arguments)

    monkeypatch.setattr(responses, "load_snapshots", unpublish_and_load)

    assert await list_programs(client) == []


async def test_least_recently_used_snapshot_is_evicted(
    client, session, branch, monkeypatch, record_statements
):
    monkeypatch.setattr(snapshots, "MAX_SNAPSHOT_COUNT", 2)
    first, second, third = [await create_event(session, branch) for _ in range(3)]
    for event in (first, second, first, third):
        await client.get(f"/events/{event.id}")

    with record_statements() as cached_statements:
        await client.get(f"/events/{first.id}")
    with record_statements() as evicted_statements:
        await client.get(f"/events/{second.id}")

    assert (len(cached_statements), len(evicted_statements)) == (2, 3)


@pytest.mark.parametrize(
    "path",
    [
        "/programs",
        "/programs/{program_id}",
        "/events",
        "/events/{event_id}",
        "/classes?date=2027-01-13",
    ],
)
async def test_read_takes_three_statements_and_then_two(
    client, session, branch, record_statements, program, ava, path
):
    event = await create_event(session, branch)
    for offering in (program, event, await create_class(session, branch)):
        await create_registration(session, offering, [ava])
    url = path.format(program_id=program.id, event_id=event.id)

    with record_statements() as uncached_statements:
        await client.get(url)
    with record_statements() as cached_statements:
        await client.get(url)

    assert (len(uncached_statements), len(cached_statements)) == (3, 2)
