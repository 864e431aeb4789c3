from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.factories.branches import create_branch_update
from dev.factories.catalog import create_class, create_program
from dev.factories.records import insert_record
from dev.factories.registrations import create_registration
from dev.factories.users import create_household_head
from fieldhouse.announcements import broadcasts
from fieldhouse.announcements.models import Announcement
from fieldhouse.catalog.models import GroupUnit, ProgramGroup
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.i18n import Language
from fieldhouse.households.models import MembershipStatus
from fieldhouse.notifications.models import Notification
from fieldhouse.registrations.states import RegistrationStatus
from tests.support.admin import read_errors, read_option_values, read_text
from tests.support.notifications import list_mail_subjects, list_unread_titles

TEXT = {"subject": "Bring water", "body": "The fountain is broken."}


async def preview_message(client, kind, record, **changes):
    path = f"/admin/messages/new?audience={kind}:{record.id}"
    return await client.preview_form(path, TEXT | changes)


async def send_message(client, kind, record, **changes):
    return await client.confirm_preview(await preview_message(client, kind, record, **changes))


async def list_notified_user_ids(session):
    return sorted(await session.scalars(select(Notification.user_id)))


@pytest.fixture
async def offering(session, branch, ava, other_head):
    """A class with Ava on its roster and `other_head` on its waitlist."""
    offering = await create_class(session, branch)
    await create_registration(session, offering, [ava])
    await create_registration(
        session, offering, [other_head.person], status=RegistrationStatus.WAITLISTED
    )
    return offering


@pytest.fixture
async def announced_update(session, admin_client, branch, head):
    """An update that is posted in an hour, with a message that waits for it."""
    update = await create_branch_update(
        session, branch, title="New pool", posted_at=get_current_time() + timedelta(hours=1)
    )
    preview = await admin_client.preview_form(f"/admin/updates/{update.id}/notify")
    await admin_client.confirm_preview(preview)
    return update


async def test_preview_counts_the_recipients_and_sends_nothing(session, admin_client, offering):
    await create_registration(session, offering)

    preview = await preview_message(admin_client, "roster", offering)

    assert "In the app or by email 1 No login or email 1" in read_text(preview)
    assert await list_notified_user_ids(session) == []


async def test_roster_message_skips_the_waitlist(session, admin_client, offering, head):
    await send_message(admin_client, "roster", offering)

    assert await list_notified_user_ids(session) == [head.id]


async def test_waitlist_message_skips_the_roster(session, admin_client, offering, other_head):
    await send_message(admin_client, "waitlist", offering)

    assert await list_notified_user_ids(session) == [other_head.id]


async def test_group_message_reaches_a_household_once(
    session, admin_client, branch, head, ava, theo
):
    group = await insert_record(
        session, ProgramGroup, {"branch": branch, "title": "Camp", "unit": GroupUnit.WEEK}
    )
    await create_registration(session, await create_program(session, branch, group=group), [ava])
    await create_registration(session, await create_program(session, branch, group=group), [theo])

    await send_message(admin_client, "program_group", group)

    assert await list_mail_subjects(session, head.email) == ["Bring water"]


async def test_duplicate_confirmation_sends_once(session, admin_client, offering, head):
    preview = await preview_message(admin_client, "roster", offering)

    await admin_client.confirm_preview(preview)
    await admin_client.confirm_preview(preview)

    assert await list_notified_user_ids(session) == [head.id]


async def test_spanish_subject_goes_to_a_spanish_reader(session, admin_client, offering, head):
    head.language = Language.SPANISH

    await send_message(admin_client, "roster", offering, spanish_subject="Traigan agua")

    assert await list_unread_titles(session, head) == ["Traigan agua"]


async def test_log_names_who_was_not_reached(session, admin_client, offering):
    registration = await create_registration(session, offering)
    registration.participants[0].person.first_name = "Ingrid"

    response = await send_message(admin_client, "roster", offering)

    assert "1 not reached" in read_text(await admin_client.get("/admin/messages/list"))
    assert "Ingrid Whitfield" in read_text(await admin_client.get(response.headers["location"]))


async def test_roster_of_another_branch_is_refused(session, admin_client, other_branch):
    program = await create_program(session, other_branch)
    await create_registration(session, program)

    response = await preview_message(
        admin_client, "roster", program, audience=f"roster:{program.id}"
    )

    assert response.status_code == 422


async def test_branch_message_reaches_each_adult_once_across_batches(
    session, admin_client, branch, head, spouse, ava, other_head, run_job, monkeypatch
):
    monkeypatch.setattr(broadcasts, "BATCH_SIZE", 1)
    await send_message(admin_client, "branch", branch)

    await run_job("send_broadcasts", run_count=2)
    await run_job("send_broadcasts", run_count=2)

    assert await list_notified_user_ids(session) == sorted([head.id, spouse.id, other_head.id])
    assert await session.scalar(select(Announcement.reached_count)) == 3


async def test_branch_preview_counts_the_adults(admin_client, branch, spouse, ava):
    preview = await preview_message(admin_client, "branch", branch)

    assert "In the app or by email 2 No login or email 0" in read_text(preview)


async def test_branch_message_skips_expired_households_and_other_branches(
    session, admin_client, branch, other_branch, head, other_head, run_job
):
    other_head.person.household.membership_status = MembershipStatus.EXPIRED
    await create_household_head(session, other_branch)

    await send_message(admin_client, "branch", branch)
    await run_job("send_broadcasts")

    assert await list_notified_user_ids(session) == [head.id]


@pytest.mark.parametrize(("elapsed_minutes", "expected"), [(59, []), (60, ["New pool"])])
async def test_update_is_announced_when_it_is_posted(
    session, announced_update, head, clock, run_job, elapsed_minutes, expected
):
    clock.shift(timedelta(minutes=elapsed_minutes))

    await run_job("send_broadcasts")

    assert await list_unread_titles(session, head) == expected


async def test_update_is_announced_once(admin_client, announced_update):
    response = await admin_client.preview_form(f"/admin/updates/{announced_update.id}/notify")

    assert read_errors(response) == ["This update already has a message."]


@pytest.mark.parametrize(("action_slug", "expected"), [("edit", ["Two pools"]), ("delete", [])])
async def test_unsent_message_follows_its_update(
    session, admin_client, announced_update, action_slug, expected
):
    page = await admin_client.get(f"/admin/updates/{announced_update.id}/{action_slug}")

    await admin_client.submit_page(page, {"title": "Two pools"})

    assert list(await session.scalars(select(Announcement.subject))) == expected


async def test_group_without_registrations_is_not_offered(session, admin_client, branch):
    group = await insert_record(
        session, ProgramGroup, {"branch": branch, "title": "Camp", "unit": GroupUnit.WEEK}
    )
    await create_program(session, branch, group=group)

    assert "Program group: Camp" not in read_text(await admin_client.get("/admin/messages/new"))


async def test_form_offers_only_the_audiences_of_the_selected_branch(
    session, global_admin_client, branch, other_branch
):
    await create_registration(session, await create_program(session, branch))
    program = await create_program(session, other_branch)
    await create_registration(session, program)

    page = await global_admin_client.get(f"/admin/messages/new?branch={other_branch.id}")

    assert read_option_values(page) == [f"branch:{other_branch.id}", f"roster:{program.id}"]


@pytest.mark.parametrize("kind", ["branch", "program_group", "roster"])
async def test_link_with_an_audience_overrides_the_last_selected_branch(
    session, global_admin_client, branch, other_branch, ava, kind
):
    group = await insert_record(
        session, ProgramGroup, {"branch": branch, "title": "Camp", "unit": GroupUnit.WEEK}
    )
    program = await create_program(session, branch, group=group)
    await create_registration(session, program, [ava])
    records = {"branch": branch, "program_group": group, "roster": program}
    await global_admin_client.get(f"/admin/messages/new?branch={other_branch.id}")

    await send_message(global_admin_client, kind, records[kind])

    assert await session.scalar(select(Announcement.branch_id)) == branch.id
