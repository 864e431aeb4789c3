"""The fields that the forms of a new program, event and class share."""

from wtforms import BooleanField

from fieldhouse.admin.timetable.field_groups import BranchChoicesForm


class NewListingFields(BranchChoicesForm):
    # Sent by the "Save as draft" button.
    is_draft = BooleanField()

    def describe_result(self, listing_name: str) -> str:
        if self.is_draft.data:
            return "Draft saved. Members can't see it until you publish it."
        return f"{listing_name} added. Members can see it in the app."
