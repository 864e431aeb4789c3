"""The form that maps a file's headings and unknown values, and sets its defaults."""

from collections.abc import Iterable, Sequence
from difflib import get_close_matches
from typing import Any, NamedTuple

from sqlalchemy import select
from starlette.datastructures import FormData
from wtforms import Form, SelectField

from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.households.models import MembershipType, Relationship
from fieldhouse.member_import.cells import find_relationship
from fieldhouse.member_import.columns import (
    CHOICE_COLUMNS,
    Column,
    list_missing_columns,
    normalize_label,
)
from fieldhouse.member_import.mapping import FileColumn, FileMapping, Layout
from fieldhouse.member_import.models import MemberImport
from fieldhouse.member_import.processing import MAPPABLE_STATUSES, request_preview

# With this query parameter, the details page redirects to this form if values are left to map.
VALUE_STEP_PARAMETER = "match_values"

_DEFAULT_FIELD_NAMES = {
    Column.HOME_BRANCH: "default_branch",
    Column.MEMBERSHIP_TYPE: "default_membership_type",
}


class UnknownValue(NamedTuple):
    column: Column
    value: str


def _create_select(
    label: str, names: Iterable[str], blank_label: str, default: str | None, description: str = ""
) -> SelectField:
    choices = [("", blank_label), *((str(name), str(name)) for name in names)]
    return SelectField(label, choices=choices, default=default or "", description=description)


def _suggest_name(value: str, names: Sequence[str]) -> str | None:
    """Return the only name that `value` abbreviates, or else the most similar one."""
    names_by_label = {normalize_label(name): name for name in names}
    value_label = normalize_label(value)
    labels = [label for label in names_by_label if label.startswith(value_label)]
    labels = labels or get_close_matches(value_label, names_by_label, n=1)
    return names_by_label[labels[0]] if len(labels) == 1 else None


class MapFile(RecordAction[MemberImport, Form]):
    slug = "mapping"
    label = "Match columns and values"
    submit_label = "Save and preview"
    success_message = ""
    form_class = Form
    template = "member_import/mapping.html"
    is_in_header = False

    # Assigned by create_form. Both are keyed by the name of their field.
    file_columns: dict[str, FileColumn]
    unknown_values: dict[str, UnknownValue]

    def is_available(self) -> bool:
        return self.record.status in MAPPABLE_STATUSES and bool(self.record.layout)

    async def has_unknown_values(self) -> bool:
        """Return whether the file has a value that is neither known nor mapped."""
        self._read_layout(await self._load_names())
        mapped_values = FileMapping.model_validate(self.record.mapping).values
        return any(
            value not in mapped_values.get(column, {})
            for column, value in self.unknown_values.values()
        )

    async def create_form(self, form_data: FormData | None) -> Form:
        mapping = FileMapping.model_validate(self.record.mapping)
        names_by_column = await self._load_names()
        self._read_layout(names_by_column)

        class MappingForm(Form):
            pass

        for name, item in self.file_columns.items():
            example = f"For example: {item.values[0]}" if item.values else "Empty in every row"
            field = _create_select(item.heading, Column, "Don't import", item.column, example)
            setattr(MappingForm, name, field)
        for name, (column, value) in self.unknown_values.items():
            names = names_by_column[column]
            default = mapping.values.get(column, {}).get(value) or _suggest_name(value, names)
            field = _create_select(f"{column} “{value}”", names, "Choose…", default)
            setattr(MappingForm, name, field)
        for column, name in _DEFAULT_FIELD_NAMES.items():
            names = names_by_column[column]
            default = mapping.defaults.get(column, names[0] if len(names) == 1 else None)
            setattr(MappingForm, name, _create_select(column, names, "No default", default))
        return MappingForm(form_data)

    async def load_template_values(self) -> dict[str, Any]:
        return {
            "default_field_names": _DEFAULT_FIELD_NAMES.values(),
            "is_value_step": VALUE_STEP_PARAMETER in self.context.request.query_params,
        }

    async def submit(self, form: Form) -> None:
        self._validate_columns(form)
        mapping = FileMapping()
        for name, item in self.file_columns.items():
            mapping.columns[item.heading] = Column(form[name].data) if form[name].data else None
        for name, (column, value) in self.unknown_values.items():
            if form[name].data:
                mapping.values.setdefault(column, {})[value] = form[name].data
        for column, name in _DEFAULT_FIELD_NAMES.items():
            if form[name].data:
                mapping.defaults[column] = form[name].data
        await request_preview(self.session, import_id=self.record.id, mapping=mapping)
        # The layout lists a column's values only after the worker has read it under its new name.
        if any(
            mapping.columns[item.heading] in set(CHOICE_COLUMNS) - {item.column}
            for item in self.file_columns.values()
        ):
            self.return_url = f"{self.return_url}?{VALUE_STEP_PARAMETER}=1"

    async def _load_names(self) -> dict[Column, Sequence[str]]:
        type_names = await self.session.scalars(select(MembershipType.name))
        return {
            Column.RELATIONSHIP: list(Relationship),
            Column.MEMBERSHIP_TYPE: sorted(type_names),
            Column.HOME_BRANCH: [branch.name for branch in self.context.branches],
        }

    def _read_layout(self, names_by_column: dict[Column, Sequence[str]]) -> None:
        layout = Layout.model_validate(self.record.layout)
        # A mapping is keyed by heading, so a repeated heading has one field.
        distinct_columns = {item.heading: item for item in layout.file_columns}.values()
        self.file_columns, self.unknown_values = {}, {}
        for column_index, item in enumerate(distinct_columns):
            self.file_columns[f"column_{column_index}"] = item
            if item.column is None or item.column not in names_by_column:
                continue
            known_labels = {"", *map(normalize_label, names_by_column[item.column])}
            for value_index, value in enumerate(item.values):
                is_alias = item.column is Column.RELATIONSHIP and find_relationship(value)
                if not is_alias and normalize_label(value) not in known_labels:
                    name = f"value_{column_index}_{value_index}"
                    self.unknown_values[name] = UnknownValue(item.column, value)
                    known_labels.add(normalize_label(value))

    def _validate_columns(self, form: Form) -> None:
        columns = [form[name].data for name in self.file_columns]
        errors = {
            name: _("Only one column can be {column}.", column=column)
            for name, column in zip(self.file_columns, columns, strict=True)
            if column and columns.count(column) > 1
        }
        if missing_columns := list_missing_columns(columns):
            errors[""] = _("Choose the column for: {columns}.", columns=", ".join(missing_columns))
        if errors:
            raise InvalidInputError(errors)
