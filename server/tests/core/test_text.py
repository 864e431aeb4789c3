import json
from pathlib import Path

import pytest
from sqlalchemy import func, select, text

from dev.factories.branches import create_branch
from fieldhouse.branches.models import Branch
from fieldhouse.core.text import fold_text, has_same_words
from fieldhouse.core.uniqueness import is_name_taken

CASES_PATH = Path(__file__).parents[3] / "src/testing/foldedTexts.json"
FOLDED_TEXTS = json.loads(CASES_PATH.read_bytes())


@pytest.mark.parametrize(("value", "expected"), FOLDED_TEXTS)
def test_fold_text_removes_case_accents_and_punctuation(value, expected):
    assert fold_text(value) == expected


async def test_sql_function_folds_the_same_way(session):
    rows = await session.execute(select(*(func.fold_text(value) for value, _ in FOLDED_TEXTS)))

    assert list(rows.one()) == [expected for _, expected in FOLDED_TEXTS]


async def test_search_text_is_built_with_the_empty_search_path_of_a_restore(session):
    await session.execute(text("SET LOCAL search_path = ''"))

    actual = await session.scalar(select(func.public.build_search_text("De la Cruz")))

    assert actual == " de la cruz delacruz"


@pytest.mark.parametrize(
    ("first", "second", "expected"),
    [
        ("Rosa O’Brien", "rosa o'brien", True),
        ("Mary-Jane Lee", "Mary Jane  Lee", True),
        ("Mehta, Anika", "Anika Mehta", True),
        ("Family", "Family+", False),
        ("Court 1", "Court 11", False),
    ],
)
def test_has_same_words_ignores_spelling_and_order(first, second, expected):
    assert has_same_words(first, second) is expected


async def test_another_spelling_of_a_name_is_taken(session):
    await create_branch(session, name="St. Mary's")

    assert await is_name_taken(session, Branch.name, "St Mary’s")


async def test_stored_duplicate_may_keep_its_name(session):
    await create_branch(session, name="St. Mary's")
    duplicate = await create_branch(session, name="St Marys")

    assert not await is_name_taken(session, Branch.name, "St Marys", excluded_id=duplicate.id)
