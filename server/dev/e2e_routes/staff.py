from datetime import timedelta

from fastapi import APIRouter
from pydantic import Field
from sqlalchemy import select

from dev.e2e_routes.households import insert_household
from dev.e2e_routes.loading import load_record, load_records
from dev.e2e_routes.names import generate_email
from dev.e2e_routes.schemas import (
    BaseRecord,
    BranchRecord,
    OfferingRecord,
    Options,
    PersonRecord,
    UserRecord,
)
from dev.factories import attendance, catalog, households, staff_tasks, users
from fieldhouse.auth.models import Role, User
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Occurrence
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.households.models import Person
from fieldhouse.staff_tasks.models import Task

router = APIRouter()


class StaffUserOptions(Options):
    branch: BranchRecord
    role: Role = Role.STAFF


@router.post("/staff-users", response_model=UserRecord)
async def create_staff_user(options: StaffUserOptions, session: DatabaseSession) -> User:
    """Create a household of one adult who has `role` at `branch`."""
    branch = await load_record(session, Branch, options.branch)
    person = await households.create_person(session, await insert_household(session, branch))
    return await users.create_user(
        session,
        person,
        email=generate_email("dana.whitfield"),
        roles=[Role.MEMBER, options.role],
        staff_branch_id=branch.id,
    )


class StaffAssignmentOptions(Options):
    offering: OfferingRecord
    user: UserRecord


@router.post("/staff-assignments", response_model=BaseRecord)
async def create_staff_assignment(
    options: StaffAssignmentOptions, session: DatabaseSession
) -> Occurrence:
    """Assign `user` to the only occurrence of `offering`, and return that occurrence."""
    occurrences = await session.scalars(
        select(Occurrence).filter_by(offering_id=options.offering.id)
    )
    occurrence = occurrences.one()
    await catalog.create_staff_assignment(
        session, occurrence, await load_record(session, User, options.user)
    )
    return occurrence


class StaffedOccurrenceOptions(Options):
    branch: BranchRecord
    assignees: list[UserRecord]
    persons: list[PersonRecord] = Field(default_factory=list)
    title: str | None = None
    starts_in: timedelta | None = None


@router.post("/staffed-occurrences", response_model=BaseRecord)
async def create_staffed_occurrence(
    options: StaffedOccurrenceOptions, session: DatabaseSession
) -> Occurrence:
    """Create a one-hour occurrence with `persons` on its roster, by default in progress."""
    return await attendance.create_staffed_occurrence(
        session,
        await load_record(session, Branch, options.branch),
        assignees=await load_records(session, User, options.assignees),
        persons=await load_records(session, Person, options.persons),
        **options.get_overrides(exclude={"branch", "assignees", "persons"}),
    )


class TaskOptions(Options):
    assignee: UserRecord
    title: str | None = None
    item_texts: list[str] | None = None


@router.post("/tasks", response_model=BaseRecord)
async def create_task(options: TaskOptions, session: DatabaseSession) -> Task:
    assignee = await load_record(session, User, options.assignee)
    overrides = options.get_overrides(exclude={"assignee"})
    return await staff_tasks.create_task(session, assignee, **overrides)
