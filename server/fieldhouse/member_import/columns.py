"""The columns of a member file, and the matching of typed labels."""

from collections.abc import Collection, Sequence
from enum import StrEnum

from fieldhouse.core.text import fold_text


class Column(StrEnum):
    HOUSEHOLD_ID = "Household ID"
    MEMBER_NUMBER = "Member Number"
    FIRST_NAME = "First Name"
    LAST_NAME = "Last Name"
    # An alternative to FIRST_NAME and LAST_NAME.
    FULL_NAME = "Full Name"
    DATE_OF_BIRTH = "Date of Birth"
    RELATIONSHIP = "Relationship"
    EMAIL = "Email"
    PHONE = "Phone"
    MEMBERSHIP_TYPE = "Membership Type"
    HOME_BRANCH = "Home Branch"


def normalize_label(label: str) -> str:
    """Return the letters and digits of the folded `label`."""
    return "".join(filter(str.isalnum, fold_text(label)))


NAME_PART_COLUMNS = (Column.FIRST_NAME, Column.LAST_NAME)
REQUIRED_COLUMNS = (*NAME_PART_COLUMNS, Column.DATE_OF_BIRTH)
TEMPLATE_COLUMNS = [column for column in Column if column is not Column.FULL_NAME]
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
    Column.FULL_NAME: ["Member Name", "Name"],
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


def list_missing_columns(columns: Collection[Column | None]) -> list[Column]:
    required_columns = [Column.DATE_OF_BIRTH] if Column.FULL_NAME in columns else REQUIRED_COLUMNS
    return [column for column in required_columns if column not in columns]


def has_name_part(columns: Collection[Column | None]) -> bool:
    return any(column in columns for column in NAME_PART_COLUMNS)
