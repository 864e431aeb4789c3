"""The members whom an instructor finds by searching, and whether they can join the class."""

from functools import cache
from typing import Any

from sqlalchemy import Select, bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from fieldhouse.attendance.rosters import ROSTER_ORDER
from fieldhouse.catalog.eligibility import RuleViolation
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.core.search import list_search_words, match_ids
from fieldhouse.households.models import Household, Person
from fieldhouse.households.search import bind_person_search, match_bound_person_search
from fieldhouse.memberships.access import SELECT_DUES_STATUS, find_dues_violation
from fieldhouse.registrations.locking import list_offering_registrations
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.occupancy import TAKES_SPOTS
from fieldhouse.registrations.overlaps import find_overlap_violations
from fieldhouse.registrations.participation import find_person_violation, get_covered_date

MAX_CANDIDATE_COUNT = 10

# Holds for everyone whose registrations can be a duplicate or an overlap.
_HAS_CONCURRENT_REGISTRATION = exists().where(
    Participant.person_id == Person.id,
    Participant.is_active,
    Occurrence.offering_id == Participant.offering_id,
    Occurrence.starts_at < bindparam("ends_at"),
    Occurrence.ends_at > bindparam("starts_at"),
)


async def search_walk_in_candidates(
    session: AsyncSession, offering: Offering, term: str
) -> list[tuple[Person, RuleViolation | None]]:
    """Return the first members who match `term`, each with the reason why they cannot join."""
    words = list_search_words(term)
    if not words:
        return []
    result = await session.execute(
        _build_statement(len(words)),
        {"starts_at": offering.starts_at, "ends_at": offering.ends_at, **bind_person_search(term)},
    )
    rows = result.all()

    bookings: list[Registration] = []
    overlaps = {}
    if registered_ids := [row.Person.id for row in rows if row.has_concurrent_registration]:
        bookings = await list_offering_registrations(session, offering, TAKES_SPOTS)
        overlaps_by_offering = await find_overlap_violations(
            session, [offering], registered_ids, is_for_front_desk=True
        )
        overlaps = overlaps_by_offering[offering.id]

    covered_on = get_covered_date(offering)
    candidates = []
    for row in rows:
        person = row.Person
        violation = find_person_violation(
            offering,
            person,
            registrations=bookings,
            dues_violation=find_dues_violation(person.household, row, covered_on=covered_on),
            overlap_violation=overlaps.get(person.id),
        )
        candidates.append((person, violation))
    return candidates


@cache
def _build_statement(word_count: int) -> Select[*tuple[Any, ...]]:
    first_person_ids = (
        select(Person.id)
        .where(match_bound_person_search(word_count), Person.removed_at.is_(None))
        .order_by(*ROSTER_ORDER)
        .limit(MAX_CANDIDATE_COUNT)
        .correlate(None)
    )
    return (
        SELECT_DUES_STATUS.add_columns(
            Person, _HAS_CONCURRENT_REGISTRATION.label("has_concurrent_registration")
        )
        .join(Household.membership_type)
        .join(Person, Person.household_id == Household.id)
        .where(match_ids(Person.id, first_person_ids))
        .options(contains_eager(Person.household).contains_eager(Household.membership_type))
        .order_by(*ROSTER_ORDER)
    )
