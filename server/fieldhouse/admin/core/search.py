"""Substring search that ignores case and accents, served by trigram indexes.

`fold_text` is a SQL function, created by a migration, that lowercases and removes accents.
"""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, Index, Text, and_, func, or_, true
from sqlalchemy.orm import InstrumentedAttribute

from fieldhouse.households.models import Household, Person

SearchColumns = Sequence[InstrumentedAttribute[Any]]

MAX_SEARCH_LENGTH = 100
TRIGRAM_LENGTH = 3
HOUSEHOLD_SEARCH_COLUMNS = (Household.name, Household.number)
PERSON_SEARCH_COLUMNS = (Person.first_name, Person.last_name, Person.member_number, Person.email)

_SEPARATORS = str.maketrans("\x00,()", "    ")
_LIKE_ESCAPES = str.maketrans({"%": r"\%", "_": r"\_", "\\": r"\\"})


def create_search_index(name: str, columns: SearchColumns) -> Index:
    return Index(
        name,
        *(func.fold_text(column).label(column.key) for column in columns),
        postgresql_using="gin",
        postgresql_ops={column.key: "gin_trgm_ops" for column in columns},
    )


def match_search(columns: SearchColumns, term: str) -> ColumnElement[bool]:
    """Return the condition that each word of `term` occurs in one of `columns`."""
    words = term[:MAX_SEARCH_LENGTH].translate(_SEPARATORS).split()
    return and_(true(), *(_match_word(columns, word) for word in words))


def _match_word(columns: SearchColumns, word: str) -> ColumnElement[bool]:
    # The index can find a word shorter than a trigram only as a prefix.
    prefix = "%" if len(word) >= TRIGRAM_LENGTH else ""
    pattern = func.fold_text(f"{prefix}{word.translate(_LIKE_ESCAPES)}%")
    return or_(*(func.fold_text(column, type_=Text).like(pattern) for column in columns))
