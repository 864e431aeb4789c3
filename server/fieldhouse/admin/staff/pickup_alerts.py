from typing import Any

from sqlalchemy import ColumnElement, Select, and_
from sqlalchemy.orm import contains_eager, joinedload

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.filters import BranchFilter
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.views import RecordView
from fieldhouse.attendance.models import IS_IRREGULAR_PICKUP, AttendanceEvent
from fieldhouse.auth.models import User
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.households.models import Person


class PickupAlertView(RecordView[AttendanceEvent]):
    model = AttendanceEvent
    slug = "pickup-alerts"
    title = "Pickup alerts"
    group = Group.STAFF
    permission = Permission.READ_INCIDENTS
    list_template = "staff/pickup_alerts.html"
    load_options = (
        contains_eager(AttendanceEvent.person),
        contains_eager(AttendanceEvent.occurrence)
        .contains_eager(Occurrence.offering)
        .joinedload(Offering.branch),
        joinedload(AttendanceEvent.user).joinedload(User.person),
    )
    ordering = (AttendanceEvent.occurred_at.desc(), AttendanceEvent.id.desc())
    search_columns = (Person.first_name, Person.last_name, Offering.title)
    filters = (BranchFilter(Offering.branch_id),)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return and_(context.match_branch(Offering.branch_id), IS_IRREGULAR_PICKUP)

    def select_records(self, context: AdminContext) -> Select[Any]:
        statement = super().select_records(context).join(AttendanceEvent.person)
        return statement.join(AttendanceEvent.occurrence).join(Occurrence.offering)
