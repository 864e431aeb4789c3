"""The normalization under which typed text is searched and compared.

The SQL function `fold_text` and the app's `foldText` do the same. The tests of all three read
the cases in `src/testing/foldedTexts.json`.
"""

import re
import unicodedata

# Punctuation, apostrophe-like letters, accents and invisible characters. Symbols such as + stay.
_IGNORED_CHARACTERS = re.compile(
    r"""[!"#%&'()*,\-./:;?@\[\\\]_`{}\u00a1\u00ab\u00ad\u00b7\u00bb\u00bf"""
    r"\u02b9-\u02bf\u0300-\u036f\u200b-\u206f\ufeff]"
)
# Letters that Unicode does not decompose.
_LETTER_REPLACEMENTS = str.maketrans(
    dict(zip("øłđðħ\u0131ς", "olddhi\u03c3", strict=True))
    | {"ß": "ss", "æ": "ae", "œ": "oe", "þ": "th"}
)


def fold_text(text: str) -> str:
    """Return `text` in lower case, without accents and punctuation."""
    letters = unicodedata.normalize("NFKD", text).lower().translate(_LETTER_REPLACEMENTS)
    return _IGNORED_CHARACTERS.sub("", letters)


def build_text_key(text: str) -> str:
    """Return a key that spellings of one name share: the folded `text` without whitespace."""
    return "".join(fold_text(text).split())


def is_same_text(first: str, second: str) -> bool:
    return build_text_key(first) == build_text_key(second)


def has_same_words(first: str, second: str) -> bool:
    """Like `is_same_text`, but the words may also be in another order."""
    first_words, second_words = fold_text(first).split(), fold_text(second).split()
    return is_same_text(first, second) or sorted(first_words) == sorted(second_words)
