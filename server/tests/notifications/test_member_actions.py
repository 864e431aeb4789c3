"""What a member's own action in the app tells them and the rest of their household."""

import pytest

from dev.factories.catalog import create_class, create_event
from dev.factories.registrations import create_registration
from fieldhouse.registrations.states import RegistrationStatus
from tests.support.checkout import post_checkout
from tests.support.notifications import (
    list_mail_subjects,
    list_notification_bodies,
    list_unread_titles,
)
from tests.support.registrations import post_cancellation, post_registration


@pytest.fixture
async def fitness_class(session, branch):
    return await create_class(session, branch, title="Aqua Fit")


async def test_booking_for_several_people_is_one_notification(
    session, client, head, ava, fitness_class
):
    await post_registration(client, fitness_class, [head.person, ava])

    assert await list_notification_bodies(session, head) == [
        "Confirmed for Dana, Ava (Wed, Jan 13 at 9:00 AM)."
    ]


async def test_booking_is_unread_only_for_the_other_adult(
    session, client, head, spouse, fitness_class
):
    await post_registration(client, fitness_class, [spouse.person])

    assert await list_unread_titles(session, head) == []
    assert await list_unread_titles(session, spouse) == ["You're booked: Aqua Fit"]


async def test_joining_a_waitlist_is_listed(session, client, head, fitness_class):
    fitness_class.capacity = 0

    await post_registration(client, fitness_class, [head.person], joinWaitlist=True)

    assert await list_notification_bodies(session, head) == [
        "We'll tell you if a spot opens up for Dana (Wed, Jan 13 at 9:00 AM)."
    ]


async def test_spouse_is_told_who_cancelled_which_class(session, client, spouse, fitness_class):
    registration = await create_registration(session, fitness_class, [spouse.person])

    await post_cancellation(client, registration)

    assert await list_notification_bodies(session, spouse) == [
        "Dana cancelled Aqua Fit for Marcus (Wed, Jan 13 at 9:00 AM)."
    ]


async def test_cancellation_is_mailed_only_to_the_other_adult(
    session, client, head, spouse, fitness_class
):
    registration = await create_registration(session, fitness_class, [spouse.person])

    await post_cancellation(client, registration)

    assert await list_mail_subjects(session, head.email) == []
    assert await list_mail_subjects(session, spouse.email) == ["Cancelled: Aqua Fit"]


async def test_abandoned_checkout_is_not_announced(session, client, head, branch):
    event = await create_event(session, branch, price_cents=500)
    hold = await create_registration(
        session, event, [head.person], status=RegistrationStatus.PENDING_PAYMENT
    )

    await post_cancellation(client, hold)

    assert await list_notification_bodies(session, head) == []


async def test_own_purchase_and_its_receipt_are_listed_as_read(session, client, head, branch, card):
    event = await create_event(session, branch, price_cents=500)
    hold = await create_registration(
        session, event, [head.person], status=RegistrationStatus.PENDING_PAYMENT
    )

    await post_checkout(client, hold, card, total_cents=500)

    assert len(await list_notification_bodies(session, head)) == 2
    assert await list_unread_titles(session, head) == []
