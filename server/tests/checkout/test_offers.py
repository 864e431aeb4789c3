from datetime import datetime, timedelta

from dev.factories.registrations import create_registration
from fieldhouse.auth.actor import FRONT_DESK_ACTOR
from fieldhouse.checkout.cancellation import cancel_registration
from fieldhouse.core.clock import get_current_time
from fieldhouse.registrations.expiry import reconcile_stale_offerings
from fieldhouse.registrations.states import RegistrationStatus
from tests.support.checkout import get_registration


async def get_offer_expiry(client, registration):
    response = await get_registration(client, registration)
    return datetime.fromisoformat(response["waitlistOfferExpiresAt"])


async def test_offer_lasts_24_hours(other_client, session, paid_registration, waitlist_entry):
    await cancel_registration(session, paid_registration.id, actor=FRONT_DESK_ACTOR)

    expected = get_current_time() + timedelta(hours=24)
    assert await get_offer_expiry(other_client, waitlist_entry) == expected


async def test_offer_expires_at_an_earlier_start(
    other_client, session, clock, program, paid_registration, waitlist_entry
):
    clock.move_to(program.starts_at - timedelta(hours=3))

    await cancel_registration(session, paid_registration.id, actor=FRONT_DESK_ACTOR)

    assert await get_offer_expiry(other_client, waitlist_entry) == program.starts_at


async def test_expired_offer_passes_to_the_next_entry(
    client, session, clock, program, paid_registration, waitlist_entry, ava, theo
):
    await cancel_registration(session, paid_registration.id, actor=FRONT_DESK_ACTOR)
    next_entry = await create_registration(
        session, program, [ava, theo], status=RegistrationStatus.WAITLISTED
    )
    clock.shift(timedelta(hours=24))

    await reconcile_stale_offerings(session)

    assert (await get_registration(client, next_entry))["canAcceptOffer"]
