"""Search for people and households by name, number, email address or phone number."""

from sqlalchemy import ColumnElement, and_, select, union_all

from fieldhouse.core.phones import find_national_digits
from fieldhouse.core.search import (
    bind_word,
    list_search_words,
    match_bound_word,
    match_ids,
    match_search,
    match_word,
)
from fieldhouse.households.models import Household, Person

HOUSEHOLD_SEARCH_COLUMNS = (Household.name, Household.number)
PERSON_NAME_COLUMNS = (Person.first_name, Person.last_name)
PERSON_SEARCH_COLUMNS = (*PERSON_NAME_COLUMNS, Person.member_number, Person.email, Person.phone)


def match_person_search(term: str) -> ColumnElement[bool]:
    return match_ids(Person.id, select(Person.id).where(_match_person(term)).correlate(None))


def match_bound_person_search(word_count: int) -> ColumnElement[bool]:
    """Like `match_person_search`, for the parameters of a term with `word_count` search words."""
    has_words = and_(
        *(match_bound_word(PERSON_SEARCH_COLUMNS, f"word_{index}") for index in range(word_count))
    )
    condition = has_words | match_bound_word([Person.phone], "digits")
    return match_ids(Person.id, select(Person.id).where(condition).correlate(None))


def bind_person_search(term: str) -> dict[str, str | None]:
    """Return the parameters of `match_bound_person_search`."""
    parameters = bind_word("digits", find_national_digits(term))
    for index, word in enumerate(list_search_words(term)):
        parameters |= bind_word(f"word_{index}", word)
    return parameters


def match_household_search(term: str) -> ColumnElement[bool]:
    """Return the condition that a household, or a person in it, matches `term`."""
    by_household = select(Household.id).where(match_search(HOUSEHOLD_SEARCH_COLUMNS, term))
    by_person = select(Person.household_id).where(_match_person(term))
    household_ids = union_all(by_household.correlate(None), by_person.correlate(None))
    return match_ids(Household.id, household_ids)


def _match_person(term: str) -> ColumnElement[bool]:
    condition = match_search(PERSON_SEARCH_COLUMNS, term)
    if digits := find_national_digits(term):
        return condition | match_word([Person.phone], digits)
    return condition
