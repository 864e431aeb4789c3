"""Moving one participant to another program, at the price difference."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import partial
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.actor import Actor, ActorKind
from fieldhouse.billing.adjustments import add_charge, add_credit_lines
from fieldhouse.billing.card_payments import charge_invoices
from fieldhouse.billing.cards import get_chargeable_card
from fieldhouse.billing.gateway import PaymentGateway
from fieldhouse.billing.invoices import LineItem, describe_participant_line
from fieldhouse.billing.models import Invoice, LineType
from fieldhouse.catalog.eligibility import RuleViolation, raise_violation
from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.checkout.purchase import CARD_REQUIRED_MESSAGE, record_checkout_result
from fieldhouse.checkout.transfer_completion import lock_transfer_source
from fieldhouse.core.errors import ConflictError, InvalidInputError, NotFoundError
from fieldhouse.core.i18n import _, use_language
from fieldhouse.households.models import Person
from fieldhouse.households.views import AnyPerson
from fieldhouse.idempotency.keys import IdempotentWrite
from fieldhouse.pricing.models import PromoCode
from fieldhouse.pricing.quotes import ItemPrice, Quote
from fieldhouse.registrations.cancellation_policy import find_cancel_deadline_violation
from fieldhouse.registrations.invoicing import get_invoice_language, invoice_registrations
from fieldhouse.registrations.lifecycle import RegistrationRequest, set_state
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.ordering import OrderRequest, allocate_order
from fieldhouse.registrations.pricing import QuoteItem, Selection, quote_items, select_extras
from fieldhouse.registrations.states import RegistrationState
from fieldhouse.registrations.withdrawal_credits import Withdrawal
from fieldhouse.registrations.withdrawals import plan_withdrawal


@dataclass(frozen=True, kw_only=True)
class TransferRequest:
    registration_id: UUID
    person_id: UUID
    offering_id: UUID
    actor: Actor
    # The difference that was shown, which is negative for a credit. Any other is refused.
    expected_difference_cents: int


@dataclass(frozen=True)
class TransferPrice:
    item: ItemPrice
    withdrawal: Withdrawal
    # The old spot's price on its agreed terms, before any credit.
    agreed_price_cents: int

    @property
    def carried_credit_cents(self) -> int:
        """The person's earlier credits and refunds, up to the price of the new spot."""
        earlier_credit_cents = self.agreed_price_cents - self.withdrawal.share_cents
        return min(max(earlier_credit_cents, 0), self.item.total_cents)

    @property
    def carried_charge_cents(self) -> int:
        """The desk charges of an invoice that the transfer voids. A free spot takes none."""
        return self.withdrawal.voided_charge_cents if self.item.total_cents else 0

    @property
    def total_cents(self) -> int:
        """The total of the new invoice."""
        return self.item.total_cents - self.carried_credit_cents + self.carried_charge_cents

    @property
    def difference_cents(self) -> int:
        return self.total_cents - self.withdrawal.credit_cents

    @property
    def refund_cents(self) -> int:
        return max(self.withdrawal.refund_cents - self.total_cents, 0)

    @property
    def balance_cents(self) -> int:
        """What the new invoice lacks after the old one's overpayment has moved to it."""
        return max(self.total_cents - self.withdrawal.refund_cents, 0)

    @property
    def charge_cents(self) -> int:
        """What a card pays at once. A household that still owes a balance pays with that."""
        basis = self.withdrawal.basis
        return 0 if basis and basis.invoice.balance_cents else self.balance_cents


@dataclass(frozen=True)
class Transfer:
    """A held and invoiced spot. Complete or charge it in the same transaction."""

    source: Registration
    target: Registration
    price: TransferPrice
    invoices: Sequence[Invoice]


async def quote_transfers(
    session: AsyncSession, source: Registration, person_id: UUID, offerings: Sequence[Offering]
) -> list[TransferPrice]:
    """Price each of `offerings` with the person's promo code and their extras of the same name."""
    participant = next((item for item in source.participants if item.person_id == person_id), None)
    if participant is None:
        raise NotFoundError
    withdrawal = await plan_withdrawal(session, source, {person_id: 1})
    person = await session.get_one(Person, person_id)
    promo_code = (
        await session.get(PromoCode, source.promo_code_id) if source.promo_redemption_id else None
    )
    items = []
    for offering in offerings:
        extra_ids = [
            UUID(item["id"]) for item in offering.extras if item["name"] in participant.extra_names
        ]
        items.append(QuoteItem(offering, [Selection(person, extra_ids=extra_ids)], promo_code))
    quote = await quote_items(session, household_id=source.household_id, items=items)
    agreed_price_cents = participant.agreed_price.price.total_cents if withdrawal.basis else 0
    return [TransferPrice(item, withdrawal, agreed_price_cents) for item in quote.items]


async def start_transfer(session: AsyncSession, request: TransferRequest) -> Transfer:
    """Hold the new spot and draft its invoice. The person still has the old spot."""
    source = await lock_transfer_source(session, request.registration_id, request.offering_id)
    if request.person_id not in source.person_ids:
        raise NotFoundError
    raise_violation(await _find_source_violation(session, source, request.actor))
    offering = await session.get_one(Offering, request.offering_id)
    if not is_transfer_destination(offering, source.offering, request.actor):
        raise InvalidInputError({"refId": _("Choose another week or time of this program.")})
    registration_request = RegistrationRequest(
        offering_id=offering.id,
        household_id=source.household_id,
        actor=request.actor,
        quantities={request.person_id: 1},
        transferred_from_id=source.id,
    )
    [target] = (await allocate_order(session, OrderRequest([registration_request]))).registrations
    [price] = await quote_transfers(session, source, request.person_id, [offering])
    if price.difference_cents != request.expected_difference_cents:
        raise ConflictError("price_changed", _("The price has changed. Please review it again."))
    [participant] = price.item.participants
    select_extras(target, request.person_id, [extra.id for extra in participant.terms.extras])
    invoices = await invoice_registrations(
        session, [target], Quote([price.item]), actor=request.actor, is_draft=True
    )
    with use_language(await get_invoice_language(session, source.household_id, request.actor)):
        for invoice in invoices:
            await _carry_over_adjustments(session, invoice, price, participant.person)
    # Set after invoicing, which would otherwise take another use of the code.
    target.promo_code_id = source.promo_code_id
    target.promo_redemption_id = source.promo_redemption_id
    return Transfer(source, target, price, invoices)


async def charge_transfer(
    session: AsyncSession,
    gateway: PaymentGateway,
    transfer: Transfer,
    *,
    card_id: UUID | None,
    write: IdempotentWrite,
    actor: Actor,
) -> None:
    """Charge the difference. record_checkout_result then completes or abandons `transfer`."""
    if card_id is None:
        raise InvalidInputError({"cardId": CARD_REQUIRED_MESSAGE})
    set_state(transfer.target, RegistrationState.CHARGING)
    await charge_invoices(
        session,
        gateway,
        invoices=transfer.invoices,
        card=await get_chargeable_card(session, user_id=write.user_id, card_id=card_id),
        amount_cents=transfer.price.charge_cents,
        write=write,
        record_result=partial(record_checkout_result, actor=actor),
    )


def is_transfer_destination(offering: Offering, source_offering: Offering, actor: Actor) -> bool:
    """A member moves within a group, and the front desk between any programs of a branch."""
    if offering.id == source_offering.id or offering.kind is not OfferingKind.PROGRAM:
        return False
    if actor.kind is ActorKind.FRONT_DESK:
        return offering.branch_id == source_offering.branch_id
    return offering.group_id is not None and offering.group_id == source_offering.group_id


async def _carry_over_adjustments(
    session: AsyncSession, invoice: Invoice, price: TransferPrice, person: AnyPerson
) -> None:
    if price.carried_credit_cents:
        credit_line = LineItem(
            describe_participant_line(_("Credit carried over"), person),
            -price.carried_credit_cents,
            person_id=person.id,
            type=LineType.CREDIT,
        )
        await add_credit_lines(session, invoice=invoice, line_items=[credit_line])
    if price.carried_charge_cents:
        charge_line = LineItem(str(_("Charges carried over")), price.carried_charge_cents)
        add_charge(session, invoice=invoice, line_item=charge_line)


async def _find_source_violation(
    session: AsyncSession, source: Registration, actor: Actor
) -> RuleViolation | None:
    if (
        source.state is not RegistrationState.CONFIRMED
        or source.offering.kind is not OfferingKind.PROGRAM
    ):
        return RuleViolation(
            "not_transferable", _("Only a confirmed spot in a program can be moved.")
        )
    has_pending_transfer = exists().where(
        Registration.transferred_from_id == source.id,
        Registration.state == RegistrationState.CHARGING,
    )
    if await session.scalar(select(has_pending_transfer)):
        return RuleViolation(
            "payment_pending", _("We're still confirming your payment. Please check back shortly.")
        )
    return find_cancel_deadline_violation(source) if actor.kind is ActorKind.USER else None
