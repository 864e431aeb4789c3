"""A child's do-not-release list."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.actor import Actor, ActorKind
from fieldhouse.auth.models import User
from fieldhouse.auth.principal import Principal
from fieldhouse.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from fieldhouse.core.i18n import _
from fieldhouse.core.text import fold_text, has_same_words
from fieldhouse.health.contact_identities import find_named_adult
from fieldhouse.households.models import Person, PickupRestriction
from fieldhouse.households.queries import list_adults, lock_current_persons
from fieldhouse.notifications.models import Notification

MAX_RESTRICTIONS_PER_PERSON = 20


def is_named_by(restriction: PickupRestriction, *, name: str, person_id: UUID | None) -> bool:
    """Whether `restriction` applies to an adult."""
    if person_id is not None and person_id == restriction.adult_person_id:
        return True
    return _is_name_variant(restriction.name, name)


def _is_name_variant(first: str, second: str) -> bool:
    """Like `has_same_words`, but an added or omitted middle name still matches."""
    shorter, longer = sorted((set(fold_text(text).split()) for text in (first, second)), key=len)
    return has_same_words(first, second) or (len(shorter) > 1 and shorter <= longer)


async def list_restrictions(
    session: AsyncSession, person_ids: Collection[UUID]
) -> list[PickupRestriction]:
    restrictions = await session.scalars(
        select(PickupRestriction)
        .where(PickupRestriction.person_id.in_(person_ids))
        .order_by(PickupRestriction.created_at, PickupRestriction.name, PickupRestriction.id)
    )
    return list(restrictions)


async def get_restriction(
    session: AsyncSession, principal: Principal, restriction_id: UUID
) -> PickupRestriction:
    restriction = await session.get(PickupRestriction, restriction_id)
    if restriction is None or restriction.person_id not in principal.managed_person_ids:
        raise NotFoundError
    return restriction


async def add_restriction(
    session: AsyncSession,
    *,
    person_id: UUID,
    adult_person_id: UUID | None,
    name: str | None,
    note: str,
    actor: Actor,
) -> PickupRestriction:
    """Add an entry. The household and the desk each hold at most one entry for an adult."""
    await lock_current_persons(session, [person_id])
    child = await session.get_one(Person, person_id)
    adults = await list_adults(session, [child.household_id])
    if child in adults:
        raise ConflictError("not_a_minor", _("Only a child can have a do-not-release list."))
    adult = await find_named_adult(session, child, adult_person_id=adult_person_id, name=name)
    adult_name = adult.full_name if adult else name or ""
    if adult is None:
        adult = next(
            (item for item in adults if _is_name_variant(item.full_name, adult_name)), None
        )
    if adult and adult.id == actor.person_id:
        raise InvalidInputError({"name": _("You can't add yourself to this list.")})

    is_from_desk = actor.kind is ActorKind.FRONT_DESK
    own_entries = [
        entry
        for entry in await list_restrictions(session, [person_id])
        if entry.is_from_desk == is_from_desk
    ]
    for entry in own_entries:
        if has_same_words(entry.name, adult_name):
            entry.note = note or entry.note
            return entry
    if len(own_entries) >= MAX_RESTRICTIONS_PER_PERSON:
        raise ConflictError(
            "too_many_restrictions",
            _(
                "The list can hold up to {limit} names. Remove one first.",
                limit=MAX_RESTRICTIONS_PER_PERSON,
            ),
        )
    restriction = PickupRestriction(
        person_id=person_id,
        adult_person_id=adult.id if adult else None,
        name=adult_name,
        note=note,
        is_from_desk=is_from_desk,
    )
    session.add(restriction)
    await session.flush()
    if adult:
        await _delete_notifications_about(session, child, adult)
    return restriction


async def remove_restriction(
    session: AsyncSession, *, restriction: PickupRestriction, actor: Actor
) -> None:
    if restriction.is_from_desk and actor.kind is not ActorKind.FRONT_DESK:
        raise ForbiddenError(_("The front desk added this name, so only they can remove it."))
    await session.execute(delete(PickupRestriction).filter_by(id=restriction.id))


async def _delete_notifications_about(session: AsyncSession, child: Person, adult: Person) -> None:
    await session.execute(
        delete(Notification).where(
            Notification.user_id.in_(select(User.id).filter_by(person_id=adult.id)),
            Notification.named_person_ids.overlap([child.id]),
        )
    )
