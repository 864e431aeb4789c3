from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.filters import BranchFilter
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.views import RecordView
from fieldhouse.admin.models import AUDIT_SEARCH_COLUMNS, HAS_UNREACHED_PERSONS, AuditEntry
from fieldhouse.core.database import match_any_id
from fieldhouse.households.models import Household, Person


async def list_unreached_persons(session: AsyncSession, person_ids: list[UUID]) -> list[Person]:
    persons = await session.scalars(
        select(Person)
        .options(joinedload(Person.household).joinedload(Household.head))
        .where(match_any_id(Person.id, "person_ids"), Person.removed_at.is_(None))
        .order_by(Person.last_name, Person.first_name, Person.id),
        {"person_ids": person_ids},
    )
    return list(persons)


class CallListView(RecordView[AuditEntry]):
    """The changes whose notifications did not reach everyone."""

    model = AuditEntry
    slug = "call-lists"
    title = "Call lists"
    group = Group.MEMBERS
    permission = Permission.USE_FRONT_DESK
    list_template = "members/call_list_list.html"
    details_template = "members/call_list_details.html"
    load_options = (joinedload(AuditEntry.account), joinedload(AuditEntry.branch))
    ordering = (AuditEntry.created_at.desc(), AuditEntry.id.desc())
    search_columns = AUDIT_SEARCH_COLUMNS
    filters = (BranchFilter(AuditEntry.branch_id),)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        return and_(HAS_UNREACHED_PERSONS, context.match_branch(AuditEntry.branch_id))

    async def load_details(self, context: AdminContext, record: AuditEntry) -> dict[str, Any]:
        return {
            "persons": await list_unreached_persons(context.session, record.unreached_person_ids)
        }
