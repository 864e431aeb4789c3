from typing import Annotated

from fastapi import APIRouter, Query

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.schemas import SearchText
from fieldhouse.search.results import search_classes, search_events, search_programs, search_spaces
from fieldhouse.search.schemas.results import SearchResults

router = APIRouter(tags=["catalog"])


@router.get("/search")
async def search_catalog(
    query: Annotated[SearchText, Query()], principal: CurrentPrincipal, session: DatabaseSession
) -> SearchResults:
    """Search the upcoming programs, classes and events, and the spaces, of every branch."""
    return SearchResults(
        programs=await search_programs(session, principal, query),
        classes=await search_classes(session, principal, query),
        events=await search_events(session, principal, query),
        spaces=await search_spaces(session, principal, query),
    )
