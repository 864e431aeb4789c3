"""The spelling of a promo code."""

from fieldhouse.core.text import build_text_key


def normalize_promo_code(text: str) -> str:
    """Return `text` in upper case without accents, spaces and punctuation."""
    return build_text_key(text).upper()
