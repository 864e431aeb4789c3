import pytest
from sqlalchemy import select, text

from dev.factories.households import create_person
from fieldhouse.households.models import Person
from fieldhouse.households.search import match_person_search


async def search_persons(session, term):
    return (await session.scalars(select(Person).where(match_person_search(term)))).all()


@pytest.mark.parametrize(
    ("term", "first_name", "last_name"),
    [
        ("O’Connell", "Liam", "O'Connell"),
        ("obrien", "Nora", "O’Brien"),
        ("o brien", "Nora", "O’Brien"),
        ("jose", "José", "Núñez"),
        ("Mehta, Anika", "Anika", "Mehta"),
        ("Priya N.", "Priya", "Nair"),
        ("delacruz", "Ana", "De la Cruz"),
        ("de la cruz", "Ana", "De la Cruz"),
        ("mary-jane", "Mary Jane", "Lee"),
        ("mary jane", "Mary-Jane", "Lee"),
        ("sukarno", "Sukarno", ""),
    ],
)
async def test_name_is_found_as_people_type_it(session, household, term, first_name, last_name):
    person = await create_person(session, household, first_name=first_name, last_name=last_name)

    assert await search_persons(session, term) == [person]


@pytest.mark.parametrize(
    "term",
    ["3125550177", "(312) 555-0177", "312.555.0177", "555-0177", "+1 312 555 0177", "13125550177"],
)
async def test_phone_number_is_found_in_any_format(session, household, term):
    person = await create_person(session, household, phone="(312) 555-0177")

    assert await search_persons(session, term) == [person]


@pytest.mark.parametrize("term", ["Priya N.", "Priya Shah", "%", "Pr_ya", "\\"])
async def test_other_text_finds_nobody(session, household, term):
    await create_person(session, household, first_name="Priya", last_name="Anand")

    assert await search_persons(session, term) == []


@pytest.mark.parametrize("term", ["O’Connell", "li", "+1 312 555 0177"])
async def test_search_can_use_the_index(session, term):
    connection = await session.connection()
    statement = select(Person.id).where(match_person_search(term)).compile(connection.sync_engine)
    await session.execute(text("SET LOCAL enable_seqscan = off"))

    plan = await connection.exec_driver_sql(f"EXPLAIN {statement}", statement.params)

    assert "ix_persons_search" in "".join(plan.scalars())
