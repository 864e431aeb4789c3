from datetime import date

from pydantic import TypeAdapter, ValidationError

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.schemas import BoundedDate

_DATE_ADAPTER: TypeAdapter[date] = TypeAdapter(BoundedDate)


def read_query_date(context: AdminContext, parameter_name: str) -> date | None:
    """Return None if the query parameter is missing or invalid."""
    try:
        return _DATE_ADAPTER.validate_python(context.request.query_params.get(parameter_name))
    except ValidationError:
        return None


def get_selected_date(context: AdminContext) -> date:
    """Return the `date` query parameter, by default today at the selected branch."""
    timezone = context.get_selected_branch().timezone
    return read_query_date(context, "date") or get_current_date(timezone)
