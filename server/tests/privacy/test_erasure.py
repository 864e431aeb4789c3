from datetime import timedelta

import pytest
from sqlalchemy import select, text, update

from dev.factories.attendance import create_staffed_occurrence
from dev.factories.billing import create_open_invoice
from dev.factories.catalog import create_program
from dev.factories.checkout import create_paid_registration
from dev.factories.households import create_child
from dev.factories.notifications import create_notification
from fieldhouse.announcements.models import Announcement
from fieldhouse.attendance.models import AbsenceReport, AttendanceEvent
from fieldhouse.billing.desk_charges import issue_desk_charge
from fieldhouse.billing.models import Invoice, InvoiceLine, InvoiceStatus, LineType
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.errors import ConflictError
from fieldhouse.households.membership import change_household_head
from fieldhouse.mail.models import OutboxMessage
from fieldhouse.notifications.models import Notification
from fieldhouse.privacy.completion import complete_deletion_request
from fieldhouse.privacy.deletion_requests import find_pending_request, request_deletion
from tests.support.attendance import build_mark, report_absence, sync_marks
from tests.support.member_import import SECRET_KEY
from tests.support.migrations import import_migration

migration = import_migration("store_references_to_named_people")


async def erase_user(session, user):
    await request_deletion(session, user_id=user.id)
    request = await find_pending_request(session, user_id=user.id)
    await complete_deletion_request(session, request_id=request.id, secret_key=SECRET_KEY)


async def list_line_values(session, column):
    return (await session.scalars(select(column).order_by(InvoiceLine.id))).all()


@pytest.fixture
async def summer(session, household):
    return await create_child(session, household, first_name="Summer")


@pytest.fixture
async def past_registration(session, gateway, clock, branch, card, summer, ava):
    camp = await create_program(session, branch, title="Summer Day Camp")
    registration = await create_paid_registration(session, gateway, camp, card, [summer, ava])
    clock.move_to(camp.ends_at + timedelta(days=1))
    return registration


@pytest.mark.usefixtures("past_registration")
async def test_title_that_contains_a_name_is_kept(session, head):
    await erase_user(session, head)

    assert await session.scalar(select(Invoice.description)) == "Summer Day Camp"


@pytest.mark.usefixtures("past_registration")
async def test_line_loses_the_name_that_it_was_written_with(session, head, ava):
    ava.first_name = "Avery"

    await erase_user(session, head)

    descriptions = await list_line_values(session, InvoiceLine.description)
    assert descriptions == ["Summer Day Camp: Deleted member"] * 2


async def test_former_title_that_contains_a_name_is_kept(session, head, past_registration):
    past_registration.offering.title = "Day Camp"

    await erase_user(session, head)

    assert await session.scalar(select(Invoice.description)) == "Summer Day Camp"


@pytest.mark.usefixtures("summer")
@pytest.mark.parametrize("column", [Invoice.description, InvoiceLine.description])
async def test_first_name_is_removed_from_a_desk_charge(session, head, column):
    invoice = await create_open_invoice(session, head, description="Summer locker")
    invoice.status = InvoiceStatus.VOID

    await erase_user(session, head)

    assert await session.scalar(select(column)) == "Deleted member locker"


async def test_line_of_a_namesake_is_kept(session, head, spouse, summer):
    spouse.person.first_name = "Summer"
    await create_open_invoice(session, head, description="Judo: Summer")
    await session.execute(update(InvoiceLine).values(person_id=summer.id, type=LineType.SPOT))

    await erase_user(session, spouse)

    assert await list_line_values(session, InvoiceLine.description) == ["Judo: Summer"]


async def test_only_notifications_about_the_person_are_deleted(session, head, spouse):
    spouse.person.first_name = "May"
    await create_notification(session, head, body="May is in.", named_person_ids=[spouse.person_id])
    await create_notification(session, head, body="Ava is in (Tue, May 4).")

    await erase_user(session, spouse)

    assert (await session.scalars(select(Notification.body))).all() == ["Ava is in (Tue, May 4)."]


@pytest.mark.usefixtures("summer")
async def test_completion_is_confirmed_to_the_former_address(session, head):
    email = head.email

    await erase_user(session, head)

    [mail] = await session.scalars(select(OutboxMessage).filter_by(recipient=email))
    assert "has deleted the data of: Dana Whitfield, Summer Whitfield." in mail.body


@pytest.mark.usefixtures("summer")
async def test_request_does_not_grow_when_its_sender_becomes_the_head(session, spouse):
    await request_deletion(session, user_id=spouse.id)
    await change_household_head(session, person=spouse.person)

    with pytest.raises(ConflictError, match="person_not_named"):
        await erase_user(session, spouse)


@pytest.mark.usefixtures("past_registration")
async def test_migration_links_lines_to_named_and_renamed_people(session, summer, ava):
    ava.first_name = "Avery"
    await session.execute(update(InvoiceLine).values(person_id=None))

    await session.execute(text(migration.LINK_INVOICE_LINES))

    assert await list_line_values(session, InvoiceLine.person_id) == [summer.id, ava.id]


async def test_migration_links_a_notification_to_whom_it_names(
    session, head, ava, past_registration
):
    notification = await create_notification(
        session,
        head,
        title="You're in: Summer Day Camp",
        body="Confirmed for Ava.",
        target=f"registrations/{past_registration.id}",
    )

    await session.execute(text(migration.LINK_NOTIFICATIONS))

    await session.refresh(notification)
    assert notification.named_person_ids == [ava.id]


@pytest.mark.parametrize(
    ("column", "expected_values"),
    [
        (AbsenceReport.note, []),
        (AttendanceEvent.adult_name, []),
        (Notification.title, []),
        (Announcement.body, ["Deleted member left a coat."]),
    ],
    ids=str,
)
async def test_erasure_covers_a_childs_attendance(
    session, clock, branch, head, client, staff, staff_client, ava, column, expected_values
):
    occurrence = await create_staffed_occurrence(session, branch, assignees=[staff], persons=[ava])
    await report_absence(session, client, occurrence, ava, note="Dentist")
    await sync_marks(staff_client, build_mark(occurrence, ava, pickupAdultName="Victor Hale"))
    await staff_client.post(
        f"/sessions/{occurrence.id}/messages",
        json={"text": "Ava Whitfield left a coat."},
        headers={"Idempotency-Key": "message-1"},
    )
    clock.shift(timedelta(days=1))

    await erase_user(session, head)

    assert (await session.scalars(select(column))).all() == expected_values


async def test_childcare_charge_loses_the_typed_name(session, branch, household, head, ava):
    invoice = await issue_desk_charge(
        session,
        household_id=household.id,
        branch=branch,
        description="Ava after care",
        amount_cents=1500,
        due_date=get_current_date(branch.timezone),
        child=ava,
    )
    invoice.status = InvoiceStatus.VOID

    await erase_user(session, head)

    descriptions = await session.execute(
        select(Invoice.description, InvoiceLine.description).join(Invoice.lines)
    )
    assert "Ava" not in " ".join(descriptions.one())
