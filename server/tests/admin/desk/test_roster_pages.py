from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.factories.attendance import add_mark, create_staffed_occurrence
from dev.factories.catalog import create_event, create_program
from dev.factories.checkout import create_hold, create_ticket
from dev.factories.forms import create_required_form
from dev.factories.records import insert_record
from dev.factories.registrations import create_registration
from fieldhouse.admin.models import AuditEntry
from fieldhouse.attendance.models import Mark
from fieldhouse.auth.actor import FRONT_DESK_ACTOR
from fieldhouse.catalog.models import OfferingForm
from fieldhouse.checkout.cancellation import cancel_registration
from fieldhouse.core.clock import get_current_time
from fieldhouse.registrations.states import RegistrationState, RegistrationStatus
from tests.support.admin import read_text
from tests.support.attendance import build_mark, sync_marks
from tests.support.desk import read_csv_rows, read_sheet


async def export_roster(client, offering_id):
    return read_csv_rows(await client.get(f"/admin/rosters/{offering_id}/exports/roster"))


@pytest.fixture
async def marked_occurrence(session, branch, staff, ava, theo):
    occurrence = await create_staffed_occurrence(session, branch, persons=[ava, theo])
    add_mark(session, occurrence, ava, staff, mark=Mark.LATE)
    return occurrence


async def test_waitlist_follows_the_participants_in_its_order(
    session, admin_client, program, head, ava, theo
):
    await create_registration(session, program, [theo], status=RegistrationStatus.WAITLISTED)
    await create_registration(session, program, [ava], status=RegistrationStatus.WAITLISTED)
    await create_registration(session, program, [head.person])

    rows = await export_roster(admin_client, program.id)

    assert [(row["First name"], row["Waitlist position"]) for row in rows] == [
        ("Dana", ""),
        ("Theo", "1"),
        ("Ava", "2"),
    ]


async def test_cancelled_registration_is_left_out(session, admin_client, program, ava):
    await create_registration(session, program, [ava], status=RegistrationStatus.CANCELLED)

    assert await export_roster(admin_client, program.id) == []


async def test_expired_hold_is_left_out(session, admin_client, clock, program, head, ava):
    await create_hold(session, program, head, [ava])
    clock.shift(timedelta(minutes=15))

    assert await export_roster(admin_client, program.id) == []


async def test_page_shows_attendance_by_date(admin_client, marked_occurrence):
    response = await admin_client.get(f"/admin/rosters/details/{marked_occurrence.offering_id}")

    assert "Name Jan 12, 2027 Ava Whitfield Late Theo Whitfield —" in read_text(response)


@pytest.fixture
async def long_program(session, branch, ava):
    """Twelve daily sessions, from December 31 to January 11."""
    start_times = [get_current_time() - timedelta(days=day) for day in range(12, 0, -1)]
    program = await create_program(session, branch, start_times=start_times)
    await create_registration(session, program, [ava])
    return program


@pytest.mark.parametrize(
    ("query", "expected_text"),
    [
        ("", "Sessions 1–10 of 12, newest first Older Name Jan 11, 2027"),
        ("?page=2", "Sessions 11–12 of 12, newest first Newer Name Jan 1, 2027 Dec 31, 2026 Ava"),
        ("?page=last", "Sessions 1–10 of 12"),
    ],
)
async def test_page_shows_ten_occurrences(admin_client, long_program, query, expected_text):
    response = await admin_client.get(f"/admin/rosters/details/{long_program.id}{query}")

    assert expected_text in read_text(response)


async def test_export_has_the_occurrences_of_every_page(admin_client, long_program):
    [row] = await export_roster(admin_client, long_program.id)

    assert {"Dec 31, 2026, 9:00 AM", "Jan 11, 2027, 9:00 AM"} <= row.keys()


async def test_export_has_a_column_for_each_occurrence(admin_client, marked_occurrence):
    rows = await export_roster(admin_client, marked_occurrence.offering_id)

    assert [row["Jan 12, 2027, 8:30 AM"] for row in rows] == ["Late", ""]


@pytest.fixture
async def occurrence_before_withdrawal(session, clock, branch, staff, staff_client, ava, theo):
    """Ava left with an unlisted adult, and was withdrawn from the registration afterwards."""
    occurrence = await create_staffed_occurrence(session, branch, assignees=[staff])
    registration = await create_registration(session, occurrence.offering, [ava, theo])
    await sync_marks(staff_client, build_mark(occurrence, ava, pickupAdultName="Victor Hale"))
    clock.shift(timedelta(hours=1))
    await cancel_registration(session, registration.id, actor=FRONT_DESK_ACTOR, person_id=ava.id)
    return occurrence


async def test_export_keeps_the_attendance_of_a_withdrawn_child(
    admin_client, occurrence_before_withdrawal
):
    _theo_row, row = await export_roster(admin_client, occurrence_before_withdrawal.offering_id)

    assert (row["Status"], row["Jan 12, 2027, 8:30 AM"], row["Pickup: Jan 12, 2027, 8:30 AM"]) == (
        "Withdrawn",
        "Present",
        "Victor Hale, 9:00 AM (not on the pickup list)",
    )


async def test_page_keeps_the_attendance_of_a_withdrawn_child(
    admin_client, occurrence_before_withdrawal
):
    response = await admin_client.get(
        f"/admin/rosters/details/{occurrence_before_withdrawal.offering_id}"
    )

    assert "Withdrawn Present Pickup alert Left with Victor Hale" in read_text(response)


@pytest.mark.usefixtures("occurrence_before_withdrawal")
@pytest.mark.parametrize("path", ["/admin/", "/admin/pickup-alerts/list"])
async def test_page_lists_a_flagged_pickup(admin_client, path):
    assert "with Victor Hale" in read_text(await admin_client.get(path))


async def test_event_roster_counts_scanned_tickets(session, admin_client, branch, ava, theo):
    event = await create_event(session, branch)
    registration = await create_registration(session, event, [ava, theo])
    await create_ticket(session, registration, theo)
    ticket = await create_ticket(session, registration, ava)
    ticket.scanned_at = get_current_time()

    rows = await export_roster(admin_client, event.id)

    assert [row["Checked in"] for row in rows] == ["1", "0"]


async def test_roster_marks_missing_forms(session, admin_client, program, head, ava, theo):
    await create_required_form(session, program)
    await create_hold(session, program, head, [ava])
    await create_registration(session, program, [theo])

    rows = await export_roster(admin_client, program.id)

    assert [row["Forms missing"] for row in rows] == ["No", "Yes"]


@pytest.mark.parametrize(("is_annual", "expected_cell"), [(True, "No"), (False, "Yes")])
async def test_signature_for_another_program_counts_only_for_an_annual_form(
    session, admin_client, branch, program, head, ava, is_annual, expected_cell
):
    other_program = await create_program(session, branch)
    form = await create_required_form(session, other_program, is_annual=is_annual)
    await create_hold(session, other_program, head, [ava])
    await insert_record(session, OfferingForm, {"offering_id": program.id, "form_id": form.id})
    await create_registration(session, program, [ava])

    [row] = await export_roster(admin_client, program.id)

    assert row["Forms missing"] == expected_cell


async def test_text_stays_text_in_a_spreadsheet(session, admin_client, program, ava):
    ava.first_name, ava.last_name, ava.member_number = "Zoë", "=1+1", "0042"
    await create_registration(session, program, [ava])

    [row] = await export_roster(admin_client, program.id)

    assert (row["First name"], row["Last name"], row["Member number"]) == ("Zoë", "'=1+1", "0042")


async def test_excel_export_keeps_leading_zeros(session, admin_client, program, ava):
    ava.member_number = "0042"
    await create_registration(session, program, [ava])

    response = await admin_client.get(f"/admin/rosters/{program.id}/exports/roster?format=xlsx")

    assert [cell.value for cell in read_sheet(response.content)["C"]] == ["Member number", "0042"]


async def test_export_in_an_unknown_format_gives_404(admin_client, program):
    response = await admin_client.get(f"/admin/rosters/{program.id}/exports/roster?format=pdf")

    assert response.status_code == 404


async def test_export_is_audited(session, admin_client, program):
    await export_roster(admin_client, program.id)

    entry = await session.scalar(select(AuditEntry).filter_by(action="Export roster"))
    assert (entry.record_id, entry.branch_id) == (program.id, program.branch_id)


@pytest.mark.parametrize("path", ["rosters/details/{id}", "rosters/list", "registrations/list"])
async def test_statement_count_does_not_grow_with_the_rows(
    session, admin_client, record_statements, branch, program, path
):
    url = f"/admin/{path.format(id=program.id)}"
    await create_required_form(session, program)
    await create_registration(session, program)
    with record_statements() as initial_statements:
        await admin_client.get(url)
    await create_registration(session, program)
    await create_registration(session, await create_event(session, branch))

    with record_statements() as statements:
        await admin_client.get(url)

    assert len(statements) == len(initial_statements)


async def test_offered_spot_is_not_counted_as_signed_up(session, admin_client, program, ava):
    await create_registration(
        session,
        program,
        [ava],
        status=RegistrationStatus.WAITLISTED,
        state=RegistrationState.OFFERED,
        waitlist_offer_expires_at=get_current_time() + timedelta(hours=1),
    )

    text = read_text(await admin_client.get(f"/admin/rosters/details/{program.id}"))

    assert f"Signed up: 0 of {program.capacity}, and 1 offered to the waitlist" in text
