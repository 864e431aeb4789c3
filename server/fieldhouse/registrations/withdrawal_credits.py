"""What a withdrawal or a cancellation credits. Screens state it and `apply_withdrawal` books it."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from typing import TypeGuard, TypeVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.billing.models import InvoiceStatus
from fieldhouse.billing.shares import Shares, load_shares
from fieldhouse.billing.views import AnyInvoice
from fieldhouse.catalog.models import OfferingKind
from fieldhouse.households.views import AnyPerson
from fieldhouse.pricing.quotes import ParticipantPrice
from fieldhouse.registrations.details import RegistrationDetails
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.siblings import has_first_minor, list_household_purchases
from fieldhouse.registrations.views import AnyRegistration

InvoiceT = TypeVar("InvoiceT", bound=AnyInvoice)


@dataclass(frozen=True)
class CreditBasis:
    """A registration's participants before a withdrawal, with its invoice."""

    registration: AnyRegistration
    invoice: AnyInvoice
    shares: Shares
    participants: Sequence[ParticipantPrice]
    # The participants of the household's other purchases of the offering.
    siblings: Sequence[tuple[Registration, ParticipantPrice]]

    @property
    def invoice_ids(self) -> set[UUID]:
        """The invoices that a withdrawal can change."""
        return {self.invoice.id} | {item.invoice_id for item, _ in self.siblings if item.invoice_id}


@dataclass(frozen=True)
class Repricing:
    """The end of the sibling discount of the participant who becomes the first minor."""

    registration_id: UUID
    invoice_id: UUID
    # With the new terms.
    participant: ParticipantPrice
    amount_cents: int


@dataclass(frozen=True, kw_only=True)
class Withdrawal:
    # None if the registration has no invoice to credit.
    basis: CreditBasis | None
    # The number of spots given up, by person id.
    spot_counts: Mapping[UUID, int]
    # Whether nobody remains, which voids the invoice.
    is_cancellation: bool = False
    credits: Sequence[tuple[AnyPerson, int]] = ()
    repricing: Repricing | None = None
    # By how much the household's total falls, after `repricing`.
    credit_cents: int = 0
    # The part of `credit_cents` that exceeds the unpaid balance.
    refund_cents: int = 0

    @property
    def lost_discount_cents(self) -> int:
        return self.repricing.amount_cents if self.repricing else 0

    @property
    def voided_charge_cents(self) -> int:
        """The desk charges that a cancellation voids. They name no participant."""
        if self.basis is None or not self.is_cancellation:
            return 0
        return max(self.basis.shares.get(None, 0), 0)

    @property
    def share_cents(self) -> int:
        """What the withdrawn spots cost after earlier credits."""
        return self.credit_cents + self.lost_discount_cents - self.voided_charge_cents


async def load_credit_bases(
    session: AsyncSession, registrations: Sequence[Registration]
) -> dict[UUID, CreditBasis]:
    """Return a basis for each of one household's `registrations` with an open or paid invoice.

    Their invoices, persons and offerings' branches must be loaded.
    """
    invoices = {item: item.invoice for item in registrations if _is_creditable(item.invoice)}
    if not invoices:
        return {}
    shares = await load_shares(session, [invoice.id for invoice in invoices.values()])
    purchases = await list_household_purchases(
        session,
        registrations[0].household_id,
        [item.offering_id for item in invoices if item.offering.kind is OfferingKind.PROGRAM],
    )
    return {
        registration.id: _build_credit_basis(registration, invoice, shares[invoice.id], purchases)
        for registration, invoice in invoices.items()
    }


async def load_detail_credit_bases(
    session: AsyncSession, registrations: Sequence[RegistrationDetails]
) -> dict[UUID, CreditBasis]:
    """Like load_credit_bases, without a statement unless a registration has another purchase."""
    invoices = {item: item.invoice for item in registrations if _is_creditable(item.invoice)}
    if not invoices:
        return {}
    purchases = await list_household_purchases(
        session,
        registrations[0].household_id,
        [item.offering_id for item in invoices if item.has_other_purchase],
    )
    return {
        registration.id: _build_credit_basis(registration, invoice, invoice.shares, purchases)
        for registration, invoice in invoices.items()
    }


def _build_credit_basis(
    registration: AnyRegistration,
    invoice: AnyInvoice,
    shares: Shares,
    purchases: Sequence[Registration],
) -> CreditBasis:
    return CreditBasis(
        registration,
        invoice,
        shares,
        participants=[item.agreed_price for item in registration.sorted_participants],
        siblings=[
            (purchase, participant.agreed_price)
            for purchase in purchases
            if purchase.offering_id == registration.offering_id and purchase.id != registration.id
            for participant in purchase.sorted_participants
        ],
    )


def calculate_withdrawal(basis: CreditBasis | None, spot_counts: Mapping[UUID, int]) -> Withdrawal:
    if basis is None:
        return Withdrawal(basis=None, spot_counts=spot_counts)
    remaining_participants = [
        item for item in basis.participants if item.quantity > spot_counts.get(item.person.id, 0)
    ]
    if remaining_participants:
        credits = _calculate_credits(basis, spot_counts)
        gross_cents = sum(amount_cents for _, amount_cents in credits)
    else:
        credits, gross_cents = [], basis.invoice.total_cents
    repricing = _find_repricing(basis, remaining_participants, limit_cents=gross_cents)
    credit_cents = gross_cents - (repricing.amount_cents if repricing else 0)
    return Withdrawal(
        basis=basis,
        spot_counts=spot_counts,
        is_cancellation=not remaining_participants,
        credits=credits,
        repricing=repricing,
        credit_cents=credit_cents,
        refund_cents=max(credit_cents - basis.invoice.balance_cents, 0),
    )


def _is_creditable(invoice: InvoiceT | None) -> TypeGuard[InvoiceT]:
    return invoice is not None and invoice.status in (InvoiceStatus.OPEN, InvoiceStatus.PAID)


def _calculate_credits(
    basis: CreditBasis, spot_counts: Mapping[UUID, int]
) -> list[tuple[AnyPerson, int]]:
    person_ids = {participant.person.id for participant in basis.participants}
    # A stored credit that names no participant counts against whoever is withdrawn first.
    other_cents = sum(cents for key, cents in basis.shares.items() if key not in person_ids)
    unassigned_credit_cents = max(-other_cents, 0)
    credits = []
    for participant in basis.participants:
        person = participant.person
        if person.id not in spot_counts:
            continue
        kept_spots = replace(participant, quantity=participant.quantity - spot_counts[person.id])
        credit_cents = max(basis.shares.get(person.id, 0) - kept_spots.price.total_cents, 0)
        deducted_cents = min(credit_cents, unassigned_credit_cents)
        unassigned_credit_cents -= deducted_cents
        if credit_cents > deducted_cents:
            credits.append((person, credit_cents - deducted_cents))
    return credits


def _find_repricing(
    basis: CreditBasis, remaining_participants: Sequence[ParticipantPrice], *, limit_cents: int
) -> Repricing | None:
    """`limit_cents` prevents a withdrawal from raising the household's total."""
    candidates: list[tuple[UUID, AnyInvoice | None, ParticipantPrice]] = [
        *((basis.registration.id, basis.invoice, item) for item in remaining_participants),
        *((purchase.id, purchase.invoice, item) for purchase, item in basis.siblings),
    ]
    offering = basis.registration.offering
    keeps_first_minor = has_first_minor(offering, (item for _, _, item in candidates))
    if keeps_first_minor or not has_first_minor(offering, basis.participants):
        return None
    for registration_id, invoice, participant in candidates:
        if participant.terms.sibling_discount_percent and _is_creditable(invoice):
            terms = replace(participant.terms, sibling_discount_percent=0)
            repriced = replace(participant, terms=terms)
            increase_cents = repriced.price.total_cents - participant.price.total_cents
            return Repricing(
                registration_id, invoice.id, repriced, min(increase_cents, limit_cents)
            )
    return None
