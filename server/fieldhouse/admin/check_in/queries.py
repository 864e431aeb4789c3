"""What the check-in page shows, and whom an admin may check in."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import contains_eager, joinedload

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.lookups import select_persons
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.core.clock import convert_local_time, get_current_date, get_current_time
from fieldhouse.core.errors import NotFoundError
from fieldhouse.households.ages import calculate_age, is_minor
from fieldhouse.households.models import Person
from fieldhouse.households.queries import list_persons
from fieldhouse.households.search import match_person_search
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.states import RegistrationState
from fieldhouse.visits.check_in import CheckIn, get_current_visits
from fieldhouse.visits.models import IS_COUNTED_VISIT, Visit
from fieldhouse.visits.queries import match_visits

MAX_MATCH_COUNT = 12
LATEST_VISIT_COUNT = 6


@dataclass(frozen=True)
class PersonRow:
    person: Person
    # None for an adult.
    age: int | None
    visit: Visit | None
    # Today's next booked occurrence at the branch.
    occurrence: Occurrence | None


def record_scanned_card(context: AdminContext, holder: Person) -> None:
    """Members can use every branch, so a card opens its household here until the next scan."""
    context.request.session["scanned_household_id"] = str(holder.household_id)


async def get_accessible_person(context: AdminContext, person_id: UUID) -> Person:
    """Return a person of the admin's branches or of the last scanned card's household."""
    for person in await list_persons(context.session, [person_id]):
        is_scanned = context.request.session.get("scanned_household_id") == str(person.household_id)
        if not person.removed_at and (is_scanned or context.has_branch(person.household.branch_id)):
            return person
    raise NotFoundError


async def list_matches(context: AdminContext, branch: Branch, search: str) -> list[PersonRow]:
    persons = await context.session.scalars(
        select_persons(context)
        .where(match_person_search(search))
        .order_by(Person.last_name, Person.first_name, Person.id)
        .limit(MAX_MATCH_COUNT)
    )
    return await _build_rows(context, branch, persons.all())


async def list_other_members(
    context: AdminContext, branch: Branch, person: Person
) -> list[PersonRow]:
    persons = await context.session.scalars(
        select(Person)
        .filter_by(household_id=person.household_id, removed_at=None)
        .where(Person.id != person.id)
        .order_by(Person.color_index)
    )
    return await _build_rows(context, branch, persons.all())


async def find_previous_visit_time(context: AdminContext, check_in: CheckIn) -> datetime | None:
    before = check_in.visit.visited_at if check_in.visit else get_current_time()
    return await context.session.scalar(
        select(func.max(Visit.visited_at)).where(
            Visit.person_id == check_in.person.id, Visit.visited_at < before, IS_COUNTED_VISIT
        )
    )


async def list_latest_visits(context: AdminContext, branch: Branch) -> Sequence[Visit]:
    today = get_current_date(branch.timezone)
    visits = await context.session.scalars(
        select(Visit)
        .options(joinedload(Visit.person))
        .where(match_visits(branch, today, today))
        .order_by(Visit.visited_at.desc())
        .limit(LATEST_VISIT_COUNT)
    )
    return visits.all()


async def _build_rows(
    context: AdminContext, branch: Branch, persons: Sequence[Person]
) -> list[PersonRow]:
    today = get_current_date(branch.timezone)
    person_ids = [person.id for person in persons]
    visits = await get_current_visits(context.session, person_ids=person_ids, branch=branch)
    occurrences = await _get_next_occurrences(context, branch, person_ids)
    ages = {
        person.id: calculate_age(person.date_of_birth, today)
        for person in persons
        if is_minor(person.date_of_birth, today)
    }
    return [
        PersonRow(person, ages.get(person.id), visits.get(person.id), occurrences.get(person.id))
        for person in persons
    ]


async def _get_next_occurrences(
    context: AdminContext, branch: Branch, person_ids: Sequence[UUID]
) -> dict[UUID, Occurrence]:
    tomorrow = get_current_date(branch.timezone) + timedelta(days=1)
    rows = await context.session.execute(
        select(Occurrence, Participant.person_id)
        .join(Occurrence.offering)
        .join(Participant, Participant.offering_id == Offering.id)
        .join(Registration, Registration.id == Participant.registration_id)
        .options(contains_eager(Occurrence.offering))
        .where(
            Participant.person_id.in_(person_ids),
            Participant.is_active,
            Registration.state == RegistrationState.CONFIRMED,
            Offering.branch_id == branch.id,
            Occurrence.cancelled_at.is_(None),
            Occurrence.ends_at > get_current_time(),
            Occurrence.starts_at < convert_local_time(tomorrow, time.min, branch.timezone),
        )
        # Descending, so that each person's earliest occurrence is assigned last.
        .order_by(Occurrence.starts_at.desc())
    )
    return {person_id: occurrence for occurrence, person_id in rows}
