"""Fields that accept only records of the admin's branches."""

from typing import Any

from wtforms import Form
from wtforms.form import BaseForm
from wtforms.validators import ValidationError

from fieldhouse.admin.core.choice_fields import RecordField, create_record_choices
from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.fields import TextField
from fieldhouse.admin.core.lookups import select_households
from fieldhouse.admin.core.urls import build_view_url
from fieldhouse.households.models import Household


class BranchField(RecordField):
    def __init__(self, label: str = "Branch", **kwargs: Any) -> None:
        super().__init__(label, **kwargs)


class HouseholdField(TextField):
    """Text that names a household: a suggestion such as "Lee (0042)", or the number alone."""

    suggestions_url = build_view_url("lookups", "households")
    # A Household, or None only when the field is optional.
    record: Any = None

    def __init__(self, label: str, **kwargs: Any) -> None:
        kwargs.setdefault("description", "Type a name or number, then choose from the list.")
        super().__init__(label, max_length=400, **kwargs)

    async def load_record(self, context: AdminContext) -> None:
        number = self.data.rpartition("(")[2].removesuffix(")")
        statement = select_households(context).where(Household.number == number)
        self.record = await context.session.scalar(statement)

    def pre_validate(self, form: BaseForm) -> None:
        if self.data and self.record is None:
            raise ValidationError("Choose one of the matches that appear as you type.")


async def load_scoped_fields(form: Form, context: AdminContext) -> None:
    for field in form:
        if isinstance(field, BranchField):
            field.set_choices(create_record_choices(context.branches))
        elif isinstance(field, HouseholdField) and field.data and not field.process_errors:
            await field.load_record(context)
