"""A household's childcare statements, for the branch that manages the household."""

from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select
from starlette.responses import Response

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.dependencies import CurrentContext
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.rendering import render_page
from fieldhouse.admin.core.views import View
from fieldhouse.core.errors import NotFoundError
from fieldhouse.documents.delivery import create_pdf_response
from fieldhouse.documents.models import Center
from fieldhouse.documents.statements import build_statement_document, list_statements
from fieldhouse.households.models import Household


async def show_statements(context: CurrentContext, record_id: UUID) -> Response:
    household = await _get_household(context, record_id)
    return render_page(
        context.request,
        "billing/statement_list.html",
        household=household,
        center=await context.session.scalar(select(Center)),
        statements=await list_statements(context.session, household_id=household.id),
    )


async def serve_statement(context: CurrentContext, record_id: UUID, year: int) -> Response:
    household = await _get_household(context, record_id)
    statements = await list_statements(context.session, household_id=household.id)
    document = await build_statement_document(
        context.session, statements, year=year, addressee_id=household.primary_person_id
    )
    return await create_pdf_response(context.session, document)


async def _get_household(context: AdminContext, household_id: UUID) -> Household:
    household = await context.session.scalar(
        select(Household).where(
            Household.id == household_id, context.match_branch(Household.branch_id)
        )
    )
    if household is None:
        raise NotFoundError
    return household


class StatementView(View):
    slug = "statements"
    permission = Permission.USE_FRONT_DESK

    def add_routes(self, router: APIRouter) -> None:
        router.add_api_route("/details/{record_id:uuid}", show_statements)
        router.add_api_route("/{record_id:uuid}/pdf", serve_statement)
