from functools import partial
from typing import Annotated

from fastapi import APIRouter, Path
from fastapi.encoders import jsonable_encoder
from pydantic.alias_generators import to_camel

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.billing.dependencies import OptionalGateway
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.errors import ForbiddenError, NotFoundError
from fieldhouse.idempotency.dependencies import KEY_PATTERN
from fieldhouse.idempotency.keys import get_or_close_key
from fieldhouse.idempotency.results import GATEWAY_DEPENDENT_OPERATIONS, RESULT_LOADERS
from fieldhouse.idempotency.schemas import OutcomeResponse, OutcomeStatus

router = APIRouter()


@router.put("/outcomes/{key}")
async def look_up_outcome(
    key: Annotated[str, Path(pattern=KEY_PATTERN)],
    principal: CurrentPrincipal,
    session: DatabaseSession,
    gateway: OptionalGateway,
) -> OutcomeResponse:
    """Return the outcome of the caller's write with this Idempotency-Key, and start nothing.

    An unknown key is closed: a request that arrives with it later is refused.
    """
    stored_key = await get_or_close_key(session, user_id=principal.user_id, key=key)
    if stored_key.operation is None:
        return OutcomeResponse(status=OutcomeStatus.NOT_APPLIED)
    load_result = RESULT_LOADERS[stored_key.operation]
    if stored_key.operation in GATEWAY_DEPENDENT_OPERATIONS:
        load_result = partial(load_result, has_gateway=gateway is not None)
    try:
        result = await load_result(session, principal, *stored_key.result_ids)
    except (ForbiddenError, NotFoundError):
        return OutcomeResponse(status=OutcomeStatus.RESULT_UNAVAILABLE)
    return OutcomeResponse(
        status=OutcomeStatus.APPLIED,
        operation_id=to_camel(stored_key.operation),
        result=jsonable_encoder(result),
    )
