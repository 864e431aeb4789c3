from datetime import datetime

from dev.factories.registrations import create_registration
from fieldhouse.registrations.states import RegistrationStatus
from fieldhouse.timetable.offerings import OfferingDetails, update_offering
from tests.support.notifications import list_notification_bodies
from tests.support.timetable import LISTING


async def update_program(session, program, **values):
    details = OfferingDetails(listing=LISTING, capacity=1, **values)
    await update_offering(session, offering_id=program.id, details=details)


async def test_new_cancellation_deadline_is_announced(session, head, program):
    await create_registration(session, program, [head.person])

    await update_program(
        session, program, cancel_deadline=datetime.fromisoformat("2027-01-12T18:00-06:00")
    )

    assert await list_notification_bodies(session, head) == [
        "The deadline to cancel for Dana is now Tue, Jan 12 at 6:00 PM"
        " (was Wed, Jan 13 at 9:00 AM)."
    ]


async def test_new_price_is_announced_to_the_waitlist(session, head, staff, program):
    await create_registration(session, program, [staff.person])
    await create_registration(session, program, [head.person], status=RegistrationStatus.WAITLISTED)

    await update_program(session, program, price_cents=5000)

    assert await list_notification_bodies(session, head) == [
        "If a spot opens up for Dana, it will cost $50.00 per person (was $0.00)."
    ]


async def test_new_price_is_not_announced_to_a_confirmed_registration(session, head, program):
    await create_registration(session, program, [head.person])

    await update_program(session, program, price_cents=5000)

    assert await list_notification_bodies(session, head) == []
