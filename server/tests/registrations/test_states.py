import pytest

from dev.factories.catalog import create_class
from dev.factories.registrations import create_registration
from fieldhouse.registrations.lifecycle import set_state
from fieldhouse.registrations.states import (
    STATUS_BY_STATE,
    TRANSITIONS,
    RegistrationState,
    RegistrationStatus,
)


@pytest.fixture
async def hold(session, branch):
    offering = await create_class(session, branch)
    return await create_registration(session, offering, status=RegistrationStatus.PENDING_PAYMENT)


@pytest.mark.parametrize("table", [TRANSITIONS, STATUS_BY_STATE])
def test_table_covers_every_state(table):
    assert table.keys() == set(RegistrationState)


async def test_transition_outside_the_table_is_rejected(hold):
    with pytest.raises(ValueError, match="cannot change from held to approved"):
        set_state(hold, RegistrationState.APPROVED)


async def test_charging_keeps_the_hold_expiry(hold):
    expected_expiry = hold.hold_expires_at

    set_state(hold, RegistrationState.CHARGING)

    assert hold.hold_expires_at == expected_expiry


async def test_confirmation_clears_the_hold_expiry(hold):
    set_state(hold, RegistrationState.CONFIRMED)

    assert hold.hold_expires_at is None
