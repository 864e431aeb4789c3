from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.orm import joinedload
from wtforms import Form, SelectField

from fieldhouse.admin.core.choice_fields import (
    UnselectedEnumField,
    create_enum_choices,
)
from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.fields import IntegerField, TextField
from fieldhouse.admin.core.filters import BranchFilter
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import ListAction, RecordAction
from fieldhouse.admin.core.scoped_fields import BranchField
from fieldhouse.admin.core.views import RecordView
from fieldhouse.admin.timetable.queries import list_occurrence_rows
from fieldhouse.admin.timetable.rental_setup import (
    EditExtras,
    EditOpeningHours,
    EditRentalTerms,
    list_extra_rows,
    list_opening_rows,
)
from fieldhouse.catalog.models import Occurrence
from fieldhouse.catalog.section_labels import SectionUnit
from fieldhouse.catalog.sections import MAX_SECTION_COUNT
from fieldhouse.catalog.space_models import Space, SpaceType
from fieldhouse.closures.models import Closure
from fieldhouse.closures.queries import CLOSURE_COVERS_OCCURRENCE, SELECT_CLOSURES
from fieldhouse.registrations.occupancy import CURRENT_TIME
from fieldhouse.rentals.models import RentalTerms
from fieldhouse.timetable.spaces import (
    delete_space,
    ensure_space_name_is_unused,
    validate_section_count,
)

NEXT_OCCURRENCE_COUNT = 8

_IS_DURING_CLOSURE = exists().select_from(Closure).where(CLOSURE_COVERS_OCCURRENCE)


async def _list_upcoming_closures(context: AdminContext, space: Space) -> list[Closure]:
    closures = await context.session.scalars(
        SELECT_CLOSURES.where(
            Closure.branch_id == space.branch_id,
            Closure.space_id.is_(None) | (Closure.space_id == space.id),
            Closure.ends_at > CURRENT_TIME,
        )
    )
    return list(closures)


class SpaceForm(Form):
    branch_id = BranchField()
    name = TextField("Name")
    type = UnselectedEnumField("Type", SpaceType)
    section_count = IntegerField(
        "Lanes or sections",
        minimum=1,
        maximum=MAX_SECTION_COUNT,
        is_required=False,
        filters=[lambda count: count or 1],
        description="Sessions can share the space by taking different ones.",
    )
    section_unit = SelectField(
        "Each one is a",
        coerce=SectionUnit,
        choices=create_enum_choices(SectionUnit),
        default=SectionUnit.SECTION,
    )


class AddSpace(ListAction[Space, SpaceForm]):
    slug = "new"
    label = "Add space"
    form_class = SpaceForm
    success_message = "Space added. To rent it out, set its rental terms and hours."

    async def submit(self, form: SpaceForm) -> None:
        await ensure_space_name_is_unused(
            self.session, branch_id=form.branch_id.data, name=form.name.data
        )
        space = Space(**form.data)
        await self.add_record(space)


class EditSpace(RecordAction[Space, SpaceForm]):
    slug = "edit"
    label = "Edit space"
    form_class = SpaceForm
    submit_label = "Save changes"
    success_message = "Changes saved."
    is_edit = True

    async def prepare_form(self, form: SpaceForm) -> None:
        del form["branch_id"]

    async def submit(self, form: SpaceForm) -> None:
        space = self.record
        await ensure_space_name_is_unused(
            self.session, branch_id=space.branch_id, name=form.name.data, excluded_id=space.id
        )
        await validate_section_count(
            self.session, space_id=space.id, section_count=form.section_count.data
        )
        form.populate_obj(self.record)


class DeleteSpace(RecordAction[Space, Form]):
    slug = "delete"
    label = "Delete space"
    form_class = Form
    success_message = "Deleted."
    is_destructive = True

    def get_description(self) -> str:
        return (
            "Only a space that has never had a session can be deleted, and that can't be undone. "
            "To stop renting a space out, edit its rental terms instead."
        )

    async def submit(self, form: Form) -> None:
        await delete_space(self.session, space_id=self.record.id)
        self.return_url = self.view.url


class SpaceView(RecordView[Space]):
    model = Space
    slug = "spaces"
    title = "Spaces"
    group = Group.CATALOG
    permission = Permission.MANAGE_CATALOG
    list_template = "timetable/space_list.html"
    details_template = "timetable/space_details.html"
    load_options = (joinedload(Space.branch),)
    ordering = (Space.name, Space.id)
    search_columns = (Space.name,)
    filters = (BranchFilter(Space.branch_id),)
    pages = (AddSpace,)
    actions = (
        EditSpace,
        EditRentalTerms,
        EditOpeningHours,
        EditExtras,
        DeleteSpace,
    )

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(Space.branch_id)

    async def load_list_values(
        self, context: AdminContext, records: Sequence[Space]
    ) -> dict[str, Any]:
        rental_terms = await context.session.scalars(
            select(RentalTerms).where(RentalTerms.space_id.in_(space.id for space in records))
        )
        terms_by_space_id = {terms.space_id: terms for terms in rental_terms}
        return {"rows": [(space, terms_by_space_id.get(space.id)) for space in records]}

    async def load_details(self, context: AdminContext, record: Space) -> dict[str, Any]:
        session = context.session
        conditions = (
            Occurrence.space_id == record.id,
            Occurrence.cancelled_at.is_(None),
            Occurrence.ends_at > CURRENT_TIME,
        )
        return {
            "terms": await session.get(RentalTerms, record.id),
            "opening_rows": await list_opening_rows(session, record.id),
            "extras": await list_extra_rows(session, record.id),
            "closures": await _list_upcoming_closures(context, record),
            "next_rows": await list_occurrence_rows(
                session, *conditions, limit=NEXT_OCCURRENCE_COUNT
            ),
            "closed_rows": await list_occurrence_rows(session, *conditions, _IS_DURING_CLOSURE),
        }
