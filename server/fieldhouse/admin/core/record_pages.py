"""Form pages that belong to a RecordView: creating a record, and acting on one."""

from collections.abc import Sequence
from http import HTTPStatus
from typing import TYPE_CHECKING, Any, ClassVar, Generic, TypeVar
from uuid import UUID

from starlette.responses import Response
from wtforms import Form

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.form_page import FormPage, FormT
from fieldhouse.admin.core.record_edits import (
    describe_changed_fields,
    ensure_record_unchanged,
    get_form_baseline,
    get_stored_values,
    render_merged_form,
)
from fieldhouse.admin.core.urls import build_record_url
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.core.database import Entity
from fieldhouse.registrations.models import Registration

if TYPE_CHECKING:
    from fieldhouse.admin.core.views import RecordView

RecordT = TypeVar("RecordT", bound=Entity)


def identify_record(view: "RecordView[RecordT]", record: RecordT) -> dict[str, Any]:
    """Return the audit entry's columns that refer to `record`."""
    return {
        "view_slug": view.slug,
        "record_id": record.id,
        "record_label": str(record),
        "branch_id": view.get_branch_id(record),
    }


def describe_deletion(record: Entity) -> str:
    return f"Delete “{record}”? This can't be undone."


class ListAction(FormPage[FormT], Generic[RecordT, FormT]):
    """A page at `/<view>/<slug>`, linked from the list."""

    slug: ClassVar[str]

    def __init__(self, context: AdminContext, view: "RecordView[RecordT]") -> None:
        super().__init__(context)
        self.view = view
        self.return_url = view.url
        self.return_label = view.title

    async def add_record(self, record: RecordT) -> None:
        """Insert the new `record`, name it in the audit entry and redirect to its details."""
        self.session.add(record)
        await self.session.flush()
        for name, value in identify_record(self.view, record).items():
            setattr(self.audit_entry, name, value)
        self.return_url = build_record_url(self.view.slug, record.id)


class RecordAction(FormPage[FormT], Generic[RecordT, FormT]):
    """A page at `/<view>/<id>/<slug>`, linked from the details of a record in the admin's scope.

    With `form_class = Form`, which has no fields, it is a confirmation page.
    """

    slug: ClassVar[str]
    # False for an action that the details template links itself, beside the data it changes.
    is_in_header: ClassVar[bool] = True
    # True for a form that shows stored values. If it is outdated, it is merged and shown again.
    is_edit: ClassVar[bool] = False

    def __init__(self, context: AdminContext, view: "RecordView[RecordT]", record: RecordT) -> None:
        super().__init__(context)
        self.view = view
        self.record = record
        # A rollback expires `record`, including its id.
        self.record_id = record.id
        self.return_url = build_record_url(view.slug, record.id)
        self.return_label = str(record)

    def describe_change(self, form: FormT) -> str:
        """Return the audit entry's details, without personal data, health data or secrets."""
        return describe_changed_fields(form) if self.is_edit else ""

    async def list_offering_ids(self, form: FormT) -> Sequence[UUID]:
        if isinstance(self.record, Offering):
            return [self.record.id]
        if isinstance(self.record, Occurrence | Registration):
            return [self.record.offering_id]
        return []

    def get_audit_values(self, form: FormT) -> dict[str, Any]:
        return {"details": self.describe_change(form), **identify_record(self.view, self.record)}

    async def roll_back(self) -> None:
        await super().roll_back()
        self.record = await self.view.get_record(self.context, self.record_id)

    async def lock_parents(self, form: FormT) -> None:
        """Lock the rows that an edit's `submit` locks before the record, to keep the lock order."""

    async def get_initial_data(self) -> dict[str, Any]:
        return get_stored_values(self.record, self.form_class) if self.is_edit else {}

    async def ensure_no_conflict(self, form: FormT) -> None:
        if self.is_edit:
            await ensure_record_unchanged(self, form)
        await super().ensure_no_conflict(form)

    async def render_form(self, form: FormT, status: HTTPStatus, **values: object) -> Response:
        if self.is_edit and "baseline" not in values:
            values["baseline"] = await get_form_baseline(self, form)
        return await super().render_form(form, status, **values)

    async def render_conflict(self, form: FormT) -> Response:
        if self.is_edit:
            return await render_merged_form(self, form)
        return await super().render_conflict(form)

    async def delete_record(self) -> None:
        """Delete the record and redirect to the list."""
        await self.session.delete(self.record)
        await self.session.flush()
        self.return_url = self.view.url


class DeleteRecord(RecordAction[Entity, Form]):
    """Deletes a record without a domain rule check. Its view must have a `record_name`."""

    slug = "delete"
    form_class = Form
    success_message = "Deleted."
    is_destructive = True

    def __init__(self, context: AdminContext, view: "RecordView[Entity]", record: Entity) -> None:
        super().__init__(context, view, record)
        self.label = f"Delete {view.record_name}"

    def get_description(self) -> str:
        return describe_deletion(self.record)

    async def submit(self, form: Form) -> None:
        await self.delete_record()
