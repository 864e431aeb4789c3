"""The suggestions that a HouseholdField shows while the admin types."""

from fastapi import APIRouter

from fieldhouse.admin.core.dependencies import CurrentContext
from fieldhouse.admin.core.lookups import select_households
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.views import View
from fieldhouse.households.models import Household, Person
from fieldhouse.households.search import match_household_search

MAX_SUGGESTION_COUNT = 8


async def suggest_households(context: CurrentContext, search: str = "") -> list[dict[str, str]]:
    """Each `value` ends with the household's number in parentheses."""
    rows = await context.session.execute(
        select_households(context)
        .add_columns(Person)
        .outerjoin(Person, Person.id == Household.primary_person_id)
        .where(match_household_search(search))
        .order_by(Household.name, Household.id)
        .limit(MAX_SUGGESTION_COUNT)
    )
    return [{"value": str(household), "description": str(head or "")} for household, head in rows]


class SuggestionView(View):
    slug = "lookups"
    permission = Permission.USE_FRONT_DESK

    def add_routes(self, router: APIRouter) -> None:
        router.add_api_route("/households", suggest_households)
