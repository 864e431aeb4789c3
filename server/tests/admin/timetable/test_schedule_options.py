"""Sections, end dates, ages in months and holidays on the forms that add a listing."""

from datetime import date, timedelta

import pytest
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from dev.factories.catalog import (
    create_program,
)
from dev.factories.closures import create_branch_closure, create_holiday
from fieldhouse.catalog.models import (
    Occurrence,
    Offering,
)
from tests.support.admin import read_errors, read_text
from tests.support.form_values import read_form_values
from tests.support.timetable import (
    PROGRAM_FORM,
    get_record_id,
    list_local_times,
    list_occurrence_values,
)


@pytest.fixture
def add_listing(admin_client):
    return lambda slug, **values: admin_client.submit_form(
        f"/admin/{slug}/new", PROGRAM_FORM | values
    )


@pytest.fixture
async def pool_id(add_listing, lap_pool):
    """The id of a pool whose lanes 1 and 2 are taken at the times of PROGRAM_FORM."""
    await add_listing("classes", space_id=str(lap_pool.id), first_section="1", last_section="2")
    return str(lap_pool.id)


@pytest.mark.parametrize(
    ("first_section", "last_section", "expected_status"),
    [
        ("3", "4", 303),
        ("6", "", 303),
        ("2", "3", 422),
        ("", "", 422),
        ("5", "7", 422),
        ("5", "4", 422),
    ],
)
async def test_program_can_take_only_free_lanes(
    add_listing, pool_id, first_section, last_section, expected_status
):
    response = await add_listing(
        "programs", space_id=pool_id, first_section=first_section, last_section=last_section
    )

    assert response.status_code == expected_status


@pytest.mark.parametrize("section", [2, None])
async def test_database_refuses_double_use_of_a_lane(session, add_listing, pool_id, section):
    await add_listing("events", space_id=pool_id, first_section="3")
    occurrence = await session.scalar(select(Occurrence).filter_by(first_section=3))

    occurrence.first_section = occurrence.last_section = section

    with pytest.raises(IntegrityError, match="ex_occurrences_space_overlap"):
        await session.flush()


async def test_meeting_names_its_lanes(add_listing, client, pool_id):
    response = await add_listing("programs", space_id=pool_id, first_section="3", last_section="4")

    program = (await client.get(f"/programs/{get_record_id(response)}")).json()

    assert program["meetings"][0]["room"] == "Lap Pool (Lanes 3–4)"


async def test_space_keeps_the_lanes_that_are_in_use(admin_client, pool_id):
    page = await admin_client.get(f"/admin/spaces/{pool_id}/edit")

    response = await admin_client.submit_page(page, {"section_count": "1"})

    assert read_errors(response) == ["An upcoming session uses number 2. Move it first."]


async def test_event_can_end_the_next_morning(session, branch, add_listing):
    await add_listing("events", start_time="18:00", end_time="08:00", end_date="2027-01-14")

    assert await list_local_times(session, branch, Offering.ends_at) == ["01-14 08:00"]


async def test_weekly_stay_runs_from_friday_to_sunday(session, branch, add_listing):
    await add_listing("programs", weekdays=["5"], end_date="2027-01-17")

    assert await list_local_times(session, branch, Occurrence.ends_at) == [
        "01-17 10:00",
        "01-24 10:00",
    ]


async def test_new_instructor_keeps_the_end_date(session, branch, admin_client, add_listing):
    await add_listing("events", end_date="2027-01-15")
    [occurrence_id] = await list_occurrence_values(session, Occurrence.id)
    page = await admin_client.get(f"/admin/sessions/{occurrence_id}/edit")

    response = await admin_client.submit_page(page, {"instructor": "Sam"})

    assert response.status_code == 303
    assert await list_local_times(session, branch, Occurrence.ends_at) == ["01-15 10:00"]


@pytest.mark.parametrize("path", ["/admin/", "/admin/sessions/list", "/admin/calendar"])
@pytest.mark.usefixtures("household")
async def test_stay_is_listed_on_its_later_days(session, branch, admin_client, path):
    await create_program(session, branch, starts_in=timedelta(days=-3), duration=timedelta(days=5))

    assert "Winter Basketball" in read_text(await admin_client.get(path))


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ({"end_date": "2027-01-12"}, "The end must be after the start."),
        ({"end_date": "2027-02-13"}, "One session can last up to 14 days."),
        (
            {"first_date": "2027-01-12", "start_time": "06:00"},
            "That date and time have already passed.",
        ),
        ({"category": ""}, "This is required."),
        (
            {"min_age": "1", "min_age_months": "6"},
            "Enter this age in years or in months, not both.",
        ),
        ({"min_age": "2", "max_age_months": "18"}, "The oldest age can't be below the youngest."),
    ],
)
async def test_invalid_event_is_refused(add_listing, values, expected):
    assert read_errors(await add_listing("events", **values)) == [expected]


async def test_class_that_starts_today_omits_a_past_time(session, branch, add_listing):
    await add_listing("classes", first_date="2027-01-12", weekdays=["2"], start_time="06:00")

    assert await list_local_times(session, branch) == ["01-19 06:00", "01-26 06:00"]


async def test_no_category_is_preselected(admin_client):
    assert read_form_values(await admin_client.get("/admin/events/new"))["category"] == [""]


@pytest.mark.parametrize(
    ("date_of_birth", "expected"),
    [
        (date(2026, 7, 14), False),
        (date(2026, 7, 13), True),
        (date(2025, 6, 14), True),
        (date(2025, 6, 13), False),
    ],
)
async def test_eligibility_and_search_apply_limits_in_months(
    add_listing, client, theo, date_of_birth, expected
):
    theo.date_of_birth = date_of_birth
    response = await add_listing("programs", min_age_months="6", max_age_months="18")

    persons = (await client.get(f"/offerings/{get_record_id(response)}/eligibility")).json()
    page = (await client.get("/programs", params={"personId": str(theo.id)})).json()

    assert any(person["isEligible"] for person in persons) is expected
    assert bool(page["items"]) is expected


@pytest.mark.parametrize("slug", ["programs", "classes"])
@pytest.mark.parametrize(("meets_on_holidays", "expected_count"), [("", 2), ("y", 3)])
async def test_weekly_dates_skip_a_holiday_by_default(
    session, branch, admin_client, add_listing, slug, meets_on_holidays, expected_count
):
    holiday = {"branch_id": str(branch.id), "name": "Founders Day", "first_date": "2027-01-20"}
    await admin_client.submit_form("/admin/holidays/new", holiday)

    await add_listing(slug, meets_on_holidays=meets_on_holidays)

    assert len(await list_local_times(session, branch)) == expected_count


async def test_event_can_be_held_on_a_holiday(session, branch, add_listing):
    await create_holiday(session, branch, date(2027, 1, 13))

    assert (await add_listing("events")).status_code == 303


async def test_nothing_can_be_added_during_a_branch_closure(session, branch, add_listing):
    await create_branch_closure(session, branch)

    assert read_errors(await add_listing("events")) == [
        f"{branch} is closed on Wed, Jan 13 at 9:00 AM."
    ]
