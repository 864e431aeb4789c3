"""The base class of the reports: one page and one export of the same filtered data."""

from abc import ABC, abstractmethod
from collections.abc import Sequence
from http import HTTPStatus
from math import ceil
from typing import ClassVar, Generic, TypeVar

from fastapi import APIRouter
from starlette.concurrency import run_in_threadpool
from starlette.datastructures import QueryParams
from starlette.responses import Response

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.dependencies import CurrentContext, require_permission
from fieldhouse.admin.core.exports import create_export_response, get_export_format
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.period_form import ScopeForm
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.rendering import render_page
from fieldhouse.admin.core.scoped_fields import load_scoped_fields
from fieldhouse.admin.core.views import View
from fieldhouse.admin.reports.charts import render_chart
from fieldhouse.admin.reports.content import Report
from fieldhouse.admin.reports.periods import Period, format_period
from fieldhouse.admin.reports.values import convert_to_cell, format_headline, format_value
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.database import disable_generic_plans
from fieldhouse.reports.scope import ReportScope

ScopeFormT = TypeVar("ScopeFormT", bound=ScopeForm)

PAGE_SIZE = 50


def get_filter_parameters(form: ScopeForm) -> dict[str, str]:
    """Return the query parameters that reproduce the valid fields of `form`."""
    return {field.name: str(field.data) for field in form if field.data and not field.errors}


class ReportView(View, ABC, Generic[ScopeFormT]):
    group = Group.REPORTS
    form_class: type[ScopeFormT]
    # The first is the default. Empty for a report without dates.
    periods: ClassVar[Sequence[Period]] = ()
    # Defines the columns, below the table.
    footnote: ClassVar[str]
    empty_text: ClassVar[str]

    @abstractmethod
    async def load_report(
        self, context: AdminContext, scope: ReportScope, form: ScopeFormT
    ) -> Report:
        """Return the report for the valid `form`. Without table rows, it shows `empty_text`."""

    async def prepare_form(self, context: AdminContext, form: ScopeFormT) -> None:
        """Set the choices, before validation."""
        await load_scoped_fields(form, context)

    def add_routes(self, router: APIRouter) -> None:
        router.add_api_route("", self.show_report)
        router.add_api_route(
            "/export", self.export_report, dependencies=[require_permission(Permission.EXPORT_DATA)]
        )

    async def load_form(self, context: AdminContext) -> ScopeFormT:
        today = get_current_date(context.default_timezone)
        defaults = self.periods[0].build_parameters(today) if self.periods else {}
        form = self.form_class(QueryParams({**defaults, **context.request.query_params}))
        await self.prepare_form(context, form)
        return form

    async def show_report(self, context: CurrentContext, page: int = 1) -> Response:
        form = await self.load_form(context)
        if not form.validate():
            return self._render_page(context, form)
        scope = form.build_scope(context)
        await disable_generic_plans(context.session)
        report = await self.load_report(context, scope, form)
        rows = report.table.rows
        page_count = ceil(len(rows) / PAGE_SIZE)
        page_number = max(1, min(page, page_count))
        svgs = await run_in_threadpool(render_chart, report.chart, context.currency) if rows else {}
        return self._render_page(
            context,
            form,
            report=report,
            branches=scope.branches,
            period_label=format_period(scope),
            svg_by_layout=svgs,
            rows=rows[(page_number - 1) * PAGE_SIZE : page_number * PAGE_SIZE],
            page_number=page_number,
            page_count=page_count,
        )

    async def export_report(self, context: CurrentContext) -> Response:
        export_format = get_export_format(context.request)
        form = await self.load_form(context)
        if not form.validate():
            return self._render_page(context, form)
        scope = form.build_scope(context)
        await disable_generic_plans(context.session)
        table = (await self.load_report(context, scope, form)).table
        details = f"{self.title}, {format_period(scope)}"
        for branch in scope.branches:
            context.add_audit_entry("Export report", branch_id=branch.id, details=details)
        await context.session.commit()
        name = f"{self.title} {scope.first_date} to {scope.last_date}"
        rows = ([convert_to_cell(value) for value in row.values] for row in table.rows)
        return await create_export_response(name, table.headings, rows, export_format)

    def _render_page(self, context: AdminContext, form: ScopeFormT, **values: object) -> Response:
        return render_page(
            context.request,
            "reports/page.html",
            HTTPStatus.UNPROCESSABLE_ENTITY if form.errors else HTTPStatus.OK,
            view=self,
            form=form,
            parameters=get_filter_parameters(form),
            today=get_current_date(context.default_timezone),
            format_headline=format_headline,
            format_value=format_value,
            **values,
        )
