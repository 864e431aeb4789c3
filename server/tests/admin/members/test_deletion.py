from datetime import date, timedelta

import pytest
from sqlalchemy import delete, select, text

from dev.factories.attendance import add_mark
from dev.factories.billing import create_card, create_open_invoice
from dev.factories.catalog import create_class, create_program, create_space
from dev.factories.checkout import create_paid_registration
from dev.factories.forms import create_required_form
from dev.factories.health import create_contact, create_health_record, create_immunization
from dev.factories.households import create_child, create_person
from dev.factories.incidents import create_incident
from dev.factories.notifications import create_notification
from dev.factories.records import insert_record
from dev.factories.registrations import create_registration
from dev.factories.rentals import create_rental_request, create_rental_terms
from dev.factories.uploads import create_upload
from dev.factories.users import create_user
from fieldhouse.billing.models import Card, Invoice, InvoiceLine, Payment
from fieldhouse.billing.notifications import describe_payment_method
from fieldhouse.billing.sweeps import purge_cards
from fieldhouse.catalog.models import Occurrence
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import Base
from fieldhouse.health.models import HealthRecord
from fieldhouse.incidents.follow_up import record_follow_up
from fieldhouse.mail.models import OutboxMessage
from fieldhouse.privacy.models import DeletionRequest
from fieldhouse.rentals.models import Rental
from fieldhouse.uploads.cleanup import delete_unattached_uploads
from fieldhouse.uploads.storage import get_upload_path
from tests.support.admin import read_errors, read_text


@pytest.fixture
async def child(session, household):
    return await create_child(session, household, first_name="Ximena")


@pytest.fixture
async def spouse(session, household):
    person = await create_person(
        session,
        household,
        email="marcus@example.org",
        phone="(312) 555-0177",
        date_of_birth=date(1984, 6, 17),
    )
    return await create_user(session, person)


@pytest.fixture
def create_history(session, gateway, clock, branch, head, child):
    """Return a function that creates a week-old record of each kind for `user`."""

    async def create_history(user):
        name = user.person.full_name
        program = await create_program(session, branch, min_age=None, max_age=None)
        await create_required_form(session, program)
        await create_health_record(session, user.person, conditions="Hypertension")
        await create_health_record(session, child, conditions="Asthma")
        await create_contact(session, child, name=name, phone="(312) 555-0177")
        card = await create_card(session, user)
        await create_paid_registration(session, gateway, program, card, [user.person, child])
        occurrence = await session.scalar(select(Occurrence))
        add_mark(session, occurrence, child, head).pickup_adult_name = name
        await create_notification(session, head, title=f"{name} picked up Ximena")
        space = await create_space(session, branch)
        await create_rental_terms(session, space)
        starts_at = get_current_time() + timedelta(days=3)
        await create_rental_request(session, space, user, starts_at, purpose=f"Party for {name}")
        incident = await create_incident(session, user, branch_id=branch.id, people_involved=name)
        await record_follow_up(
            session, incident=incident, author_id=user.id, author_name=name, text=name.upper()
        )
        clock.move_to(program.ends_at + timedelta(days=7))

    return create_history


@pytest.fixture
def complete_deletion(session, create_admin_client, admin_account, branch):
    """Return a function that requests the deletion of `user` and completes it as an admin."""

    async def complete_deletion(user, *, is_confirmed="y"):
        request = await insert_record(session, DeletionRequest, {"user": user, "branch": branch})
        client = await create_admin_client(admin_account)
        # Puts the user's address in the audit log and in the mail outbox.
        await client.submit_form(f"/admin/logins/{user.id}/password-reset")
        response = await client.submit_form(
            f"/admin/deletion-requests/{request.id}/complete", {"is_confirmed": is_confirmed}
        )
        # Delivery deletes the confirmation, which names the erased people.
        await session.execute(delete(OutboxMessage).filter_by(subject="Your data has been deleted"))
        return response

    return complete_deletion


async def find_tables_containing(session, *terms):
    patterns = {"patterns": [f"%{term}%" for term in terms]}
    query = 'SELECT count(*) FROM "{}" AS record WHERE record::text ILIKE ANY(:patterns)'
    return {
        name
        for name in Base.metadata.tables
        if await session.scalar(text(query.format(name)), patterns)
    }


async def test_heads_request_removes_the_household_from_every_table(
    session, head, household, child, create_history, complete_deletion
):
    await create_history(head)
    names = ["Dana", "Ximena", "Whitfield"]
    terms = [*names, head.email, household.number, child.member_number, "Asthma", "Hypertension"]
    assert len(await find_tables_containing(session, *terms)) >= 12

    await complete_deletion(head)

    assert await find_tables_containing(session, *terms) == set()


async def test_other_adults_request_removes_them_from_every_table(
    session, spouse, create_history, complete_deletion
):
    await create_history(spouse)
    terms = ["Marcus", "555-0177", "1984-06-17", spouse.person.member_number, "Hypertension"]
    assert len(await find_tables_containing(session, *terms)) >= 10

    await complete_deletion(spouse)

    assert await find_tables_containing(session, *terms) == set()


async def test_name_is_removed_from_an_incident_at_a_visited_branch(
    session, clock, staff, spouse, other_branch, complete_deletion
):
    program = await create_program(session, other_branch)
    await create_registration(session, program, [spouse.person])
    await create_incident(
        session, staff, branch_id=other_branch.id, people_involved=spouse.person.full_name
    )
    clock.move_to(program.ends_at)

    await complete_deletion(spouse)

    assert await find_tables_containing(session, "Marcus") == set()


async def test_other_adults_request_keeps_the_rest_of_the_household(
    session, client, spouse, create_history, complete_deletion
):
    await create_history(spouse)

    await complete_deletion(spouse)

    assert (await client.get("/me")).json()["lastName"] == "Whitfield"
    assert (await session.scalars(select(HealthRecord.conditions))).all() == ["Asthma"]


async def test_invoices_keep_their_amounts(session, head, create_history, complete_deletion):
    await create_history(head)
    statement = (
        select(Invoice.number, Invoice.paid_cents, InvoiceLine.amount_cents)
        .join(Invoice.lines)
        .order_by(InvoiceLine.id)
    )
    expected = (await session.execute(statement)).all()

    response = await complete_deletion(head)

    assert response.status_code == 303
    assert (await session.execute(statement)).all() == expected != []


async def test_rental_purpose_is_erased(session, spouse, create_history, complete_deletion):
    await create_history(spouse)

    await complete_deletion(spouse)

    assert await session.scalar(select(Rental.purpose)) == "Deleted"


async def test_card_data_is_removed(session, gateway, spouse, create_history, complete_deletion):
    await create_history(spouse)

    await complete_deletion(spouse)
    await purge_cards(session, gateway)

    payment = await session.scalar(select(Payment).execution_options(populate_existing=True))
    assert str(describe_payment_method(payment)) == "Card"
    assert await session.scalar(select(Card.id)) is None


async def test_files_are_deleted_by_the_next_upload_sweep(
    session, settings, clock, head, child, complete_deletion
):
    upload = await create_upload(session, settings, head)
    await create_immunization(session, child, upload=upload)
    clock.shift(timedelta(days=2))

    await complete_deletion(head)
    await delete_unattached_uploads(session, settings)

    assert not get_upload_path(settings, upload).exists()


async def test_deleted_member_is_signed_out(client, head, complete_deletion):
    await complete_deletion(head)

    assert (await client.get("/me")).status_code == 401


async def test_closed_household_says_why_it_is_empty(
    admin_client, head, household, complete_deletion
):
    await complete_deletion(head)

    response = await admin_client.get(f"/admin/households/details/{household.id}")

    assert "This household's data was deleted at its request." in read_text(response)


async def test_name_with_pattern_characters_is_redacted_literally(
    session, head, spouse, complete_deletion
):
    spouse.person.first_name = "J. (Jay"
    await create_open_invoice(session, head, description="Locker: J. (Jay")

    await complete_deletion(spouse)

    assert await session.scalar(select(Invoice.description)) == "Locker: Deleted member"


async def test_deletion_needs_the_confirmation(head, complete_deletion):
    response = await complete_deletion(head, is_confirmed="")

    assert read_errors(response) == ["Check the box to continue."]


async def test_heads_request_cannot_delete_another_adults_login(head, spouse, complete_deletion):
    response = await complete_deletion(head)

    assert "Marcus Whitfield has their own login." in read_errors(response)[0]


async def test_open_invoice_defers_the_heads_request(session, head, complete_deletion):
    invoice = await create_open_invoice(session, head)

    response = await complete_deletion(head)

    assert invoice.number in read_errors(response)[0]


async def test_upcoming_registration_defers_the_request(
    session, branch, head, child, complete_deletion
):
    await create_registration(session, await create_class(session, branch, title="Judo"), [child])

    response = await complete_deletion(head)

    assert "Ximena is still signed up for Judo." in read_errors(response)[0]


async def test_page_lists_blockers_without_titles_of_other_branches(
    session, admin_client, branch, other_branch, head, child
):
    judo = await create_class(session, other_branch, title="Judo")
    await create_registration(session, judo, [child])
    request = await insert_record(session, DeletionRequest, {"user": head, "branch": branch})

    response = await admin_client.get(f"/admin/deletion-requests/details/{request.id}")

    assert "Ximena is still signed up for something at another branch." in read_text(response)
