from collections.abc import Sequence
from datetime import time, timedelta
from typing import Any

from fastapi import APIRouter
from sqlalchemy import ColumnElement, and_, exists, false, or_, select, true
from sqlalchemy.orm import contains_eager, joinedload
from starlette.responses import Response

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.dependencies import CurrentContext
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.rendering import render_page
from fieldhouse.admin.core.views import View
from fieldhouse.admin.dashboard.queues import load_queues
from fieldhouse.admin.status.summary import load_status_summary
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Occurrence, Offering, OfferingKind
from fieldhouse.catalog.publication import IS_PUBLISHED
from fieldhouse.catalog.scheduling import match_scheduled_between
from fieldhouse.core.clock import convert_local_time, get_current_date, get_current_time
from fieldhouse.households.models import Household, MembershipType
from fieldhouse.registrations.occupancy import OFFERING_OCCUPANCY

MAX_OCCURRENCE_COUNT = 30


async def show_dashboard(context: CurrentContext) -> Response:
    result = await context.session.execute(select(exists(MembershipType.id), exists(Household.id)))
    has_membership_types, has_households = result.one()
    status = await load_status_summary(context.session)
    if not has_households:
        return render_page(
            context.request,
            "dashboard/setup.html",
            has_membership_types=has_membership_types,
            status=status,
        )
    return render_page(
        context.request,
        "dashboard/page.html",
        status=status,
        queues=await load_queues(context),
        occurrences=await _list_todays_occurrences(context),
        max_occurrence_count=MAX_OCCURRENCE_COUNT,
    )


def _match_today(branch: Branch) -> ColumnElement[bool]:
    today = get_current_date(branch.timezone)
    day_start = convert_local_time(today, time.min, branch.timezone)
    day_end = convert_local_time(today + timedelta(days=1), time.min, branch.timezone)
    return and_(
        Offering.branch_id == branch.id,
        match_scheduled_between(day_start, day_end),
        IS_PUBLISHED,
    )


async def _list_todays_occurrences(context: AdminContext) -> Sequence[Any]:
    """Return rows of occurrence, taken spot count and waitlist count, with ended ones last."""
    ordering = (Occurrence.ends_at <= get_current_time(), Occurrence.starts_at, Occurrence.id)
    # Limited first, so that occupancy is counted only for the occurrences that are shown.
    occurrence_ids = (
        select(Occurrence.id)
        .join(Occurrence.offering)
        .where(
            or_(false(), *map(_match_today, context.branches)),
            Occurrence.cancelled_at.is_(None),
            Offering.kind != OfferingKind.RENTAL,
        )
        .order_by(*ordering)
        .limit(MAX_OCCURRENCE_COUNT)
        .correlate(None)
    )
    rows = await context.session.execute(
        select(Occurrence, *OFFERING_OCCUPANCY.c)
        .join(Occurrence.offering)
        .join(OFFERING_OCCUPANCY, true())
        .options(contains_eager(Occurrence.offering), joinedload(Occurrence.space))
        .where(Occurrence.id.in_(occurrence_ids))
        .order_by(*ordering)
    )
    return rows.all()


class DashboardView(View):
    slug = ""
    title = "Today"
    group = Group.TODAY
    permission = Permission.USE_FRONT_DESK

    def add_routes(self, router: APIRouter) -> None:
        router.add_api_route("/", show_dashboard)
