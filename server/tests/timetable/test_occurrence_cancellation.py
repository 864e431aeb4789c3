import pytest

from dev.factories.catalog import create_program
from dev.factories.registrations import create_registration
from fieldhouse.catalog.models import Offering
from fieldhouse.core.errors import ConflictError
from fieldhouse.registrations.states import RegistrationStatus
from fieldhouse.timetable.occurrence_cancellation import (
    cancel_class_dates,
    cancel_program_occurrence,
)
from tests.support.notifications import list_notification_bodies
from tests.support.timetable import list_local_times


async def test_cancelling_later_dates_keeps_earlier_bookings(
    session, head, class_dates, occurrence_ids
):
    earlier = await create_registration(session, class_dates[0], [head.person])
    later = await create_registration(session, class_dates[2], [head.person])

    await cancel_class_dates(session, occurrence_id=occurrence_ids[1], include_following=True)

    assert (earlier.status, later.status) == ("confirmed", "cancelled")


async def test_cancelled_program_occurrence_is_announced(session, head, program):
    await create_registration(session, program, [head.person])

    await cancel_program_occurrence(
        session, occurrence_id=program.occurrences[1].id, reason="Snow."
    )

    assert await list_notification_bodies(session, head) == [
        "The session for Dana on Wed, Jan 20 at 9:00 AM is cancelled."
        " The other dates are unchanged. Snow."
    ]


async def test_cancelled_program_occurrence_keeps_registrations(session, head, program):
    registration = await create_registration(session, program, [head.person])

    await cancel_program_occurrence(session, occurrence_id=program.occurrences[1].id)

    assert registration.status is RegistrationStatus.CONFIRMED


async def test_cancelled_first_occurrence_moves_the_program_start(session, branch, program):
    await cancel_program_occurrence(session, occurrence_id=program.occurrences[0].id)

    assert set(await list_local_times(session, branch, Offering.starts_at)) == {"01-20 09:00"}


async def test_only_program_occurrence_cannot_be_cancelled(session, branch):
    [occurrence] = (await create_program(session, branch)).occurrences

    with pytest.raises(ConflictError, match="only_meeting"):
        await cancel_program_occurrence(session, occurrence_id=occurrence.id)
