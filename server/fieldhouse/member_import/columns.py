"""The columns of a member file, and the matching of typed labels."""

from collections.abc import Sequence
from enum import StrEnum

from fieldhouse.core.text import fold_text


class Column(StrEnum):
    HOUSEHOLD_ID = "Household ID"
    MEMBER_NUMBER = "Member Number"
    FIRST_NAME = "First Name"
    LAST_NAME = "Last Name"
    DATE_OF_BIRTH = "Date of Birth"
    RELATIONSHIP = "Relationship"
    EMAIL = "Email"
    PHONE = "Phone"
    MEMBERSHIP_TYPE = "Membership Type"
    HOME_BRANCH = "Home Branch"


def normalize_label(label: str) -> str:
    """Return the letters and digits of the folded `label`."""
    return "".join(filter(str.isalnum, fold_text(label)))


REQUIRED_COLUMNS = (Column.FIRST_NAME, Column.LAST_NAME, Column.DATE_OF_BIRTH)
# The columns whose values come from a fixed list.
CHOICE_COLUMNS = (Column.RELATIONSHIP, Column.MEMBERSHIP_TYPE, Column.HOME_BRANCH)

# In order of preference, for a file that has several.
_ALIASES = {
    Column.HOUSEHOLD_ID: [
        "Household Number",
        "Household No",
        "Family ID",
        "Family Number",
        "Family No",
        "Unit ID",
        "Account ID",
        "Account Number",
        "Account No",
    ],
    Column.MEMBER_NUMBER: ["Member No", "Barcode", "Card Number", "Card No", "Member ID"],
    Column.FIRST_NAME: ["Given Name", "Forename", "First", "FName"],
    Column.LAST_NAME: ["Surname", "Family Name", "Last", "LName"],
    Column.DATE_OF_BIRTH: ["Birth Date", "DOB", "Birthday"],
    Column.RELATIONSHIP: ["Relation", "Family Role", "Household Role"],
    Column.EMAIL: ["Email Address", "Primary Email", "Home Email"],
    Column.PHONE: [
        "Phone Number",
        "Primary Phone",
        "Mobile Phone",
        "Cell Phone",
        "Mobile",
        "Cell",
        "Home Phone",
        "Telephone",
    ],
    Column.MEMBERSHIP_TYPE: ["Membership", "Member Type", "Membership Plan", "Plan"],
    Column.HOME_BRANCH: ["Branch", "Home Location", "Location", "Site"],
}
_LABELS_BY_COLUMN = {
    column: [normalize_label(name) for name in (column, *_ALIASES[column])] for column in Column
}


def detect_columns(headings: Sequence[str]) -> list[Column | None]:
    """Return the column of each heading. Of several names for a column, only the best counts."""
    labels = [normalize_label(heading) for heading in headings]
    columns_by_label = {
        next((label for label in known_labels if label in labels), None): column
        for column, known_labels in _LABELS_BY_COLUMN.items()
    }
    return [columns_by_label.get(label) for label in labels]
