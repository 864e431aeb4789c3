from dataclasses import replace

import pytest

from dev.factories.forms import create_form
from dev.factories.registrations import create_registration
from fieldhouse.catalog.models import StaffAssignment
from fieldhouse.checkout.offering_changes import change_capacity
from fieldhouse.registrations.states import RegistrationStatus
from fieldhouse.timetable.occurrence_cancellation import (
    cancel_class_dates,
    cancel_program_occurrence,
)
from fieldhouse.timetable.occurrence_changes import change_occurrences
from fieldhouse.timetable.offerings import OfferingDetails, update_offering
from fieldhouse.timetable.staffing import assign_staff
from tests.support.notifications import list_mail_subjects, list_notification_bodies
from tests.support.timetable import LISTING


@pytest.fixture
def assigned_staff(session, staff, occurrence_ids):
    session.add_all(StaffAssignment(occurrence_id=id, user_id=staff.id) for id in occurrence_ids)
    return staff


async def test_cancelled_series_is_one_mail_for_a_household(
    session, head, ava, theo, class_dates, occurrence_ids
):
    await create_registration(session, class_dates[0], [ava])
    await create_registration(session, class_dates[0], [theo])
    await create_registration(session, class_dates[2], [ava])

    await cancel_class_dates(
        session, occurrence_id=occurrence_ids[0], include_following=True, reason="Pool repair."
    )

    assert await list_mail_subjects(session, head.email) == ["Cancelled: Aqua Fit"]
    assert await list_notification_bodies(session, head) == [
        "Riverside has cancelled Aqua Fit for Ava, Theo (Wed, Jan 13 at 9:00 AM)."
        " Riverside has cancelled Aqua Fit for Ava (Wed, Jan 27 at 9:00 AM). Pool repair."
    ]


async def test_assigned_staff_are_told_of_a_change_once(
    session, assigned_staff, occurrence_ids, details, studio
):
    await change_occurrences(
        session,
        occurrence_id=occurrence_ids[1],
        details=replace(details, space_id=studio.id),
        include_following=True,
    )

    assert await list_notification_bodies(session, assigned_staff) == [
        "There's a change for Wed, Jan 20 at 9:00 AM and the dates after it."
        " New room: Studio A (was Lap Pool)."
    ]


async def test_assigned_staff_are_told_of_cancelled_class_dates(
    session, assigned_staff, occurrence_ids
):
    await cancel_class_dates(session, occurrence_id=occurrence_ids[1], include_following=True)

    assert await list_notification_bodies(session, assigned_staff) == [
        "Cancelled: 2 sessions, starting Wed, Jan 20 at 9:00 AM."
    ]


async def test_assigned_staff_are_told_of_a_cancelled_program_date(session, staff, program):
    occurrence_id = program.occurrences[1].id
    session.add(StaffAssignment(occurrence_id=occurrence_id, user_id=staff.id))

    await cancel_program_occurrence(session, occurrence_id=occurrence_id, reason="Snow.")

    assert await list_notification_bodies(session, staff) == [
        "Cancelled: Wed, Jan 20 at 9:00 AM. Snow."
    ]


async def test_former_staff_are_not_told(session, assigned_staff, occurrence_ids):
    assigned_staff.staff_branch_id = None

    await cancel_class_dates(session, occurrence_id=occurrence_ids[1])

    assert await list_notification_bodies(session, assigned_staff) == []


async def test_reassignment_tells_both_users(session, assigned_staff, volunteer, occurrence_ids):
    await assign_staff(session, occurrence_id=occurrence_ids[0], user_ids=[volunteer.id])

    assert await list_notification_bodies(session, volunteer) == [
        "You're assigned: Wed, Jan 13 at 9:00 AM."
    ]
    assert await list_notification_bodies(session, assigned_staff) == [
        "You're no longer assigned: Wed, Jan 13 at 9:00 AM."
    ]


async def test_unchanged_assignment_is_not_announced(session, assigned_staff, occurrence_ids):
    await assign_staff(session, occurrence_id=occurrence_ids[0], user_ids=[assigned_staff.id])

    assert await list_notification_bodies(session, assigned_staff) == []


async def test_form_added_to_a_program_is_requested(session, branch, head, ava, program):
    await create_registration(session, program, [ava])
    form = await create_form(session, branch)
    details = OfferingDetails(listing=LISTING, capacity=1, form_ids=[form.id])

    await update_offering(session, offering_id=program.id, details=details)

    assert await list_mail_subjects(session, head.email) == ["Forms to sign: Aqua Fit"]


async def test_siblings_promoted_together_share_one_mail(session, head, ava, theo, class_dates):
    await create_registration(session, class_dates[0], [ava], status=RegistrationStatus.WAITLISTED)
    await create_registration(session, class_dates[0], [theo], status=RegistrationStatus.WAITLISTED)

    await change_capacity(session, offering_id=class_dates[0].id, capacity=2)

    assert await list_mail_subjects(session, head.email) == ["You're in: Aqua Fit"]
