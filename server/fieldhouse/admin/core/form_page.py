"""The base class of every page that changes data."""

from abc import ABC, abstractmethod
from collections.abc import Sequence
from functools import cached_property
from http import HTTPStatus
from typing import Any, ClassVar, Generic, TypeVar
from uuid import UUID, uuid4, uuid5

from pydantic.alias_generators import to_snake
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm.exc import StaleDataError
from starlette.datastructures import FormData
from starlette.responses import Response
from wtforms import Form

from fieldhouse.admin.core.branch_selection import (
    is_branch_switch,
    restore_selected_branch,
    store_selected_branch,
)
from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.delivery_reports import report_delivery
from fieldhouse.admin.core.flash_messages import Tone, add_flash_message
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.previews import Preview, is_preview_request
from fieldhouse.admin.core.refund_reports import send_and_report_refunds
from fieldhouse.admin.core.rendering import redirect_to, render_page
from fieldhouse.admin.core.scoped_fields import load_scoped_fields
from fieldhouse.admin.core.urls import START_URL
from fieldhouse.admin.models import AuditEntry
from fieldhouse.billing.models import Refund
from fieldhouse.checkout.offering_queue import wait_in_offering_queue
from fieldhouse.core.errors import ApplicationError, EditConflictError, ForbiddenError
from fieldhouse.core.i18n import _

FormT = TypeVar("FormT", bound=Form)

FORM_METHODS = ["GET", "POST"]
ALREADY_SUBMITTED_MESSAGE = "That form was already submitted."
REFUND_FORBIDDEN_MESSAGE = _(
    "This would refund a payment, which your role can't do. Ask finance or an administrator."
)


def add_error_to_form(form: Form, error: ApplicationError) -> None:
    """Show each message under its field, or above the form when no field has that name."""
    for path, message in (error.field_errors or {"": error.message}).items():
        name = to_snake(path)
        if name in form:
            form[name].errors = [str(message)]
        else:
            form.form_errors.append(str(message))


class FormPage(ABC, Generic[FormT]):
    """A form that is validated, submitted, audited and committed in one transaction.

    An instance serves one request, so `submit` may assign `success_message` and `return_url`.
    """

    form_class: type[FormT]
    # The page's title, the text of links to it and the audit entry's action.
    label: str
    # Defaults to `label`.
    submit_label = ""
    success_message = "Saved."
    is_destructive: ClassVar[bool] = False
    # True if the page reads context.get_selected_branch(), so that it opens at the last one chosen.
    uses_selected_branch = False
    template: ClassVar[str] = "form.html"
    # Required in addition to the permission of the page's view.
    permission: ClassVar[Permission | None] = None
    # Assigned by `submit`, and sent to the payment gateway after the commit.
    refunds: Sequence[Refund] = ()
    # Without it, a submission that results in `refunds` is rolled back.
    refund_permission: ClassVar[Permission] = Permission.ISSUE_REFUNDS
    # Inserted before `submit`, so a service that commits around a gateway call commits it too.
    audit_entry: AuditEntry

    def __init__(self, context: AdminContext) -> None:
        self.context = context
        self.session = context.session
        self.return_url = START_URL
        self.return_label = "Today"

    @cached_property
    def preview(self) -> Preview[FormT, Any] | None:
        """Override it to show the form's effect before it is confirmed."""
        return None

    def is_available(self) -> bool:
        """Return whether the state of the data allows this change."""
        return True

    def can_open(self) -> bool:
        """Return whether the page is linked and served."""
        return self._is_permitted() and self.is_available()

    def respond_unavailable(self) -> Response:
        """Answer a permitted request for which `is_available` is False."""
        return render_page(
            self.context.request, "unavailable.html", HTTPStatus.FORBIDDEN, page=self
        )

    async def list_offering_ids(self, form: FormT) -> Sequence[UUID]:
        """Return the existing offerings that `submit` locks. It runs inside their queues."""
        return []

    def get_description(self) -> str:
        """Return the text above the form, which says what submitting it does."""
        return ""

    async def get_initial_data(self) -> dict[str, Any]:
        return {}

    async def create_form(self, form_data: FormData | None) -> FormT:
        return self.form_class(form_data, data=await self.get_initial_data())

    async def prepare_form(self, form: FormT) -> None:
        """Set choices and remove fields, before validation and rendering."""

    async def load_template_values(self) -> dict[str, Any]:
        return {}

    def get_audit_values(self, form: FormT) -> dict[str, Any]:
        """Return further columns of the audit entry."""
        return {}

    async def ensure_no_conflict(self, form: FormT) -> None:
        """Raise EditConflictError if `submit` would undo a change that `form` did not show."""
        if self.preview:
            await self.preview.confirm_plan(form, await self.context.request.form())

    @abstractmethod
    async def submit(self, form: FormT) -> None:
        """Make the change. An ApplicationError rolls it back and is shown on the form."""

    async def roll_back(self) -> None:
        await self.context.roll_back()

    async def handle_request(self) -> Response:
        request = self.context.request
        form_data = await request.form() if request.method == "POST" else None
        if form_data and is_branch_switch(form_data) and self.can_open():
            return await self._handle_branch_switch(form_data)
        if form_data and is_preview_request(form_data) and self.can_open() and self.preview:
            return await self._handle_preview_request(self.preview, form_data)
        # Before the is_available check, which the first submission can make fail.
        if form_data is not None and await self._is_already_submitted(form_data):
            add_flash_message(request, ALREADY_SUBMITTED_MESSAGE, Tone.WARNING)
            return redirect_to(self.return_url)
        if not self._is_permitted():
            raise ForbiddenError(_("That isn't available for this record or for your account."))
        if not self.is_available():
            return self.respond_unavailable()
        restores_branch = form_data is None and self.uses_selected_branch
        if restores_branch and (redirect := restore_selected_branch(self.context)):
            return redirect
        form = await self.load_form(form_data)
        if form_data is None:
            return await self.render_form(form, HTTPStatus.OK)
        if not form.validate():
            return await self.render_form(form, HTTPStatus.UNPROCESSABLE_ENTITY)
        return await self._handle_submission(form, form_data)

    async def load_form(self, form_data: FormData | None) -> FormT:
        """Return the form with its choices. Without `form_data`, it holds the initial data."""
        form = await self.create_form(form_data)
        await load_scoped_fields(form, self.context)
        await self.prepare_form(form)
        return form

    async def render_form(self, form: FormT, status: HTTPStatus, **values: object) -> Response:
        values |= await self.load_template_values()
        return render_page(
            self.context.request,
            self.template,
            status,
            page=self,
            form=form,
            submission_key=uuid4(),
            **values,
        )

    async def render_conflict(self, form: FormT) -> Response:
        if self.preview:
            return await self._render_preview(self.preview, form, HTTPStatus.CONFLICT)
        add_error_to_form(form, EditConflictError())
        return await self.render_form(form, HTTPStatus.CONFLICT)

    def _is_permitted(self) -> bool:
        return self.permission is None or self.context.has_permission(self.permission)

    async def _handle_branch_switch(self, form_data: FormData) -> Response:
        if self.uses_selected_branch:
            store_selected_branch(self.context)
        form = await self.load_form(form_data)
        return await self.render_form(form, HTTPStatus.OK, has_unsaved_input=True)

    async def _handle_preview_request(
        self, preview: Preview[FormT, Any], form_data: FormData
    ) -> Response:
        form = await self.load_form(form_data)
        if not form.validate():
            return await self.render_form(form, HTTPStatus.UNPROCESSABLE_ENTITY)
        return await self._render_preview(preview, form, HTTPStatus.OK)

    async def _render_preview(
        self, preview: Preview[FormT, Any], form: FormT, status: HTTPStatus
    ) -> Response:
        try:
            values = await preview.load_template_values(form, await self.context.request.form())
        except ApplicationError as error:
            add_error_to_form(form, error)
            return await self.render_form(form, HTTPStatus.UNPROCESSABLE_ENTITY)
        return await self.render_form(
            form, status, is_outdated=status is HTTPStatus.CONFLICT, **values
        )

    async def _handle_submission(self, form: FormT, form_data: FormData) -> Response:
        try:
            is_first_submission = await self._save_form(form, form_data)
        except (EditConflictError, StaleDataError):
            await self.roll_back()
            return await self.render_conflict(form)
        except ApplicationError as error:
            add_error_to_form(form, error)
        except IntegrityError:
            form.form_errors.append("That conflicts with another record. Check it and try again.")
        else:
            if is_first_submission:
                await self._report_success()
            else:
                add_flash_message(self.context.request, ALREADY_SUBMITTED_MESSAGE, Tone.WARNING)
            return redirect_to(self.return_url)
        await self.roll_back()
        return await self.render_form(form, HTTPStatus.UNPROCESSABLE_ENTITY)

    async def _save_form(self, form: FormT, form_data: FormData) -> bool:
        """Commit the change. Return False if a concurrent submission of `form` already has."""
        offering_ids = await self.list_offering_ids(form)
        # Releases the connection, which must not be held in an offering's queue.
        await self.session.commit()
        async with wait_in_offering_queue(*offering_ids):
            audit_entry = await self._insert_audit_entry(form, form_data)
            if audit_entry is None:
                return False
            self.audit_entry = audit_entry
            await self.ensure_no_conflict(form)
            await self.submit(form)
            if self.refunds and not self.context.has_permission(self.refund_permission):
                raise ForbiddenError(REFUND_FORBIDDEN_MESSAGE)
            for refund in self.refunds:
                refund.clerk_id = self.context.account.id
            await self.session.commit()
        return True

    async def _report_success(self) -> None:
        await send_and_report_refunds(self.context, self.refunds)
        await report_delivery(self.context, self.audit_entry, self.success_message)

    async def _is_already_submitted(self, form_data: FormData) -> bool:
        return await self.session.get(AuditEntry, self._get_entry_id(form_data)) is not None

    def _get_entry_id(self, form_data: FormData) -> UUID:
        """Return the audit entry's id, which is the same for each submission of one form."""
        return uuid5(self.context.account.id, str(form_data.get("submission_key") or uuid4()))

    async def _insert_audit_entry(self, form: FormT, form_data: FormData) -> AuditEntry | None:
        """Return None if a concurrent submission of the same form has committed."""
        account_id = self.context.account.id
        entry_id = self._get_entry_id(form_data)
        return await self.session.scalar(
            insert(AuditEntry)
            .values(
                id=entry_id, account_id=account_id, action=self.label, **self.get_audit_values(form)
            )
            .on_conflict_do_nothing()
            .returning(AuditEntry)
        )
