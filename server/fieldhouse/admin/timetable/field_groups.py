"""Groups of fields that the program, class, event and occurrence forms combine."""

from dataclasses import asdict, fields
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from wtforms import BooleanField, Form, validators

from fieldhouse.admin.core.choice_fields import (
    CheckboxesField,
    RecordField,
    UnselectedEnumField,
    coerce_id,
    create_record_choices,
)
from fieldhouse.admin.core.fields import (
    DateField,
    IntegerField,
    MultilineField,
    RowsField,
    TextField,
    TimeField,
)
from fieldhouse.admin.core.rendering import WEEKDAY_NAMES
from fieldhouse.auth.models import Role, User
from fieldhouse.catalog.models import Category
from fieldhouse.catalog.section_labels import format_section_count
from fieldhouse.catalog.sections import MAX_SECTION_COUNT
from fieldhouse.catalog.space_models import Space
from fieldhouse.households.models import MembershipType
from fieldhouse.timetable.listings import ListingDetails
from fieldhouse.timetable.patterns import DatePattern, Location, OccurrenceDetails, Schedule
from fieldhouse.timetable.spaces import list_spaces
from fieldhouse.timetable.staffing import list_assignable_users

MAX_AGE = 120
MAX_AGE_MONTHS = 72
MAX_CAPACITY = 10_000


def create_capacity_field() -> IntegerField:
    description = "New spots go to the waitlist first."
    return IntegerField("Capacity", minimum=1, maximum=MAX_CAPACITY, description=description)


def create_weekdays_field(label: str) -> CheckboxesField:
    presence = validators.InputRequired("Choose at least one day.")
    return CheckboxesField(label, [presence], coerce=int, choices=list(WEEKDAY_NAMES.items()))


class SkippedDateRow(Form):
    day = DateField("Date")


class SkippedDatesField(RowsField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            "Other days off",
            SkippedDateRow,
            max_row_count=60,
            add_label="Skip a date",
            **kwargs,
        )

    def get_dates(self) -> list[date]:
        return [row["day"] for row in self.data]


class BranchChoicesForm(Form):
    """A form with choices that depend on the branch. Each group extends `load_choices`."""

    async def load_choices(self, session: AsyncSession, branch_id: UUID) -> None:
        pass


class ListingFields(BranchChoicesForm):
    title = TextField("Title", max_length=120)
    category = UnselectedEnumField("Category", Category)
    description = MultilineField("Description", is_required=False)
    what_to_bring = TextField("What to bring", max_length=500, is_required=False)
    min_age = IntegerField("Youngest age", maximum=MAX_AGE, is_required=False)
    max_age = IntegerField("Oldest age", maximum=MAX_AGE, is_required=False)
    min_age_months = IntegerField(
        "Or from (months)",
        maximum=MAX_AGE_MONTHS,
        is_required=False,
        description="For babies and toddlers.",
    )
    max_age_months = IntegerField("Or up to (months)", maximum=MAX_AGE_MONTHS, is_required=False)
    meets_on_holidays = BooleanField(
        "Also runs on the branch's holidays",
        description="Otherwise new dates skip the holidays under Calendar.",
    )
    membership_type_ids = CheckboxesField(
        "Membership types", coerce=coerce_id, description="Leave all unchecked to admit every type."
    )

    async def load_choices(self, session: AsyncSession, branch_id: UUID) -> None:
        await super().load_choices(session, branch_id)
        types = await session.scalars(select(MembershipType).order_by(MembershipType.name))
        self.membership_type_ids.set_choices(create_record_choices(types))

    def get_listing(self) -> ListingDetails:
        names = (field.name for field in fields(ListingDetails))
        return ListingDetails(**{name: self[name].data for name in names})


class LocationFields(BranchChoicesForm):
    space_id = RecordField("Room", is_required=False, blank_label="No room")
    first_section = IntegerField(
        "From lane or section",
        minimum=1,
        maximum=MAX_SECTION_COUNT,
        is_required=False,
        description="If empty, it takes the whole room.",
    )
    last_section = IntegerField(
        "To lane or section", minimum=1, maximum=MAX_SECTION_COUNT, is_required=False
    )

    async def load_choices(self, session: AsyncSession, branch_id: UUID) -> None:
        await super().load_choices(session, branch_id)
        spaces = await list_spaces(session, branch_id)
        self.space_id.set_choices([(space.id, _format_space_name(space)) for space in spaces])
        if all(space.section_count == 1 for space in spaces):
            del self["first_section"], self["last_section"]

    def get_location(self) -> Location:
        """A single number selects that one section."""
        first_section, last_section = self.data.get("first_section"), self.data.get("last_section")
        return Location(
            self.space_id.data, first_section or last_section, last_section or first_section
        )


def _format_space_name(space: Space) -> str:
    if space.section_count == 1:
        return space.name
    return f"{space} · {format_section_count(space.section_count, space.section_unit)}"


class OccurrenceFields(LocationFields):
    start_time = TimeField("Starts")
    end_time = TimeField("Ends")
    end_date = DateField(
        "End date", is_required=False, description="For an overnight stay or a weekend."
    )
    instructor = TextField("Instructor", is_required=False, description="The name members see.")

    def get_occurrence_details(self, start_date: date) -> OccurrenceDetails:
        end_date = self.data.get("end_date") or start_date
        return OccurrenceDetails(
            start_time=self.start_time.data,
            end_time=self.end_time.data,
            end_day_offset=(end_date - start_date).days,
            instructor=self.instructor.data or None,
            **asdict(self.get_location()),
        )


def _format_staff_name(user: User) -> str:
    return user.person.full_name + ("" if Role.STAFF in user.roles else " (volunteer)")


class StaffFields(BranchChoicesForm):
    staff_user_ids = CheckboxesField(
        "Staff and volunteers",
        coerce=coerce_id,
        description="They take attendance or scan tickets, and can read the safety sheets.",
    )

    async def load_choices(self, session: AsyncSession, branch_id: UUID) -> None:
        await super().load_choices(session, branch_id)
        users = await list_assignable_users(session, branch_id)
        self.staff_user_ids.set_choices([(user.id, _format_staff_name(user)) for user in users])
        if not users:
            self.staff_user_ids.description = "None yet. Add them under Logins and roles."


class ScheduleFields(OccurrenceFields, StaffFields):
    """The schedule of something that meets once."""

    first_date = DateField("Date")

    def get_dates(self) -> DatePattern:
        return DatePattern(first_date=self.first_date.data, last_date=self.first_date.data)

    def get_schedule(self) -> Schedule:
        dates = self.get_dates()
        day_offset = min((item - dates.first_date.isoweekday()) % 7 for item in dates.weekdays)
        return Schedule(
            dates=dates,
            details=self.get_occurrence_details(dates.first_date + timedelta(days=day_offset)),
            staff_user_ids=self.staff_user_ids.data,
        )


class WeeklyScheduleFields(ScheduleFields):
    first_date = DateField("First date")
    last_date = DateField("Last date")
    end_date = DateField(
        "End date of the first meeting",
        is_required=False,
        description="Only for stays, such as Friday to Sunday. Check just the day they begin.",
    )
    weekdays = create_weekdays_field("Meets on")
    skipped_dates = SkippedDatesField()

    def get_dates(self) -> DatePattern:
        return DatePattern(
            first_date=self.first_date.data,
            last_date=self.last_date.data,
            weekdays=self.weekdays.data,
            skipped_dates=self.skipped_dates.get_dates(),
        )


class CancellationForm(Form):
    reason = MultilineField(
        "Message to members",
        max_length=500,
        is_required=False,
        description="Added to the notification and the email.",
    )
