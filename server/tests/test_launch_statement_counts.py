"""The statements between the app's launch and a paid registration, authentication included."""

import pytest

from benchmarks.app import MAX_REGISTRATION_STATEMENT_COUNT, count_registration_statements
from benchmarks.dataset import Member
from benchmarks.deployment import Deployment
from benchmarks.workflows import CAMP_QUESTIONS, Camp
from dev.factories.catalog import create_program
from dev.factories.forms import create_required_form
from dev.factories.health import create_contact, create_pickup_restriction


@pytest.fixture
def count_statements(client, record_statements):
    async def count_statements(method, path, **options):
        with record_statements() as statements:
            (await client.request(method, path, **options)).raise_for_status()
        return len(statements)

    return count_statements


async def test_sync_of_every_part(count_statements, ava, theo):
    assert await count_statements("GET", "/sync") == 10


async def test_eligibility_with_prices(count_statements, session, branch, ava, theo):
    program = await create_program(session, branch, sibling_discount_percent=10)

    assert await count_statements("GET", f"/offerings/{program.id}/eligibility") == 2


async def test_caregivers(count_statements, session, spouse, ava):
    await create_contact(session, ava)
    await create_pickup_restriction(session, ava)

    assert await count_statements("GET", f"/persons/{ava.id}/caregivers") == 3


async def test_device_registration(count_statements):
    assert await count_statements("POST", "/devices", json={"token": "device-1"}) == 2


async def test_whole_sequence_stays_within_its_budget(
    settings, tmp_path, session, branch, head, ava, card
):
    program = await create_program(session, branch)
    camp = Camp(program, await create_required_form(session, program, questions=CAMP_QUESTIONS))
    member = Member(head.auth_subject, head.email, head.person_id, ava.id, card.id)
    await session.commit()

    count = await count_registration_statements(Deployment(settings, tmp_path), member, camp)

    assert count <= MAX_REGISTRATION_STATEMENT_COUNT
