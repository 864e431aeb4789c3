from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import contains_eager, joinedload, selectinload
from wtforms import Form

from fieldhouse.admin.core.choice_fields import RecordField
from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.fields import (
    LinesField,
    LocalDateTimeField,
    MultilineField,
    TextField,
    convert_to_local,
)
from fieldhouse.admin.core.filters import BranchFilter, ConditionFilter
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import DeleteRecord, ListAction, RecordAction
from fieldhouse.admin.core.views import RecordView
from fieldhouse.auth.models import User
from fieldhouse.branches.models import Branch
from fieldhouse.households.models import Person
from fieldhouse.staff_tasks.assignment import TaskDetails, assign_task, update_task
from fieldhouse.staff_tasks.models import Task, TaskStatus


class TaskForm(Form):
    title = TextField("Title", max_length=120)
    assignee_id = RecordField(
        "Assign to", description="Staff and volunteers. They are notified in the app."
    )
    due_at = LocalDateTimeField("Due", description="Branch time.")
    description = MultilineField("Description", is_required=False)
    items = LinesField(
        "To-do items", max_length=5000, is_required=False, description="One on each line."
    )


async def _list_assignee_choices(
    context: AdminContext, branch: Branch, current_id: UUID | None = None
) -> list[tuple[UUID, str]]:
    """Return the staff of `branch`, and the user `current_id` if they work at another."""
    users = await context.session.scalars(
        select(User)
        .join(User.person)
        .join(User.staff_branch)
        .options(contains_eager(User.person), contains_eager(User.staff_branch))
        .where(
            User.is_active,
            context.match_branch(User.staff_branch_id),
            (User.staff_branch_id == branch.id) | (User.id == current_id),
        )
        .order_by(Person.first_name, Person.last_name)
    )
    return [(user.id, _format_assignee(user, branch)) for user in users]


def _format_assignee(user: User, selected_branch: Branch) -> str:
    if user.staff_branch_id == selected_branch.id:
        return str(user.person)
    return f"{user.person} ({user.staff_branch})"


async def _read_details(context: AdminContext, form: TaskForm) -> TaskDetails:
    timezones = await context.session.scalars(
        select(Branch.timezone)
        .join(User, User.staff_branch_id == Branch.id)
        .where(User.id == form.assignee_id.data)
    )
    return TaskDetails(
        assignee_id=form.assignee_id.data,
        title=form.title.data,
        due_at=form.due_at.get_instant(timezones.one()),
        description=form.description.data,
        item_texts=form.items.lines,
    )


class AssignTask(ListAction[Task, TaskForm]):
    slug = "new"
    label = "Assign task"
    form_class = TaskForm
    success_message = "Task assigned."
    template = "branch_form.html"
    uses_selected_branch = True

    def is_available(self) -> bool:
        return bool(self.context.branches)

    async def prepare_form(self, form: TaskForm) -> None:
        branch = self.context.get_selected_branch()
        form.assignee_id.set_choices(await _list_assignee_choices(self.context, branch))

    async def submit(self, form: TaskForm) -> None:
        task = await assign_task(self.session, details=await _read_details(self.context, form))
        await self.add_record(task)


class EditTask(RecordAction[Task, TaskForm]):
    slug = "edit"
    label = "Edit task"
    form_class = TaskForm
    submit_label = "Save changes"
    success_message = "Changes saved."
    template = "branch_form.html"
    is_edit = True

    @property
    def branch(self) -> Branch:
        """The branch whose staff are offered."""
        return self.context.get_selected_branch(default_id=self.record.branch_id)

    async def get_initial_data(self) -> dict[str, Any]:
        return await super().get_initial_data() | {
            "due_at": convert_to_local(self.record.due_at, self.record.branch.timezone),
            "items": "\n".join(item.text for item in self.record.items),
        }

    async def prepare_form(self, form: TaskForm) -> None:
        choices = await _list_assignee_choices(self.context, self.branch, self.record.assignee_id)
        form.assignee_id.set_choices(choices)

    async def submit(self, form: TaskForm) -> None:
        details = await _read_details(self.context, form)
        await update_task(self.session, task=self.record, details=details)


class TaskView(RecordView[Task]):
    model = Task
    slug = "tasks"
    title = "Tasks"
    record_name = "task"
    group = Group.STAFF
    permission = Permission.MANAGE_STAFF
    list_template = "staff/task_list.html"
    details_template = "staff/task_details.html"
    load_options = (
        joinedload(Task.branch),
        joinedload(Task.assignee).joinedload(User.person),
        selectinload(Task.items),
    )
    # Open tasks have no completed_at, so they are ordered by due date alone.
    ordering = (Task.completed_at.desc(), Task.due_at, Task.id)
    filters = (
        ConditionFilter(
            "Status",
            {"Open": Task.status == TaskStatus.OPEN, "Done": Task.status == TaskStatus.DONE},
        ),
        BranchFilter(Task.branch_id),
    )
    pages = (AssignTask,)
    actions = (EditTask, DeleteRecord)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(Task.branch_id)
