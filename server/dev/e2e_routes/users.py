from fastapi import APIRouter
from sqlalchemy import select

from dev.accounts import load_account
from dev.e2e_routes.loading import load_record
from dev.e2e_routes.names import generate_email
from dev.e2e_routes.schemas import (
    AdminRecord,
    BaseRecord,
    BranchRecord,
    Options,
    PersonRecord,
    UserRecord,
)
from dev.factories import admin, notifications, users
from fieldhouse.admin.models import AdminAccount
from fieldhouse.auth.models import User
from fieldhouse.branches.models import Branch
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.households.models import Person
from fieldhouse.notifications.models import Notification

router = APIRouter()


@router.get("/sample-users/{account_key}", response_model=UserRecord)
async def get_sample_user(account_key: str, session: DatabaseSession) -> User:
    """Return the user of the entry `account_key` in accounts.json."""
    matches = await session.scalars(select(User).filter_by(email=load_account(account_key).email))
    return matches.one()


class UserOptions(Options):
    person: PersonRecord


@router.post("/users", response_model=UserRecord)
async def create_user(options: UserOptions, session: DatabaseSession) -> User:
    person = await load_record(session, Person, options.person)
    return await users.create_user(session, person, email=generate_email("member"))


class BranchAdminOptions(Options):
    branch: BranchRecord


@router.post("/branch-admins", response_model=AdminRecord)
async def create_branch_admin(
    options: BranchAdminOptions, session: DatabaseSession
) -> AdminAccount:
    branch = await load_record(session, Branch, options.branch)
    return await admin.create_branch_admin(session, branch, email=generate_email("morgan.reyes"))


class NotificationOptions(Options):
    user: UserRecord
    title: str | None = None
    body: str | None = None
    target: str | None = None


@router.post("/notifications", response_model=BaseRecord)
async def create_notification(
    options: NotificationOptions, session: DatabaseSession
) -> Notification:
    user = await load_record(session, User, options.user)
    overrides = options.get_overrides(exclude={"user"})
    return await notifications.create_notification(session, user, **overrides)
