"""The steps of a RecordAction that edits stored values. Its record needs a `version` column."""

from http import HTTPStatus
from typing import TYPE_CHECKING, Any, cast

from starlette.responses import Response
from wtforms import Form

from fieldhouse.admin.core.edit_conflicts import (
    Baseline,
    create_baseline,
    merge_submitted_values,
    read_baseline,
)
from fieldhouse.admin.core.form_page import FormT
from fieldhouse.core.database import Entity
from fieldhouse.core.errors import EditConflictError
from fieldhouse.core.versioning import Versioned, lock_for_edit

if TYPE_CHECKING:
    from fieldhouse.admin.core.record_pages import RecordAction


def get_stored_values(record: Entity, form_class: type[Form]) -> dict[str, Any]:
    """Return the attributes of `record` that are named like the fields of `form_class`."""
    names = (field.name for field in form_class())
    return {name: getattr(record, name) for name in names if hasattr(record, name)}


def describe_changed_fields(form: Form) -> str:
    labels = [
        str(field.label.text)
        for field in form
        # None and an empty value are the same input.
        if (field.data or None) != (field.object_data or None)
    ]
    return f"Changed: {', '.join(labels)}" if labels else ""


async def get_form_baseline(page: "RecordAction[Any, FormT]", form: FormT) -> Baseline | None:
    """Return a new form's baseline, or for a form with unsaved input the one that it sent."""
    request = page.context.request
    if request.method == "GET":
        return _create_record_baseline(page.record, form)
    return read_baseline(await request.form())


async def ensure_record_unchanged(page: "RecordAction[Any, FormT]", form: FormT) -> None:
    """Lock and reload `page.record`. Raise EditConflictError if it differs from the baseline."""
    await page.lock_parents(form)
    await lock_for_edit(page.session, page.record)
    page.record = await page.view.get_record(page.context, page.record_id)
    baseline = read_baseline(await page.context.request.form())
    if baseline is None:
        return
    stored_form = await page.load_form(None)
    if not baseline.matches(_create_record_baseline(page.record, stored_form)):
        raise EditConflictError


async def render_merged_form(page: "RecordAction[Any, FormT]", form: FormT) -> Response:
    """Show the stored values with the edits of the outdated `form` applied."""
    submitted_baseline = read_baseline(await page.context.request.form())
    baseline_digests = submitted_baseline.field_digests if submitted_baseline else {}
    merged_form = await page.load_form(None)
    baseline = _create_record_baseline(page.record, merged_form)
    changes = merge_submitted_values(merged_form, form, baseline_digests)
    return await page.render_form(
        merged_form, HTTPStatus.CONFLICT, baseline=baseline, changes=changes
    )


def _create_record_baseline(record: Entity, stored_form: Form) -> Baseline:
    return create_baseline(cast(Versioned, record).version, stored_form)
