"""The step of a form page that shows what it would do before it can be confirmed."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from hashlib import sha256
from typing import Any, Generic, TypeVar

from starlette.datastructures import FormData
from wtforms import Form

from fieldhouse.core.errors import EditConflictError

FormT = TypeVar("FormT", bound=Form)
PlanT = TypeVar("PlanT")


def is_preview_request(form_data: FormData) -> bool:
    return bool(form_data) and "preview_digest" not in form_data


@dataclass
class Preview(Generic[FormT, PlanT]):
    """The confirm button sends the preview's digest. If it is outdated, a new preview is shown.

    The template extends preview_form.html. Its rows may have a checkbox named `selected_keys`.
    """

    # Returns what a valid form would do, without writing, or raises an ApplicationError.
    create_plan: Callable[[FormT], Awaitable[PlanT]]
    # Returns a value whose `repr` changes with anything that the admin must see again.
    summarize_plan: Callable[[PlanT], object]
    # Takes the locks that keep the plan valid until the commit.
    lock_plan: Callable[[FormT], Awaitable[None]] | None = None
    # Both are assigned by `confirm_plan`, before the page's `submit`.
    plan: PlanT = field(init=False)
    selected_keys: set[str] = field(init=False)

    async def confirm_plan(self, form: FormT, form_data: FormData) -> None:
        """Raise EditConflictError if the current plan differs from the previewed one."""
        if self.lock_plan:
            await self.lock_plan(form)
        self.plan = await self.create_plan(form)
        self.selected_keys = set(map(str, form_data.getlist("selected_keys")))
        if form_data.get("preview_digest") != self._calculate_digest(form, self.plan):
            raise EditConflictError

    async def load_template_values(self, form: FormT, form_data: FormData) -> dict[str, Any]:
        plan = await self.create_plan(form)
        listed_keys = set(str(form_data.get("listed_keys", "")).split())
        return {
            "plan": plan,
            "preview_digest": self._calculate_digest(form, plan),
            "deselected_keys": listed_keys.difference(form_data.getlist("selected_keys")),
        }

    def _calculate_digest(self, form: FormT, plan: PlanT) -> str:
        return sha256(ascii((form.data, self.summarize_plan(plan))).encode()).hexdigest()
