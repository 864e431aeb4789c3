import pytest

from dev.factories.catalog import create_class
from fieldhouse.notifications.types import NotificationType
from tests.support.notifications import list_notification_bodies
from tests.support.registrations import post_registration


@pytest.fixture
async def offering(session, branch):
    return await create_class(session, branch)


async def test_booking_for_another_adult_notifies_them_once(client, session, offering, spouse):
    await post_registration(client, offering, [spouse.person], idempotency_key="key")
    await post_registration(client, offering, [spouse.person], idempotency_key="key")

    bodies = await list_notification_bodies(session, spouse, NotificationType.BOOKING_CONFIRMED)
    assert bodies == ["Confirmed for Marcus (Wed, Jan 13 at 9:00 AM)."]


async def test_booking_for_a_child_executes_no_additional_statement(
    client, head, ava, offering, record_statements
):
    with record_statements() as own_statements:
        await post_registration(client, offering, [head.person])

    with record_statements() as child_statements:
        await post_registration(client, offering, [ava])

    assert len(child_statements) == len(own_statements)
