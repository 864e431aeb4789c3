"""Lookup of stored persons whose member number a row does not give exactly.

Thousands of persons can share a first name and a placeholder date of birth, so no lookup iterates
over everyone with the same build_person_key.
"""

import re
from collections import defaultdict
from collections.abc import Iterable

from fieldhouse.core.text import build_text_key
from fieldhouse.households.members import PersonDetails
from fieldhouse.households.models import Person
from fieldhouse.member_import.numbers import can_replace_number, is_generated

# The first item of a key is the result of build_person_key.
_PersonsByKey = dict[tuple[str, str], list[Person]]


def build_person_key(person: Person | PersonDetails) -> str:
    return f"{person.date_of_birth}{build_text_key(person.first_name)}"


def build_name_key(person: Person | PersonDetails) -> tuple[str, str]:
    return build_person_key(person), build_text_key(person.last_name)


def _list_number_keys(person: Person | PersonDetails, number: str) -> set[tuple[str, str]]:
    """Return a key for each plain number that `number` can stand for, without leading zeros."""
    digits = re.sub(r"\D", "", number)
    suffixes = [digits] if number.isdigit() else [digits[start:] for start in range(len(digits))]
    person_key = build_person_key(person)
    return {(person_key, suffix.lstrip("0")) for suffix in suffixes}


class PersonIndex:
    def __init__(self, persons: Iterable[Person]) -> None:
        self._by_name: _PersonsByKey = defaultdict(list)
        self._generated_by_name: _PersonsByKey = defaultdict(list)
        self._by_plain_number: _PersonsByKey = defaultdict(list)
        self._by_formatted_number: _PersonsByKey = defaultdict(list)
        for person in persons:
            name_key, number = build_name_key(person), person.member_number
            self._by_name[name_key].append(person)
            if is_generated(number):
                self._generated_by_name[name_key].append(person)
                continue
            by_number = self._by_plain_number if number.isdigit() else self._by_formatted_number
            for number_key in _list_number_keys(person, number):
                by_number[number_key].append(person)

    def list_namesakes(self, details: PersonDetails) -> list[Person]:
        """Return the persons with the first name, last name and date of birth of `details`."""
        return self._by_name.get(build_name_key(details), [])

    def list_renumberable(self, details: PersonDetails, file_number: str) -> list[Person]:
        """Return the persons whose stored number `file_number` can replace.

        These are the namesakes with a generated number, and the persons with the first name and
        date of birth of `details` whose number differs only by its cell format.
        """
        by_number = self._by_formatted_number if file_number.isdigit() else self._by_plain_number
        reformatted_persons = [
            person
            for number_key in _list_number_keys(details, file_number)
            for person in by_number.get(number_key, [])
            if can_replace_number(person.member_number, file_number)
        ]
        return self._generated_by_name.get(build_name_key(details), []) + reformatted_persons
