"""Fields that offer a fixed set of choices and accept no other value."""

from collections.abc import Iterable
from enum import StrEnum
from typing import Any
from uuid import UUID

import wtforms
from wtforms import widgets
from wtforms.form import BaseForm

from fieldhouse.admin.core.fields import create_validators
from fieldhouse.admin.core.rendering import format_label
from fieldhouse.core.database import Entity


def coerce_id(value: object) -> UUID | None:
    return UUID(str(value)) if value else None


def create_enum_choices(members: Iterable[StrEnum]) -> list[tuple[Any, str]]:
    return [(member, format_label(member)) for member in members]


def create_record_choices(records: Iterable[Entity]) -> list[tuple[Any, str]]:
    return [(record.id, str(record)) for record in records]


class EnumField(wtforms.SelectField):
    def __init__(self, label: str, enum_class: type[StrEnum], **kwargs: Any) -> None:
        kwargs.setdefault("choices", create_enum_choices(enum_class))
        super().__init__(label, create_validators(True), coerce=enum_class, **kwargs)


class UnselectedEnumField(wtforms.SelectField):
    """An EnumField for a choice that has no sensible default, so the admin must make it."""

    def __init__(self, label: str, enum_class: type[StrEnum], **kwargs: Any) -> None:
        super().__init__(
            label,
            create_validators(True),
            coerce=lambda value: enum_class(value) if value else None,
            choices=[("", "Choose…"), *create_enum_choices(enum_class)],
            **kwargs,
        )


class RecordField(wtforms.SelectField):
    """A select whose `data` is an id. The page calls `set_choices` in `prepare_form`."""

    def __init__(
        self, label: str, *, is_required: bool = True, blank_label: str = "Choose…", **kwargs: Any
    ) -> None:
        super().__init__(label, create_validators(is_required), coerce=coerce_id, **kwargs)
        self.blank_label = blank_label
        self.set_choices([])

    def set_choices(self, choices: list[tuple[Any, str]]) -> None:
        """Offer `choices`. The only choice of a required field is preselected."""
        is_preselected = self.flags.required and len(choices) == 1
        self.choices = [*choices] if is_preselected else [("", self.blank_label), *choices]


class CheckboxesField(wtforms.SelectMultipleField):
    """A checkbox for each choice. Pass `coerce=coerce_id` for records."""

    data: list[Any]
    option_widget = widgets.CheckboxInput()

    def set_choices(self, choices: list[tuple[Any, str]]) -> None:
        self.choices = [*choices]

    def pre_validate(self, form: BaseForm) -> None:
        try:
            super().pre_validate(form)
        except wtforms.ValidationError:
            # Replaces the default WTForms message, which quotes the submitted ids.
            raise wtforms.ValidationError(
                "One of your choices is no longer available. Check the list and try again."
            ) from None
