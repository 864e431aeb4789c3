"""Pages whose items are serialized once for all the requests that share them."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import cached_property
from typing import Generic, TypeVar

from fastapi import Response
from pydantic_core import to_json

from fieldhouse.core.pagination import Page
from fieldhouse.core.schemas import ResponseModel

ModelT = TypeVar("ModelT", bound=ResponseModel)


@dataclass(frozen=True)
class Serializable(Generic[ModelT]):
    """`model` must not be changed."""

    model: ModelT

    @cached_property
    def json(self) -> bytes:
        return to_json(self.model, by_alias=True)


def render_page(page: Page[ModelT], items: Iterable[Serializable[ModelT]]) -> Response:
    """Return the JSON of `page` with `items` in place of its own."""
    item_array = b"[" + b",".join([item.json for item in items]) + b"]"
    other_fields = to_json(page, by_alias=True, exclude={"items"}).removeprefix(b"{")
    return Response(b'{"items":' + item_array + b"," + other_fields, media_type="application/json")
