from functools import partial
from typing import Annotated

from fastapi import APIRouter, Query

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.auth.responses import load_user_response
from fieldhouse.billing.dependencies import OptionalGateway
from fieldhouse.core.dependencies import CurrentSettings, DatabaseSession, use_autocommit
from fieldhouse.sync.responses import PART_LOADERS, load_sync_response
from fieldhouse.sync.schemas import SyncPart, SyncQuery, SyncResponse

router = APIRouter()


@router.get("/sync")
@use_autocommit
async def sync_parts(
    query: Annotated[SyncQuery, Query()],
    principal: CurrentPrincipal,
    session: DatabaseSession,
    gateway: OptionalGateway,
    settings: CurrentSettings,
) -> SyncResponse:
    """Return each requested `part` whose current digest is not among `digest`."""
    load_me = partial(
        load_user_response, settings=settings, has_payment_gateway=gateway is not None
    )
    return await load_sync_response(
        session, principal, query, {**PART_LOADERS, SyncPart.ME: load_me}
    )
