"""Comparison and generation of the member and household numbers of an import."""

import re
import secrets

GENERATED_PREFIX = "FH-"
_GENERATED_DIGIT_COUNT = 8
_GENERATED_NUMBER = re.compile(rf"{GENERATED_PREFIX}\d{{{_GENERATED_DIGIT_COUNT}}}", re.IGNORECASE)


def is_generated(number: str) -> bool:
    return _GENERATED_NUMBER.fullmatch(number) is not None


def generate_number(used_numbers: set[str]) -> str:
    """Return a new number and add it to `used_numbers`. A sequence would reuse erased numbers."""
    while True:
        digits = str(secrets.randbelow(10**_GENERATED_DIGIT_COUNT)).zfill(_GENERATED_DIGIT_COUNT)
        if (number := GENERATED_PREFIX + digits) not in used_numbers:
            used_numbers.add(number)
            return number


def can_replace_number(stored_number: str, file_number: str) -> bool:
    """True if `stored_number` is generated, or if one is the other without its cell format."""
    bare_number, formatted_number = sorted((stored_number, file_number), key=len)
    digits = re.sub(r"\D", "", formatted_number)
    is_same_number = bare_number.isdigit() and digits.endswith(str(int(bare_number)))
    # Only leading zeros may distinguish two plain numbers, and normalize_number covers those.
    return is_generated(stored_number) or (is_same_number and not formatted_number.isdigit())


def choose_number(stored_number: str, file_number: str) -> str:
    """Of two spellings of one number, the longer one has kept its leading zeros and format."""
    if is_generated(stored_number) and not is_generated(file_number):
        return file_number or stored_number
    return max(stored_number, file_number, key=len)
