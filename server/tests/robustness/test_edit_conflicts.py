"""Every route that replaces stored values accepts a `version`. A new one fails until it does."""

import pytest

from tests.support.errors import get_error
from tests.support.key_paths import list_fields, replace_field
from tests.support.operations import OPERATIONS, send_request
from tests.support.sample_requests import SAMPLE_REQUESTS, build_request

UNVERSIONED_REASONS = {
    "acknowledgeGuardianSummary": "has no body",
    "addFavorite": "has no body",
    "createCalendarSubscription": "has no body",
    "logDose": "appends an entry or retracts it once",
    "lookUpOutcome": "closes an idempotency key and edits no record",
    "requestDeletion": "has no body",
    "saveCard": "has no body",
    "setDefaultCard": "has no body",
    "setDuesAutopay": "sets one value that only the card's owner can change",
    "setPurchaseAutopay": "sets one value that only the card's owner can change",
    "skipWeeklyDate": "has no body",
    "submitRoster": "happens once and replaces nothing",
    "updateAbsences": "sets only the listed dates",
    "updateExtras": "takes expectedExtraIds instead",
    "updateOrder": "takes expectedItems instead",
    "updateParticipants": "takes expectedItems instead",
    "updatePersonPhoto": "replaces the whole photo, which is not derived from the old one",
    "updatePromoCode": "takes expectedPromoCode instead",
}

# The key path of each operation's `version`. That of signForms identifies a form's wording.
VERSION_PATHS = {
    operation_id: key_path
    for operation_id, request in SAMPLE_REQUESTS.items()
    for key_path, _value in list_fields(request)
    if key_path[-1] == "version" and operation_id != "signForms"
}
BODY_OPERATION_IDS = [name for name, key_path in VERSION_PATHS.items() if key_path[0] == "json"]


@pytest.fixture
def send_edit(staff_client, record_ids):
    async def send_edit(operation_id, *, version):
        request = build_request(operation_id, record_ids)
        request = replace_field(request, VERSION_PATHS[operation_id], version)
        return await send_request(staff_client, operation_id, request)

    return send_edit


def test_every_edit_route_accepts_a_version():
    edit_operation_ids = {
        operation_id
        for operation_id, operation in OPERATIONS.items()
        if operation["method"] in {"PUT", "PATCH"}
    }

    assert edit_operation_ids - set(VERSION_PATHS) == set(UNVERSIONED_REASONS)


@pytest.mark.parametrize("operation_id", VERSION_PATHS)
async def test_current_version_is_accepted(staff_client, record_ids, operation_id):
    request = build_request(operation_id, record_ids)

    assert (await send_request(staff_client, operation_id, request)).is_success


@pytest.mark.parametrize("operation_id", VERSION_PATHS)
async def test_other_version_gets_409(send_edit, operation_id):
    assert get_error(await send_edit(operation_id, version=99)) == (409, "edit_conflict")


@pytest.mark.parametrize("operation_id", BODY_OPERATION_IDS)
async def test_edit_without_a_version_is_unconditional(send_edit, operation_id):
    assert (await send_edit(operation_id, version=None)).is_success


async def test_booking_keeps_the_versions_of_the_class_and_the_person(
    session, staff_client, branch_records, household_records, record_ids
):
    offering, person = branch_records["class"], household_records["child"]
    request = build_request("createRegistrations", record_ids)

    response = await send_request(staff_client, "createRegistrations", request)

    await session.refresh(offering)
    await session.refresh(person)
    assert (response.status_code, offering.version, person.version) == (201, 1, 1)
