"""Entry and redemption of promo codes.

One checkout is one use. A failed charge, or cancelling all of its registrations, returns the use.
"""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.core.clock import get_current_date
from fieldhouse.core.errors import ConflictError, InvalidInputError
from fieldhouse.core.formatting import format_day
from fieldhouse.core.i18n import LazyText, _
from fieldhouse.pricing.models import PromoCode
from fieldhouse.pricing.promo_codes import normalize_promo_code
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.states import PURCHASED_STATES

_SELECT_PROMO_CODES = select(PromoCode).options(joinedload(PromoCode.branch, innerjoin=True))


async def apply_promo_code(
    session: AsyncSession, registrations: Sequence[Registration], text: str | None
) -> PromoCode | None:
    """Set the code of `registrations` before checkout, or remove it if `text` is empty."""
    promo_code = await _get_usable_code(session, text) if text else None
    if promo_code and not any(promo_code.covers_offering(item.offering) for item in registrations):
        message = _("{code} doesn't apply to these programs.", code=promo_code.code)
        raise InvalidInputError({"promoCode": message})
    for registration in registrations:
        registration.promo_code_id = promo_code.id if promo_code else None
    return promo_code


async def redeem_promo_codes(session: AsyncSession, registrations: Sequence[Registration]) -> None:
    """Take one use of the code of `registrations`, which leave HELD in this transaction."""
    promo_code_ids = {item.promo_code_id for item in registrations if item.promo_code_id}
    if not promo_code_ids:
        return
    promo_codes = await session.scalars(
        _SELECT_PROMO_CODES.where(PromoCode.id.in_(promo_code_ids))
        .order_by(PromoCode.id)
        .with_for_update(of=PromoCode, key_share=True)
        .execution_options(populate_existing=True)
    )
    for promo_code in promo_codes.all():
        covered_registrations = [
            item
            for item in registrations
            if item.promo_code_id == promo_code.id and promo_code.covers_offering(item.offering)
        ]
        if covered_registrations and (reason := await _find_refusal_reason(session, promo_code)):
            raise ConflictError(
                "promo_code_unavailable",
                _("{reason} Remove it to continue. You haven't been charged.", reason=reason),
            )
        redemption_id = uuid4()
        for registration in covered_registrations:
            registration.promo_redemption_id = redemption_id


async def count_promo_code_uses(session: AsyncSession, promo_code_id: UUID) -> int:
    use_counts = await session.scalars(
        select(func.count(Registration.promo_redemption_id.distinct())).where(
            Registration.promo_code_id == promo_code_id, Registration.state.in_(PURCHASED_STATES)
        )
    )
    return use_counts.one()


async def _get_usable_code(session: AsyncSession, text: str) -> PromoCode:
    promo_code = await session.scalar(
        _SELECT_PROMO_CODES.where(PromoCode.code == normalize_promo_code(text))
    )
    if promo_code is None:
        raise InvalidInputError({"promoCode": _("We don't know this code. Check the spelling.")})
    if reason := await _find_refusal_reason(session, promo_code):
        raise InvalidInputError({"promoCode": reason})
    return promo_code


async def _find_refusal_reason(session: AsyncSession, promo_code: PromoCode) -> LazyText | None:
    code, use_limit = promo_code.code, promo_code.use_limit
    today = get_current_date(promo_code.branch.timezone)
    if today < promo_code.starts_on:
        return _("{code} can be used from {day}.", code=code, day=format_day(promo_code.starts_on))
    if today > promo_code.ends_on:
        return _("{code} has expired.", code=code)
    if use_limit is not None and await count_promo_code_uses(session, promo_code.id) >= use_limit:
        return _("{code} has been used up.", code=code)
    return None
