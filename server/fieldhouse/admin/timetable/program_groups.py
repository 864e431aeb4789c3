"""Program groups: the weeks of a camp or the times of a lesson."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload
from wtforms import Form

from fieldhouse.admin.core.choice_fields import CheckboxesField, EnumField, coerce_id
from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.fields import MultilineField, TextField
from fieldhouse.admin.core.filters import BranchFilter
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import (
    ListAction,
    RecordAction,
)
from fieldhouse.admin.core.views import RecordView
from fieldhouse.admin.timetable.queries import load_occupancies
from fieldhouse.catalog.models import GroupUnit, Offering, OfferingKind, ProgramGroup
from fieldhouse.core.formatting import format_date_time
from fieldhouse.registrations.locking import lock_offerings
from fieldhouse.registrations.occupancy import CURRENT_TIME
from fieldhouse.timetable.program_groups import list_group_program_ids, set_group_programs

_IS_UNGROUPED_PROGRAM = and_(
    Offering.kind == OfferingKind.PROGRAM,
    Offering.group_id.is_(None),
    Offering.cancelled_at.is_(None),
    Offering.ends_at > CURRENT_TIME,
)


class ProgramGroupForm(Form):
    title = TextField(
        "Title",
        description="In the group “Camp”, the program “Camp: Space Week” appears as “Space Week”.",
    )
    description = MultilineField("Description", is_required=False)
    unit = EnumField(
        "Members choose between",
        GroupUnit,
        choices=[
            (GroupUnit.WEEK, "Weeks, as in a camp"),
            (GroupUnit.TIME, "Times, as in swim lessons"),
        ],
    )
    program_ids = CheckboxesField(
        "Programs", coerce=coerce_id, description="A program can be in one group."
    )


async def _list_programs(session: AsyncSession, *conditions: ColumnElement[bool]) -> list[Offering]:
    statement = select(Offering).options(joinedload(Offering.branch)).where(*conditions)
    return list(await session.scalars(statement.order_by(Offering.starts_at, Offering.id)))


def _create_program_choices(programs: Sequence[Offering]) -> list[tuple[Any, str]]:
    return [
        (
            item.id,
            f"{item} ({format_date_time(item.starts_at, item.branch.timezone)})",
        )
        for item in programs
    ]


class AddProgramGroup(ListAction[ProgramGroup, ProgramGroupForm]):
    slug = "new"
    label = "Add group"
    form_class = ProgramGroupForm
    success_message = "Group added."
    template = "branch_form.html"

    def is_available(self) -> bool:
        return bool(self.context.branches)

    async def prepare_form(self, form: ProgramGroupForm) -> None:
        is_at_branch = Offering.branch_id == self.context.get_selected_branch().id
        programs = await _list_programs(self.session, _IS_UNGROUPED_PROGRAM, is_at_branch)
        form.program_ids.set_choices(_create_program_choices(programs))

    async def list_offering_ids(self, form: ProgramGroupForm) -> Sequence[UUID]:
        return form.program_ids.data

    async def submit(self, form: ProgramGroupForm) -> None:
        group = ProgramGroup(
            branch_id=self.context.get_selected_branch().id,
            title=form.title.data,
            description=form.description.data,
            unit=form.unit.data,
        )
        self.session.add(group)
        await self.session.flush()
        await set_group_programs(self.session, group, form.program_ids.data)
        await self.add_record(group)


class EditProgramGroup(RecordAction[ProgramGroup, ProgramGroupForm]):
    slug = "edit"
    label = "Edit group"
    form_class = ProgramGroupForm
    submit_label = "Save changes"
    success_message = "Changes saved."
    is_edit = True

    async def get_initial_data(self) -> dict[str, Any]:
        program_ids = await list_group_program_ids(self.session, self.record_id)
        return await super().get_initial_data() | {"program_ids": program_ids}

    async def prepare_form(self, form: ProgramGroupForm) -> None:
        programs = await _list_programs(
            self.session,
            Offering.branch_id == self.record.branch_id,
            or_(_IS_UNGROUPED_PROGRAM, Offering.group_id == self.record_id),
        )
        form.program_ids.set_choices(_create_program_choices(programs))

    async def list_offering_ids(self, form: ProgramGroupForm) -> Sequence[UUID]:
        return [*form.program_ids.data, *await list_group_program_ids(self.session, self.record_id)]

    async def submit(self, form: ProgramGroupForm) -> None:
        self.record.title = form.title.data
        self.record.description = form.description.data
        self.record.unit = form.unit.data
        await set_group_programs(self.session, self.record, form.program_ids.data)


class DeleteProgramGroup(RecordAction[ProgramGroup, Form]):
    slug = "delete"
    label = "Delete group"
    form_class = Form
    success_message = "Deleted."
    is_destructive = True

    def get_description(self) -> str:
        return (
            "Its programs and their registrations stay, and the app lists each program by itself."
        )

    async def list_offering_ids(self, form: Form) -> Sequence[UUID]:
        return await list_group_program_ids(self.session, self.record_id)

    async def submit(self, form: Form) -> None:
        # ON DELETE SET NULL would lock the programs in no defined order.
        await lock_offerings(self.session, await self.list_offering_ids(form))
        await self.delete_record()


class ProgramGroupView(RecordView[ProgramGroup]):
    model = ProgramGroup
    slug = "program-groups"
    title = "Program groups"
    group = Group.CATALOG
    permission = Permission.MANAGE_CATALOG
    list_template = "timetable/program_group_list.html"
    details_template = "timetable/program_group_details.html"
    load_options = (joinedload(ProgramGroup.branch),)
    ordering = (ProgramGroup.title, ProgramGroup.id)
    search_columns = (ProgramGroup.title,)
    filters = (BranchFilter(ProgramGroup.branch_id),)
    pages = (AddProgramGroup,)
    actions = (EditProgramGroup, DeleteProgramGroup)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(ProgramGroup.branch_id)

    async def load_list_values(
        self, context: AdminContext, records: Sequence[ProgramGroup]
    ) -> dict[str, Any]:
        group_ids = [record.id for record in records]
        return {"programs": await _list_programs(context.session, Offering.group_id.in_(group_ids))}

    async def load_details(self, context: AdminContext, record: ProgramGroup) -> dict[str, Any]:
        programs = await _list_programs(context.session, Offering.group_id == record.id)
        occupancies = await load_occupancies(context.session, [item.id for item in programs])
        return {"programs": programs, "occupancies": occupancies}
