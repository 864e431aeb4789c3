from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.factories.catalog import create_class, create_program
from dev.factories.forms import complete_requirements, create_required_form
from dev.factories.records import insert_record
from dev.factories.registrations import create_registration
from dev.factories.users import create_household_head
from fieldhouse.admin.models import AuditEntry
from fieldhouse.billing.models import Invoice, Payment
from fieldhouse.households.models import MembershipStatus, PersonPhoto
from fieldhouse.privacy.models import DeletionRequest
from fieldhouse.visits.models import IS_COUNTED_VISIT, Visit
from tests.support.admin import read_errors, read_input_value, read_text

PATH = "/admin/check-in"
DAY_PASS = {"guest_name": "Sam Ito", "fee_cents": "12", "method": "cash"}


@pytest.fixture
def scan_text(admin_client):
    async def scan_text(text):
        response = await admin_client.submit_form(PATH, {"search": text}, follow_redirects=True)
        return read_text(response)

    return scan_text


@pytest.fixture
def override_path(head, household):
    household.membership_status = MembershipStatus.ON_HOLD
    return f"{PATH}/people/{head.person_id}/override"


@pytest.fixture
async def visitor(session, other_branch):
    return (await create_household_head(session, other_branch)).person


@pytest.fixture
async def unsigned_registration(session, branch, ava):
    program = await create_program(session, branch)
    await create_required_form(session, program)
    return await create_registration(session, program, [ava])


async def list_visitor_ids(session):
    return (await session.scalars(select(Visit.person_id).where(IS_COUNTED_VISIT))).all()


async def undo_only_visit(session, admin_client):
    visit_id = await session.scalar(select(Visit.id))
    return await admin_client.submit_form(f"{PATH}/visits/{visit_id}/undo")


async def test_scan_admits_the_card_holder(head, scan_text):
    text = await scan_text(head.person.member_number)

    assert f"Checked in 9:00 AM {head.person}" in text
    assert "1 visit today" in text


@pytest.mark.parametrize("search", ["ava whit", "312-555-0199"])
async def test_search_lists_matches_without_admitting(session, ava, scan_text, search):
    ava.phone = "(312) 555-0199"

    assert ava.full_name in await scan_text(search)
    assert await list_visitor_ids(session) == []


async def test_unknown_card_is_not_admitted(scan_text):
    assert "Not admitted No member found" in await scan_text("0000000000")


async def test_overlong_scan_gets_an_error(scan_text):
    assert "Use 100 characters or fewer." in await scan_text("1" * 101)


async def test_overdue_balance_is_shown(head, invoice, scan_text):
    invoice.due_date -= timedelta(days=9)

    assert "$45.00 is overdue Since Jan 3" in await scan_text(head.person.member_number)


async def test_unsigned_form_is_shown(ava, unsigned_registration, scan_text):
    assert "Liability waiver is not signed" in await scan_text(ava.member_number)


async def test_signed_form_is_not_shown(session, head, ava, unsigned_registration, scan_text):
    await complete_requirements(session, unsigned_registration, head)

    assert "not signed" not in await scan_text(ava.member_number)


async def test_household_is_listed_with_todays_bookings(session, branch, head, ava, scan_text):
    lesson = await create_class(session, branch, title="Swim", starts_in=timedelta(hours=7))
    await create_registration(session, lesson, [ava])

    assert "Ava · 9 · Swim at 4:00 PM" in await scan_text(head.person.member_number)


async def test_listed_person_is_admitted_with_one_request(session, admin_client, ava):
    await admin_client.submit_form(f"{PATH}/people/{ava.id}")

    assert await list_visitor_ids(session) == [ava.id]


async def test_denial_names_its_reason(head, override_path, scan_text):
    text = await scan_text(head.person.member_number)

    assert f"Not admitted {head.person} Membership is on hold" in text


async def test_override_admits_and_is_logged(session, admin_client, head, override_path):
    await admin_client.submit_form(override_path, {"reason": "Collecting a child"})

    assert await list_visitor_ids(session) == [head.person_id]
    assert await session.scalar(select(AuditEntry.details)) == "On hold: Collecting a child"


async def test_override_needs_a_reason(session, admin_client, override_path):
    response = await admin_client.submit_form(override_path, {"reason": " "})

    assert read_errors(response) == ["This is required."]
    assert await list_visitor_ids(session) == []


@pytest.mark.parametrize("code", ["00400103", "A-1042"])
async def test_scanned_card_is_not_an_override_reason(session, admin_client, override_path, code):
    response = await admin_client.submit_form(override_path, {"reason": code})

    assert read_errors(response) == ["This looks like a scanned card. Type the reason."]
    assert await list_visitor_ids(session) == []


async def test_deletion_anonymizes_visit_and_override(
    session, admin_client, branch, head, override_path
):
    await admin_client.submit_form(override_path, {"reason": "Physiotherapy"})
    request = await insert_record(session, DeletionRequest, {"user": head, "branch": branch})

    await admin_client.submit_form(
        f"/admin/deletion-requests/{request.id}/complete", {"is_confirmed": "y"}
    )

    assert await list_visitor_ids(session) == [None]
    assert await session.scalar(select(AuditEntry.details).filter_by(action="Admit anyway")) == ""


async def test_undone_visit_is_not_counted(session, admin_client, head, scan_text):
    await scan_text(head.person.member_number)

    await undo_only_visit(session, admin_client)

    assert "0 visits today" in read_text(await admin_client.get(PATH))


async def test_visit_to_another_branch_cannot_be_undone(session, admin_client, other_branch):
    session.add(Visit(branch_id=other_branch.id))

    assert (await undo_only_visit(session, admin_client)).status_code == 404


async def test_card_of_another_branch_is_admitted(visitor, scan_text):
    assert "Checked in 9:00 AM" in await scan_text(visitor.member_number)


async def test_member_of_another_branch_is_hidden_without_a_card(admin_client, visitor):
    assert (await admin_client.get(f"{PATH}?person={visitor.id}")).status_code == 404


async def test_photo_is_served_to_the_desk(session, admin_client, ava):
    session.add(PersonPhoto(person_id=ava.id, content=b"jpeg"))

    assert (await admin_client.get(f"{PATH}/people/{ava.id}/photo")).content == b"jpeg"


@pytest.mark.parametrize("page", ["check-in?person=", "people/details/", "safety-sheets/details/"])
async def test_page_shows_the_photo(session, admin_client, ava, page):
    session.add(PersonPhoto(person_id=ava.id, content=b"jpeg"))

    response = await admin_client.get(f"/admin/{page}{ava.id}")

    assert f'src="{PATH}/people/{ava.id}/photo"' in response.text


async def test_day_pass_records_a_visit_and_a_payment(session, admin_client, admin_account):
    response = await admin_client.submit_form(f"{PATH}/day-pass", DAY_PASS, follow_redirects=True)

    payment = await session.scalar(select(Payment))
    assert "Day pass: Sam Ito" in read_text(response)
    assert (payment.household_id, payment.amount_cents, payment.clerk_id) == (
        None,
        1200,
        admin_account.id,
    )


async def test_free_day_pass_has_no_invoice(session, admin_client):
    await admin_client.submit_form(f"{PATH}/day-pass", DAY_PASS | {"fee_cents": "0"})

    assert (await session.scalars(select(Visit.invoice_id))).all() == [None]


async def test_day_pass_form_offers_the_last_fee(admin_client):
    await admin_client.submit_form(f"{PATH}/day-pass", DAY_PASS)

    assert read_input_value(await admin_client.get(f"{PATH}/day-pass"), "fee_cents") == "12.00"


async def test_scanned_card_sells_no_day_pass(session, admin_client):
    values = DAY_PASS | {"guest_name": "00400103"}

    response = await admin_client.submit_form(f"{PATH}/day-pass", values)

    assert read_errors(response) == ["This looks like a scanned card. Type the guest's name."]
    assert await list_visitor_ids(session) == []


async def test_invalid_fee_saves_nothing(session, admin_client):
    response = await admin_client.submit_form(f"{PATH}/day-pass", DAY_PASS | {"fee_cents": "-5"})

    assert read_errors(response) == ["Enter an amount, like 45 or 45.50."]
    assert await list_visitor_ids(session) == []


async def test_undoing_a_day_pass_cancels_the_sale(session, admin_client):
    await admin_client.submit_form(f"{PATH}/day-pass", DAY_PASS)

    await undo_only_visit(session, admin_client)

    assert await session.scalar(select(Payment.status)) == "reversed"
    assert await session.scalar(select(Invoice.status)) == "void"
