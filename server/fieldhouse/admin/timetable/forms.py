"""Waivers and questionnaires. `Form` is the stored record and `wtforms.Form` its editor."""

from collections.abc import Sequence
from typing import Any
from uuid import uuid4

import wtforms
from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import joinedload

from fieldhouse.admin.core.choice_fields import EnumField
from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.fields import MultilineField, RowsField, TextField
from fieldhouse.admin.core.filters import BranchFilter
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import ListAction, RecordAction
from fieldhouse.admin.core.scoped_fields import BranchField
from fieldhouse.admin.core.views import RecordView
from fieldhouse.catalog.form_models import Form, FormVersion, Question, QuestionType
from fieldhouse.catalog.forms import find_current_form_version, publish_form_version
from fieldhouse.catalog.models import Offering
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.registrations.models import FormSignature
from fieldhouse.registrations.occupancy import CURRENT_TIME
from fieldhouse.registrations.signature_requests import revise_form

MAX_OPTION_LENGTH = 100
QUESTION_TYPE_LABELS = {
    QuestionType.TEXT: "Written answer",
    QuestionType.YES_NO: "Yes or no",
    QuestionType.CHOICE: "One of several choices",
}


class QuestionRow(wtforms.Form):
    text = TextField("Question", max_length=300)
    answer_type = EnumField("Answer", QuestionType, choices=list(QUESTION_TYPE_LABELS.items()))
    options = MultilineField("Choices", is_required=False, description="One on each line.")
    is_required = wtforms.BooleanField("Must be answered")


def _parse_options(row: dict[str, Any]) -> list[str]:
    if row["answer_type"] != QuestionType.CHOICE:
        return []
    lines = (line.strip() for line in row["options"].splitlines())
    options = list(dict.fromkeys(line for line in lines if line))
    if len(options) < 2 or max(map(len, options)) > MAX_OPTION_LENGTH:
        message = _(
            "Give “{question}” at least two choices, of up to {limit} characters each.",
            question=row["text"],
            limit=MAX_OPTION_LENGTH,
        )
        raise InvalidInputError({"questions": message})
    return options


class FormEditor(wtforms.Form):
    branch_id = BranchField()
    title = TextField("Title", max_length=120)
    is_annual = wtforms.BooleanField(
        "Sign once a year", description="One signature then covers every program for a year."
    )
    body = MultilineField(
        "Text", max_length=20_000, description="Leave a blank line between paragraphs."
    )
    questions = RowsField("Questions", QuestionRow, max_row_count=50, add_label="Add question")

    def get_questions(self, current_questions: Sequence[Question] = ()) -> list[Question]:
        """A question with unchanged text keeps its id, so an unchanged form keeps its version."""
        rows = self.questions.data
        if len({row["text"] for row in rows}) < len(rows):
            raise InvalidInputError({"questions": _("Ask each question only once.")})
        ids_by_label = {question["label"]: question["id"] for question in current_questions}
        return [
            Question(
                id=ids_by_label.get(row["text"], uuid4().hex),
                type=row["answer_type"],
                label=row["text"],
                is_required=row["is_required"],
                options=_parse_options(row),
            )
            for row in rows
        ]


class AddForm(ListAction[Form, FormEditor]):
    slug = "new"
    label = "Add form"
    form_class = FormEditor
    success_message = "Form added. Choose it in each program that needs it."

    async def submit(self, form: FormEditor) -> None:
        record = Form(
            branch_id=form.branch_id.data, title=form.title.data, is_annual=form.is_annual.data
        )
        self.session.add(record)
        await self.session.flush()
        await publish_form_version(
            self.session, form_id=record.id, body=form.body.data, questions=form.get_questions()
        )
        await self.add_record(record)


class EditForm(RecordAction[Form, FormEditor]):
    slug = "edit"
    label = "Edit form"
    form_class = FormEditor
    submit_label = "Save changes"
    success_message = "Changes saved."
    is_edit = True

    def get_description(self) -> str:
        return (
            "A change to the text or the questions publishes a new version, which everyone signs "
            "at their next registration. Earlier signatures keep the wording that was signed."
        )

    async def get_initial_data(self) -> dict[str, Any]:
        data = await super().get_initial_data()
        if version := await find_current_form_version(self.session, self.record.id):
            data["body"] = version.body
            data["questions"] = [
                {
                    "text": question["label"],
                    "answer_type": question["type"],
                    "options": "\n".join(question["options"]),
                    "is_required": question["is_required"],
                }
                for question in version.questions
            ]
        return data

    async def prepare_form(self, form: FormEditor) -> None:
        del form["branch_id"]

    async def submit(self, form: FormEditor) -> None:
        version = await find_current_form_version(self.session, self.record.id)
        questions = form.get_questions(version.questions if version else ())
        await revise_form(
            self.session, form_id=self.record.id, body=form.body.data, questions=questions
        )
        self.record.title = form.title.data
        self.record.is_annual = form.is_annual.data


class FormView(RecordView[Form]):
    model = Form
    slug = "forms"
    title = "Forms"
    group = Group.CATALOG
    permission = Permission.MANAGE_CATALOG
    list_template = "timetable/form_list.html"
    details_template = "timetable/form_details.html"
    load_options = (joinedload(Form.branch),)
    ordering = (Form.title, Form.id)
    search_columns = (Form.title,)
    filters = (BranchFilter(Form.branch_id),)
    pages = (AddForm,)
    actions = (EditForm,)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return context.match_branch(Form.branch_id)

    async def load_details(self, context: AdminContext, record: Form) -> dict[str, Any]:
        versions = await context.session.execute(
            select(FormVersion, func.count(FormSignature.id))
            .outerjoin(FormSignature)
            .where(FormVersion.form_id == record.id)
            .group_by(FormVersion.id)
            .order_by(FormVersion.version.desc())
        )
        programs = await context.session.scalars(
            select(Offering)
            .where(
                Offering.forms.contains(record),
                Offering.cancelled_at.is_(None),
                Offering.ends_at > CURRENT_TIME,
            )
            .order_by(Offering.starts_at)
        )
        return {
            "versions": versions.all(),
            "programs": programs.all(),
            "type_labels": QUESTION_TYPE_LABELS,
        }
