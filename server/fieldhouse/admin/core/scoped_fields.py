"""Fields that accept only records of the admin's branches."""

from typing import Any, ClassVar

from wtforms import Form
from wtforms.form import BaseForm
from wtforms.validators import ValidationError

from fieldhouse.admin.core.choice_fields import RecordField, create_record_choices
from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.fields import TextField
from fieldhouse.admin.core.lookups import select_households, select_persons
from fieldhouse.admin.core.urls import build_view_url
from fieldhouse.households.models import Household, Person


class BranchField(RecordField):
    def __init__(self, label: str = "Branch", **kwargs: Any) -> None:
        super().__init__(label, **kwargs)


class LookupField(TextField):
    """Text that names one record: a suggestion such as "Ava Lee (0042)", or the number alone."""

    suggestions_url: ClassVar[str]
    # The chosen record, or None only when the field is optional.
    record: Any = None

    def __init__(self, label: str, **kwargs: Any) -> None:
        kwargs.setdefault("description", "Type a name or number, then choose from the list.")
        super().__init__(label, max_length=400, **kwargs)

    @property
    def number(self) -> str:
        return self.data.rpartition("(")[2].removesuffix(")")

    async def find_record(self, context: AdminContext) -> object:
        raise NotImplementedError

    def pre_validate(self, form: BaseForm) -> None:
        if self.data and self.record is None:
            raise ValidationError("Choose one of the matches that appear as you type.")


class HouseholdField(LookupField):
    suggestions_url = build_view_url("lookups", "households")

    async def find_record(self, context: AdminContext) -> Household | None:
        statement = select_households(context).where(Household.number == self.number)
        return await context.session.scalar(statement)


class PersonField(LookupField):
    suggestions_url = build_view_url("lookups", "people")

    async def find_record(self, context: AdminContext) -> Person | None:
        statement = select_persons(context).where(Person.member_number == self.number)
        return await context.session.scalar(statement)


async def load_scoped_fields(form: Form, context: AdminContext) -> None:
    for field in form:
        if isinstance(field, BranchField):
            field.set_choices(create_record_choices(context.branches))
        elif isinstance(field, LookupField) and field.data and not field.process_errors:
            field.record = await field.find_record(context)
