from datetime import timedelta

import pytest

from dev.factories.billing import create_card, create_card_payment, create_open_invoice
from dev.factories.catalog import create_class, create_space
from dev.factories.incidents import create_incident
from dev.factories.registrations import create_registration
from dev.factories.rentals import create_rental_request, create_rental_terms
from dev.factories.users import create_staff_user
from dev.fake_payment_gateway import CardNumber
from fieldhouse.billing.adjustments import void_invoice
from fieldhouse.billing.desk_payments import record_desk_payment
from fieldhouse.billing.models import PaymentMethod
from fieldhouse.checkout.rental_decisions import approve_rental
from fieldhouse.core.clock import get_current_time
from fieldhouse.incidents.models import IncidentStatus
from fieldhouse.privacy.deletion_requests import request_deletion
from tests.support.admin import read_text


@pytest.fixture
async def declined_invoice(session, gateway, head):
    invoice = await create_open_invoice(session, head, amount_cents=4500)
    card = await create_card(session, head, number=CardNumber.DECLINED)
    await create_card_payment(session, gateway, invoice, card)
    return invoice


@pytest.fixture
async def due_refund(session, head):
    invoice = await create_open_invoice(session, head)
    await pay_in_cash(session, invoice)
    [refund] = await void_invoice(session, invoice=invoice)
    return refund


@pytest.fixture
async def rental_request(session, branch, head):
    space = await create_space(session, branch)
    await create_rental_terms(session, space)
    return await create_rental_request(session, space, head, get_current_time() + timedelta(days=3))


async def pay_in_cash(session, invoice):
    await record_desk_payment(
        session, invoices=[invoice], method=PaymentMethod.CASH, amount_cents=invoice.total_cents
    )


async def read_start_page(client):
    return read_text(await client.get("/admin/"))


async def test_empty_installation_shows_the_setup_steps(global_admin_client):
    assert "1. Add a branch" in await read_start_page(global_admin_client)


async def test_todays_occurrence_shows_how_full_it_is(session, admin_client, branch, head):
    offering = await create_class(session, branch, starts_in=timedelta(hours=1), capacity=12)
    await create_registration(session, offering, [head.person])

    assert "1 of 12" in await read_start_page(admin_client)


@pytest.mark.parametrize(("hours", "expected"), [(-10, False), (-9, True), (14, True), (15, False)])
async def test_today_is_the_branch_local_day(session, admin_client, branch, head, hours, expected):
    await create_class(session, branch, title="Aqua Fit", starts_in=timedelta(hours=hours))

    assert ("Aqua Fit" in await read_start_page(admin_client)) is expected


async def test_rental_request_is_counted(admin_client, rental_request):
    assert "1 Rental request" in await read_start_page(admin_client)


async def test_approved_rental_without_its_deposit_is_listed(session, admin_client, rental_request):
    await approve_rental(session, None, registration_id=rental_request.id)

    assert "Approved rentals not yet paid" in await read_start_page(admin_client)


async def test_incident_is_counted_until_it_is_closed(session, admin_client, branch):
    reporter = await create_staff_user(session, branch)
    await create_incident(session, reporter, status=IncidentStatus.IN_REVIEW)
    await create_incident(session, reporter, status=IncidentStatus.CLOSED)

    assert "1 Open incident" in await read_start_page(admin_client)


async def test_failed_payment_shows_the_amount_still_due(admin_client, declined_invoice):
    assert "Whitfield · $45.00 still due" in await read_start_page(admin_client)


async def test_failed_payment_is_dropped_once_its_invoice_is_paid(
    session, admin_client, declined_invoice
):
    await pay_in_cash(session, declined_invoice)

    assert "0 Failed payments" in await read_start_page(admin_client)


async def test_refund_of_a_desk_payment_is_counted(admin_client, due_refund):
    assert "1 Refund due" in await read_start_page(admin_client)


async def test_deletion_request_is_counted(session, admin_client, head):
    await request_deletion(session, user_id=head.id)

    assert "1 Deletion request" in await read_start_page(admin_client)


async def test_payments_and_rentals_are_hidden_from_other_branch_admin(
    admin_client, admin_account, other_branch, declined_invoice, due_refund, rental_request
):
    admin_account.branches = [other_branch]

    assert "All caught up" in await read_start_page(admin_client)
