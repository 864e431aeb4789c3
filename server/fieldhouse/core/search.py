"""Search that ignores case, accents, punctuation and word order, served by trigram indexes.

The SQL function `build_search_text` returns a value's folded words, each after a space, and then
the same words joined: " de la cruz delacruz".
"""

from collections.abc import Callable, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Index,
    SelectBase,
    SQLColumnExpression,
    Text,
    and_,
    any_,
    bindparam,
    false,
    func,
    or_,
    true,
)
from sqlalchemy.orm import InstrumentedAttribute

from fieldhouse.core.database import hide_from_planner
from fieldhouse.core.text import build_text_key

SearchColumns = Sequence[InstrumentedAttribute[Any] | ColumnElement[Any]]

MAX_SEARCH_LENGTH = 100
TRIGRAM_LENGTH = 3
# The collation under which "stage 4" precedes "Stage 13".
NATURAL_ORDER = "natural_order"

_SEPARATORS = str.maketrans("\x00,()\u00b4", "     ")


def create_search_index(name: str, columns: SearchColumns) -> Index:
    return Index(
        name,
        *(func.build_search_text(column).label(column.key) for column in columns),
        postgresql_using="gin",
        postgresql_ops={column.key: "gin_trgm_ops" for column in columns},
    )


def match_search(columns: SearchColumns, term: str) -> ColumnElement[bool]:
    """Return the condition that each word of `term` occurs in one of `columns`."""
    return match_every_word(term, lambda word: match_word(columns, word))


def match_every_word(
    term: str, build_condition: Callable[[str], ColumnElement[bool]]
) -> ColumnElement[bool]:
    """A blank `term` matches everything, and one of only punctuation matches nothing."""
    conditions = [build_condition(word) for word in list_search_words(term)]
    return false() if _split_term(term) and not conditions else and_(true(), *conditions)


def list_search_words(term: str) -> list[str]:
    """Return the distinct words of `term` that are more than punctuation."""
    return [word for word in dict.fromkeys(_split_term(term)) if build_text_key(word)]


def match_word(columns: SearchColumns, word: str) -> ColumnElement[bool]:
    return _match_pattern(columns, _build_pattern(_get_prefix(word), word))


def match_bound_word(columns: SearchColumns, name: str) -> ColumnElement[bool]:
    """Like `match_word`, for a statement that is built once. `bind_word` gives its parameters."""
    prefix, word = bindparam(f"{name}_prefix", type_=Text), bindparam(name, type_=Text)
    return _match_pattern(columns, hide_from_planner(_build_pattern(prefix, word)))


def bind_word(name: str, word: str | None) -> dict[str, str | None]:
    """None matches nothing."""
    return {name: word, f"{name}_prefix": None if word is None else _get_prefix(word)}


def match_stored_text(search_text: ColumnElement[str], term: str) -> ColumnElement[bool]:
    """Like `match_search`, for a column that stores the results of `build_search_text`."""
    return match_every_word(
        term, lambda word: search_text.like(_build_pattern(_get_prefix(word), word))
    )


def match_word_in_prose(column: InstrumentedAttribute[str], word: str) -> ColumnElement[bool]:
    """Unlike `match_word`, never match across words: long text would match by accident."""
    return build_prose_search_text(column).like(_build_pattern(_get_prefix(word), word))


def build_prose_search_text(column: InstrumentedAttribute[str]) -> ColumnElement[str]:
    """Return the expression that an index for `match_word_in_prose` must hold."""
    return " " + func.fold_text(column, type_=Text)


def match_ids(column: SQLColumnExpression[UUID | None], ids: SelectBase) -> ColumnElement[bool]:
    """Like IN, but evaluated first, so the planner cannot skip the search index to avoid a sort."""
    return column == any_(func.array(ids.scalar_subquery()))


def _split_term(term: str) -> list[str]:
    return term[:MAX_SEARCH_LENGTH].translate(_SEPARATORS).split()


def _match_pattern(columns: SearchColumns, pattern: ColumnElement[str]) -> ColumnElement[bool]:
    return or_(*(func.build_search_text(column).like(pattern) for column in columns))


def _get_prefix(word: str) -> str:
    # The index can find a word shorter than a trigram only at the start of a word.
    return "%" if len(build_text_key(word)) >= TRIGRAM_LENGTH else "% "


def _build_pattern(
    prefix: str | ColumnElement[str], word: str | ColumnElement[str]
) -> ColumnElement[str]:
    # fold_text removes the characters that LIKE interprets.
    return prefix + func.fold_text(word, type_=Text) + "%"
