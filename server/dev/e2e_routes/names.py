"""Values for unique columns that show in screenshots. Each is unique within this process."""

from itertools import count, product

_BRANCH_NAMES = [
    " ".join(words).strip()
    for words in product(
        ["", "East", "West", "South", "Upper", "Lower"],
        ["Cedar", "Maple", "Willow", "Aspen", "Oak", "Elm", "Pine", "Birch", "Laurel", "Walnut"],
        ["Park", "Hill", "Grove", "Creek", "Ridge", "Lake", "Valley", "Heights", "Glen", "Point"],
    )
]

_branch_indexes = count()
# The sample households start at H-1001.
_household_numbers = count(5001)
_email_numbers = count(1)


def generate_branch_name() -> str:
    cycle_count, index = divmod(next(_branch_indexes), len(_BRANCH_NAMES))
    name = _BRANCH_NAMES[index]
    return f"{name} {cycle_count + 1}" if cycle_count else name


def generate_household_number() -> str:
    return f"H-{next(_household_numbers)}"


def generate_email(local_part: str) -> str:
    return f"{local_part}{next(_email_numbers)}@example.org"
