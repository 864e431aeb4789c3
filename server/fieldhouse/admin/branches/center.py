"""The center's legal details, which receipts and childcare statements show."""

from sqlalchemy import ColumnElement, true
from wtforms import Form

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.fields import TextField
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import ListAction, RecordAction
from fieldhouse.admin.core.views import RecordView
from fieldhouse.documents.models import Center


class CenterForm(Form):
    legal_name = TextField("Legal name")
    address = TextField("Address")
    tax_id = TextField(
        "Tax ID", max_length=30, description="Such as an EIN. Parents need it to claim childcare."
    )


class AddCenter(ListAction[Center, CenterForm]):
    slug = "new"
    label = "Add legal details"
    form_class = CenterForm
    success_message = "Legal details saved."
    permission = Permission.MANAGE_INSTALLATION

    async def submit(self, form: CenterForm) -> None:
        center = Center(**form.data)
        await self.add_record(center)


class EditCenter(RecordAction[Center, CenterForm]):
    slug = "edit"
    label = "Edit legal details"
    form_class = CenterForm
    permission = Permission.MANAGE_INSTALLATION
    submit_label = "Save changes"
    success_message = "Changes saved."
    is_edit = True

    async def submit(self, form: CenterForm) -> None:
        form.populate_obj(self.record)


class CenterView(RecordView[Center]):
    model = Center
    slug = "legal-details"
    title = "Legal details"
    group = Group.SETUP
    permission = Permission.MANAGE_BRANCH
    list_template = "branches/center_list.html"
    details_template = "branches/center_details.html"
    pages = (AddCenter,)
    actions = (EditCenter,)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return true()
