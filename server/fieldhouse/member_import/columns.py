"""The columns of a member file, and the matching of typed labels."""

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


_COLUMNS_BY_LABEL = {normalize_label(column): column for column in Column} | {
    "householdnumber": Column.HOUSEHOLD_ID,
    "memberno": Column.MEMBER_NUMBER,
    "surname": Column.LAST_NAME,
    "birthdate": Column.DATE_OF_BIRTH,
    "dob": Column.DATE_OF_BIRTH,
    "emailaddress": Column.EMAIL,
    "phonenumber": Column.PHONE,
}


def find_column(heading: str) -> Column | None:
    return _COLUMNS_BY_LABEL.get(normalize_label(heading))
