"""`staff` heads the household of `record_ids`, so one caller can reach every handler."""

import pytest

from dev.factories.registrations import create_registration
from fieldhouse.auth.refresh_tokens import store_refresh_token
from tests.support.sample_records import (
    create_branch_records,
    create_household_records,
    get_record_ids,
)


@pytest.fixture
async def branch_records(session, settings, branch, staff, volunteer):
    return await create_branch_records(session, settings, branch, assignees=[volunteer, staff])


@pytest.fixture
async def household_records(session, settings, gateway, staff, branch_records):
    records = await create_household_records(session, settings, gateway, staff, branch_records)
    await create_registration(session, branch_records["occurrence"].offering, [records["child"]])
    return records


@pytest.fixture
async def record_ids(session, staff, branch_records, household_records):
    await session.run_sync(store_refresh_token, token="token-1", user=staff)
    return get_record_ids(branch_records | household_records) | {
        "member_number": staff.person.member_number,
        "refresh_token": "token-1",
    }
