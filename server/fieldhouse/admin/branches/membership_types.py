"""Membership types. Every branch shares them, so only an admin of all branches changes them."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, true
from wtforms import Form

from fieldhouse.admin.branches.features import create_features_field
from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.fields import IntegerField, TextField
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import ListAction, RecordAction
from fieldhouse.admin.core.views import RecordView
from fieldhouse.admin.memberships.overview import load_price_overview
from fieldhouse.admin.memberships.prices import SetPrice
from fieldhouse.core.uniqueness import ensure_unique_name
from fieldhouse.households.models import MembershipType


class MembershipTypeForm(Form):
    name = TextField("Name")
    max_household_size = IntegerField(
        "Most people in a household",
        minimum=1,
        maximum=20,
        description="A household that is already larger keeps its people but can't add more.",
    )
    features = create_features_field("Members can book")


class AddMembershipType(ListAction[MembershipType, MembershipTypeForm]):
    slug = "new"
    label = "Add membership type"
    form_class = MembershipTypeForm
    success_message = "Membership type added. Set its price to sell it."
    permission = Permission.MANAGE_INSTALLATION

    async def submit(self, form: MembershipTypeForm) -> None:
        await ensure_unique_name(self.session, MembershipType.name, form.name.data)
        membership_type = MembershipType(**form.data)
        await self.add_record(membership_type)


class EditMembershipType(RecordAction[MembershipType, MembershipTypeForm]):
    slug = "edit"
    label = "Edit membership type"
    form_class = MembershipTypeForm
    permission = Permission.MANAGE_INSTALLATION
    submit_label = "Save changes"
    success_message = "Changes saved."
    is_edit = True

    async def submit(self, form: MembershipTypeForm) -> None:
        await ensure_unique_name(
            self.session, MembershipType.name, form.name.data, excluded_id=self.record.id
        )
        form.populate_obj(self.record)


class MembershipTypeView(RecordView[MembershipType]):
    model = MembershipType
    slug = "membership-types"
    title = "Membership types"
    group = Group.SETUP
    permission = Permission.MANAGE_BRANCH
    list_template = "branches/membership_type_list.html"
    details_template = "branches/membership_type_details.html"
    ordering = (MembershipType.name,)
    pages = (AddMembershipType,)
    actions = (EditMembershipType, SetPrice)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return true()

    async def load_list_values(
        self, context: AdminContext, records: Sequence[MembershipType]
    ) -> dict[str, Any]:
        return await load_price_overview(context)

    async def load_details(self, context: AdminContext, record: MembershipType) -> dict[str, Any]:
        return await load_price_overview(context)
