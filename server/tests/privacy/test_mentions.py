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
