from uuid import UUID

from fastapi import APIRouter

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.favorites import favorites
from fieldhouse.favorites.models import FavoriteKind

router = APIRouter(tags=["catalog"])


@router.put("/classes/{id}/favorites/{kind}", status_code=204)
async def add_favorite(
    id: UUID, kind: FavoriteKind, principal: CurrentPrincipal, session: DatabaseSession
) -> None:
    """Star every class with this class's title, or with its instructor."""
    await favorites.add_favorite(session, user_id=principal.user_id, class_id=id, kind=kind)


@router.delete("/classes/{id}/favorites/{kind}", status_code=204)
async def remove_favorite(
    id: UUID, kind: FavoriteKind, principal: CurrentPrincipal, session: DatabaseSession
) -> None:
    await favorites.remove_favorite(session, user_id=principal.user_id, class_id=id, kind=kind)
