"""The three-way merge of an edit form with a change that was saved after it was opened."""

import json
from dataclasses import dataclass
from datetime import date, datetime, time
from enum import StrEnum
from hashlib import sha256
from typing import Any

from pydantic import TypeAdapter, ValidationError
from starlette.datastructures import FormData
from wtforms import BooleanField, Field, Form, SelectField

from fieldhouse.admin.core.fields import LinesField, MoneyField, RowsField
from fieldhouse.admin.core.rendering import format_date, format_time

# The digest of each entry of a field, by field name. A field that is not a list has one entry.
FieldDigests = dict[str, list[str]]

_DIGESTS_ADAPTER = TypeAdapter(FieldDigests)


@dataclass(frozen=True)
class Baseline:
    """The state of the record when its form was opened. The form sends it in hidden inputs."""

    version: str
    field_digests: FieldDigests

    def matches(self, current: "Baseline") -> bool:
        """Compare `version`, and `field_digests` for related rows such as a space's extras."""
        return self.version == current.version and self.field_digests in ({}, current.field_digests)


class MergeResult(StrEnum):
    USED_STORED = "used_stored"
    COMBINED_ENTRIES = "combined_entries"
    KEPT_SUBMITTED = "kept_submitted"


@dataclass(frozen=True)
class FieldChange:
    label: str
    stored_text: str
    result: MergeResult


def create_baseline(version: int, form: Form) -> Baseline:
    return Baseline(str(version), {field.name: sorted(_index_entries(field)) for field in form})


def read_baseline(form_data: FormData) -> Baseline | None:
    """Return None for a request without a `version`, which is unconditional."""
    if not form_data.get("version"):
        return None
    try:
        field_digests = _DIGESTS_ADAPTER.validate_json(str(form_data.get("field_digests")))
    except ValidationError:
        field_digests = {}
    return Baseline(str(form_data["version"]), field_digests)


def merge_submitted_values(
    stored_form: Form, submitted_form: Form, baseline_digests: FieldDigests
) -> list[FieldChange]:
    """Apply the edits of `submitted_form` to `stored_form`. Return what someone else changed."""
    changes = []
    for field in stored_form:
        if field.name not in submitted_form:
            continue
        stored_text = _format_value(field)
        value, result = _merge_field(
            field, submitted_form[field.name], set(baseline_digests.get(field.name, ()))
        )
        field.process(None, value)
        if result:
            changes.append(FieldChange(str(field.label.text), stored_text, result))
    return changes


def _merge_field(
    stored: Field, submitted: Field, baseline: set[str]
) -> tuple[Any, MergeResult | None]:
    """Return the merged value and a MergeResult, or None if `stored` needs no merge."""
    stored_entries, submitted_entries = _index_entries(stored), _index_entries(submitted)
    if stored_entries.keys() in (baseline, submitted_entries.keys()):
        return submitted.data, None
    if submitted_entries.keys() == baseline:
        return stored.data, MergeResult.USED_STORED
    if not isinstance(stored, LinesField) and not isinstance(stored.data, list):
        return submitted.data, MergeResult.KEPT_SUBMITTED

    removed_digests = baseline - (stored_entries.keys() & submitted_entries.keys())
    all_entries = stored_entries | submitted_entries
    entries = [entry for digest, entry in all_entries.items() if digest not in removed_digests]
    value = "\n".join(entries) if isinstance(stored, LinesField) else entries
    return value, MergeResult.COMBINED_ENTRIES


def _index_entries(field: Field) -> dict[str, Any]:
    """Return the entries of `field` by their digests."""
    data = field.lines if isinstance(field, LinesField) else field.data
    entries = data if isinstance(data, list) else [data]
    return {_calculate_digest(entry): entry for entry in entries}


def _calculate_digest(entry: object) -> str:
    if isinstance(entry, str):
        # Stored text must match the same text after TextField has read it from a request.
        entry = entry.replace("\r\n", "\n").strip() or None
    return sha256(json.dumps(entry, default=str).encode()).hexdigest()[:16]


def _format_value(field: Field) -> str:
    if isinstance(field, RowsField):
        return "\n".join(" · ".join(filter(None, map(_format_value, row))) for row in field)
    if isinstance(field, SelectField):
        labels = (
            label for value, label, is_chosen, _ in field.iter_choices() if value and is_chosen
        )
        return ", ".join(labels)
    if isinstance(field, BooleanField):
        return "Yes" if field.data else "No"
    match field.data:
        case None:
            return ""
        case datetime():
            return f"{format_date(field.data)}, {format_time(field.data.time())}"
        case date():
            return format_date(field.data)
        case time():
            return format_time(field.data)
    return f"{field.data / 100:,.2f}" if isinstance(field, MoneyField) else str(field.data)
