import pytest

from dev.factories.billing import create_card
from dev.factories.catalog import create_program
from dev.factories.checkout import create_hold, create_paid_registration
from dev.factories.registrations import create_registration
from dev.fake_payment_gateway import CardNumber
from fieldhouse.registrations.states import RegistrationStatus


@pytest.fixture
async def program(session, branch):
    """Two spots at 4,000 cents each."""
    return await create_program(session, branch, capacity=2, price_cents=4000)


@pytest.fixture
async def declined_card(session, head):
    return await create_card(session, head, number=CardNumber.DECLINED)


@pytest.fixture
async def timeout_card(session, head):
    """The charge succeeds, but the gateway's response is lost."""
    return await create_card(session, head, number=CardNumber.TIMEOUT)


@pytest.fixture
async def hold(session, program, head, ava, theo):
    """Both spots of `program`, ready for payment."""
    return await create_hold(session, program, head, [ava, theo])


@pytest.fixture
async def paid_registration(session, gateway, program, card, ava, theo):
    return await create_paid_registration(session, gateway, program, card, [ava, theo])


@pytest.fixture
async def waitlist_entry(session, program, other_head):
    """List this fixture after the one that fills `program`."""
    return await create_registration(
        session, program, [other_head.person], status=RegistrationStatus.WAITLISTED
    )
