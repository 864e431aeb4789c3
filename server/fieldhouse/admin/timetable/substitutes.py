from collections.abc import Sequence
from typing import Any
from uuid import UUID

from fieldhouse.admin.core.choice_fields import CheckboxesField, RecordField, coerce_id
from fieldhouse.admin.core.fields import TextField
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.admin.timetable.occurrence_actions import (
    ScopeForm,
    describe_dates,
    is_editable,
    list_scope_offering_ids,
)
from fieldhouse.catalog.models import Occurrence, OfferingKind
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.core.text import has_same_words
from fieldhouse.timetable.staffing import list_assignable_users
from fieldhouse.timetable.substitutes import assign_substitute, list_remaining_staff


class SubstituteForm(ScopeForm):
    user_id = RecordField("Substitute", is_required=False, blank_label="Someone without a login")
    instructor = TextField(
        "Name members see", is_required=False, description="If empty, the substitute's own name."
    )
    replaced_user_ids = CheckboxesField(
        "Stands in for", coerce=coerce_id, description="They are taken off those dates and told."
    )


class AssignSubstitute(RecordAction[Occurrence, SubstituteForm]):
    slug = "substitute"
    label = "Add substitute"
    form_class = SubstituteForm
    success_message = "Substitute added."
    template = "timetable/occurrence_form.html"
    permission = Permission.MANAGE_CATALOG

    def is_available(self) -> bool:
        return is_editable(self.record)

    def get_description(self) -> str:
        return "The substitute gets the roster. They and everyone who is signed up are told."

    def describe_change(self, form: SubstituteForm) -> str:
        return describe_dates(self.record, includes_following=form.includes_following)

    async def get_initial_data(self) -> dict[str, Any]:
        names = await self._load_staff_names()
        return {
            "replaced_user_ids": [
                user_id
                for user_id, instructor in await list_remaining_staff(self.session, self.record)
                if user_id in names and has_same_words(names[user_id], instructor or "")
            ]
        }

    async def prepare_form(self, form: SubstituteForm) -> None:
        form.user_id.set_choices(list((await self._load_staff_names()).items()))
        form.replaced_user_ids.set_choices(list((await self._load_assigned_names()).items()))
        if not form.replaced_user_ids.choices:
            del form["replaced_user_ids"]
        if self.record.offering.kind is OfferingKind.EVENT:
            del form["scope"]

    async def list_offering_ids(self, form: SubstituteForm) -> Sequence[UUID]:
        return await list_scope_offering_ids(self.session, self.record, form)

    async def submit(self, form: SubstituteForm) -> None:
        name = form.instructor.data or (await self._load_staff_names()).get(form.user_id.data)
        if not name:
            raise InvalidInputError({"userId": _("Choose the substitute, or type their name.")})
        await assign_substitute(
            self.session,
            occurrence_id=self.record.id,
            name=name,
            user_id=form.user_id.data,
            replaced_user_ids=form.data.get("replaced_user_ids", []),
            include_following=form.includes_following,
        )

    async def _load_staff_names(self) -> dict[UUID, str]:
        users = await list_assignable_users(self.session, self.record.offering.branch_id)
        return {user.id: user.person.full_name for user in users}

    async def _load_assigned_names(self) -> dict[UUID, str]:
        rows = await list_remaining_staff(self.session, self.record)
        assigned_ids = {user_id for user_id, _instructor in rows}
        names = await self._load_staff_names()
        return {user_id: name for user_id, name in names.items() if user_id in assigned_ids}
