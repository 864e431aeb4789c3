"""Form pages that belong to a RecordView: creating a record, and acting on one."""

from abc import abstractmethod
from collections.abc import Sequence
from http import HTTPStatus
from typing import TYPE_CHECKING, Any, ClassVar, Generic, TypeVar, cast
from uuid import UUID

from starlette.responses import Response
from wtforms import Form

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.edit_conflicts import (
    Baseline,
    create_baseline,
    merge_submitted_values,
    read_baseline,
)
from fieldhouse.admin.core.form_page import FormPage, FormT
from fieldhouse.admin.core.urls import build_record_url
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.core.database import Entity
from fieldhouse.core.errors import EditConflictError
from fieldhouse.core.versioning import Versioned, lock_for_edit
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


class ListAction(FormPage[FormT], Generic[RecordT, FormT]):
    """A page at `/<view>/<slug>`, linked from the list."""

    slug: ClassVar[str]

    def __init__(self, context: AdminContext, view: "RecordView[RecordT]") -> None:
        super().__init__(context)
        self.view = view
        self.return_url = view.url
        self.return_label = view.title


class CreatePage(ListAction[RecordT, FormT]):
    """A list action that leads to the new record."""

    slug = "new"

    @abstractmethod
    async def create_record(self, form: FormT) -> RecordT:
        """Return the new record, which need not be in the session yet."""

    def get_success_url(self, record: RecordT) -> str:
        return build_record_url(self.view.slug, record.id)

    async def submit(self, form: FormT) -> None:
        record = await self.create_record(form)
        self.session.add(record)
        await self.session.flush()
        for name, value in identify_record(self.view, record).items():
            setattr(self.audit_entry, name, value)
        self.return_url = self.get_success_url(record)


class RecordAction(FormPage[FormT], Generic[RecordT, FormT]):
    """A page at `/<view>/<id>/<slug>`, linked from the details of a record in the admin's scope.

    With `form_class = Form`, which has no fields, it is a confirmation page.
    """

    slug: ClassVar[str]
    # False for an action that the details template links itself, beside the data it changes.
    is_in_header: ClassVar[bool] = True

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
        return ""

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


class EditAction(RecordAction[RecordT, FormT]):
    """Edits stored values, by default the attributes that are named like the form's fields.

    The record needs a `version` column. A form that is outdated is merged and shown again.
    """

    slug = "edit"
    submit_label = "Save changes"
    success_message = "Changes saved."
    # The baseline that the request sent, or None if it is unconditional or a GET.
    baseline: Baseline | None = None

    async def lock_parents(self, form: FormT) -> None:
        """Lock the rows that `submit` locks before the record, to keep the lock order."""

    async def handle_request(self) -> Response:
        self.baseline = read_baseline(await self.context.request.form())
        return await super().handle_request()

    async def ensure_no_conflict(self, form: FormT) -> None:
        await self.lock_parents(form)
        await lock_for_edit(self.session, cast(Versioned, self.record))
        self.record = await self.view.get_record(self.context, self.record_id)
        if self.baseline is None:
            return
        stored_form = await self.load_form(None)
        if not self.baseline.matches(self._create_baseline(stored_form)):
            raise EditConflictError

    async def render_form(self, form: FormT, status: HTTPStatus, **values: object) -> Response:
        # After a validation error, `baseline` keeps the value that the request sent.
        if status is HTTPStatus.OK:
            self.baseline = self._create_baseline(form)
        return await super().render_form(form, status, baseline=self.baseline, **values)

    async def render_conflict(self, form: FormT) -> Response:
        baseline_digests = self.baseline.field_digests if self.baseline else {}
        merged_form = await self.load_form(None)
        self.baseline = self._create_baseline(merged_form)
        changes = merge_submitted_values(merged_form, form, baseline_digests)
        return await self.render_form(merged_form, HTTPStatus.CONFLICT, changes=changes)

    def _create_baseline(self, stored_form: FormT) -> Baseline:
        return create_baseline(cast(Versioned, self.record).version, stored_form)

    async def get_initial_data(self) -> dict[str, Any]:
        names = (field.name for field in self.form_class())
        return {name: getattr(self.record, name) for name in names if hasattr(self.record, name)}

    def describe_change(self, form: FormT) -> str:
        labels = [
            str(field.label.text)
            for field in form
            # None and an empty value are the same input.
            if (field.data or None) != (field.object_data or None)
        ]
        return f"Changed: {', '.join(labels)}" if labels else ""

    async def submit(self, form: FormT) -> None:
        form.populate_obj(self.record)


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
        return f"Delete “{self.record}”? This can't be undone."

    async def submit(self, form: Form) -> None:
        await self.session.delete(self.record)
        await self.session.flush()
        self.return_url = self.view.url
