from datetime import UTC, date, datetime, timedelta

import pytest

from dev.factories.catalog import create_program
from dev.factories.households import create_child
from fieldhouse.core.clock import get_current_time
from tests.support.errors import get_error
from tests.support.registrations import post_registration


@pytest.fixture
async def program(session, branch):
    """Ages 6 to 12. It starts on the evening of 23 January, which is 24 January in UTC."""
    starts_at = datetime(2027, 1, 24, 1, tzinfo=UTC)
    return await create_program(session, branch, min_age=6, max_age=12, start_times=[starts_at])


@pytest.mark.parametrize(
    ("date_of_birth", "expected_status_code"),
    [
        pytest.param(date(2021, 1, 23), 201, id="turns 6 on the start date"),
        pytest.param(date(2021, 1, 24), 409, id="turns 6 a day later"),
        pytest.param(date(2014, 1, 23), 409, id="turns 13 on the start date"),
        pytest.param(date(2014, 1, 24), 201, id="turns 13 a day later"),
    ],
)
async def test_age_is_judged_on_the_local_start_date(
    client, session, household, program, date_of_birth, expected_status_code
):
    child = await create_child(session, household, date_of_birth=date_of_birth)

    response = await post_registration(client, program, [child])

    assert response.status_code == expected_status_code


async def test_picker_gives_a_five_year_old_an_age_reason(client, program, theo):
    *_others, eligibility = (await client.get(f"/offerings/{program.id}/eligibility")).json()

    assert not eligibility["isEligible"]
    assert eligibility["reason"] == "Will be 5 on Jan 23. This is for ages 6–12."


async def test_registration_is_refused_before_the_opening_time(client, program, ava):
    program.registration_opens_at = get_current_time() + timedelta(seconds=1)

    response = await post_registration(client, program, [ava])

    assert get_error(response) == (409, "registration_not_open")
