"""Saved cards and a few months of invoices, payments and refunds."""

from contextlib import AbstractContextManager
from datetime import timedelta

import time_machine
from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.billing import create_card, create_card_payment, create_open_invoice
from dev.factories.branches import create_center
from dev.factories.catalog import create_program
from dev.factories.checkout import create_paid_registration
from dev.fake_payment_gateway import create_development_gateway
from dev.sample_data.center import SampleCenter
from fieldhouse.billing.adjustments import void_invoice
from fieldhouse.billing.desk_payments import record_desk_payment
from fieldhouse.billing.gateway import PaymentGateway
from fieldhouse.billing.invoices import LineItem
from fieldhouse.billing.models import PaymentMethod
from fieldhouse.billing.refunds import send_refunds
from fieldhouse.catalog.models import Category
from fieldhouse.mail.models import OutboxMessage
from fieldhouse.notifications.models import Notification


async def load_billing(session: AsyncSession, center: SampleCenter) -> None:
    gateway = create_development_gateway()
    await create_center(session)
    await _load_whitfield_account(session, center, gateway)
    await _load_due_refund(session, center)
    await silence_backdated_notices(session)


async def silence_backdated_notices(session: AsyncSession) -> None:
    """Drop the mail and mark the notifications of invoices and payments read."""
    await session.execute(delete(OutboxMessage))
    await session.execute(
        update(Notification)
        .where(Notification.target.startswith("invoices/"))
        .values(read_at=Notification.created_at)
    )


async def _load_whitfield_account(
    session: AsyncSession, center: SampleCenter, gateway: PaymentGateway
) -> None:
    dana, today = center.dana, center.today

    def create_line_item(description: str, amount_cents: int, day_offset: int) -> LineItem:
        return LineItem(description, amount_cents, today + timedelta(days=day_offset))

    with _travel_to_day(center, -400):
        await create_card(session, dana, number="5555555555554444", exp_year=today.year - 1)
    card = await create_card(session, dana)
    await create_card(session, center.marcus, number="378282246310005")

    with _travel_to_day(center, -42):
        invoice = await create_open_invoice(
            session,
            dana,
            description="Pottery for Kids",
            line_items=[create_line_item("Pottery for Kids: Theo", 6000, -35)],
        )
        await record_desk_payment(
            session,
            invoices=[invoice],
            method=PaymentMethod.CHECK,
            amount_cents=6000,
            note="No. 1187",
        )
    with _travel_to_day(center, -39):
        rental_invoice = await create_open_invoice(
            session,
            dana,
            description="Court 2 rental",
            line_items=[create_line_item("Court 2, 2 hours", 7000, -28)],
        )
        await create_card_payment(session, gateway, rental_invoice, card)
    with _travel_to_day(center, -36):
        refunds = await void_invoice(session, invoice=rental_invoice)
        await send_refunds(session, gateway, refunds=refunds)
    with _travel_to_day(center, -31):
        camp = await create_program(
            session,
            center.riverside,
            title="School Break Camp",
            category=Category.CAMPS,
            price_cents=16000,
            is_childcare=True,
            starts_in=timedelta(days=12),
        )
        await create_paid_registration(session, gateway, camp, card, [center.ava, center.theo])
    with _travel_to_day(center, -6):
        invoice = await create_open_invoice(
            session, center.marcus, description="Guest passes", amount_cents=1500
        )
        await record_desk_payment(
            session, invoices=[invoice], method=PaymentMethod.CASH, amount_cents=1500
        )
    with _travel_to_day(center, -2):
        await create_open_invoice(
            session,
            dana,
            description="Private swim lesson",
            line_items=[
                create_line_item("Private swim lesson: Ava", 3800, -2),
                create_line_item("Swim cap and goggles", 700, -2),
            ],
            due_date=today + timedelta(days=8),
        )


async def _load_due_refund(session: AsyncSession, center: SampleCenter) -> None:
    with _travel_to_day(center, -4):
        invoice = await create_open_invoice(
            session, center.households[3].head, description="Locker rental", amount_cents=3000
        )
        await record_desk_payment(
            session, invoices=[invoice], method=PaymentMethod.CASH, amount_cents=3000
        )
    with _travel_to_day(center, -1):
        await void_invoice(session, invoice=invoice)
        await session.flush()


def _travel_to_day(center: SampleCenter, day_offset: int) -> AbstractContextManager[object]:
    return time_machine.travel(center.get_local_time(day_offset, 10, 20).timestamp())
