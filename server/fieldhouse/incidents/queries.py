"""Reads of incidents, scoped to the caller."""

from uuid import UUID

from sqlalchemy import bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from fieldhouse.auth.models import Role, User
from fieldhouse.auth.principal import Principal
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Occurrence
from fieldhouse.core.errors import ForbiddenError, NotFoundError
from fieldhouse.core.pagination import PagedStatement, PageQuery, RowPage
from fieldhouse.households.models import Person
from fieldhouse.incidents.models import Incident, IncidentPhoto, IncidentStatus

# The caller's own reports and, for staff, all those of their branch.
_IS_VISIBLE = or_(
    Incident.reporter_id == bindparam("user_id"), Incident.branch_id == bindparam("staff_branch_id")
)
_PAGED_INCIDENTS = PagedStatement(
    select(
        Incident.id,
        Incident.branch_id,
        Branch.timezone,
        Incident.reporter_id,
        Person.first_name,
        Person.last_name,
        Incident.type,
        Incident.occurred_at,
        Incident.location,
        Incident.description,
        Incident.status,
    )
    .join_from(Incident, Incident.branch)
    .join(Incident.reporter)
    .join(User.person)
    .where(_IS_VISIBLE),
    sort_key=(Incident.occurred_at, Incident.id),
    descending=True,
)


def can_follow_up(principal: Principal, incident: Incident) -> bool:
    """Whether `principal` may read and write the notes of `incident` and change its status."""
    return Role.STAFF in principal.roles and incident.branch_id == principal.staff_branch_id


async def fetch_incident_page(
    session: AsyncSession, principal: Principal, *, status: IncidentStatus | None, query: PageQuery
) -> RowPage:
    conditions = [] if status is None else [Incident.status == status]
    return await _PAGED_INCIDENTS.fetch_page(
        session, query, *conditions, **_get_visibility_parameters(principal)
    )


async def count_unresolved_incidents(session: AsyncSession, principal: Principal) -> int:
    statement = select(func.count()).where(_IS_VISIBLE, Incident.status != IncidentStatus.CLOSED)
    return (await session.scalars(statement, _get_visibility_parameters(principal))).one()


async def get_incident(session: AsyncSession, principal: Principal, incident_id: UUID) -> Incident:
    """Return the incident with all its relationships loaded."""
    incident = await session.scalar(
        select(Incident)
        .where(_IS_VISIBLE, Incident.id == incident_id)
        .options(
            joinedload(Incident.branch),
            joinedload(Incident.reporter).joinedload(User.person),
            joinedload(Incident.occurrence).joinedload(Occurrence.offering),
            selectinload(Incident.photos).joinedload(IncidentPhoto.upload),
            selectinload(Incident.notes),
        )
        .execution_options(populate_existing=True),
        _get_visibility_parameters(principal),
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


def _get_visibility_parameters(principal: Principal) -> dict[str, UUID | None]:
    return {
        "user_id": principal.user_id,
        "staff_branch_id": principal.staff_branch_id if Role.STAFF in principal.roles else None,
    }
