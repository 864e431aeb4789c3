"""One branch's day or week, by space."""

from collections.abc import Sequence
from datetime import time, timedelta
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload
from starlette.responses import Response

from fieldhouse.admin.core.branch_selection import restore_selected_branch
from fieldhouse.admin.core.dependencies import CurrentContext
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.rendering import redirect_to, render_page
from fieldhouse.admin.core.urls import START_URL
from fieldhouse.admin.core.views import View
from fieldhouse.admin.timetable.calendar_layout import build_day_column, list_visible_hours
from fieldhouse.admin.timetable.queries import OccurrenceRow, list_occurrence_rows
from fieldhouse.admin.timetable.query_dates import get_selected_date
from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.catalog.scheduling import match_scheduled_between
from fieldhouse.catalog.section_labels import format_sections
from fieldhouse.catalog.space_models import Space
from fieldhouse.closures.queries import list_closures, load_holiday_names
from fieldhouse.core.clock import convert_local_time, get_current_date
from fieldhouse.registrations.models import Registration
from fieldhouse.timetable.spaces import list_spaces


class CalendarView(View):
    slug = "calendar"
    title = "Day and week"
    group = Group.CALENDAR
    permission = Permission.USE_FRONT_DESK

    def add_routes(self, router: APIRouter) -> None:
        router.add_api_route("", show_calendar)


async def show_calendar(context: CurrentContext, period: str = "day") -> Response:
    if not context.branches:
        return redirect_to(START_URL)
    if redirect := restore_selected_branch(context):
        return redirect
    session, branch = context.session, context.get_selected_branch()
    selected_date, is_week = get_selected_date(context), period == "week"
    step = timedelta(days=7 if is_week else 1)
    first_date = selected_date - timedelta(days=selected_date.weekday() if is_week else 0)
    days = [first_date + timedelta(days=offset) for offset in range(step.days)]
    starts_at = convert_local_time(first_date, time.min, branch.timezone)
    ends_at = convert_local_time(first_date + step, time.min, branch.timezone)

    rows = await list_occurrence_rows(
        session, Offering.branch_id == branch.id, match_scheduled_between(starts_at, ends_at)
    )
    closures = await list_closures(session, branch.id, starts_at, ends_at)
    spaces: list[Space | None] = [*await list_spaces(session, branch.id)]
    if any(row.occurrence.space_id is None for row in rows):
        spaces.append(None)
    columns_by_space = {
        space: [build_day_column(space, day, branch.timezone, rows, closures) for day in days]
        for space in spaces
    }
    return render_page(
        context.request,
        "timetable/calendar_week.html" if is_week else "timetable/calendar_day.html",
        branch=branch,
        period="week" if is_week else "day",
        days=days,
        selected_date=selected_date,
        step=step,
        today=get_current_date(branch.timezone),
        columns_by_space=columns_by_space,
        hours=list_visible_hours(columns[0] for columns in columns_by_space.values()),
        closures=closures,
        holiday_names=await load_holiday_names(session, branch.id, days[0], days[-1]),
        rentals=await _load_rentals(session, rows),
        format_sections=format_sections,
    )


async def _load_rentals(
    session: AsyncSession, rows: Sequence[OccurrenceRow]
) -> dict[UUID, Registration]:
    """Return the registrations of the rentals among `rows`, by offering id."""
    offerings = (row.occurrence.offering for row in rows)
    offering_ids = [item.id for item in offerings if item.kind is OfferingKind.RENTAL]
    registrations = await session.scalars(
        select(Registration)
        .where(Registration.offering_id.in_(offering_ids))
        .options(joinedload(Registration.household))
    )
    return {registration.offering_id: registration for registration in registrations}
