from datetime import timedelta

import pytest

from dev.factories.catalog import create_class, create_program
from dev.factories.registrations import create_registration
from fieldhouse.catalog.models import OfferingKind
from fieldhouse.registrations.allocation import HOLD_DURATION
from fieldhouse.registrations.states import RegistrationStatus
from tests.support.registrations import post_registration


@pytest.fixture
async def offering(session, branch):
    return await create_class(session, branch, duration=timedelta(hours=1))


async def test_error_names_the_conflicting_booking(client, session, branch, head, offering):
    other_class = await create_class(session, branch, title="Aqua Fit")
    await create_registration(session, other_class, [head.person])

    response = await post_registration(client, offering, [head.person])

    expected = "Dana: This overlaps with Aqua Fit (Wed, Jan 13 at 9:00 AM)."
    assert response.json()["message"] == expected


@pytest.mark.parametrize(
    ("offset_minutes", "expected_status"), [(-60, 201), (-59, 409), (59, 409), (60, 201)]
)
async def test_back_to_back_classes_do_not_overlap(
    client, session, branch, head, offering, offset_minutes, expected_status
):
    start_time = offering.starts_at + timedelta(minutes=offset_minutes)
    other_class = await create_class(session, branch, start_times=[start_time])
    await create_registration(session, other_class, [head.person])

    response = await post_registration(client, offering, [head.person])

    assert response.status_code == expected_status


async def test_class_between_two_program_occurrences_is_allowed(
    client, session, branch, head, offering
):
    start_times = [offering.starts_at + timedelta(hours=hours) for hours in (-5, 5)]
    program = await create_program(session, branch, start_times=start_times)
    await create_registration(session, program, [head.person])

    response = await post_registration(client, offering, [head.person])

    assert response.status_code == 201


@pytest.mark.parametrize(("elapsed", "expected_status"), [(timedelta(), 409), (HOLD_DURATION, 201)])
async def test_hold_conflicts_until_it_expires(
    client, session, clock, branch, head, offering, elapsed, expected_status
):
    program = await create_program(session, branch, start_times=[offering.starts_at])
    await create_registration(
        session, program, [head.person], status=RegistrationStatus.PENDING_PAYMENT
    )
    clock.shift(elapsed)

    response = await post_registration(client, offering, [head.person])

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("kind", "status"),
    [
        (OfferingKind.CLASS, RegistrationStatus.WAITLISTED),
        (OfferingKind.RENTAL, RegistrationStatus.APPROVED),
    ],
)
async def test_waitlist_entries_and_rentals_do_not_conflict(
    client, session, branch, head, offering, kind, status
):
    other_offering = await create_class(session, branch, kind=kind)
    await create_registration(session, other_offering, [head.person], status=status)

    response = await post_registration(client, offering, [head.person])

    assert response.status_code == 201


@pytest.mark.parametrize("titles", [("Aqua Fit", "Yoga"), ("Yoga", "Aqua Fit")])
async def test_simultaneous_bookings_are_named_in_title_order(
    client, session, branch, head, offering, titles
):
    for title in titles:
        other_class = await create_class(session, branch, title=title)
        await create_registration(session, other_class, [head.person])

    response = await post_registration(client, offering, [head.person])

    assert "overlaps with Aqua Fit" in response.json()["message"]
