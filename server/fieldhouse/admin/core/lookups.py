"""Search for a household or person of the admin's branches, for the look-up fields."""

from sqladmin import BaseView, expose
from sqlalchemy import Select, select
from sqlalchemy.orm import contains_eager
from starlette.requests import Request
from starlette.responses import JSONResponse, Response

from fieldhouse.admin.core.context import AdminContext, get_context
from fieldhouse.admin.core.rendering import format_date
from fieldhouse.households.models import Household, Person
from fieldhouse.households.search import (
    match_household_search,
    match_person_search,
)

MAX_SUGGESTION_COUNT = 8


def select_households(context: AdminContext) -> Select[Household]:
    return select(Household).where(context.match_branch(Household.branch_id))


def select_persons(context: AdminContext) -> Select[Person]:
    return (
        select(Person)
        .join(Person.household)
        .options(contains_eager(Person.household))
        .where(context.match_branch(Household.branch_id), Person.removed_at.is_(None))
    )


class LookupView(BaseView):
    """Suggestions as `{value, description}`. The value ends with the number in parentheses."""

    @expose("/lookups/households")
    async def suggest_households(self, request: Request) -> Response:
        context = get_context(request)
        rows = await context.session.execute(
            select_households(context)
            .add_columns(Person)
            .outerjoin(Person, Person.id == Household.primary_person_id)
            .where(match_household_search(request.query_params.get("search", "")))
            .order_by(Household.name, Household.id)
            .limit(MAX_SUGGESTION_COUNT)
        )
        return JSONResponse(
            [{"value": str(household), "description": str(head or "")} for household, head in rows]
        )

    @expose("/lookups/people")
    async def suggest_persons(self, request: Request) -> Response:
        context = get_context(request)
        persons = await context.session.scalars(
            select_persons(context)
            .where(match_person_search(request.query_params.get("search", "")))
            .order_by(Person.last_name, Person.first_name, Person.id)
            .limit(MAX_SUGGESTION_COUNT)
        )
        return JSONResponse(
            [
                {
                    "value": f"{person} ({person.member_number})",
                    "description": f"Born {format_date(person.date_of_birth)}",
                }
                for person in persons
            ]
        )
