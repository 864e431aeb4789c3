"""The program and event lists: their filters and statements."""

from collections.abc import Sequence
from typing import Annotated, Any
from uuid import UUID

from pydantic import ConfigDict, Field
from sqlalchemy import ColumnElement, Row, any_, bindparam, func, literal, select, true
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import contains_eager

from fieldhouse.billing.invoices import MAX_AMOUNT_CENTS
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.age_limits import MONTHS_PER_YEAR, match_age_in_months
from fieldhouse.catalog.models import Category, Occurrence, Offering, OfferingKind
from fieldhouse.catalog.publication import IS_PUBLISHED
from fieldhouse.core.database import hide_from_planner
from fieldhouse.core.pagination import PageQuery
from fieldhouse.core.schemas import BoundedDate, SearchText
from fieldhouse.households.models import Person
from fieldhouse.registrations.occupancy import CURRENT_TIME, OFFERING_OCCUPANCY
from fieldhouse.search.states import STATE
from fieldhouse.search.text_search import match_offering_search
from fieldhouse.search.time_of_day import TimeOfDay, match_time_of_day

OfferingRow = Row[*tuple[Any, ...]]
PriceCents = Annotated[int, Field(ge=0, le=MAX_AMOUNT_CENTS)]


class OfferingFilters(PageQuery):
    """An empty list matches everything. Dates are local to each branch and match any overlap."""

    # Hashable, so that a list's statement can be cached by its filters.
    model_config = ConfigDict(frozen=True)

    branch_id: tuple[UUID, ...] = Field(default=(), max_length=50)
    category: tuple[Category, ...] = Field(default=(), max_length=50)
    date_from: BoundedDate | None = None
    date_to: BoundedDate | None = None
    search: SearchText = ""


class ProgramFilters(OfferingFilters):
    age: Annotated[int, Field(ge=0, le=120)] | None = None
    # Matches by this person's age on each program's start date.
    person_id: UUID | None = None
    # One occurrence must match both. ISO numbers: Monday is 1.
    weekday: tuple[Annotated[int, Field(ge=1, le=7)], ...] = Field(default=(), max_length=7)
    time_of_day: tuple[TimeOfDay, ...] = Field(default=(), max_length=3)
    # Moves the featured program to the start of the list.
    is_featured_first: bool = False


class EventFilters(OfferingFilters):
    """A `max_price_cents` of 0 selects the free events."""

    min_price_cents: PriceCents | None = None
    max_price_cents: PriceCents | None = None


_start_date = func.date(func.timezone(Branch.timezone, Offering.starts_at))
_end_date = func.date(func.timezone(Branch.timezone, Offering.ends_at))

SELECT_OFFERINGS = (
    select(Offering, OFFERING_OCCUPANCY.c.taken_spot_count)
    .join(Offering.branch)
    .join(OFFERING_OCCUPANCY, true())
    .options(contains_eager(Offering.branch))
    .where(IS_PUBLISHED)
)

# Executed with get_visibility_parameters.
SELECT_STATES = select(STATE).join_from(Offering, Branch).where(IS_PUBLISHED)
SELECT_EVENT = SELECT_STATES.where(
    Offering.id == bindparam("event_id"), Offering.kind == OfferingKind.EVENT
)


def build_program_conditions(filters: ProgramFilters) -> list[ColumnElement[bool]]:
    conditions = [
        Offering.kind == hide_from_planner(literal(OfferingKind.PROGRAM, Offering.kind.type)),
        Offering.starts_at > hide_from_planner(CURRENT_TIME),
        *_build_shared_conditions(filters),
    ]
    if filters.age is not None:
        min_months = filters.age * MONTHS_PER_YEAR
        conditions.append(match_age_in_months(min_months, min_months + MONTHS_PER_YEAR - 1))
    if filters.person_id is not None:
        date_of_birth = select(Person.date_of_birth).where(Person.id == filters.person_id)
        age = func.age(_start_date, date_of_birth.scalar_subquery())
        months = func.extract("year", age) * MONTHS_PER_YEAR + func.extract("month", age)
        conditions.append(match_age_in_months(months, months))
    if filters.weekday or filters.time_of_day:
        conditions.append(_match_occurrence_times(filters))
    return conditions


def build_event_conditions(filters: EventFilters) -> list[ColumnElement[bool]]:
    conditions = [
        Offering.kind == OfferingKind.EVENT,
        Offering.ends_at > CURRENT_TIME,
        *_build_shared_conditions(filters),
    ]
    if filters.min_price_cents is not None:
        conditions.append(Offering.price_cents >= filters.min_price_cents)
    if filters.max_price_cents is not None:
        conditions.append(Offering.price_cents <= filters.max_price_cents)
    return conditions


def match_branches(branch_ids: Sequence[UUID]) -> ColumnElement[bool]:
    # With IN, SQLAlchemy would render the statement again at each execution.
    return Offering.branch_id == any_(array(branch_ids))


def _match_occurrence_times(filters: ProgramFilters) -> ColumnElement[bool]:
    local_start = func.timezone(Branch.timezone, Occurrence.starts_at)
    condition: ColumnElement[bool] = Occurrence.cancelled_at.is_(None)
    if filters.weekday:
        condition &= func.extract("isodow", local_start).in_(filters.weekday)
    if filters.time_of_day:
        condition &= match_time_of_day(local_start, filters.time_of_day)
    return Offering.occurrences.any(condition)


def _build_shared_conditions(filters: OfferingFilters) -> list[ColumnElement[bool]]:
    conditions = [Offering.cancelled_at.is_(None), IS_PUBLISHED]
    if filters.branch_id:
        conditions.append(match_branches(filters.branch_id))
    if filters.category:
        conditions.append(Offering.category.in_(filters.category))
    if filters.date_from:
        conditions.append(_end_date >= filters.date_from)
    if filters.date_to:
        conditions.append(_start_date <= filters.date_to)
    if filters.search:
        conditions.append(match_offering_search(filters.search))
    return conditions
