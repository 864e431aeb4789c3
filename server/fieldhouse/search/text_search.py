"""What a member's search text is matched against."""

from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, intersect, or_, select, union_all

from fieldhouse.catalog.models import Category, Occurrence, Offering, ProgramGroup
from fieldhouse.catalog.space_models import Space, SpaceType
from fieldhouse.core.i18n import Language, _, join_translations
from fieldhouse.core.search import (
    list_search_words,
    match_every_word,
    match_ids,
    match_word,
    match_word_in_prose,
)
from fieldhouse.core.text import build_text_key, fold_text

# CATEGORY_NAMES must match the app's category labels.
CATEGORY_NAMES = {
    Category.AQUATICS: _("Aquatics"),
    Category.SPORTS: _("Sports"),
    Category.FITNESS: _("Fitness"),
    Category.MIND_BODY: _("Mind & body"),
    Category.CYCLING: _("Cycling"),
    Category.DANCE: _("Dance"),
    Category.CAMPS: _("Camps"),
    Category.ARTS: _("Arts"),
    Category.COMMUNITY: _("Community"),
}
SPACE_TYPE_NAMES = {
    SpaceType.GYM: _("Gyms"),
    SpaceType.POOL: _("Pools"),
    SpaceType.COURT: _("Courts"),
    SpaceType.ROOM: _("Rooms"),
}
_NAMES = CATEGORY_NAMES | SPACE_TYPE_NAMES


def match_offering_search(term: str) -> ColumnElement[bool]:
    """Return the condition that each word is in the titles, description or category's name."""
    return match_every_word(
        term,
        lambda word: or_(
            _match_name(Offering.category, Category, word),
            match_word([Offering.title], word),
            match_ids(
                Offering.group_id,
                select(ProgramGroup.id)
                .where(match_word([ProgramGroup.title], word))
                .correlate(None),
            ),
            match_word_in_prose(Offering.description, word),
        ),
    )


def match_class_search(term: str) -> ColumnElement[bool]:
    """Return the condition that each word is in the title, instructor, room or category's name."""
    return match_every_word(term, lambda word: or_(*_list_class_conditions(word)))


def match_class_search_by_index(term: str, class_ids: Select[UUID]) -> ColumnElement[bool]:
    """Like `match_class_search` among `class_ids`, a query on Offering joined to Occurrence.

    No index serves an OR across tables, so each alternative is a query of its own. As joins, the
    words' matches can get a nested loop, because the planner underestimates a common word.
    """
    words = list_search_words(term)
    if not words:
        return match_class_search(term)
    ids_by_word = [
        union_all(*map(class_ids.correlate(None).where, _list_class_conditions(word)))
        for word in words
    ]
    return match_ids(Offering.id, intersect(*ids_by_word))


def match_space_search(term: str) -> ColumnElement[bool]:
    """Return the condition that each word is in the name of the space or of its type."""
    return match_every_word(
        term, lambda word: _match_name(Space.type, SpaceType, word) | match_word([Space.name], word)
    )


def _list_class_conditions(word: str) -> list[ColumnElement[bool]]:
    room_ids = select(Space.id).where(match_word([Space.name], word)).correlate(None)
    return [
        _match_name(Offering.category, Category, word) | match_word([Offering.title], word),
        match_word([Occurrence.instructor], word),
        match_ids(Occurrence.space_id, room_ids),
    ]


def _match_name(
    column: SQLColumnExpression[Category] | SQLColumnExpression[SpaceType],
    enum_class: type[Category | SpaceType],
    word: str,
) -> ColumnElement[bool]:
    key = build_text_key(word)
    return column.in_(
        [
            member
            for member in enum_class
            if any(name.startswith(key) for name in _list_name_words(member))
        ]
    )


@cache
def _list_name_words(member: Category | SpaceType) -> list[str]:
    """Return the folded words of the name of `member` in every language."""
    return fold_text(str(join_translations(_NAMES[member], list(Language), " "))).split()
