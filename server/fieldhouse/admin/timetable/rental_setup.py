"""The actions that set a space's rental terms, hours and extras."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import time
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from wtforms import BooleanField, Form

from fieldhouse.admin.core.fields import (
    IntegerField,
    MoneyField,
    MultilineField,
    RowsField,
    TextField,
    TimeField,
)
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.admin.timetable.field_groups import MAX_CAPACITY, create_weekdays_field
from fieldhouse.catalog.space_models import Space
from fieldhouse.rentals.models import Extra, OpeningHours, RentalTerms
from fieldhouse.timetable.spaces import (
    OpeningPeriod,
    replace_extras,
    replace_opening_hours,
)


async def list_opening_rows(session: AsyncSession, space_id: UUID) -> list[dict[str, Any]]:
    periods = await session.scalars(
        select(OpeningHours)
        .filter_by(space_id=space_id)
        .order_by(OpeningHours.weekday, OpeningHours.opens_at)
    )
    return group_opening_rows((item.weekday, item.opens_at, item.closes_at) for item in periods)


def group_opening_rows(periods: Iterable[tuple[int, time, time]]) -> list[dict[str, Any]]:
    """Convert (weekday, opens_at, closes_at) to values of OpeningRow, one for equal hours."""
    weekdays_by_times = defaultdict(list)
    for weekday, opens_at, closes_at in periods:
        weekdays_by_times[opens_at, closes_at].append(weekday)
    return [
        {"weekdays": weekdays, "opens_at": opens_at, "closes_at": closes_at}
        for (opens_at, closes_at), weekdays in weekdays_by_times.items()
    ]


async def list_extra_rows(session: AsyncSession, space_id: UUID) -> list[dict[str, Any]]:
    extras = await session.scalars(select(Extra).filter_by(space_id=space_id).order_by(Extra.name))
    return [{"name": extra.name, "price_cents": extra.price_cents} for extra in extras]


class RentalTermsForm(Form):
    is_listed = BooleanField("Members can request it in the app", default=True)
    is_approved_instantly = BooleanField(
        "Approve requests at once", description="The member's card is charged when they book."
    )
    description = MultilineField("Description", is_required=False)
    hourly_cents = MoneyField("Price per hour")
    section_hourly_cents = MoneyField(
        "Hourly price of one lane or section",
        is_required=False,
        description="If empty, only the whole space is for rent.",
    )
    max_headcount = IntegerField("Most people", minimum=1, maximum=MAX_CAPACITY)
    deposit_percent = IntegerField("Deposit (percent)", maximum=100, default=25)
    cancel_cutoff_hours = IntegerField(
        "Cancellation deadline (hours before)", maximum=24 * 180, default=48
    )


class EditRentalTerms(RecordAction[Space, RentalTermsForm]):
    slug = "rental-terms"
    label = "Edit rental terms"
    form_class = RentalTermsForm
    is_in_header = False
    submit_label = "Save changes"
    success_message = "Changes saved."
    is_edit = True

    def get_description(self) -> str:
        return "Rentals that are already requested or approved keep their terms."

    async def get_initial_data(self) -> dict[str, Any]:
        return RentalTermsForm(obj=await self.session.get(RentalTerms, self.record.id)).data

    async def prepare_form(self, form: RentalTermsForm) -> None:
        if self.record.section_count == 1:
            del form["section_hourly_cents"]

    async def submit(self, form: RentalTermsForm) -> None:
        await self.session.merge(RentalTerms(space_id=self.record.id, **form.data))


class OpeningRow(Form):
    weekdays = create_weekdays_field("Days")
    opens_at = TimeField("From")
    closes_at = TimeField("Until")


class OpeningHoursForm(Form):
    periods = RowsField("Hours", OpeningRow, max_row_count=28, add_label="Add hours")


class EditOpeningHours(RecordAction[Space, OpeningHoursForm]):
    slug = "hours"
    label = "Edit rental hours"
    form_class = OpeningHoursForm
    is_in_header = False
    submit_label = "Save changes"
    success_message = "Changes saved."
    is_edit = True

    def get_description(self) -> str:
        return "Members can request any free time within these hours. For midnight, enter 12:00 AM."

    async def get_initial_data(self) -> dict[str, Any]:
        return {"periods": await list_opening_rows(self.session, self.record.id)}

    async def submit(self, form: OpeningHoursForm) -> None:
        periods = [
            OpeningPeriod(weekday, row["opens_at"], row["closes_at"])
            for row in form.periods.data
            for weekday in row["weekdays"]
        ]
        await replace_opening_hours(self.session, space_id=self.record.id, periods=periods)


class ExtraRow(Form):
    name = TextField("Name")
    price_cents = MoneyField("Price per rental")


class ExtrasForm(Form):
    extras = RowsField("Extras", ExtraRow, max_row_count=30, add_label="Add extra")


class EditExtras(RecordAction[Space, ExtrasForm]):
    slug = "extras"
    label = "Edit extras"
    form_class = ExtrasForm
    is_in_header = False
    submit_label = "Save changes"
    success_message = "Changes saved."
    is_edit = True

    async def get_initial_data(self) -> dict[str, Any]:
        return {"extras": await list_extra_rows(self.session, self.record.id)}

    async def submit(self, form: ExtrasForm) -> None:
        await replace_extras(self.session, space_id=self.record.id, extras=form.extras.data)
