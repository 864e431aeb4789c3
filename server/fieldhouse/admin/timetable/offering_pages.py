"""The forms and actions that programs and events share."""

from dataclasses import asdict
from typing import TYPE_CHECKING, Any

from starlette.datastructures import UploadFile
from wtforms import FileField, Form

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.fields import convert_to_local
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import ListAction, RecordAction
from fieldhouse.admin.timetable.field_groups import (
    CancellationForm,
    WeeklyScheduleFields,
)
from fieldhouse.admin.timetable.offering_forms import (
    NewEventForm,
    NewProgramForm,
    OfferingForm,
    ProgramForm,
)
from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.catalog.publication import is_published
from fieldhouse.checkout.offering_changes import cancel_offering
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.timetable.locking import is_changeable
from fieldhouse.timetable.offerings import (
    add_occurrences,
    create_offering,
    update_offering,
)
from fieldhouse.timetable.patterns import get_occurrence_details
from fieldhouse.uploads.storage import store_photo

if TYPE_CHECKING:
    from fieldhouse.admin.timetable.offerings import OfferingView


class AddOffering(ListAction[Offering, NewProgramForm | NewEventForm]):
    slug = "new"
    template = "timetable/new_offering_form.html"
    uses_selected_branch = True

    def __init__(self, context: AdminContext, view: "OfferingView") -> None:
        super().__init__(context, view)
        self.kind = view.kind
        self.label = f"Add {view.kind}"
        self.form_class = NewProgramForm if view.kind is OfferingKind.PROGRAM else NewEventForm

    def is_available(self) -> bool:
        return bool(self.context.branches)

    async def prepare_form(self, form: NewProgramForm | NewEventForm) -> None:
        await form.load_choices(self.session, self.context.get_selected_branch().id)

    async def submit(self, form: NewProgramForm | NewEventForm) -> None:
        self.success_message = form.describe_result(self.kind.capitalize())
        branch = self.context.get_selected_branch()
        offering = await create_offering(
            self.session,
            kind=self.kind,
            branch=branch,
            details=form.get_details(branch.timezone),
            schedule=form.get_schedule(),
            is_draft=form.is_draft.data,
        )
        await self.add_record(offering)


class EditOffering(RecordAction[Offering, OfferingForm]):
    slug = "edit"
    template = "timetable/offering_form.html"
    submit_label = "Save changes"
    success_message = "Changes saved."
    is_edit = True

    def __init__(self, context: AdminContext, view: "OfferingView", record: Offering) -> None:
        super().__init__(context, view, record)
        self.label = f"Edit {record.kind}"
        self.form_class = ProgramForm if record.kind is OfferingKind.PROGRAM else OfferingForm

    def is_available(self) -> bool:
        return is_changeable(self.record)

    def get_description(self) -> str:
        return (
            "Everyone who is already registered keeps their spot and the price they agreed to. "
            "They are told of a new cancellation deadline, and the waitlist of a new price."
        )

    async def get_initial_data(self) -> dict[str, Any]:
        offering, timezone = self.record, self.record.branch.timezone
        return await super().get_initial_data() | {
            "registration_opens_at": convert_to_local(offering.registration_opens_at, timezone),
            "cancel_deadline": convert_to_local(offering.cancel_deadline, timezone),
            "form_ids": [form.id for form in offering.forms],
        }

    async def prepare_form(self, form: OfferingForm) -> None:
        await form.load_choices(self.session, self.record.branch_id)

    async def submit(self, form: OfferingForm) -> None:
        details = form.get_details(self.record.branch.timezone)
        await update_offering(self.session, offering_id=self.record.id, details=details)


class AddOccurrences(RecordAction[Offering, WeeklyScheduleFields]):
    slug = "add-meetings"
    label = "Add meetings"
    form_class = WeeklyScheduleFields
    template = "timetable/offering_form.html"
    success_message = "Meetings added."
    is_in_header = False

    def is_available(self) -> bool:
        return is_changeable(self.record)

    def get_description(self) -> str:
        return "Add a make-up date, more weeks or a second weekly time. Everyone signed up is told."

    async def get_initial_data(self) -> dict[str, Any]:
        await self.session.refresh(self.record, ["occurrences"])
        return asdict(
            get_occurrence_details(self.record.occurrences[-1], self.record.branch.timezone)
        )

    async def prepare_form(self, form: WeeklyScheduleFields) -> None:
        await form.load_choices(self.session, self.record.branch_id)

    async def submit(self, form: WeeklyScheduleFields) -> None:
        await add_occurrences(
            self.session, offering_id=self.record.id, schedule=form.get_schedule()
        )


class CancelOffering(RecordAction[Offering, CancellationForm]):
    slug = "cancel"
    form_class = CancellationForm
    refund_permission = Permission.MANAGE_CATALOG
    success_message = "Cancelled."
    is_destructive = True

    def __init__(self, context: AdminContext, view: "OfferingView", record: Offering) -> None:
        super().__init__(context, view, record)
        self.label = f"Cancel {record.kind}"

    def is_available(self) -> bool:
        return is_changeable(self.record) and is_published(self.record)

    def get_description(self) -> str:
        return (
            f"Cancel “{self.record}”? Everyone who is registered or waiting is told. Card payments "
            "are refunded in full, and cash and checks become refunds due at the desk. "
            "This can't be undone."
        )

    async def submit(self, form: CancellationForm) -> None:
        self.refunds = await cancel_offering(
            self.session, offering_id=self.record.id, reason=form.reason.data
        )


class PhotoForm(Form):
    photo = FileField(
        "Photo",
        description="A JPEG or PNG of up to 10 MB. A wide picture works best.",
        render_kw={"accept": "image/jpeg,image/png"},
    )


class UploadPhoto(RecordAction[Offering, PhotoForm]):
    slug = "upload-photo"
    label = "Upload photo"
    form_class = PhotoForm
    success_message = "Photo saved."
    is_in_header = False

    async def submit(self, form: PhotoForm) -> None:
        if not isinstance(form.photo.data, UploadFile):
            raise InvalidInputError({"photo": _("Choose a JPEG or PNG photo.")})
        upload = await store_photo(self.session, self.context.settings, file=form.photo.data.file)
        self.record.photo_id = upload.id


class RemovePhoto(RecordAction[Offering, Form]):
    slug = "remove-photo"
    label = "Remove photo"
    form_class = Form
    success_message = "Photo removed."
    is_destructive = True
    is_in_header = False

    def get_description(self) -> str:
        return "The app will show the artwork instead."

    async def submit(self, form: Form) -> None:
        self.record.photo_id = None
