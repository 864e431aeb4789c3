"""A view is the router at `/admin/<slug>` together with its entry in the navigation."""

from collections.abc import Sequence
from typing import Any, ClassVar, Generic
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, false, select
from sqlalchemy.sql.base import ExecutableOption
from starlette.datastructures import QueryParams
from starlette.responses import Response

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.dependencies import CurrentContext, require_permission
from fieldhouse.admin.core.filters import ListFilter
from fieldhouse.admin.core.form_page import FORM_METHODS
from fieldhouse.admin.core.lists import load_list_page
from fieldhouse.admin.core.navigation import Group
from fieldhouse.admin.core.permissions import Permission
from fieldhouse.admin.core.record_pages import ListAction, RecordAction, RecordT
from fieldhouse.admin.core.rendering import render_page
from fieldhouse.admin.core.urls import BASE_PATH, build_view_url
from fieldhouse.core.errors import NotFoundError
from fieldhouse.core.search import SearchColumns, match_ids, match_search


class View:
    slug: ClassVar[str]
    # Required by every route of the view. It has no default, so a view must state it.
    permission: ClassVar[Permission]
    # With a group, `url` is linked from that group's tabs as `title`.
    group: ClassVar[Group | None] = None
    title: ClassVar[str]

    def __init__(self) -> None:
        self.router = APIRouter(prefix=f"/{self.slug}".rstrip("/"))
        self.add_routes(self.router)

    @property
    def url(self) -> str:
        return f"{BASE_PATH}/{self.slug}"

    def add_routes(self, router: APIRouter) -> None:
        """Add the view's own routes. Their paths are relative to `/admin/<slug>`."""


class RecordView(View, Generic[RecordT]):
    """A model's list, details and forms. It shows nothing until `get_scope` is overridden."""

    model: type[RecordT]
    # The lowercase singular of `title`, for the label of DeleteRecord.
    record_name: ClassVar[str]
    list_template: ClassVar[str]
    details_template: ClassVar[str] = ""
    # Applied to the list, the details and the actions.
    load_options: ClassVar[Sequence[ExecutableOption]] = ()
    # Ends with a unique column, so that pages do not overlap.
    ordering: ClassVar[Sequence[SQLColumnExpression[Any]]] = ()
    search_columns: ClassVar[SearchColumns] = ()
    filters: ClassVar[Sequence[ListFilter]] = ()
    pages: ClassVar[Sequence[type[ListAction[Any, Any]]]] = ()
    actions: ClassVar[Sequence[type[RecordAction[Any, Any]]]] = ()

    def __init__(self) -> None:
        super().__init__()
        self.router.add_api_route("/list", self.show_list)
        if self.details_template:
            self.router.add_api_route("/details/{record_id:uuid}", self.show_details)
        for page_class in self.pages:
            self._add_page_route(page_class)
        for action_class in self.actions:
            self._add_action_route(action_class)

    @property
    def url(self) -> str:
        return build_view_url(self.slug)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        """Return the condition for the records that the admin may read and act on."""
        return false()

    def get_branch_id(self, record: RecordT) -> UUID | None:
        """Return the branch whose admins see the audit entries of `record`."""
        return getattr(record, "branch_id", None)

    def get_ordering(self, parameters: QueryParams) -> Sequence[SQLColumnExpression[Any]]:
        return self.ordering

    def match_search(self, term: str) -> ColumnElement[bool]:
        return match_search(self.search_columns, term)

    def select_records(self, context: AdminContext) -> Select[Any]:
        return select(self.model).where(self.get_scope(context)).options(*self.load_options)

    def select_listed_ids(self, context: AdminContext) -> Select[Any]:
        """Return the statement that the list filters, counts and sorts. Each id occurs once."""
        return self.select_records(context).with_only_columns(self.model.id)

    async def load_list_values(
        self, context: AdminContext, records: Sequence[RecordT]
    ) -> dict[str, Any]:
        """Return further values for `list_template`, which shows `records`."""
        return {}

    async def load_details(self, context: AdminContext, record: RecordT) -> dict[str, Any]:
        """Return further values for `details_template`."""
        return {}

    async def get_record(self, context: AdminContext, record_id: UUID) -> RecordT:
        """Load the record anew if it is in the admin's scope, or raise NotFoundError."""
        statement = self.select_records(context).where(self.model.id == record_id)
        statement = statement.execution_options(populate_existing=True)
        record: RecordT | None = (await context.session.scalars(statement)).unique().one_or_none()
        if record is None:
            raise NotFoundError
        return record

    def list_available_pages(self, context: AdminContext) -> Sequence[ListAction[Any, Any]]:
        pages = (page_class(context, self) for page_class in self.pages)
        return [page for page in pages if page.can_open()]

    def list_available_actions(
        self, context: AdminContext, record: RecordT
    ) -> Sequence[RecordAction[Any, Any]]:
        actions = (action_class(context, self, record) for action_class in self.actions)
        return [action for action in actions if action.can_open()]

    async def show_list(self, context: CurrentContext, search: str = "", page: int = 1) -> Response:
        parameters = context.request.query_params
        ordering = self.get_ordering(parameters)
        records = self.select_records(context).order_by(*ordering)
        ids = self.select_listed_ids(context).order_by(*ordering)
        for list_filter in self.filters:
            ids = ids.where(list_filter.match_value(context, list_filter.get_value(parameters)))
        if search and self.search_columns:
            ids = ids.where(self.match_search(search))
        list_page = await load_list_page(
            context.session,
            ids,
            page,
            select_records=lambda page_ids: records.where(match_ids(self.model.id, page_ids)),
        )
        return render_page(
            context.request,
            self.list_template,
            view=self,
            list_page=list_page,
            records=list_page.records,
            options_by_filter={item: await item.load_options(context) for item in self.filters},
            **await self.load_list_values(context, list_page.records),
        )

    async def show_details(self, context: CurrentContext, record_id: UUID) -> Response:
        record = await self.get_record(context, record_id)
        values = await self.load_details(context, record)
        return render_page(
            context.request, self.details_template, view=self, record=record, **values
        )

    def _add_page_route(self, page_class: type[ListAction[Any, Any]]) -> None:
        async def serve_page(context: CurrentContext) -> Response:
            return await page_class(context, self).handle_request()

        self.router.add_api_route(
            f"/{page_class.slug}",
            serve_page,
            methods=FORM_METHODS,
            dependencies=[require_permission(page_class.permission or self.permission)],
        )

    def _add_action_route(self, action_class: type[RecordAction[Any, Any]]) -> None:
        async def serve_action(context: CurrentContext, record_id: UUID) -> Response:
            record = await self.get_record(context, record_id)
            return await action_class(context, self, record).handle_request()

        path = f"/{{record_id:uuid}}/{action_class.slug}"
        self.router.add_api_route(
            path,
            serve_action,
            methods=FORM_METHODS,
            dependencies=[require_permission(action_class.permission or self.permission)],
        )
