from http import HTTPStatus
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import APIRouter
from sqlalchemy.orm import joinedload
from starlette.responses import Response
from wtforms import Form

from fieldhouse.admin.check_in import queries
from fieldhouse.admin.check_in.actions import OverrideDenial, SellDayPass, UndoVisit
from fieldhouse.admin.check_in.urls import build_check_in_url
from fieldhouse.admin.core.branch_selection import restore_selected_branch
from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.dependencies import CurrentContext
from fieldhouse.admin.core.fields import TextField
from fieldhouse.admin.core.form_page import FORM_METHODS
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.rendering import redirect_to, render_page
from fieldhouse.admin.core.urls import START_URL
from fieldhouse.admin.core.views import View
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import NotFoundError
from fieldhouse.households.models import PersonPhoto
from fieldhouse.uploads.models import MediaType
from fieldhouse.visits.alerts import load_alerts
from fieldhouse.visits.check_in import check_in_person, find_card_holder, get_check_in
from fieldhouse.visits.models import Visit
from fieldhouse.visits.queries import count_visits_by_hour


class ScanForm(Form):
    search = TextField("Scan a card, or type a name or phone number", is_required=False)


async def show_check_in(
    context: CurrentContext, person: UUID | None = None, search: str = ""
) -> Response:
    if not context.branches:
        return redirect_to(START_URL)
    if redirect := restore_selected_branch(context):
        return redirect
    if person:
        return await _render_check_in(context, await _load_result(context, person))
    if search:
        matches = await queries.list_matches(context, context.get_selected_branch(), search)
        is_truncated = len(matches) == queries.MAX_MATCH_COUNT
        return await _render_check_in(
            context, {"search": search, "matches": matches, "is_truncated": is_truncated}
        )
    return await _render_check_in(context, {})


async def submit_scan(context: CurrentContext) -> Response:
    """Check in the holder of a member number. Any other text is a search."""
    form = ScanForm(await context.request.form())
    if not form.validate():
        values = {"scan_error": form.search.errors[0]}
        return await _render_check_in(context, values, HTTPStatus.UNPROCESSABLE_ENTITY)
    holder = await find_card_holder(context.session, form.search.data)
    if holder is None:
        branch = context.get_selected_branch()
        return redirect_to(build_check_in_url(branch.id, search=form.search.data))
    queries.record_scanned_card(context, holder)
    return await submit_person(context, holder.id)


async def submit_person(context: CurrentContext, person_id: UUID) -> Response:
    branch = context.get_selected_branch()
    person = await queries.get_accessible_person(context, person_id)
    await check_in_person(context.session, person_id=person.id, branch=branch)
    await context.session.commit()
    return redirect_to(build_check_in_url(branch.id, person=person.id))


async def serve_photo(context: CurrentContext, person_id: UUID) -> Response:
    person = await queries.get_accessible_person(context, person_id)
    photo = await context.session.get(PersonPhoto, person.id)
    if photo is None:
        raise NotFoundError
    return Response(photo.content, media_type=MediaType.JPEG)


async def serve_override_form(context: CurrentContext, person_id: UUID) -> Response:
    person = await queries.get_accessible_person(context, person_id)
    return await OverrideDenial(context, context.get_selected_branch(), person).handle_request()


async def serve_day_pass_form(context: CurrentContext) -> Response:
    return await SellDayPass(context, context.get_selected_branch()).handle_request()


async def serve_undo_form(context: CurrentContext, visit_id: UUID) -> Response:
    visit = await context.session.get(Visit, visit_id, options=[joinedload(Visit.person)])
    if visit is None:
        raise NotFoundError
    return await UndoVisit(context, visit).handle_request()


async def _load_result(context: AdminContext, person_id: UUID) -> dict[str, Any]:
    session, branch = context.session, context.get_selected_branch()
    person = await queries.get_accessible_person(context, person_id)
    check_in = await get_check_in(session, person=person, branch=branch)
    return {
        "check_in": check_in,
        "alerts": await load_alerts(session, person=person, timezone=branch.timezone),
        "photo": await session.get(PersonPhoto, person.id),
        "previous_visit_time": await queries.find_previous_visit_time(context, check_in),
        "other_members": await queries.list_other_members(context, branch, person),
    }


async def _render_check_in(
    context: AdminContext, values: dict[str, Any], status: HTTPStatus = HTTPStatus.OK
) -> Response:
    branch = context.get_selected_branch()
    now = get_current_time().astimezone(ZoneInfo(branch.timezone))
    counts_by_hour = await count_visits_by_hour(
        context.session, branch=branch, first_day=now.date(), last_day=now.date()
    )
    return render_page(
        context.request,
        "check_in/page.html",
        status,
        branch=branch,
        now=now,
        counts_by_hour=counts_by_hour,
        latest_visits=await queries.list_latest_visits(context, branch),
        build_check_in_url=build_check_in_url,
        **values,
    )


class CheckInView(View):
    slug = "check-in"
    title = "Check-in"
    group = Group.CHECK_IN
    permission = Permission.USE_FRONT_DESK

    def add_routes(self, router: APIRouter) -> None:
        person_path = "/people/{person_id:uuid}"
        router.add_api_route("", show_check_in)
        router.add_api_route("", submit_scan, methods=["POST"])
        router.add_api_route(person_path, submit_person, methods=["POST"])
        router.add_api_route(f"{person_path}/photo", serve_photo)
        router.add_api_route(f"{person_path}/override", serve_override_form, methods=FORM_METHODS)
        router.add_api_route("/day-pass", serve_day_pass_form, methods=FORM_METHODS)
        router.add_api_route("/visits/{visit_id:uuid}/undo", serve_undo_form, methods=FORM_METHODS)
