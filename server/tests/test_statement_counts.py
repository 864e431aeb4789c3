"""The sample data has several rows in each list, so a query for each row would raise a count."""

from itertools import repeat

from benchmarks.routes.discovery import REQUEST_FACTORIES, build_path, is_list_route, list_routes
from benchmarks.routes.registry import Context
from dev.accounts import load_account
from dev.sample_data.loaders import load_sample_data

# Each count includes the statement that authenticates the caller.
EXPECTED_STATEMENT_COUNTS = {
    "/branches": 1,
    "/cards": 2,
    "/classes": 3,
    "/closures": 3,
    "/events": 3,
    "/incidents": 2,
    "/invoices": 2,
    "/notification-preferences": 2,
    "/notifications": 2,
    "/offerings/{id}/eligibility": 2,
    "/payments": 2,
    "/programs": 3,
    "/registrations": 2,
    "/scanner/events": 2,
    "/scanner/events/{id}/tickets": 3,
    "/schedule": 2,
    "/sessions": 2,
    "/sessions/{id}/candidates": 3,
    "/sessions/{id}/pickup-adults": 4,
    "/sessions/{id}/roster/{person_id}/history": 3,
    "/spaces": 2,
    "/spaces/{id}/availability": 2,
    "/statements": 3,
    "/tasks": 2,
    "/updates": 2,
    "/weekly-bookings": 2,
}


async def count_statements(route, context, create_client, record_statements):
    request = await REQUEST_FACTORIES[route.name](context)
    client = create_client(request.user)
    with record_statements() as statements:
        (await client.get(build_path(route, request), params=request.query)).raise_for_status()
    return len(statements)


async def test_every_list_route_runs_a_fixed_number_of_statements(
    session, settings, create_client, record_statements
):
    await load_sample_data(session, settings)
    context = Context(session, settings, members=repeat(load_account("otherHouseholdHead")))

    statement_counts = {
        route.path: await count_statements(route, context, create_client, record_statements)
        for route in filter(is_list_route, list_routes())
    }

    assert statement_counts == EXPECTED_STATEMENT_COUNTS


def test_the_benchmark_has_a_request_for_every_route():
    assert set(REQUEST_FACTORIES) == {route.name for route in list_routes()}
