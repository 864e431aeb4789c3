from datetime import timedelta

from dev.factories.catalog import create_event
from dev.factories.users import create_staff_user
from fieldhouse.core.clock import get_current_time
from tests.support.registrations import post_cancellation
from tests.support.tickets import scan_code


async def test_first_scan_admits_the_holder(staff_client, event, ticket, head):
    result = await scan_code(staff_client, event, ticket.code)

    assert result["outcome"] == "admitted"
    assert result["ticket"]["holderName"] == head.person.full_name


async def test_scan_time_appears_on_the_members_ticket(staff_client, client, event, ticket):
    await scan_code(staff_client, event, ticket.code)

    response = await client.get(f"/registrations/{ticket.registration_id}")

    assert response.json()["tickets"][0]["scannedAt"] == "2027-01-12T15:00:00Z"


async def test_second_scan_reports_the_first(staff_client, staff, event, ticket, clock):
    staff.person.first_name, staff.person.last_name = "Rosa", "Ortega"
    await scan_code(staff_client, event, ticket.code)
    clock.shift(timedelta(minutes=10))

    result = await scan_code(staff_client, event, ticket.code)

    assert result["outcome"] == "already_scanned"
    assert result["previousScan"] == {
        "scannedAt": "2027-01-12T15:00:00Z",
        "scannedByName": "Rosa Ortega",
    }


async def test_retry_with_the_same_key_is_still_admitted(staff_client, event, ticket):
    await scan_code(staff_client, event, ticket.code, idempotency_key="scan-1")

    result = await scan_code(staff_client, event, ticket.code, idempotency_key="scan-1")

    assert result["outcome"] == "admitted"


async def test_another_users_key_is_not_a_retry(
    session, create_client, staff_client, branch, event, ticket
):
    other_client = create_client(await create_staff_user(session, branch))
    await scan_code(staff_client, event, ticket.code, idempotency_key="scan-1")

    result = await scan_code(other_client, event, ticket.code, idempotency_key="scan-1")

    assert result["outcome"] == "already_scanned"


async def test_ticket_of_a_cancelled_registration_is_refused(
    staff_client, client, event, registration, ticket
):
    await post_cancellation(client, registration)

    result = await scan_code(staff_client, event, ticket.code)

    assert result["outcome"] == "cancelled"


async def test_withdrawn_ticket_is_refused(staff_client, event, ticket):
    ticket.cancelled_at = get_current_time()

    result = await scan_code(staff_client, event, ticket.code)

    assert result["outcome"] == "cancelled"


async def test_ticket_for_another_event_names_its_event(session, staff_client, branch, ticket):
    other_event = await create_event(session, branch, title="Swim", starts_in=timedelta(hours=1))

    result = await scan_code(staff_client, other_event, ticket.code)

    assert result["outcome"] == "wrong_event"
    assert result["ticket"]["eventTitle"] == "Family Movie Night"


async def test_scan_at_the_wrong_event_leaves_the_ticket_unused(
    session, staff_client, branch, event, ticket
):
    other_event = await create_event(session, branch, starts_in=timedelta(hours=1))
    await scan_code(staff_client, other_event, ticket.code)

    result = await scan_code(staff_client, event, ticket.code)

    assert result["outcome"] == "admitted"


async def test_unrelated_qr_code_is_unknown(staff_client, event):
    result = await scan_code(staff_client, event, "https://example.org/menu")

    assert result == {
        "outcome": "unknown_code",
        "ticket": None,
        "previousScan": None,
        "checkIn": None,
    }


async def test_lookup_of_a_refused_scan_reports_not_applied(staff_client, event, ticket):
    await scan_code(staff_client, event, ticket.code)
    await scan_code(staff_client, event, ticket.code, idempotency_key="scan-2")

    outcome = (await staff_client.put("/outcomes/scan-2")).json()

    assert outcome["status"] == "not_applied"
