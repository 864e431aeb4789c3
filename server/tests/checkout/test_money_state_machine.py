"""Random sequences of ordering, paying, withdrawing, transferring, refunding and reversing."""

from collections import Counter
from functools import partial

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

from dev.fake_payment_gateway import CardNumber
from fieldhouse.billing.reversals import is_reversible
from tests.support.money import CHILD_COUNT, WEEK_COUNT, CampHousehold

week_indexes = strategies.integers(0, WEEK_COUNT - 1)
card_numbers = strategies.sampled_from(
    [CardNumber.SUCCESS, CardNumber.DECLINED, CardNumber.TIMEOUT]
)
percents = strategies.sampled_from([100, 50, 7])
orders = strategies.fixed_dictionaries(
    {
        "child_indexes_by_week": strategies.dictionaries(
            week_indexes,
            strategies.sets(strategies.integers(0, CHILD_COUNT - 1), min_size=1),
            min_size=1,
            max_size=2,
        ),
        "has_promo_code": strategies.booleans(),
        "has_extra": strategies.booleans(),
        "is_deposit": strategies.booleans(),
    }
)


def draw_item(data, items):
    return items[data.draw(strategies.integers(0, len(items) - 1))]


class MoneyMachine(RuleBasedStateMachine):
    """Runs in a worker thread and sends each operation to the test's event loop."""

    def __init__(self, household, operation_counts):
        super().__init__()
        self.household, self.operation_counts = household, operation_counts
        self.run_operation(household.create_records)

    def run_operation(self, operation, *arguments, **options):
        """Return the operation's result, which is None if it was refused."""
        result = from_thread.run(partial(operation, *arguments, **options))
        self.operation_counts[operation.__name__] += result is not None
        from_thread.run(self.household.load_records)
        return result

    def assert_stated_refund(self, operation, *arguments):
        previous_cents = self.household.refunded_cents
        stated_cents = self.run_operation(operation, *arguments)
        assert self.household.refunded_cents - previous_cents == (stated_cents or 0)

    def draw_participant(self, data):
        registration = draw_item(data, self.household.bookings)
        return registration, draw_item(data, registration.sorted_participants).person

    def list_invoices(self, attribute):
        return [item for item in self.household.issued_invoices if getattr(item, attribute)]

    def teardown(self):
        self.run_operation(self.household.run_worker)

    @initialize(order=orders)
    def place_first_order(self, order):
        self.run_operation(self.household.place_order, card_number=CardNumber.SUCCESS, **order)

    @rule(order=orders, card_number=card_numbers)
    def place_order(self, order, card_number):
        self.run_operation(self.household.place_order, card_number=card_number, **order)

    @precondition(lambda self: self.list_invoices("balance_cents"))
    @rule(data=strategies.data(), percent=percents, card_number=card_numbers)
    def pay_by_card(self, data, percent, card_number):
        invoice = draw_item(data, self.list_invoices("balance_cents"))
        self.run_operation(self.household.pay_by_card, invoice, percent, card_number)

    @precondition(lambda self: self.list_invoices("balance_cents"))
    @rule(percent=percents)
    def pay_by_check(self, percent):
        invoices = self.list_invoices("balance_cents")
        self.run_operation(self.household.pay_by_check, invoices, percent)

    @precondition(lambda self: self.household.bookings)
    @rule(data=strategies.data())
    def withdraw_child(self, data):
        self.assert_stated_refund(self.household.withdraw_child, *self.draw_participant(data))

    @precondition(lambda self: self.household.bookings)
    @rule(data=strategies.data())
    def cancel_registration(self, data):
        registration = draw_item(data, self.household.bookings)
        self.assert_stated_refund(self.household.cancel_registration, registration)

    @precondition(lambda self: self.household.bookings)
    @rule(data=strategies.data(), week_index=week_indexes, card_number=card_numbers)
    def transfer_child(self, data, week_index, card_number):
        self.assert_stated_refund(
            self.household.transfer_child, *self.draw_participant(data), week_index, card_number
        )

    @precondition(lambda self: self.list_invoices("paid_cents"))
    @rule(data=strategies.data(), percent=percents, keeps_spots=strategies.booleans())
    def refund_share(self, data, percent, keeps_spots):
        invoice = draw_item(data, self.list_invoices("paid_cents"))
        person_id = draw_item(data, invoice.lines).person_id
        self.run_operation(self.household.refund_share, invoice, person_id, percent, keeps_spots)

    @precondition(lambda self: any(map(is_reversible, self.household.payments)))
    @rule(data=strategies.data())
    def reverse_check(self, data):
        payment = draw_item(data, list(filter(is_reversible, self.household.payments)))
        self.run_operation(self.household.reverse_check, payment)

    @precondition(lambda self: any(item.status == "pending" for item in self.household.payments))
    @rule()
    def run_worker(self):
        self.run_operation(self.household.run_worker)

    @invariant()
    def assert_invoices_equal_the_ledger_plus_desk_payments(self):
        expected_cents = self.household.gateway.ledger.calculate_net_cents()
        for payment in self.household.payments:
            if is_reversible(payment):
                expected_cents += payment.amount_cents
            # Only the timeout card leaves a payment pending, and the ledger has its charge.
            if payment.status == "pending":
                expected_cents -= payment.amount_cents
            expected_cents -= sum(
                item.amount_cents for item in payment.refunds if item.status in ("pending", "due")
            )
        assert sum(invoice.paid_cents for invoice in self.household.invoices) == expected_cents

    @invariant()
    def assert_no_participant_is_credited_beyond_their_lines(self):
        for invoice in self.household.invoices:
            shares = Counter()
            for line in invoice.lines:
                shares[line.person_id] += line.amount_cents
            assert min(shares.values()) >= 0
            assert shares.total() == invoice.total_cents

    @invariant()
    def assert_no_payment_is_refunded_beyond_its_allocations(self):
        for payment in self.household.payments:
            amounts = Counter({item.invoice_id: item.amount_cents for item in payment.allocations})
            assert amounts.total() == payment.amount_cents
            for refund in payment.refunds:
                amounts[refund.invoice_id] -= refund.amount_cents
            assert min(amounts.values()) >= 0

    @invariant()
    def assert_cancelled_registration_is_settled(self):
        for registration in self.household.registrations:
            if registration.state == "cancelled" and registration.invoice.status != "draft":
                invoice = registration.invoice
                assert (invoice.paid_cents, invoice.balance_cents) == (0, 0)


async def test_random_operations_keep_invoices_and_money_consistent(
    session, session_factory, create_client, gateway, clock, branch
):
    await session.commit()
    operation_counts = Counter()

    @seed(20270112)
    def create_machine():
        household = CampHousehold(session_factory, create_client, gateway, clock, branch)
        return MoneyMachine(household, operation_counts)

    limits = settings(
        max_examples=8,
        stateful_step_count=20,
        deadline=None,
        suppress_health_check=[HealthCheck.too_slow],
    )

    await to_thread.run_sync(lambda: run_state_machine_as_test(create_machine, settings=limits))

    assert set(+operation_counts) >= {
        "place_order",
        "pay_by_card",
        "pay_by_check",
        "withdraw_child",
        "cancel_registration",
        "transfer_child",
        "refund_share",
        "reverse_check",
    }
