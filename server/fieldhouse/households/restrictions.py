"""The SQL condition that hides a child from a household member on their do-not-release list."""

from sqlalchemy import ColumnElement, func, or_

from fieldhouse.households.models import Person, PickupRestriction


def match_restricted_adult(adult: type[Person]) -> ColumnElement[bool]:
    """Match the entries that name `adult`, including one who joined after the entry was made."""
    full_name = func.btrim(func.concat_ws(" ", adult.first_name, adult.last_name))
    return (PickupRestriction.person_id != adult.id) & or_(
        PickupRestriction.adult_person_id == adult.id,
        func.fold_text(PickupRestriction.name) == func.fold_text(full_name),
    )
