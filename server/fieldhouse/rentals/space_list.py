"""The list of the spaces that members can rent."""

from sqlalchemy import JSON, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.branches.models import Branch
from fieldhouse.branches.schemas import BranchSummary
from fieldhouse.catalog.space_models import Space
from fieldhouse.core.pagination import Page, PagedStatement
from fieldhouse.rentals.models import CATEGORY_BY_SPACE_TYPE, Extra, RentalTerms
from fieldhouse.rentals.queries import HAS_RENTALS
from fieldhouse.rentals.schemas import SpaceFilters, SpaceResponse

_EXTRA = func.json_build_object(
    "id", Extra.id, "name", Extra.name, "price_cents", Extra.price_cents
)
# Null instead of an empty array.
_EXTRAS = select(func.json_agg(aggregate_order_by(_EXTRA, Extra.name), type_=JSON)).where(
    Extra.space_id == Space.id
)

_PAGED_SPACES = PagedStatement(
    select(
        Space.id,
        Space.type,
        Space.name,
        Space.branch_id,
        Branch.name.label("branch_name"),
        Branch.timezone,
        Branch.currency,
        RentalTerms.description,
        RentalTerms.hourly_cents,
        RentalTerms.max_headcount,
        _EXTRAS.label("extras"),
    )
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
    items = [
        SpaceResponse(
            id=row.id,
            branch_id=row.branch_id,
            branch=BranchSummary(
                id=row.branch_id, name=row.branch_name, timezone=row.timezone, currency=row.currency
            ),
            type=row.type,
            category=CATEGORY_BY_SPACE_TYPE[row.type],
            name=row.name,
            description=row.description,
            hourly_cents=row.hourly_cents,
            max_headcount=row.max_headcount,
            extras=row.extras or [],
        )
        for row in page.rows
    ]
    return Page[SpaceResponse](items=items, next_cursor=page.next_cursor)
