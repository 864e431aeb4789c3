"""A form page that shows what it would do before it can be confirmed."""

from abc import abstractmethod
from hashlib import sha256
from http import HTTPStatus
from typing import Generic, TypeVar

from starlette.responses import Response

from fieldhouse.admin.core.form_page import FormPage, FormT, add_error_to_form
from fieldhouse.core.errors import ApplicationError, EditConflictError

PlanT = TypeVar("PlanT")


class PreviewPage(FormPage[FormT], Generic[FormT, PlanT]):
    """The confirm button sends the preview's digest. If it is outdated, a new preview is shown.

    The template extends preview_form.html. Its rows may have a checkbox named `selected_keys`.
    """

    # Both are assigned before `submit`.
    plan: PlanT
    selected_keys: set[str]

    @abstractmethod
    async def create_plan(self, form: FormT) -> PlanT:
        """Return what the valid `form` would do, without writing, or raise an ApplicationError."""

    @abstractmethod
    def summarize_plan(self, plan: PlanT) -> object:
        """Return a value whose `repr` changes with anything that the admin must see again."""

    async def lock_plan(self, form: FormT) -> None:
        """Take any locks that keep the plan valid until the commit."""

    async def handle_request(self) -> Response:
        form_data = await self.context.request.form()
        if not form_data or "preview_digest" in form_data or not self.can_open():
            return await super().handle_request()
        form = await self.load_form(form_data)
        if not form.validate():
            return await self.render_form(form, HTTPStatus.UNPROCESSABLE_ENTITY)
        return await self._render_preview(form, HTTPStatus.OK)

    async def ensure_no_conflict(self, form: FormT) -> None:
        form_data = await self.context.request.form()
        await self.lock_plan(form)
        self.plan = await self.create_plan(form)
        self.selected_keys = set(map(str, form_data.getlist("selected_keys")))
        if form_data.get("preview_digest") != self._calculate_digest(form, self.plan):
            raise EditConflictError

    async def render_conflict(self, form: FormT) -> Response:
        return await self._render_preview(form, HTTPStatus.CONFLICT)

    async def _render_preview(self, form: FormT, status: HTTPStatus) -> Response:
        try:
            plan = await self.create_plan(form)
        except ApplicationError as error:
            add_error_to_form(form, error)
            return await self.render_form(form, HTTPStatus.UNPROCESSABLE_ENTITY)
        form_data = await self.context.request.form()
        listed_keys = set(str(form_data.get("listed_keys", "")).split())
        return await self.render_form(
            form,
            status,
            plan=plan,
            preview_digest=self._calculate_digest(form, plan),
            is_outdated=status is HTTPStatus.CONFLICT,
            deselected_keys=listed_keys.difference(form_data.getlist("selected_keys")),
        )

    def _calculate_digest(self, form: FormT, plan: PlanT) -> str:
        return sha256(ascii((form.data, self.summarize_plan(plan))).encode()).hexdigest()
