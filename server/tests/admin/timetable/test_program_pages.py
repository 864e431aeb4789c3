from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from dev.factories.billing import create_card
from dev.factories.catalog import create_class, create_event, create_program, create_space
from dev.factories.checkout import create_hold, create_paid_registration
from dev.factories.forms import create_form
from dev.factories.registrations import create_registration
from dev.factories.uploads import create_file_content
from fieldhouse.billing.models import Refund
from fieldhouse.catalog.models import Offering
from fieldhouse.notifications.models import Notification
from fieldhouse.registrations.states import RegistrationStatus
from tests.support.admin import read_errors, read_input_value, read_text
from tests.support.desk import submit_and_read
from tests.support.notifications import list_notification_bodies
from tests.support.timetable import (
    PROGRAM_FORM,
    get_record_id,
    list_local_times,
    list_occurrence_values,
)


@pytest.fixture
async def program(session, branch):
    return await create_program(session, branch, capacity=1)


async def add_program(admin_client, **overrides):
    return await admin_client.submit_form("/admin/programs/new", PROGRAM_FORM | overrides)


async def upload_photo(admin_client, program, content):
    return await admin_client.submit_form(
        f"/admin/programs/{program.id}/upload-photo", files={"photo": ("photo.jpg", content)}
    )


async def test_new_program_appears_in_the_app(session, admin_client, client, branch):
    form = await create_form(session, branch, title="Pool waiver")

    response = await add_program(admin_client, form_ids=[str(form.id)], min_age="6")

    program = (await client.get(f"/programs/{get_record_id(response)}")).json()
    expected = {"priceCents": 4550, "spotsLeft": 12, "minAge": 6, "formTitles": ["Pool waiver"]}
    assert program.items() >= expected.items()


async def test_occurrences_follow_the_pattern_without_skipped_dates(session, admin_client, branch):
    await add_program(admin_client, weekdays=["1", "3"], **{"skipped_dates-0-day": "2027-01-18"})

    expected = ["01-13 09:00", "01-20 09:00", "01-25 09:00", "01-27 09:00"]
    assert await list_local_times(session, branch) == expected


async def test_opening_time_is_read_in_the_branch_zone(session, admin_client):
    await add_program(admin_client, registration_opens_at="2027-01-12T18:00")

    opens_at = await session.scalar(select(Offering.registration_opens_at))
    assert opens_at == datetime(2027, 1, 13, tzinfo=UTC)


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"weekdays": []}, "Choose at least one day."),
        ({"first_date": "2027-01-11"}, "Choose today or a later date."),
        ({"last_date": "2027-01-12"}, "The last date can't be before the first."),
        ({"last_date": "2029-01-01"}, "Schedule up to a year at a time."),
        (
            {"last_date": "2027-01-14", "weekdays": ["1"]},
            "None of the meeting days falls in these dates.",
        ),
        (
            {"end_time": "08:00"},
            "The end must be after the start. To end on a later day, enter the end date.",
        ),
        ({"end_time": "09:00"}, "The end must be after the start."),
        ({"min_age": "12", "max_age": "6"}, "The oldest age can't be below the youngest."),
        (
            {"registration_opens_at": "2027-01-13T09:00"},
            "Registration must open before the first meeting starts.",
        ),
        (
            {"cancel_deadline": "2027-02-01T09:00"},
            "The cancellation deadline can't be after the last meeting.",
        ),
    ],
)
async def test_invalid_program_is_refused(admin_client, overrides, expected):
    assert read_errors(await add_program(admin_client, **overrides)) == [expected]


async def test_space_conflict_is_shown_with_the_input_kept(session, admin_client, branch):
    pool = await create_space(session, branch, name="Lap Pool")
    starts_at = datetime(2027, 1, 20, 15, 30, tzinfo=UTC)
    await create_class(session, branch, space=pool, start_times=[starts_at])

    response = await add_program(admin_client, space_id=str(pool.id))

    expected = "Lap Pool is already in use for Power Cycle (Wed, Jan 20 at 9:30 AM)."
    assert read_errors(response) == [expected]
    assert read_input_value(response, "title") == "Swim Lessons"


async def test_admin_of_several_branches_chooses_one(
    session, global_admin_client, branch, other_branch
):
    await global_admin_client.submit_form(f"/admin/programs/new?branch={branch.id}", PROGRAM_FORM)

    assert await session.scalar(select(Offering.branch_id)) == branch.id


async def test_event_can_end_after_midnight(session, admin_client, branch):
    overnight = {"start_time": "21:00", "end_time": "07:00"}

    await admin_client.submit_form("/admin/events/new", PROGRAM_FORM | overnight)

    assert await list_local_times(session, branch, Offering.ends_at) == ["01-14 07:00"]


async def test_list_shows_occupancy(session, admin_client, program):
    await create_registration(session, program)
    await create_registration(session, program, status=RegistrationStatus.WAITLISTED)

    response = await admin_client.get("/admin/programs/list")

    assert "1 of 1 1 waiting Open $40.00" in read_text(response)


async def test_edit_stores_the_new_price_and_forms(session, admin_client, client, branch, program):
    form = await create_form(session, branch, title="Pool waiver")

    await admin_client.submit_form(
        f"/admin/programs/{program.id}/edit", PROGRAM_FORM | {"form_ids": [str(form.id)]}
    )

    edited = (await client.get(f"/programs/{program.id}")).json()
    assert (edited["priceCents"], edited["formTitles"]) == (4550, ["Pool waiver"])


async def test_raised_capacity_makes_a_waitlist_offer(session, admin_client, program, head):
    await create_registration(session, program)
    await create_registration(session, program, [head.person], status=RegistrationStatus.WAITLISTED)

    await admin_client.submit_form(
        f"/admin/programs/{program.id}/edit", PROGRAM_FORM | {"price_cents": "40"}
    )

    assert list(await session.scalars(select(Notification.type))) == ["waitlist_offered"]


async def test_capacity_below_the_spots_taken_saves_nothing(session, admin_client, branch):
    program = await create_program(session, branch)
    await create_registration(session, program)
    await create_registration(session, program)

    response = await admin_client.submit_form(
        f"/admin/programs/{program.id}/edit", PROGRAM_FORM | {"capacity": "1"}
    )

    assert read_errors(response) == [
        "The capacity can't be lower than the spots already taken (2)."
    ]
    assert await list_occurrence_values(session, Offering.title) == ["Winter Basketball"]


async def test_added_occurrences_are_announced(session, admin_client, program, head):
    await create_registration(session, program, [head.person])

    await admin_client.submit_form(f"/admin/programs/{program.id}/add-meetings", PROGRAM_FORM)

    expected = "We added 3 sessions for Dana, starting Wed, Jan 13 at 9:00 AM."
    assert await list_notification_bodies(session, head) == [expected]


async def test_added_occurrence_cannot_overlap_an_existing_one(admin_client, program):
    response = await admin_client.submit_form(
        f"/admin/programs/{program.id}/add-meetings", PROGRAM_FORM | {"weekdays": ["2"]}
    )

    assert read_errors(response) == ["Two meetings would overlap (Tue, Jan 26 at 9:00 AM)."]


async def test_cancelling_a_program_refunds_the_card(session, admin_client, gateway, program, head):
    card = await create_card(session, head)
    await create_paid_registration(session, gateway, program, card, [head.person])

    await admin_client.submit_form(f"/admin/programs/{program.id}/cancel")

    refunds = await session.execute(select(Refund.amount_cents, Refund.status))
    assert refunds.all() == [(4000, "succeeded")]


async def test_cancelling_a_program_reports_the_refunded_total(
    session, admin_client, gateway, program, head
):
    card = await create_card(session, head)
    await create_paid_registration(session, gateway, program, card, [head.person])

    text = await submit_and_read(admin_client, f"/admin/programs/{program.id}/cancel")

    assert "$40.00 was refunded" in text


async def test_cancelling_a_program_sends_the_message(session, admin_client, program, head):
    await create_registration(session, program, [head.person])

    await admin_client.submit_form(f"/admin/programs/{program.id}/cancel", {"reason": "No coach."})

    [body] = await list_notification_bodies(session, head)
    assert body.endswith("Winter Basketball for Dana (Tue, Jan 26 at 9:00 AM). No coach.")


async def test_uploaded_photo_is_served_to_the_app(admin_client, client, program):
    await upload_photo(admin_client, program, create_file_content("PNG"))

    photo_url = (await client.get(f"/programs/{program.id}")).json()["photoUrl"]
    assert (await client.get(photo_url)).headers["content-type"] == "image/jpeg"


@pytest.mark.parametrize("content", [b"", b"text", b"%PDF-1.7"])
async def test_photo_must_be_an_image(admin_client, program, content):
    response = await upload_photo(admin_client, program, content)

    assert read_errors(response) == ["Choose a JPEG or PNG photo."]


async def test_removed_photo_leaves_the_app(admin_client, client, program):
    await upload_photo(admin_client, program, create_file_content())

    await admin_client.submit_form(f"/admin/programs/{program.id}/remove-photo")

    assert (await client.get(f"/programs/{program.id}")).json()["photoUrl"] is None


async def test_new_price_leaves_a_free_ticket_free(session, admin_client, client, branch, head):
    event = await create_event(session, branch)
    registration = await create_hold(session, event, head, [head.person])

    await admin_client.submit_form(f"/admin/events/{event.id}/edit", PROGRAM_FORM)

    assert await list_occurrence_values(session, Offering.price_cents) == [4550]
    assert (await client.get(f"/registrations/{registration.id}")).json()["totalCents"] == 0
