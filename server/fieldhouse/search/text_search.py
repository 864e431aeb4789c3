"""What a member's search text is matched against."""

from sqlalchemy import ColumnElement, or_

from fieldhouse.catalog.models import Category, Occurrence, Offering, ProgramGroup
from fieldhouse.catalog.space_models import Space
from fieldhouse.core.i18n import Language, _, join_translations
from fieldhouse.core.search import match_every_word, match_word, match_word_in_prose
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


def match_offering_search(term: str) -> ColumnElement[bool]:
    """Return the condition that each word is in the titles, description or category's name."""
    return match_every_word(
        term,
        lambda word: or_(
            _match_category(word),
            match_word([Offering.title], word),
            Offering.group.has(match_word([ProgramGroup.title], word)),
            match_word_in_prose(Offering.description, word),
        ),
    )


def match_class_search(term: str) -> ColumnElement[bool]:
    """Return the condition that each word is in the title, instructor, room or category's name."""
    columns = (Offering.title, Occurrence.instructor, Space.name)
    return match_every_word(term, lambda word: _match_category(word) | match_word(columns, word))


def _match_category(word: str) -> ColumnElement[bool]:
    key = build_text_key(word)
    return Offering.category.in_(
        [
            category
            for category in Category
            if any(name.startswith(key) for name in _list_category_words(category))
        ]
    )


def _list_category_words(category: Category) -> list[str]:
    """Return the folded words of the category's name in every language."""
    return fold_text(str(join_translations(CATEGORY_NAMES[category], list(Language), " "))).split()
