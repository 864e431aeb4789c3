"""The fields that choose whose share a credit reduces and whether spots are kept."""

from typing import Any
from uuid import UUID

from sqlalchemy import select

from fieldhouse.admin.billing.forms import CreditForm, RefundForm, VoidForm
from fieldhouse.admin.core.context import AdminContext
from fieldhouse.billing.models import Invoice
from fieldhouse.billing.shares import Shares, get_shares
from fieldhouse.checkout.refunded_spots import (
    find_current_booking,
)
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.households.models import Person
from fieldhouse.registrations.withdrawals import plan_withdrawal

# The values of CreditForm.share that are not a person's id.
ALL_SHARES = "all"
OTHER_SHARE = "other"


def _get_share_value(person_id: UUID | None) -> str:
    return str(person_id or OTHER_SHARE)


async def prepare_spot_field(
    context: AdminContext, invoice: Invoice, form: RefundForm | VoidForm
) -> None:
    booking = await find_current_booking(context.session, invoice.id)
    if booking is None:
        del form.keep_spots
        return
    groups = [booking.sorted_participants]
    if isinstance(form, RefundForm) and len(booking.participants) > 1:
        groups += [[participant] for participant in booking.sorted_participants]
    hints = [str(form.keep_spots.description)]
    for group in groups:
        spot_counts = {item.person_id: item.quantity for item in group}
        repricing = (await plan_withdrawal(context.session, booking, spot_counts)).repricing
        if repricing is not None and repricing.amount_cents:
            names = " and ".join(item.person.first_name for item in group)
            hints.append(
                f"Without {names}, {repricing.participant.person.first_name} loses the sibling"
                f" discount and owes {context.format_money(repricing.amount_cents)} more."
            )
    form.keep_spots.description = " ".join(hints)


async def prepare_share_field(context: AdminContext, invoice: Invoice, form: CreditForm) -> None:
    shares = await get_shares(context.session, invoice.id)
    persons = await context.session.scalars(select(Person).where(Person.id.in_(shares)))
    names = {None: "Other charges"} | {person.id: str(person) for person in persons}
    choices: list[tuple[Any, str]] = [
        (_get_share_value(person_id), f"{names[person_id]}, {context.format_money(cents)}")
        for person_id, cents in shares.items()
        if cents > 0
    ]
    if len(choices) > 1:
        form.share.choices = [*choices, (ALL_SHARES, "The whole invoice, in proportion")]
    else:
        del form.share


async def select_shares(
    context: AdminContext, invoice: Invoice, form: CreditForm, *, full_amount_cents: int
) -> Shares:
    """Only `full_amount_cents` needs no choice of a share."""
    shares = await get_shares(context.session, invoice.id)
    choice = form.data.get("share", ALL_SHARES)
    if not choice and form.amount.data < full_amount_cents:
        raise InvalidInputError({"share": _("Choose who this is for.")})
    if not choice or choice == ALL_SHARES:
        return shares
    return {key: cents for key, cents in shares.items() if _get_share_value(key) == choice}
