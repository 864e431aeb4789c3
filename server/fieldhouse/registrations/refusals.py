"""The errors of a step that is applied to the orders of several households at once."""

from collections.abc import Callable, Mapping
from typing import TypeVar
from uuid import UUID

from fieldhouse.core.errors import ApplicationError

InputT = TypeVar("InputT")
ResultT = TypeVar("ResultT")


class RefusedOrdersError(Exception):
    """Roll the transaction back. The other households' orders can then be placed again."""

    def __init__(self, errors: Mapping[UUID, ApplicationError]) -> None:
        super().__init__(f"{len(errors)} orders were refused")
        # By household id.
        self.errors = errors


def map_households(
    function: Callable[[InputT], ResultT], inputs: Mapping[UUID, InputT]
) -> dict[UUID, ResultT]:
    """Apply `function` to `inputs` by household id. Raise RefusedOrdersError with every error."""
    results, errors = {}, {}
    for household_id, value in inputs.items():
        try:
            results[household_id] = function(value)
        except ApplicationError as error:
            errors[household_id] = error
    if errors:
        raise RefusedOrdersError(errors)
    return results
