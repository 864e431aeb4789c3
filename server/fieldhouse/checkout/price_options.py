"""Changes to an order's extras and promo code.

An expected value is compared with the wizard's state, because that is where the client read it.
"""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal
from fieldhouse.checkout.responses import load_checkout_state
from fieldhouse.checkout.schemas.requests import ExtrasUpdate, PromoCodeUpdate
from fieldhouse.core.errors import ConflictError, EditConflictError, NotFoundError
from fieldhouse.core.i18n import _
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.orders import lock_registrations
from fieldhouse.registrations.pricing import select_extras
from fieldhouse.registrations.promo_codes import apply_promo_code
from fieldhouse.registrations.resumption import is_unfinished


async def lock_unfinished_registrations(
    session: AsyncSession, registrations: Sequence[Registration]
) -> list[Registration]:
    """Return those of `registrations` that are unfinished under the lock. There must be one."""
    unfinished = list(filter(is_unfinished, await lock_registrations(session, registrations)))
    if not unfinished:
        raise ConflictError("order_closed", _("This order can no longer be changed."))
    return unfinished


async def replace_extras(
    session: AsyncSession,
    principal: Principal,
    registrations: Sequence[Registration],
    update: ExtrasUpdate,
) -> None:
    """Raise EditConflictError if a selection's `expected_extra_ids` are outdated."""
    expected_ids = {
        (selection.registration_id, selection.person_id): set(selection.expected_extra_ids)
        for selection in update.selections
        if selection.expected_extra_ids is not None
    }
    if expected_ids:
        state = await load_checkout_state(
            session, principal, registrations[0].id, has_gateway=False
        )
        current_ids = {
            (item.registration_id, participant.person_id): set(participant.extra_ids)
            for item in state.items
            for participant in item.participants
        }
        if any(current_ids.get(key) != extra_ids for key, extra_ids in expected_ids.items()):
            raise EditConflictError

    registrations_by_id = {registration.id: registration for registration in registrations}
    for selection in update.selections:
        if selection.registration_id not in registrations_by_id:
            raise NotFoundError
        select_extras(
            registrations_by_id[selection.registration_id], selection.person_id, selection.extra_ids
        )


async def replace_promo_code(
    session: AsyncSession,
    principal: Principal,
    registrations: Sequence[Registration],
    update: PromoCodeUpdate,
) -> None:
    """Raise EditConflictError if `update.expected_promo_code` is given and outdated."""
    if "expected_promo_code" in update.model_fields_set:
        state = await load_checkout_state(
            session, principal, registrations[0].id, has_gateway=False
        )
        if state.promo_code != update.expected_promo_code:
            raise EditConflictError
    await apply_promo_code(session, registrations, update.promo_code)
