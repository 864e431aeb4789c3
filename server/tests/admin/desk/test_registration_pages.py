import asyncio

import pytest
from sqlalchemy import func, select

from dev.factories.admin import create_admin
from dev.factories.catalog import create_event
from dev.factories.checkout import create_hold, create_paid_registration
from dev.factories.forms import build_question, create_required_form
from dev.factories.households import create_household, create_person
from dev.factories.registrations import create_registration
from fieldhouse.admin.models import AdminRole
from fieldhouse.billing.models import Invoice
from fieldhouse.catalog.form_models import QuestionType
from fieldhouse.catalog.forms import publish_form_version
from fieldhouse.registrations.models import FormSignature, Participant, Registration
from fieldhouse.registrations.states import RegistrationStatus
from fieldhouse.tickets.models import Ticket
from tests.support.admin import read_errors, read_text
from tests.support.desk import open_form, submit_and_read


@pytest.fixture
def register_path(program, household):
    return f"/admin/rosters/{program.id}/register?household={household.number}"


@pytest.fixture
async def paid_registration(session, gateway, program, card, ava, theo):
    return await create_paid_registration(session, gateway, program, card, [ava, theo])


async def test_offering_list_keeps_the_chosen_household(admin_client, household, register_path):
    response = await admin_client.get(f"/admin/rosters/list?household={household.number}")

    assert register_path in response.text


async def test_registration_is_confirmed_with_an_open_invoice(
    admin_client, client, ava, theo, register_path
):
    await admin_client.submit_form(register_path, {"person_ids": [ava.id, theo.id]})

    [registration] = (await client.get("/registrations")).json()["items"]
    assert (registration["status"], registration["balanceCents"]) == ("confirmed", 8000)


async def test_concurrent_registrations_create_one_invoice(
    session, admin_client, ava, register_path
):
    data = {"person_ids": [ava.id]}

    await asyncio.gather(*(admin_client.submit_form(register_path, data) for _ in range(3)))

    assert (await session.scalars(select(Invoice.total_cents))).all() == [4000]


async def test_form_says_why_a_person_cannot_take_part(admin_client, program, theo, register_path):
    program.min_age = 8

    text = read_text(await admin_client.get(register_path))

    assert "Theo Whitfield · Will be 5 on Jan 26. This is for ages 8 and up." in text


async def test_registration_requires_a_person(admin_client, register_path):
    response = await admin_client.submit_form(register_path)

    assert read_errors(response) == ["Choose at least one person."]


async def test_person_of_another_household_is_refused(session, admin_client, branch, register_path):
    person = await create_person(session, await create_household(session, branch))

    response = await admin_client.submit_form(register_path, {"person_ids": [person.id]})

    assert response.status_code == 422
    assert await session.scalar(select(Registration)) is None


async def test_full_program_is_refused(admin_client, program, ava, register_path):
    program.capacity = 0

    response = await admin_client.submit_form(register_path, {"person_ids": [ava.id]})

    assert read_errors(response) == ["Winter Basketball is full. You can join the waitlist."]


async def test_full_program_can_be_waitlisted(admin_client, program, ava, register_path):
    program.capacity = 0

    text = await submit_and_read(
        admin_client, register_path, {"person_ids": [ava.id], "join_waitlist": "y"}
    )

    assert "Added Ava to the waitlist." in text
    assert "Waitlist position 1" in text


async def test_event_registration_issues_guest_tickets(
    session, admin_client, branch, household, ava
):
    event = await create_event(session, branch)

    await admin_client.submit_form(
        f"/admin/rosters/{event.id}/register?household={household.number}",
        {"person_ids": [ava.id], "guest_count": "2"},
    )

    assert await session.scalar(select(func.count(Ticket.id))) == 3


@pytest.mark.parametrize(("charge", "expected_net_cents"), [("remove", 0), ("keep", 8000)])
async def test_cancellation_refunds_unless_the_charge_is_kept(
    session, admin_client, gateway, paid_registration, charge, expected_net_cents
):
    path = f"/admin/registrations/{paid_registration.id}/cancel"

    await admin_client.submit_form(path, {"charge": charge})

    assert await session.scalar(select(Registration.status)) is RegistrationStatus.CANCELLED
    assert gateway.ledger.calculate_net_cents() == expected_net_cents


async def test_registration_without_an_invoice_is_cancelled(session, admin_client, program, ava):
    registration = await create_registration(session, program, [ava])
    path = f"/admin/registrations/{registration.id}/cancel"

    await admin_client.submit_form(path, await open_form(admin_client, path))

    assert await session.scalar(select(Registration.status)) is RegistrationStatus.CANCELLED


async def test_withdrawal_keeps_the_other_participant(
    session, admin_client, paid_registration, ava, theo
):
    path = f"/admin/registrations/{paid_registration.id}/withdraw"

    await admin_client.submit_form(path, {"person_id": theo.id})

    assert (await session.scalars(select(Participant.person_id))).all() == [ava.id]


async def test_concurrent_withdrawals_refund_one_share(
    admin_client, gateway, paid_registration, theo
):
    path = f"/admin/registrations/{paid_registration.id}/withdraw"

    await asyncio.gather(
        *(admin_client.submit_form(path, {"person_id": theo.id}) for _ in range(3))
    )

    assert gateway.ledger.calculate_net_cents() == 4000


@pytest.mark.parametrize(
    ("term", "is_listed"),
    [("theo", True), ("basket", True), ("{household.number}", True), ("pottery", False)],
)
async def test_search_matches_the_member_or_the_title(
    admin_client, household, paid_registration, term, is_listed
):
    response = await admin_client.get(
        "/admin/registrations/list", params={"search": term.format(household=household)}
    )

    assert (str(paid_registration.id) in response.text) is is_listed


async def test_unsigned_form_is_marked(session, admin_client, program, ava):
    await create_required_form(session, program)
    registration = await create_registration(session, program, [ava])

    response = await admin_client.get(f"/admin/registrations/details/{registration.id}")

    assert "Liability waiver Version 1 Ava Whitfield Not signed" in read_text(response)


@pytest.fixture
async def superseded_signature(session, program, head, ava):
    question = build_question("swims", QuestionType.YES_NO, "Can they swim?")
    form = await create_required_form(session, program, body="First text.", questions=[question])
    await create_hold(session, program, head, [ava])
    await publish_form_version(session, form_id=form.id, body="Second text.", questions=[])
    return await session.scalar(select(FormSignature))


async def test_registration_links_a_signature_of_an_earlier_version(
    admin_client, superseded_signature
):
    path = f"/admin/registrations/details/{superseded_signature.registration_id}"

    assert str(superseded_signature.id) in (await admin_client.get(path)).text


async def test_signed_form_shows_the_text_and_answers_as_signed(admin_client, superseded_signature):
    response = await admin_client.get(f"/admin/signed-forms/details/{superseded_signature.id}")

    assert "First text. Answers Question Answer Can they swim? Yes" in read_text(response)


@pytest.mark.parametrize(
    ("charge", "expected_status"),
    [("remove", RegistrationStatus.CONFIRMED), ("keep", RegistrationStatus.CANCELLED)],
)
async def test_front_desk_cancels_a_paid_registration_only_without_a_refund(
    session, create_admin_client, paid_registration, charge, expected_status
):
    client = await create_admin_client(await create_admin(session, role=AdminRole.FRONT_DESK))

    await client.submit_form(
        f"/admin/registrations/{paid_registration.id}/cancel", {"charge": charge}
    )

    assert await session.scalar(select(Registration.status)) is expected_status
