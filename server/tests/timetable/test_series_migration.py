from datetime import date, time
from importlib import import_module

import pytest
from sqlalchemy import select, text

from fieldhouse.catalog.models import ClassSeries

migration = import_module("fieldhouse.migrations.versions.0015_create_class_series")


@pytest.mark.usefixtures("series")
async def test_migration_derives_a_series_from_its_dates(session):
    # The empty temporary table hides the real one until the transaction ends.
    await session.execute(
        text(
            "CREATE TEMPORARY TABLE class_series (LIKE public.class_series INCLUDING DEFAULTS) "
            "ON COMMIT DROP"
        )
    )

    await session.execute(text(migration.INSERT_EXISTING_SERIES))

    rows = await session.execute(
        select(ClassSeries.weekdays, ClassSeries.start_time, ClassSeries.last_date)
    )
    assert rows.all() == [([3], time(9), date(2027, 1, 27))]
