import pytest

from fieldhouse.notifications.types import NotificationType
from tests.support.attendance import build_mark, list_stored_marks, report_absence, sync_marks
from tests.support.notifications import list_notification_bodies


def build_bulk_mark(occurrence, person, mark="present", **options):
    return build_mark(occurrence, person, mark, onlyIfUnmarked=True, **options)


async def list_replacement_reports(session, user):
    return await list_notification_bodies(session, user, NotificationType.MARK_REPLACED)


async def test_bulk_mark_applies_to_an_unmarked_person(volunteer_client, occurrence, ava):
    await sync_marks(volunteer_client, build_bulk_mark(occurrence, ava))

    assert await list_stored_marks(volunteer_client, occurrence) == ["present"]


@pytest.mark.parametrize("build_stored_mark", [build_mark, build_bulk_mark])
@pytest.mark.parametrize("minutes_ago", [0, 10], ids=["newer", "older"])
async def test_bulk_mark_replaces_no_stored_mark(
    volunteer_client, staff_client, occurrence, ava, build_stored_mark, minutes_ago
):
    await sync_marks(staff_client, build_stored_mark(occurrence, ava, "absent", minutes_ago=5))

    await sync_marks(volunteer_client, build_bulk_mark(occurrence, ava, minutes_ago=minutes_ago))

    assert await list_stored_marks(volunteer_client, occurrence) == ["absent"]


async def test_older_individual_mark_replaces_a_stored_bulk_mark(
    volunteer_client, staff_client, occurrence, ava
):
    await sync_marks(volunteer_client, build_bulk_mark(occurrence, ava))

    await sync_marks(staff_client, build_mark(occurrence, ava, "absent", minutes_ago=5))

    assert await list_stored_marks(volunteer_client, occurrence) == ["absent"]


@pytest.mark.parametrize("order", [(0, 1), (1, 0)], ids=["pickup_first", "bulk_first"])
async def test_pickup_overrides_a_bulk_absence(volunteer_client, occurrence, ava, june, order):
    marks = [
        build_mark(occurrence, ava, pickup_adult=june, minutes_ago=5),
        build_bulk_mark(occurrence, ava, "absent"),
    ]

    await sync_marks(volunteer_client, marks[order[0]])
    await sync_marks(volunteer_client, marks[order[1]])

    assert await list_stored_marks(volunteer_client, occurrence) == ["present"]


async def test_bulk_mark_skips_a_reported_absence(
    session, client, volunteer_client, occurrence, ava
):
    await report_absence(session, client, occurrence, ava)

    await sync_marks(volunteer_client, build_bulk_mark(occurrence, ava))

    assert await list_stored_marks(volunteer_client, occurrence) == []


@pytest.mark.parametrize(("minutes_ago", "expected_mark"), [(0, "present"), (10, None)])
async def test_bulk_mark_applies_only_if_taken_after_the_mark_was_cleared(
    volunteer_client, occurrence, ava, minutes_ago, expected_mark
):
    await sync_marks(volunteer_client, build_mark(occurrence, ava, None, minutes_ago=5))

    await sync_marks(volunteer_client, build_bulk_mark(occurrence, ava, minutes_ago=minutes_ago))

    assert await list_stored_marks(volunteer_client, occurrence) == [expected_mark]


@pytest.mark.parametrize("build_replaced_mark", [build_mark, build_bulk_mark])
@pytest.mark.parametrize("order", [(0, 1), (1, 0)], ids=["replaced_first", "replaced_last"])
async def test_replaced_mark_is_reported_to_whoever_took_it(
    session, volunteer, volunteer_client, staff_client, occurrence, ava, build_replaced_mark, order
):
    requests = [
        (volunteer_client, build_replaced_mark(occurrence, ava, minutes_ago=5)),
        (staff_client, build_mark(occurrence, ava, "absent")),
    ]

    await sync_marks(*requests[order[0]])
    await sync_marks(*requests[order[1]])

    assert await list_replacement_reports(session, volunteer) == [
        "Ava Whitfield: Dana's entry (Absent) replaces yours (Present)."
    ]


async def test_own_correction_is_not_reported(
    session, volunteer, volunteer_client, occurrence, ava
):
    await sync_marks(volunteer_client, build_mark(occurrence, ava, minutes_ago=5))

    await sync_marks(volunteer_client, build_mark(occurrence, ava, "late"))

    assert await list_replacement_reports(session, volunteer) == []


async def test_equal_mark_is_not_reported(
    session, staff, volunteer_client, staff_client, occurrence, ava
):
    await sync_marks(volunteer_client, build_mark(occurrence, ava))

    await sync_marks(staff_client, build_bulk_mark(occurrence, ava))

    assert await list_replacement_reports(session, staff) == []
