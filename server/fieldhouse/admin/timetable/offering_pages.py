"""The forms and actions that programs and events share."""

from datetime import datetime
from typing import Any
from uuid import UUID

from starlette.datastructures import UploadFile
from wtforms import FileField, Form

from fieldhouse.admin.billing.refunds import send_and_report_refunds
from fieldhouse.admin.core.fields import LocalDateTimeField, MoneyField, convert_to_local
from fieldhouse.admin.core.record_pages import EditAction, RecordAction
from fieldhouse.admin.timetable.field_groups import (
    CancellationForm,
    ListingFields,
    create_capacity_field,
)
from fieldhouse.catalog.models import Offering
from fieldhouse.checkout.offering_changes import cancel_offering
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.timetable.locking import is_changeable
from fieldhouse.timetable.offerings import OfferingDetails, update_offering
from fieldhouse.uploads.storage import store_photo


def _get_optional_instant(field: LocalDateTimeField, timezone: str) -> datetime | None:
    return field.get_instant(timezone) if field.data else None


class OfferingForm(ListingFields):
    capacity = create_capacity_field()
    price_cents = MoneyField("Price", description="For one person. Enter 0 if it's free.")
    registration_opens_at = LocalDateTimeField(
        "Registration opens", is_required=False, description="If empty, it's open now."
    )
    cancel_deadline = LocalDateTimeField(
        "Cancellation deadline",
        is_required=False,
        description="If empty, members can cancel until the start.",
    )

    def get_form_ids(self) -> list[UUID]:
        return []

    def get_details(self, timezone: str) -> OfferingDetails:
        return OfferingDetails(
            listing=self.get_listing(),
            capacity=self.capacity.data,
            price_cents=self.price_cents.data,
            registration_opens_at=_get_optional_instant(self.registration_opens_at, timezone),
            cancel_deadline=_get_optional_instant(self.cancel_deadline, timezone),
            form_ids=self.get_form_ids(),
        )


class EditOffering(EditAction[Offering, OfferingForm]):
    template = "timetable/offering_form.html"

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


class CancelOffering(RecordAction[Offering, CancellationForm]):
    slug = "cancel"
    form_class = CancellationForm
    success_message = "Cancelled. Everyone who was signed up has been told."
    is_destructive = True

    def is_available(self) -> bool:
        return is_changeable(self.record)

    def get_description(self) -> str:
        return (
            f"Cancel “{self.record}”? Everyone who is registered or waiting is told. Card payments "
            "are refunded in full, and cash and checks become refunds due at the desk. "
            "This can't be undone."
        )

    async def submit(self, form: CancellationForm) -> None:
        refunds = await cancel_offering(
            self.session, offering_id=self.record.id, reason=form.reason.data
        )
        await send_and_report_refunds(self.context, refunds)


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
        return "The app will show the category's artwork instead."

    async def submit(self, form: Form) -> None:
        self.record.photo_id = None
