from datetime import date
from unittest.mock import Mock

import pytest

from fieldhouse.households.members import PersonDetails
from fieldhouse.households.models import Person, Relationship
from fieldhouse.member_import import person_index
from fieldhouse.member_import.numbers import can_replace_number
from fieldhouse.member_import.person_index import PersonIndex

IDENTITY = {"first_name": "John", "last_name": "Lee", "date_of_birth": date(1900, 1, 1)}
DETAILS = PersonDetails(**IDENTITY, relationship=Relationship.SELF)


def create_person(member_number, **overrides):
    return Person(member_number=member_number, **IDENTITY | overrides)


@pytest.mark.parametrize(
    ("stored_number", "file_number"),
    [("501", "M-00501"), ("M-00501", "501"), ("0501", "7-12-501"), ("M-0", "0")],
)
def test_number_matches_in_another_cell_format(stored_number, file_number):
    person = create_person(stored_number, last_name="Park")

    assert PersonIndex([person]).list_renumberable(DETAILS, file_number) == [person]


@pytest.mark.parametrize(
    ("stored_number", "file_number"), [("501", "1501"), ("A-501", "B-501"), ("501", "M-502")]
)
def test_different_number_does_not_match(stored_number, file_number):
    assert PersonIndex([create_person(stored_number)]).list_renumberable(DETAILS, file_number) == []


def test_generated_number_matches_only_with_the_same_last_name():
    namesake = create_person("FH-00000001")
    index = PersonIndex([namesake, create_person("FH-00000501", last_name="Park")])

    assert index.list_renumberable(DETAILS, "501") == [namesake]


@pytest.mark.parametrize("stored_format", ["{}", "M-{}"])
@pytest.mark.parametrize("file_number", ["9001", "M-9001"])
def test_new_number_is_not_compared_with_each_namesake(monkeypatch, stored_format, file_number):
    index = PersonIndex(create_person(stored_format.format(number)) for number in range(1000, 1100))
    compare_numbers = Mock(wraps=can_replace_number)
    monkeypatch.setattr(person_index, "can_replace_number", compare_numbers)

    index.list_renumberable(DETAILS, file_number)

    compare_numbers.assert_not_called()
