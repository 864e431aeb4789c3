"""Each job that registrations depend on, run twice at once on separate connections."""

from datetime import timedelta

from dev.fake_payment_gateway import Outage
from fieldhouse.notifications.types import NotificationType
from fieldhouse.registrations.allocation import HOLD_DURATION
from fieldhouse.registrations.states import RegistrationStatus
from tests.support.checkout import post_checkout
from tests.support.notifications import list_notification_bodies
from tests.support.registrations import get_stored_status, post_cancellation


async def count_notifications(session, user, notification_type):
    return len(await list_notification_bodies(session, user, notification_type))


async def test_expired_hold_is_released_once(session, clock, head, hold, run_job):
    clock.shift(HOLD_DURATION)

    await run_job("reconcile_offerings", run_count=2)

    assert await get_stored_status(session, hold) is RegistrationStatus.DRAFT
    assert await count_notifications(session, head, NotificationType.HOLD_EXPIRED) == 1


async def test_released_spot_is_offered_once(
    session, clock, other_head, hold, waitlist_entry, run_job
):
    clock.shift(HOLD_DURATION)

    await run_job("reconcile_offerings", run_count=2)

    assert await count_notifications(session, other_head, NotificationType.WAITLIST_OFFERED) == 1


async def test_expired_offer_is_cancelled_once(
    client, session, clock, other_head, hold, waitlist_entry, run_job
):
    await post_cancellation(client, hold)
    clock.shift(timedelta(hours=24))

    await run_job("reconcile_offerings", run_count=2)

    notification_type = NotificationType.WAITLIST_OFFER_EXPIRED
    assert await get_stored_status(session, waitlist_entry) is RegistrationStatus.CANCELLED
    assert await count_notifications(session, other_head, notification_type) == 1


async def test_pending_payment_confirms_once(client, session, head, hold, timeout_card, run_job):
    await post_checkout(client, hold, timeout_card, total_cents=8000)

    await run_job("resolve_payments", run_count=2)

    assert await get_stored_status(session, hold) is RegistrationStatus.CONFIRMED
    assert await count_notifications(session, head, NotificationType.REGISTRATION_CONFIRMED) == 1


async def test_lost_payment_releases_its_hold_once(
    client, session, clock, gateway, head, hold, card, run_job
):
    gateway.set_outage(Outage.UNREACHABLE)
    await post_checkout(client, hold, card, total_cents=8000)
    gateway.set_outage(None)
    clock.shift(timedelta(hours=1))

    await run_job("resolve_payments", run_count=2)

    assert await get_stored_status(session, hold) is RegistrationStatus.DRAFT
    assert await count_notifications(session, head, NotificationType.HOLD_EXPIRED) == 1


async def test_pending_refund_is_sent_once(
    client, session, gateway, head, paid_registration, run_job
):
    gateway.set_outage(Outage.UNREACHABLE)
    await post_cancellation(client, paid_registration)
    gateway.set_outage(None)

    await run_job("send_refunds", run_count=2)

    assert gateway.ledger.calculate_net_cents() == 0
    assert await count_notifications(session, head, NotificationType.PAYMENT_REFUNDED) == 1
