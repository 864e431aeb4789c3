"""A change to many registrations runs as many statements as a change to a few."""

from datetime import timedelta

import pytest

from dev.factories.billing import create_card
from dev.factories.catalog import create_event
from dev.factories.checkout import create_desk_registration, create_paid_registration
from dev.factories.registrations import create_registration
from dev.factories.users import create_household_head
from fieldhouse.checkout.offering_changes import cancel_offering, change_capacity
from fieldhouse.core.clock import get_current_time
from fieldhouse.households.models import MembershipStatus
from fieldhouse.registrations.expiry import reconcile_stale_offerings
from fieldhouse.registrations.states import RegistrationStatus
from tests.support.registrations import create_waitlist_entry

SMALL_COUNT, LARGE_COUNT = 2, 6


@pytest.fixture
def count_statements(app, session, record_statements):
    async def count_statements(operation, **arguments):
        await session.commit()
        with record_statements() as statements:
            async with app.state.session_factory() as app_session:
                await operation(app_session, **arguments)
                await app_session.commit()
        return len(statements)

    return count_statements


async def create_persons(session, branch, person_count):
    return [(await create_household_head(session, branch)).person for _ in range(person_count)]


async def test_cancelling_an_event(session, branch, gateway, count_statements):
    async def measure_cancellation(household_count):
        event = await create_event(session, branch, price_cents=800)
        for person in await create_persons(session, branch, household_count):
            await create_desk_registration(session, event, [person])
        for _ in range(household_count):
            user = await create_household_head(session, branch)
            card = await create_card(session, user)
            await create_paid_registration(session, gateway, event, card, [user.person])
        for person in await create_persons(session, branch, household_count):
            await create_waitlist_entry(session, event, [person])
        return await count_statements(cancel_offering, offering_id=event.id)

    assert await measure_cancellation(LARGE_COUNT) == await measure_cancellation(SMALL_COUNT)


@pytest.mark.parametrize("price_cents", [0, 800])
@pytest.mark.parametrize("status", [MembershipStatus.ACTIVE, MembershipStatus.EXPIRED])
async def test_promoting_or_skipping_a_waitlist(
    session, branch, count_statements, price_cents, status
):
    async def measure_promotion(entry_count):
        event = await create_event(session, branch, capacity=0, price_cents=price_cents)
        for person in await create_persons(session, branch, entry_count):
            person.household.membership_status = status
            await create_waitlist_entry(session, event, [person])
        return await count_statements(change_capacity, offering_id=event.id, capacity=entry_count)

    assert await measure_promotion(LARGE_COUNT) == await measure_promotion(SMALL_COUNT)


async def test_expiring_holds(session, branch, count_statements):
    async def measure_expiry(hold_count):
        event = await create_event(session, branch, price_cents=800)
        for person in await create_persons(session, branch, hold_count):
            await create_registration(
                session,
                event,
                [person],
                status=RegistrationStatus.PENDING_PAYMENT,
                hold_expires_at=get_current_time() - timedelta(minutes=1),
            )
        return await count_statements(reconcile_stale_offerings)

    assert await measure_expiry(LARGE_COUNT) == await measure_expiry(SMALL_COUNT)
