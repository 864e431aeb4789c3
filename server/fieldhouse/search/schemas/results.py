from typing import Annotated, Generic, TypeVar
from uuid import UUID

from pydantic import Field

from fieldhouse.branches.schemas import BranchSummary
from fieldhouse.catalog.space_models import SpaceType
from fieldhouse.core.schemas import ResponseModel
from fieldhouse.search.schemas.classes import ClassSession
from fieldhouse.search.schemas.offerings import EventResponse, Program

ItemT = TypeVar("ItemT")


class Matches(ResponseModel, Generic[ItemT]):
    """The first matches, starting with those at the caller's home branch."""

    items: list[ItemT]
    total_count: int


class ClassMatch(ResponseModel):
    next_class: ClassSession
    weekdays: Annotated[list[int], Field(description="Of all upcoming dates. Monday is 1.")]


class SpaceMatch(ResponseModel):
    id: UUID
    name: str
    type: SpaceType
    branch: BranchSummary
    # Null unless the space can be rented.
    hourly_cents: int | None


class ProgramMatches(Matches[Program]):
    pass


class ClassMatches(Matches[ClassMatch]):
    pass


class EventMatches(Matches[EventResponse]):
    pass


class SpaceMatches(Matches[SpaceMatch]):
    pass


class SearchResults(ResponseModel):
    programs: ProgramMatches
    classes: ClassMatches
    events: EventMatches
    spaces: SpaceMatches
