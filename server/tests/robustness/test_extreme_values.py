"""No value that PostgreSQL or date arithmetic cannot hold causes a server error."""

from functools import reduce
from operator import getitem

import pytest

from tests.support.key_paths import format_key_path, list_fields, replace_field
from tests.support.operations import OPENAPI, OPERATIONS, send_request
from tests.support.sample_requests import SAMPLE_REQUESTS, build_request

UNSTORABLE_TEXTS = ["a\x00b", "a\ud800b"]
HUGE_INTEGERS = [2**31, -(10**30)]
EXTREME_DATES = ["9999-12-31", "0001-01-01", "2100-12-31", "1900-01-01"]
EXTREME_INSTANTS = [
    "9999-12-31T23:00:00-23:00",
    "0001-01-01T00:00:00+23:00",
    "2100-12-31T23:00:00Z",
]
# Only the id at the end of a file URL is read.
FILE_URL_FIELDS = {"fileUrl", "photoUrls"}
UNKNOWN_ID = "5d0f7c1a-2b3e-4c4d-8e5f-6a7b8c9d0e1f"
# Optional fields that the sample requests omit, because they change what a request does.
VARIANT_FIELDS = {
    "completeCheckout": {
        ("json", "autopayInstallments"): [{"dueDate": "2027-02-01", "amountCents": 1000}]
    },
    "createAdmission": {("json", "noShowPersonId"): UNKNOWN_ID},
    "createRental": {("json", "sectionCount"): 1},
    "getParticipantDay": {("query",): {"sessionId": UNKNOWN_ID}},
    "getRentalQuote": {("query", "sectionCount"): 1},
    "listSpaceAvailability": {("query", "sectionCount"): 1},
    "syncMarks": {
        ("json", "marks", 0, "onlyIfUnmarked"): False,
        ("json", "marks", 0, "pickupAdultName"): "Ruth Okafor",
        ("json", "marks", 0, "undoReason"): "Wrong child",
        ("json", "marks", 0, "undonePickupId"): UNKNOWN_ID,
    },
    "updateAbsences": {("json", "attendingSessionIds"): [UNKNOWN_ID]},
    "updateExtras": {("json", "selections", 0, "expectedExtraIds"): [UNKNOWN_ID]},
    "updatePromoCode": {("json", "expectedPromoCode"): "SPRING10"},
}
MALFORMED_BODIES = {
    "truncated": b'{"language": ',
    "invalid_utf8": b'{"language": "\xff"}',
    "deep_nesting": b"[" * 100_000,
    "5000_digits": b'{"language": %s}' % (b"9" * 5000),
    "nan": b'{"language": NaN}',
}
BODY_LOCATIONS = {
    "application/json": "json",
    "application/x-www-form-urlencoded": "form",
    "multipart/form-data": "multipart",
}


def list_schemas(schema, key_path):
    """Return the key path and the schema of `schema` itself and of every value inside it."""
    if "$ref" in schema:
        name = schema["$ref"].rpartition("/")[2]
        return list_schemas(OPENAPI["components"]["schemas"][name], key_path)
    if "anyOf" in schema:
        return list_schemas(schema["anyOf"][0], key_path)
    children = {0: schema["items"]} if "items" in schema else schema.get("properties", {})
    return [
        (key_path, schema),
        *(
            item
            for key, child in children.items()
            for item in list_schemas(child, (*key_path, key))
        ),
    ]


def list_input_schemas(operation_id):
    operation = OPERATIONS[operation_id]
    bodies = operation.get("requestBody", {}).get("content", {})
    roots = [
        *((item["schema"], (item["in"], item["name"])) for item in operation.get("parameters", [])),
        *((body["schema"], (BODY_LOCATIONS[media_type],)) for media_type, body in bodies.items()),
    ]
    return [item for schema, key_path in roots for item in list_schemas(schema, key_path)]


def list_extreme_values(schema):
    match schema:
        case {"type": "integer"}:
            return HUGE_INTEGERS
        case {"format": "date"}:
            return EXTREME_DATES
        case {"format": "date-time"}:
            return EXTREME_INSTANTS
    return UNSTORABLE_TEXTS


def add_variant_fields(operation_id, request):
    for key_path, value in VARIANT_FIELDS.get(operation_id, {}).items():
        request = replace_field(request, key_path, value)
    return request


def extend_list(request, key_path, item_count):
    return replace_field(request, key_path, reduce(getitem, key_path, request) * item_count)


def is_bounded(schema):
    match schema["type"]:
        case "integer":
            return {"minimum", "exclusiveMinimum"} & set(schema) and "maximum" in schema
        case "array":
            return "maxItems" in schema
        case "object":
            return {"properties", "maxProperties"} & set(schema)
        case "string":
            has_length_pattern = "{" in schema.get("pattern", "")
            return {"maxLength", "enum", "const", "format"} & set(schema) or has_length_pattern
    return True


def test_sample_requests_have_a_value_in_every_field():
    missing_fields = [
        (operation_id, key_path)
        for operation_id, request in SAMPLE_REQUESTS.items()
        for key_path, schema in list_input_schemas(operation_id)
        if schema["type"] not in {"array", "object"}
        and key_path not in dict(list_fields(add_variant_fields(operation_id, request)))
    ]

    assert missing_fields == []


def test_every_input_has_a_size_limit():
    unbounded_fields = [
        (operation_id, key_path)
        for operation_id in OPERATIONS
        for key_path, schema in list_input_schemas(operation_id)
        if not is_bounded(schema) and FILE_URL_FIELDS.isdisjoint(key_path)
    ]

    assert unbounded_fields == []


@pytest.mark.parametrize("operation_id", [key for key, value in SAMPLE_REQUESTS.items() if value])
async def test_extreme_value_in_any_field_causes_no_server_error(
    staff_client, record_ids, operation_id
):
    request = build_request(operation_id, record_ids)
    variant = add_variant_fields(operation_id, request)
    # A field of both is tested in `request`, which is valid and therefore runs the most code.
    requests_by_key_path = {
        key_path: item for item in (variant, request) for key_path, _ in list_fields(item)
    }
    schemas = dict(list_input_schemas(operation_id))

    responses = {
        (format_key_path(key_path), value): await send_request(
            staff_client, operation_id, replace_field(item, key_path, value)
        )
        for key_path, item in requests_by_key_path.items()
        for value in list_extreme_values(schemas.get(key_path))
    }

    assert [case for case, response in responses.items() if response.is_server_error] == []


async def test_every_list_refuses_one_item_more_than_its_limit(staff_client, record_ids):
    requests = [
        (
            operation_id,
            extend_list(
                add_variant_fields(operation_id, build_request(operation_id, record_ids)),
                key_path,
                limit + 1,
            ),
            limit,
        )
        for operation_id in OPERATIONS
        for key_path, schema in list_input_schemas(operation_id)
        if (limit := schema.get("maxItems"))
    ]

    messages = [
        (await send_request(staff_client, operation_id, request)).json().get("message")
        for operation_id, request, _ in requests
    ]

    assert messages == [f"Add no more than {limit}." for _, _, limit in requests]


@pytest.mark.parametrize("text", UNSTORABLE_TEXTS, ids=ascii)
@pytest.mark.parametrize(("answer", "expected_status"), [("Yes", 200), (None, 422)])
async def test_unstorable_object_key_causes_no_server_error(
    staff_client, record_ids, text, answer, expected_status
):
    key_path = ("json", "responses", 0, "answers")
    request = replace_field(
        build_request("signForms", record_ids), key_path, {"notes": "None", text: answer}
    )

    assert (await send_request(staff_client, "signForms", request)).status_code == expected_status


@pytest.mark.parametrize("content", MALFORMED_BODIES.values(), ids=MALFORMED_BODIES)
async def test_malformed_json_returns_the_error_body(client, content):
    response = await client.patch(
        "/me", content=content, headers={"Content-Type": "application/json"}
    )

    assert response.json()["code"] in {"invalid_input", "invalid_request"}
