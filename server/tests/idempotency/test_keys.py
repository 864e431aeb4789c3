from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import select, text

from fieldhouse.core.errors import ConflictError
from fieldhouse.idempotency.keys import (
    KEY_RETENTION,
    IdempotentWrite,
    delete_expired_keys,
    get_or_close_key,
)
from fieldhouse.idempotency.models import IdempotencyKey
from tests.support.errors import get_error
from tests.support.incidents import list_incident_ids, post_incident
from tests.support.races import run_interleaved

pytestmark = pytest.mark.usefixtures("session")

KEY = "key-1"
HEADERS = {"Idempotency-Key": KEY}
CONTACT = {"name": "Ruth Okafor", "phone": "(312) 555-0177", "relationship": "Aunt"}
USER_ID = uuid4()

look_up_key = partial(get_or_close_key, user_id=USER_ID, key=KEY)


def build_write():
    return IdempotentWrite(user_id=USER_ID, key=KEY, operation="create_incident", fingerprint="1")


async def get_outcome_status(client):
    return (await client.put(f"/outcomes/{KEY}")).json()["status"]


async def post_contact(client, person_id):
    body = CONTACT | {"isEmergency": True, "isPickup": False}
    return await client.post(f"/persons/{person_id}/contacts", json=body, headers=HEADERS)


async def test_lookup_of_an_unknown_key_reports_not_applied(staff_client):
    assert await get_outcome_status(staff_client) == "not_applied"


async def test_request_with_a_closed_key_changes_nothing(staff_client):
    await get_outcome_status(staff_client)

    await post_incident(staff_client, idempotency_key=KEY)

    assert await list_incident_ids(staff_client) == []


async def test_lookup_of_a_refused_request_reports_not_applied(staff_client):
    await post_incident(staff_client, idempotency_key=KEY, sessionId=str(uuid4()))

    assert await get_outcome_status(staff_client) == "not_applied"


async def test_refused_request_leaves_its_key_free(staff_client):
    await post_incident(staff_client, idempotency_key=KEY, sessionId=str(uuid4()))

    assert (await post_incident(staff_client, idempotency_key=KEY)).status_code == 201


async def test_lookup_does_not_find_another_users_key(client, staff_client):
    await post_incident(staff_client, idempotency_key=KEY)

    assert await get_outcome_status(client) == "not_applied"


async def test_lookup_does_not_close_another_users_key(client, staff_client):
    await get_outcome_status(client)

    assert (await post_incident(staff_client, idempotency_key=KEY)).status_code == 201


async def test_key_of_another_operation_is_refused(staff_client, staff):
    await post_incident(staff_client, idempotency_key=KEY)

    response = await post_contact(staff_client, staff.person_id)

    assert get_error(response) == (422, "idempotency_key_reused")


async def test_lookup_of_a_deleted_record_reports_result_unavailable(client, head):
    contact = (await post_contact(client, head.person_id)).json()
    await client.delete(f"/contacts/{contact['id']}")

    assert await get_outcome_status(client) == "result_unavailable"


async def test_stored_key_holds_no_part_of_the_body(session, client, head):
    await post_contact(client, head.person_id)

    stored_row = await session.scalar(text("SELECT keys::text FROM idempotency_keys AS keys"))

    assert [value for value in CONTACT.values() if value in stored_row] == []


async def test_recorded_ids_replace_the_expected_ones(session):
    write, result_ids = build_write(), [uuid4(), uuid4()]
    await write.claim_key(session, uuid4())

    write.record_result(result_ids[0])
    write.record_result(result_ids[1])

    assert await session.scalar(select(IdempotencyKey.result_ids)) == result_ids


async def test_lookup_waits_for_a_write_in_progress(session_factory):
    _, stored_key = await run_interleaved(session_factory, build_write().claim_key, look_up_key)

    assert stored_key.operation == "create_incident"


async def test_write_that_races_with_its_lookup_is_refused(session_factory):
    with pytest.raises(ConflictError, match="idempotency_key_closed"):
        await run_interleaved(session_factory, look_up_key, build_write().claim_key)


async def test_only_one_of_two_concurrent_requests_claims_the_key(session_factory):
    claims = await run_interleaved(
        session_factory, build_write().claim_key, build_write().claim_key
    )

    assert claims == (True, False)


@pytest.mark.parametrize(
    ("age", "expected_keys"), [(KEY_RETENTION, [KEY]), (KEY_RETENTION + timedelta(hours=1), [])]
)
async def test_cleanup_deletes_only_expired_keys(session, clock, age, expected_keys):
    await build_write().claim_key(session)
    clock.shift(age)

    await delete_expired_keys(session)

    assert (await session.scalars(select(IdempotencyKey.key))).all() == expected_keys
