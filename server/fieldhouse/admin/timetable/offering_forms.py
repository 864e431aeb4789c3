"""The forms that add and edit a program or an event."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.admin.core.choice_fields import CheckboxesField, coerce_id, create_record_choices
from fieldhouse.admin.core.fields import LocalDateTimeField, MoneyField
from fieldhouse.admin.timetable.field_groups import (
    ListingFields,
    ScheduleFields,
    WeeklyScheduleFields,
    create_capacity_field,
)
from fieldhouse.admin.timetable.listing_fields import NewListingFields
from fieldhouse.catalog.form_models import Form
from fieldhouse.timetable.offerings import OfferingDetails


def _get_optional_instant(field: LocalDateTimeField, timezone: str) -> datetime | None:
    return field.get_instant(timezone) if field.data else None


class OfferingForm(ListingFields):
    capacity = create_capacity_field()
    price_cents = MoneyField("Price", description="For one person. Enter 0 if it's free.")
    registration_opens_at = LocalDateTimeField(
        "Registration opens", is_required=False, description="If empty, it's open now."
    )
    cancel_deadline = LocalDateTimeField(
        "Cancellation deadline",
        is_required=False,
        description="If empty, members can cancel until the start.",
    )

    def get_form_ids(self) -> list[UUID]:
        return []

    def get_details(self, timezone: str) -> OfferingDetails:
        return OfferingDetails(
            listing=self.get_listing(),
            capacity=self.capacity.data,
            price_cents=self.price_cents.data,
            registration_opens_at=_get_optional_instant(self.registration_opens_at, timezone),
            cancel_deadline=_get_optional_instant(self.cancel_deadline, timezone),
            form_ids=self.get_form_ids(),
        )


class ProgramForm(OfferingForm):
    form_ids = CheckboxesField(
        "Forms to sign", coerce=coerce_id, description="Signed for each participant at sign-up."
    )

    async def load_choices(self, session: AsyncSession, branch_id: UUID) -> None:
        await super().load_choices(session, branch_id)
        statement = select(Form).filter_by(branch_id=branch_id).order_by(Form.title)
        self.form_ids.set_choices(create_record_choices(await session.scalars(statement)))
        if not self.form_ids.choices:
            self.form_ids.description = "None yet. Add a waiver under Forms."

    def get_form_ids(self) -> list[UUID]:
        return self.form_ids.data


class NewProgramForm(ProgramForm, WeeklyScheduleFields, NewListingFields):
    pass


class NewEventForm(OfferingForm, ScheduleFields, NewListingFields):
    pass
