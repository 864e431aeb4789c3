"""Resolution of audiences to people, with or without a login, in one statement."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import and_, case, func, select, union
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from fieldhouse.auth.models import UNADDRESSED_EMAIL_SUFFIX, User
from fieldhouse.branches.models import Branch
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.database import match_any_id
from fieldhouse.core.i18n import Language
from fieldhouse.households.ages import is_minor
from fieldhouse.households.models import Household, Person, PickupRestriction
from fieldhouse.households.restrictions import match_restricted_adult
from fieldhouse.notifications.models import NotificationPreference
from fieldhouse.notifications.notices import Notice, NoticeCopy, PersonName
from fieldhouse.notifications.types import NotificationCategory


@dataclass(frozen=True, kw_only=True, eq=False)
class Recipient:
    person: Person
    is_head: bool
    is_minor: bool
    can_book_for_dependents: bool
    # None without an enabled login. An invited person has one but cannot sign in yet.
    user_id: UUID | None
    can_sign_in: bool
    email: str | None
    # The person's own number, or else the head's.
    phone: str | None
    # The user's language, or else the head's.
    language: Language
    unmailed_categories: Sequence[NotificationCategory]
    # The branch that manages the household.
    branch_name: str
    branch_phone: str
    # The children of the household whose do-not-release list names this person.
    hidden_person_ids: frozenset[UUID]

    def can_manage(self, member: "Recipient") -> bool:
        """The rule of Principal.managed_person_ids, for a `member` of the same household."""
        if member.person.id in self.hidden_person_ids:
            return False
        return self.is_head or member is self or (self.can_book_for_dependents and member.is_minor)

    def can_receive(self, notice: Notice) -> bool:
        """False if everyone whom `notice` is about may be hidden from this person."""
        if notice.audience.may_concern_any_member:
            return not self.hidden_person_ids
        subject_ids = notice.audience.person_ids
        return not (subject_ids and self.hidden_person_ids.issuperset(subject_ids))


_head, _head_user = aliased(Person), aliased(User)
_PERSON_IDS = union(
    select(Person.id).where(match_any_id(Person.household_id, "household_ids")),
    select(User.person_id).where(match_any_id(User.id, "user_ids")),
)
_UNMAILED_CATEGORIES = select(func.array_agg(NotificationPreference.category)).where(
    NotificationPreference.user_id == User.id, ~NotificationPreference.is_mail_enabled
)
_child = aliased(Person)
_HIDDEN_PERSON_IDS = (
    select(func.array_agg(_child.id))
    .join_from(_child, PickupRestriction, PickupRestriction.person_id == _child.id)
    .where(_child.household_id == Person.household_id, match_restricted_adult(Person))
    .correlate(Person)
)
_LOGIN_EMAIL = case((~User.email.endswith(UNADDRESSED_EMAIL_SUFFIX), User.email))
CONTACT_EMAIL = func.coalesce(_LOGIN_EMAIL, Person.email)
_SELECT_RECIPIENTS = (
    select(
        Person,
        Household.primary_person_id,
        User.id.label("user_id"),
        User.can_book_for_dependents,
        User.password_hash.is_not(None).label("can_sign_in"),
        CONTACT_EMAIL.label("email"),
        func.coalesce(Person.phone, _head.phone).label("phone"),
        func.coalesce(User.language, _head_user.language).label("language"),
        _UNMAILED_CATEGORIES.scalar_subquery().label("unmailed_categories"),
        _HIDDEN_PERSON_IDS.scalar_subquery().label("hidden_person_ids"),
        Branch.name.label("branch_name"),
        Branch.phone.label("branch_phone"),
        Branch.timezone,
    )
    .join(Person.household)
    .join(Household.branch)
    .outerjoin(User, and_(User.person_id == Person.id, User.is_active))
    .outerjoin(_head, _head.id == Household.primary_person_id)
    .outerjoin(_head_user, _head_user.person_id == Household.primary_person_id)
    .where(Person.id.in_(_PERSON_IDS), Person.removed_at.is_(None))
)


async def find_recipients(
    session: AsyncSession, notices: Sequence[Notice]
) -> dict[Recipient, list[NoticeCopy]]:
    """Return everyone in the audiences of `notices`, each with their copies in that order."""
    return address_notices(notices, await load_candidates(session, notices))


def address_notices(
    notices: Sequence[Notice], candidates: Sequence[Recipient]
) -> dict[Recipient, list[NoticeCopy]]:
    """Like find_recipients, among `candidates` that load_candidates has returned."""
    members_by_household_id: defaultdict[UUID | None, list[Recipient]] = defaultdict(list)
    recipients_by_user_id: dict[UUID | None, Recipient] = {}
    for recipient in candidates:
        members_by_household_id[recipient.person.household_id].append(recipient)
        recipients_by_user_id[recipient.user_id] = recipient

    copies: defaultdict[Recipient, list[NoticeCopy]] = defaultdict(list)
    for notice in notices:
        audience = notice.audience
        members = members_by_household_id[audience.household_id]
        for member in members:
            if not member.can_receive(notice):
                continue
            names = frozenset(
                PersonName(subject.person.color_index, subject.person.first_name, subject.person.id)
                for subject in members
                if subject.person.id in audience.person_ids and member.can_manage(subject)
            )
            if member.is_head or (not member.is_minor and (names or audience.includes_all_adults)):
                copies[member].append(NoticeCopy(notice, names))
        for user_id in recipients_by_user_id.keys() & set(audience.user_ids):
            recipient = recipients_by_user_id[user_id]
            visible_notice = notice.apply_mask() if recipient.hidden_person_ids else notice
            copies[recipient].append(NoticeCopy(visible_notice, frozenset()))
    return copies


async def load_candidates(session: AsyncSession, notices: Sequence[Notice]) -> list[Recipient]:
    """Load the audiences' users and every current member of their households."""
    audiences = [notice.audience for notice in notices]
    rows = await session.execute(
        _SELECT_RECIPIENTS,
        {
            "household_ids": list({item.household_id for item in audiences if item.household_id}),
            "user_ids": list({user_id for item in audiences for user_id in item.user_ids}),
        },
    )
    return [
        Recipient(
            person=row.Person,
            is_head=row.Person.id == row.primary_person_id,
            is_minor=is_minor(row.Person.date_of_birth, get_current_date(row.timezone)),
            can_book_for_dependents=bool(row.can_book_for_dependents),
            user_id=row.user_id,
            can_sign_in=row.can_sign_in,
            email=row.email,
            phone=row.phone,
            language=row.language or Language.ENGLISH,
            unmailed_categories=row.unmailed_categories or (),
            branch_name=row.branch_name,
            branch_phone=row.branch_phone,
            hidden_person_ids=frozenset(row.hidden_person_ids or ()),
        )
        for row in rows
    ]
