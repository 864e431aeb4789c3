import re
from itertools import repeat

from sqlalchemy import text

from benchmarks.routes.discovery import REQUEST_FACTORIES, build_path, list_routes
from benchmarks.routes.registry import Context
from dev.accounts import load_account
from dev.sample_data.loaders import load_sample_data
from fieldhouse.core.dependencies import AUTOCOMMIT_ENDPOINTS

NEEDS_TRANSACTION = re.compile(r"\b(INSERT|UPDATE|DELETE|SHARE|SET LOCAL|pg_advisory\w+)\b")


async def send_autocommit_requests(context, create_client, record_statements):
    """Return the statements of one request to each route with `use_autocommit`."""
    all_statements = []
    for route in list_routes():
        if route.endpoint in AUTOCOMMIT_ENDPOINTS:
            request = await REQUEST_FACTORIES[route.name](context)
            client = create_client(request.user)
            with record_statements() as statements:
                response = await client.get(build_path(route, request), params=request.query)
            response.raise_for_status()
            all_statements += statements
    return all_statements


async def test_autocommit_routes_neither_write_nor_lock(
    session, settings, create_client, record_statements
):
    await load_sample_data(session, settings)
    context = Context(session, settings, members=repeat(load_account("otherHouseholdHead")))

    statements = await send_autocommit_requests(context, create_client, record_statements)

    assert statements
    assert list(filter(NEEDS_TRANSACTION.search, statements)) == []


async def test_connection_has_transactions_again_after_an_autocommit_route(app, client):
    await app.state.engine.dispose()
    (await client.get("/programs")).raise_for_status()

    async with app.state.session_factory() as session:
        first_id = await session.scalar(text("SELECT txid_current()"))
        second_id = await session.scalar(text("SELECT txid_current()"))

    assert first_id == second_id
