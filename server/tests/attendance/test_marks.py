import asyncio
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select

from dev.factories.attendance import create_staffed_occurrence
from dev.factories.households import create_child
from fieldhouse.attendance.marks import delete_old_processed_marks
from fieldhouse.attendance.models import ProcessedMark
from tests.support.attendance import (
    build_mark,
    get_roster,
    list_rejection_codes,
    list_stored_marks,
    sync_marks,
)

FRIDAY = datetime(2027, 1, 15, 22, 0, tzinfo=UTC)
MONDAY = datetime(2027, 1, 18, 15, 0, tzinfo=UTC)


async def test_mark_records_who_took_it_and_when(volunteer_client, volunteer, occurrence, ava):
    await sync_marks(volunteer_client, build_mark(occurrence, ava, "late", minutes_ago=10))

    assert (await get_roster(volunteer_client, occurrence))["attendance"] == [
        {
            "sessionId": str(occurrence.id),
            "personId": str(ava.id),
            "revision": 1,
            "mark": "late",
            "takenBy": str(volunteer.id),
            "takenAt": "2027-01-12T14:50:00Z",
            "pickup": None,
        }
    ]


async def test_newer_mark_overwrites_an_older_one(volunteer_client, occurrence, ava):
    await sync_marks(volunteer_client, build_mark(occurrence, ava, "absent", minutes_ago=10))

    await sync_marks(volunteer_client, build_mark(occurrence, ava, "late"))

    assert await list_stored_marks(volunteer_client, occurrence) == ["late"]


async def test_older_mark_never_overwrites_a_newer_one(
    volunteer_client, staff_client, occurrence, ava
):
    await sync_marks(staff_client, build_mark(occurrence, ava, "late"))

    await sync_marks(volunteer_client, build_mark(occurrence, ava, "absent", minutes_ago=10))

    assert await list_stored_marks(volunteer_client, occurrence) == ["late"]


@pytest.mark.parametrize("minutes_ago", [5, -60], ids=["past", "future"])
async def test_newest_mark_of_a_batch_wins(volunteer_client, occurrence, ava, minutes_ago):
    await sync_marks(
        volunteer_client,
        build_mark(occurrence, ava, "late", minutes_ago=minutes_ago),
        build_mark(occurrence, ava, "absent", minutes_ago=minutes_ago + 1),
    )

    assert await list_stored_marks(volunteer_client, occurrence) == ["late"]


async def test_newest_of_concurrent_marks_wins(volunteer_client, staff_client, occurrence, ava):
    await asyncio.gather(
        sync_marks(staff_client, build_mark(occurrence, ava, "late")),
        sync_marks(volunteer_client, build_mark(occurrence, ava, "absent", minutes_ago=1)),
        sync_marks(volunteer_client, build_mark(occurrence, ava, "present", minutes_ago=2)),
    )

    assert await list_stored_marks(volunteer_client, occurrence) == ["late"]


@pytest.mark.parametrize("taken_at", ["2027-01-12T15:05:00Z", "9999-12-31T23:59:59-12:00"])
async def test_future_mark_is_clamped_to_the_server_clock(
    volunteer_client, occurrence, ava, taken_at
):
    result = await sync_marks(volunteer_client, build_mark(occurrence, ava) | {"takenAt": taken_at})

    assert result["attendance"][0]["takenAt"] == "2027-01-12T15:00:00Z"


async def test_replay_of_a_future_mark_changes_nothing(
    clock, volunteer_client, staff_client, occurrence, ava
):
    future_mark = build_mark(occurrence, ava, "absent", minutes_ago=-60)
    await sync_marks(volunteer_client, future_mark)
    clock.shift(timedelta(minutes=1))
    await sync_marks(staff_client, build_mark(occurrence, ava, "late"))
    clock.shift(timedelta(minutes=1))

    await sync_marks(volunteer_client, future_mark)

    assert await list_stored_marks(volunteer_client, occurrence) == ["late"]


async def test_late_replay_of_an_accepted_mark_is_not_rejected(
    clock, volunteer_client, occurrence, ava
):
    mark = build_mark(occurrence, ava)
    await sync_marks(volunteer_client, mark)
    clock.shift(timedelta(days=8))

    result = await sync_marks(volunteer_client, mark)

    assert result["rejections"] == []


async def test_marks_taken_on_friday_sync_on_monday(
    session, clock, branch, volunteer, volunteer_client, ava
):
    clock.move_to(FRIDAY)
    occurrence = await create_staffed_occurrence(
        session, branch, assignees=[volunteer], persons=[ava]
    )
    mark = build_mark(occurrence, ava)
    clock.move_to(MONDAY)

    await sync_marks(volunteer_client, mark)

    assert await list_stored_marks(volunteer_client, occurrence) == ["present"]


@pytest.mark.parametrize(
    ("delay", "expected_codes"),
    [(timedelta(days=7), []), (timedelta(days=7, seconds=1), ["sync_too_late"])],
)
async def test_mark_is_accepted_for_seven_days(
    clock, volunteer_client, occurrence, ava, delay, expected_codes
):
    mark = build_mark(occurrence, ava)
    clock.shift(delay)

    result = await sync_marks(volunteer_client, mark)

    assert list_rejection_codes(result) == expected_codes


@pytest.mark.parametrize(
    ("time_since_end", "expected_codes"),
    [(timedelta(hours=24), []), (timedelta(hours=24, seconds=1), ["attendance_closed"])],
)
async def test_mark_can_be_taken_until_24_hours_after_the_end(
    clock, volunteer_client, occurrence, ava, time_since_end, expected_codes
):
    clock.move_to(occurrence.ends_at + time_since_end)

    result = await sync_marks(volunteer_client, build_mark(occurrence, ava))

    assert list_rejection_codes(result) == expected_codes


async def test_rejected_mark_does_not_block_the_others(
    session, branch, household, head, volunteer, volunteer_client, ava
):
    theo = await create_child(session, household, first_name="Theo")
    occurrence = await create_staffed_occurrence(
        session, branch, assignees=[volunteer], persons=[ava, theo]
    )
    invalid_mark = build_mark(occurrence, head.person)

    result = await sync_marks(
        volunteer_client, build_mark(occurrence, ava), invalid_mark, build_mark(occurrence, theo)
    )

    assert result["rejections"] == [
        {
            "clientId": invalid_mark["clientId"],
            "code": "not_on_roster",
            "message": "This person is no longer on the roster.",
        }
    ]
    assert await list_stored_marks(volunteer_client, occurrence) == ["present", "present"]


async def test_batch_of_201_marks_returns_422(volunteer_client, occurrence, ava):
    marks = [build_mark(occurrence, ava)] * 201

    response = await volunteer_client.post("/attendance", json={"marks": marks})

    assert response.status_code == 422


@pytest.mark.parametrize(("age_in_days", "expected_count"), [(30, 1), (31, 0)])
async def test_client_ids_are_kept_for_30_days(
    session, clock, volunteer_client, occurrence, ava, age_in_days, expected_count
):
    await sync_marks(volunteer_client, build_mark(occurrence, ava))
    clock.shift(timedelta(days=age_in_days))

    await delete_old_processed_marks(session)

    assert await session.scalar(select(func.count(ProcessedMark.client_id))) == expected_count


@pytest.mark.parametrize(
    ("hours_until_start", "expected_codes"),
    [(14, []), (16, ["attendance_not_open"])],
    ids=["tonight", "tomorrow"],
)
@pytest.mark.parametrize("fields", [{}, {"pickupAdultName": "June Okafor"}], ids=["mark", "pickup"])
async def test_changes_are_accepted_from_the_day_of_the_session(
    session, branch, volunteer, volunteer_client, ava, hours_until_start, fields, expected_codes
):
    occurrence = await create_staffed_occurrence(
        session,
        branch,
        assignees=[volunteer],
        persons=[ava],
        starts_in=timedelta(hours=hours_until_start),
    )

    result = await sync_marks(volunteer_client, build_mark(occurrence, ava, **fields))

    assert list_rejection_codes(result) == expected_codes


async def test_null_clears_the_mark(volunteer_client, occurrence, ava):
    await sync_marks(volunteer_client, build_mark(occurrence, ava, minutes_ago=1))

    await sync_marks(volunteer_client, build_mark(occurrence, ava, None))

    assert await list_stored_marks(volunteer_client, occurrence) == [None]


async def test_history_returns_404_for_a_person_who_is_not_on_the_roster(
    volunteer_client, occurrence, theo
):
    response = await volunteer_client.get(f"/sessions/{occurrence.id}/roster/{theo.id}/history")

    assert response.status_code == 404


async def test_history_keeps_a_cleared_mark(volunteer_client, occurrence, ava):
    await sync_marks(
        volunteer_client,
        build_mark(occurrence, ava, minutes_ago=1),
        build_mark(occurrence, ava, None),
    )

    response = await volunteer_client.get(f"/sessions/{occurrence.id}/roster/{ava.id}/history")

    assert [event["mark"] for event in response.json()] == [None, "present"]
