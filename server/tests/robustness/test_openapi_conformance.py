"""Schemathesis requests for every operation, sent as each role."""

from itertools import product
from random import Random

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed
from hypothesis import settings as hypothesis_settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.key_paths import list_fields, replace_field
from tests.support.operations import OPENAPI_PATH, OPERATIONS, send_request
from tests.support.sample_requests import SAMPLE_REQUESTS, build_request

SEED = 1
EXAMPLE_COUNTS = {GenerationMode.POSITIVE: 6, GenerationMode.NEGATIVE: 3}
REAL_ID_PROBABILITY = 0.9
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture(scope="module")
def api_schema():
    return schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture
def clients(create_client, head, volunteer, staff, household_records):
    """No user, the head of another household, a volunteer, an adult member, and staff."""
    adult = household_records["adult_user"]
    return [create_client(user) for user in (None, head, volunteer, adult, staff)]


def generate_cases(operation, mode):
    """Collect the cases first, because Hypothesis cannot await the app on the tests' event loop."""
    cases = []

    @seed(SEED)
    @hypothesis_settings(
        max_examples=EXAMPLE_COUNTS[mode],
        phases=[Phase.generate],
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy(generation_mode=mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def insert_real_ids(case, operation_id, record_ids, random):
    """Replace most generated ids, which would end the request with a 404."""
    request = {"path": case.path_parameters, "query": case.query, "json": case.body}
    placeholders = dict(list_fields(SAMPLE_REQUESTS[operation_id]))
    real_values = dict(list_fields(build_request(operation_id, record_ids)))
    for key_path, _ in list_fields(request):
        sample_path = tuple(0 if isinstance(key, int) else key for key in key_path)
        if "$" in str(placeholders.get(sample_path)) and random.random() < REAL_ID_PROBABILITY:
            request = replace_field(request, key_path, real_values[sample_path])
    case.path_parameters, case.query, case.body = request.values()
    return case


async def send_case(client, case):
    options = case.as_transport_kwargs(base_url=str(client.base_url))
    request = requests.Request(**options).prepare()
    headers = {name: value.encode("latin-1") for name, value in request.headers.items()}
    return await client.request(request.method, request.url, headers=headers, content=request.body)


async def validate_cases(cases, clients):
    for case, client in product(cases, clients):
        case.validate_response(await send_case(client, case), checks=CHECKS)


@pytest.fixture
def operation(api_schema, operation_id):
    return api_schema.find_operation_by_id(operation_id)


@pytest.fixture
def cases(operation, operation_id, record_ids):
    random = Random(SEED)
    modes = EXAMPLE_COUNTS if SAMPLE_REQUESTS[operation_id] else [GenerationMode.POSITIVE]
    return [
        insert_real_ids(case, operation_id, record_ids, random)
        for mode in modes
        for case in generate_cases(operation, mode)
    ]


@pytest.mark.parametrize("operation_id", OPERATIONS)
async def test_sample_request_returns_the_documented_result(
    staff_client, record_ids, operation, operation_id
):
    response = await send_request(
        staff_client, operation_id, build_request(operation_id, record_ids)
    )

    assert str(response.status_code) in OPERATIONS[operation_id]["responses"], response.text
    # Schemathesis reads the request's body, which httpx streams for an upload.
    await response.request.aread()
    operation.validate_response(response)


@pytest.mark.parametrize("operation_id", OPERATIONS)
async def test_generated_requests_get_responses_within_the_schema(cases, clients):
    await validate_cases(cases, clients)
