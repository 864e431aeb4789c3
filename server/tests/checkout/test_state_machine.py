"""Random sequences of registering, paying, cancelling, expiring and changing capacity."""

from contextlib import suppress
from datetime import timedelta
from uuid import uuid4

from anyio import from_thread, to_thread
from hypothesis import HealthCheck, seed, settings, strategies
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from dev.factories.billing import create_card
from dev.factories.catalog import create_program
from dev.factories.forms import complete_requirements
from dev.factories.households import create_child
from dev.factories.users import create_household_head
from dev.fake_payment_gateway import CardNumber
from fieldhouse.auth.actor import Actor
from fieldhouse.auth.principal import load_principal
from fieldhouse.billing.refunds import send_refunds
from fieldhouse.checkout.cancellation import cancel_registration
from fieldhouse.checkout.offering_changes import change_capacity
from fieldhouse.checkout.purchase import (
    PurchaseRequest,
    purchase_order,
    resolve_payments,
)
from fieldhouse.checkout.registering import register_participants
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ConflictError
from fieldhouse.idempotency.keys import IdempotentWrite
from fieldhouse.registrations.expiry import reconcile_stale_offerings
from fieldhouse.registrations.lifecycle import RegistrationRequest
from fieldhouse.registrations.locking import lock_registration
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.orders import load_order_details
from fieldhouse.registrations.states import RegistrationState

PRICE_CENTS = 4000
HOUSEHOLD_COUNT = 4
OCCUPYING_STATES = ("confirmed", "pending_payment", "offered")
ACTIVE_STATES = (*OCCUPYING_STATES, "waitlisted")
UNFINISHED_STATES = ("draft", "pending_payment", "offered", "expired")

household_indexes = strategies.integers(0, HOUSEHOLD_COUNT - 1)
child_index_sets = strategies.sets(strategies.integers(0, 2), min_size=1)
card_numbers = strategies.sampled_from(
    [CardNumber.SUCCESS, CardNumber.DECLINED, CardNumber.TIMEOUT]
)


def get_state(registration):
    """Classify from the stored columns, independently of the code under test."""
    if registration.state is RegistrationState.CHARGING:
        return "pending_payment"
    expires_at = registration.hold_expires_at or registration.waitlist_offer_expires_at
    if expires_at and expires_at <= get_current_time():
        return "expired"
    return "offered" if registration.state == "offered" else registration.status.value


class RegistrationMachine(RuleBasedStateMachine):
    """Runs in a worker thread and sends each transaction to the test's event loop."""

    def __init__(self, *, session_factory, gateway, clock, branch):
        super().__init__()
        self.session_factory, self.gateway, self.clock = session_factory, gateway, clock
        # By id, in order of creation, as of the last transaction.
        self.registrations = {}
        gateway.ledger.clear()
        self.run_transaction(self.create_records, branch)

    async def create_records(self, session, branch):
        branch = await session.merge(branch)
        self.program = await create_program(
            session, branch, capacity=6, price_cents=PRICE_CENTS, starts_in=timedelta(days=90)
        )
        self.heads = [await create_household_head(session, branch) for _ in range(HOUSEHOLD_COUNT)]
        self.children = [
            [await create_child(session, head.person.household) for _ in range(3)]
            for head in self.heads
        ]

    def run_transaction(self, service, *arguments, **options):
        """Commit `service`, or roll it back on an error, and then reload the registrations."""

        async def run_service():
            with suppress(ConflictError):
                async with self.session_factory() as session:
                    await service(session, *arguments, **options)
                    await session.commit()
            async with self.session_factory() as session:
                result = await session.scalars(
                    select(Registration)
                    .filter_by(offering_id=self.program.id)
                    .options(
                        joinedload(Registration.offering),
                        joinedload(Registration.participants),
                        joinedload(Registration.invoice),
                    )
                )
                self.registrations |= {item.id: item for item in result.unique()}

        from_thread.run(run_service)

    def list_registrations(self, *states):
        return [item for item in self.registrations.values() if get_state(item) in states]

    def draw_registration(self, data, *states):
        """Return a registration in one of `states` and the index of its household."""
        candidates = self.list_registrations(*states)
        registration = candidates[data.draw(strategies.integers(0, len(candidates) - 1))]
        return registration, [head.id for head in self.heads].index(registration.created_by_user_id)

    def count_free_spots(self):
        capacity = next(iter(self.registrations.values())).offering.capacity
        occupants = self.list_registrations(*OCCUPYING_STATES)
        return capacity - sum(
            item.offered_spot_count or len(item.participants) for item in occupants
        )

    async def submit_request(self, session, household_index, child_indexes, **options):
        head = self.heads[household_index]
        request = RegistrationRequest(
            offering_id=self.program.id,
            household_id=head.person.household_id,
            actor=Actor.from_user(head),
            quantities={self.children[household_index][index].id: 1 for index in child_indexes},
            **options,
        )
        [registration] = await register_participants(session, request)
        await complete_requirements(session, registration, head)

    async def pay_by_card(self, session, registration, household_index, card_number):
        # The caller's `registration` belongs to a closed session.
        registration = await lock_registration(session, registration.id)
        card = await create_card(session, self.heads[household_index], number=card_number)
        request = PurchaseRequest(
            user_id=card.user_id,
            write=IdempotentWrite(
                user_id=card.user_id,
                key=str(uuid4()),
                operation="complete_checkout",
                fingerprint="",
            ),
            expected_total_cents=PRICE_CENTS * len(registration.participants),
            card_id=card.id,
        )
        principal = await load_principal(session, self.heads[household_index].auth_subject)
        await purchase_order(
            session,
            self.gateway,
            order=await load_order_details(session, principal, registration.id),
            request=request,
            actor=principal.actor,
        )

    async def cancel_and_refund(self, session, registration, person_id=None):
        [head] = [head for head in self.heads if head.id == registration.created_by_user_id]
        refunds = await cancel_registration(
            session, registration.id, actor=Actor.from_user(head), person_id=person_id
        )
        await send_refunds(session, self.gateway, refunds=refunds)

    @initialize(child_indexes=child_index_sets)
    def fill_program(self, child_indexes):
        """Start with a purchase, a hold and a waitlist, which random steps seldom all reach."""
        self.run_transaction(self.submit_request, 0, {0, 1, 2})
        [hold] = self.registrations.values()
        self.run_transaction(self.pay_by_card, hold, 0, CardNumber.SUCCESS)
        self.run_transaction(self.submit_request, 1, {0, 1, 2})
        self.run_transaction(self.submit_request, 2, child_indexes, join_waitlist=True)
        self.run_transaction(self.submit_request, 3, {0}, join_waitlist=True)

    @rule(household_index=household_indexes, child_indexes=child_index_sets)
    def register_children(self, household_index, child_indexes):
        self.run_transaction(
            self.submit_request, household_index, child_indexes, join_waitlist=True
        )

    @precondition(lambda self: self.list_registrations(*UNFINISHED_STATES))
    @rule(data=strategies.data(), child_indexes=child_index_sets)
    def resume_registration(self, data, child_indexes):
        registration, index = self.draw_registration(data, *UNFINISHED_STATES)
        self.run_transaction(
            self.submit_request, index, child_indexes, registration_id=registration.id
        )

    @precondition(lambda self: self.list_registrations("pending_payment", "expired"))
    @rule(data=strategies.data(), card_number=card_numbers)
    def pay_registration(self, data, card_number):
        registration, index = self.draw_registration(data, "pending_payment", "expired")
        self.run_transaction(self.pay_by_card, registration, index, card_number)

    @precondition(lambda self: self.list_registrations(*ACTIVE_STATES))
    @rule(data=strategies.data())
    def cancel_registration(self, data):
        registration, _index = self.draw_registration(data, *ACTIVE_STATES)
        self.run_transaction(self.cancel_and_refund, registration)

    @precondition(lambda self: self.list_registrations(*ACTIVE_STATES))
    @rule(data=strategies.data())
    def withdraw_child(self, data):
        registration, index = self.draw_registration(data, *ACTIVE_STATES)
        child = next(item for item in self.children[index] if item.id in registration.person_ids)
        self.run_transaction(self.cancel_and_refund, registration, child.id)

    @rule(capacity=strategies.integers(0, 9))
    def set_capacity(self, capacity):
        self.run_transaction(change_capacity, offering_id=self.program.id, capacity=capacity)

    @rule(
        minutes=strategies.sampled_from([1, 15, 24 * 60]), is_worker_running=strategies.booleans()
    )
    def advance_clock(self, minutes, is_worker_running):
        self.clock.shift(timedelta(minutes=minutes))
        if is_worker_running:
            self.run_transaction(resolve_payments, self.gateway)
            self.run_transaction(reconcile_stale_offerings)

    @invariant()
    def assert_not_oversold(self):
        assert self.count_free_spots() >= 0

    # Spots that an expiry frees are offered by the next write or sweep, which records the expiry.
    @precondition(lambda self: not self.list_registrations("expired"))
    @invariant()
    def assert_no_waiting_entry_fits(self):
        waiting_entries = self.list_registrations("waitlisted")
        assert all(len(item.participants) > self.count_free_spots() for item in waiting_entries)

    @invariant()
    def assert_invoices_match_ledger(self):
        invoices = [item.invoice for item in self.registrations.values() if item.invoice]
        paid_cents = sum(invoice.paid_cents for invoice in invoices)
        # Only the timeout card leaves a payment pending, and its charge succeeds.
        pending_cents = sum(item.total_cents for item in invoices if item.has_pending_payment)
        assert paid_cents + pending_cents == self.gateway.ledger.calculate_net_cents()

    @invariant()
    def assert_only_confirmed_spots_are_paid(self):
        for item in self.registrations.values():
            paid_spot_count = len(item.participants) if get_state(item) == "confirmed" else 0
            assert (item.invoice.paid_cents if item.invoice else 0) == PRICE_CENTS * paid_spot_count


async def test_random_operations_keep_spots_and_money_consistent(
    session, session_factory, gateway, clock, branch
):
    await session.commit()

    @seed(20270112)
    def create_machine():
        return RegistrationMachine(
            session_factory=session_factory, gateway=gateway, clock=clock, branch=branch
        )

    limits = settings(
        max_examples=30,
        stateful_step_count=30,
        deadline=None,
        suppress_health_check=[HealthCheck.too_slow],
    )

    await to_thread.run_sync(lambda: run_state_machine_as_test(create_machine, settings=limits))
