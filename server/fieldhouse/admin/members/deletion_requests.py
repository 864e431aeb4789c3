from typing import Any

from sqlalchemy import ColumnElement, update
from sqlalchemy.orm import joinedload
from wtforms import BooleanField, Form
from wtforms.validators import DataRequired

from fieldhouse.admin.check_in.actions import OverrideDenial
from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.filters import BranchFilter, ConditionFilter
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.admin.core.views import RecordView
from fieldhouse.admin.models import AuditEntry
from fieldhouse.auth.models import User
from fieldhouse.households.models import Person
from fieldhouse.privacy.blockers import list_deletion_blockers
from fieldhouse.privacy.completion import complete_deletion_request
from fieldhouse.privacy.coverage import list_covered_persons
from fieldhouse.privacy.deletion_requests import IS_PENDING
from fieldhouse.privacy.mentions import ANONYMOUS_NAME
from fieldhouse.privacy.models import DeletionRequest


class CompletionForm(Form):
    is_confirmed = BooleanField(
        "I understand that this can't be undone", [DataRequired("Check the box to continue.")]
    )


class CompleteRequest(RecordAction[DeletionRequest, CompletionForm]):
    slug = "complete"
    label = "Delete their data"
    form_class = CompletionForm
    template = "members/deletion_form.html"
    success_message = "Their data has been deleted."
    is_destructive = True

    def is_available(self) -> bool:
        return self.record.completed_at is None

    async def load_template_values(self) -> dict[str, Any]:
        return await self.view.load_details(self.context, self.record)

    async def submit(self, form: CompletionForm) -> None:
        household = self.record.user.person.household
        household_details = f"Household {household.number}"
        erased_ids = await complete_deletion_request(
            self.session,
            request_id=self.record.id,
            secret_key=self.context.settings.secret_key,
            visible_branch_ids=self.context.branch_ids,
        )
        if household.id in erased_ids:
            await self.session.execute(
                update(AuditEntry).filter_by(details=household_details).values(details="")
            )
        await self.session.execute(
            update(AuditEntry)
            .where(AuditEntry.record_id.in_(erased_ids))
            .values(record_label=ANONYMOUS_NAME)
        )
        await self.session.execute(
            update(AuditEntry)
            .where(AuditEntry.record_id.in_(erased_ids), AuditEntry.action == OverrideDenial.label)
            .values(details="")
        )


class DeletionRequestView(RecordView[DeletionRequest]):
    model = DeletionRequest
    slug = "deletion-requests"
    title = "Deletion requests"
    group = Group.MEMBERS
    permission = Permission.MANAGE_BRANCH
    list_template = "members/deletion_list.html"
    details_template = "members/deletion_details.html"
    load_options = (
        joinedload(DeletionRequest.branch),
        joinedload(DeletionRequest.user).joinedload(User.person).joinedload(Person.household),
    )
    ordering = (DeletionRequest.requested_at, DeletionRequest.id)
    filters = (
        ConditionFilter("Status", {"Pending": IS_PENDING, "Completed": ~IS_PENDING}),
        BranchFilter(DeletionRequest.branch_id),
    )
    actions = (CompleteRequest,)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(DeletionRequest.branch_id)

    async def load_details(self, context: AdminContext, record: DeletionRequest) -> dict[str, Any]:
        persons = await list_covered_persons(context.session, requester=record.user.person)
        blockers = await list_deletion_blockers(
            context.session, persons, request=record, visible_branch_ids=context.branch_ids
        )
        return {"persons": persons, "blockers": blockers}
