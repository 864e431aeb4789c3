from uuid import uuid4

from sqlalchemy import Uuid, column, select, table, text

from fieldhouse.core.database import match_any_id

# PostgreSQL considers the generic plan from a prepared statement's sixth execution.
CUSTOM_PLAN_COUNT = 5


async def create_large_table(session):
    for statement in (
        "CREATE TEMPORARY TABLE records (id uuid PRIMARY KEY) ON COMMIT DROP",
        "INSERT INTO records SELECT gen_random_uuid() FROM generate_series(1, 10000)",
        "ANALYZE records",
    ):
        await session.execute(text(statement))
    return table("records", column("id", Uuid))


async def count_custom_plans(session, statement, parameters, *, execution_count):
    for _ in range(execution_count):
        await session.execute(statement, parameters)
    return await session.scalar(
        text("SELECT custom_plans FROM pg_prepared_statements WHERE statement ^@ 'SELECT records.'")
    )


async def test_a_statement_with_one_id_is_not_planned_for_each_execution(session):
    records = await create_large_table(session)
    statement = select(records).where(match_any_id(records.c.id, "ids"))

    plan_count = await count_custom_plans(
        session, statement, {"ids": [uuid4()]}, execution_count=2 * CUSTOM_PLAN_COUNT
    )

    assert plan_count == CUSTOM_PLAN_COUNT
