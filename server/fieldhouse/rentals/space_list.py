"""The list of the spaces that members can rent."""

from sqlalchemy import case, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.branches.models import Branch
from fieldhouse.branches.schemas import BranchSummary
from fieldhouse.catalog.space_models import Space
from fieldhouse.core.json_views import build_json_object, parse_json_as, select_json_array
from fieldhouse.core.pagination import Page, PagedStatement
from fieldhouse.rentals.models import CATEGORY_BY_SPACE_TYPE, Extra, RentalTerms
from fieldhouse.rentals.queries import HAS_RENTALS
from fieldhouse.rentals.schemas import SpaceExtra, SpaceFilters, SpaceResponse

_EXTRAS = select_json_array(build_json_object(SpaceExtra, Extra), Extra.name).where(
    Extra.space_id == Space.id
)
_SPACE_JSON = build_json_object(
    SpaceResponse,
    Space,
    branch=build_json_object(BranchSummary, Branch),
    category=case(CATEGORY_BY_SPACE_TYPE, value=Space.type),
    description=RentalTerms.description,
    hourly_cents=RentalTerms.hourly_cents,
    max_headcount=RentalTerms.max_headcount,
    extras=_EXTRAS.scalar_subquery(),
)
_PAGED_SPACES = PagedStatement(
    select(parse_json_as(SpaceResponse, _SPACE_JSON))
    .join_from(RentalTerms, Space)
    .join(Space.branch)
    .where(HAS_RENTALS, RentalTerms.is_listed),
    sort_key=(Space.name, Space.id),
)


async def load_space_page(session: AsyncSession, filters: SpaceFilters) -> Page[SpaceResponse]:
    conditions = []
    if filters.branch_id is not None:
        conditions.append(Space.branch_id == filters.branch_id)
    if filters.type is not None:
        conditions.append(Space.type == filters.type)
    page = await _PAGED_SPACES.fetch_page(session, filters, *conditions)
    return Page[SpaceResponse](items=page.entities, next_cursor=page.next_cursor)
