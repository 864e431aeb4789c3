from datetime import timedelta
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import select

from dev.factories.catalog import create_event, create_program
from dev.factories.checkout import create_desk_registration
from fieldhouse.billing.models import Invoice
from fieldhouse.timetable.occurrence_changes import change_occurrences
from fieldhouse.timetable.patterns import get_occurrence_details


async def move_by_days(session, offering, day_count):
    [occurrence] = offering.occurrences
    await change_occurrences(
        session,
        occurrence_id=occurrence.id,
        details=get_occurrence_details(occurrence, offering.branch.timezone),
        day=offering.start_date + timedelta(days=day_count),
    )


@pytest.mark.parametrize("day_count", [7, -1])
async def test_due_date_follows_a_moved_event(session, branch, ava, day_count):
    event = await create_event(session, branch, price_cents=800)
    expected = event.start_date + timedelta(days=day_count)
    await create_desk_registration(session, event, [ava])
    await session.refresh(event, ["occurrences"])

    await move_by_days(session, event, day_count)

    assert await session.scalar(select(Invoice.due_date)) == expected


async def test_balance_of_a_postponed_program_stays_due_before_its_start(session, branch, ava):
    program = await create_program(session, branch, deposit_cents=1000, balance_due_days=5)
    await create_desk_registration(session, program, [ava])
    await session.refresh(program, ["occurrences"])

    await move_by_days(session, program, 7)

    assert await session.scalar(select(Invoice.due_date)) == program.start_date - timedelta(days=5)


async def test_postponed_deadline_keeps_its_local_time_across_daylight_saving(session, branch):
    event = await create_event(session, branch)
    event.cancel_deadline = event.starts_at - timedelta(days=1)
    expected = event.cancel_deadline.astimezone(ZoneInfo(branch.timezone)) + timedelta(days=90)

    await move_by_days(session, event, 90)

    assert event.cancel_deadline == expected
