import pytest

from tests.support.admin import read_errors, read_text
from tests.support.opening_hours import set_hours


def build_row(index, weekdays, opens_at, closes_at):
    values = {"weekdays": weekdays, "opens_at": opens_at, "closes_at": closes_at}
    return {f"periods-{index}-{name}": value for name, value in values.items()}


@pytest.fixture
def submit_hours(admin_client, branch):
    def submit_hours(data):
        return admin_client.submit_form(f"/admin/branches/{branch.id}/hours", data)

    return submit_hours


async def test_weekly_hours_replace_the_free_text(session, branch, submit_hours):
    branch.hours = "Dawn to dusk"

    await submit_hours(
        build_row(0, ["1", "2", "3", "4", "5"], "05:30", "01:00")
        | build_row(1, ["6"], "07:00", "20:00")
    )

    await session.refresh(branch)
    assert branch.hours == "Mon–Fri 5:30 AM – 1:00 AM\nSat 7:00 AM – 8:00 PM\nSun Closed"


async def test_empty_form_keeps_the_free_text(session, branch, submit_hours):
    branch.hours = "Dawn to dusk"

    await submit_hours({})

    await session.refresh(branch)
    assert branch.hours == "Dawn to dusk"


async def test_form_shows_the_free_text_that_it_replaces(admin_client, branch):
    branch.hours = "Dawn to dusk"

    assert "Dawn to dusk" in read_text(await admin_client.get(f"/admin/branches/{branch.id}/hours"))


async def test_editing_the_branch_keeps_its_weekly_hours(session, admin_client, branch):
    set_hours(branch, "07:00", "20:00")
    data = {name: getattr(branch, name) for name in ("address", "phone", "timezone", "currency")}

    await admin_client.submit_form(f"/admin/branches/{branch.id}/edit", data | {"name": "Eastside"})

    await session.refresh(branch)
    assert (branch.name, branch.hours) == ("Eastside", "Mon–Sun 7:00 AM – 8:00 PM")


@pytest.mark.parametrize(
    ("weekday", "opens_at", "closes_at", "expected"),
    [
        ("7", "12:00", "19:00", "Two sets of hours overlap."),
        ("1", "01:00", "09:00", "Two sets of hours overlap."),
        ("3", "09:00", "08:00", "The end must be after the start, or by 6:00 AM on the next day."),
    ],
)
async def test_invalid_hours_are_refused(submit_hours, weekday, opens_at, closes_at, expected):
    data = build_row(0, ["7"], "18:00", "02:00") | build_row(1, [weekday], opens_at, closes_at)

    assert read_errors(await submit_hours(data)) == [expected]
