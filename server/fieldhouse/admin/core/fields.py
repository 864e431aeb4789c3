"""Bounded text, number and date fields. Each is required unless `is_required` is False."""

import re
from datetime import UTC, datetime
from decimal import Decimal
from typing import TYPE_CHECKING, Any
from zoneinfo import ZoneInfo

import wtforms
from wtforms import validators, widgets
from wtforms.form import BaseForm

from fieldhouse.auth.users import MAX_EMAIL_LENGTH
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.core.schemas import MAX_YEAR, MIN_YEAR

REQUIRED_MESSAGE = "This is required."
MAX_MONEY_FIELD_CENTS = 10_000_000

# A comma is accepted only as a thousands separator, so "12,50" is never read as 1,250.
_AMOUNT_PATTERN = re.compile(r"(?=.*\d)(\d{1,3}(,\d{3}){1,3}|\d{0,12})(\.\d{0,2})?", re.ASCII)


def _stop_after_parse_error(_form: BaseForm, field: wtforms.Field) -> None:
    if field.process_errors:
        raise validators.StopValidation


def _validate_year(_form: BaseForm, field: wtforms.Field) -> None:
    if not MIN_YEAR <= field.data.year <= MAX_YEAR:
        raise validators.ValidationError(f"Enter a year from {MIN_YEAR} to {MAX_YEAR}.")


def create_validators(is_required: bool, *value_validators: Any) -> list[Any]:
    """Return a chain in which `value_validators` run only on a present, parsed value."""
    presence = validators.InputRequired(REQUIRED_MESSAGE) if is_required else validators.Optional()
    return [presence, _stop_after_parse_error, *value_validators]


class TextField(wtforms.StringField):
    """Trimmed text without NUL, which PostgreSQL cannot store. Empty input gives ""."""

    data: str

    def __init__(
        self, label: str, *, max_length: int = 100, is_required: bool = True, **kwargs: Any
    ) -> None:
        length = validators.Length(max=max_length, message="Use %(max)d characters or fewer.")
        kwargs.setdefault("default", "")
        super().__init__(label, create_validators(is_required, length), **kwargs)

    def process_formdata(self, valuelist: list[Any]) -> None:
        self.data = str(valuelist[0]).replace("\r\n", "\n").strip() if valuelist else ""
        # InputRequired reads raw_data, and must reject input that is only whitespace.
        self.raw_data = [self.data]
        if "\x00" in self.data:
            raise ValueError("This contains a character that can't be saved.")


class MultilineField(TextField):
    widget: Any = widgets.TextArea()

    def __init__(self, label: str, *, max_length: int = 2000, **kwargs: Any) -> None:
        super().__init__(label, max_length=max_length, **kwargs)


class LinesField(MultilineField):
    """A list that is typed with one entry on each line."""

    @property
    def lines(self) -> list[str]:
        return [line.strip() for line in self.data.splitlines() if line.strip()]


class EmailField(TextField):
    widget = widgets.EmailInput()

    def __init__(self, label: str = "Email", **kwargs: Any) -> None:
        super().__init__(label, max_length=MAX_EMAIL_LENGTH, **kwargs)
        email = validators.Email("Enter an email address, like name@example.com.")
        self.validators = [*self.validators, email]


class PasswordField(wtforms.PasswordField):
    data: str

    def __init__(self, label: str, *, autocomplete: str = "new-password", **kwargs: Any) -> None:
        render_kw = {"autocomplete": autocomplete}
        super().__init__(label, create_validators(True), render_kw=render_kw, **kwargs)


class IntegerField(wtforms.IntegerField):
    # An int, or None only when the field is optional.
    data: Any

    def __init__(
        self, label: str, *, minimum: int = 0, maximum: int, is_required: bool = True, **kwargs: Any
    ) -> None:
        bounds = validators.NumberRange(minimum, maximum, "Enter a number from %(min)s to %(max)s.")
        super().__init__(label, create_validators(is_required, bounds), **kwargs)


class MoneyField(wtforms.Field):
    """An amount that is typed in dollars and whose `data` is in cents."""

    widget = widgets.TextInput()

    def __init__(
        self, label: str, *, minimum_cents: int = 0, is_required: bool = True, **kwargs: Any
    ) -> None:
        amount_range = f"{minimum_cents / 100:,.2f} to {MAX_MONEY_FIELD_CENTS / 100:,.2f}"
        bounds = validators.NumberRange(
            minimum_cents, MAX_MONEY_FIELD_CENTS, f"Enter an amount from {amount_range}."
        )
        kwargs.setdefault("render_kw", {"inputmode": "decimal", "placeholder": "0.00"})
        super().__init__(label, create_validators(is_required, bounds), **kwargs)

    def _value(self) -> str:
        if self.raw_data:
            return str(self.raw_data[0])
        return "" if self.data is None else f"{Decimal(self.data) / 100:.2f}"

    def process_formdata(self, valuelist: list[Any]) -> None:
        self.data = None
        amount = str(valuelist[0]).strip().removeprefix("$").strip() if valuelist else ""
        if not _AMOUNT_PATTERN.fullmatch(amount):
            raise ValueError("Enter an amount, like 45 or 45.50.")
        self.data = int(Decimal(amount.replace(",", "")) * 100)


class DateField(wtforms.DateField):
    # A date, or None only when the field is optional.
    data: Any

    def __init__(self, label: str, *, is_required: bool = True, **kwargs: Any) -> None:
        super().__init__(label, create_validators(is_required, _validate_year), **kwargs)


class TimeField(wtforms.TimeField):
    # A time, or None only when the field is optional.
    data: Any

    def __init__(self, label: str, *, is_required: bool = True, **kwargs: Any) -> None:
        super().__init__(label, create_validators(is_required), **kwargs)


class LocalDateTimeField(wtforms.DateTimeLocalField):
    """A wall-clock time at a branch. Its initial value comes from `convert_to_local`."""

    def __init__(self, label: str, *, is_required: bool = True, **kwargs: Any) -> None:
        chain = create_validators(is_required, _validate_year)
        super().__init__(label, chain, format="%Y-%m-%dT%H:%M", **kwargs)

    def get_instant(self, timezone: str) -> datetime:
        """Return the time in UTC. Raise InvalidInputError if it is empty or the clocks skip it."""
        if self.data is None:
            raise InvalidInputError({self.name: _(REQUIRED_MESSAGE)})
        instant = self.data.replace(tzinfo=ZoneInfo(timezone)).astimezone(UTC)
        if convert_to_local(instant, timezone) != self.data:
            message = _("The clocks skip this time for daylight saving. Choose another.")
            raise InvalidInputError({self.name: message})
        return instant


def convert_to_local(instant: datetime | None, timezone: str) -> datetime | None:
    """Return the naive wall-clock time of `instant`, to the minute."""
    if instant is None:
        return None
    return instant.astimezone(ZoneInfo(timezone)).replace(tzinfo=None, second=0, microsecond=0)


# FieldList is generic only in the type stubs.
if TYPE_CHECKING:
    FieldList = wtforms.FieldList[Any]
else:
    FieldList = wtforms.FieldList


class RowsField(FieldList):
    """Rows of `row_form_class` that the admin adds and removes. `data` is a list of dicts."""

    def __init__(
        self,
        label: str,
        row_form_class: type[wtforms.Form],
        *,
        max_row_count: int,
        add_label: str = "Add row",
        **kwargs: Any,
    ) -> None:
        # FieldList's own max_entries would drop the excess rows without a message.
        length = validators.Length(max=max_row_count, message="Add no more than %(max)d.")
        super().__init__(wtforms.FormField(row_form_class), label, [length], **kwargs)
        self.row_form_class = row_form_class
        self.add_label = add_label

    def create_blank_row(self) -> wtforms.Form:
        """Return the row that the page's script copies, replacing `__index__`."""
        return self.row_form_class(prefix=f"{self.name}-__index__-")
