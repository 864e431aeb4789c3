from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import contains_eager, joinedload
from wtforms import Form, SelectField

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.filters import BranchFilter
from fieldhouse.admin.core.lookups import select_persons
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.admin.core.urls import build_record_url
from fieldhouse.admin.core.views import RecordView
from fieldhouse.admin.members.forms import PersonForm
from fieldhouse.admin.members.logins import can_manage_login
from fieldhouse.admin.members.person_input import update_person_from_form
from fieldhouse.auth.invitations import INVITATION_LIFETIME, has_open_invitation, invite_person
from fieldhouse.auth.models import User
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.errors import ForbiddenError
from fieldhouse.core.i18n import Language, _
from fieldhouse.households.ages import is_minor
from fieldhouse.households.membership import change_household_head
from fieldhouse.households.models import Household, Person, PersonPhoto, Relationship
from fieldhouse.households.queries import lock_household
from fieldhouse.households.search import PERSON_SEARCH_COLUMNS, match_person_search
from fieldhouse.mail.outbox import has_undeliverable_mail
from fieldhouse.notifications.account_changes import notify_head_changed
from fieldhouse.privacy.removal import remove_person


class InvitationForm(Form):
    language = SelectField(
        "Language of the email",
        choices=[(language, language.name.capitalize()) for language in Language],
        coerce=Language,
        default=Language.ENGLISH,
    )


class EditPerson(RecordAction[Person, PersonForm]):
    slug = "edit"
    label = "Edit person"
    form_class = PersonForm
    submit_label = "Save changes"
    success_message = "Changes saved."
    is_edit = True

    async def prepare_form(self, form: PersonForm) -> None:
        form.member_number.description = ""
        if self.record.relationship is Relationship.SELF:
            del form.relationship

    async def lock_parents(self, form: PersonForm) -> None:
        await lock_household(self.session, self.record.household_id)

    async def submit(self, form: PersonForm) -> None:
        await update_person_from_form(self.session, form, self.record)


class InvitePerson(RecordAction[Person, InvitationForm]):
    slug = "invite"
    label = "Send invitation"
    form_class = InvitationForm
    is_in_header = False

    def get_description(self) -> str:
        if not self.record.email:
            return f"{self.record} has no email address yet. Go back and add one first."
        return (
            f"{self.record} will get an email at {self.record.email} with a link to choose a"
            f" password. The link works for {INVITATION_LIFETIME.days} days."
        )

    async def submit(self, form: InvitationForm) -> None:
        user = await invite_person(
            self.session,
            person_id=self.record.id,
            public_url=self.context.settings.public_url,
            language=form.language.data,
        )
        if not can_manage_login(self.context, user):
            raise ForbiddenError(_("This person works at a branch that you don't manage."))
        self.success_message = f"Invitation sent to {user.email}."


class MakeHead(RecordAction[Person, Form]):
    slug = "make-head"
    label = "Make head of household"
    form_class = Form
    success_message = "Head of household changed."

    def is_available(self) -> bool:
        person = self.record
        today = get_current_date(person.household.branch.timezone)
        is_head = person.relationship is Relationship.SELF
        return not is_head and not is_minor(person.date_of_birth, today)

    def get_description(self) -> str:
        return (
            f"{self.record} will manage everyone's records, bookings and invoices in the app."
            " The current head stays in the household and manages only their own."
        )

    async def submit(self, form: Form) -> None:
        await change_household_head(self.session, person=self.record)
        await notify_head_changed(self.session, head=self.record)


class RemovePerson(RecordAction[Person, Form]):
    slug = "remove"
    label = "Remove person"
    form_class = Form
    success_message = "Person removed."
    is_destructive = True

    def is_available(self) -> bool:
        return self.record.relationship is not Relationship.SELF

    def get_description(self) -> str:
        return (
            f"{self.record} will leave the household. Their health records are deleted and their"
            " login is disabled; past registrations and invoices stay. This can't be undone."
        )

    async def submit(self, form: Form) -> None:
        await remove_person(
            self.session, person_id=self.record.id, visible_branch_ids=self.context.branch_ids
        )
        self.return_url = build_record_url("households", self.record.household_id)


class PersonView(RecordView[Person]):
    model = Person
    slug = "people"
    title = "People"
    group = Group.MEMBERS
    permission = Permission.USE_FRONT_DESK
    list_template = "members/person_list.html"
    details_template = "members/person_details.html"
    ordering = (Person.last_name, Person.first_name, Person.id)
    search_columns = PERSON_SEARCH_COLUMNS
    filters = (BranchFilter(Household.branch_id),)
    actions = (EditPerson, InvitePerson, MakeHead, RemovePerson)

    def select_records(self, context: AdminContext) -> Select[Any]:
        load_branch = contains_eager(Person.household).joinedload(Household.branch)
        return select_persons(context).options(load_branch)

    def match_search(self, term: str) -> ColumnElement[bool]:
        return match_person_search(term)

    def get_branch_id(self, record: Person) -> UUID:
        return record.household.branch_id

    async def load_details(self, context: AdminContext, record: Person) -> dict[str, Any]:
        user = await context.session.scalar(
            select(User).options(joinedload(User.staff_branch)).where(User.person_id == record.id)
        )
        email = user.email if user else (record.email or "").lower()
        needs_invitation = (
            user is not None
            and user.is_active
            and user.password_hash is None
            and not await has_open_invitation(context.session, user)
        )
        return {
            "user": user,
            "needs_invitation": needs_invitation,
            "photo": await context.session.get(PersonPhoto, record.id),
            "has_undeliverable_mail": await has_undeliverable_mail(context.session, email),
        }
