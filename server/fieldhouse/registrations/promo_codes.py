"""Entry and redemption of promo codes.

One checkout is one use. A failed charge, or cancelling all of its registrations, returns the use.
"""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.catalog.models import Offering
from fieldhouse.core.errors import ConflictError, InvalidInputError
from fieldhouse.core.formatting import format_day
from fieldhouse.core.i18n import LazyText, _
from fieldhouse.pricing.models import PromoCode, PromoStatus
from fieldhouse.pricing.promo_codes import normalize_promo_code
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.states import PURCHASED_STATES

_SELECT_PROMO_CODES = select(PromoCode).options(joinedload(PromoCode.branch, innerjoin=True))


async def apply_promo_code(
    session: AsyncSession, registrations: Sequence[Registration], text: str | None
) -> PromoCode | None:
    """Set the code of `registrations` before checkout, or remove it if `text` is empty."""
    offerings = [registration.offering for registration in registrations]
    promo_code = await get_usable_promo_code(session, text, offerings) if text else None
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
        if covered_registrations and (reason := await _find_rejection_reason(session, promo_code)):
            raise ConflictError(
                "promo_code_unavailable",
                _("{reason} Remove it to continue. You haven't been charged.", reason=reason),
            )
        redemption_id = uuid4()
        for registration in covered_registrations:
            registration.promo_redemption_id = redemption_id


async def count_promo_code_uses(
    session: AsyncSession, promo_code_ids: Sequence[UUID]
) -> Counter[UUID]:
    rows = await session.execute(
        select(PromoCode.id, func.count(Registration.promo_redemption_id.distinct()))
        .join_from(PromoCode, Registration)
        .where(PromoCode.id.in_(promo_code_ids), Registration.state.in_(PURCHASED_STATES))
        .group_by(PromoCode.id)
    )
    return Counter(dict(rows.all()))


async def get_usable_promo_code(
    session: AsyncSession, text: str, offerings: Sequence[Offering]
) -> PromoCode:
    """Raise InvalidInputError unless the code is active and covers one of `offerings`."""
    promo_code = await session.scalar(
        _SELECT_PROMO_CODES.where(PromoCode.code == normalize_promo_code(text))
    )
    if promo_code is None:
        raise InvalidInputError({"promoCode": _("We don't know this code. Check the spelling.")})
    if reason := await _find_rejection_reason(session, promo_code):
        raise InvalidInputError({"promoCode": reason})
    if not any(map(promo_code.covers_offering, offerings)):
        message = _("{code} doesn't apply to these programs.", code=promo_code.code)
        raise InvalidInputError({"promoCode": message})
    return promo_code


async def _find_rejection_reason(session: AsyncSession, promo_code: PromoCode) -> LazyText | None:
    use_counts = await count_promo_code_uses(session, [promo_code.id])
    match promo_code.get_status(use_counts[promo_code.id]):
        case PromoStatus.SCHEDULED:
            day = format_day(promo_code.starts_on)
            return _("{code} can be used from {day}.", code=promo_code.code, day=day)
        case PromoStatus.EXPIRED:
            return _("{code} has expired.", code=promo_code.code)
        case PromoStatus.USED_UP:
            return _("{code} has been used up.", code=promo_code.code)
        case PromoStatus.ACTIVE:
            return None
