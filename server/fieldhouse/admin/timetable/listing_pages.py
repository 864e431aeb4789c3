"""What the pages that add a program, an event and a class have in common."""

from typing import Generic, TypeVar

from wtforms import BooleanField

from fieldhouse.admin.core.record_pages import CreatePage, RecordT
from fieldhouse.admin.timetable.field_groups import BranchChoicesForm


class NewListingFields(BranchChoicesForm):
    # Sent by the "Save as draft" button.
    is_draft = BooleanField()


ListingFormT = TypeVar("ListingFormT", bound=NewListingFields)


class AddListing(CreatePage[RecordT, ListingFormT], Generic[RecordT, ListingFormT]):
    template = "timetable/new_offering_form.html"

    def is_available(self) -> bool:
        return bool(self.context.branches)

    async def prepare_form(self, form: ListingFormT) -> None:
        await form.load_choices(self.session, self.context.get_selected_branch().id)

    async def submit(self, form: ListingFormT) -> None:
        await super().submit(form)
        if form.is_draft.data:
            self.success_message = "Draft saved. Members can't see it until you publish it."
