from datetime import date, timedelta

import pytest
from sqlalchemy import select

from dev.factories.billing import create_card
from dev.factories.catalog import (
    create_class,
    create_program,
    create_staff_assignment,
)
from dev.factories.checkout import create_paid_registration
from dev.factories.closures import build_day_closure, create_branch_closure
from dev.factories.households import create_child
from dev.factories.registrations import create_registration
from dev.factories.rentals import create_rental_request, create_rental_terms
from dev.factories.users import create_household_head
from fieldhouse.billing.gateway_calls import MAX_CONCURRENT_CALLS
from fieldhouse.billing.models import InvoiceLine, LineType, Refund
from fieldhouse.catalog.models import (
    Offering,
)
from fieldhouse.checkout.rental_decisions import approve_rental
from fieldhouse.core.i18n import Language
from fieldhouse.notifications.types import NotificationType
from fieldhouse.timetable.closing import impact
from fieldhouse.timetable.closing.closures import apply_closure
from tests.support.admin import read_errors, read_text
from tests.support.notifications import (
    list_mail_subjects,
    list_notification_bodies,
    list_unread_titles,
)
from tests.support.registrations import get_stored_status
from tests.support.rentals import RENTAL_DATE, get_local_time
from tests.support.timetable import (
    list_local_times,
    list_occurrence_values,
)

CLOSURE_PATH = f"/admin/closures/new?date={RENTAL_DATE}"


@pytest.fixture
def close_branch(admin_client):
    """Return a function that closes the branch on RENTAL_DATE."""

    async def close_branch(**values):
        preview = await admin_client.preview_form(CLOSURE_PATH, {"reason": "Snow."} | values)
        assert (await admin_client.confirm_preview(preview)).status_code == 303

    return close_branch


@pytest.fixture
async def booking(session, branch, head):
    offering = await create_class(session, branch, start_times=[get_local_time(9)])
    return await create_registration(session, offering, [head.person])


@pytest.fixture
async def enrollment(session, gateway, branch, card, ava):
    """A paid $40 spot in four weekly meetings, the first of which is on RENTAL_DATE."""
    start_times = [get_local_time(11) + timedelta(weeks=index) for index in range(4)]
    program = await create_program(session, branch, start_times=start_times)
    return await create_paid_registration(session, gateway, program, card, [ava])


async def list_refund_amounts(session):
    return list(await session.scalars(select(Refund.amount_cents)))


async def test_preview_cancels_nothing(session, admin_client, booking):
    preview = await admin_client.preview_form(CLOSURE_PATH)

    assert "Households affected 1" in read_text(preview)
    assert await get_stored_status(session, booking) == "confirmed"


@pytest.mark.usefixtures("booking")
async def test_preview_refuses_more_sessions_than_its_form_can_submit(admin_client, monkeypatch):
    monkeypatch.setattr(impact, "MAX_AFFECTED_OCCURRENCE_COUNT", 0)

    assert read_errors(await admin_client.preview_form(CLOSURE_PATH)) == [
        "That's too many sessions for one closure. Split it into shorter periods."
    ]


async def test_closure_cancels_more_than_a_thousand_sessions(session, branch, close_branch):
    start_times = [get_local_time(1) + timedelta(minutes=index) for index in range(1100)]
    await create_program(session, branch, start_times=start_times)

    await close_branch()

    assert await list_occurrence_values(session, Offering.id) == []


async def test_preview_names_the_branch(admin_client, branch):
    assert f"{branch} closes." in read_text(await admin_client.preview_form(CLOSURE_PATH))


async def test_closure_cancels_a_class_booking(session, close_branch, booking):
    await close_branch()

    assert await get_stored_status(session, booking) == "cancelled"


async def test_program_continues_from_its_next_meeting(session, branch, close_branch, enrollment):
    await close_branch()

    assert await get_stored_status(session, enrollment) == "confirmed"
    assert await list_local_times(session, branch, Offering.starts_at) == ["01-23 11:00"] * 3


@pytest.mark.usefixtures("enrollment")
@pytest.mark.parametrize(("should_credit_occurrences", "expected"), [("", []), ("y", [1000])])
async def test_missed_meeting_is_refunded_on_request(
    session, close_branch, should_credit_occurrences, expected
):
    await close_branch(should_credit_occurrences=should_credit_occurrences)

    assert await list_refund_amounts(session) == expected


@pytest.mark.usefixtures("enrollment")
async def test_preview_states_the_refund_total(admin_client):
    preview = await admin_client.preview_form(CLOSURE_PATH, {"should_credit_occurrences": "y"})

    assert "To refund $10.00" in read_text(preview)


@pytest.mark.usefixtures("enrollment")
async def test_credit_line_is_in_the_language_of_the_household_head(session, close_branch, head):
    head.language = Language.SPANISH

    await close_branch(should_credit_occurrences="y")

    description = await session.scalar(
        select(InvoiceLine.description).filter_by(type=LineType.CREDIT)
    )
    assert description.startswith("Cierre: 1 de 4")


@pytest.mark.parametrize("meeting_count", [1, 4], ids=["void", "credit"])
async def test_refund_statement_count_does_not_grow_with_the_invoices(
    session, gateway, branch, card, head, record_statements, meeting_count
):
    statement_counts = []
    for day_offset, invoice_count in enumerate([2, 6]):
        first_start = get_local_time(11) + timedelta(days=day_offset)
        start_times = [first_start + timedelta(weeks=index) for index in range(meeting_count)]
        program = await create_program(session, branch, start_times=start_times)
        for _ in range(invoice_count):
            child = await create_child(session, head.person.household)
            await create_paid_registration(session, gateway, program, card, [child])
        await session.commit()
        closure = build_day_closure(branch, RENTAL_DATE + timedelta(days=day_offset))

        with record_statements() as statements:
            refunds = await apply_closure(session, closure, should_credit_occurrences=True)
            await session.commit()

        assert len(refunds) == invoice_count
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]


async def test_approved_rental_is_refunded(session, gateway, close_branch, lap_pool, head, card):
    await create_rental_terms(session, lap_pool)
    rental = await create_rental_request(session, lap_pool, head, get_local_time(14), card=card)
    await approve_rental(session, gateway, registration_id=rental.id)

    await close_branch()

    assert await list_refund_amounts(session) == [1750]


async def test_space_closure_keeps_other_sessions(session, branch, close_branch, lap_pool, booking):
    await create_class(session, branch, space=lap_pool, start_times=[get_local_time(12)])

    await close_branch(space_id=str(lap_pool.id))

    assert await list_occurrence_values(session, Offering.id) == [booking.offering_id]


async def test_unchecked_session_goes_ahead(session, admin_client, booking):
    preview = await admin_client.preview_form(CLOSURE_PATH)

    response = await admin_client.confirm_preview(preview, {"selected_keys": []})

    assert "Still scheduled" in read_text(await admin_client.get(response.headers["location"]))
    assert await get_stored_status(session, booking) == "confirmed"


@pytest.mark.usefixtures("booking", "enrollment")
async def test_household_gets_one_notification_of_all_its_sessions(session, close_branch, head):
    await close_branch()

    [body] = await list_notification_bodies(session, head, NotificationType.CANCELLED_BY_BRANCH)
    assert body.startswith(
        "Power Cycle for Dana (Sat, Jan 16 at 9:00 AM) is cancelled."
        " Winter Basketball for Ava (Sat, Jan 16 at 11:00 AM) is cancelled. Snow."
    )


@pytest.mark.usefixtures("enrollment")
async def test_many_sessions_of_one_title_are_summarized(session, close_branch, head):
    await close_branch(ends_at="2027-02-07T00:00")

    [body] = await list_notification_bodies(session, head, NotificationType.CANCELLED_BY_BRANCH)
    assert body.startswith(
        "Winter Basketball for Ava: 4 sessions from Jan 16 to Feb 6 are cancelled. Snow."
    )


async def test_staff_member_who_also_booked_is_told_once(
    session, branch, close_branch, staff, booking
):
    await create_staff_assignment(session, booking.offering.occurrences[0], staff)
    await create_registration(session, booking.offering, [staff.person])

    await close_branch()

    expected = [f"{branch} is closed on Jan 16"]
    assert await list_unread_titles(session, staff) == expected
    assert await list_mail_subjects(session, staff.email) == expected


async def test_unaffected_member_is_notified_without_mail(session, branch, close_branch, head):
    await close_branch()

    assert await list_unread_titles(session, head) == [f"{branch} is closed on Jan 16"]
    assert await list_mail_subjects(session, head.email) == []


async def test_session_in_progress_keeps_its_roster_and_is_announced(session, branch, head):
    offering = await create_class(session, branch, starts_in=timedelta(minutes=-10))
    registration = await create_registration(session, offering, [head.person])

    await apply_closure(session, build_day_closure(branch, date(2027, 1, 12)))

    [body] = await list_notification_bodies(session, head)
    assert "ends when we close" in body
    assert await get_stored_status(session, registration) == "confirmed"


async def test_statement_count_is_below_the_number_of_sessions(
    session, branch, admin_client, record_statements
):
    start_times = [get_local_time(9)]
    offerings = [await create_class(session, branch, start_times=start_times) for _ in range(60)]
    registrations = [await create_registration(session, offering) for offering in offerings]
    preview = await admin_client.preview_form(CLOSURE_PATH)

    with record_statements() as statements:
        await admin_client.confirm_preview(preview)

    assert await get_stored_status(session, registrations[-1]) == "cancelled"
    assert len(statements) < len(offerings)


@pytest.mark.usefixtures("booking", "enrollment")
async def test_closure_list_names_only_the_own_sessions(close_branch, client, other_client):
    await close_branch()

    [own], [other] = (
        (await client.get("/closures")).json(),
        (await other_client.get("/closures")).json(),
    )

    assert [item["firstNames"] for item in own["affectedSessions"]] == [["Dana"], ["Ava"]]
    assert other["affectedSessions"] == []


async def test_closure_list_omits_past_distant_and_foreign_closures(
    session, client, branch, other_branch
):
    await create_branch_closure(session, branch, starts_in=timedelta(days=-1))
    await create_branch_closure(session, branch, starts_in=timedelta(days=8))
    await create_branch_closure(session, other_branch)

    assert (await client.get("/closures")).json() == []


async def test_worker_sends_every_refund_of_a_large_closure_in_one_run(
    session, gateway, branch, close_branch, run_job
):
    household_count = 2 * MAX_CONCURRENT_CALLS + 1
    offering = await create_class(
        session, branch, start_times=[get_local_time(9)], price_cents=500, capacity=household_count
    )
    for _ in range(household_count):
        user = await create_household_head(session, branch)
        card = await create_card(session, user)
        await create_paid_registration(session, gateway, offering, card, [user.person])
    await close_branch()

    await run_job("send_refunds")

    assert await list_refund_amounts(session) == [500] * household_count
    assert gateway.ledger.calculate_net_cents() == 0
