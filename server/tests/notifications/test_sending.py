from dataclasses import replace

import pytest
from sqlalchemy import select

from dev.factories.households import create_person
from dev.factories.users import create_user
from fieldhouse.core.i18n import Language, _
from fieldhouse.mail.models import OutboxMessage
from fieldhouse.notifications.models import Notification, NotificationPreference
from fieldhouse.notifications.sending import NotificationContent, notify_household, notify_users
from fieldhouse.notifications.types import (
    CATEGORY_BY_TYPE,
    NotificationCategory,
    NotificationType,
)

CONTENT = NotificationContent(
    type=NotificationType.WAITLIST_PROMOTED,
    title=_("Please sign in again."),
    body=_("This is required."),
    target="registrations/1",
)


async def list_values(session, column):
    return list(await session.scalars(select(column)))


def test_every_type_has_a_category():
    assert set(CATEGORY_BY_TYPE) == set(NotificationType)


async def test_notification_uses_the_recipient_language(session, head):
    head.language = Language.SPANISH

    await notify_users(session, CONTENT, user_ids=[head.id])

    assert await list_values(session, Notification.title) == ["Vuelve a iniciar sesión."]


async def test_notify_household_skips_adults_who_are_not_involved(session, head, household):
    participant = await create_user(session, await create_person(session, household))
    await create_user(session, await create_person(session, household))

    await notify_household(
        session, CONTENT, household_id=household.id, person_ids=[participant.person_id]
    )

    assert set(await list_values(session, Notification.user_id)) == {head.id, participant.id}


@pytest.mark.parametrize(
    "notification_type",
    [
        NotificationType.WAITLIST_PROMOTED,
        NotificationType.WAITLIST_OFFERED,
        NotificationType.CANCELLED_BY_BRANCH,
        NotificationType.RENTAL_APPROVED,
        NotificationType.RENTAL_DECLINED,
    ],
)
async def test_mailed_type_is_queued_in_the_outbox(session, head, notification_type):
    await notify_users(session, replace(CONTENT, type=notification_type), user_ids=[head.id])

    assert await list_values(session, OutboxMessage.recipient) == [head.email]


async def test_other_types_are_not_mailed(session, head):
    content = replace(CONTENT, type=NotificationType.HOLD_EXPIRED)

    await notify_users(session, content, user_ids=[head.id])

    assert await list_values(session, OutboxMessage.id) == []


async def test_disabled_mail_toggle_stores_the_notification_without_mail(session, head):
    session.add(
        NotificationPreference(
            user_id=head.id, category=NotificationCategory.BOOKINGS, is_mail_enabled=False
        )
    )

    await notify_users(session, CONTENT, user_ids=[head.id])

    assert await list_values(session, Notification.user_id) == [head.id]
    assert await list_values(session, OutboxMessage.id) == []
