import pytest
from sqlalchemy import select

from fieldhouse.core.search import list_search_words
from fieldhouse.households.models import Person
from fieldhouse.households.search import (
    bind_person_search,
    match_bound_person_search,
    match_person_search,
)


@pytest.mark.usefixtures("ava", "theo")
@pytest.mark.parametrize(
    "term", ["whitfield", "WHÍT, av", "whit va", "th", "+1 312 555 0142", "dana 0142", "@example"]
)
async def test_bound_search_matches_the_same_people_as_the_plain_one(session, head, term):
    head.person.phone = "(312) 555-0142"
    head.person.email = "dana@example.org"
    expected_ids = set(await session.scalars(select(Person.id).where(match_person_search(term))))
    condition = match_bound_person_search(len(list_search_words(term)))

    person_ids = await session.scalars(select(Person.id).where(condition), bind_person_search(term))

    assert set(person_ids) == expected_ids
