from datetime import UTC, date, datetime, timedelta

import pytest

from dev.factories.branches import create_branch
from dev.factories.catalog import create_event, create_program, create_space
from dev.factories.checkout import create_hold
from dev.factories.forms import create_required_form
from dev.factories.households import create_child, create_membership_type
from dev.factories.registrations import create_registration
from dev.factories.uploads import create_upload
from fieldhouse.catalog.models import Category
from fieldhouse.core.clock import get_current_time


async def list_names(client, **filters):
    page = (await client.get("/programs", params=filters)).json()
    return [program["name"] for program in page["items"]]


async def get_program(client, program):
    return (await client.get(f"/programs/{program.id}")).json()


@pytest.fixture
async def programs(session, branch):
    await create_program(
        session,
        branch,
        title="Basketball",
        min_age=6,
        max_age=12,
        start_times=[datetime(2027, 1, 23, 15, tzinfo=UTC), datetime(2027, 1, 30, 15, tzinfo=UTC)],
    )
    await create_program(
        session,
        branch,
        title="Water Safety",
        description="Floating and treading.",
        category=Category.AQUATICS,
        max_age=10,
        # 1 February at 7:00 PM in the branch's time zone.
        start_times=[datetime(2027, 2, 2, 1, tzinfo=UTC)],
    )


@pytest.mark.usefixtures("programs")
@pytest.mark.parametrize(
    ("filters", "expected_names"),
    [
        ({}, ["Basketball", "Water Safety"]),
        ({"category": "aquatics"}, ["Water Safety"]),
        ({"age": 5}, ["Water Safety"]),
        ({"age": 6}, ["Basketball", "Water Safety"]),
        ({"age": 12}, ["Basketball"]),
        ({"age": 13}, []),
        ({"dateFrom": "2027-01-25", "dateTo": "2027-01-31"}, ["Basketball"]),
        ({"dateFrom": "2027-02-01", "dateTo": "2027-02-01"}, ["Water Safety"]),
        ({"dateFrom": "2027-02-02"}, []),
        ({"search": " floating  WATER "}, ["Water Safety"]),
        ({"search": "%"}, []),
        ({"weekday": 6}, ["Basketball"]),
        ({"weekday": 1}, ["Water Safety"]),
        ({"weekday": 2}, []),
        ({"weekday": [1, 6]}, ["Basketball", "Water Safety"]),
        ({"timeOfDay": "evening"}, ["Water Safety"]),
        ({"weekday": 6, "timeOfDay": "morning"}, ["Basketball"]),
        ({"weekday": 6, "timeOfDay": "evening"}, []),
    ],
)
async def test_filters_select_programs(client, filters, expected_names):
    assert await list_names(client, **filters) == expected_names


@pytest.mark.usefixtures("programs")
async def test_branch_filter_excludes_other_branches(client, session):
    northgate = await create_branch(session)
    await create_program(session, northgate, title="Futsal")

    assert await list_names(client, branchId=str(northgate.id)) == ["Futsal"]


@pytest.mark.usefixtures("programs")
@pytest.mark.parametrize(
    ("date_of_birth", "expected_names"),
    [(date(2021, 1, 23), ["Basketball", "Water Safety"]), (date(2021, 1, 24), ["Water Safety"])],
)
async def test_person_filter_uses_the_age_on_the_start_date(
    client, session, household, date_of_birth, expected_names
):
    child = await create_child(session, household, date_of_birth=date_of_birth)

    assert await list_names(client, personId=str(child.id)) == expected_names


async def test_person_filter_counts_a_leap_day_birthday_on_1_march(
    client, session, branch, household
):
    child = await create_child(session, household, date_of_birth=date(2020, 2, 29))
    february_28 = datetime(2027, 2, 28, 15, tzinfo=UTC)
    march_1 = datetime(2027, 3, 1, 15, tzinfo=UTC)
    await create_program(session, branch, title="February", min_age=7, start_times=[february_28])
    await create_program(session, branch, title="March", min_age=7, start_times=[march_1])

    assert await list_names(client, personId=str(child.id)) == ["March"]


async def test_person_filter_returns_404_for_another_household(client, other_head):
    response = await client.get("/programs", params={"personId": str(other_head.person_id)})

    assert response.status_code == 404


async def test_list_omits_events_and_started_or_cancelled_programs(client, session, branch):
    await create_event(session, branch)
    await create_program(session, branch, starts_in=timedelta(minutes=-1))
    await create_program(session, branch, cancelled_at=get_current_time())

    assert await list_names(client) == []


@pytest.mark.usefixtures("programs")
async def test_total_count_covers_every_page(client):
    first_page = (await client.get("/programs", params={"limit": 1})).json()

    assert first_page["totalCount"] == 2
    assert await list_names(client, cursor=first_page["nextCursor"]) == ["Water Safety"]


async def test_occurrence_pattern_keeps_local_time_across_daylight_saving(client, session, branch):
    wednesday = datetime(2027, 3, 10, 23, 30, tzinfo=UTC)
    monday = datetime(2027, 3, 15, 22, 30, tzinfo=UTC)
    space = await create_space(session, branch, name="Main Gym")
    program = await create_program(session, branch, space=space, start_times=[wednesday, monday])

    detail = await get_program(client, program)

    assert (detail["meetingCount"], detail["room"]) == (2, "Main Gym")
    assert detail["meetingPatterns"] == [
        {"weekdays": [1, 3], "startTime": "17:30", "endTime": "18:30", "endDayOffset": 0}
    ]


async def test_detail_names_forms_and_membership_types(client, session, branch):
    membership_type = await create_membership_type(session, name="Senior")
    program = await create_program(session, branch, membership_type_ids=[membership_type.id])
    form = await create_required_form(session, program)

    detail = await get_program(client, program)

    assert (detail["formIds"], detail["formTitles"]) == ([str(form.id)], ["Liability waiver"])
    assert detail["membershipTypesAllowed"] == ["Senior"]


async def test_program_shows_only_the_callers_registrations(client, session, branch, head):
    program = await create_program(session, branch, capacity=5)
    await create_registration(session, program)
    hold = await create_hold(session, program, head, [head.person])

    detail = await get_program(client, program)

    [registration] = detail["registrations"]
    assert (registration["id"], registration["canResume"]) == (str(hold.id), True)
    assert (detail["enrolled"], detail["spotsLeft"]) == (2, 3)


async def test_program_before_its_opening_time_shows_that_time(client, session, branch):
    opens_at = get_current_time() + timedelta(days=1)
    program = await create_program(session, branch, registration_opens_at=opens_at)

    detail = await get_program(client, program)

    assert detail["availability"] == "registration_not_open"
    assert detail["registrationOpensAt"] == "2027-01-13T15:00:00Z"


async def test_photo_is_served_at_the_programs_url(client, session, settings, branch, head):
    photo = await create_upload(session, settings, head)
    program = await create_program(session, branch, photo=photo)

    response = await client.get((await get_program(client, program))["photoUrl"])

    assert (response.status_code, response.headers["content-type"]) == (200, photo.media_type)


async def test_photo_route_serves_no_other_upload(client, session, settings, branch, head):
    photo = await create_upload(session, settings, head)
    other_upload = await create_upload(session, settings, head)
    program = await create_program(session, branch, photo=photo)

    response = await client.get(f"/programs/{program.id}/photos/{other_upload.id}")

    assert response.status_code == 404


async def test_a_registration_has_its_programs_motif(client, session, branch, head):
    program = await create_program(session, branch, title="Junior Gymnastics")
    registration = await create_registration(session, program, [head.person])

    response = await client.get(f"/registrations/{registration.id}")

    assert response.json()["motif"] == "gymnastics"
