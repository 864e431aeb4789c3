from fieldhouse.admin.timetable.branch_pages import BranchCreatePage
from fieldhouse.admin.timetable.field_groups import ScheduleFields
from fieldhouse.admin.timetable.offering_pages import (
    CancelOffering,
    EditOffering,
    OfferingForm,
    RemovePhoto,
    UploadPhoto,
)
from fieldhouse.admin.timetable.offering_view import OfferingView
from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.timetable.offerings import create_offering


class NewEventForm(OfferingForm, ScheduleFields):
    pass


class AddEvent(BranchCreatePage[Offering, NewEventForm]):
    label = "Add event"
    form_class = NewEventForm
    success_message = "Event added. Members can see it in the app."

    async def create_record(self, form: NewEventForm) -> Offering:
        return await create_offering(
            self.session,
            kind=OfferingKind.EVENT,
            branch=self.branch,
            details=form.get_details(self.branch.timezone),
            schedule=form.get_schedule(),
        )


class EditEvent(EditOffering):
    label = "Edit event"
    form_class = OfferingForm


class CancelEvent(CancelOffering):
    label = "Cancel event"


class EventView(OfferingView, model=Offering):
    kind = OfferingKind.EVENT
    slug = "events"
    name_plural = "Events"
    icon = "ticket"
    pages = (AddEvent,)
    actions = (EditEvent, UploadPhoto, RemovePhoto, CancelEvent)
