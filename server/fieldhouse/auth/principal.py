"""The authenticated caller, read on every request so that a changed role applies at once."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from fieldhouse.auth.actor import Actor, ActorKind
from fieldhouse.auth.models import Role, User
from fieldhouse.branches.models import Branch
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.errors import UnauthenticatedError
from fieldhouse.households.ages import is_minor
from fieldhouse.households.models import Household, Person, PickupRestriction
from fieldhouse.households.restrictions import match_restricted_adult


@dataclass(frozen=True)
class Principal:
    user_id: UUID
    person_id: UUID
    household_id: UUID
    membership_type_id: UUID
    roles: frozenset[Role]
    home_branch_id: UUID
    staff_branch_id: UUID | None
    # The time zone of the household's branch.
    timezone: str
    is_household_head: bool
    # The people whom the caller may see and book for: the whole household for its head; for
    # another adult, themselves and, when permitted, the household's minors. It excludes
    # `hidden_person_ids`, also for the head.
    managed_person_ids: frozenset[UUID]
    # The children whose do-not-release list names the caller.
    hidden_person_ids: frozenset[UUID]
    # The household's other adults, if `hidden_person_ids` is not empty. The caller cannot remove
    # them or change their details, photo or permissions, which the child's care depends on.
    protected_person_ids: frozenset[UUID]

    @property
    def manages_whole_household(self) -> bool:
        """Whether the caller manages every member of the household, including former ones."""
        return self.is_household_head and not self.hidden_person_ids

    @property
    def actor(self) -> Actor:
        return Actor(ActorKind.USER, user_id=self.user_id, person_id=self.person_id)


# Matches the User, joined to its Person, whom a token with the bound `auth_subject` signs in.
IS_TOKEN_USER = (
    (User.auth_subject == bindparam("auth_subject")) & User.is_active & Person.removed_at.is_(None)
)

_member = aliased(Person)

# One row for each current member of the user's household.
_SELECT_PRINCIPAL = (
    select(
        User.id,
        User.person_id,
        User.roles,
        User.home_branch_id,
        User.staff_branch_id,
        User.can_book_for_dependents,
        Person.household_id,
        Household.primary_person_id,
        Household.membership_type_id,
        Branch.timezone,
        _member.id.label("member_id"),
        _member.date_of_birth.label("member_date_of_birth"),
        exists()
        .where(PickupRestriction.person_id == _member.id, match_restricted_adult(Person))
        .label("is_member_hidden"),
    )
    .join(User.person)
    .join(Person.household)
    .join(Household.branch)
    .join(_member, _member.household_id == Household.id)
    .where(IS_TOKEN_USER, _member.removed_at.is_(None))
)


async def load_principal(session: AsyncSession, auth_subject: str) -> Principal:
    """Return the principal of an active user, or raise UnauthenticatedError."""
    rows = (await session.execute(_SELECT_PRINCIPAL, {"auth_subject": auth_subject})).all()
    if not rows:
        raise UnauthenticatedError
    user = rows[0]
    is_household_head = user.person_id == user.primary_person_id

    today = get_current_date(user.timezone)
    member_ids = frozenset(row.member_id for row in rows)
    minor_ids = frozenset(
        row.member_id for row in rows if is_minor(row.member_date_of_birth, today)
    )

    managed_person_ids = {user.person_id}
    if is_household_head:
        managed_person_ids.update(member_ids)
    elif user.can_book_for_dependents:
        managed_person_ids.update(minor_ids)
    hidden_person_ids = frozenset(row.member_id for row in rows if row.is_member_hidden)
    other_adult_ids = member_ids - minor_ids - {user.person_id}

    return Principal(
        user_id=user.id,
        person_id=user.person_id,
        household_id=user.household_id,
        membership_type_id=user.membership_type_id,
        roles=frozenset(user.roles),
        home_branch_id=user.home_branch_id,
        staff_branch_id=user.staff_branch_id,
        timezone=user.timezone,
        is_household_head=is_household_head,
        managed_person_ids=frozenset(managed_person_ids - hidden_person_ids),
        hidden_person_ids=hidden_person_ids,
        protected_person_ids=other_adult_ids if hidden_person_ids else frozenset(),
    )
