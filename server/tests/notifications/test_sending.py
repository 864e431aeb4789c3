from dataclasses import replace

import pytest
from sqlalchemy import select

from dev.factories.households import create_household, create_person
from dev.factories.users import create_household_head
from fieldhouse.auth.actor import Actor
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.i18n import Language, _
from fieldhouse.mail.models import OutboxMessage
from fieldhouse.notifications.models import Notification, NotificationPreference
from fieldhouse.notifications.notices import PERSON_NAMES, Audience, Notice
from fieldhouse.notifications.reports import get_session_report
from fieldhouse.notifications.sending import send_notices
from fieldhouse.notifications.types import (
    CATEGORY_BY_TYPE,
    NotificationCategory,
    NotificationType,
)


def build_notice(*persons, **overrides):
    notice = Notice(
        type=NotificationType.WAITLIST_PROMOTED,
        audience=Audience(
            household_id=persons[0].household_id, person_ids=[person.id for person in persons]
        ),
        title=_("Please sign in again."),
        body=f"For {PERSON_NAMES}.",
        target="registrations/1",
    )
    return replace(notice, **overrides)


async def list_values(session, column):
    return list(await session.scalars(select(column)))


async def get_values_by_user_id(session, column):
    return dict((await session.execute(select(Notification.user_id, column))).all())


@pytest.fixture
async def imported_head(session, branch):
    """A head without a login."""
    household = await create_household(session, branch)
    return await create_person(session, household, email="ruth@example.org", phone="555-0142")


def test_every_type_has_a_category():
    assert set(CATEGORY_BY_TYPE) == set(NotificationType)


async def test_notification_uses_the_recipient_language(session, head):
    head.language = Language.SPANISH

    await send_notices(session, [build_notice(head.person)])

    assert await list_values(session, Notification.title) == ["Vuelve a iniciar sesión."]


async def test_adult_who_is_not_involved_is_not_notified(session, head, spouse, ava):
    await send_notices(session, [build_notice(ava)])

    assert await list_values(session, Notification.user_id) == [head.id]


async def test_adult_who_books_for_dependents_is_notified_about_a_child(session, head, spouse, ava):
    spouse.can_book_for_dependents = True

    await send_notices(session, [build_notice(ava)])

    assert set(await list_values(session, Notification.user_id)) == {head.id, spouse.id}


async def test_each_recipient_reads_only_the_names_that_they_manage(session, head, spouse, ava):
    await send_notices(session, [build_notice(ava, spouse.person)])

    assert await get_values_by_user_id(session, Notification.body) == {
        head.id: "For Marcus, Ava.",
        spouse.id: "For Marcus.",
    }


async def test_audience_can_include_all_adults(session, household, head, spouse):
    audience = Audience(household_id=household.id, includes_all_adults=True)

    await send_notices(session, [build_notice(head.person, audience=audience)])

    assert set(await list_values(session, Notification.user_id)) == {head.id, spouse.id}


async def test_head_who_is_also_in_user_ids_is_notified_once(session, household, head):
    audience = Audience(household_id=household.id, user_ids=[head.id])

    await send_notices(session, [build_notice(head.person, audience=audience, body="Paid.")])

    assert await list_values(session, Notification.body) == ["Paid."]


async def test_notices_with_equal_text_become_one_mail_with_every_name(session, head, ava, theo):
    await send_notices(session, [build_notice(theo), build_notice(head.person), build_notice(ava)])

    assert await list_values(session, OutboxMessage.body) == ["For Dana, Ava, Theo."]


async def test_merged_notices_keep_each_body_and_one_postscript(session, head):
    monday = build_notice(head.person, body="Monday.", postscript="Pool repair.")

    await send_notices(session, [monday, replace(monday, body="Friday.")])

    assert await list_values(session, Notification.body) == ["Monday. Friday. Pool repair."]


async def test_only_the_actors_copy_is_stored_as_read(session, head, spouse):
    await send_notices(session, [build_notice(spouse.person)], actor=Actor.from_user(head))

    assert await get_values_by_user_id(session, Notification.read_at) == {
        head.id: get_current_time(),
        spouse.id: None,
    }


@pytest.mark.parametrize("column", [Notification.named_person_ids, OutboxMessage.named_person_ids])
async def test_message_references_its_subjects_and_the_actor(session, head, spouse, ava, column):
    await send_notices(session, [build_notice(ava)], actor=Actor.from_user(spouse))

    assert await list_values(session, column) == [sorted([ava.id, spouse.person_id])]


async def test_actor_is_not_mailed(session, head, spouse):
    await send_notices(session, [build_notice(spouse.person)], actor=Actor.from_user(head))

    assert await list_values(session, OutboxMessage.recipient) == [spouse.email]


async def test_actor_is_mailed_a_receipt(session, head):
    notice = build_notice(head.person, type=NotificationType.PAYMENT_SUCCEEDED)

    await send_notices(session, [notice], actor=Actor.from_user(head))

    assert await list_values(session, OutboxMessage.recipient) == [head.email]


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
    await send_notices(session, [build_notice(head.person, type=notification_type)])

    assert await list_values(session, OutboxMessage.recipient) == [head.email]


async def test_other_types_are_not_mailed(session, head):
    await send_notices(session, [build_notice(head.person, type=NotificationType.INVOICE_ISSUED)])

    assert await list_values(session, OutboxMessage.id) == []


async def test_disabled_mail_toggle_stores_the_notification_without_mail(session, head):
    session.add(
        NotificationPreference(
            user_id=head.id, category=NotificationCategory.BOOKINGS, is_mail_enabled=False
        )
    )

    await send_notices(session, [build_notice(head.person)])

    assert await list_values(session, Notification.user_id) == [head.id]
    assert await list_values(session, OutboxMessage.id) == []


async def test_person_without_a_login_is_mailed_every_type(session, imported_head):
    await send_notices(session, [build_notice(imported_head, type=NotificationType.INVOICE_ISSUED)])

    assert await list_values(session, OutboxMessage.recipient) == ["ruth@example.org"]


async def test_mail_to_a_person_without_a_login_has_the_desks_phone(session, branch, imported_head):
    await send_notices(session, [build_notice(imported_head)])

    [body] = await list_values(session, OutboxMessage.body)
    assert body.endswith(f"call Riverside at {branch.phone}.")


async def test_invited_user_without_a_password_is_mailed_every_type(session, head):
    head.password_hash = None

    await send_notices(session, [build_notice(head.person, type=NotificationType.INVOICE_ISSUED)])

    assert await list_values(session, OutboxMessage.recipient) == [head.email]


async def test_disabled_user_is_mailed_at_the_contact_address(session, head):
    head.is_active, head.person.email = False, "dana@example.org"

    await send_notices(session, [build_notice(head.person)])

    assert await list_values(session, OutboxMessage.recipient) == ["dana@example.org"]


async def test_person_without_a_login_is_mailed_in_the_heads_language(session, household, head):
    head.language = Language.SPANISH
    adult = await create_person(session, household, email="marcus@example.org")

    await send_notices(session, [build_notice(adult)])

    assert await list_values(session, OutboxMessage.language) == [Language.SPANISH] * 2


async def test_shared_address_receives_one_mail(session, household, head):
    adult = await create_person(session, household, email=head.email)

    await send_notices(session, [build_notice(adult)])

    assert await list_values(session, OutboxMessage.recipient) == [head.email]


async def test_minor_with_an_address_is_not_mailed(session, head, ava):
    ava.email = "ava@example.org"

    await send_notices(session, [build_notice(ava)])

    assert await list_values(session, OutboxMessage.recipient) == [head.email]


async def test_removed_person_is_not_mailed(session, imported_head):
    imported_head.removed_at = get_current_time()

    await send_notices(session, [build_notice(imported_head)])

    assert await list_values(session, OutboxMessage.id) == []


async def test_report_lists_a_person_without_login_or_address(session, head, imported_head):
    imported_head.email = None

    report = await send_notices(session, [build_notice(head.person), build_notice(imported_head)])

    assert [(item.person, item.phone) for item in report.unreached] == [(imported_head, "555-0142")]
    assert report.reached_count == 1


async def test_report_gives_the_heads_phone_for_a_person_without_one(session, imported_head):
    adult = await create_person(session, imported_head.household)

    report = await send_notices(session, [build_notice(adult)])

    assert [item.phone for item in report.unreached] == ["555-0142"]


async def test_session_report_counts_each_person_once_across_calls(session, head, other_head):
    await send_notices(session, [build_notice(head.person)])
    await send_notices(session, [build_notice(head.person), build_notice(other_head.person)])

    assert get_session_report(session).reached_count == 2


@pytest.mark.parametrize("household_count", [2, 30])
async def test_statement_count_does_not_depend_on_the_household_count(
    app, session, branch, record_statements, household_count
):
    heads = [await create_household_head(session, branch) for _index in range(household_count)]
    await session.commit()
    notices = [build_notice(head.person) for head in heads]

    with record_statements() as statements:
        async with app.state.session_factory.begin() as app_session:
            await send_notices(app_session, notices, actor=Actor.from_user(heads[0]))

    assert len(statements) == 3
