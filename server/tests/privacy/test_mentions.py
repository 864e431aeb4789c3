from dataclasses import replace

import pytest

from fieldhouse.privacy.mentions import NameRedactor

REDACTOR = NameRedactor(
    full_names=["Summer O'Day"], single_names=["Summer"], titles=["Swim Team: Summer"]
)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("SUMMER O’DAY fell.", "Deleted member fell."),
        ("We called Súmmer Oday's aunt", "We called Deleted member's aunt"),
        ("Locker for Summer", "Locker for Deleted member"),
        ("Summer's locker", "Deleted member's locker"),
        ("Summer and Theo", "Deleted member and Theo"),
        ("Summer Day Camp: Summer", "Summer Day Camp: Deleted member"),
    ],
)
def test_name_is_replaced(text, expected):
    assert REDACTOR.redact_text(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "Summer Day Camp",
        "Summer locker",
        "Locker for the summer",
        "Endless Summer",
        "Summer Jones",
        "Swim Team: Summer",
    ],
)
def test_ordinary_word_is_kept(text):
    assert REDACTOR.redact_text(text) == text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Summer locker", "Deleted member locker"),
        ("Goggles that Summer lost", "Goggles that Deleted member lost"),
        ("Ava Locker Fee", "Deleted member Locker Fee"),
        ("ava locker", "Deleted member locker"),
        ("Summer Camp deposit", "Summer Camp deposit"),
        ("Locker for the summer", "Locker for the summer"),
        ("Available lockers", "Available lockers"),
    ],
)
def test_name_inside_a_phrase_is_replaced_unless_titles_use_it_so(text, expected):
    redactor = replace(REDACTOR, single_names=["Summer", "Ava"], matches_inside_phrases=True)

    assert redactor.redact_text(text) == expected
