"""Another household's id is refused in every path, query string and body."""

import pytest

from dev.factories.users import create_staff_user
from tests.support.key_paths import format_key_path, list_fields, replace_field
from tests.support.operations import send_request
from tests.support.sample_records import create_household_records, get_record_ids
from tests.support.sample_requests import SAMPLE_REQUESTS, build_request

# Every other placeholder is private. tests/test_staff_roles.py covers the staff's records.
SHARED_PLACEHOLDERS = {
    "$branch",
    "$camp_occurrence",
    "$camp_day",
    "$camper",
    "$camper_file",
    "$class",
    "$class_occurrence",
    "$event",
    "$extra",
    "$form",
    "$group",
    "$incident",
    "$incident_photo",
    "$member_number",
    "$next_camp",
    "$occurrence",
    "$program",
    "$program_photo",
    "$refresh_token",
    "$closure",
    "$space",
    "$update",
    "$walk_in",
}
OPERATION_IDS = [
    operation_id
    for operation_id, request in SAMPLE_REQUESTS.items()
    if any(
        "$" in str(value) and value not in SHARED_PLACEHOLDERS for _, value in list_fields(request)
    )
]


@pytest.fixture
async def foreign_ids(session, settings, gateway, branch, branch_records):
    head = await create_staff_user(session, branch)
    return get_record_ids(
        await create_household_records(session, settings, gateway, head, branch_records)
    )


def build_foreign_requests(operation_id, record_ids, foreign_ids):
    """Return, by field, the requests with one foreign id, and the request with all of them."""
    own_request = build_request(operation_id, record_ids)
    foreign_request = build_request(operation_id, record_ids | foreign_ids)
    return {"all": foreign_request} | {
        format_key_path(key_path): replace_field(own_request, key_path, value)
        for key_path, value in list_fields(foreign_request)
        if (key_path, value) not in list_fields(own_request)
    }


def is_refused(response):
    if response.url.path == "/attendance":
        # A pickup by a foreign contact is stored as flagged, without revealing the name.
        return len(response.json()["rejections"]) == 1 or "A removed contact" in response.text
    return response.status_code == 404


@pytest.mark.parametrize("operation_id", OPERATION_IDS)
async def test_only_the_callers_own_ids_are_accepted(
    staff_client, record_ids, foreign_ids, operation_id
):
    foreign_requests = build_foreign_requests(operation_id, record_ids, foreign_ids)

    foreign_responses = {
        field: await send_request(staff_client, operation_id, request)
        for field, request in foreign_requests.items()
    }
    own_response = await send_request(
        staff_client, operation_id, build_request(operation_id, record_ids)
    )

    assert {
        field: item.text for field, item in foreign_responses.items() if not is_refused(item)
    } == {}
    assert own_response.is_success, own_response.text
