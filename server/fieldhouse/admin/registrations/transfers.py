"""Moving one participant to another program at the front desk."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload
from wtforms import Form, SelectField

from fieldhouse.admin.core.fields import create_validators
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.admin.core.urls import build_record_url
from fieldhouse.auth.actor import FRONT_DESK_ACTOR
from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.catalog.publication import IS_PUBLISHED
from fieldhouse.checkout.transfer_completion import complete_transfer
from fieldhouse.checkout.transfers import (
    TransferPrice,
    TransferRequest,
    quote_transfers,
    start_transfer,
)
from fieldhouse.core.formatting import format_currency, format_date_time
from fieldhouse.households.models import Person
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.occupancy import CURRENT_TIME
from fieldhouse.registrations.states import RegistrationState


class TransferForm(Form):
    # A choice is "<person id>:<offering id>:<difference in cents>", so an outdated one is invalid.
    destination = SelectField("Move to", create_validators(True))


def _describe_price(price: TransferPrice) -> str:
    offering = price.item.offering
    start_time = format_date_time(offering.starts_at, offering.branch.timezone)
    amount = format_currency(abs(price.difference_cents), offering.branch.currency)
    difference = "same price"
    if price.difference_cents:
        difference = f"{amount} {'more' if price.difference_cents > 0 else 'less'}"
    if price.refund_cents:
        difference += f", refunds {format_currency(price.refund_cents, offering.branch.currency)}"
    return f"{offering} ({start_time}): {difference}"


class TransferParticipant(RecordAction[Registration, TransferForm]):
    slug = "transfer"
    label = "Transfer"
    form_class = TransferForm
    template = "registrations/transfer_form.html"
    success_message = "Transferred."

    @property
    def person(self) -> Person:
        """The participant that the query string names, or else the first."""
        persons = [participant.person for participant in self.record.sorted_participants]
        person_id = self.context.request.query_params.get("person")
        return next((person for person in persons if str(person.id) == person_id), persons[0])

    def is_available(self) -> bool:
        is_confirmed = self.record.state is RegistrationState.CONFIRMED
        return is_confirmed and self.record.offering.kind is OfferingKind.PROGRAM

    def get_description(self) -> str:
        return (
            "Signatures and payments move with the person. A higher price is added to the "
            "household's balance, and an overpayment is refunded."
        )

    async def prepare_form(self, form: TransferForm) -> None:
        source = self.record.offering
        programs = await self.session.scalars(
            select(Offering)
            .options(joinedload(Offering.branch))
            .filter_by(kind=OfferingKind.PROGRAM, branch_id=source.branch_id, cancelled_at=None)
            .where(Offering.id != source.id, Offering.ends_at > CURRENT_TIME, IS_PUBLISHED)
            .order_by(Offering.group_id.is_distinct_from(source.group_id), Offering.starts_at)
        )
        prices = await quote_transfers(self.session, self.record, self.person.id, programs.all())
        form.destination.choices = [
            ("", "Choose…"),
            *(
                (
                    f"{self.person.id}:{item.item.offering.id}:{item.difference_cents}",
                    _describe_price(item),
                )
                for item in prices
            ),
        ]

    def _build_request(self, form: TransferForm) -> TransferRequest:
        person_id, offering_id, difference_cents = form.destination.data.split(":")
        return TransferRequest(
            registration_id=self.record_id,
            person_id=UUID(person_id),
            offering_id=UUID(offering_id),
            actor=FRONT_DESK_ACTOR,
            expected_difference_cents=int(difference_cents),
        )

    async def list_offering_ids(self, form: TransferForm) -> Sequence[UUID]:
        return [self.record.offering_id, self._build_request(form).offering_id]

    async def submit(self, form: TransferForm) -> None:
        transfer = await start_transfer(self.session, self._build_request(form))
        self.refunds = await complete_transfer(
            self.session, source=transfer.source, target=transfer.target, actor=FRONT_DESK_ACTOR
        )
        self.return_url = build_record_url(self.view.slug, transfer.target.id)
