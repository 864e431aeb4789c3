from dataclasses import asdict
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.admin.core.choice_fields import CheckboxesField, coerce_id, create_record_choices
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.admin.timetable.branch_pages import BranchCreatePage
from fieldhouse.admin.timetable.field_groups import WeeklyScheduleFields
from fieldhouse.admin.timetable.offering_pages import (
    CancelOffering,
    EditOffering,
    OfferingForm,
    RemovePhoto,
    UploadPhoto,
)
from fieldhouse.admin.timetable.offering_view import OfferingView
from fieldhouse.catalog.models import Form, Offering, OfferingKind
from fieldhouse.timetable.locking import is_changeable
from fieldhouse.timetable.offerings import add_meetings, create_offering
from fieldhouse.timetable.patterns import get_meeting_details


class ProgramForm(OfferingForm):
    form_ids = CheckboxesField(
        "Forms to sign", coerce=coerce_id, description="Signed for each participant at sign-up."
    )

    async def load_choices(self, session: AsyncSession, branch_id: UUID) -> None:
        await super().load_choices(session, branch_id)
        statement = select(Form).filter_by(branch_id=branch_id).order_by(Form.title)
        self.form_ids.set_choices(create_record_choices(await session.scalars(statement)))
        if not self.form_ids.choices:
            self.form_ids.description = "None yet. Add a waiver under Forms."

    def get_form_ids(self) -> list[UUID]:
        return self.form_ids.data


class NewProgramForm(ProgramForm, WeeklyScheduleFields):
    pass


class AddProgram(BranchCreatePage[Offering, NewProgramForm]):
    label = "Add program"
    form_class = NewProgramForm
    success_message = "Program added. Members can see it in the app."

    async def create_record(self, form: NewProgramForm) -> Offering:
        return await create_offering(
            self.session,
            kind=OfferingKind.PROGRAM,
            branch=self.branch,
            details=form.get_details(self.branch.timezone),
            schedule=form.get_schedule(),
        )


class EditProgram(EditOffering):
    label = "Edit program"
    form_class = ProgramForm


class AddMeetings(RecordAction[Offering, WeeklyScheduleFields]):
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
        return asdict(get_meeting_details(self.record.occurrences[-1], self.record.branch.timezone))

    async def prepare_form(self, form: WeeklyScheduleFields) -> None:
        await form.load_choices(self.session, self.record.branch_id)

    async def submit(self, form: WeeklyScheduleFields) -> None:
        await add_meetings(self.session, offering_id=self.record.id, schedule=form.get_schedule())


class CancelProgram(CancelOffering):
    label = "Cancel program"


class ProgramView(OfferingView, model=Offering):
    kind = OfferingKind.PROGRAM
    slug = "programs"
    name_plural = "Programs"
    icon = "ball-basketball"
    pages = (AddProgram,)
    actions = (EditProgram, AddMeetings, UploadPhoto, RemovePhoto, CancelProgram)
