"""Changes to a user's favorites, and the SQL conditions that match them."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.models import Occurrence, Offering, OfferingKind
from fieldhouse.catalog.publication import IS_PUBLISHED
from fieldhouse.core.errors import NotFoundError
from fieldhouse.favorites.models import Favorite, FavoriteKind

_FOLDED_NAMES = {
    FavoriteKind.CLASS: func.fold_text(Offering.title),
    FavoriteKind.INSTRUCTOR: func.fold_text(func.coalesce(Occurrence.instructor, "")),
}


def _match_favorites(kind: FavoriteKind) -> ColumnElement[bool]:
    return _FOLDED_NAMES[kind].in_(
        select(Favorite.folded_name).where(
            Favorite.user_id == bindparam("user_id"), Favorite.kind == kind
        )
    )


# For a query on Offering joined to Occurrence, with the parameter `user_id`.
IS_FAVORITE_CLASS = _match_favorites(FavoriteKind.CLASS)
HAS_FAVORITE_INSTRUCTOR = _match_favorites(FavoriteKind.INSTRUCTOR)


async def add_favorite(
    session: AsyncSession, *, user_id: UUID, class_id: UUID, kind: FavoriteKind
) -> None:
    folded_name = await _get_folded_name(session, class_id, kind)
    await session.execute(
        insert(Favorite)
        .values(user_id=user_id, kind=kind, folded_name=folded_name)
        .on_conflict_do_nothing()
    )


async def remove_favorite(
    session: AsyncSession, *, user_id: UUID, class_id: UUID, kind: FavoriteKind
) -> None:
    folded_name = await _get_folded_name(session, class_id, kind)
    await session.execute(
        delete(Favorite).filter_by(user_id=user_id, kind=kind, folded_name=folded_name)
    )


async def _get_folded_name(session: AsyncSession, class_id: UUID, kind: FavoriteKind) -> str:
    """Raise NotFoundError unless `class_id` is a published class that has a name of `kind`."""
    folded_name: str | None = await session.scalar(
        select(_FOLDED_NAMES[kind])
        .join_from(Offering, Occurrence)
        .where(Offering.id == class_id, Offering.kind == OfferingKind.CLASS, IS_PUBLISHED)
    )
    if not folded_name:
        raise NotFoundError
    return folded_name
