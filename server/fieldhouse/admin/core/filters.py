"""List filters. Each reads one query parameter and is shown as a row of chips."""

from abc import ABC, abstractmethod
from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import SQLColumnExpression, false, true
from starlette.datastructures import QueryParams

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.lookups import select_households
from fieldhouse.households.models import Household


class ListFilter(ABC):
    title: str
    parameter_name: str
    template = "filter.html"

    def get_value(self, parameters: QueryParams) -> str:
        return parameters.get(self.parameter_name, "")

    async def load_options(self, context: AdminContext) -> dict[str, str]:
        """Return the label of each chip by its value. A filter without options is hidden."""
        return {}

    @abstractmethod
    def match_value(self, context: AdminContext, value: str) -> SQLColumnExpression[bool]:
        """Return the condition for `value`, which is unvalidated input."""


def match_id(column: SQLColumnExpression[UUID | None], value: str) -> SQLColumnExpression[bool]:
    """An empty `value` matches every row, and one that is not a UUID matches none."""
    try:
        return column == UUID(value) if value else true()
    except ValueError:
        return false()


class ConditionFilter(ListFilter):
    """A choice of labelled conditions. The default is the first, or "All" during a search.

    The query parameter's value is the label in snake case, such as `status=on_hold`.
    """

    def __init__(self, title: str, conditions: Mapping[str, SQLColumnExpression[bool]]) -> None:
        self.title = title
        self.parameter_name = title.lower().replace(" ", "_")
        self.conditions = conditions
        self.labels = {label.lower().replace(" ", "_"): label for label in conditions}

    def get_value(self, parameters: QueryParams) -> str:
        searches_all = parameters.get("search") and "all" in self.labels
        default_value = "all" if searches_all else next(iter(self.labels))
        return parameters.get(self.parameter_name) or default_value

    async def load_options(self, context: AdminContext) -> dict[str, str]:
        return self.labels

    def match_value(self, context: AdminContext, value: str) -> SQLColumnExpression[bool]:
        return self.conditions[self.labels[value]] if value in self.labels else false()


class BranchFilter(ListFilter):
    """A choice of the admin's branches. It is hidden from an admin who has only one."""

    title = "Branch"
    parameter_name = "branch"

    def __init__(self, column: SQLColumnExpression[UUID | None]) -> None:
        self.column = column

    async def load_options(self, context: AdminContext) -> dict[str, str]:
        options = {str(branch.id): branch.name for branch in context.branches}
        return {"": "All branches", **options} if len(options) > 1 else {}

    def match_value(self, context: AdminContext, value: str) -> SQLColumnExpression[bool]:
        return match_id(self.column, value)


class HouseholdFilter(ListFilter):
    """The records of one household. It is hidden until a link sets `household_id`."""

    title = "Household"
    parameter_name = "household_id"

    def __init__(self, column: SQLColumnExpression[UUID | None]) -> None:
        self.column = column

    async def load_options(self, context: AdminContext) -> dict[str, str]:
        value = self.get_value(context.request.query_params)
        if not value:
            return {}
        statement = select_households(context).where(match_id(Household.id, value))
        household = await context.session.scalar(statement)
        return {"": "All households", value: str(household or "One household")}

    def match_value(self, context: AdminContext, value: str) -> SQLColumnExpression[bool]:
        return match_id(self.column, value)
