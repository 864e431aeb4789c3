"""List filters, in SQLAdmin's ColumnFilter protocol. Each is shown as a row of chips."""

from collections.abc import Callable, Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, false
from starlette.requests import Request

from fieldhouse.admin.core.context import get_context


class ConditionFilter:
    """A choice of labelled conditions, of which the first is the default.

    The query parameter's value is the label in snake case, such as `status=on_hold`.
    """

    template = "filter.html"

    def __init__(self, title: str, conditions: Mapping[str, SQLColumnExpression[bool]]) -> None:
        self.title = title
        self.parameter_name = title.lower().replace(" ", "_")
        self.conditions = conditions
        self.labels = {label.lower().replace(" ", "_"): label for label in conditions}
        self.default_value: Any = next(iter(self.labels))

    async def lookups(
        self, request: Request, model: Any, run_query: Callable[[Select[Any]], Any]
    ) -> list[tuple[str, str]]:
        return list(self.labels.items())

    async def get_filtered_query(self, query: Select[Any], value: Any, model: Any) -> Select[Any]:
        label = self.labels.get(value or self.default_value)
        return query.where(false() if label is None else self.conditions[label])


class BranchFilter:
    """A choice of the admin's branches. It is hidden from an admin who has only one."""

    template = "filter.html"
    title = "Branch"
    parameter_name = "branch"
    default_value: Any = ""

    def __init__(self, column: SQLColumnExpression[UUID | None]) -> None:
        self.column = column

    async def lookups(
        self, request: Request, model: Any, run_query: Callable[[Select[Any]], Any]
    ) -> list[tuple[str, str]]:
        options = [(str(branch.id), branch.name) for branch in get_context(request).branches]
        return [("", "All branches"), *options] if len(options) > 1 else []

    async def get_filtered_query(self, query: Select[Any], value: Any, model: Any) -> Select[Any]:
        try:
            return query.where(self.column == UUID(value)) if value else query
        except ValueError:
            return query.where(false())
