from datetime import time

import pytest

from dev.factories.catalog import create_space
from fieldhouse.catalog.models import Occurrence, Offering, OfferingKind
from fieldhouse.timetable.offerings import OfferingDetails, create_offering
from fieldhouse.timetable.patterns import OccurrenceDetails
from tests.support.timetable import LISTING, build_schedule, create_series, list_occurrence_values


@pytest.fixture
async def pool(session, branch):
    return await create_space(session, branch, name="Lap Pool")


@pytest.fixture
async def studio(session, branch):
    return await create_space(session, branch, name="Studio A")


@pytest.fixture
def details(pool):
    return OccurrenceDetails(
        start_time=time(9), end_time=time(10), space_id=pool.id, instructor="Rosa"
    )


@pytest.fixture
async def series(session, branch, details):
    """One spot on each of January 13, 20 and 27."""
    return await create_series(session, branch, build_schedule(details))


@pytest.fixture
async def class_dates(session, series):
    return await list_occurrence_values(session, Offering)


@pytest.fixture
async def occurrence_ids(session, series):
    return await list_occurrence_values(session, Occurrence.id)


@pytest.fixture
async def program(session, branch, details):
    """Meets at the times and in the space of `series`, so a test can request only one of them."""
    return await create_offering(
        session,
        kind=OfferingKind.PROGRAM,
        branch=branch,
        details=OfferingDetails(listing=LISTING, capacity=1),
        schedule=build_schedule(details),
    )
