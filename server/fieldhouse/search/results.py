"""The matches of one search text in each kind of record."""

from sqlalchemy import and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.space_models import Space
from fieldhouse.core.search import NATURAL_ORDER
from fieldhouse.registrations.queries import get_visibility_parameters
from fieldhouse.rentals.models import RentalTerms
from fieldhouse.rentals.queries import HAS_RENTALS
from fieldhouse.search.class_matches import select_class_matches
from fieldhouse.search.class_responses import load_classes_by_id
from fieldhouse.search.offerings import EventFilters, ProgramFilters
from fieldhouse.search.pages import build_event_statement, build_program_statement, get_total_count
from fieldhouse.search.responses import load_events, load_programs
from fieldhouse.search.schemas.results import (
    ClassMatch,
    ClassMatches,
    EventMatches,
    ProgramMatches,
    SpaceMatch,
    SpaceMatches,
)
from fieldhouse.search.text_search import match_space_search

MAX_MATCH_COUNT = 30


async def search_programs(session: AsyncSession, principal: Principal, term: str) -> ProgramMatches:
    filters = ProgramFilters(search=term, limit=MAX_MATCH_COUNT)
    statement = build_program_statement(filters, principal.home_branch_id)
    page = await statement.fetch_page(session, filters, **get_visibility_parameters(principal))
    return ProgramMatches(
        items=[item.model for item in await load_programs(session, principal, page.entities)],
        total_count=get_total_count(page.rows),
    )


async def search_events(session: AsyncSession, principal: Principal, term: str) -> EventMatches:
    filters = EventFilters(search=term, limit=MAX_MATCH_COUNT)
    statement = build_event_statement(filters, principal.home_branch_id)
    page = await statement.fetch_page(session, filters, **get_visibility_parameters(principal))
    return EventMatches(
        items=[item.model for item in await load_events(session, principal, page.entities)],
        total_count=get_total_count(page.rows),
    )


async def search_classes(session: AsyncSession, principal: Principal, term: str) -> ClassMatches:
    statement = select_class_matches(term, principal.home_branch_id).limit(MAX_MATCH_COUNT)
    rows = (await session.execute(statement)).all()
    if not rows:
        return ClassMatches(items=[], total_count=0)
    classes = await load_classes_by_id(session, principal, [row.next_id for row in rows])
    classes_by_id = {item.id: item for item in classes}
    return ClassMatches(
        items=[
            ClassMatch(next_class=classes_by_id[row.next_id], weekdays=sorted(row.weekdays))
            for row in rows
            # A class can be deleted or unpublished between the two statements.
            if row.next_id in classes_by_id
        ],
        total_count=get_total_count(rows),
    )


async def search_spaces(session: AsyncSession, principal: Principal, term: str) -> SpaceMatches:
    is_rentable = and_(RentalTerms.space_id == Space.id, RentalTerms.is_listed, HAS_RENTALS)
    statement = (
        select(Space.id, Space.name, Space.type, Branch, RentalTerms.hourly_cents)
        .add_columns(func.count().over().label("total_count"))
        .join(Space.branch)
        .outerjoin(RentalTerms, is_rentable)
        .where(match_space_search(term))
        .order_by(
            Branch.id != principal.home_branch_id, Branch.name, Space.name.collate(NATURAL_ORDER)
        )
        .limit(MAX_MATCH_COUNT)
    )
    rows = (await session.execute(statement)).all()
    return SpaceMatches(
        items=[
            SpaceMatch(
                id=row.id,
                name=row.name,
                type=row.type,
                branch=row.Branch,
                hourly_cents=row.hourly_cents,
            )
            for row in rows
        ],
        total_count=get_total_count(rows),
    )
