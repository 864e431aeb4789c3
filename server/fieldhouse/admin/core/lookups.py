"""The households and persons of the admin's branches."""

from sqlalchemy import Select, select
from sqlalchemy.orm import contains_eager

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.households.models import Household, Person


def select_households(context: AdminContext) -> Select[Household]:
    return select(Household).where(context.match_branch(Household.branch_id))


def select_persons(context: AdminContext) -> Select[Person]:
    return (
        select(Person)
        .join(Person.household)
        .options(contains_eager(Person.household))
        .where(context.match_branch(Household.branch_id), Person.removed_at.is_(None))
    )
