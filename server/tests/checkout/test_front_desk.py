from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.factories.billing import create_card
from dev.factories.checkout import create_desk_registration, create_paid_registration
from dev.factories.forms import create_required_form
from fieldhouse.auth.actor import FRONT_DESK_ACTOR
from fieldhouse.billing.refunds import send_refunds
from fieldhouse.catalog.models import Occurrence
from fieldhouse.checkout.cancellation import cancel_registration
from fieldhouse.checkout.offering_changes import cancel_offering, change_capacity
from fieldhouse.checkout.registering import register_at_front_desk
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ConflictError, NotFoundError
from fieldhouse.core.i18n import Language
from fieldhouse.notifications.types import NotificationType
from fieldhouse.registrations.requirements import load_roster_forms
from fieldhouse.registrations.states import RegistrationStatus
from tests.support.checkout import get_registration, post_signature
from tests.support.notifications import list_notification_bodies


async def test_registration_with_unsigned_forms_confirms_with_an_open_invoice(
    client, session, program, ava
):
    await create_required_form(session, program)

    registration = await create_desk_registration(session, program, [ava])

    response = await get_registration(client, registration)
    assert (response["status"], response["balanceCents"]) == ("confirmed", 4000)


async def test_registration_with_unsigned_forms_asks_the_member_to_sign(
    client, session, program, ava
):
    await create_required_form(session, program)

    await create_desk_registration(session, program, [ava])

    notifications = (await client.get("/notifications")).json()["items"]
    assert "Forms to sign: Winter Basketball" in [item["title"] for item in notifications]


async def test_registration_without_forms_sends_only_the_confirmation(
    client, session, program, ava
):
    await create_desk_registration(session, program, [ava])

    [notification] = (await client.get("/notifications")).json()["items"]
    assert notification["title"] == "You're signed up: Winter Basketball"


async def test_form_signed_after_the_registration_counts_on_the_roster(
    client, session, program, ava
):
    form = await create_required_form(session, program)
    registration = await create_desk_registration(session, program, [ava])

    await post_signature(client, registration, ava, form)

    assert (await load_roster_forms(session, program.id)).is_complete(ava.id)


async def test_registration_is_allowed_after_the_start(session, clock, program, ava):
    clock.move_to(program.starts_at + timedelta(minutes=1))

    registration = await create_desk_registration(session, program, [ava])

    assert registration.status is RegistrationStatus.CONFIRMED


async def test_registration_is_refused_after_the_end(session, clock, program, ava):
    clock.move_to(program.ends_at)

    with pytest.raises(ConflictError, match="already_ended"):
        await create_desk_registration(session, program, [ava])


async def test_registration_respects_the_capacity(session, program, head, hold):
    with pytest.raises(ConflictError, match="full"):
        await create_desk_registration(session, program, [head.person])


async def test_registration_completes_the_members_hold(session, program, hold, ava, theo):
    registration = await create_desk_registration(session, program, [ava, theo])

    assert (registration.id, registration.status) == (hold.id, RegistrationStatus.CONFIRMED)


async def test_registration_refuses_a_person_of_another_household(
    session, program, household, other_head
):
    with pytest.raises(NotFoundError):
        await register_at_front_desk(
            session,
            offering_id=program.id,
            household_id=household.id,
            quantities={other_head.person_id: 1},
        )


@pytest.mark.parametrize(("should_refund", "expected_net_cents"), [(True, 0), (False, 8000)])
async def test_cancellation_ignores_the_deadline(
    session, gateway, program, paid_registration, should_refund, expected_net_cents
):
    program.cancel_deadline = get_current_time() - timedelta(days=1)

    refunds = await cancel_registration(
        session, paid_registration.id, actor=FRONT_DESK_ACTOR, should_refund=should_refund
    )
    await send_refunds(session, gateway, refunds=refunds)

    assert paid_registration.status is RegistrationStatus.CANCELLED
    assert gateway.ledger.calculate_net_cents() == expected_net_cents


async def test_cancellation_notifies_the_member(session, head, paid_registration):
    await cancel_registration(session, paid_registration.id, actor=FRONT_DESK_ACTOR)

    [body] = await list_notification_bodies(session, head, NotificationType.CANCELLED_BY_BRANCH)
    assert body.startswith("The front desk cancelled Winter Basketball for Ava, Theo (Tue, Jan 26")


async def test_cancellation_promotes_the_waitlist(
    other_client, session, paid_registration, waitlist_entry
):
    await cancel_registration(session, paid_registration.id, actor=FRONT_DESK_ACTOR)

    assert (await get_registration(other_client, waitlist_entry))["canAcceptOffer"]


async def test_withdrawal_line_uses_the_language_of_the_head(
    client, session, head, paid_registration, theo
):
    head.language = Language.SPANISH

    await cancel_registration(
        session, paid_registration.id, actor=FRONT_DESK_ACTOR, person_id=theo.id
    )

    invoice = (await client.get(f"/invoices/{paid_registration.invoice_id}")).json()
    assert "Baja: Theo" in [line["description"] for line in invoice["lines"]]


async def test_cancelled_offering_refunds_everyone(
    session, gateway, program, card, ava, other_head
):
    other_card = await create_card(session, other_head)
    await create_paid_registration(session, gateway, program, card, [ava])
    await create_paid_registration(session, gateway, program, other_card, [other_head.person])

    refunds = await cancel_offering(session, offering_id=program.id)
    await send_refunds(session, gateway, refunds=refunds)

    assert [charge.refunded_cents for charge in gateway.ledger.list_charges()] == [4000, 4000]


async def test_cancelled_offering_notifies_participants_and_the_waitlist(
    session, program, head, other_head, paid_registration, waitlist_entry
):
    await cancel_offering(session, offering_id=program.id, reason="The gym is closed.")

    notification_type = NotificationType.CANCELLED_BY_BRANCH
    [body] = await list_notification_bodies(session, head, notification_type)
    assert body.endswith("for Ava, Theo (Tue, Jan 26 at 9:00 AM). The gym is closed.")
    assert len(await list_notification_bodies(session, other_head, notification_type)) == 1


async def test_cancelled_offering_cancels_its_occurrences(session, program):
    await cancel_offering(session, offering_id=program.id)

    assert await session.scalar(select(Occurrence.cancelled_at)) == get_current_time()


async def test_raised_capacity_promotes_the_waitlist(
    other_client, session, program, hold, waitlist_entry
):
    await change_capacity(session, offering_id=program.id, capacity=3)

    assert (await get_registration(other_client, waitlist_entry))["canAcceptOffer"]


async def test_capacity_below_the_spots_taken_is_refused(session, program, hold):
    with pytest.raises(ConflictError, match="capacity_too_low"):
        await change_capacity(session, offering_id=program.id, capacity=1)
