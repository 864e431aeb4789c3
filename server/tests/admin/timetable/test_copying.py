from datetime import date, time

import pytest
from sqlalchemy import func, select

from dev.factories.catalog import (
    create_program,
    create_staff_assignment,
)
from dev.factories.closures import build_day_closure, create_holiday
from dev.factories.forms import create_required_form
from fieldhouse.catalog.models import (
    ClassSeries,
    GroupUnit,
    Occurrence,
    Offering,
    OfferingForm,
    ProgramGroup,
    StaffAssignment,
)
from tests.support.admin import read_text
from tests.support.form_values import read_form_values
from tests.support.timetable import (
    PROGRAM_FORM,
    get_record_id,
    list_local_times,
    list_occurrence_values,
)

# Nine weeks later, after the change to daylight saving time.
SEASON_FORM = {
    "first_date": "2027-01-11",
    "last_date": "2027-01-31",
    "new_first_date": "2027-03-12",
}
COPIED_TIMES = ["03-17 09:00", "03-24 09:00", "03-31 09:00"]


@pytest.fixture
def add_listing(admin_client, lap_pool):
    async def add_listing(slug="programs", **values):
        form = PROGRAM_FORM | {"space_id": str(lap_pool.id), "first_section": "1"} | values
        return get_record_id(await admin_client.submit_form(f"/admin/{slug}/new", form))

    return add_listing


@pytest.fixture
def save_copies(admin_client):
    async def save_copies(path="/admin/seasons", values=SEASON_FORM):
        response = await admin_client.confirm_preview(await admin_client.preview_form(path, values))
        assert response.status_code == 303

    return save_copies


@pytest.mark.parametrize("slug", ["programs", "classes"])
async def test_season_copy_keeps_weekday_and_local_time(
    session, branch, add_listing, save_copies, slug
):
    await add_listing(slug)

    await save_copies()

    assert (await list_local_times(session, branch))[3:] == COPIED_TIMES


async def test_season_is_copied_and_published_with_three_entries(
    admin_client, client, add_listing, save_copies
):
    await add_listing("classes")

    await save_copies()
    await admin_client.submit_page(await admin_client.get("/admin/drafts"))

    assert len((await client.get("/classes?date=2027-03-17")).json()) == 1


async def test_copy_skips_new_holidays_and_fills_old_ones(
    session, branch, add_listing, save_copies
):
    await create_holiday(session, branch, date(2027, 1, 20))
    await create_holiday(session, branch, date(2027, 3, 31))
    await add_listing()

    await save_copies()

    assert (await list_local_times(session, branch))[2:] == COPIED_TIMES[:2]


async def test_preview_lists_every_conflict(session, branch, admin_client, add_listing):
    await add_listing()
    await add_listing("events", title="Swim Meet", first_date="2027-03-17")
    session.add(build_day_closure(branch, date(2027, 3, 24)))

    text = read_text(await admin_client.preview_form("/admin/seasons", SEASON_FORM))

    assert "Mar 17, 2027, 9:00 AM: The room is taken by Swim Meet" in text
    assert "Mar 24, 2027, 9:00 AM: Closed (Heavy snow)" in text


async def test_conflict_after_the_preview_needs_a_new_confirmation(admin_client, add_listing):
    await add_listing()
    preview = await admin_client.preview_form("/admin/seasons", SEASON_FORM)
    await add_listing("events", title="Swim Meet", first_date="2027-03-17")

    assert (await admin_client.confirm_preview(preview)).status_code == 409


async def test_second_season_copy_adds_nothing(
    session, branch, admin_client, add_listing, save_copies
):
    await add_listing(space_id="", first_section="")
    await save_copies()

    await admin_client.confirm_preview(
        await admin_client.preview_form("/admin/seasons", SEASON_FORM)
    )

    assert len(await list_local_times(session, branch)) == 6


async def test_unchecked_listing_is_not_copied(session, admin_client, add_listing):
    await add_listing()
    await add_listing("classes", first_section="2")
    preview = await admin_client.preview_form("/admin/seasons", SEASON_FORM)
    [program_key, _class_key] = read_form_values(preview)["selected_keys"]

    await admin_client.confirm_preview(preview, {"selected_keys": program_key})

    assert list(await session.scalars(select(Offering.kind).where(Offering.is_draft))) == [
        "program"
    ]


async def test_copy_has_the_prices_forms_and_staff(session, branch, staff, save_copies):
    extras = [{"id": "lunch", "name": "Lunch", "price_cents": 500}]
    program = await create_program(
        session, branch, extras=extras, deposit_cents=1000, balance_due_days=7
    )
    form = await create_required_form(session, program)
    await create_staff_assignment(session, program.occurrences[0], staff)

    await save_copies()

    rows = await session.execute(
        select(
            Offering.extras, Offering.deposit_cents, OfferingForm.form_id, StaffAssignment.user_id
        )
        .join_from(Offering, OfferingForm)
        .join(Offering.occurrences)
        .join(StaffAssignment)
        .where(Offering.is_draft)
    )
    assert rows.all() == [(extras, 1000, form.id, staff.id)]


async def test_copy_has_the_regular_instructor(session, branch, save_copies):
    program = await create_program(session, branch, instructor="Sam")
    program.occurrences[0].regular_instructor = "Rosa"

    await save_copies()

    assert await list_occurrence_values(session, Occurrence.instructor) == ["Sam", "Rosa"]


@pytest.mark.parametrize(
    ("slug", "expected_count"), [("programs", 3), ("classes", 3), ("events", 1)]
)
async def test_duplicate_can_take_another_lane(
    session, add_listing, save_copies, slug, expected_count
):
    listing_id = await add_listing(slug)

    await save_copies(
        f"/admin/{slug}/{listing_id}/duplicate", {"first_section": "2", "last_section": "2"}
    )

    assert (await list_occurrence_values(session, Occurrence.first_section)).count(
        2
    ) == expected_count


async def test_duplicate_class_takes_its_new_weekday_and_time(session, add_listing, save_copies):
    series_id = await add_listing("classes")

    await save_copies(
        f"/admin/classes/{series_id}/duplicate",
        {"first_date": "2027-01-15", "new_start_time": "17:30"},
    )

    series = await session.scalar(select(ClassSeries).where(ClassSeries.is_draft))
    assert (series.weekdays, series.end_time) == ([5], time(18, 30))


async def test_weekly_repeat_follows_the_program(session, branch, add_listing, save_copies):
    program_id = await add_listing(last_date="2027-01-13")

    await save_copies(f"/admin/programs/{program_id}/repeat", {"copy_count": "2"})

    assert await list_local_times(session, branch) == ["01-13 09:00", "01-20 09:00", "01-27 09:00"]


async def test_repeat_at_other_times_makes_one_group(session, branch, add_listing, save_copies):
    program_id = await add_listing(last_date="2027-01-13")
    times = {"times-0-weekdays": ["3", "6"], "times-0-start_time": "11:00"}

    await save_copies(f"/admin/programs/{program_id}/repeat-times", times)

    group_id = await session.scalar(select(ProgramGroup.id).filter_by(unit=GroupUnit.TIME))
    assert await list_local_times(session, branch) == ["01-13 09:00", "01-13 11:00", "01-16 11:00"]
    assert await list_occurrence_values(session, Offering.group_id == group_id) == [True] * 3


async def test_season_copy_gets_its_own_group(session, add_listing, save_copies):
    program_id = await add_listing(last_date="2027-01-13")
    await save_copies(f"/admin/programs/{program_id}/repeat", {"copy_count": "1"})

    await save_copies()

    statement = select(func.count()).join_from(Offering, ProgramGroup).group_by(ProgramGroup.id)
    assert list(await session.scalars(statement)) == [2, 2]


async def test_default_repeat_interval_ignores_daylight_saving(admin_client, add_listing):
    program_id = await add_listing(
        first_date="2027-03-10", last_date="2027-03-24", end_time="09:30"
    )

    page = await admin_client.get(f"/admin/programs/{program_id}/repeat")

    assert read_form_values(page)["week_interval"] == ["3"]
