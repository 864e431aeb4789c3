"""Every write that is unsafe to repeat takes an Idempotency-Key, and each behaves the same way."""

import json

import pytest

from dev.factories.registrations import create_registration
from fieldhouse.tickets.models import Ticket
from tests.support.errors import get_error
from tests.support.operations import OPERATIONS, send_request
from tests.support.sample_requests import build_request

# The POST operations that need no key, with the reason.
KEYLESS_OPERATIONS = {
    "issueTokens": "A code is single-use, and there is no caller to scope a key to.",
    "refreshTokens": "A refresh token stays valid until its successor is used.",
    "revokeToken": "It sets a state.",
    "markNotificationRead": "It sets a state.",
    "registerDevice": "It sets a state.",
    "uploadFile": "A file that no record holds is deleted.",
    "syncMarks": "Each mark has its own clientId.",
    "createCard": "Card data must not be fingerprinted. A repeated card is saved once.",
}
KEYED_OPERATION_IDS = [
    operation_id
    for operation_id, operation in OPERATIONS.items()
    if any(parameter["name"] == "Idempotency-Key" for parameter in operation.get("parameters", []))
]
OUTCOME_PATH = "/outcomes/request-1"


@pytest.fixture(params=KEYED_OPERATION_IDS)
def operation_id(request):
    return request.param


@pytest.fixture
def refresh_client(session, staff, create_client):
    """Return a function that creates a client with a current token, which a write can revoke."""

    async def refresh_client():
        await session.refresh(staff, ["auth_subject"])
        return create_client(staff)

    return refresh_client


@pytest.fixture
async def send_write(session, staff, refresh_client, branch_records, record_ids, operation_id):
    registration = await create_registration(session, branch_records["event"], [staff.person])
    session.add(
        Ticket(registration_id=registration.id, person_id=staff.person_id, code="ticket-code")
    )

    async def send_write():
        request = build_request(operation_id, record_ids)
        return await send_request(await refresh_client(), operation_id, request)

    return send_write


def test_every_post_takes_a_key_or_has_a_reason():
    post_ids = {name for name, operation in OPERATIONS.items() if operation["method"] == "POST"}

    assert post_ids - set(KEYED_OPERATION_IDS) == set(KEYLESS_OPERATIONS)


def test_operation_with_a_key_receives_no_card_data(operation_id):
    assert "CardCreate" not in str(OPERATIONS[operation_id].get("requestBody"))


async def test_duplicate_request_returns_the_first_result(send_write):
    first_response = (await send_write()).raise_for_status()

    second_response = await send_write()

    assert second_response.text == first_response.text


async def test_lookup_returns_the_lost_response(refresh_client, send_write, operation_id):
    lost_response = (await send_write()).raise_for_status()

    client = await refresh_client()
    outcome = (await client.put(OUTCOME_PATH)).json()

    assert outcome == {
        "status": "applied",
        "operationId": operation_id,
        "result": json.loads(lost_response.text or "null"),
    }


async def test_request_that_arrives_after_its_lookup_is_refused(staff_client, send_write):
    await staff_client.put(OUTCOME_PATH)

    assert get_error(await send_write()) == (409, "idempotency_key_closed")
