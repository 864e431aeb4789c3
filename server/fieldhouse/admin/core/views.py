"""The base classes of the views in the sidebar."""

from collections.abc import Sequence
from enum import StrEnum
from pathlib import Path
from typing import Any, ClassVar, Generic, cast
from uuid import UUID

from sqladmin import BaseView, ModelView, expose
from sqladmin.authorization import Action
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, Subquery, false, func, select
from sqlalchemy.sql.base import ExecutableOption
from starlette.requests import Request
from starlette.responses import Response

from fieldhouse.admin.core.context import AdminContext, get_context
from fieldhouse.admin.core.record_pages import CreatePage, RecordAction, RecordT
from fieldhouse.admin.core.urls import BASE_PATH, build_view_url
from fieldhouse.core.errors import NotFoundError
from fieldhouse.core.search import SearchColumns, match_search

# A list counts this many rows past the start of its page, so its cost does not grow with the table.
COUNT_LOOKAHEAD = 500
MAX_PAGE_NUMBER = 100_000


class Section(StrEnum):
    """The groups of the sidebar, in order."""

    FRONT_DESK = "Front desk"
    MEMBERS = "Members"
    SCHEDULE = "Schedule"
    BRANCH = "Branch"
    SETUP = "Setup"


class PageView(BaseView):
    """Pages that list no model. With a `category`, the one at `/<slug>` is in the sidebar."""

    slug: ClassVar[str]

    @property
    def url(self) -> str:
        return f"{BASE_PATH}/{self.slug}"


class RecordView(ModelView, Generic[RecordT]):
    """A model's list and details. It shows nothing until a subclass overrides `get_scope`.

    Changes go through `pages` and `actions`. SQLAdmin's own write routes stay closed, because they
    bypass the service functions and commit before the audit entry is written.
    """

    slug: ClassVar[str]
    # Applied to the list, the details and the actions.
    load_options: ClassVar[Sequence[ExecutableOption]] = ()
    # Ends with a unique column, so that pages do not overlap.
    ordering: ClassVar[Sequence[SQLColumnExpression[Any]]] = ()
    search_columns: ClassVar[SearchColumns] = ()
    pages: ClassVar[Sequence[type[CreatePage[Any, Any]]]] = ()
    actions: ClassVar[Sequence[type[RecordAction[Any, Any]]]] = ()

    can_create = can_edit = can_delete = can_export = False
    page_size = 50
    page_size_options = (50,)

    def get_scope(self, context: AdminContext) -> ColumnElement[bool]:
        """Return the condition for the records that the admin may read and act on."""
        return false()

    def get_branch_id(self, record: RecordT) -> UUID | None:
        """Return the branch whose admins see the audit entries of `record`."""
        return getattr(record, "branch_id", None)

    def select_records(self, context: AdminContext) -> Select[Any]:
        return select(self.model).where(self.get_scope(context)).options(*self.load_options)

    async def load_rows(self, context: AdminContext, records: Sequence[RecordT]) -> Sequence[Any]:
        """Return a page's `records` with further values. A `list_template` calls it if needed."""
        return records

    async def load_details(self, context: AdminContext, record: RecordT) -> dict[str, Any]:
        """Return further values for `details_template`."""
        return {}

    async def get_record(self, request: Request) -> RecordT:
        """Return the record of the `pk` path parameter if it is in the admin's scope."""
        context = get_context(request)
        try:
            record_id = UUID(str(request.path_params["pk"]))
        except ValueError:
            raise NotFoundError from None
        statement = self.select_records(context).where(self.pk_columns[0] == record_id)
        record: RecordT | None = (await context.session.scalars(statement)).unique().one_or_none()
        if record is None:
            raise NotFoundError
        return record

    def list_available_pages(self, context: AdminContext) -> Sequence[CreatePage[Any, Any]]:
        pages = (page_class(context, self) for page_class in self.pages)
        return [page for page in pages if page.is_available()]

    def list_available_actions(
        self, context: AdminContext, record: RecordT
    ) -> Sequence[RecordAction[Any, Any]]:
        actions = (action_class(context, self, record) for action_class in self.actions)
        return [action for action in actions if action.is_available()]

    @expose("/{page_slug}", methods=["GET", "POST"])
    async def serve_page(self, request: Request) -> Response:
        for page_class in self.pages:
            if page_class.slug == request.path_params["page_slug"]:
                return await page_class(get_context(request), self).handle_request()
        raise NotFoundError

    @expose("/{pk:uuid}/{action_slug}", methods=["GET", "POST"])
    async def serve_action(self, request: Request) -> Response:
        record = await self.get_record(request)
        for action_class in self.actions:
            if action_class.slug == request.path_params["action_slug"]:
                return await action_class(get_context(request), self, record).handle_request()
        raise NotFoundError

    @property
    def url(self) -> str:
        return build_view_url(self.slug)

    def get_count_limit(self, request: Request) -> int:
        page_number = self.validate_page_number(request.query_params.get("page"), 1)
        return (min(max(page_number, 1), MAX_PAGE_NUMBER) - 1) * self.page_size + COUNT_LOOKAHEAD

    # The remaining methods override SQLAdmin's.

    def has_permission(self, request: Request, action: str, obj: Any | None = None) -> bool:
        """Refuse all but reading. That covers `@action` routes, which are GETs by default."""
        return action in (Action.LIST, Action.DETAILS)

    def list_query(self, request: Request) -> Select[Any]:
        return self.select_records(get_context(request))

    def search_query(self, stmt: Select[Any], term: str) -> Select[Any]:
        return stmt.where(match_search(self.search_columns, term)) if self.search_columns else stmt

    def sort_query(self, stmt: Select[Any], request: Request) -> Select[Any]:
        return stmt.order_by(*self.ordering)

    async def count(self, request: Request, stmt: Select[Any] | None = None) -> int:
        rows = self.list_query(request)
        # SQLAdmin passes a count over the filtered and sorted list as a subquery.
        if stmt is not None and isinstance(subquery := stmt.get_final_froms()[0], Subquery):
            rows = cast(Select[Any], subquery.element)
        limited_rows = rows.order_by(None).limit(self.get_count_limit(request)).subquery()
        return await super().count(request, select(func.count()).select_from(limited_rows))

    async def get_object_for_details(self, request: Request) -> Any:
        # SQLAdmin calls this once for its permission check and once for the page.
        if not hasattr(request.state, "record"):
            request.state.record = await self.get_record(request)
        return request.state.record

    async def details_context(self, request: Request) -> dict[str, Any]:
        record = await self.get_object_for_details(request)
        return {"record": record, **await self.load_details(get_context(request), record)}

    async def get_object_filepath(self, identifier: str, column_name: str) -> Path:
        raise NotFoundError
