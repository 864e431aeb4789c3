from datetime import timedelta
from typing import Any
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import joinedload
from starlette.responses import Response
from wtforms import Form

from fieldhouse.admin.core.choice_fields import RecordField, create_record_choices
from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.dependencies import CurrentContext
from fieldhouse.admin.core.fields import MultilineField, TextField
from fieldhouse.admin.core.lookups import select_households
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import RecordAction, identify_record
from fieldhouse.admin.core.views import RecordView
from fieldhouse.attendance.deadlines import ACCESS_MARGIN
from fieldhouse.attendance.sheet_contents import load_safety_sheets
from fieldhouse.attendance.sheet_updates import publish_sheet_changes
from fieldhouse.auth.actor import FRONT_DESK_ACTOR
from fieldhouse.catalog import form_models
from fieldhouse.catalog.models import Offering
from fieldhouse.core.clock import get_current_date, get_current_time
from fieldhouse.core.errors import NotFoundError
from fieldhouse.health.immunizations import list_immunizations
from fieldhouse.health.restrictions import add_restriction, list_restrictions, remove_restriction
from fieldhouse.households.ages import is_minor
from fieldhouse.households.models import Household, Person
from fieldhouse.households.queries import list_adults
from fieldhouse.households.search import PERSON_SEARCH_COLUMNS, match_person_search
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.states import RegistrationState
from fieldhouse.uploads.storage import serve_upload

DOSE_PERIOD = timedelta(days=90)


class RestrictionForm(Form):
    adult_person_id = RecordField("Adult of the household", is_required=False)
    name = TextField("Or someone else's full name", is_required=False)
    note = MultilineField(
        "What staff should do",
        max_length=500,
        is_required=False,
        description="Staff and the child's other guardians can read it.",
    )


class RestrictionRemovalForm(Form):
    restriction_id = RecordField("Name to remove")


class AddRestriction(RecordAction[Person, RestrictionForm]):
    slug = "do-not-release"
    label = "Add do-not-release entry"
    form_class = RestrictionForm
    success_message = "Entry added. Staff whose phones are offline won't see it yet."

    def is_available(self) -> bool:
        today = get_current_date(self.record.household.branch.timezone)
        return is_minor(self.record.date_of_birth, today)

    def get_description(self) -> str:
        return (
            f"This person won't be able to pick up {self.record}, even as head of the household,"
            " and won't see the child or the child's alerts in the app."
            " Only the front desk can remove the entry."
        )

    async def prepare_form(self, form: RestrictionForm) -> None:
        adults = await list_adults(self.session, [self.record.household_id])
        form.adult_person_id.set_choices(create_record_choices(adults))

    async def submit(self, form: RestrictionForm) -> None:
        await add_restriction(
            self.session,
            person_id=self.record.id,
            adult_person_id=form.adult_person_id.data,
            name=form.name.data,
            note=form.note.data or "",
            actor=FRONT_DESK_ACTOR,
        )
        await publish_sheet_changes(self.session, self.record.household_id)


class RemoveRestriction(RecordAction[Person, RestrictionRemovalForm]):
    slug = "allow-release"
    label = "Remove do-not-release entry"
    form_class = RestrictionRemovalForm
    success_message = "Entry removed."
    is_destructive = True
    is_in_header = False

    def get_description(self) -> str:
        return "The person's earlier pickup rights and access in the app will apply again."

    async def prepare_form(self, form: RestrictionRemovalForm) -> None:
        form.restriction_id.set_choices(
            create_record_choices(await list_restrictions(self.session, [self.record.id]))
        )

    async def submit(self, form: RestrictionRemovalForm) -> None:
        for entry in await list_restrictions(self.session, [self.record.id]):
            if entry.id == form.restriction_id.data:
                await remove_restriction(self.session, restriction=entry, actor=FRONT_DESK_ACTOR)
        await publish_sheet_changes(self.session, self.record.household_id)


class SafetySheetView(RecordView[Person]):
    model = Person
    slug = "safety-sheets"
    title = "Safety sheets"
    group = Group.MEMBERS
    permission = Permission.READ_SAFETY_SHEETS
    list_template = "members/safety_sheet_list.html"
    details_template = "members/safety_sheet.html"
    load_options = (joinedload(Person.household).joinedload(Household.branch),)
    ordering = (Person.last_name, Person.first_name, Person.id)
    search_columns = PERSON_SEARCH_COLUMNS
    actions = (AddRestriction, RemoveRestriction)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        """Match the branches' own members, and other members while they attend an offering."""
        is_current = Person.removed_at.is_(None)
        if context.account.has_all_branches:
            return is_current
        visitor_ids = (
            select(Participant.person_id)
            .join_from(Participant, Registration)
            .join(Registration.offering)
            .where(
                Registration.state == RegistrationState.CONFIRMED,
                context.match_branch(Offering.branch_id),
                Offering.ends_at > get_current_time() - ACCESS_MARGIN,
            )
        )
        # Both sides are conditions on persons, so the list can be read in the order of its index.
        household_ids = select_households(context).with_only_columns(Household.id)
        return is_current & (Person.household_id.in_(household_ids) | Person.id.in_(visitor_ids))

    def match_search(self, term: str) -> ColumnElement[bool]:
        return match_person_search(term)

    def get_branch_id(self, record: Person) -> UUID:
        return record.household.branch_id

    async def load_details(self, context: AdminContext, record: Person) -> dict[str, Any]:
        await self._log_view(context, record, "View safety sheet")
        [sheet] = await load_safety_sheets(
            context.session,
            [record],
            on_date=get_current_date(record.household.branch.timezone),
            signature_condition=context.match_branch(form_models.Form.branch_id),
            dose_period=DOSE_PERIOD,
        )
        return {"sheet": sheet}

    def add_routes(self, router: APIRouter) -> None:
        router.add_api_route("/{record_id:uuid}/files/{upload_id:uuid}", self.serve_file)

    async def serve_file(
        self, context: CurrentContext, record_id: UUID, upload_id: UUID
    ) -> Response:
        person = await self.get_record(context, record_id)
        for immunization in await list_immunizations(context.session, [person.id]):
            if immunization.upload and immunization.upload.id == upload_id:
                await self._log_view(context, person, "View safety sheet file")
                return serve_upload(context.settings, immunization.upload)
        raise NotFoundError

    async def _log_view(self, context: AdminContext, person: Person, action: str) -> None:
        context.add_audit_entry(action, **identify_record(self, person))
        await context.session.commit()
