"""What a member's search text is matched against."""

from functools import cache

from sqlalchemy import ColumnElement, SQLColumnExpression, or_

from fieldhouse.catalog.models import Category, Occurrence, Offering, ProgramGroup
from fieldhouse.catalog.space_models import Space, SpaceType
from fieldhouse.core.i18n import Language, _, join_translations
from fieldhouse.core.search import SearchColumns, match_every_word, match_word, match_word_in_prose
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
            Offering.group.has(match_word([ProgramGroup.title], word)),
            match_word_in_prose(Offering.description, word),
        ),
    )


def match_class_search(
    term: str,
    category: SQLColumnExpression[Category] = Offering.category,
    columns: SearchColumns = (Offering.title, Occurrence.instructor, Space.name),
) -> ColumnElement[bool]:
    """Return the condition that each word is in the title, instructor, room or category's name."""
    return match_every_word(
        term, lambda word: _match_name(category, Category, word) | match_word(columns, word)
    )


def match_space_search(term: str) -> ColumnElement[bool]:
    """Return the condition that each word is in the name of the space or of its type."""
    return match_every_word(
        term, lambda word: _match_name(Space.type, SpaceType, word) | match_word([Space.name], word)
    )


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
