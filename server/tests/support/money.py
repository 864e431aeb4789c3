"""One household and a camp, with the operations of the money state machine."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from dev.factories.billing import create_card
from dev.factories.catalog import create_program
from dev.factories.households import create_child
from dev.factories.pricing import build_extra, create_aid_grant, create_promo_code
from dev.factories.records import insert_record
from dev.factories.users import create_household_head
from dev.fake_payment_gateway import CardNumber
from fieldhouse.billing.adjustments import refund_invoice
from fieldhouse.billing.desk_payments import record_desk_payment
from fieldhouse.billing.invoices import lock_invoice, lock_invoices
from fieldhouse.billing.models import Invoice, Payment, PaymentMethod
from fieldhouse.billing.refunds import send_refunds
from fieldhouse.billing.reversals import reverse_payment
from fieldhouse.billing.shares import get_shares
from fieldhouse.billing.sweeps import send_pending_refunds
from fieldhouse.catalog.models import GroupUnit, ProgramGroup
from fieldhouse.checkout.purchase import resolve_payments
from fieldhouse.checkout.refunded_spots import cancel_refunded_spots, reprice_sibling
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.queries import WITH_PARTICIPANTS
from tests.support.checkout import delete_participant, get_checkout, get_registration
from tests.support.orders import build_item, get_reference, pay_deposit, pay_order, post_order

CHILD_COUNT = 3
WEEK_PRICES = (21500, 19999, 24050, 21500)
WEEK_COUNT = len(WEEK_PRICES)


def calculate_portion(amount_cents, percent):
    return max(amount_cents * percent // 100, 1)


class CampHousehold:
    """A refused operation returns None. One that frees a spot returns the stated refund."""

    def __init__(self, session_factory, create_client, gateway, clock, branch):
        self.session_factory, self.create_client = session_factory, create_client
        self.gateway, self.clock, self.branch = gateway, clock, branch

    @property
    def bookings(self):
        return [item for item in self.registrations if item.state == "confirmed"]

    @property
    def issued_invoices(self):
        return [item for item in self.invoices if item.status in ("open", "paid")]

    @property
    def refunded_cents(self):
        return sum(refund.amount_cents for payment in self.payments for refund in payment.refunds)

    async def create_records(self):
        self.gateway.ledger.clear()
        async with self.session_factory.begin() as session:
            branch = await session.merge(self.branch)
            head = await create_household_head(session, branch)
            household = head.person.household
            self.children = [await create_child(session, household) for _ in range(CHILD_COUNT)]
            self.cards = {
                number: await create_card(session, head, number=number)
                for number in (CardNumber.SUCCESS, CardNumber.DECLINED, CardNumber.TIMEOUT)
            }
            self.promo_code = await create_promo_code(session, branch, code=uuid4().hex.upper())
            await create_aid_grant(session, household, percent=33)
            values = {"branch": branch, "title": "Day Camp", "unit": GroupUnit.WEEK}
            group = await insert_record(session, ProgramGroup, values)
            self.weeks = [
                await create_program(
                    session,
                    branch,
                    group_id=group.id,
                    starts_in=timedelta(weeks=20 + index),
                    price_cents=price_cents,
                    sibling_discount_percent=10,
                    extras=[build_extra()],
                    deposit_cents=2500,
                    balance_due_days=14,
                )
                for index, price_cents in enumerate(WEEK_PRICES)
            ]
        self.head, self.household_id = head, household.id

    async def load_records(self):
        """Load every record in a reproducible order, and advance the clock to keep it so."""
        self.clock.shift(timedelta(seconds=1))
        self.client = self.create_client(self.head)
        statements = (
            select(Invoice).options(joinedload(Invoice.lines)).order_by(Invoice.serial_number),
            select(Payment)
            .options(joinedload(Payment.allocations), joinedload(Payment.refunds))
            .order_by(Payment.created_at),
            select(Registration)
            .where(Registration.invoice_id == Invoice.id)
            .options(WITH_PARTICIPANTS, joinedload(Registration.invoice))
            .order_by(Invoice.serial_number),
        )
        async with self.session_factory() as session:
            self.invoices, self.payments, self.registrations = [
                list(
                    (await session.scalars(item.filter_by(household_id=self.household_id))).unique()
                )
                for item in statements
            ]

    async def post_write(self, path, **body):
        return await self.client.post(path, json=body, headers={"Idempotency-Key": str(uuid4())})

    async def place_order(
        self, *, child_indexes_by_week, has_promo_code, has_extra, is_deposit, card_number
    ):
        items = [
            build_item(self.weeks[week_index], *(self.children[index] for index in child_indexes))
            for week_index, child_indexes in child_indexes_by_week.items()
        ]
        response = await post_order(self.client, *items)
        if response.is_client_error:
            return None
        order = response.json()
        path, registration = f"/orders/{order['orderId']}", order["registrations"][0]
        participants = [{"personId": person["id"]} for person in order["participants"]]
        await self.client.put(
            f"/registrations/{registration['id']}/health", json={"participants": participants}
        )
        if has_promo_code:
            await self.client.put(f"{path}/promo-code", json={"promoCode": self.promo_code.code})
        if has_extra:
            [week] = [week for week in self.weeks if str(week.id) == registration["refId"]]
            selection = {
                "registrationId": registration["id"],
                "personId": registration["participantIds"][0],
                "extraIds": [week.extras[0]["id"]],
            }
            await self.client.put(f"{path}/extras", json={"selections": [selection]})
        order = await get_checkout(self.client, get_reference(order))
        submit_payment = pay_deposit if is_deposit else pay_order
        response = await submit_payment(self.client, order, self.cards[card_number])
        return response.raise_for_status()

    async def pay_by_card(self, invoice, percent, card_number):
        response = await self.post_write(
            "/payments",
            invoiceIds=[str(invoice.id)],
            amountCents=calculate_portion(invoice.balance_cents, percent),
            cardId=str(self.cards[card_number].id),
        )
        return None if invoice.has_pending_payment else response.raise_for_status()

    async def pay_by_check(self, invoices, percent):
        invoices = [invoice for invoice in invoices if not invoice.has_pending_payment]
        if not invoices:
            return None
        balance_cents = sum(invoice.balance_cents for invoice in invoices)
        async with self.session_factory.begin() as session:
            return await record_desk_payment(
                session,
                invoices=await lock_invoices(session, [invoice.id for invoice in invoices]),
                method=PaymentMethod.CHECK,
                amount_cents=calculate_portion(balance_cents, percent),
            )

    async def withdraw_child(self, registration, child):
        participants = (await get_registration(self.client, registration))["participants"]
        [participant] = [item for item in participants if item["id"] == str(child.id)]
        response = await delete_participant(self.client, registration, child)
        return participant["withdrawalRefundCents"] if response.is_success else None

    async def cancel_registration(self, registration):
        details = await get_registration(self.client, registration)
        response = await self.client.post(f"/registrations/{registration.id}/cancel")
        return details["cancelRefundCents"] if response.is_success else None

    async def transfer_child(self, registration, child, week_index, card_number):
        path = f"/registrations/{registration.id}/transfer"
        response = await self.client.get(f"{path}-options", params={"personId": str(child.id)})
        option = response.json()["options"][week_index % (WEEK_COUNT - 1)]
        response = await self.post_write(
            path,
            personId=str(child.id),
            refId=option["refId"],
            expectedDifferenceCents=option["differenceCents"],
            cardId=str(self.cards[card_number].id),
        )
        return option["refundCents"] if response.is_success else None

    async def refund_share(self, invoice, person_id, percent, keeps_spots):
        async with self.session_factory() as session:
            share_cents = (await get_shares(session, invoice.id))[person_id]
            if share_cents == 0:
                return None
            amount_cents = calculate_portion(min(share_cents, invoice.paid_cents), percent)
            withdrawal = None
            if not keeps_spots:
                withdrawal = await cancel_refunded_spots(
                    session, invoice, {person_id: amount_cents}
                )
            refunds = await refund_invoice(
                session,
                invoice=await lock_invoice(session, invoice.id),
                description="Illness",
                amount_cents=amount_cents,
                shares={person_id: share_cents},
            )
            if withdrawal is not None:
                await reprice_sibling(session, withdrawal)
            await send_refunds(session, self.gateway, refunds=refunds)
            return refunds

    async def reverse_check(self, payment):
        async with self.session_factory.begin() as session:
            await reverse_payment(session, payment_id=payment.id, reason="Bounced")
        return payment

    async def run_worker(self):
        self.clock.shift(timedelta(minutes=10))
        for run_sweep in (resolve_payments, send_pending_refunds):
            async with self.session_factory() as session:
                await run_sweep(session, self.gateway)
                await session.commit()
