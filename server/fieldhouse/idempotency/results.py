"""The functions that rebuild each idempotent route's response from the ids that it recorded."""

from collections.abc import Awaitable, Callable
from typing import Concatenate, TypeVar

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal

# Called as `load_result(session, principal, *result_ids)`. It must only read, within the scope
# of `principal`.
ResultLoader = Callable[Concatenate[AsyncSession, Principal, ...], Awaitable[object]]
EndpointT = TypeVar("EndpointT", bound=Callable[..., object])

# By route name.
RESULT_LOADERS: dict[str, ResultLoader] = {}
# The routes whose loader also takes the keyword argument `has_gateway`.
GATEWAY_DEPENDENT_OPERATIONS: set[str] = set()


def register_result_loader(
    load_result: ResultLoader, *, depends_on_gateway: bool = False
) -> Callable[[EndpointT], EndpointT]:
    """Decorate a route that takes a CurrentWrite, so that a look-up can return its result."""

    def add_loader(endpoint: EndpointT) -> EndpointT:
        RESULT_LOADERS[endpoint.__name__] = load_result
        if depends_on_gateway:
            GATEWAY_DEPENDENT_OPERATIONS.add(endpoint.__name__)
        return endpoint

    return add_loader


async def load_empty_result(_session: AsyncSession, _principal: Principal) -> None:
    """The ResultLoader of a route that answers 204."""
