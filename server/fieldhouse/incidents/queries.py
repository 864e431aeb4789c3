"""Reads of incidents, scoped to the caller."""

from uuid import UUID

from sqlalchemy import Select, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from fieldhouse.auth.models import Role, User
from fieldhouse.auth.principal import Principal
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Occurrence
from fieldhouse.core.errors import ForbiddenError, NotFoundError
from fieldhouse.core.pagination import PageQuery, RowPage, fetch_page
from fieldhouse.households.models import Person
from fieldhouse.incidents.models import Incident, IncidentPhoto, IncidentStatus

_SUMMARY_OPTIONS = (
    joinedload(Incident.branch).load_only(Branch.timezone),
    joinedload(Incident.reporter)
    .load_only(User.person_id)
    .joinedload(User.person)
    .load_only(Person.first_name, Person.last_name),
)


def can_follow_up(principal: Principal, incident: Incident) -> bool:
    """Whether `principal` may read and write the notes of `incident` and change its status."""
    return Role.STAFF in principal.roles and incident.branch_id == principal.staff_branch_id


async def fetch_incident_page(
    session: AsyncSession, principal: Principal, *, status: IncidentStatus | None, query: PageQuery
) -> RowPage:
    """Return incidents whose branch and reporter have only the columns that a list shows."""
    statement = _select_visible_incidents(principal).options(*_SUMMARY_OPTIONS)
    if status is not None:
        statement = statement.where(Incident.status == status)
    sort_key = (Incident.occurred_at, Incident.id)
    return await fetch_page(session, statement, query=query, sort_key=sort_key, descending=True)


async def count_unresolved_incidents(session: AsyncSession, principal: Principal) -> int:
    incidents = _select_visible_incidents(principal).where(Incident.status != IncidentStatus.CLOSED)
    return (await session.scalars(select(func.count()).select_from(incidents.subquery()))).one()


async def get_incident(session: AsyncSession, principal: Principal, incident_id: UUID) -> Incident:
    """Return the incident with all its relationships loaded."""
    incident = await session.scalar(
        _select_visible_incidents(principal)
        .where(Incident.id == incident_id)
        .options(
            joinedload(Incident.branch),
            joinedload(Incident.reporter).joinedload(User.person),
            joinedload(Incident.occurrence).joinedload(Occurrence.offering),
            selectinload(Incident.photos).joinedload(IncidentPhoto.upload),
            selectinload(Incident.notes),
        )
        .execution_options(populate_existing=True)
    )
    if incident is None:
        raise NotFoundError
    return incident


async def get_incident_for_follow_up(
    session: AsyncSession, principal: Principal, incident_id: UUID
) -> Incident:
    incident = await get_incident(session, principal, incident_id)
    if not can_follow_up(principal, incident):
        raise ForbiddenError
    return incident


def _select_visible_incidents(principal: Principal) -> Select[Incident]:
    """Select the caller's own reports and, for staff, all those of their branch."""
    is_visible = Incident.reporter_id == principal.user_id
    if Role.STAFF in principal.roles:
        is_visible = or_(is_visible, Incident.branch_id == principal.staff_branch_id)
    return select(Incident).where(is_visible)
