from datetime import timedelta

import pytest
from sqlalchemy import func, select

from dev.factories.billing import create_card
from dev.factories.catalog import create_class, create_program
from dev.factories.health import create_contact, create_health_record, create_immunization
from dev.factories.households import create_person
from dev.factories.registrations import create_registration
from dev.factories.users import create_user
from fieldhouse.billing.cards import list_saved_cards
from fieldhouse.registrations.states import RegistrationStatus
from tests.support.errors import get_error


async def test_removed_person_returns_404(client, ava):
    await client.delete(f"/persons/{ava.id}")

    assert (await client.get(f"/persons/{ava.id}")).status_code == 404


@pytest.mark.parametrize("status", ["confirmed", "waitlisted", "pending_payment", "requested"])
async def test_upcoming_registration_refuses_removal(client, session, branch, ava, status):
    program = await create_program(session, branch, title="Swim Lessons 3")
    await create_registration(session, program, [ava], status=RegistrationStatus(status))

    response = await client.delete(f"/persons/{ava.id}")

    assert (response.status_code, response.json()["message"]) == (
        409,
        "Ava is still signed up for Swim Lessons 3. Cancel their upcoming registrations first.",
    )


@pytest.mark.parametrize(
    ("status", "elapsed"),
    [
        pytest.param(RegistrationStatus.CONFIRMED, timedelta(days=2), id="past"),
        pytest.param(RegistrationStatus.CANCELLED, timedelta(), id="cancelled"),
        pytest.param(RegistrationStatus.PENDING_PAYMENT, timedelta(minutes=16), id="expired hold"),
    ],
)
async def test_finished_registration_allows_removal(
    client, session, branch, clock, ava, status, elapsed
):
    await create_registration(session, await create_class(session, branch), [ava], status=status)
    clock.shift(elapsed)

    response = await client.delete(f"/persons/{ava.id}")

    assert response.status_code == 204


async def test_head_cannot_be_removed(client, head):
    response = await client.delete(f"/persons/{head.person_id}")

    assert get_error(response) == (409, "is_household_head")


async def test_another_adult_cannot_remove_a_dependent(create_client, session, household, ava):
    spouse = await create_user(
        session, await create_person(session, household), can_book_for_dependents=True
    )

    response = await create_client(spouse).delete(f"/persons/{ava.id}")

    assert response.status_code == 403


async def test_removed_adult_is_signed_out(client, create_client, spouse):
    await client.delete(f"/persons/{spouse.person_id}")

    assert (await create_client(spouse).get("/me")).status_code == 401


@pytest.mark.parametrize(
    "create_record", [create_health_record, create_contact, create_immunization]
)
async def test_removal_deletes_health_data(client, session, ava, create_record):
    record = await create_record(session, ava)

    await client.delete(f"/persons/{ava.id}")

    assert await session.scalar(select(func.count()).select_from(type(record))) == 0


async def test_removal_deletes_saved_cards(client, session, spouse):
    await create_card(session, spouse)

    await client.delete(f"/persons/{spouse.person_id}")

    assert await list_saved_cards(session, user_id=spouse.id) == []
